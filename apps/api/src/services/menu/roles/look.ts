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

const LETTERS = /\p{L}/gu;
const HAN_LETTERS = new RegExp(HAN_OR_KANA, 'gu');

export function countOf(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

export function lookOf(letters: readonly Letter[], height: number): Look {
  const text = textOf(letters);
  const inked = letters.filter((letter) => letter.char >= 'A');
  const letterCount = countOf(text, LETTERS) || 1;
  const longWords = text.match(/\p{L}{4,}/gu) ?? text.match(/\p{L}+/gu) ?? [];
  let [span, steps] = [0, 0];
  for (let at = 1; at < letters.length; at++) {
    if (text[at] === ' ' || text[at - 1] === ' ') continue;
    span += letters[at].x - letters[at - 1].x;
    steps++;
  }
  return {
    height: Math.log(height),
    pitch: Math.log(Math.max(1, steps ? span / steps : 0.7 * height)),
    stroke: Math.log(Math.max(0.5, median(inked.map((letter) => letter.stroke)))),
    ink: [0, 1, 2].map((channel) => mean(inked.map((letter) => letter.ink[channel])) / 255),
    upper: countOf(text, /\p{Lu}/gu) / letterCount,
    title: share(longWords, (word) => /^\p{Lu}/u.test(word)),
    han: countOf(text, HAN_LETTERS) / letterCount,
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
