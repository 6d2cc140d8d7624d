import { DrizzleQueryError } from 'drizzle-orm';
import fc from 'fast-check';
import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { redactError } from '../src/platform/monitoring/redact-error';

test('a query error keeps its SQL and loses its parameters, whatever they hold', () => {
  const affix = fc.oneof(fc.string(), fc.constantFrom('\n    at ', '\n', '"', '$&'));
  fc.assert(
    fc.property(affix, affix, (prefix, suffix) => {
      const error = new DrizzleQueryError('select $1', [`${prefix}SAMPLE NAME${suffix}`]);
      const redacted = redactError(error);
      expect(redacted.message).toBe('Query failed: select $1');
      expect(inspect(redacted)).not.toContain('SAMPLE NAME');
    }),
  );
});

test.for([
  ['No route to +85512700800', 'No route to +[redacted]'],
  [
    `Unexpected token 'S', "SAMPLE O'NAME" is not valid JSON`,
    'Unexpected token [redacted] is not valid JSON',
  ],
  ['Kannel refused the SMS: status=403', 'Kannel refused the SMS: status=403'],
])('the message %s becomes %s', ([message, expected]) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

test('the name and the stack frames stay', () => {
  const error = new RangeError('Out of range');
  expect(redactError(error).stack).toBe(error.stack);
});

test('a cause is redacted too', () => {
  const error = new Error('Outer', { cause: new Error('Account 000111222') });
  expect(redactError(error).cause).toMatchObject({ message: 'Account [redacted]' });
});

test('an error that is its own cause is copied without a cycle', () => {
  const error = new Error('Cyclic');
  error.cause = error;
  expect(inspect(redactError(error), { depth: null })).not.toContain('Circular');
});

test('a thrown value that is not an error is described by its type only', () => {
  expect(redactError({ fullName: 'SAMPLE NAME' }).message).toBe(
    'A non-error was thrown: type=object',
  );
});
