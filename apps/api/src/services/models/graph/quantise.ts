import { convolutionOf } from './foldAffine';
import { attribute, intsOf, makeNode, type Graph, type Node } from './graph';

/** Processors without VNNI add pairs of products in 16 bits, which overflows if weights use all 8 of theirs. */
const WEIGHT_LIMIT = 64;
/** In a smaller convolution, changing the layout costs more than it saves. */
const MIN_WEIGHTS = 16_000;
const CHANNELS_LAST = [0, 2, 3, 1];
const CHANNELS_FIRST = [0, 3, 1, 2];

/**
 * Runs the large 1×1 convolutions, which are most of the work, as 8-bit matrix products. Their inputs are scaled as
 * they come, so this needs no calibration data. Results change slightly.
 */
export function quantise(graph: Graph): void {
  if (graph.hasSubgraphs) return;
  for (const node of graph.nodes) {
    const convolution = convolutionOf(graph, node);
    if (!convolution || convolution.weights.data.length < MIN_WEIGHTS || !isPointwise(node, convolution.weights.dims))
      continue;
    const { weights, bias } = convolution;
    const [outputs, inputs] = weights.dims;

    const scales = new Float32Array(outputs);
    const matrix = new Int8Array(inputs * outputs);
    for (let output = 0; output < outputs; output++) {
      const row = weights.data.subarray(output * inputs, (output + 1) * inputs);
      scales[output] = row.reduce((max, value) => Math.max(max, Math.abs(value)), 1e-12) / WEIGHT_LIMIT;
      for (let input = 0; input < inputs; input++)
        matrix[input * outputs + output] = Math.round(row[input] / scales[output]);
    }

    const [turned, product] = [graph.newName(), graph.newName()];
    const operands = [
      graph.addConstant(matrix, [inputs, outputs]),
      graph.addConstant(scales),
      '',
      graph.addConstant(bias),
    ];
    graph.replace(
      [node],
      [
        transpose(node.input[0], turned, CHANNELS_LAST),
        makeNode('com.microsoft:DynamicQuantizeMatMul', [turned, ...operands], product),
        transpose(product, node.output[0], CHANNELS_FIRST),
      ],
    );
  }
  cancelTransposes(graph);
}

function isPointwise(node: Node, [, , rows, columns]: number[]): boolean {
  const plain = intsOf(node, 'strides').every((stride) => stride === 1) && !intsOf(node, 'pads').some(Boolean);
  return rows === 1 && columns === 1 && plain && Number(attribute(node, 'group')?.i ?? 1) === 1;
}

function transpose(input: string, output: string, perm: number[]): Node {
  return makeNode('Transpose', [input], output, { perm: { ints: perm } });
}

/** Two products with only an activation between them can stay with their channels last. */
function cancelTransposes(graph: Graph): void {
  const turns = (node: Node, perm: number[]): boolean =>
    node.opType === 'Transpose' && intsOf(node, 'perm').join() === perm.join();
  for (const back of graph.nodes) {
    const activation = turns(back, CHANNELS_FIRST) ? graph.next(back, 'Gelu') : undefined;
    const forth = graph.next(activation);
    if (!activation || !forth || !turns(forth, CHANNELS_LAST)) continue;
    activation.input = back.input;
    activation.output = forth.output;
    graph.replace([back, forth]);
  }
}
