import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { findUsdaMismatches, readUsdaFoods } from './usda';

const HEADER = 'fdc_id,description,kcal,protein_g,carb_g,fat_g\n';
const folder = mkdtempSync(join(tmpdir(), 'usda-'));
after(() => rmSync(folder, { recursive: true }));
writeFileSync(join(folder, 'sr_legacy.csv'), `${HEADER}1,"Grain, cooked",130.0,2.5,28,0.3\n`);
writeFileSync(join(folder, 'foundation.csv'), `${HEADER}2,Leaf,,1,2,0\n`);

const check = (fdcId, per100g) =>
  findUsdaMismatches({ food: { name: 'food', role: 'base', grams: 100, fdcId, per100g } }, readUsdaFoods(folder));

test('accepts the exact figures', () => {
  assert.deepEqual(check(1, [130, 2.5, 28, 0.3]), []);
});

test('names a figure that differs', () => {
  assert.deepEqual(check(1, [130, 25, 28, 0.3]), ['food: protein_g is 25, but USDA has 2.5 for "Grain, cooked"']);
});

test('names an id that USDA lacks', () => {
  assert.deepEqual(check(3, [130, 2.5, 28, 0.3]), ['food: USDA has no food 3']);
});

test('does not read a blank cell as zero', () => {
  assert.deepEqual(check(2, [0, 1, 2, 0]), ['food: kcal is 0, but USDA has no figure for "Leaf"']);
});
