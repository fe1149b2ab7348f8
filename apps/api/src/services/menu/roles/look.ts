import { HAN_OR_KANA, textOf, type Letter } from '../layout/run';
import { mean, median, share } from '../statistics';

/** How some letters are set. Sizes are logarithms, so that differences are ratios. */
export interface Look {
  height: number;
  pitch: number;
  stroke: number;
  ink: number[];
  /** The shares of letters that are capitals, of long words that start with one, and of letters that are Chinese or Japanese. */
  upper: number;
  title: number;
  han: number;
}

export function lookOf(letters: readonly Letter[], height: number): Look {
  const alphabetic = letters.filter((letter) => /\p{L}/u.test(letter.char));
  const steps = letters
    .slice(1)
    .flatMap((letter, at) => (letter.char === ' ' || letters[at].char === ' ' ? [] : [letter.x - letters[at].x]));
  const longWords = textOf(letters).match(/\p{L}{4,}/gu) ?? textOf(letters).match(/\p{L}+/gu) ?? [];
  return {
    height: Math.log(height),
    pitch: Math.log(Math.max(1, mean(steps) || 0.7 * height)),
    stroke: Math.log(Math.max(0.5, median(alphabetic.map((letter) => letter.stroke)))),
    ink: [0, 1, 2].map((channel) => median(alphabetic.map((letter) => letter.ink[channel])) / 255),
    upper: share(alphabetic, (letter) => /\p{Lu}/u.test(letter.char)),
    title: share(longWords, (word) => /^\p{Lu}/u.test(word)),
    han: share(alphabetic, (letter) => HAN_OR_KANA.test(letter.char)),
  };
}

export function averageLook(looks: readonly Look[], weights: readonly number[]): Look {
  const total = weights.reduce((sum, weight) => sum + weight, 1e-6);
  const average = (valueOf: (look: Look) => number): number =>
    looks.reduce((sum, look, at) => sum + valueOf(look) * weights[at], 0) / total;
  return {
    height: average((look) => look.height),
    pitch: average((look) => look.pitch),
    stroke: average((look) => look.stroke),
    ink: [0, 1, 2].map((channel) => average((look) => look.ink[channel])),
    upper: average((look) => look.upper),
    title: average((look) => look.title),
    han: average((look) => look.han),
  };
}

/** Squeezes a difference into -1 to 1, with `scale` as a clear one. */
export function squash(value: number, scale: number): number {
  return Math.tanh(value / scale);
}

function inkDifferences(a: Look, b: Look): [shade: number, hue: number] {
  const [red, green, blue] = [a.ink[0] - b.ink[0], a.ink[1] - b.ink[1], a.ink[2] - b.ink[2]];
  const shade = (red + green + blue) / 3;
  return [Math.abs(shade), Math.hypot(red - shade, green - shade, blue - shade)];
}

/** 1 for the same typeface, size and colour, falling to 0. */
export function likeness(a: Look, b: Look): number {
  const [shade, hue] = inkDifferences(a, b);
  const distance =
    ((a.height - b.height) / 0.16) ** 2 +
    ((a.pitch - b.pitch) / 0.16) ** 2 +
    ((a.stroke - b.stroke) / 0.16) ** 2 +
    (shade / 0.16) ** 2 +
    (hue / 0.12) ** 2 +
    ((a.upper - b.upper) / 0.45) ** 2 +
    ((a.han - b.han) / 0.5) ** 2;
  return Math.exp(-distance / 2);
}

export const CONTRAST_WIDTH = 9;

/** How one look differs from another, as network inputs. */
export function contrast(a: Look, b: Look): number[] {
  const [shade, hue] = inkDifferences(a, b);
  return [
    squash(a.height - b.height, 0.35),
    squash(a.pitch - b.pitch, 0.35),
    squash(a.stroke - b.stroke, 0.35),
    squash(shade, 0.25),
    squash(hue, 0.2),
    a.upper - b.upper,
    a.title - b.title,
    Math.abs(a.han - b.han),
    likeness(a, b),
  ];
}
