import type { Course } from '@menu-calories/core';
import { headingCourse } from '../text/assess';
import { present, type Field, type ItemReading } from '../text/mentions';
import { isCourse } from '../words/families';
import type { Head } from './head';

function isAddOn({ mentions: [first, second] }: Field, head?: Head): boolean {
  if (!first) return false;
  if (first.words === 'sub') return Boolean(second?.term.foodId);
  if (first.words === 'extra')
    return Boolean(second?.term.foodId && head?.weak) && !/crisp|spicy|hot/.test(second.words);
  return first.term.link === 'addOn' || first.words === '+';
}

/** Where an item belongs on this menu, given the course that such a dish usually is. */
export function courseOf(usual: Course, head: Head | undefined, { name, section }: ItemReading): Course {
  const isMeal = head?.family && !head.weak && usual === 'main';
  if (headingCourse(section) === 'extra' && !isMeal) return 'extra';
  if (usual === 'drink') return usual;
  if (isAddOn(name, head)) return 'extra';
  if (usual === 'dessert') return usual;
  if (usual !== 'extra' && present(name).some(({ term, zone }) => term.style === 'side' && zone === 'head'))
    return 'side';

  const listed = present(section).flatMap(({ term: { family } }) => (family && isCourse(family) ? family : []));
  const course = listed.find((candidate) => candidate !== 'drink' && candidate !== 'extra');
  if (!course || listed.includes(usual)) return usual;
  // A sauce's name among the mains or starters is a dish made with it.
  if (usual === 'extra') return course === 'dessert' || listed.includes('side') ? usual : course;
  return course === 'main' && usual === 'side' ? usual : course;
}
