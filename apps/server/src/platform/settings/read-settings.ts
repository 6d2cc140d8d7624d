import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { z } from 'zod';
import { OperatorError } from '../operator-error';

const ENV_FILE = '.env';

type Environment = Record<string, string | undefined>;

/** A blank variable counts as unset. The error names each invalid setting, and never its value. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in values ? message : 'is not set'}`;
  });
  throw new OperatorError(['Invalid settings (see .env.example):', ...problems].join('\n'));
}

/** Reads the environment, and the working directory's .env for the variables that it lacks. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const fileValues = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  return parseSettings(schema, { ...fileValues, ...process.env });
}
