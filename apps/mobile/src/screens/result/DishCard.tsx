import { isFood, scaleRanges, type Dish } from '@menu-calories/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppText, Button, Card, Columns, ExclusionLines, Row, Segmented, Stack } from '../../components';
import { entryAmounts, updateEntry, useAnalysis, useDayBudget, useDayLog, useProfile, useToday } from '../../state';
import { SPACE, themedStyles } from '../../theme';
import { explainRank } from '../../utils/explainRank';
import { formatAmount, formatPortion } from '../../utils/format';
import { logEstimate } from '../../utils/logWithUndo';
import { AskSheet } from './AskSheet';
import { ConfidenceNote } from './ConfidenceNote';
import { DayImpact } from './DayImpact';
import { DishHeading } from './DishHeading';
import { ScoreSheet } from './ScoreSheet';
import type { OpenMenu } from './useMenu';

const PORTIONS = [0.5, 0.75, 1, 1.5].map((value) => ({ value, label: formatPortion(value) }));

export function DishCard({ dish, menu }: { dish: Dish; menu: OpenMenu }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { analysisId, rankedFor } = menu;
  const exclusions = useProfile((profile) => profile.exclusions);
  const lockedDishId = useAnalysis(analysisId)?.makeItFitDishId;
  const day = useDayBudget();
  const [sheet, setSheet] = useState<'score' | 'ask'>();

  const food = { source: 'menu', sourceId: analysisId, name: dish.name, ranges: dish } as const;
  const entry = useDayLog(useToday()).entries.findLast(
    // Two sections may share a name, such as "Chicken", so the figure must match too.
    ({ source, sourceId, name, base }) =>
      source === food.source && sourceId === analysisId && name === dish.name && base.kcalMax === dish.kcalMax,
  );
  // Once logged, the dish is in the day already: the bars must not count it twice.
  const logged = entry ? entryAmounts(entry) : { kcal: 0, proteinG: 0 };
  const dayWithout = {
    ...day,
    remainingKcal: day.remainingKcal + logged.kcal,
    remainingProteinG: day.remainingProteinG + logged.proteinG,
  };
  const rank = menu.eligible.indexOf(dish) + 1;
  const excluded = dish.excludedBy.length > 0;
  const exclusionLines = <ExclusionLines food={dish} exclusions={exclusions} source="menu" />;
  const here = { analysisId, dishId: dish.id };

  return (
    <Card role="group" aria-label={dish.name} testID="dish-card" style={[styles.card, rank === 1 && styles.best]}>
      <Stack gap="xs">
        <DishHeading dish={dish} rank={rank} onScorePress={() => setSheet('score')} />
        <AppText variant="small">{explainRank(dish, menu, rankedFor)}</AppText>
      </Stack>
      {excluded && exclusionLines}
      <DayImpact ranges={entry ? scaleRanges(dish, entry.portion) : dish} day={dayWithout} />
      <ConfidenceNote confidence={dish.confidence} uncertainty={dish.uncertainty} />
      {!excluded && exclusionLines}
      <Stack gap="xs">
        <Columns gap="sm">
          <Button
            compact
            icon="plus"
            variant={entry || excluded ? 'secondary' : 'primary'}
            label={entry ? 'Log again' : 'Log'}
            onPress={() => logEstimate(food, dish)}
          />
          {isFood(dish) && (
            <Button
              compact
              variant="secondary"
              icon={lockedDishId && lockedDishId !== dish.id ? 'lock' : 'wand'}
              label="Make It Fit"
              onPress={() => navigation.navigate('MakeItFit', here)}
            />
          )}
        </Columns>
        {entry && (
          <Stack gap="xs" style={styles.portion}>
            <AppText variant="label">{`In your log at ${formatAmount(logged.kcal)} kcal. How much?`}</AppText>
            <Segmented
              label="Portion"
              options={PORTIONS}
              value={entry.portion}
              onChange={(portion) => updateEntry(entry, { portion })}
            />
          </Stack>
        )}
        <Row wrap style={styles.links}>
          {dish.box && (
            <Button
              variant="link"
              icon="menu"
              label="See on menu"
              onPress={() => navigation.navigate('SeeOnMenu', here)}
            />
          )}
          {exclusions.length > 0 && (
            <Button variant="link" icon="ask" label="Ask your server" onPress={() => setSheet('ask')} />
          )}
        </Row>
      </Stack>
      {sheet === 'score' && <ScoreSheet dish={dish} day={rankedFor} onClose={() => setSheet(undefined)} />}
      {sheet === 'ask' && <AskSheet dishName={dish.name} exclusions={exclusions} onClose={() => setSheet(undefined)} />}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingBottom: SPACE.xs },
  best: { boxShadow: `0 0 0 2px ${palette.accent}` },
  portion: { paddingTop: SPACE.sm },
  links: { justifyContent: 'space-around', minHeight: SPACE.sm },
}));
