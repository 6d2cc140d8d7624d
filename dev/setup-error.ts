/** A problem with the developer's machine. Entry points print its message without a stack trace. */
export class SetupError extends Error {
  override name = 'SetupError';
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
