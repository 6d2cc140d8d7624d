import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import typescript from 'typescript';
import { expect, test } from 'vitest';

const ROOT_DIRECTORY = join(import.meta.dirname, '..');
const UNBUNDLED_PATH_PATTERN = /^(__tests__|dist|node_modules|\.expo|app\.config)|\.d\.ts$/;
const TYPE_IMPORT_PATTERN = /^import type [^;]+;/gm;
const OWN_MODULE_PATTERN = /^(\.|@\/|@ponleu\/)/;

function listRuntimeImports(path: string) {
  const code = readFileSync(path, 'utf8').replace(TYPE_IMPORT_PATTERN, '');
  return typescript.preProcessFile(code, true, true).importedFiles.map(({ fileName }) => fileName);
}

function listLibraryImports(directory: string) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !UNBUNDLED_PATH_PATTERN.test(path))
    .flatMap((path) => listRuntimeImports(join(ROOT_DIRECTORY, directory, path)))
    .filter((moduleName) => !OWN_MODULE_PATTERN.test(moduleName));
}

test("the benchmark's baseline app imports exactly the product's libraries", () => {
  const productDirectories = ['apps/mobile', 'packages/contract/src', 'packages/rules/src'];

  expect(new Set(listLibraryImports('bench/baseline-app'))).toEqual(
    new Set(productDirectories.flatMap(listLibraryImports)),
  );
});
