import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { EXCLUSION_KEYS } from './dish';
import { scoreFit } from './fitScore';
import { applyModifications, midpoint, scaleRanges } from './ranges';
import { isFood, rankMenu } from './ranking';

const SEEDED = { seed: 7, numRuns: 200 };
const DAY = { kcalTarget: 2000, proteinTargetG: 100, remainingKcal: 2000, remainingProteinG: 100 };

function dish(name, kcal, protein, more = {}) {
  const ranges = { kcalMin: kcal - 100, kcalMax: kcal + 100, proteinMin: protein, proteinMax: protein };
  const rest = { carbMin: 0, carbMax: 0, fatMin: 0, fatMax: 0, uncertainty: [], plate: [], tagReasons: {} };
  return {
    id: name,
    name,
    course: 'main',
    confidence: 'medium',
    tags: [],
    possibleTags: [],
    ...ranges,
    ...rest,
    ...more,
  };
}
const picked = (menu, exclusions = [], day = DAY) => rankMenu(menu, day, exclusions).picks.map((pick) => pick.name);

describe('the Fit Score', () => {
  it('weighs calories 55, protein 35 and confidence 10', () => {
    assert.equal(scoreFit(dish('a', 800, 35, { confidence: 'high' }), DAY).score, 100);
    assert.equal(scoreFit(dish('a', 400, 35, { confidence: 'low' }), DAY).score, 66);
    assert.equal(scoreFit(dish('a', 1700, 7), DAY).score, 13);
  });

  it('asks for at least 20 g of protein', () => {
    assert.equal(scoreFit(dish('a', 800, 10), { ...DAY, proteinTargetG: 20 }).proteinFit, 0.5);
  });

  it('aims at what is left, and at a normal meal once the day is over its goal', () => {
    assert.equal(scoreFit(dish('a', 800, 40), { ...DAY, remainingKcal: 0 }).score, 41);
    assert.equal(scoreFit(dish('a', 800, 40), { ...DAY, remainingKcal: -1 }).score, 96);
    assert.deepEqual(picked([dish('large', 800, 35), dish('small', 350, 35)], [], { ...DAY, remainingKcal: 300 }), [
      'small',
      'large',
    ]);
  });
});

describe('the Top 3', () => {
  it('breaks ties by protein, then fewer calories, then menu order', () => {
    const menu = [dish('heavier', 900, 40), dish('first', 700, 40), dish('second', 700, 40), dish('protein', 900, 50)];
    assert.deepEqual(
      rankMenu(menu, DAY, []).eligible.map((item) => item.name),
      ['protein', 'first', 'second', 'heavier'],
    );
  });

  it('keeps out what possibly contains an excluded food, and only for keys that are switched on', () => {
    const menu = [dish('unsure', 800, 40, { possibleTags: ['nuts'] }), dish('plain', 500, 20)];
    assert.deepEqual(picked(menu, ['pork']), ['unsure', 'plain']);
    assert.deepEqual(picked(menu, ['nuts']), ['plain']);
    assert.equal(rankMenu(menu, DAY, ['nuts']).shortenedByExclusions, true);
    assert.equal(rankMenu(menu, DAY, ['pork']).shortenedByExclusions, false);
  });

  it('scores drinks only on a menu with no food', () => {
    const drinks = [dish('shake', 800, 40, { course: 'drink' }), dish('syrup', 800, 40, { course: 'extra' })];
    assert.deepEqual(picked(drinks), ['shake']);
    assert.deepEqual(picked([...drinks, dish('fries', 300, 4, { course: 'side' })]), ['fries']);
  });

  it('never picks an excluded dish or passes over a better one', () => {
    const keys = fc.subarray([...EXCLUSION_KEYS]);
    const traits = fc.record({
      tags: keys,
      possibleTags: keys,
      course: fc.constantFrom('main', 'side', 'dessert'),
      confidence: fc.constantFrom('low', 'medium', 'high'),
    });
    const menus = fc.array(fc.tuple(fc.integer({ min: 100, max: 2500 }), fc.nat(120), traits), { maxLength: 20 });
    const property = fc.property(
      menus,
      keys,
      fc.integer({ min: -1500, max: 2000 }),
      (rows, exclusions, remainingKcal) => {
        const menu = rows.map((row, index) => dish(`d${index}`, ...row));
        const { picks, dishes } = rankMenu(menu, { ...DAY, remainingKcal }, exclusions);
        const allowed = dishes.filter(
          (item) => isFood(item) && ![...item.tags, ...item.possibleTags].some((key) => exclusions.includes(key)),
        );
        assert.ok(picks.every((pick) => allowed.includes(pick) && pick.fitScore >= 0 && pick.fitScore <= 100));
        const best = allowed.map((item) => item.fitScore).sort((a, b) => b - a);
        assert.deepEqual(
          picks.map((pick) => pick.fitScore),
          best.slice(0, 3),
        );
      },
    );
    fc.assert(property, SEEDED);
  });
});

describe('ranges', () => {
  it('scale with the portion', () => {
    const scaled = scaleRanges(dish('a', 500, 20), 1.5);
    assert.deepEqual([scaled.kcalMin, scaled.kcalMax, midpoint(scaled, 'kcal')], [600, 900, 750]);
  });

  it('stay centred on the changed estimate', () => {
    const change = { dishId: 'a', label: '', kcalDelta: -125, proteinDelta: 5, carbDelta: 0, fatDelta: 0 };
    const changed = applyModifications(dish('a', 500, 20), [change, change]);
    assert.deepEqual([changed.kcalMin, changed.kcalMax, midpoint(changed, 'protein')], [200, 300, 30]);
  });
});
