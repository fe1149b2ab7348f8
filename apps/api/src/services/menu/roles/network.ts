/** A fully connected layer. `weights` holds, for each output in turn, the weight of every input. */
export interface Layer {
  weights: Float32Array;
  biases: Float32Array;
}
export type Network = Layer[];

/** A layer as it is stored: weights in whole thousandths. */
export interface StoredLayer {
  weights: number[];
  biases: number[];
}
export const WEIGHT_SCALE = 1000;

export function loadNetwork(stored: readonly StoredLayer[]): Network {
  const load = (values: number[]): Float32Array => Float32Array.from(values, (value) => value / WEIGHT_SCALE);
  return stored.map((layer) => ({ weights: load(layer.weights), biases: load(layer.biases) }));
}

function softmax(scores: Float32Array): Float32Array {
  const top = Math.max(...scores);
  const powers = scores.map((score) => Math.exp(score - top));
  const total = powers.reduce((sum, power) => sum + power);
  return powers.map((power) => power / total);
}

function dot(values: Float32Array, weights: Float32Array, start: number): number {
  // Separate sums let the processor overlap the additions.
  let [a, b, c, d, at] = [0, 0, 0, 0, 0];
  for (; at + 3 < values.length; at += 4) {
    a += values[at] * weights[start + at];
    b += values[at + 1] * weights[start + at + 1];
    c += values[at + 2] * weights[start + at + 2];
    d += values[at + 3] * weights[start + at + 3];
  }
  for (; at < values.length; at++) a += values[at] * weights[start + at];
  return a + b + c + d;
}

/** The input, then each layer's output: ReLU inside, class probabilities last. */
export function activations(network: Network, input: Float32Array): Float32Array[] {
  const outputs = [input];
  for (const [depth, { weights, biases }] of network.entries()) {
    const output = biases.map((bias, to) => bias + dot(outputs[depth], weights, to * outputs[depth].length));
    outputs.push(depth === network.length - 1 ? softmax(output) : output.map((value) => Math.max(0, value)));
  }
  return outputs;
}

export function predict(network: Network, input: Float32Array): Float32Array {
  return activations(network, input)[network.length];
}
