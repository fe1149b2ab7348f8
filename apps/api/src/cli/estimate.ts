import { open } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { findExclusions, isFood, scoreFit, type Dish } from '@menu-calories/core';
import { estimateDish, type MenuItemText } from '@menu-calories/food';
import { z } from 'zod';
import type { Diner } from '../services/diner';
import { parseOrRefuse, Refusal } from '../services/refusal';
import { toDiner, type CommandOptions } from './options';
import { describeDish, STATEMENT_LINES } from './readable';
import { EXIT, printJson, printLines, report } from './terminal';

const MAX_TEXT_LENGTH = 2000;
const SHAPE = 'Each line must be one JSON object, such as {"name": "Pad thai"}.';

const textSchema = z
  .string({ error: 'must be text' })
  .max(MAX_TEXT_LENGTH, `must be at most ${MAX_TEXT_LENGTH} characters`)
  // Colour codes, as in text pasted from a terminal, would hide the word that they touch.
  .overwrite((text) => text.replace(/\p{Cc}\[[\d;]*m/gu, ''));
const optionalTextSchema = textSchema.nullish().transform((text) => text?.trim() || undefined);
const itemSchema = z.object({
  name: textSchema.trim().min(1, 'must not be empty'),
  description: optionalTextSchema,
  section: optionalTextSchema,
});

function parseObject(line: string): object {
  if (/[\0\ufffd]/.test(line)) throw new Refusal('invalid_request', { message: 'Save the file as UTF-8.' });
  try {
    const value: unknown = JSON.parse(line);
    if (value && typeof value === 'object' && !Array.isArray(value)) return value;
  } catch {
    // Refused below, like any other line that is not an object.
  }
  throw new Refusal('invalid_request', { message: SHAPE });
}

/** An ignored description can hide an allergen, so field names are read in any case and unknown ones are named. */
function parseItem(line: string, unknownFields: Set<string>): MenuItemText {
  const fields = Object.entries(parseObject(line)).map(([key, value]) => [key.trim().toLowerCase(), value] as const);
  for (const [key] of fields) {
    if (Object.hasOwn(itemSchema.shape, key) || unknownFields.has(key)) continue;
    unknownFields.add(key);
    report(`Ignoring the field "${key}": only name, description and section are read.`);
  }
  return parseOrRefuse(itemSchema, Object.fromEntries(fields));
}

function toDish(item: MenuItemText, id: string, diner: Diner): Dish {
  const dish = estimateDish(item);
  const fitScore = isFood(dish) ? scoreFit(dish, diner).score : null;
  return { id, ...dish, fitScore, excludedBy: findExclusions(dish, diner.exclusions) };
}

export async function estimate(file: string, options: CommandOptions): Promise<void> {
  const diner = toDiner(options);
  const input = file === '-' ? process.stdin : (await open(file)).createReadStream();
  const unknownFields = new Set<string>();
  let line = 0;
  let inputs = 0;
  let estimated = false;

  for await (const rawText of createInterface({ input, crlfDelay: Infinity })) {
    line += 1;
    const text = rawText.trim();
    if (!text) continue;
    inputs += 1;
    try {
      const dish = toDish(parseItem(text, unknownFields), String(inputs), diner);
      await (options.json ? printJson(dish) : printLines([...describeDish(dish), '']));
      estimated = true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      process.exitCode = EXIT.failed;
      report(`Line ${line}: ${error.message}`);
      if (options.json) await printJson({ line, ...error.failure });
    }
  }
  if (inputs === 0) report('The input is empty.');
  if (estimated && !options.json) await printLines(STATEMENT_LINES);
}
