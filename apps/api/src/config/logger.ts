import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * A message can quote what was being worked on, such as a line of a menu. Only the system's and the database's errors,
 * which carry a code or say that a connection failed, keep theirs.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code } = error as NodeJS.ErrnoException;
  const frames = error.stack?.split('\n').filter((line) => /^ {4}at /.test(line));
  const isInfrastructure = code
    ? !String(code).startsWith('ERR_')
    : /^(Connection|timeout|Query read)/.test(error.message);
  return { type: error.constructor.name, code, message: isInfrastructure ? error.message : undefined, frames };
}

/** JSON lines on stdout. Log a failure under the key `error`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { error: describeError },
    },
    destination,
  );
}
