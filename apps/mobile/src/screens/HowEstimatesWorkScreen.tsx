import { CONFIDENCE_LABELS, ESTIMATE_ACCURACY as ACCURACY, MEAL_ACCURACY, STATEMENTS } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Card, Headline, IconLine, Screen, Section, Stack, StatRow, type IconName } from '../components';
import { formatAmount } from '../utils/format';

const MEASURED =
  `We compared our estimates with the published figures for ${formatAmount(ACCURACY.dishCount)} dishes at ${ACCURACY.restaurantCount} chain restaurants. ` +
  `Half were within ${ACCURACY.kcalErrorPercent}% on calories, and ${ACCURACY.rangeCoveragePercent} in 100 published figures fell inside our range. ` +
  'Independent restaurants were not measured, and may be further off.';

const MEASURED_ON_PHOTOS =
  `Meal photos are rougher: on ${MEAL_ACCURACY.weighedPlateCount} weighed plates, calories were typically ${MEAL_ACCURACY.kcalErrorPercent}% off. ` +
  `The right food was among our first three guesses for ${MEAL_ACCURACY.namedPercent}% of test photos.`;

const METHOD: readonly [IconName, string][] = [
  ['scan', 'Our AI reads the text of your menu. A dish is suggested only if its name is on the page.'],
  [
    'cutlery',
    'From its name and description we work out the likely ingredients, in restaurant portions, and add up their nutrients.',
  ],
  ['sparks', 'The middle of the range is our best estimate. It is what gets scored and logged.'],
  [
    'camera',
    'A meal photo is matched to the dishes we know and given a typical portion. It can’t show oil, sauce or weight, so adjust the portion.',
  ],
];

const CONFIDENCE = [
  [CONFIDENCE_LABELS.high, 'The menu prints the calories, and we use its figure.'],
  [
    CONFIDENCE_LABELS.medium,
    `We know the dish or its main ingredients, but not this kitchen’s portion. Typically ${ACCURACY.mediumConfidenceErrorPercent}% off on calories.`,
  ],
  [
    CONFIDENCE_LABELS.low,
    `We could tell little of what is in it, so treat it as a rough guess. Typically ${ACCURACY.lowConfidenceErrorPercent}% off on calories.`,
  ],
];

export function HowEstimatesWorkScreen(): ReactElement {
  return (
    <Screen title="How estimates work">
      <Headline
        title="A range, because kitchens differ"
        text={`Every menu and photo figure is an ${STATEMENTS.estimate}`}
      />
      <Card>
        <StatRow
          stats={[
            { label: 'Typical calorie error', value: `${ACCURACY.kcalErrorPercent}%` },
            { label: 'Typical protein error', value: `${ACCURACY.proteinErrorPercent}%` },
            { label: 'Calorie ranges that hold', value: `${ACCURACY.rangeCoveragePercent}%` },
          ]}
        />
        <AppText variant="small">{MEASURED}</AppText>
        <AppText variant="small">{MEASURED_ON_PHOTOS}</AppText>
      </Card>
      <Section title="The method">
        <Card>
          {METHOD.map(([icon, text]) => (
            <IconLine key={icon} large icon={icon} text={text} />
          ))}
        </Card>
      </Section>
      <Section title="Confidence">
        <Card>
          {CONFIDENCE.map(([label, text]) => (
            <Stack key={label} accessible>
              <AppText variant="label">{label}</AppText>
              <AppText variant="small">{text}</AppText>
            </Stack>
          ))}
        </Card>
      </Section>
      <Section title="The Fit Score">
        <AppText>{`${STATEMENTS.fitScore} Tap any score to see its three parts: calories, protein and confidence.`}</AppText>
      </Section>
      <Section title="Allergens and health">
        <AppText>
          We go by the words on the menu and by how a dish is usually made. We can misread a word, and we can’t see into
          the kitchen.
        </AppText>
        <AppText>{STATEMENTS.disclaimer}</AppText>
      </Section>
      <AppText variant="small">{STATEMENTS.usdaCredit}</AppText>
    </Screen>
  );
}
