import type { Floats } from '../../models/graph/graph';
import type { Checkpoint } from './checkpoint';
import { GraphBuilder, INPUT, type Precision } from './graphBuilder';

const HEAD_WIDTH = 64;
const EPSILON = 1e-6;
const MASKED = -10_000;

/** The layers that SigLIP's two towers share, named as in its checkpoint. */
class Tower extends GraphBuilder {
  private readonly heads: number;

  constructor(
    private readonly checkpoint: Checkpoint,
    private readonly prefix: string,
    private readonly precision: Precision,
  ) {
    super();
    this.heads = this.read('embeddings.position_embedding.weight').dims[1] / HEAD_WIDTH;
  }

  read(name: string): Floats {
    return this.checkpoint.read(`${this.prefix}.${name}`);
  }

  dense(input: string, name: string, precision = this.precision): string {
    return this.linear(input, this.read(`${name}.weight`), this.read(`${name}.bias`), precision);
  }

  normalise(input: string, name: string): string {
    const operands = ['weight', 'bias'].map((part) => this.constant(this.read(`${name}.${part}`)));
    return this.node('LayerNormalization', [input, ...operands], { epsilon: { float: EPSILON } });
  }

  attend([query, key, value]: string[], mask?: Floats): string {
    const inputs = [query, key, value, ...(mask ? ['', '', this.constant(mask)] : [])];
    return this.node('com.microsoft:MultiHeadAttention', inputs, { num_heads: { int: this.heads } });
  }

  addPerceptron(input: string, norm: string, name: string): string {
    const hidden = this.node('com.microsoft:FastGelu', [this.dense(this.normalise(input, norm), `${name}.fc1`)]);
    return this.node('Add', [input, this.dense(hidden, `${name}.fc2`)]);
  }

  transform(embedded: string): string {
    let state = this.node('Add', [embedded, this.constant(this.read('embeddings.position_embedding.weight'))]);
    for (let index = 0; this.checkpoint.has(`${this.prefix}.encoder.layers.${index}.mlp.fc1.bias`); index++) {
      const layer = `encoder.layers.${index}`;
      const normal = this.normalise(state, `${layer}.layer_norm1`);
      const attended = this.attend(
        ['q', 'k', 'v'].map((part) => this.dense(normal, `${layer}.self_attn.${part}_proj`)),
      );
      state = this.node('Add', [state, this.dense(attended, `${layer}.self_attn.out_proj`)]);
      state = this.addPerceptron(state, `${layer}.layer_norm2`, `${layer}.mlp`);
    }
    return state;
  }
}

/**
 * Patches `[1, patches, 3 × 16 × 16]` in, embeddings `[1, views, width]` out. A view says which patches the pooling
 * head may look at, so a part of the picture costs next to nothing once the whole has been encoded.
 */
export function buildVisionTower(checkpoint: Checkpoint, views: boolean[][], precision: Precision): Uint8Array {
  const tower = new Tower(checkpoint, 'vision_model', precision);
  const encoded = tower.transform(tower.dense(INPUT, 'embeddings.patch_embedding', 'float32'));
  const patches = tower.normalise(encoded, 'post_layernorm');

  const probe = tower.read('head.probe').data;
  const probes = tower.constant({
    data: Float32Array.from(views.flatMap(() => [...probe])),
    dims: [1, views.length, probe.length],
  });
  const [weights, biases] = ['weight', 'bias'].map((part) => tower.read(`head.attention.in_proj_${part}`));
  const projections = [probes, patches, patches].map((input, index) =>
    tower.linear(input, third(weights, index), third(biases, index), precision),
  );
  const mask = Float32Array.from(views.flat(), (seen) => (seen ? 0 : MASKED));
  const attended = tower.attend(projections, { data: mask, dims: [1, 1, views.length, views[0].length] });
  const pooled = tower.dense(attended, 'head.attention.out_proj');
  return tower.encode(tower.addPerceptron(pooled, 'head.layernorm', 'head.mlp'));
}

/** Token ids `[texts, 64]` in, as floats, and embeddings `[texts, width]` out. */
export function buildTextTower(checkpoint: Checkpoint, precision: Precision): Uint8Array {
  const tower = new Tower(checkpoint, 'text_model', precision);
  const lookUp = (table: string, indices: string, axis: number): string =>
    tower.node('Gather', [table, tower.integers(indices)], { axis: { int: axis } });
  const encoded = tower.transform(lookUp(tower.constant(tower.read('embeddings.token_embedding.weight')), INPUT, 0));
  const last = lookUp(encoded, tower.constant({ data: Float32Array.of(-1), dims: [] }), 1);
  return tower.encode(tower.dense(tower.normalise(last, 'final_layer_norm'), 'head', 'float32'));
}

function third({ data, dims: [rows, ...rest] }: Floats, index: number): Floats {
  const length = data.length / 3;
  return { data: data.subarray(index * length, (index + 1) * length), dims: [rows / 3, ...rest] };
}
