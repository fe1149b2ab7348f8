import { passInputs, ROLES, type Beliefs } from '../../src/services/menu/roles/context';
import { nameEndFinder } from '../../src/services/menu/roles/nameEnd';
import { predict, type Network, type StoredLayer } from '../../src/services/menu/roles/network';
import { share } from '../../src/services/menu/statistics';
import { Dice } from './dice';
import type { LabelledPage } from './examples';
import { dropInputs, fit, storeNetwork, type Example } from './fit';

const PASS_COUNT = 2;
const EPOCHS = 12;
const CHECK_EVERY = 12;

function report(title: string, network: Network, examples: readonly Example[]): void {
  const right = share(examples, ({ input, label }) => {
    const beliefs = predict(network, input);
    return beliefs[label] === Math.max(...beliefs);
  });
  console.error(`${title}: ${(100 * right).toFixed(1)}% right on ${examples.length} held-out examples`);
}

function fitAndReport(title: string, examplesByPage: Example[][], widths: number[], dice: Dice): Network {
  const isHeldOut = (_: unknown, index: number): boolean => index % CHECK_EVERY === 0;
  const network = fit(examplesByPage.filter((page, index) => !isHeldOut(page, index)).flat(), widths, EPOCHS, dice);
  report(title, network, examplesByPage.filter(isHeldOut).flat());
  return network;
}

function nameEndExamples({ profiles, roles, nameEnds }: LabelledPage): Example[] {
  const findEnds = nameEndFinder(new Map(profiles.map(({ fragment }, index) => [fragment, roles[index] ?? 'other'])));
  return [...nameEnds].flatMap(([fragment, end]) => {
    const candidates = findEnds(fragment);
    const truth = end === undefined ? undefined : candidates.find(({ index }) => index >= end);
    return candidates.map((candidate) => ({ input: candidate.features, label: Number(candidate === truth) }));
  });
}

export function trainLineModel(pages: readonly LabelledPage[]): { passes: StoredLayer[][]; nameEnd: StoredLayer[] } {
  const dice = new Dice(1);
  const passes: Network[] = [];
  let beliefs: Beliefs[] | undefined;
  while (passes.length < PASS_COUNT) {
    const inputs = pages.map((page, index) => passInputs(page.profiles, beliefs?.[index]));
    const examples = pages.map(({ roles }, index) =>
      roles.flatMap((role, at) => (role ? [{ input: inputs[index][at], label: ROLES.indexOf(role) }] : [])),
    );
    const network = fitAndReport(`Pass ${passes.length + 1}`, examples, [48, 24, ROLES.length], dice);
    // The next pass must learn from guesses as unsure as those on a real menu.
    beliefs = inputs.map((page) => page.map((input) => predict(network, dropInputs(input, dice))));
    passes.push(network);
  }
  const nameEnd = fitAndReport('Name ends', pages.map(nameEndExamples), [32, 16, 2], dice);
  return { passes: passes.map(storeNetwork), nameEnd: storeNetwork(nameEnd) };
}
