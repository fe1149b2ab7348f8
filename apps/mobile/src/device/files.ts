import { Directory, File, Paths } from 'expo-file-system';

// Callers keep names only. iOS moves the app's folder on update, so an address is worked out at each use.
const folder = (): Directory => new Directory(Paths.document, 'analyses');
const fileNamed = (name: string): File => new File(folder(), name);

function createFolder(): void {
  folder().create({ idempotent: true, intermediates: true });
}

/** Writes beside the file and then moves, so that a crash leaves no half-written text. */
export async function writeText(name: string, text: string): Promise<void> {
  createFolder();
  const draft = fileNamed(`${name}.part`);
  draft.create({ overwrite: true });
  draft.write(text);
  await draft.move(fileNamed(name), { overwrite: true });
}

export async function readText(name: string): Promise<string | undefined> {
  const file = fileNamed(name);
  return file.exists ? file.text() : undefined;
}

export async function keepImage(name: string, temporaryUri: string): Promise<void> {
  createFolder();
  await new File(temporaryUri).copy(fileNamed(name), { overwrite: true });
}

export async function imageUri(name: string): Promise<string | undefined> {
  const file = fileNamed(name);
  return file.exists ? file.uri : undefined;
}

/** A stored image as React Native's FormData takes it. */
export async function imagePart(name: string): Promise<Blob | undefined> {
  const uri = await imageUri(name);
  return uri ? ({ uri, name: 'page.jpg', type: 'image/jpeg' } as unknown as Blob) : undefined;
}

export async function removeFiles(names: string[]): Promise<void> {
  for (const file of names.map(fileNamed)) if (file.exists) file.delete();
}

/** The camera, the picker and the manipulator each leave their own copy of a photo in the cache. */
export async function removeTemporaryImages(): Promise<void> {
  const caches = ['Camera', 'ImagePicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));
  for (const cache of caches) if (cache.exists) cache.delete();
}

export async function removeAllFiles(): Promise<void> {
  if (folder().exists) folder().delete();
  await removeTemporaryImages();
}
