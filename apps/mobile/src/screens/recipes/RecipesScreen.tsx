import { recipeNutrition, type Recipe } from '@menu-calories/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  CardList,
  EmptyState,
  ExclusionLines,
  Field,
  Headline,
  IconBadge,
  ListRow,
  Screen,
  Stack,
} from '../../components';
import { useProfile } from '../../state';
import { SPACE, useStackedLayout } from '../../theme';
import { formatAmount } from '../../utils/format';
import { RECIPES, searchRecipes } from './recipes';

const FILLS = ['mint', 'yellow', 'accent', 'protein', 'lavender'] as const;

function RecipeRow({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useNavigation();
  const exclusions = useProfile((profile) => profile.exclusions);
  const stacked = useStackedLayout();
  const { kcal, proteinG } = recipeNutrition(recipe, 1);
  return (
    <Card style={{ paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md }}>
      <ListRow
        title={recipe.title}
        detail={`${formatAmount(kcal)} kcal · ${formatAmount(proteinG)} g protein`}
        leading={
          !stacked && <IconBadge icon="cutlery" size={56} fill={FILLS[RECIPES.indexOf(recipe) % FILLS.length]} />
        }
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      >
        <AppText variant="caption">{recipe.minutes} min</AppText>
        <ExclusionLines food={{ tags: recipe.tags, possibleTags: recipe.possibleTags }} exclusions={exclusions} />
      </ListRow>
    </Card>
  );
}

export function RecipesScreen(): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Screen scroll={false}>
      <CardList
        data={searchRecipes(query)}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => <RecipeRow recipe={item} />}
        ListHeaderComponent={
          <Stack gap="lg">
            <Headline eyebrow="Cook at home" title="Recipes" text="Figures are for one serving." />
            <Field
              hideLabel
              icon="search"
              label="Search recipes"
              placeholder="Search"
              inputMode="search"
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
            />
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState icon="search" title="No recipe matches" text="Try one ingredient, such as chicken or lentils.">
            <Button label="Show all recipes" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
