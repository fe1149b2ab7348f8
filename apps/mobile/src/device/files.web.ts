import { clear, createStore, delMany, get, set } from 'idb-keyval';

const store = createStore('menu-calories', 'analyses');
const objectUrls = new Map<string, string>();

function forgetUrl(name: string): void {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

export function writeText(name: string, text: string): Promise<void> {
  return set(name, text, store);
}

export function readText(name: string): Promise<string | undefined> {
  return get<string>(name, store);
}

/** Stores the bytes, since a `blob:` address ends with the page. */
export async function keepImage(name: string, temporaryUri: string): Promise<void> {
  const response = await fetch(temporaryUri);
  await set(name, await response.arrayBuffer(), store);
}

export async function imagePart(name: string): Promise<Blob | undefined> {
  const bytes = await get<ArrayBuffer>(name, store);
  return bytes && new File([bytes], 'page.jpg', { type: 'image/jpeg' });
}

export async function imageUri(name: string): Promise<string | undefined> {
  const image = objectUrls.has(name) ? undefined : await imagePart(name);
  if (image && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(image));
  return objectUrls.get(name);
}

export function removeFiles(names: string[]): Promise<void> {
  names.forEach(forgetUrl);
  return delMany(names, store);
}

/** A browser's temporary images end with the page. */
export async function removeTemporaryImages(): Promise<void> {}

export function removeAllFiles(): Promise<void> {
  [...objectUrls.keys()].forEach(forgetUrl);
  return clear(store);
}
