import { closeSync, openSync, readSync } from 'node:fs';
import { z } from 'zod';
import type { Floats } from '../../models/graph/graph';

/** A model's weights by name. */
export interface Checkpoint {
  has(name: string): boolean;
  read(name: string): Floats;
}

const entrySchema = z.object({
  dtype: z.literal('F32'),
  shape: z.array(z.number()),
  data_offsets: z.tuple([z.number(), z.number()]),
});

/** Opens a safetensors file for the length of `use`. Tensors are read one at a time, as they are asked for. */
export function withCheckpoint<Result>(path: string, use: (checkpoint: Checkpoint) => Result): Result {
  const file = openSync(path, 'r');
  const bytesAt = (position: number, length: number): ArrayBuffer => {
    const bytes = new Uint8Array(length);
    if (readSync(file, bytes, 0, length, position) !== length) throw new Error(`${path} is cut short.`);
    return bytes.buffer;
  };
  try {
    const headerLength = Number(new DataView(bytesAt(0, 8)).getBigUint64(0, true));
    const header: Record<string, unknown> = JSON.parse(Buffer.from(bytesAt(8, headerLength)).toString());
    return use({
      has: (name) => name in header,
      read(name) {
        const entry = entrySchema.safeParse(header[name]).data;
        if (!entry) throw new Error(`${path} has no float32 tensor named ${name}.`);
        const [start, end] = entry.data_offsets;
        return { data: new Float32Array(bytesAt(8 + headerLength + start, end - start)), dims: entry.shape };
      },
    });
  } finally {
    closeSync(file);
  }
}
