#!/usr/bin/env node
import { DEFAULT_TARGETS, EXCLUSION_KEYS, PROFILE_LIMITS } from '@menu-calories/core';
import { Command, CommanderError } from 'commander';
import dotenv from 'dotenv';
import { version } from '../../../../package.json';
import { REMAINDER_LIMITS } from '../services/diner';
import { numberBetween, parseExclusions } from './options';
import { EXIT, report } from './terminal';

dotenv.config({ quiet: true });

// A reader such as `head` has all that it wants.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') report(`Cannot write the output: ${error.message}`);
  process.exit(error.code === 'EPIPE' ? EXIT.ok : EXIT.failed);
});
process.stderr.on('error', () => {});

const program = new Command('menu-calories')
  .description('Reads a photo of a restaurant menu and ranks its dishes against the day’s calories and protein.')
  .version(version)
  .showHelpAfterError('Add --help for the options.')
  .exitOverride();

function addCommand(name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .option('--json', 'print one JSON line for each input, in order')
    .option('--exclude <foods>', `comma-separated: ${EXCLUSION_KEYS.join(', ')}`, parseExclusions);
}

function addScoredCommand(name: string, description: string): Command {
  const { kcalTarget, proteinTargetG } = DEFAULT_TARGETS;
  return addCommand(name, description)
    .option('--kcal <n>', 'the day’s calorie target', numberBetween(PROFILE_LIMITS.kcalTarget), kcalTarget)
    .option('--protein <g>', 'the day’s protein target', numberBetween(PROFILE_LIMITS.proteinTargetG), proteinTargetG)
    .option('--remaining-kcal <n>', 'calories left today (default: the target)', numberBetween(REMAINDER_LIMITS))
    .option('--remaining-protein <g>', 'protein left today (default: the target)', numberBetween(REMAINDER_LIMITS));
}

// Each command loads its own modules, so `estimate` starts without the OCR runtime or a database driver.
addScoredCommand('scan', 'Read menu photos and show the Top 3 dishes of each')
  .argument('<image...>', 'JPEG, PNG or WebP files')
  .option('--pages', 'read the images as the pages of one menu')
  .action(async (files, options) => (await import('./analyzeFiles')).analyzeFiles('menu', files, options));

addScoredCommand('estimate', 'Estimate dishes from their text')
  .argument('<file>', 'JSON lines of {name, description?, section?}, or - for standard input')
  .action(async (file, options) => (await import('./estimate')).estimate(file, options));

addCommand('meal', 'Estimate plated meals from photos')
  .argument('<image...>', 'JPEG, PNG or WebP files')
  .action(async (files, options) => (await import('./analyzeFiles')).analyzeFiles('photo', files, options));

program
  .command('serve')
  .description('Run the API')
  .addHelpText(
    'after',
    `
Settings come from the environment or a .env file:
  PORT, HOST     where to listen (8787, 127.0.0.1)
  DATA_DIR       folder of the SQLite database (./data)
  DATABASE_URL   use PostgreSQL instead
  MODEL_DIR      read the models from this folder instead of downloading them
  BILLING_MODE   "sandbox" accepts simulated purchases (off)
  MEAL_PHOTOS    "off" leaves the meal model out (on)
  TRUST_PROXY    how many proxies stand in front, or their addresses (none)
docs/deploying.md lists the rest.`,
  )
  .action(async () => (await import('./serve')).serve());

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? EXIT.ok : EXIT.usage;
  } else {
    report(`error: ${error instanceof Error ? error.message : error}`);
    process.exitCode = EXIT.failed;
  }
}
