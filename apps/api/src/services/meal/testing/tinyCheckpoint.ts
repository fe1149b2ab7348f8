import { writeFileSync } from 'node:fs';

export const WIDTH = 128;
export const LAYERS = 2;
export const TOKENS = 4;
export const PATCH_LENGTH = 12;
const HIDDEN = 96;

export type Weights = Record<string, { shape: number[]; data: number[] }>;

export function seededRandom(seed: number) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647 - 0.5;
}

/** Random weights with the names and layout of SigLIP's checkpoint. */
export function tinyWeights(): Weights {
  const random = seededRandom(7);
  const weights: Weights = {};
  const add = (name: string, shape: number[], spread = 1, centre = 0) => {
    const length = shape.reduce((a, b) => a * b);
    weights[name] = { shape, data: Array.from({ length }, () => Math.fround(centre + spread * random())) };
  };
  const dense = (name: string, outputs: number, ...inputs: number[]) => {
    add(`${name}weight`, [outputs, ...inputs], 0.4);
    add(`${name}bias`, [outputs]);
  };
  const norm = (name: string) => {
    add(`${name}.weight`, [WIDTH], 1, 1);
    add(`${name}.bias`, [WIDTH]);
  };
  const perceptron = (name: string) => {
    dense(`${name}.fc1.`, HIDDEN, WIDTH);
    dense(`${name}.fc2.`, WIDTH, HIDDEN);
  };
  for (const tower of ['vision_model', 'text_model']) {
    add(`${tower}.embeddings.position_embedding.weight`, [TOKENS, WIDTH]);
    for (let index = 0; index < LAYERS; index++) {
      const layer = `${tower}.encoder.layers.${index}`;
      for (const part of ['q', 'k', 'v', 'out']) dense(`${layer}.self_attn.${part}_proj.`, WIDTH, WIDTH);
      for (const part of [1, 2]) norm(`${layer}.layer_norm${part}`);
      perceptron(`${layer}.mlp`);
    }
  }
  dense('vision_model.embeddings.patch_embedding.', WIDTH, 3, 2, 2);
  norm('vision_model.post_layernorm');
  add('vision_model.head.probe', [1, 1, WIDTH]);
  dense('vision_model.head.attention.in_proj_', 3 * WIDTH, WIDTH);
  dense('vision_model.head.attention.out_proj.', WIDTH, WIDTH);
  norm('vision_model.head.layernorm');
  perceptron('vision_model.head.mlp');
  add('text_model.embeddings.token_embedding.weight', [10, WIDTH]);
  norm('text_model.final_layer_norm');
  dense('text_model.head.', WIDTH, WIDTH);
  return weights;
}

export function writeSafetensors(path: string, weights: Weights) {
  let offset = 0;
  const entries = Object.entries(weights).map(([name, { shape, data }]) => [
    name,
    { dtype: 'F32', shape, data_offsets: [offset, (offset += 4 * data.length)] },
  ]);
  const header = Buffer.from(JSON.stringify(Object.fromEntries(entries)));
  const numbers = [
    BigUint64Array.of(BigInt(header.length)),
    ...Object.values(weights).map(({ data }) => Float32Array.from(data)),
  ];
  const [length, ...tensors] = numbers.map(({ buffer }) => Buffer.from(buffer));
  writeFileSync(path, Buffer.concat([length, header, ...tensors]));
}
