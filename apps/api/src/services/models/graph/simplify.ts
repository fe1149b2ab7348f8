import { foldAfterConvolutions, foldBeforeConvolutions } from './foldAffine';
import { attribute, intsOf, makeNode, type Graph, type Node } from './graph';

/**
 * Rewrites patterns that Paddle's exporter leaves and onnxruntime does not fuse. The results stay the same, to
 * rounding, and whatever matches no pattern is left alone.
 */
export function simplify(graph: Graph): void {
  if (graph.hasSubgraphs) return;
  dropIdentities(graph);
  shortenHardSwish(graph);
  fuseGelu(graph);
  foldAfterConvolutions(graph);
  foldBeforeConvolutions(graph);
  poolInsteadOfReduce(graph);
}

function dropIdentities(graph: Graph): void {
  for (const node of graph.nodes) {
    if (node.opType !== 'Identity' || graph.outputs.includes(node.output[0])) continue;
    for (const consumer of graph.consumers(node.output[0])) {
      consumer.input = consumer.input.map((name) => (name === node.output[0] ? node.input[0] : name));
    }
    graph.replace([node]);
  }
}

function clipsToSix(graph: Graph, clip: Node): boolean {
  const min = graph.scalar(clip.input[1]) ?? attribute(clip, 'min')?.f;
  const max = graph.scalar(clip.input[2]) ?? attribute(clip, 'max')?.f;
  return min === 0 && max === 6;
}

/** `x * clip(x + 3, 0, 6) / 6` becomes `x * HardSigmoid(x)`. */
function shortenHardSwish(graph: Graph): void {
  for (const add of graph.nodes) {
    if (add.opType !== 'Add' || graph.scalar(add.input[1]) !== 3) continue;
    const x = add.input[0];
    const clip = graph.next(add, 'Clip');
    const mul = graph.next(clip, 'Mul');
    const div = graph.next(mul, 'Div');
    if (!clip || !mul || !div || !clipsToSix(graph, clip) || !mul.input.includes(x) || graph.scalar(div.input[1]) !== 6)
      continue;
    const gate = graph.newName();
    graph.replace(
      [add, clip, mul, div],
      [
        makeNode('HardSigmoid', [x], gate, { alpha: { float: 1 / 6 }, beta: { float: 0.5 } }),
        makeNode('Mul', [x, gate], div.output[0]),
      ],
    );
  }
}

/** `x * (erf(x / √2) + 1) * 0.5` becomes one node. */
function fuseGelu(graph: Graph): void {
  for (const div of graph.nodes) {
    if (div.opType !== 'Div' || !(Math.abs((graph.scalar(div.input[1]) ?? 0) - Math.SQRT2) < 1e-4)) continue;
    const x = div.input[0];
    const erf = graph.next(div, 'Erf');
    const add = graph.next(erf, 'Add');
    const mul = graph.next(add, 'Mul');
    const half = graph.next(mul, 'Mul');
    if (!erf || !add || !mul || !half || !mul.input.includes(x)) continue;
    if (graph.scalar(add.input[1]) !== 1 || graph.scalar(half.input[1]) !== 0.5) continue;
    graph.replace([div, erf, add, mul, half], [makeNode('com.microsoft:Gelu', [x], half.output[0])]);
  }
}

/** A mean over the whole of a convolution's result becomes a pooling, which the runtime does in its blocked layout. */
function poolInsteadOfReduce(graph: Graph): void {
  for (const node of graph.nodes) {
    if (node.opType !== 'ReduceMean' || intsOf(node, 'axes').join() !== '2,3') continue;
    const source = graph.producer(node.input[0]);
    const planar = source?.opType === 'Conv' && graph.floats(source.input[1])?.dims.length === 4;
    if (planar && Number(attribute(node, 'keepdims')?.i ?? 1) === 1) {
      graph.replace([node], [makeNode('GlobalAveragePool', node.input, node.output[0])]);
    }
  }
}
