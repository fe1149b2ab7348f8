import { readAlphabet } from '../models/alphabet';
import { intsOf, makeNode, type Graph } from '../models/graph/graph';
import { quantise } from '../models/graph/quantise';
import { readGraph } from '../models/graph/readGraph';
import type { OcrFiles } from '../models/ocrFolder';
import { openModel } from '../workers/session';
import { stepRanker, type Step } from './ctc';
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
  // Every line has its own width, so a memory plan for each input size would only pile up.
  const model = await openModel(graph.encode(), { enableMemPattern: false });

  const [trial] = await model.run(new Float32Array(3 * FULL_DETAIL.rows * 64), [1, 3, FULL_DETAIL.rows, 64]);
  if (trial.dims.at(-1) !== alphabet.length) {
    const source = files.alphabet ?? 'its metadata';
    throw new Error(
      `${files.recogniser} has ${trial.dims.at(-1)} classes, but the alphabet in ${source} gives ${alphabet.length}.`,
    );
  }

  const rank = stepRanker(alphabet);
  return {
    tuning,
    async read({ data, width, height }) {
      const [output] = await model.run(data, [1, 3, height, width]);
      return rank(output.data as Float32Array);
    },
  };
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
