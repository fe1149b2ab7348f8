import type { Fragment } from '../layout/fragment';
import { gapBefore } from '../layout/neighbours';
import { mean } from '../statistics';
import { zeros, type Profile } from './features';
import { averageLook, contrast } from './look';

/** `nameWrap` is the second or third line of a name; a description under a heading is that section's note. */
export const ROLES = ['name', 'nameWrap', 'description', 'heading', 'other'] as const;
export type Role = (typeof ROLES)[number];

/** For each fragment of a page, the probability of each of `ROLES`. */
export type Beliefs = Float32Array[];

/**
 * Network inputs for each fragment. After the first pass they also hold what the previous pass believed of its
 * neighbours and of the lines set like it, which is how a page teaches the model its own style.
 */
export function passInputs(profiles: readonly Profile[], beliefs?: Beliefs): Float32Array[] {
  if (!beliefs) return profiles.map((profile) => new Float32Array(profile.features));
  const beliefOf = new Map(profiles.map(({ fragment }, index) => [fragment, beliefs[index]]));
  const about = (fragment?: Fragment): Iterable<number> => (fragment && beliefOf.get(fragment)) ?? zeros(ROLES.length);
  const looks = profiles.map((profile) => profile.look);
  const typical = (['name', 'description', 'heading'] as const).map((role) =>
    averageLook(
      looks,
      beliefs.map((belief) => belief[ROLES.indexOf(role)] ** 2 + 1e-3),
    ),
  );
  const shares = ROLES.map((_, role) => mean(beliefs.map((belief) => belief[role])));

  return profiles.map(({ fragment, look, peers, features }) => {
    const { above, below, before, after } = fragment;
    const peerWeight = peers.reduce((total, { weight }) => total + weight, 0.3);
    return new Float32Array(
      features.concat([
        ...[above, above?.above, below, below?.below, after, gapBefore(fragment) < 3 ? before : undefined].flatMap(
          (other) => [...about(other)],
        ),
        ...ROLES.map(
          (_, role) =>
            peers.reduce((total, { index, weight }) => total + weight * beliefs[index][role], 0) / peerWeight,
        ),
        ...typical.flatMap((other) => contrast(look, other)),
        ...shares,
      ]),
    );
  });
}
