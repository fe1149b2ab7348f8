export function onWrittenElsewhere(listener: (key: string) => void): () => void {
  const handle = ({ key }: StorageEvent): void => void (key && listener(key));
  window.addEventListener('storage', handle);
  return () => window.removeEventListener('storage', handle);
}
