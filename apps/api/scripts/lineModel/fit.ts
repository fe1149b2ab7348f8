import {
  activations,
  WEIGHT_SCALE,
  type Layer,
  type Network,
  type StoredLayer,
} from '../../src/services/menu/roles/network';
import type { Dice } from './dice';

export interface Example {
  input: Float32Array;
  label: number;
}

const BATCH = 64;
const LEARNING_RATE = 0.003;
const WEIGHT_DECAY = 0.05;
const LABEL_SMOOTHING = 0.02;
/** Real menus are messier than practice pages, so no single clue may be relied on. */
const INPUT_DROPOUT = 0.12;

export function dropInputs(input: Float32Array, dice: Dice): Float32Array {
  const kept = input.slice();
  for (let at = 0; at < kept.length; at++)
    if (kept[at] !== 0) kept[at] *= dice.chance(INPUT_DROPOUT) ? 0 : 1 / (1 - INPUT_DROPOUT);
  return kept;
}

const blankLike = (network: Network): Network =>
  network.map((layer) => ({
    weights: new Float32Array(layer.weights.length),
    biases: new Float32Array(layer.biases.length),
  }));

function addScaled(target: Float32Array, source: Float32Array, scale: number): void {
  for (let at = 0; at < source.length; at++) target[at] += scale * source[at];
}

function addGradient(network: Network, gradient: Network, input: Float32Array, label: number): void {
  const outputs = activations(network, input);
  const classes = outputs[network.length].length;
  let error = outputs[network.length].map(
    (probability, at) => probability - (at === label ? 1 - LABEL_SMOOTHING : 0) - LABEL_SMOOTHING / classes,
  );
  for (let depth = network.length - 1; depth >= 0; depth--) {
    const values = outputs[depth];
    const earlier = new Float32Array(values.length);
    for (let to = 0; to < error.length; to++) {
      if (error[to] === 0) continue;
      const start = to * values.length;
      gradient[depth].biases[to] += error[to];
      addScaled(gradient[depth].weights.subarray(start), values, error[to]);
      if (depth > 0) addScaled(earlier, network[depth].weights.subarray(start, start + values.length), error[to]);
    }
    if (depth > 0) error = earlier.map((value, from) => (values[from] > 0 ? value : 0));
  }
}

/** Trains a classifier with AdamW on a falling learning rate. */
export function fit(examples: readonly Example[], widths: readonly number[], epochs: number, dice: Dice): Network {
  const network = widths.map((width, depth): Layer => {
    const inputs = widths[depth - 1] ?? examples[0].input.length;
    const reach = Math.sqrt(3 / inputs);
    return {
      weights: Float32Array.from({ length: inputs * width }, () => dice.between(-reach, reach)),
      biases: new Float32Array(width),
    };
  });
  const [gradient, momentum, variance] = [blankLike(network), blankLike(network), blankLike(network)];
  const steps = Math.ceil((epochs * examples.length) / BATCH);
  for (let step = 1; step <= steps; step++) {
    for (let drawn = 0; drawn < BATCH; drawn++) {
      const { input, label } = dice.pick(examples);
      addGradient(network, gradient, dropInputs(input, dice), label);
    }
    const rate = LEARNING_RATE * Math.min(1, step / 100) * (1 - step / steps);
    const correction = Math.sqrt(1 - 0.999 ** step);
    for (const [depth, layer] of network.entries()) {
      for (const part of ['weights', 'biases'] as const) {
        const [values, sums, first, second] = [layer, gradient[depth], momentum[depth], variance[depth]].map(
          (of) => of[part],
        );
        for (let at = 0; at < values.length; at++) {
          first[at] = 0.9 * first[at] + 0.1 * sums[at];
          second[at] = 0.999 * second[at] + 0.001 * sums[at] * sums[at];
          values[at] -= rate * ((correction * first[at]) / (Math.sqrt(second[at]) + 1e-6) + WEIGHT_DECAY * values[at]);
        }
        sums.fill(0);
      }
    }
  }
  return network;
}

export function storeNetwork(network: Network): StoredLayer[] {
  const store = (values: Float32Array): number[] => Array.from(values, (value) => Math.round(value * WEIGHT_SCALE));
  return network.map((layer) => ({ weights: store(layer.weights), biases: store(layer.biases) }));
}
