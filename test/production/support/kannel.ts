import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readManualBlock } from './manual';
import { createTemporaryDirectory, findFreePort, startProcess } from './processes';

/** fakesmsc prints UCS-2 text as URL-encoded big-endian bytes. */
function decodeUcs2(encoded: string) {
  const bytes = encoded
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_match, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').swap16().toString('utf16le');
}

/** Writes the documented configuration, with free ports, temporary directories and a fake carrier. */
export async function configureKannel() {
  const [adminPort, smsboxPort, smscPort, sendsmsPort] = await Promise.all(
    [1, 2, 3, 4].map(findFreePort),
  );
  const password = randomBytes(12).toString('hex');
  const logDirectory = await createTemporaryDirectory();
  const documentedConfig = (await readManualBlock('SMS gateway'))
    .replace('= 13000', `= ${adminPort}`)
    .replace('= 13001', `= ${smsboxPort}`)
    .replace('= 13013', `= ${sendsmsPort}`)
    .replaceAll(/\w+_PASSWORD/g, password)
    .replace('/var/spool/kannel', await createTemporaryDirectory())
    .replaceAll('/var/log/kannel', logDirectory);
  const configPath = join(await createTemporaryDirectory(), 'kannel.conf');
  await writeFile(
    configPath,
    `${documentedConfig}
group = smsc
smsc = fake
port = ${smscPort}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1
`,
  );
  const settings = {
    KANNEL_URL: `http://127.0.0.1:${sendsmsPort}/cgi-bin/sendsms`,
    KANNEL_USERNAME: 'ponleu',
    KANNEL_PASSWORD: password,
  };
  return { configPath, logDirectory, smscPort, settings };
}

/** Starts Debian's Kannel, with fakesmsc in place of the carrier. */
export async function startKannel({
  configPath,
  smscPort,
}: Awaited<ReturnType<typeof configureKannel>>) {
  const bearerbox = startProcess('/usr/sbin/bearerbox', [configPath]);
  await bearerbox.waitForOutput('Start-up done');
  const smsbox = startProcess('/usr/sbin/smsbox', [configPath]);
  const carrier = startProcess('/usr/lib/kannel/test/fakesmsc', [
    '-H',
    '127.0.0.1',
    '-r',
    String(smscPort),
    '-m',
    '0',
    '1 2 text unused',
  ]);
  await Promise.all([
    smsbox.waitForOutput('Connected to bearerbox'),
    bearerbox.waitForOutput('Fakesmsc client connected'),
  ]);
  return {
    stopGateway: () =>
      Promise.all([smsbox, carrier, bearerbox].map((child) => child.stopProcess())),
    listDeliveredTexts: (phone: string) =>
      [...carrier.getOutput().matchAll(/Got message \d+: <\S+ (\S+) (\S+) (.*)>/g)]
        .filter(([, recipient]) => recipient === phone)
        .map(([, , coding, text = '']) => (coding === 'text' ? text : decodeUcs2(text))),
  };
}
