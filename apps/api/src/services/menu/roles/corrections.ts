import { assessFoodText, sectionCourse } from '@menu-calories/food';
import { gapBetween, priceCountOf, type Fragment } from '../layout/fragment';
import { walk } from '../layout/neighbours';
import { share } from '../statistics';
import { ADD_ON, DESCRIBES, ENDS_IN_LINK, SIZE_WORDS, SMALL_PRINT, STARTS_WITH_LINK } from '../text/vocabulary';
import type { Role } from './context';
import { countOf, likeness, lookOf } from './look';

/** What the page as a whole shows, with the roles as they stand so far. */
interface PageHabits {
  roleOf: (fragment?: Fragment) => Role | undefined;
  pricesNames: boolean;
  capitalisesNames: boolean;
  namesEndInColons: boolean;
  namesEndInDashes: boolean;
  repeatedLeadIns: ReadonlySet<string>;
  gridTitles: ReadonlySet<Fragment | undefined>;
}

type Correction = (fragment: Fragment, role: Role, page: PageHabits) => Role | false | undefined;

const LEAD_IN = /^[^:;]{3,28}(?=[:;])/;
const DASHED_NAME = /^\p{Lu}[^,.]{2,30}(?: -|- )/u;

const isName = (role?: Role): boolean => role === 'name' || role === 'nameWrap';
const isPriced = (fragment: Fragment): boolean => priceCountOf(fragment) > 0 || fragment.figuresBelow.length > 0;
const openBrackets = (text: string): number => countOf(text, /\(/g) - countOf(text, /\)/g);
const opening = (fragment: Fragment): string => fragment.folded.replace(/[^a-z]/g, '').slice(0, 7);
const hasLeader = (fragment: Fragment): boolean => fragment.tail.includes('...');
const widthOf = (fragment: Fragment): number => fragment.right - fragment.left;
const carriesOn = (fragment: Fragment, above: Fragment): boolean =>
  /^[\p{Ll}(]/u.test(fragment.text) ||
  STARTS_WITH_LINK.test(fragment.folded) ||
  ENDS_IN_LINK.test(above.folded) ||
  /^ ?[,&+/-]$/.test(above.tail);

const closesBracket: Correction = ({ above, raw }, role, page) =>
  role === 'name' &&
  above &&
  openBrackets(above.raw) > 0 &&
  openBrackets(raw) < 0 &&
  (page.roleOf(above) === 'name' ? 'nameWrap' : 'description');

const titlesGrid: Correction = (fragment, _role, page) =>
  page.gridTitles.has(fragment) && fragment.left > (fragment.below?.left ?? -Infinity) + 3 * fragment.height && 'other';

/** "Dressings: ranch, …", or an "Inside:" that every dish repeats. */
const isLeadIn: Correction = (fragment, role, page) => {
  const loneColon = page.pricesNames && !page.namesEndInColons && !isPriced(fragment) && LEAD_IN.test(fragment.text);
  return (
    isName(role) &&
    !fragment.inlinePrices &&
    (loneColon || page.repeatedLeadIns.has(opening(fragment))) &&
    'description'
  );
};

const isSmallPrint: Correction = (fragment, role, page) => {
  if (role !== 'name' || isPriced(fragment) || !SMALL_PRINT.test(fragment.folded)) return false;
  const food = assessFoodText(fragment.text);
  if (food.foodShare > 0.2 && ['nameWrap', 'description'].includes(page.roleOf(fragment.below) ?? '')) return false;
  return !food.namesDish && !(food.namesIngredient && food.foodShare > 0.4) && 'other';
};

/** A heading set no larger than the names under it. */
const isPlainHeading: Correction = (fragment, role, page) => {
  const { above, below, text } = fragment;
  if (role === 'heading' || role === 'nameWrap' || !below || page.roleOf(below) !== 'name') return false;
  if (isPriced(fragment) || fragment.numbered || text.length > 30) return false;
  if (/[類类]$/.test(text)) return 'heading';
  const standsApart =
    !above ||
    gapBetween(above, fragment) > Math.min(2, gapBetween(fragment, below) + 0.3) ||
    fragment.height > 1.15 * below.height;
  if (!standsApart || role === 'description') return false;
  const isSectionWord = sectionCourse(text) !== undefined;
  if (role === 'other') {
    // Below other dishes, a line of food words may be a subheading whose allergens hold for what follows.
    const enough = isName(page.roleOf(above)) || page.roleOf(above) === 'description' ? 0.5 : 0.9;
    return (assessFoodText(text).foodShare > enough || (isSectionWord && !text.includes(' '))) && 'heading';
  }
  return isPriced(below) && (below.numbered || (page.pricesNames && isSectionWord)) && 'heading';
};

/** A name wraps because it ran out of room, and something follows it. Otherwise these are two rows of a list. */
const hadRoom: Correction = (fragment, role, page) => {
  const { above, below } = fragment;
  if (role !== 'nameWrap' || !above || carriesOn(fragment, above)) return false;
  if (isPriced(above) || isPriced(fragment) || page.roleOf(below) === 'description') return false;
  const column = [...walk(above, 'above', 8), ...walk(fragment, 'below', 8)].filter(
    (row) => Math.abs(row.left - above.left) < 2 * above.height,
  );
  return widthOf(above) + widthOf(fragment) < Math.max(...column.map((row) => row.outerRight - row.left)) && 'name';
};

/** A short priced row that follows a priced name or a heading, and is set like the dishes, is another dish. */
const continuesList: Correction = (fragment, role, page) => {
  const { above, folded, text, letters, height } = fragment;
  if (isName(role) || role === 'other' || !priceCountOf(fragment) || text.length > 32 || /[,:]/.test(text))
    return false;
  if (SIZE_WORDS.test(folded) || ADD_ON.test(folded) || DESCRIBES.test(folded) || fragment.bulleted) return false;
  const look = lookOf(letters, height);
  if (look.han > 0.8) return !folded.includes('加') && 'name';
  if (!above || carriesOn(fragment, above) || assessFoodText(text).foodShare < 0.5) return false;
  const isRowOfDishes =
    [fragment.before, fragment.after].some((other) => other?.inlinePrices) && fragment.inlinePrices > 0;
  if (page.roleOf(above) === 'heading') return (role === 'description' || isRowOfDishes) && 'name';
  const followsDish = page.roleOf(above) === 'name' && priceCountOf(above) > 0;
  return role === 'description' && followsDish && likeness(look, lookOf(above.letters, above.height)) > 0.5 && 'name';
};

const isAddOn: Correction = (fragment, role) =>
  role === 'heading' && ADD_ON.test(fragment.folded) && fragment.figuresBeside.length > 0 && 'name';

/** Among names that start with a capital, a line that starts in mid-sentence belongs to the one above. */
const startsMidSentence: Correction = (fragment, role, page) => {
  const { above, text, folded } = fragment;
  const midSentence = (page.capitalisesNames && /^\p{Ll}{3}/u.test(text)) || /^(?:for|with|or|and) /.test(folded);
  if (role !== 'name' || !midSentence || fragment.numbered || !above || gapBetween(above, fragment) > 3) return false;
  if (page.roleOf(above) === 'description')
    return (!isPriced(fragment) || !page.pricesNames || text.includes(' ')) && 'description';
  return page.roleOf(above) === 'name' && !priceCountOf(above) && 'nameWrap';
};

/** A leader ends a name's last line, and a dangling "&" or "with" does not. */
const followsLineEnd: Correction = (fragment, role, page) => {
  const { above, height } = fragment;
  if (!above || role === 'heading' || role === 'other' || !isName(page.roleOf(above))) return false;
  if (role === 'nameWrap')
    return (hasLeader(above) || (above.tail === '.' && hasLeader(fragment))) && !carriesOn(fragment, above) && 'name';
  if (fragment.numbered || Math.abs(Math.log(height / above.height)) > 0.1) return false;
  const dangles = ENDS_IN_LINK.test(above.folded) || /^ ?[&+/-]$/.test(above.tail);
  const isUnfinished =
    hasLeader(fragment) && !hasLeader(above) && !priceCountOf(above) && widthOf(above) > 2 * widthOf(fragment);
  return (
    ((dangles && !/\p{Ll}/u.test(fragment.text) && !(isPriced(above) && isPriced(fragment))) || isUnfinished) &&
    'nameWrap'
  );
};

const isNote: Correction = (fragment, role, page) =>
  role === 'name' &&
  page.pricesNames &&
  !isPriced(fragment) &&
  page.roleOf(fragment.above) === 'heading' &&
  DESCRIBES.test(fragment.folded) &&
  'description';

const isDashedName: Correction = (fragment, role, page) =>
  role === 'description' && page.namesEndInDashes && DASHED_NAME.test(fragment.text) && 'name';

const CORRECTIONS = [
  closesBracket,
  titlesGrid,
  isLeadIn,
  isSmallPrint,
  isPlainHeading,
  hadRoom,
  continuesList,
  isAddOn,
  startsMidSentence,
  followsLineEnd,
  isNote,
  isDashedName,
];

/** Overrules the line model, top to bottom, where the page as a whole leaves no doubt. */
export function correctRoles(roleOf: Map<Fragment, Role>): void {
  const fragments = [...roleOf.keys()];
  const names = fragments.filter((fragment) => roleOf.get(fragment) === 'name');
  const seen = new Set<string>();
  const leadIns = fragments.filter((fragment) => LEAD_IN.test(fragment.text)).map(opening);
  const page: PageHabits = {
    roleOf: (fragment) => fragment && roleOf.get(fragment),
    pricesNames: share(names, priceCountOf) >= 0.7,
    capitalisesNames: share(names, (name) => /^\P{Ll}/u.test(name.text)) > 0.8,
    namesEndInColons: share(names, (name) => LEAD_IN.test(name.text)) > 0.5,
    namesEndInDashes: share(names, (name) => DASHED_NAME.test(name.text)) > 0.35,
    repeatedLeadIns: new Set(leadIns.filter((leadIn) => leadIn && seen.size === seen.add(leadIn).size)),
    gridTitles: new Set(
      fragments.flatMap(({ figuresBeside }) =>
        figuresBeside.length > 1 ? figuresBeside.map((figure) => figure.titleRow) : [],
      ),
    ),
  };
  if (page.namesEndInColons && share(names, isPriced) > 0.5) page.repeatedLeadIns = new Set();
  for (const [fragment, role] of roleOf) {
    roleOf.set(
      fragment,
      CORRECTIONS.reduce<Role | false | undefined>((found, correct) => found || correct(fragment, role, page), false) ||
        role,
    );
  }
}
