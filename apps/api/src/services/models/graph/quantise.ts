import { convolutionOf } from './foldAffine';
import { attribute, intsOf, makeNode, type Graph, type Node } from './graph';

interface Layer {
  inputs: number;
  bias: Float32Array;
  weight(from: number, to: number): number;
}

/** Processors without VNNI add pairs of products in 16 bits, which overflows if weights use all 8 of theirs. */
const WEIGHT_LIMIT = 64;
/** In a smaller layer, converting the input costs more than it saves. */
const MIN_WEIGHTS = 16_000;
const CHANNELS_LAST = [0, 2, 3, 1];
const CHANNELS_FIRST = [0, 3, 1, 2];

/**
 * Runs the large 1×1 convolutions and dense layers, which are most of the work, as 8-bit matrix products.
 * Their inputs are scaled as they come, so this needs no calibration data. Results change slightly.
 */
export function quantise(graph: Graph): void {
  if (graph.hasSubgraphs) return;
  for (const node of graph.nodes) {
    quantiseConvolution(graph, node);
    quantiseDenseLayer(graph, node);
  }
  delayTransposes(graph);
}

function quantiseConvolution(graph: Graph, node: Node): void {
  const convolution = convolutionOf(graph, node);
  if (!convolution) return;
  const { data, dims } = convolution.weights;
  if (data.length < MIN_WEIGHTS || !isPointwise(node, dims)) return;
  const [turned, result] = [graph.newName(), graph.newName()];
  const layer = {
    inputs: dims[1],
    bias: convolution.bias,
    weight: (from: number, to: number) => data[to * dims[1] + from],
  };
  graph.replace(
    [node],
    [
      transpose(node.input[0], turned, CHANNELS_LAST),
      product(graph, turned, result, layer),
      transpose(result, node.output[0], CHANNELS_FIRST),
    ],
  );
}

function quantiseDenseLayer(graph: Graph, node: Node): void {
  const add = node.opType === 'MatMul' ? graph.next(node, 'Add') : undefined;
  const [weights, bias] = add ? [graph.floats(node.input[1]), graph.floats(add.input[1])] : [];
  if (!add || weights?.dims.length !== 2 || weights.data.length < MIN_WEIGHTS) return;
  const [inputs, outputs] = weights.dims;
  if (bias?.dims.join() !== String(outputs)) return;
  const layer = { inputs, bias: bias.data, weight: (from: number, to: number) => weights.data[from * outputs + to] };
  graph.replace([node, add], [product(graph, node.input[0], add.output[0], layer)]);
}

/** An 8-bit matrix product, with a scale for each output. */
function product(graph: Graph, input: string, output: string, { inputs, bias, weight }: Layer): Node {
  const outputs = bias.length;
  const scales = new Float32Array(outputs);
  const matrix = new Int8Array(inputs * outputs);
  for (let to = 0; to < outputs; to++) {
    let greatest = 1e-12;
    for (let from = 0; from < inputs; from++) greatest = Math.max(greatest, Math.abs(weight(from, to)));
    scales[to] = greatest / WEIGHT_LIMIT;
    for (let from = 0; from < inputs; from++) matrix[from * outputs + to] = Math.round(weight(from, to) / scales[to]);
  }
  const operands = [
    graph.addConstant(matrix, [inputs, outputs]),
    graph.addConstant(scales),
    '',
    graph.addConstant(bias),
  ];
  return makeNode('com.microsoft:DynamicQuantizeMatMul', [input, ...operands], output);
}

function isPointwise(node: Node, [, , rows, columns]: number[]): boolean {
  const plain = intsOf(node, 'strides').every((stride) => stride === 1) && !intsOf(node, 'pads').some(Boolean);
  return rows === 1 && columns === 1 && plain && Number(attribute(node, 'group')?.i ?? 1) === 1;
}

function transpose(input: string, output: string, perm: number[]): Node {
  return makeNode('Transpose', [input], output, { perm: { ints: perm } });
}

/**
 * Moves each turn back past the activation that follows it. There the runtime merges it with its own change of layout,
 * and if another product comes next, the two turns cancel.
 */
function delayTransposes(graph: Graph): void {
  const turns = (node: Node | undefined, perm: number[]): node is Node =>
    node?.opType === 'Transpose' && intsOf(node, 'perm').join() === perm.join();
  for (const back of graph.nodes) {
    const activation = turns(back, CHANNELS_FIRST) ? activationAfter(graph, back) : [];
    const last = activation.at(-1);
    if (!last) continue;
    for (const node of activation)
      node.input = node.input.map((name) => (name === back.output[0] ? back.input[0] : name));

    const forth = graph.next(last);
    if (turns(forth, CHANNELS_LAST)) {
      last.output = forth.output;
      graph.replace([back, forth]);
    } else {
      const [result] = last.output;
      last.output = [graph.newName()];
      graph.replace([back, last], [last, transpose(last.output[0], result, CHANNELS_FIRST)]);
    }
  }
}

/** The nodes of a GELU or a hard swish, if nothing else sees the node's result. */
function activationAfter(graph: Graph, node: Node): Node[] {
  const gelu = graph.next(node, 'Gelu');
  if (gelu) return [gelu];
  const [gate, gated, other] = graph.consumers(node.output[0]);
  const isSwish = gate?.opType === 'HardSigmoid' && gated && graph.next(gate, 'Mul') === gated;
  return isSwish && !other && !graph.outputs.includes(node.output[0]) ? [gate, gated] : [];
}
