import type { Dish } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Card, Divider, Row, StatRow } from '../../components';
import { formatAmount, formatMacros } from '../../utils/format';

/** The ingredients and weights behind an estimate. */
export function PlateCard({ dish }: { dish: Dish }): ReactElement {
  return (
    <Card gap="sm">
      <AppText variant="strong" role="heading">
        What we assumed is on the plate
      </AppText>
      {dish.plate.length === 0 && (
        <AppText variant="small">We don’t know this dish, so we assumed a typical one of its kind.</AppText>
      )}
      {dish.plate.map(({ name, grams }, index) => (
        <Row key={index} accessible top>
          <AppText variant="small" fill>
            {name.charAt(0).toUpperCase() + name.slice(1)}
          </AppText>
          <AppText variant="small" color="ink">{`${formatAmount(grams)} g`}</AppText>
        </Row>
      ))}
      <Divider />
      <StatRow stats={formatMacros(dish)} />
    </Card>
  );
}
