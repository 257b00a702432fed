import { pino, type DestinationStream, type Logger } from 'pino';

/** Database errors carry their SQL and parameters, which can hold a position, a code or a token. */
export function serializeError(error: Error): object {
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
