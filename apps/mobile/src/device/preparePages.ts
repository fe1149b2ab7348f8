import { IMAGE_LIMITS, type AnalysisKind } from '@menu-calories/core';
import { openPicture } from './openPicture';
import { cutBand, cutIntoPages, type PageCut, type Picture, type Size } from './pageLayout';
import { PictureError, UNREADABLE_PICTURE } from './PictureError';

export interface PreparedPage extends Size {
  uri: string;
}

const JPEG_QUALITIES = [0.88, 0.7, 0.5, 0.3];

async function encode(picture: Picture, cut: PageCut): Promise<PreparedPage> {
  for (const quality of JPEG_QUALITIES) {
    const { uri, bytes } = await picture.renderJpeg(cut, quality);
    if (bytes <= IMAGE_LIMITS.bytes) return { uri, ...cut.output };
  }
  throw new PictureError('That picture is too detailed to send. Crop it and try again.');
}

/**
 * Turns a photo or screenshot into JPEG pages inside the upload limits. It always re-encodes, which converts HEIC and
 * drops the location. `room` is how many more pages the analysis can take.
 */
export async function preparePages(
  uri: string,
  { kind, room = IMAGE_LIMITS.pages }: { kind: AnalysisKind; room?: number },
): Promise<PreparedPage[]> {
  if (room < 1) throw new PictureError(`One scan holds up to ${IMAGE_LIMITS.pages} pages.`);
  let picture: Picture | undefined;
  try {
    picture = await openPicture(uri);
    const cuts = kind === 'menu' ? cutIntoPages(picture, room) : [cutBand(picture.width, 0, picture.height)];
    if (!cuts) {
      throw new PictureError(
        `That screenshot is too long for the ${IMAGE_LIMITS.pages} pages of one scan. Crop it to the part you are choosing from.`,
      );
    }
    const pages: PreparedPage[] = [];
    for (const cut of cuts) pages.push(await encode(picture, cut));
    return pages;
  } catch (cause) {
    throw cause instanceof PictureError ? cause : new PictureError(UNREADABLE_PICTURE, { cause });
  } finally {
    picture?.close();
  }
}
