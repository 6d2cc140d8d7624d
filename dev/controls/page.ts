import { formatDateTime, formatPhone } from '@ponleu/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ponleu/rules';
import escapeHtml from 'escape-html';
import type { DevServices } from '../stand-ins/services';
import { listLogins } from './list-logins';

const RECENT_SMS_COUNT = 15;
const CLOCK_STEPS = {
  '1 minute': MINUTE_MS,
  '1 hour': HOUR_MS,
  '1 day': DAY_MS,
  '7 days': 7 * DAY_MS,
  '30 days': 30 * DAY_MS,
};

function renderTable(headings: string[], rows: string[][]): string {
  const renderRow = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  return `<table>${renderRow('th', headings)}${rows.map((cells) => renderRow('td', cells)).join('')}</table>`;
}

export async function renderDevPage(services: DevServices): Promise<string> {
  const { sms, clock } = services;
  const now = clock.getNow();
  const logins = (await listLogins(services)).map(({ label, role, phone, totp = '' }) => [
    label,
    role,
    formatPhone(phone),
    sms.findLatestCode(phone) ?? '',
    totp,
  ]);
  const messages = sms.messages
    .slice(-RECENT_SMS_COUNT)
    .reverse()
    .map(({ sentAt, to, text }) => [formatDateTime(new Date(sentAt), 'en'), formatPhone(to), text]);
  const clockButtons = Object.entries(CLOCK_STEPS).map(
    ([label, stepMs]) => `<button onclick="advanceClock(${stepMs})">+ ${label}</button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Ponleu dev controls</title>
<style>
  body { max-width: 56rem; margin: auto; padding: 1rem; font: 15px/1.6 system-ui; background: #f4f6fa; color: #0f172a }
  table { width: 100%; border-collapse: collapse; background: white }
  th, td { padding: .3rem .7rem; border: 1px solid #e8ecf2; text-align: left }
  button { padding: .6rem 1rem; border: 0; border-radius: 10px; font: inherit; background: #0a3d7a; color: white; cursor: pointer }
</style>
<h1>Ponleu dev controls</h1>
<p>Server time: <b>${formatDateTime(now, 'en')}</b> in Cambodia</p>
<p>${clockButtons.join(' ')} <button onclick="postControl('nightly', {})">Run the nightly job</button></p>
<h2>Test logins</h2>
${renderTable(['Who', 'Role', 'Phone', 'Last SMS code', 'Authenticator code'], logins)}
<h2>Recent SMS</h2>
${renderTable(['Sent', 'To', 'Text'], messages)}
<script>
  async function postControl(name, body) {
    await fetch('/dev/' + name, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
    location.reload();
  }
  function advanceClock(stepMs) {
    postControl('clock', { now: new Date(${now.getTime()} + performance.now() + stepMs) });
  }
  // A reload would discard a selection that is about to be copied.
  setInterval(() => getSelection().isCollapsed && location.reload(), 5000);
</script>`;
}
