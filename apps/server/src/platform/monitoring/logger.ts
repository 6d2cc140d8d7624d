import { pino, stdSerializers, type DestinationStream, type Level, type Logger } from 'pino';
import { redactError } from './redact-error';

/** Writes JSON lines. Log an error under the key `err`, whose serializer redacts it. */
export function createLogger(level: Level, destination: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: (error) => stdSerializers.err(redactError(error)) } },
    destination,
  );
}
