import { readFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { expect, test } from 'vitest';
import { ICON_CODE_POINTS } from '../apps/mobile/constants/icons';

const FONT_URL = new URL(
  '../apps/mobile/assets/fonts/MaterialIcons_400Regular.ttf',
  import.meta.url,
);

test("the app's icon font has a glyph for every icon name", async () => {
  const font = await readFile(FONT_URL);
  const emptySubset = await subsetFont(font, '');
  const missingNames = [];

  for (const [name, codePoint] of Object.entries(ICON_CODE_POINTS)) {
    const subset = await subsetFont(font, String.fromCodePoint(codePoint));
    if (subset.length <= emptySubset.length) missingNames.push(name);
  }

  expect(missingNames).toEqual([]);
});
