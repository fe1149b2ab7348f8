import { LAYERS, WIDTH, type Weights } from './tinyCheckpoint';

type Rows = number[][];

const sum = (values: number[]) => values.reduce((a, b) => a + b);
const add = (a: Rows, b: Rows) => a.map((row, y) => row.map((value, x) => value + b[y][x]));
const gelu = (x: number) => (x / 2) * (1 + Math.tanh(Math.sqrt(2 / Math.PI) * (x + 0.044715 * x ** 3)));

function attend(queries: Rows, keys: Rows, values: Rows) {
  return queries.map((query) =>
    query.map((_, column) => {
      const start = column - (column % 64);
      const head = query.slice(start, start + 64);
      const odds = keys.map((key) => Math.exp(sum(head.map((value, at) => value * key[start + at])) / 8));
      return sum(odds.map((weight, row) => weight * values[row][column])) / sum(odds);
    }),
  );
}

/** One of SigLIP's towers in plain arithmetic, to hold the ONNX graphs against. */
function plainTower(weights: Weights, tower: string) {
  const read = (name: string) => weights[`${tower}.${name}`].data;
  const rowOf = (name: string, index: number) => read(name).slice(index * WIDTH, (index + 1) * WIDTH);
  const dense = (rows: Rows, name: string) => {
    const matrix = read(`${name}weight`);
    return rows.map((row) =>
      read(`${name}bias`).map((bias, y) => bias + sum(row.map((value, x) => value * matrix[y * row.length + x]))),
    );
  };
  const norm = (rows: Rows, name: string) =>
    rows.map((row) => {
      const mean = sum(row) / WIDTH;
      const deviation = Math.sqrt(sum(row.map((value) => (value - mean) ** 2)) / WIDTH + 1e-6);
      return row.map((value, x) => ((value - mean) / deviation) * read(`${name}.weight`)[x] + read(`${name}.bias`)[x]);
    });
  const perceptron = (rows: Rows, name: string) =>
    dense(
      dense(rows, `${name}.fc1.`).map((row) => row.map(gelu)),
      `${name}.fc2.`,
    );
  const encode = (embedded: Rows) => {
    let rows = add(
      embedded,
      embedded.map((_, index) => rowOf('embeddings.position_embedding.weight', index)),
    );
    for (let index = 0; index < LAYERS; index++) {
      const layer = `encoder.layers.${index}`;
      const [q, k, v] = [...'qkv'].map((part) =>
        dense(norm(rows, `${layer}.layer_norm1`), `${layer}.self_attn.${part}_proj.`),
      );
      rows = add(rows, dense(attend(q, k, v), `${layer}.self_attn.out_proj.`));
      rows = add(rows, perceptron(norm(rows, `${layer}.layer_norm2`), `${layer}.mlp`));
    }
    return rows;
  };
  return { read, rowOf, dense, norm, perceptron, encode };
}

export function plainVision(weights: Weights, patches: Rows, view: boolean[]) {
  const { read, dense, norm, perceptron, encode } = plainTower(weights, 'vision_model');
  const seen = norm(encode(dense(patches, 'embeddings.patch_embedding.')), 'post_layernorm').filter(
    (_, at) => view[at],
  );
  const [q, k, v] = [[read('head.probe')], seen, seen].map((rows, third) =>
    dense(rows, 'head.attention.in_proj_').map((row) => row.slice(third * WIDTH, (third + 1) * WIDTH)),
  );
  const pooled = dense(attend(q, k, v), 'head.attention.out_proj.');
  return add(pooled, perceptron(norm(pooled, 'head.layernorm'), 'head.mlp'))[0];
}

export function plainText(weights: Weights, tokens: number[]) {
  const { rowOf, dense, norm, encode } = plainTower(weights, 'text_model');
  const encoded = encode(tokens.map((token) => rowOf('embeddings.token_embedding.weight', token)));
  return dense(norm(encoded, 'final_layer_norm'), 'head.').at(-1)!;
}
