import { applyModifications, findExclusions, scoreFit, type Dish, type Modification } from '@menu-calories/core';
import { useNavigation, StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  EstimateStatement,
  ExclusionLines,
  Notice,
  OptionCard,
  Row,
  Screen,
  Stack,
} from '../../components';
import { useDayBudget, useProfile } from '../../state';
import { useStackedLayout } from '../../theme';
import { bestChanges } from '../../utils/bestChanges';
import { formatDelta, formatRange } from '../../utils/format';
import { logEstimate } from '../../utils/logWithUndo';
import { DayImpact } from './DayImpact';
import { ScoreRing } from './ScoreRing';

interface Props {
  analysisId: string;
  dish: Dish;
  changes: readonly Modification[];
}

/** Make It Fit for the chosen dish: tick the changes to order, and the range follows. */
export function Changes({ analysisId, dish, changes }: Props): ReactElement {
  const navigation = useNavigation();
  const day = useDayBudget();
  const exclusions = useProfile((profile) => profile.exclusions);
  const [chosen, setChosen] = useState(() => bestChanges(dish, changes, day));
  const ranges = applyModifications(dish, chosen);

  const stacked = useStackedLayout();
  const heading = (
    <AppText variant="heading" role="heading">
      {dish.name}
    </AppText>
  );

  async function log(): Promise<void> {
    const name = chosen.length > 0 ? `${dish.name} (modified)` : dish.name;
    if (await logEstimate({ source: 'makeItFit', sourceId: analysisId, name, ranges }, dish)) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    }
  }

  return (
    <Screen title="Make It Fit" footer={<Button icon="plus" label="Log modified dish" onPress={log} />}>
      <EstimateStatement allergens />
      <Card testID="modified-dish">
        <Row top gap="md">
          <Stack fill gap="xs">
            <AppText variant="eyebrow">With your changes</AppText>
            {!stacked && heading}
          </Stack>
          <ScoreRing
            score={scoreFit({ ...ranges, confidence: dish.confidence }, day).score}
            excluded={findExclusions(dish, exclusions).length > 0}
          />
        </Row>
        {stacked && heading}
        <DayImpact ranges={ranges} day={day} />
        <Notice
          tone="neutral"
          icon="menu"
          title="As on the menu"
          text={`${formatRange(dish, 'kcal')} · ${formatRange(dish, 'protein')} protein · Fit\u00a0${scoreFit(dish, day).score}`}
        />
        <ExclusionLines food={dish} exclusions={exclusions} source="menu" />
      </Card>
      <Stack gap="sm">
        <AppText variant="strong" role="heading">
          What to ask for
        </AppText>
        {changes.map((change) => {
          const selected = chosen.includes(change);
          return (
            <OptionCard
              key={change.label}
              multiple
              label={change.label}
              detail={`${formatDelta(change.kcalDelta)} kcal · ${formatDelta(change.proteinDelta)} g protein`}
              selected={selected}
              onPress={() => setChosen(selected ? chosen.filter((other) => other !== change) : [...chosen, change])}
            />
          );
        })}
      </Stack>
    </Screen>
  );
}
