import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askTheServer, describeAbsence, describeExclusions, describeShortList } from './statements';

test('a finding says whether it is certain, and why', () => {
  assert.deepEqual(describeExclusions({ tags: ['pork'], tagReasons: { pork: 'bacon' } }, ['pork']), [
    'Contains pork (bacon)',
  ]);
  assert.deepEqual(describeExclusions({ tags: ['pork'], tagReasons: { pork: 'Pork' } }, ['pork']), ['Contains pork']);
  assert.deepEqual(describeExclusions({ tags: ['pork'] }, ['nuts']), ['Possibly contains nuts']);
});

test('findings share a line only where certainty and reason agree', () => {
  const tagReasons = { pork: 'XO sauce', seafood: 'XO sauce', nuts: 'XO sauce' };
  assert.deepEqual(
    describeExclusions({ tags: ['pork', 'seafood'], tagReasons }, ['pork', 'seafood', 'dairy', 'nuts']),
    ['Contains pork and seafood (XO sauce)', 'Possibly contains dairy', 'Possibly contains nuts (XO sauce)'],
  );
});

test('absence says where we looked and what to ask', () => {
  assert.equal(describeAbsence(['nuts']), 'No nuts found in the menu text; ask about ingredients and cross-contact.');
  assert.match(describeAbsence(['pork', 'dairy', 'nuts'], 'photo'), /^No pork, dairy or nuts recognized in the photo;/);
});

test('the question for the server spells out what a key covers', () => {
  assert.match(askTheServer('Pad Thai', ['seafood', 'nuts']), /Pad Thai .* fish, shellfish, nuts or peanuts/);
});

test('a short list is counted in plain English', () => {
  assert.deepEqual([0, 1, 2].map(describeShortList), [
    'No dishes fit your exclusions',
    'Only 1 dish fits your exclusions',
    'Only 2 dishes fit your exclusions',
  ]);
});
