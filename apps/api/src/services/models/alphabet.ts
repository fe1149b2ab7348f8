import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { z } from 'zod';

const settingsSchema = z.object({ PostProcess: z.object({ character_dict: z.array(z.string()).nonempty() }) });

/** A recogniser's classes in order: "" for CTC's blank, its characters, then the space. */
export async function readAlphabet(path: string | undefined, metadata: string | undefined): Promise<string[]> {
  const text = path ? await readFile(path, 'utf8') : metadata;
  if (!text) throw new Error('The recogniser has no alphabet. Put its inference.yml or its dict.txt beside it.');
  if (!path?.endsWith('.yml')) return ['', ...text.replace(/\r?\n$/, '').split(/\r?\n/), ' '];

  // The failsafe schema keeps characters such as 0 and ~ as text.
  const settings = settingsSchema.safeParse(parse(text, { schema: 'failsafe' }));
  if (!settings.success) throw new Error(`${path} has no PostProcess.character_dict, so it is not a recogniser's.`);
  return ['', ...settings.data.PostProcess.character_dict, ' '];
}
