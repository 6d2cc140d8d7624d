/** A problem with the developer's machine. Entry points print its message without a stack trace. */
export class SetupError extends Error {
  override name = 'SetupError';
}
