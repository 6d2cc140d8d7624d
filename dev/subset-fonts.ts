// Writes the app's fonts without the glyphs that it never draws: npx tsx dev/subset-fonts.ts
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { ICON_CODE_POINTS } from '../apps/mobile/constants/icons';

/** The system's font draws any other character. */
const LATIN_RANGES = {
  latin1: [0x20, 0xff],
  punctuation: [0x2000, 0x206f],
  arrows: [0x2190, 0x2193],
  minusSign: [0x2212, 0x2212],
} as const;

const LATIN_CODE_POINTS = Object.values(LATIN_RANGES).flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);

const FONTS = [
  { slug: 'inter', family: 'Inter', weight: '400Regular', codePoints: LATIN_CODE_POINTS },
  { slug: 'inter', family: 'Inter', weight: '600SemiBold', codePoints: LATIN_CODE_POINTS },
  { slug: 'poppins', family: 'Poppins', weight: '600SemiBold', codePoints: LATIN_CODE_POINTS },
  {
    slug: 'material-icons',
    family: 'MaterialIcons',
    weight: '400Regular',
    codePoints: Object.values(ICON_CODE_POINTS),
  },
];

const OUTPUT_DIRECTORY = new URL('../apps/mobile/assets/fonts/', import.meta.url);

for (const { slug, family, weight, codePoints } of FONTS) {
  const packageUrl = import.meta.resolve(`@expo-google-fonts/${slug}/package.json`);
  const fileName = `${family}_${weight}.ttf`;
  const font = await readFile(new URL(`${weight}/${fileName}`, packageUrl));
  // The layout closure would keep every stylistic alternate, which doubles the size.
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), {
    noLayoutClosure: true,
  });
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), subset);
  await copyFile(
    new URL('LICENSE_FONT', packageUrl),
    new URL(`${family}-LICENSE.txt`, OUTPUT_DIRECTORY),
  );
}
