import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  EmptyState,
  EstimateStatement,
  ExclusionLines,
  Headline,
  IconLine,
  Notice,
  Screen,
} from '../components';
import type { ScreenProps } from '../navigation/routes';
import { makeItFit, useAnalysis, useDayBudget, useProfile, useResult } from '../state';
import { Changes } from './result/Changes';
import { DayImpact } from './result/DayImpact';
import { ResultPlaceholder } from './result/ResultPlaceholder';

const TITLE = 'Make It Fit';

export function MakeItFitScreen({ navigation, route }: ScreenProps<'MakeItFit'>): ReactElement {
  const { analysisId, dishId } = route.params;
  const stored = useResult(analysisId);
  const lockedDishId = useAnalysis(analysisId)?.makeItFitDishId;
  const day = useDayBudget();
  const exclusions = useProfile((profile) => profile.exclusions);
  const [answer, setAnswer] = useState<Awaited<ReturnType<typeof makeItFit>> | { status: 'waiting' }>();

  const result = stored.status === 'ready' ? stored.result : undefined;
  const dish = result?.dishes.find(({ id }) => id === dishId);
  if (!result || !dish) return <ResultPlaceholder title={TITLE} loading={stored.status === 'loading'} />;

  if (lockedDishId === dishId) {
    return (
      <Changes
        analysisId={analysisId}
        dish={dish}
        changes={result.changes.filter((change) => change.dishId === dishId)}
      />
    );
  }

  if (lockedDishId || answer?.status === 'already_used') {
    const locked = result.dishes.find(({ id }) => id === lockedDishId);
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="lock"
          title="Already used for this menu"
          text={`Each menu has Make It Fit for one dish${locked ? `, and you chose ${locked.name}` : ''}.`}
        >
          {locked && <Button label="See its changes" onPress={() => navigation.setParams({ dishId: locked.id })} />}
        </EmptyState>
      </Screen>
    );
  }

  async function choose(): Promise<void> {
    setAnswer({ status: 'waiting' });
    setAnswer(await makeItFit(analysisId, dishId));
  }

  return (
    <Screen
      title={TITLE}
      footer={<Button icon="wand" label="Use it on this dish" busy={answer?.status === 'waiting'} onPress={choose} />}
    >
      <Headline eyebrow="Make this one fit?" title={dish.name} />
      {answer?.status === 'failed' && <Notice alert tone="danger" icon="warning" text={answer.message} />}
      <Card>
        <DayImpact ranges={dish} day={day} />
        <ExclusionLines food={dish} exclusions={exclusions} source="menu" />
      </Card>
      <IconLine
        large
        icon="wand"
        text="We suggest a few changes to ask for, such as a lighter sauce or a smaller side."
      />
      <IconLine
        large
        icon="lock"
        text="It works on one dish for each menu, and your choice is final. It uses no analysis."
      />
      <EstimateStatement allergens />
    </Screen>
  );
}
