import { File, Paths } from 'expo-file-system';

/** A picture here is a file of JSON that describes it. `detail` is its JPEG bytes for each pixel at full quality. */
interface Pixels {
  width: number;
  height: number;
  top?: number;
  rows?: number;
  detail?: number;
}

let count = 0;

export function writePicture(pixels: Pixels, bytes = 0) {
  const file = new File(Paths.cache, `picture-${(count += 1)}.jpg`);
  file.create({ overwrite: true });
  file.write(JSON.stringify(pixels).padEnd(bytes));
  return file.uri;
}

export const readPicture = (uri: string): Pixels => JSON.parse(new File(uri).textSync());

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source: string | Pixels) {
    const steps: ((pixels: Pixels) => Pixels)[] = [];
    return {
      release() {},
      resize: (size) => steps.push((pixels) => ({ ...pixels, ...size })),
      crop: ({ originY, width, height }) =>
        steps.push((pixels) => {
          if (originY < 0 || originY + height > pixels.height) throw new Error('The crop leaves the picture');
          return { ...pixels, width, height, top: originY, rows: height };
        }),
      async renderAsync() {
        const pixels = steps.reduce(
          (before, step) => step(before),
          typeof source === 'string' ? readPicture(source) : source,
        );
        const bytesAt = (quality: number) => Math.round(pixels.width * pixels.height * (pixels.detail ?? 0) * quality);
        return {
          ...pixels,
          release() {},
          saveAsync: async ({ compress }) => ({ uri: writePicture(pixels, bytesAt(compress)) }),
        };
      },
    };
  },
};
