import { IMAGE_LIMITS } from '@menu-calories/core';
import sharp from 'sharp';

export type ImageErrorCode = 'image_too_large' | 'unreadable_image';

export class ImageError extends Error {
  override name = 'ImageError';

  constructor(
    readonly code: ImageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Rows of red, green and blue bytes. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface DecodeOptions {
  /** Shrinks the image to this many pixels on its shorter side, so that a long screenshot keeps its detail. */
  shortEdge?: number;
  /** Scales the image to exactly this size instead: `fill` stretches it and `cover` crops it. */
  resize?: { width: number; height: number; fit: 'fill' | 'cover' };
}

// libvips would otherwise keep recent uploads in memory.
sharp.cache(false);

/** JPEG, PNG and WebP. libvips could parse many more, such as SVG, which uploads have no use for. */
const SIGNATURES = [/^ffd8ff/, /^89504e470d0a1a0a/, /^52494646.{8}57454250/];

function unreadable(cause?: unknown): never {
  throw new ImageError('unreadable_image', 'The file is not a complete JPEG, PNG or WebP image.', { cause });
}

/** Decodes an upload off the main thread: upright by its EXIF tag, in sRGB, on white, and the first frame only. */
export async function decodeImage(bytes: Buffer, options: DecodeOptions = {}): Promise<RgbImage> {
  const start = bytes.toString('hex', 0, 12);
  if (!SIGNATURES.some((signature) => signature.test(start))) unreadable();

  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > IMAGE_LIMITS.pixels) {
    const limit = `${IMAGE_LIMITS.pixels / 1e6} megapixels`;
    throw new ImageError('image_too_large', `The image is ${width} × ${height} pixels, and the limit is ${limit}.`);
  }

  const { shortEdge = IMAGE_LIMITS.longEdgePx, resize } = options;
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(resize ?? { width: shortEdge, height: shortEdge, fit: 'outside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return { data, width: info.width, height: info.height };
}
