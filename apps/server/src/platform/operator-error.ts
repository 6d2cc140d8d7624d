/** A mistake in the settings or in a command. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}
