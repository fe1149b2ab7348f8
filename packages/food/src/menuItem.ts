import type { Course } from '@menu-calories/core';

/** All that a menu says of one item. */
export interface MenuItemText {
  name: string;
  /** The same item's name in a bilingual menu's other language. */
  otherName?: string;
  /** It ends in "…" where the text was cut off. */
  description?: string;
  section?: string;
  /** Text under the heading, or elsewhere on the page, that applies to this item: "All curries contain cashew". */
  notes?: readonly string[];
  /** Allergen and diet marks taken from beside the name, with the legend's words where the menu has one. */
  marks?: readonly MenuMark[];
  /** Both are the same where one figure is printed. */
  printedKcal?: { min: number; max: number };
  /** Set where the layout settles it, as for an add-on. */
  course?: Course;
}

export interface MenuMark {
  code: string;
  meaning?: string;
}
