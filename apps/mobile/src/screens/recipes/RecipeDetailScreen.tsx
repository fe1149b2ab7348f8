import { recipeNutrition, STATEMENTS, type Recipe } from '@menu-calories/core';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  ExclusionLines,
  Headline,
  Row,
  Screen,
  Section,
  Stack,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { baseOf, exactRanges, useProfile } from '../../state';
import { formatCount } from '../../utils/format';
import { logWithUndo } from '../../utils/logWithUndo';
import { PortionCard } from '../log/PortionCard';
import { RECIPES } from './recipes';

function RecipeDetail({ recipe }: { recipe: Recipe }): ReactElement {
  const exclusions = useProfile((profile) => profile.exclusions);
  const [portion, setPortion] = useState(1);
  const { id, title, summary, minutes, baseServings, ingredients, steps } = recipe;
  const ranges = exactRanges(recipeNutrition(recipe, 1));
  const log = (): Promise<void> => logWithUndo({ source: 'recipe', sourceId: id, name: title, ranges, portion });

  return (
    <Screen title="Recipe" footer={<Button icon="plus" label="Log" onPress={log} />}>
      <Headline eyebrow={`${minutes} min · serves ${baseServings}`} title={title} text={summary} />
      <ExclusionLines food={recipe} exclusions={exclusions} />
      <PortionCard food={{ source: 'recipe', base: baseOf(ranges), portion }} onChange={setPortion} />
      <Section title={`Ingredients for ${formatCount(baseServings, 'serving')}`}>
        <Card>
          {ingredients.map(({ name, measure, grams }, index) => (
            <Row key={index} accessible top gap="md">
              <Stack fill>
                <AppText variant="label">{name.charAt(0).toUpperCase() + name.slice(1)}</AppText>
                <AppText variant="small">{measure}</AppText>
              </Stack>
              <AppText variant="label">{grams} g</AppText>
            </Row>
          ))}
        </Card>
      </Section>
      <Section title="Steps">
        {steps.map((step, index) => (
          <Row key={step} accessible top gap="md">
            <AppText variant="strong" color="accentText" style={{ minWidth: 14 }}>
              {index + 1}
            </AppText>
            <AppText fill>{step}</AppText>
          </Row>
        ))}
      </Section>
      <AppText variant="small" color="muted">
        {STATEMENTS.usdaCredit} Check the labels of what you buy for allergens.
      </AppText>
    </Screen>
  );
}

export function RecipeDetailScreen({ route }: ScreenProps<'RecipeDetail'>): ReactElement {
  const recipe = RECIPES.find(({ id }) => id === route.params.recipeId);
  if (recipe) return <RecipeDetail recipe={recipe} />;
  return (
    <Screen title="Recipe">
      <EmptyState icon="recipes" title="This recipe is gone" text="Go back and choose another." />
    </Screen>
  );
}
