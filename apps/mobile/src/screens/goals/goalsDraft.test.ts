import { useProfile } from '../../state';
import { draftOf, readDraft, withUnits } from './goalsDraft';

const fresh = useProfile.getState();
const metric = {
  ...draftOf(fresh),
  age: '34',
  sex: 'male',
  height: '180',
  weight: '72,5',
  activity: 'light',
  goalMode: 'keep',
};
const imperial = { ...metric, units: 'imperial', height: '5', inches: '11', weight: '233' };
const saved = (draft, profile = fresh) => ({ ...profile, ...readDraft(draft, profile).change });

test('a decimal comma and a thousands comma are both understood', () => {
  const profile = saved({ ...metric, typed: { kcalTarget: '2,000' } });
  expect([profile.body.weightKg, profile.kcalTarget]).toEqual([72.5, 2000]);
});

test('pounds, feet and inches are stored as metric and reopen as typed', () => {
  expect(saved(imperial).body.heightCm).toBe(180.3);
  expect(draftOf(saved(imperial))).toEqual(imperial);
});

test('limits are given in the diner’s units', () => {
  const { errors, change } = readDraft({ ...imperial, weight: '66', height: '3' }, fresh);
  expect(errors).toEqual({
    weightKg: 'Enter a weight from 67 to 661 lb.',
    heightCm: 'Enter feet and inches, from 4 ft 0 in to 7 ft 6 in.',
  });
  expect(change).toBeUndefined();
});

test.each([
  [{ age: '12' }, 'ageYears'],
  [{ age: '101' }, 'ageYears'],
  [{ age: '30.5' }, 'ageYears'],
  [{ height: '231' }, 'heightCm'],
  [{ weight: '29,9' }, 'weightKg'],
  [{ typed: { kcalTarget: '999' } }, 'kcalTarget'],
  [{ typed: { kcalTarget: '' } }, 'kcalTarget'],
  [{ typed: { proteinTargetG: '301' } }, 'proteinTargetG'],
])('%j is refused at its own field', (wrong, field) => {
  expect(Object.keys(readDraft({ ...metric, ...wrong }, fresh).errors)).toEqual([field]);
});

test('a typed target stays after a new weight, while the other follows the new suggestion', () => {
  const profile = saved({ ...metric, typed: { kcalTarget: '1800' } });
  const { change, suggestion } = readDraft({ ...draftOf(profile), weight: '90' }, profile);
  expect(change).toMatchObject({ kcalTarget: 1800, proteinTargetG: 108 });
  expect(suggestion.kcalTarget).toBe(2560);
});

test('targets can be set without any body data', () => {
  expect(saved({ ...draftOf(fresh), typed: { kcalTarget: '1700' } })).toMatchObject({
    kcalTarget: 1700,
    proteinTargetG: 100,
    body: null,
  });
});

test('switching units converts what is valid and keeps the rest as typed', () => {
  expect(withUnits(imperial, 'metric')).toMatchObject({ height: '180.3', inches: '', weight: '105.7' });
  expect(withUnits({ ...metric, weight: '7o' }, 'imperial')).toMatchObject({
    height: '5',
    inches: '10.9',
    weight: '7o',
  });
});
