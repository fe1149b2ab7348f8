/** The recogniser's likeliest classes at each step along a line, best first, and the probability of a space there. */
export interface Steps {
  count: number;
  best: Int32Array;
  bestProbability: Float32Array;
  second: Int32Array;
  secondProbability: Float32Array;
  spaceProbability: Float32Array;
}

export interface Character {
  text: string;
  /** The centre, in steps from the start of the crop. */
  step: number;
  confidence: number;
  rival?: string;
  /** The probability that a space comes before it. */
  space: number;
}

/** A runner-up below this is noise. */
const RIVAL_PROBABILITY = 0.02;

export function rankClasses(probabilities: Float32Array, classes: number): Steps {
  const count = probabilities.length / classes;
  const steps: Steps = {
    count,
    best: new Int32Array(count),
    bestProbability: new Float32Array(count),
    second: new Int32Array(count),
    secondProbability: new Float32Array(count),
    spaceProbability: new Float32Array(count),
  };
  for (let step = 0; step < count; step++) {
    const start = step * classes;
    let [best, second, bestValue, secondValue] = [0, 0, -1, -1];
    for (let index = 0; index < classes; index++) {
      const value = probabilities[start + index];
      if (value <= secondValue) continue;
      if (value > bestValue) [second, secondValue, best, bestValue] = [best, bestValue, index, value];
      else [second, secondValue] = [index, value];
    }
    steps.best[step] = best;
    steps.bestProbability[step] = bestValue;
    steps.second[step] = second;
    steps.secondProbability[step] = secondValue;
    steps.spaceProbability[step] = probabilities[start + classes - 1];
  }
  return steps;
}

/** Greedy CTC decoding. `alphabet` has "" first and " " last. Spaces come back as each character's `space`. */
export function decodeSteps(steps: Steps, alphabet: readonly string[]): Character[] {
  const characters: Character[] = [];
  let space = 0;
  for (let step = 0; step < steps.count; step++) {
    const text = alphabet[steps.best[step]];
    space = Math.max(space, text !== '' && text.trim() === '' ? 1 : steps.spaceProbability[step]);
    if (text.trim() === '') continue;

    const first = step;
    let peak = step;
    while (step + 1 < steps.count && steps.best[step + 1] === steps.best[first]) {
      if (steps.bestProbability[++step] > steps.bestProbability[peak]) peak = step;
    }
    const character: Character = { text, step: (first + step + 1) / 2, confidence: steps.bestProbability[peak], space };
    if (steps.secondProbability[peak] >= RIVAL_PROBABILITY) character.rival = alphabet[steps.second[peak]].trim();
    characters.push(character);
    space = 0;
  }
  return characters;
}
