import {
  bodySchema,
  PROFILE_LIMITS,
  suggestTargets,
  targetsSchema,
  type Body,
  type SuggestedTargets,
  type Targets,
} from '@menu-calories/core';
import type { Profile } from '../../state';
import { formatAmount } from '../../utils/format';
import {
  parseFeetAndInches,
  parseGrams,
  parseHeight,
  parseKcal,
  parseNumber,
  parseWeight,
  roundTo,
  splitInches,
  toInches,
  toPounds,
} from '../../utils/typedNumbers';

export type TargetName = keyof Targets;
export const TARGET_NAMES: readonly TargetName[] = ['kcalTarget', 'proteinTargetG'];

/** The goals form exactly as typed. `height` is cm or feet, and `weight` kg or lb, by `units`. */
export interface GoalsDraft extends Partial<Pick<Body, 'sex' | 'activity' | 'goalMode'>> {
  units: Profile['units'];
  age: string;
  height: string;
  inches: string;
  weight: string;
  /** Only the targets that the diner typed. The others follow the suggestion. */
  typed: Partial<Record<TargetName, string>>;
}

export type GoalsField = keyof Body | TargetName;

export interface GoalsReading {
  errors: Partial<Record<GoalsField, string>>;
  suggestion?: SuggestedTargets;
  /** What each target's field shows. */
  targetText: Record<TargetName, string>;
  /** Present once the targets are valid and the body is either complete or left out. */
  change?: Partial<Profile>;
}

function heightText(cm: number, units: Profile['units']): Pick<GoalsDraft, 'height' | 'inches'> {
  const { feet, inches } = splitInches(toInches(cm));
  return units === 'metric'
    ? { height: String(roundTo(cm, 1)), inches: '' }
    : { height: String(feet), inches: String(inches) };
}

const weightText = (kg: number, units: Profile['units']): string =>
  String(roundTo(units === 'metric' ? kg : toPounds(kg), 1));

export function draftOf(profile: Profile): GoalsDraft {
  const { body, units } = profile;
  const typed = Object.fromEntries(profile.typedTargets.map((name) => [name, String(profile[name])]));
  if (!body) return { units, typed, age: '', height: '', inches: '', weight: '' };
  const { ageYears, heightCm, weightKg, ...choices } = body;
  return {
    units,
    typed,
    ...choices,
    age: String(ageYears),
    ...heightText(heightCm, units),
    weight: weightText(weightKg, units),
  };
}

function parseBody(draft: GoalsDraft): Partial<Body> {
  const metric = draft.units === 'metric';
  return {
    ageYears: parseNumber(draft.age, { unit: /^y(ears?|rs?)?$/ }),
    sex: draft.sex,
    heightCm: metric ? parseHeight(draft.height) : parseFeetAndInches(draft.height, draft.inches),
    weightKg: parseWeight(draft.weight, metric ? 'kg' : 'lb'),
    activity: draft.activity,
    goalMode: draft.goalMode,
  };
}

/** Converts what is valid, and leaves the rest as typed: "180" may have been meant as pounds all along. */
export function withUnits(draft: GoalsDraft, units: Profile['units']): GoalsDraft {
  if (units === draft.units) return draft;
  const { heightCm, weightKg } = parseBody(draft);
  const cm = bodySchema.shape.heightCm.safeParse(heightCm).data;
  const kg = bodySchema.shape.weightKg.safeParse(weightKg).data;
  return { ...draft, units, ...(cm && heightText(cm, units)), ...(kg && { weight: weightText(kg, units) }) };
}

function messagesIn(units: Profile['units']): Record<GoalsField, string> {
  const span = (field: keyof typeof PROFILE_LIMITS, write = formatAmount, convert = (value: number) => value): string =>
    `from ${write(Math.ceil(convert(PROFILE_LIMITS[field].min)))} to ${write(Math.floor(convert(PROFILE_LIMITS[field].max)))}`;
  const inFeet = (total: number): string => `${splitInches(total).feet} ft ${splitInches(total).inches} in`;
  const metric = units === 'metric';
  return {
    ageYears: `Enter an age ${span('ageYears')}, in whole years.`,
    sex: 'Choose one.',
    heightCm: metric
      ? `Enter a height ${span('heightCm')} cm.`
      : `Enter feet and inches, ${span('heightCm', inFeet, toInches)}.`,
    weightKg: metric
      ? `Enter a weight ${span('weightKg')} kg.`
      : `Enter a weight ${span('weightKg', formatAmount, toPounds)} lb.`,
    activity: 'Choose how active you are.',
    goalMode: 'Choose a goal.',
    kcalTarget: `Enter a target ${span('kcalTarget')} kcal.`,
    proteinTargetG: `Enter a target ${span('proteinTargetG')} g.`,
  };
}

/** Reads the form. Without a body to suggest from, a target that was not typed stays as it is in `current`. */
export function readDraft(draft: GoalsDraft, current: Targets): GoalsReading {
  const body = bodySchema.safeParse(parseBody(draft));
  const suggestion = body.data && suggestTargets(body.data);
  const textOf = (name: TargetName): string => draft.typed[name] ?? String((suggestion ?? current)[name]);
  const targetText = { kcalTarget: textOf('kcalTarget'), proteinTargetG: textOf('proteinTargetG') };
  const targets = targetsSchema.safeParse({
    kcalTarget: Math.round(parseKcal(targetText.kcalTarget) ?? NaN),
    proteinTargetG: Math.round(parseGrams(targetText.proteinTargetG) ?? NaN),
  });

  const messages = messagesIn(draft.units);
  const wrong = [body, targets].flatMap(({ error }) => error?.issues.map(({ path }) => path[0] as GoalsField) ?? []);
  const errors = Object.fromEntries(wrong.map((field) => [field, messages[field]]));
  const typedTargets = TARGET_NAMES.filter((name) => draft.typed[name] !== undefined);
  const complete = targets.success && (body.success || hasNoBody(draft));
  const change = complete ? { ...targets.data, body: body.data ?? null, units: draft.units, typedTargets } : undefined;
  return { errors, suggestion, targetText, change };
}

export function hasNoBody({ age, height, inches, weight }: GoalsDraft): boolean {
  return (age + height + inches + weight).trim() === '';
}
