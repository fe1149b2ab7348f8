/** A fully connected layer. `weights` holds, for each input in turn, its weight to every output. */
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

/** The input, then each layer's output: ReLU inside, class probabilities last. */
export function activations(network: Network, input: Float32Array): Float32Array[] {
  const outputs = [input];
  for (const [depth, { weights, biases }] of network.entries()) {
    const values = outputs[depth];
    const output = biases.slice();
    const width = output.length;
    for (let from = 0; from < values.length; from++) {
      const value = values[from];
      if (value !== 0) for (let to = 0, at = from * width; to < width; to++) output[to] += value * weights[at + to];
    }
    outputs.push(depth === network.length - 1 ? softmax(output) : output.map((value) => Math.max(0, value)));
  }
  return outputs;
}

export function predict(network: Network, input: Float32Array): Float32Array {
  return activations(network, input)[network.length];
}
