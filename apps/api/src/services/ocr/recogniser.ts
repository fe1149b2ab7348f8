import { readFile } from 'node:fs/promises';
import onnxProto from 'onnx-proto';
import type { OcrFiles } from '../models/ocrFolder';
import { openModel } from '../workers/session';
import { rankClasses, type Steps } from './ctc';
import type { Planes } from './sample';

export interface Recogniser {
  alphabet: readonly string[];
  read(crop: Planes): Promise<Steps>;
}

export async function openRecogniser(files: OcrFiles): Promise<Recogniser> {
  const bytes = await readFile(files.recogniser);
  const listed = files.alphabet
    ? await readFile(files.alphabet, 'utf8')
    : (onnxProto.onnx.ModelProto.decode(bytes).metadataProps.find(({ key }) => key === 'character')?.value ?? '');
  const alphabet = ['', ...listed.replace(/\n$/, '').split('\n'), ' '];
  const model = await openModel(bytes);
  return {
    alphabet,
    async read({ data, width, height }) {
      const [output] = await model.run(data, [1, 3, height, width]);
      return rankClasses(output.data as Float32Array, alphabet.length);
    },
  };
}
