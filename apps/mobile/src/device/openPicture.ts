import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Picture } from './pageLayout';

/** Measures the decoded picture, because the picker may report a width of 0. */
export async function openPicture(uri: string): Promise<Picture> {
  const loader = ImageManipulator.manipulate(uri);
  const source = await loader.renderAsync().finally(() => loader.release());
  return {
    width: source.width,
    height: source.height,
    async renderJpeg({ top, height, output }, quality) {
      const context = ImageManipulator.manipulate(source);
      if (height < source.height) context.crop({ originX: 0, originY: top, width: source.width, height });
      if (output.height < height || output.width < source.width) context.resize(output);
      const page = await context.renderAsync().finally(() => context.release());
      const saved = await page.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => page.release());
      return { uri: saved.uri, bytes: new File(saved.uri).size };
    },
    close: () => source.release(),
  };
}
