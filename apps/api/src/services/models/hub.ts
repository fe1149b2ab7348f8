import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

export interface HubFile {
  /** Such as `PaddlePaddle/PP-OCRv6_small_det_onnx`. */
  repo: string;
  path: string;
  /** A download that does not match is thrown away. */
  sha256?: string;
}

export interface HubOptions {
  onProgress?: (message: string) => void;
  /** How long the hub may stay silent, before its answer or in the middle of a file. */
  stallMs?: number;
}

export class HubError extends Error {
  override name = 'HubError';
}

const STALL_MS = 20_000;

export function hubEndpoint(): string {
  return (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/+$/, '');
}

export function modelCacheDir(): string {
  const { XDG_CACHE_HOME, LOCALAPPDATA } = process.env;
  const usual = process.platform === 'darwin' ? join(homedir(), 'Library', 'Caches') : join(homedir(), '.cache');
  return join(XDG_CACHE_HOME || LOCALAPPDATA || usual, 'menu-calories', 'models');
}

/** The hash is part of the path, so a release that pins another file never finds the old one. */
function cachePathOf({ repo, path, sha256 }: HubFile): string {
  return join(modelCacheDir(), repo, sha256?.slice(0, 12) ?? 'main', path);
}

/** The path of a file that was downloaded before. Only whole, checked files ever get that path. */
export async function findCached(file: HubFile): Promise<string | undefined> {
  const path = cachePathOf(file);
  return existsSync(path) ? path : undefined;
}

/** The local path of a hub file. It opens a connection only if the file is not in the cache. */
export async function fetchFromHub(file: HubFile, options: HubOptions = {}): Promise<string> {
  const cached = await findCached(file);
  if (cached) return cached;

  const url = `${hubEndpoint()}/${file.repo}/resolve/main/${file.path}`;
  const path = cachePathOf(file);
  const partial = `${path}.${randomUUID()}.partial`;
  try {
    await mkdir(dirname(path), { recursive: true });
    await pipeline(download(url, file, options), createWriteStream(partial, { flush: true }));
    await rename(partial, path);
    return path;
  } catch (error) {
    await rm(partial, { force: true }).catch(() => {});
    const { message, cause } = error as Error;
    const reason = cause instanceof Error && cause.message ? cause.message : message;
    throw new HubError(`Could not download ${file.repo}/${file.path}: ${reason}.`, { cause: error });
  }
}

async function* download(
  url: string,
  file: HubFile,
  { onProgress, stallMs = STALL_MS }: HubOptions,
): AsyncGenerator<Uint8Array> {
  const stall = new AbortController();
  const timer = setTimeout(() => stall.abort(new Error(`the hub was silent for ${stallMs / 1000} s`)), stallMs);
  try {
    const response = await fetch(url, { signal: stall.signal });
    if (!response.ok || !response.body) throw new Error(`the hub answered ${response.status}`);

    const size = Number(response.headers.get('content-length'));
    const label = `Downloading ${file.repo}/${file.path}`;
    onProgress?.(size >= 1e5 ? `${label} (${(size / 1e6).toFixed(1)} MB)` : label);
    const hash = createHash('sha256');
    let [received, reported] = [0, 0];
    for await (const chunk of response.body) {
      timer.refresh();
      hash.update(chunk);
      yield chunk;
      received += chunk.length;
      const percent = size ? Math.min(100, 20 * Math.floor((5 * received) / size)) : 0;
      if (percent > reported) onProgress?.(`${label}: ${(reported = percent)}%`);
    }
    const sha256 = hash.digest('hex');
    if (file.sha256 && sha256 !== file.sha256) throw new Error(`its SHA-256 is ${sha256}, not ${file.sha256}`);
  } finally {
    clearTimeout(timer);
    // Frees the connection if the body was left unread.
    stall.abort();
  }
}
