// Renders the app's icon files from the brand mark: npx tsx dev/render-icons.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { brandMark } from '../apps/mobile/constants/brand';
import { colors } from '../apps/mobile/constants/theme';

interface IconFile {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  background: string;
}

const ICON_FILES: IconFile[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.72, background: colors.navy },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.52, background: 'none' },
  { fileName: 'splash.png', sizePx: 640, markScale: 1, background: 'none' },
  { fileName: 'favicon.png', sizePx: 96, markScale: 0.9, background: colors.navy },
];

function buildSvg({ sizePx, markScale, background }: IconFile): string {
  const { viewBoxSize, strokeWidth, sunPath, linesPath } = brandMark;
  const margin = (viewBoxSize * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(${margin} ${margin}) scale(${markScale})">
      <path d="${sunPath}" fill="${colors.gold}"/>
      <path d="${linesPath}" stroke="${colors.gold}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
    </g>
  </svg>`;
}

for (const iconFile of ICON_FILES) {
  const outputUrl = new URL(`../apps/mobile/assets/${iconFile.fileName}`, import.meta.url);
  await sharp(Buffer.from(buildSvg(iconFile))).toFile(fileURLToPath(outputUrl));
}
