import { assessFoodText, sectionCourse } from '@menu-calories/food';
import { gapBetween, priceCountOf, type Fragment } from '../layout/fragment';
import { share } from '../statistics';
import { SMALL_PRINT } from '../text/vocabulary';
import type { Role } from './context';
import { countOf } from './look';

const LEAD_IN = /^[^:;]{3,28}(?=[:;])/;
/** On a page where this share of names have a price on their row, a name without one is suspect. */
const MOSTLY_PRICED = 0.7;

const openBrackets = (text: string): number => countOf(text, /\(/g) - countOf(text, /\)/g);
const opening = (fragment: Fragment): string => fragment.folded.replace(/[^a-z]/g, '').slice(0, 7);

/** Overrules the line model where the page as a whole leaves no doubt. */
export function correctRoles(roleOf: Map<Fragment, Role>): void {
  const fragments = [...roleOf.keys()];
  const names = fragments.filter((fragment) => roleOf.get(fragment) === 'name');
  const pricedOnRow = share(names, priceCountOf) >= MOSTLY_PRICED;
  const namesTakeColons = share(names, (name) => LEAD_IN.test(name.text)) > 0.5;
  const leadIns = fragments.filter((fragment) => LEAD_IN.test(fragment.text)).map(opening);
  const repeatedLeadIns = new Set(
    leadIns.filter((leadIn, at) => leadIns.indexOf(leadIn, leadIns.indexOf(leadIn) + 1) !== -1 && at > 0),
  );
  const gridTitles = new Set(
    fragments.flatMap(({ figuresBeside }) =>
      figuresBeside.length > 1 ? figuresBeside.map((figure) => figure.titleRow) : [],
    ),
  );

  const headsNames = (fragment: Fragment): boolean => {
    const { above, below } = fragment;
    if (!below || roleOf.get(below) !== 'name' || fragment.numbered || fragment.text.length > 30) return false;
    const standsApart =
      !above ||
      gapBetween(above, fragment) > gapBetween(fragment, below) + 0.3 ||
      fragment.height > 1.15 * below.height;
    const isSectionWord = sectionCourse(fragment.text) !== undefined;
    if (roleOf.get(fragment) === 'other')
      return standsApart && isSectionWord && assessFoodText(fragment.text).foodShare > 0.9;
    return standsApart && priceCountOf(below) > 0 && (below.numbered || (pricedOnRow && isSectionWord));
  };

  const correct = (fragment: Fragment, role: Role): Role => {
    const { above, raw, text, folded } = fragment;
    const isName = role === 'name' || role === 'nameWrap';
    if (role === 'name' && above && openBrackets(above.raw) > 0 && openBrackets(raw) < 0)
      return roleOf.get(above) === 'name' ? 'nameWrap' : 'description';
    if (priceCountOf(fragment) || fragment.figuresBelow.length)
      return isName && repeatedLeadIns.has(opening(fragment)) && !fragment.inlinePrices ? 'description' : role;
    if (gridTitles.has(fragment) && isName) return 'other';
    if (isName && (repeatedLeadIns.has(opening(fragment)) || (pricedOnRow && !namesTakeColons && LEAD_IN.test(text))))
      return 'description';
    if (
      role === 'name' &&
      SMALL_PRINT.test(folded) &&
      !assessFoodText(text).namesDish &&
      assessFoodText(text).foodShare < 0.4
    )
      return 'other';
    return (role === 'name' || role === 'other') && headsNames(fragment) ? 'heading' : role;
  };
  for (const [fragment, role] of roleOf) roleOf.set(fragment, correct(fragment, role));
}
