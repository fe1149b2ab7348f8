import type { Dish, MealResult } from '@menu-calories/core';
import { useState, type ReactElement } from 'react';
import { AppText, Button, Card, ExclusionLines, ListRow, Sheet } from '../../components';
import { useProfile } from '../../state';
import { formatRange } from '../../utils/format';

interface Props {
  meal: MealResult;
  onChoose: (dish: Dish) => void;
}

/** "Not this?": the other things that the main item could be. */
export function RunnersUp({ meal, onChoose }: Props): ReactElement {
  const exclusions = useProfile((profile) => profile.exclusions);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="link" icon="edit" label="Not this?" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="What is it?" onClose={() => setOpen(false)}>
          <AppText>{`Choose what fits better than “${meal.items[0].name}”. It uses no analysis.`}</AppText>
          <Card gap="xs">
            {meal.alternatives.map((dish) => (
              <ListRow
                key={dish.id}
                title={dish.name}
                detail={formatRange(dish, 'kcal')}
                onPress={() => {
                  setOpen(false);
                  onChoose(dish);
                }}
              >
                <ExclusionLines food={dish} exclusions={exclusions} />
              </ListRow>
            ))}
          </Card>
          <AppText variant="small">None of these? Use Quick add on Today.</AppText>
        </Sheet>
      )}
    </>
  );
}
