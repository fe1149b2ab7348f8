import type { Tensor } from 'onnxruntime-node';
import { readAlphabet } from '../models/alphabet';
import { intsOf, makeNode, type Graph } from '../models/graph/graph';
import { quantise } from '../models/graph/quantise';
import { readGraph } from '../models/graph/readGraph';
import type { OcrFiles } from '../models/ocrFolder';
import { openModel } from '../workers/session';
import type { Step } from './ctc';
import type { Planes } from './sample';
import { CAREFUL, FULL_DETAIL, V6, V6_CLASSES, type Tuning } from './tuning';

export interface Recogniser {
  tuning: Tuning;
  read(crop: Planes): Promise<Step[]>;
}

/** The recogniser takes one step for this many columns. */
export const STEP_COLUMNS = 8;

export async function openRecogniser(files: OcrFiles): Promise<Recogniser> {
  const graph = await readGraph(files.recogniser);
  const alphabet = await readAlphabet(files.alphabet, graph.metadata('character'));
  const tuning = alphabet.length === V6_CLASSES && acceptAnyHeight(graph) ? V6 : CAREFUL;
  quantise(graph);
  outputBestTwo(graph);
  // Every line has its own width, so a memory plan for each input size would only pile up.
  const model = await openModel(graph.encode(), { enableMemPattern: false });

  const infer = ({ data, width, height }: Planes): Promise<Tensor[]> => model.run(data, [1, 3, height, width]);

  const { rows } = FULL_DETAIL;
  const [, , , shape] = await infer({ data: new Float32Array(3 * rows * 64), width: 64, height: rows });
  const classCount = Number(shape.data.at(-1));
  if (classCount !== alphabet.length) {
    const source = files.alphabet ?? 'its metadata';
    throw new Error(
      `${files.recogniser} has ${classCount} classes, but the alphabet in ${source} gives ${alphabet.length}.`,
    );
  }

  return {
    tuning,
    async read(crop) {
      const [{ data: probabilities }, { data: classes }, { data: spaces }] = await infer(crop);
      return Array.from(spaces as Float32Array, (spaceProbability, step) => ({
        best: alphabet[Number(classes[2 * step])],
        probability: Number(probabilities[2 * step]),
        second: alphabet[Number(classes[2 * step + 1])],
        secondProbability: Number(probabilities[2 * step + 1]),
        spaceProbability,
      }));
    },
  };
}

/**
 * The probabilities of all classes come to megabytes for each line. This makes the outputs each step's two best
 * probabilities, their classes, the probability of the last class (the space), and the shape of the whole.
 */
function outputBestTwo(graph: Graph): void {
  const [all] = graph.outputs;
  const [probabilities, classes, spaces, shape] = Array.from({ length: 4 }, () => graph.newName());
  const integer = (value: bigint): string => graph.addConstant(BigInt64Array.of(value));
  graph.nodes.push(
    // From version 10 of the operators, k is an input.
    graph.opset >= 10
      ? makeNode('TopK', [all, integer(2n)], [probabilities, classes])
      : makeNode('TopK', [all], [probabilities, classes], { k: { int: 2 } }),
    makeNode('Gather', [all, integer(-1n)], spaces, { axis: { int: 2 } }),
    makeNode('Shape', [all], shape),
  );
  graph.setOutputs({ [probabilities]: 'FLOAT', [classes]: 'INT64', [spaces]: 'FLOAT', [shape]: 'INT64' });
}

/** The models were trained on several heights, but exported with a last pooling that fits only 48 rows. */
function acceptAnyHeight(graph: Graph): boolean {
  const pool = graph.nodes.find((node) => node.opType === 'AveragePool');
  if (
    !pool ||
    [intsOf(pool, 'kernel_shape'), intsOf(pool, 'strides'), intsOf(pool, 'pads').filter(Boolean)].join(' ') !==
      '3,2 3,2 '
  )
    return false;
  const row = graph.newName();
  // From version 18 of the operators, the axes are an input.
  const mean =
    graph.opset >= 18
      ? makeNode('ReduceMean', [pool.input[0], graph.addConstant(BigInt64Array.of(2n))], row)
      : makeNode('ReduceMean', pool.input, row, { axes: { ints: [2] } });
  const pairs = { ints: [1, 2] };
  graph.replace(
    [pool],
    [mean, makeNode('AveragePool', [row], pool.output[0], { kernel_shape: pairs, strides: pairs })],
  );
  graph.freeInputSize();
  return true;
}
