// Embeds the prompts that embeddings.generated.json lacks, and drops those that are no longer used.
import { writeFile } from 'node:fs/promises';
import { packVector } from '../../src/services/meal/vectors';
import { allPrompts } from '../../src/services/meal/vocabulary';
import shipped from '../../src/services/meal/vocabulary/embeddings.generated.json';
import { openTextEncoder } from './textEncoder';

process.env.ORT_DISABLE_TELEMETRY = '1';

const TARGET = new URL('../../src/services/meal/vocabulary/embeddings.generated.json', import.meta.url);

const embeddings: Record<string, string> = { ...shipped };
const prompts = [...new Set(allPrompts())].sort();
const missing = prompts.filter((prompt) => !(prompt in embeddings));
console.log(`Embedding ${missing.length} of ${prompts.length} prompts.`);
if (missing.length > 0) {
  const embed = await openTextEncoder({ onProgress: console.log });
  for (const prompt of missing) embeddings[prompt] = packVector(await embed(prompt));
}
await writeFile(TARGET, `${JSON.stringify(embeddings, prompts, 1)}\n`);
