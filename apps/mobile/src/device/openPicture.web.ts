import type { Picture } from './pageLayout';

/** Uses the browser's own scaler: the manipulator's web build resamples in JavaScript and encodes a PNG at each step. */
export async function openPicture(uri: string): Promise<Picture> {
  const response = await fetch(uri);
  const source = await createImageBitmap(await response.blob());
  return {
    width: source.width,
    height: source.height,
    async renderJpeg({ top, height, output }, quality) {
      const canvas = new OffscreenCanvas(output.width, output.height);
      const context = canvas.getContext('2d', { willReadFrequently: true });
      if (!context) throw new Error('The browser gave no canvas.');
      // JPEG has no transparency, and would put dark text on black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, output.width, output.height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(source, 0, top, source.width, height, 0, 0, output.width, output.height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size };
    },
    close: () => source.close(),
  };
}
