import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeSteps } from './ctc';

/** Each step lists its classes, likeliest first. */
function decode(...steps) {
  return decodeSteps(
    steps.map((step) => {
      const [[best, probability], [second, secondProbability] = ['', 0]] = Object.entries(step);
      return { best, probability, second, secondProbability, spaceProbability: step[' '] ?? 0 };
    }),
  );
}

const textOf = (characters) => characters.map(({ text }) => text).join('');

test('a repeat is one letter unless a blank parts it', () => {
  const characters = decode({ a: 1 }, { a: 1 }, { l: 1 }, { '': 1 }, { l: 1 }, { 饭: 1 });
  assert.equal(textOf(characters), 'all饭');
  assert.deepEqual(
    characters.map(({ position }) => position),
    [1, 2.5, 4.5, 5.5],
  );
});

test('keeps the runner-up only where the model hesitated', () => {
  const rivals = decode({ l: 0.6, I: 0.4 }, { a: 0.99, l: 0.01 }, { 饭: 0.75, '': 0.25 }).map(({ rival }) => rival);
  assert.deepEqual(rivals, ['I', undefined, '']);
});

test('a letter that narrowly loses to the blank is kept, and a faint one is not', () => {
  assert.equal(textOf(decode({ a: 1 }, { '': 0.6, l: 0.4 }, { '': 0.9, I: 0.1 })), 'al');
});

test('gives each letter the best chance of a space since the last', () => {
  const spaces = decode({ a: 1 }, { '': 0.75, ' ': 0.25 }, { l: 1 }, { ' ': 1 }, { a: 1 }, { l: 1 }).map(
    ({ space }) => space,
  );
  assert.deepEqual(spaces, [0, 0.25, 1, 0]);
});
