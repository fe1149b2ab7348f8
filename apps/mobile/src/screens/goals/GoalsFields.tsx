import type { Body, SuggestedTargets } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Button, Columns, Field, Notice, OptionCard, Segmented, Stack } from '../../components';
import { formatAmount } from '../../utils/format';
import { TARGET_NAMES, withUnits } from './goalsDraft';
import type { GoalsForm } from './useGoalsForm';

interface Props {
  form: GoalsForm;
}

const UNITS = [
  { value: 'metric', label: 'cm and kg' },
  { value: 'imperial', label: 'ft and lb' },
] as const;

const SEXES = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unspecified', label: 'Rather not say' },
] as const;

function ErrorLine({ text }: { text?: string }): ReactElement | null {
  return text ? (
    <AppText variant="small" color="danger" role="alert">
      {text}
    </AppText>
  ) : null;
}

export function BodyFields({ form: { draft, errors, edit } }: Props): ReactElement {
  const metric = draft.units === 'metric';
  const height = { value: draft.height, onChangeText: (text: string) => edit({ height: text }) };
  return (
    <Stack gap="md">
      <Segmented
        label="Units"
        options={UNITS}
        value={draft.units}
        onChange={(units) => edit(withUnits(draft, units))}
      />
      <Columns>
        <Field
          label="Age"
          unit="years"
          inputMode="numeric"
          value={draft.age}
          error={errors.ageYears}
          onChangeText={(age) => edit({ age })}
        />
        <Field
          label="Weight"
          unit={metric ? 'kg' : 'lb'}
          inputMode="decimal"
          value={draft.weight}
          error={errors.weightKg}
          onChangeText={(weight) => edit({ weight })}
        />
      </Columns>
      {metric ? (
        <Field label="Height" unit="cm" inputMode="decimal" error={errors.heightCm} {...height} />
      ) : (
        <Stack gap="xs">
          <Columns>
            <Field label="Height, feet" unit="ft" inputMode="numeric" {...height} />
            <Field
              label="Height, inches"
              unit="in"
              inputMode="decimal"
              value={draft.inches}
              onChangeText={(inches) => edit({ inches })}
            />
          </Columns>
          <ErrorLine text={errors.heightCm} />
        </Stack>
      )}
      <Stack gap="xs">
        <AppText variant="label">Sex</AppText>
        <Segmented label="Sex" options={SEXES} value={draft.sex} onChange={(sex) => edit({ sex })} />
        <ErrorLine text={errors.sex} />
      </Stack>
    </Stack>
  );
}

type Choices<Field extends keyof Body> = Record<Body[Field], [label: string, detail: string]>;

const CHOICES: { activity: Choices<'activity'>; goalMode: Choices<'goalMode'> } = {
  activity: {
    sedentary: ['Mostly sitting', 'Little or no exercise'],
    light: ['Lightly active', 'Exercise 1 to 3 days a week'],
    moderate: ['Active', 'Exercise 3 to 5 days a week'],
    high: ['Very active', 'Hard exercise or physical work most days'],
  },
  goalMode: {
    lose: ['Lose weight', 'A little less than you burn'],
    keep: ['Keep my weight', 'About what you burn'],
    gain: ['Gain weight', 'A little more than you burn'],
  },
};

export function ChoiceField({ form, field }: Props & { field: keyof typeof CHOICES }): ReactElement {
  return (
    <Stack gap="sm">
      <ErrorLine text={form.errors[field]} />
      <Stack gap="sm" role="radiogroup" aria-label={field === 'activity' ? 'Activity' : 'Goal'}>
        {Object.entries(CHOICES[field]).map(([value, [label, detail]]) => (
          <OptionCard
            key={value}
            label={label}
            detail={detail}
            selected={form.draft[field] === value}
            onPress={() => form.edit({ [field]: value })}
          />
        ))}
      </Stack>
    </Stack>
  );
}

const TARGETS = {
  kcalTarget: { label: 'Daily calories', unit: 'kcal' },
  proteinTargetG: { label: 'Daily protein', unit: 'g' },
};

const SAFEGUARDS: Record<NonNullable<SuggestedTargets['safeguard']>, string> = {
  under_18: 'We do not suggest eating less under age 18, so this keeps your weight. A doctor can advise you.',
  underweight: 'Your weight is already low for your height, so this keeps it. A doctor can advise you.',
  minimum: 'This is the lowest calorie target that we suggest.',
};

export function TargetFields({ form: { draft, errors, suggestion, targetText, edit } }: Props): ReactElement {
  const differs = suggestion && TARGET_NAMES.some((name) => targetText[name] !== String(suggestion[name]));
  return (
    <Stack gap="md">
      <Columns>
        {TARGET_NAMES.map((name) => (
          <Field
            key={name}
            {...TARGETS[name]}
            inputMode="numeric"
            selectTextOnFocus
            value={targetText[name]}
            error={errors[name]}
            onChangeText={(text) => edit({ typed: { ...draft.typed, [name]: text } })}
          />
        ))}
      </Columns>
      {differs && (
        <Notice
          icon="sparks"
          text={`We suggest ${formatAmount(suggestion.kcalTarget)} kcal and ${suggestion.proteinTargetG} g of protein.`}
        >
          <Button
            label="Use the suggestion"
            variant="link"
            style={{ alignSelf: 'flex-start' }}
            onPress={() => edit({ typed: {} })}
          />
        </Notice>
      )}
      {suggestion?.safeguard && <Notice tone="warning" text={SAFEGUARDS[suggestion.safeguard]} />}
    </Stack>
  );
}
