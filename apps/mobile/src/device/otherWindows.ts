/** Calls back with each key that another window of the app writes or removes. A phone has only the one. */
export function onWrittenElsewhere(_listener: (key: string) => void): () => void {
  return () => {};
}
