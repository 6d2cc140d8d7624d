// Writes the app's Latin fonts without their other scripts: npx tsx dev/subset-fonts.ts
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const FONTS = [
  { family: 'Inter', weight: '400Regular' },
  { family: 'Inter', weight: '600SemiBold' },
  { family: 'Poppins', weight: '600SemiBold' },
];

/** The system's font draws any other character. */
const CODE_POINT_RANGES = {
  latin1: [0x20, 0xff],
  punctuation: [0x2000, 0x206f],
  arrows: [0x2190, 0x2193],
  minusSign: [0x2212, 0x2212],
} as const;

const OUTPUT_DIRECTORY = new URL('../apps/mobile/assets/fonts/', import.meta.url);

const characters = Object.values(CODE_POINT_RANGES)
  .flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  )
  .join('');

for (const { family, weight } of FONTS) {
  const packageUrl = import.meta.resolve(`@expo-google-fonts/${family.toLowerCase()}/package.json`);
  const fileName = `${family}_${weight}.ttf`;
  const font = await readFile(new URL(`${weight}/${fileName}`, packageUrl));
  // The layout closure would keep every stylistic alternate, which doubles the size.
  const subset = await subsetFont(font, characters, { noLayoutClosure: true });
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), subset);
  await copyFile(
    new URL('LICENSE_FONT', packageUrl),
    new URL(`${family}-OFL.txt`, OUTPUT_DIRECTORY),
  );
}
