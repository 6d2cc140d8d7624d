import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const RULE_ID = 'i18next/no-literal-string';

// The sample file is not on disk, so it has no type information.
const eslint = new ESLint({
  overrideConfig: typescript.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId === RULE_ID,
});

async function listViolatedRules(jsx: string) {
  const [result] = await eslint.lintText(`export const Sample = () => ${jsx};`, {
    filePath: 'apps/mobile/components/sample.tsx',
  });
  return result.messages.map(({ ruleId }) => ruleId);
}

test.each([
  '<Text>Pay now</Text>',
  '<Text>សងប្រាក់</Text>',
  '<Button label="Pay now" />',
  '<View aria-label="Pay now" />',
])('lint refuses the untranslated text in %s', async (jsx) => {
  expect(await listViolatedRules(jsx)).toEqual([RULE_ID]);
});

test('lint accepts translated text', async () => {
  expect(await listViolatedRules(`<Button variant="gold" label={t('common.save')} />`)).toEqual([]);
});
