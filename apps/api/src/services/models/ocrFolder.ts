import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';

export interface OcrFiles {
  detector: string;
  recogniser: string;
  /** An `inference.yml`, or a text file with a character on each line. Without it, the recogniser's metadata is used. */
  alphabet?: string;
}

/** Finds a PP-OCR detector and recogniser in a folder by the names that their publishers give them. */
export async function findOcrFiles(folder: string): Promise<{ name: string; files: OcrFiles }> {
  const root = resolve(folder);
  const paths = await readdir(root, { recursive: true }).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`MODEL_DIR is ${root}, which is not a readable folder (${cause.code}).`, { cause });
  });

  const only = (word: 'det' | 'rec'): string => {
    const found = paths.filter(
      (path) =>
        path.endsWith('.onnx') &&
        path
          .toLowerCase()
          .split(/[^a-z]+/)
          .includes(word),
    );
    if (found.length === 1) return found[0];
    const wanted = `one PP-OCR .onnx file with "${word}" in its name or folder, such as ${word}.onnx or ${word}/inference.onnx`;
    throw new Error(`MODEL_DIR (${root}) must hold ${wanted}. It holds ${found.sort().join(', ') || 'none'}.`);
  };
  const [detector, recogniser] = [only('det'), only('rec')];

  const settings = join(dirname(recogniser), 'inference.yml');
  const lists = paths.filter((path) => /(dict|keys).*\.txt$/i.test(basename(path)));
  const list = lists.find((path) => dirname(path) === dirname(recogniser)) ?? lists[0];
  const alphabet = existsSync(join(root, settings)) ? settings : list;
  return {
    name: /PP-OCRv\d+/i.exec(join(root, recogniser))?.[0] ?? 'PP-OCR',
    files: {
      detector: join(root, detector),
      recogniser: join(root, recogniser),
      alphabet: alphabet && join(root, alphabet),
    },
  };
}
