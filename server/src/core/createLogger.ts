import { pino, type DestinationStream, type Logger } from 'pino';

/** Driver errors quote the rejected row or address in their message, so only the frames are kept. */
function serializeError(error: Error & { code?: string }): Record<string, unknown> {
  const frames = error.stack?.split('\n').filter(line => line.startsWith('    at '));
  const hasDriverCode = error.code !== undefined;
  return {
    type: error.name,
    code: error.code,
    message: hasDriverCode ? undefined : error.message,
    frames,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
