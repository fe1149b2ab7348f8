/** Splits names at commas and line ends. */
export function list(text: string): string[] {
  return text.trim().split(/\s*[,\n]\s*/);
}
