import type { Fragment } from '../layout/fragment';
import type { Rows } from '../layout/rows';
import { minBy } from '../statistics';
import { passInputs, ROLES, type Beliefs, type Role } from './context';
import { correctRoles } from './corrections';
import { profilePage } from './features';
import stored from './lineModel.generated.json';
import { nameEndFinder } from './nameEnd';
import { loadNetwork, predict } from './network';

const PASSES = stored.passes.map(loadNetwork);
const NAME_END = loadNetwork(stored.nameEnd);

export interface PageRoles {
  roleOf: Map<Fragment, Role>;
  /** Where a description starts within a name's own line. */
  nameEndOf: (fragment: Fragment) => number | undefined;
}

/** Decides what each line of a page is, with the model that `npm run train:lines` makes. */
export function classify(rows: Rows<Fragment>): PageRoles {
  const profiles = profilePage(rows);
  const beliefs = PASSES.reduce<Beliefs | undefined>(
    (previous, network) => passInputs(profiles, previous).map((input) => predict(network, input)),
    undefined,
  )!;
  const roleOf = new Map(
    profiles.map(({ fragment }, index) => [fragment, ROLES[beliefs[index].indexOf(Math.max(...beliefs[index]))]]),
  );
  correctRoles(roleOf);
  const findEnds = nameEndFinder(roleOf);
  return {
    roleOf,
    nameEndOf(fragment) {
      const ends = findEnds(fragment).map(({ index, features }) => ({
        index,
        probability: predict(NAME_END, features)[1],
      }));
      const likeliest = minBy(ends, (end) => -end.probability);
      const isMarked = likeliest && /^ ?[-:|(]/.test(fragment.text.slice(likeliest.index));
      // With no dash, colon or bracket, only the type shows where a name ends, and glare can fake that.
      return likeliest && likeliest.probability > (isMarked ? 0.5 : 0.8) ? likeliest.index : undefined;
    },
  };
}
