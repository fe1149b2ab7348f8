import { once } from 'node:events';

export const EXIT = { ok: 0, failed: 1, usage: 2 } as const;

/** Control characters and direction overrides, with which text from a menu or a file name could drive a terminal. */
const UNPRINTABLE = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;

export function printable(text: string): string {
  return text.replace(UNPRINTABLE, ' ');
}

async function write(text: string): Promise<void> {
  if (!process.stdout.write(`${text}\n`)) await once(process.stdout, 'drain');
}

export function printLines(lines: readonly string[]): Promise<void> {
  return write(lines.map(printable).join('\n'));
}

/** JSON.stringify escapes only the first 32 control characters. */
export function printJson(value: object): Promise<void> {
  const escape = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return write(JSON.stringify(value).replace(UNPRINTABLE, escape));
}

/** Progress and errors, kept apart from results. */
export function report(message: string): void {
  process.stderr.write(`${message.split('\n').map(printable).join('\n')}\n`);
}
