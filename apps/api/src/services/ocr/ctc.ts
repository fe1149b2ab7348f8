/** What the recogniser makes of one step along a line. */
export interface Step {
  /** A character, " ", or "" for CTC's blank. */
  best: string;
  probability: number;
  second: string;
  secondProbability: number;
  spaceProbability: number;
}

export interface Character {
  text: string;
  /** The centre, in steps from the start of the crop. */
  position: number;
  confidence: number;
  rival?: string;
  /** The probability that a space comes before it. */
  space: number;
}

/** A runner-up below this is noise. */
const RIVAL_PROBABILITY = 0.02;
/** Thin letters are dropped far more often than invented, so a letter beats the blank with this share of its odds. */
const BLANK_HANDICAP = 0.35;

function handicapBlank(step: Step): Step {
  const { best, probability, second, secondProbability } = step;
  if (best !== '' || second.trim() === '' || secondProbability < BLANK_HANDICAP * probability) return step;
  return { ...step, best: second, probability: secondProbability, second: best, secondProbability: probability };
}

/** Greedy CTC decoding. Spaces come back as each character's `space`, for the caller to settle. */
export function decodeSteps(ranked: readonly Step[]): Character[] {
  const steps = ranked.map(handicapBlank);
  const characters: Character[] = [];
  let space = 0;
  for (let index = 0; index < steps.length; index++) {
    const { best: text, spaceProbability } = steps[index];
    const isSpace = text !== '' && text.trim() === '';
    space = Math.max(space, isSpace ? 1 : spaceProbability);
    if (text === '' || isSpace) continue;

    const first = index;
    let peak = steps[index];
    while (steps[index + 1]?.best === text) {
      if (steps[++index].probability > peak.probability) peak = steps[index];
    }
    const character: Character = { text, position: (first + index + 1) / 2, confidence: peak.probability, space };
    if (peak.secondProbability >= RIVAL_PROBABILITY) character.rival = peak.second.trim();
    characters.push(character);
    space = 0;
  }
  return characters;
}
