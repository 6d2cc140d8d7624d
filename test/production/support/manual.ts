import { readFile } from 'node:fs/promises';

/** The first code block under a heading of docs/operations.md, so that tests run what it says. */
export async function readManualBlock(heading: string) {
  const manual = await readFile(new URL('../../../docs/operations.md', import.meta.url), 'utf8');
  const block = new RegExp(`## ${heading}\n.*?\`\`\`\\w+\n(.*?)\`\`\``, 's').exec(manual)?.[1];
  if (!block) throw new Error(`docs/operations.md has no code block: heading=${heading}`);
  return block;
}
