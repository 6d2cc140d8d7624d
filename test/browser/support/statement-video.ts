import sharp from 'sharp';

// An 8-megapixel phone camera, held upright.
const WIDTH = 2448;
const HEIGHT = 3264;
const ROW_COUNT = 60;
const NOISE_AMPLITUDE = 6;

function renderRow(index: number) {
  const y = 110 + index * 11.5;
  const day = String(Math.floor(index / 2) + 1).padStart(2, '0');
  const amount = (((index + 3) * 7919) % 9000) / 100;
  return `<text x="36" y="${y}">${day} Dec 2026</text>
    <text x="100" y="${y}">Transfer to SAMPLE MARKET STALL ${index}, ref 900FT${36058 + index * 863}, rice and fuel</text>
    <text x="490" y="${y}" text-anchor="end">${amount.toFixed(2)}</text>
    <text x="560" y="${y}" text-anchor="end">${(986.35 - index * 8.63).toFixed(2)}</text>`;
}

/** An A4 page in points, a little askew and unevenly lit, at the size of the camera's frame. */
function renderSceneSvg() {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="-41 -30 677 902">
    <linearGradient id="light" x2="1" y2="1"><stop stop-color="#eee"/><stop offset="1" stop-color="#aaa"/></linearGradient>
    <rect x="-50" y="-50" width="700" height="950" fill="#555"/>
    <g transform="rotate(1.2 297 421)" font-family="sans-serif" font-size="8" fill="#222">
      <rect width="595" height="842" fill="url(#light)"/>
      <text x="36" y="70" font-size="18">SAMPLE BANK STATEMENT</text>
      ${Array.from({ length: ROW_COUNT }, (_, index) => renderRow(index)).join('')}
    </g>
  </svg>`;
}

/** A Y4M video of a statement in 8-point print, with lens blur and sensor noise. */
export async function renderStatementVideo() {
  const scene = await sharp(Buffer.from(renderSceneSvg()))
    .removeAlpha()
    .greyscale()
    .blur(1)
    .raw()
    .toBuffer();
  let seed = 1;
  const luma = scene.map((value) => {
    seed = (seed * 48271) % 0x7fffffff;
    return value + (seed % (2 * NOISE_AMPLITUDE + 1)) - NOISE_AMPLITUDE;
  });
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F2:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]);
}
