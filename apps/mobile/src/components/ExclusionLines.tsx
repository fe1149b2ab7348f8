import { describeAbsence, describeExclusions, findExclusions, type Dish, type ExclusionKey } from '@menu-calories/core';
import type { ReactElement } from 'react';
import { IconLine } from './IconLine';
import { Stack } from './Layout';

interface Props {
  food: Pick<Dish, 'tags'> & Partial<Pick<Dish, 'possibleTags' | 'tagReasons'>>;
  exclusions: readonly ExclusionKey[];
  /** Where we looked. With it, the exclusions that were not found are stated too. */
  source?: 'menu' | 'photo';
}

/** How a food stands with the diner's exclusions. Absence gets no tick and no green: it is not a promise. */
export function ExclusionLines({ food, exclusions, source }: Props): ReactElement | null {
  const found = findExclusions({ tags: food.tags, possibleTags: food.possibleTags ?? [] }, exclusions);
  const absent = source ? exclusions.filter((key) => !found.includes(key)) : [];
  if (found.length + absent.length === 0) return null;
  return (
    <Stack gap="xs">
      {describeExclusions(food, found).map((line) => (
        <IconLine key={line} icon="excluded" color="danger" text={line} />
      ))}
      {absent.length > 0 && <IconLine icon="search" text={describeAbsence(absent, source)} />}
    </Stack>
  );
}
