import { formatMonth, formatNineDigits } from '@ponleu/contract';
import type { DocumentKind, DocumentSlot } from '@ponleu/rules';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

import type { ProfileInput } from '../scenario/scenario';

interface Drawing {
  width: number;
  height: number;
  content: string;
}

function drawLines(
  lines: string[],
  { x, y, fontSize }: { x: number; y: number; fontSize: number },
): string {
  return lines
    .map(
      (line, index) =>
        `<text x="${x}" y="${y + index * fontSize * 1.7}" font-size="${fontSize}">${escapeHtml(line)}</text>`,
    )
    .join('');
}

function drawPortrait(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})"><rect width="200" height="260" fill="#dbe4f0"/><circle cx="100" cy="105" r="52" fill="#8797ae"/><path d="M20 260a80 90 0 0 1 160 0z" fill="#8797ae"/></g>`;
}

function drawCard(title: string, lines: string[], hasPortrait: boolean): Drawing {
  const content = [
    '<rect x="20" y="20" width="860" height="530" rx="28" fill="#fdfbf3" stroke="#8797ae"/>',
    drawLines([title], { x: 60, y: 100, fontSize: 38 }),
    hasPortrait ? drawPortrait(60, 150, 1) : '',
    drawLines(lines, { x: hasPortrait ? 300 : 60, y: 190, fontSize: 28 }),
  ];
  return { width: 900, height: 570, content: content.join('') };
}

function drawStatement(month: string, profile: ProfileInput): Drawing {
  const heading = [
    `Bank statement, ${month}`,
    profile.abaHolderName,
    formatNineDigits(profile.abaAccountNo),
  ];
  const rows = [
    `01  Salary, ${profile.employer}  +${profile.monthlyIncomeUsd}`,
    '03  Rent  -60.00',
    '09  Market  -24.50',
    '17  Electricity  -11.25',
    '24  Transfer  -80.00',
  ];
  const content =
    drawLines(heading, { x: 50, y: 90, fontSize: 30 }) +
    drawLines(rows, { x: 50, y: 290, fontSize: 22 });
  return { width: 700, height: 990, content };
}

/** A drawn stand-in for a KYC photo, marked SAMPLE. */
export function renderSamplePhoto(
  { kind, monthCovered }: DocumentSlot,
  profile: ProfileInput,
): Promise<Buffer> {
  const drawings: Record<DocumentKind, Drawing> = {
    id_front: drawCard(
      'National ID',
      [
        profile.fullName,
        formatNineDigits(profile.idNumber),
        `Born ${profile.dob}`,
        `Expires ${profile.idExpiry}`,
      ],
      true,
    ),
    id_back: drawCard(
      'National ID, back',
      [`ID ${profile.idNumber}`, 'Not a real document'],
      false,
    ),
    selfie: { width: 600, height: 780, content: drawPortrait(0, 0, 3) },
    work_id: drawCard(profile.employer, [profile.fullName, 'Employee'], true),
    statement: drawStatement(monthCovered ? formatMonth(monthCovered, 'en') : '', profile),
  };
  const { width, height, content } = drawings[kind];
  const mark = `<text x="50%" y="88%" text-anchor="middle" font-size="96" font-weight="bold" fill="#b01e1e" opacity="0.55">SAMPLE</text>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif">${content}${mark}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#ffffff' }).jpeg().toBuffer();
}
