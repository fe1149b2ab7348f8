import { foldText, type Dish } from '@menu-calories/core';

const NO_SECTION = 'Other dishes';

/** A flat list for display: each section's heading, then those of its dishes that match the search. */
export function listBySection(dishes: readonly Dish[], search: string): (Dish | string)[] {
  const wanted = foldText(search.trim());
  const sections = new Map<string, Dish[]>();
  for (const dish of dishes) {
    if (wanted && !foldText([dish.name, dish.section, dish.description].join(' ')).includes(wanted)) continue;
    const heading = dish.section || NO_SECTION;
    const section = sections.get(heading) ?? [];
    section.push(dish);
    sections.set(heading, section);
  }
  if (sections.size === 1 && sections.has(NO_SECTION)) return [...sections.values()].flat();
  return [...sections].flatMap(([heading, items]) => [heading, ...items]);
}
