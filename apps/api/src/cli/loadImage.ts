import { readFile, stat } from 'node:fs/promises';
import { IMAGE_LIMITS } from '@menu-calories/core';
import sharp from 'sharp';
import { Refusal } from '../services/refusal';

/** Enough for an original from any phone's camera. */
const FILE_LIMITS = { bytes: 100_000_000, pixels: 210_000_000 };

function cannotOpen(error: Error): never {
  throw new Refusal('unreadable_image', { message: `Cannot open the file (${error.message}).` });
}

/** Reads a file, and does for a camera's original what the app does before an upload: it shrinks it. */
export async function loadImage(file: string): Promise<Buffer> {
  const { size } = await stat(file).catch(cannotOpen);
  if (size > FILE_LIMITS.bytes) {
    throw new Refusal('image_too_large', { message: `The file is larger than ${FILE_LIMITS.bytes / 1e6} MB.` });
  }
  const bytes = await readFile(file).catch(cannotOpen);
  try {
    const photo = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: FILE_LIMITS.pixels });
    const { format, width, height } = await photo.metadata();
    if (format !== 'jpeg' || width * height <= IMAGE_LIMITS.pixels) return bytes;
    const edge = IMAGE_LIMITS.longEdgePx;
    return await photo
      .resize(edge, edge, { fit: 'outside', withoutEnlargement: true })
      .png({ compressionLevel: 0 })
      .toBuffer();
  } catch {
    // The decoder says what is wrong with it.
    return bytes;
  }
}
