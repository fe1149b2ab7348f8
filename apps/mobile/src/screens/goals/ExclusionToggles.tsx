import { EXCLUSION_KEYS, type ExclusionKey } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { AppText, Card, Stack, ToggleRow } from '../../components';
import { setExclusion, useProfile } from '../../state';

const FOODS: Record<ExclusionKey, { label: string; detail: string }> = {
  pork: { label: 'Pork', detail: 'Also bacon, ham and lard' },
  seafood: { label: 'Seafood', detail: 'Fish, shellfish and fish sauce' },
  dairy: { label: 'Dairy', detail: 'Milk, cheese, butter and cream' },
  nuts: { label: 'Nuts', detail: 'Tree nuts and peanuts' },
};

export function ExclusionToggles(): ReactElement {
  const exclusions = useProfile((profile) => profile.exclusions);
  return (
    <Stack gap="sm">
      <Card gap="xs">
        {EXCLUSION_KEYS.map((key) => (
          <ToggleRow
            key={key}
            {...FOODS[key]}
            value={exclusions.includes(key)}
            onChange={(excluded) => setExclusion(key, excluded)}
          />
        ))}
      </Card>
      <AppText variant="small">
        Dishes that contain these, or possibly do, stay out of your picks. A menu does not list everything, so confirm
        allergens with the restaurant.
      </AppText>
    </Stack>
  );
}
