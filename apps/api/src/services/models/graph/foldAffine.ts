import { attribute, intsOf, makeNode, type Floats, type Graph, type Node } from './graph';

/** `input * scale + shift`, with one value for each channel or one for all. */
interface Affine {
  input: string;
  scale: Float32Array;
  shift: Float32Array;
}

interface Convolution {
  weights: Floats;
  bias: Float32Array;
}

const ONE = Float32Array.of(1);
const ZERO = Float32Array.of(0);

const at = (values: Float32Array, channel: number): number => values[values.length === 1 ? 0 : channel];

function affineOf(graph: Graph, node: Node | undefined): Affine | undefined {
  if (node?.opType === 'BatchNormalization' && node.output.length === 1) {
    const [gamma, beta, mean, variance] = node.input.slice(1).map((name) => graph.floats(name)?.data);
    if (!gamma || !beta || !mean || !variance) return undefined;
    const epsilon = attribute(node, 'epsilon')?.f ?? 1e-5;
    const scale = gamma.map((value, channel) => value / Math.sqrt(variance[channel] + epsilon));
    return { input: node.input[0], scale, shift: beta.map((value, channel) => value - mean[channel] * scale[channel]) };
  }
  if (node?.opType !== 'Mul' && node?.opType !== 'Add' && node?.opType !== 'Div') return undefined;
  const side = node.opType !== 'Div' && graph.floats(node.input[0]) ? 0 : 1;
  const constant = graph.floats(node.input[side]);
  if (!constant || constant.dims.length > 4) return undefined;
  if (constant.data.length !== 1 && constant.data.length !== constant.dims.at(-3)) return undefined;
  const input = node.input[1 - side];
  if (node.opType === 'Add') return { input, scale: ONE, shift: constant.data };
  return { input, scale: node.opType === 'Mul' ? constant.data : constant.data.map((value) => 1 / value), shift: ZERO };
}

export function convolutionOf(graph: Graph, node: Node | undefined): Convolution | undefined {
  const weights = node?.opType === 'Conv' ? graph.floats(node.input[1]) : undefined;
  if (!node || weights?.dims.length !== 4) return undefined;
  const bias = node.input[2] ? graph.floats(node.input[2])?.data : new Float32Array(weights.dims[0]);
  return bias && { weights, bias };
}

function store(graph: Graph, node: Node, { weights, bias }: Convolution): void {
  node.input = [node.input[0], graph.addConstant(weights.data, weights.dims), graph.addConstant(bias)];
}

/** Moves the scaling and shifting that follows a convolution into its weights. */
export function foldAfterConvolutions(graph: Graph): void {
  for (const node of graph.nodes) {
    const convolution = convolutionOf(graph, node);
    if (!convolution) continue;
    const { weights, bias } = convolution;
    const size = weights.data.length / bias.length;
    for (let next = graph.next(node); next; next = graph.next(node)) {
      const affine = affineOf(graph, next);
      if (!affine || [affine.scale, affine.shift].some(({ length }) => length !== 1 && length !== bias.length)) break;
      for (let channel = 0; channel < bias.length; channel++) {
        const scale = at(affine.scale, channel);
        bias[channel] = bias[channel] * scale + at(affine.shift, channel);
        for (let index = channel * size; index < (channel + 1) * size; index++) weights.data[index] *= scale;
      }
      node.output = next.output;
      graph.replace([next]);
      store(graph, node, convolution);
    }
  }
}

/**
 * Moves the scalar scaling and shifting that precedes a convolution into its weights. Padding would be shifted too,
 * so before a padded one they become a per-channel convolution, which the runtime does in its blocked layout.
 */
export function foldBeforeConvolutions(graph: Graph): void {
  for (const node of graph.nodes) {
    const convolution = convolutionOf(graph, node);
    if (!convolution) continue;
    const chain: Node[] = [];
    let [input, scale, shift] = [node.input[0], 1, 0];
    for (let step = graph.producer(input); step && graph.next(step); step = graph.producer(input)) {
      const affine = affineOf(graph, step);
      if (!affine || affine.scale.length !== 1 || affine.shift.length !== 1) break;
      [input, scale, shift] = [affine.input, scale * affine.scale[0], shift + scale * affine.shift[0]];
      chain.unshift(step);
    }
    if (chain.length === 0) continue;

    const { weights, bias } = convolution;
    if (shift !== 0 && isPadded(node)) {
      const channels = weights.dims[1] * Number(attribute(node, 'group')?.i ?? 1);
      const each = (value: number, dims: number[]): string =>
        graph.addConstant(new Float32Array(channels).fill(value), dims);
      const inputs = [input, each(scale, [channels, 1, 1, 1]), each(shift, [channels])];
      graph.replace(chain, [makeNode('Conv', inputs, node.input[0], { group: { int: channels } })]);
      continue;
    }
    const size = weights.data.length / bias.length;
    for (let index = 0; index < weights.data.length; index++) {
      bias[Math.floor(index / size)] += weights.data[index] * shift;
      weights.data[index] *= scale;
    }
    node.input[0] = input;
    graph.replace(chain);
    store(graph, node, convolution);
  }
}

function isPadded(node: Node): boolean {
  return intsOf(node, 'pads').some(Boolean) || Buffer.from(attribute(node, 'auto_pad')?.s ?? []).includes('SAME');
}
