// Fits the portion factors and range widths to published restaurant figures, measures them on restaurants that the
// fit did not see, and writes the constants that the product ships.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { midpoint } from '@menu-calories/core';
import { format, resolveConfig } from 'prettier';
import { draftDish, type Draft } from '../src/draft';
import { figures } from '../src/estimate';
import { applyPortions, type PortionFactors } from '../src/plate/portions';
import { measure, quantile, type Comparison } from './calibration/figures';
import { fitPortions, type Example } from './calibration/fit';
import { lotOf, readTable } from './calibration/table';

const USAGE =
  'usage: npm run calibrate -- CHAINS.tsv [INDEPENDENTS.tsv]\nColumns: group, section, name, description, kcal, protein_g';
const HEADER = '// Written by `npm run calibrate`.';
/** One restaurant in this many is held out. */
const LOTS = 3;
const FOLDS = 4;
/** The share of published figures that a range should hold. */
const COVERAGE = 0.6;
/** A range whose top is more than about twice its bottom no longer helps anyone choose. */
const WIDEST = { medium: 0.365, low: 0.55 };

type Spreads = Record<Draft['confidence'], number>;

function compare(examples: readonly Example[], factors: PortionFactors, spreads: Spreads): Comparison[] {
  return examples.map(({ published, draft: { items, traits, confidence } }) => ({
    published,
    estimate: { ...figures(applyPortions(items, traits, factors), spreads[confidence]), confidence },
  }));
}

/** Widths come from cross-validation, as errors on the rows that were fitted are too small. */
function fitSpreads(examples: readonly Example[]): Spreads {
  const unseen = Array.from({ length: FOLDS }, (_, fold) => {
    const isInFold = ({ published }: Example) => lotOf(published, FOLDS) === fold;
    return compare(examples.filter(isInFold), fitPortions(examples.filter((example) => !isInFold(example))), WIDEST);
  }).flat();
  const spreadOf = (confidence: keyof Spreads) => {
    const misses = unseen
      .filter(({ estimate }) => estimate.confidence === confidence)
      .map(({ published, estimate }) => Math.abs(published.kcal / midpoint(estimate, 'kcal') - 1));
    return Math.min(WIDEST[confidence], Number(quantile(misses, COVERAGE).toFixed(3)));
  };
  return { medium: spreadOf('medium'), low: spreadOf('low') };
}

async function writeSource(path: string, source: string): Promise<void> {
  const filepath = fileURLToPath(new URL(path, import.meta.url));
  await writeFile(filepath, await format(`${HEADER}\n${source}`, { ...(await resolveConfig(filepath)), filepath }));
}

const [chainsFile, independentsFile] = process.argv.slice(2);
if (!chainsFile) {
  console.error(USAGE);
  process.exit(2);
}
const load = (file: string): Example[] =>
  readTable(file).map((published) => ({ published, draft: draftDish(published.item) }));
const chains = load(chainsFile);
const heldOut = chains.filter(({ published }) => lotOf(published, LOTS) === 0);
const seen = chains.filter(({ published }) => lotOf(published, LOTS) !== 0);

const spreads = fitSpreads(seen);
const measured = measure(compare(heldOut, fitPortions(seen), spreads));
// The shipped factors use every restaurant, now that the method has been measured without some.
const factors = fitPortions(chains);
console.table({
  'held out, uncalibrated': measure(compare(heldOut, new Map(), spreads)),
  'held out': measured,
  ...(independentsFile && { independents: measure(compare(load(independentsFile), factors, spreads)) }),
});

await writeSource(
  '../src/calibration.generated.ts',
  `import type { PortionFactors } from './plate/portions';

  /** How far a range reaches on either side of the best estimate, as a share of it. */
  export const RANGE_SPREAD = ${JSON.stringify(spreads)};

  export const PORTION_FACTORS: PortionFactors = new Map(Object.entries<[number, number]>(${JSON.stringify(Object.fromEntries(factors))}));`,
);
await writeSource(
  '../../core/src/accuracy.ts',
  `
  /** Median errors against the published figures of chain restaurants that calibration did not see. */
  export const ESTIMATE_ACCURACY = ${JSON.stringify({
    kcalErrorPercent: Math.round(measured.kcalError),
    proteinErrorPercent: Math.round(measured.proteinError),
    rangeCoveragePercent: Math.round(measured.coverage),
    mediumConfidenceErrorPercent: Math.round(measured.mediumError),
    lowConfidenceErrorPercent: Math.round(measured.lowError),
    dishCount: measured.dishes,
    restaurantCount: measured.restaurants,
  })} as const;`,
);
