import { findExclusions, scaleRanges } from '@menu-calories/core';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  Divider,
  EstimateStatement,
  ExclusionLines,
  Headline,
  Row,
  Screen,
  Stack,
  StatRow,
  Photo,
} from '../components';
import type { ScreenProps } from '../navigation/routes';
import { saveResult, usePageUri, useProfile, useResult } from '../state';
import { CORNER, themedStyles } from '../theme';
import { formatMacros, formatPortion, formatRange } from '../utils/format';
import { logEstimate } from '../utils/logWithUndo';
import { mealContents, nameMeal, swapMainItem } from '../utils/meal';
import { PortionSlider } from './meal/PortionSlider';
import { RunnersUp } from './meal/RunnersUp';
import { ConfidenceNote } from './result/ConfidenceNote';
import { ResultPlaceholder } from './result/ResultPlaceholder';

const TITLE = 'Your meal';

export function MealResultScreen({ navigation, route }: ScreenProps<'MealResult'>): ReactElement {
  const { analysisId } = route.params;
  const styles = useStyles();
  const stored = useResult(analysisId);
  const uri = usePageUri(analysisId);
  const exclusions = useProfile((profile) => profile.exclusions);
  const [portion, setPortion] = useState(1);
  const result = stored.status === 'ready' ? stored.result : undefined;
  const meal = result?.meal;
  if (!meal) return <ResultPlaceholder title={TITLE} loading={stored.status === 'loading'} />;

  const name = nameMeal(meal);
  const contents = mealContents(meal);
  const ranges = scaleRanges(meal, portion);
  const log = async (): Promise<void> => {
    if (await logEstimate({ source: 'photo', sourceId: analysisId, name, ranges: meal, portion }, contents)) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  };

  return (
    <Screen title={TITLE} footer={<Button icon="plus" label="Log" onPress={log} />}>
      <Photo source={uri} accessibilityLabel="Your meal" style={styles.photo} />
      <Stack>
        <Row spread wrap>
          <AppText variant="eyebrow">This looks like</AppText>
          {meal.alternatives.length > 0 && (
            <RunnersUp
              meal={meal}
              onChoose={(dish) => saveResult(analysisId, { ...result, meal: swapMainItem(meal, dish) })}
            />
          )}
        </Row>
        <Headline title={name} />
      </Stack>
      <ExclusionLines food={contents} exclusions={exclusions} source="photo" />
      <EstimateStatement allergens={findExclusions(contents, exclusions).length > 0} />
      <Card>
        <AppText variant="title" centered aria-live="polite">
          {formatRange(ranges, 'kcal')}
        </AppText>
        <StatRow stats={formatMacros(ranges)} />
        <Divider />
        <Stack>
          <AppText variant="label" centered>{`Portion ${formatPortion(portion)}`}</AppText>
          <PortionSlider value={portion} onChange={setPortion} />
        </Stack>
        <ConfidenceNote confidence={meal.confidence} uncertainty={meal.uncertainty} />
      </Card>
      {meal.items.length > 1 && (
        <Card gap="sm">
          <AppText variant="strong" role="heading">
            On the plate
          </AppText>
          {meal.items.map((item) => (
            <Row key={item.id} accessible spread wrap>
              <AppText variant="label">{item.name}</AppText>
              <AppText variant="small">{formatRange(scaleRanges(item, portion), 'kcal')}</AppText>
            </Row>
          ))}
        </Card>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  photo: { height: 180, borderRadius: CORNER.hero, backgroundColor: palette.well },
}));
