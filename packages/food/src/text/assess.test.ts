import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessFoodText, sectionCourse } from './assess';
import { foodWords } from './lexicon';

test('tells food text from other text', () => {
  assert.deepEqual(assessFoodText('Grilled chicken sandwich'), {
    foodShare: 1,
    namesDish: true,
    namesIngredient: true,
    course: 'main',
  });
  assert.ok(assessFoodText('tomatoes, basil & olive oil').foodShare > 0.8);
  for (const text of ['Please wait to be seated', 'Tel. 555 0100', '']) {
    assert.deepEqual(assessFoodText(text), {
      foodShare: 0,
      namesDish: false,
      namesIngredient: false,
      course: undefined,
    });
  }
});

for (const [course, headings] of Object.entries({
  starter: ['Starters', 'Appetizer', 'Vorspeisen', 'Entrantes', 'Antipasti', 'Voorgerechten', '前菜'],
  main: ['Burgers', 'Seafood', 'Plats principaux', 'Pratos principais', '主食', 'Pizza & Beer'],
  side: ['Sides', 'Contorni', 'Beilagen'],
  dessert: ['Postres', 'Dolci', 'デザート'],
  drink: ['Bebidas', 'Getränke', 'Red Wine', 'Boissons chaudes', '飲料'],
  extra: ['Add-ons', 'Toppings', 'Sauces'],
})) {
  test(`knows the headings of ${course}s`, () =>
    assert.deepEqual(
      headings.filter((heading) => sectionCourse(heading) !== course),
      [],
    ));
}

test('has no course for a heading that names none', () => assert.equal(sectionCourse('Opening hours'), undefined));

test('lists its words folded', () => {
  assert.deepEqual(
    ['jalapeno', 'tikka', 'grilled', 'kase', 'wednesday'].map((word) => foodWords().has(word)),
    [true, true, true, true, false],
  );
});
