import type { ReactElement } from 'react';
import { AppText, Card, EstimateStatement, Screen } from '../components';
import type { ScreenProps } from '../navigation/routes';
import { DayLeft } from './result/DayLeft';
import { DishCard } from './result/DishCard';
import { PlateCard } from './result/PlateCard';
import { ResultPlaceholder } from './result/ResultPlaceholder';
import { useMenu } from './result/useMenu';

export function DishScreen({ route }: ScreenProps<'Dish'>): ReactElement {
  const { analysisId, dishId, rankedFor } = route.params;
  const { menu, loading } = useMenu(analysisId, rankedFor);
  const dish = menu?.dishes.find(({ id }) => id === dishId);
  if (!menu || !dish) return <ResultPlaceholder title="Dish" loading={loading} />;
  return (
    <Screen title="Dish">
      <DayLeft />
      <EstimateStatement allergens />
      <DishCard dish={dish} menu={menu} />
      {!!dish.description && (
        <Card gap="sm">
          <AppText variant="strong" role="heading">
            What the menu says
          </AppText>
          <AppText variant="small">{dish.description}</AppText>
        </Card>
      )}
      <PlateCard dish={dish} />
    </Screen>
  );
}
