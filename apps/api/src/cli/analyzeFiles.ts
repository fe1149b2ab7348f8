import { availableParallelism } from 'node:os';
import { IMAGE_LIMITS, type AnalysisKind, type Failure, type FailureCause } from '@menu-calories/core';
import { readReaderConfig } from '../config/settings';
import { Analyzer } from '../services/analyzer';
import { personalize } from '../services/findings';
import { Refusal } from '../services/refusal';
import { loadImage } from './loadImage';
import { toDiner, type CommandOptions } from './options';
import { describeMeal, describeMenu, STATEMENT_LINES } from './readable';
import { EXIT, printJson, printLines, report } from './terminal';

/** One picture at a time keeps no more workers busy than this, and each holds a copy of the model. */
const MAX_THREADS = 4;

const TIPS: Record<FailureCause, string> = {
  blurred: 'It is blurred: hold the camera still.',
  dark: 'It is too dark: add light.',
  text_too_small: 'The text is too small: move closer.',
  unreadable_script: 'The model cannot read this script.',
  no_dishes: 'It shows no dish.',
  is_menu: 'It shows a menu: use "scan".',
};

const explain = ({ message, cause }: Failure): string => (cause ? `${message} ${TIPS[cause]}` : message);

/** `scan` and `meal`. A picture that fails gets its line like any other, and the rest are still read. */
export async function analyzeFiles(kind: AnalysisKind, files: string[], options: CommandOptions): Promise<void> {
  if (options.pages && files.length > IMAGE_LIMITS.pages) {
    report(`error: a menu may have at most ${IMAGE_LIMITS.pages} pages`);
    process.exitCode = EXIT.usage;
    return;
  }
  const diner = toDiner(options);
  const { modelDir, threads = Math.min(MAX_THREADS, availableParallelism()) } = readReaderConfig();
  const analyzer = new Analyzer({ threads, modelDir, onProgress: report });
  let analyzed = false;
  try {
    await analyzer.load(kind);
    for (const pages of options.pages ? [files] : files.map((file) => [file])) {
      const source = { file: pages[0], ...(options.pages && { pages }) };
      const title = pages.join(', ');
      const started = performance.now();
      const elapsed = () => Math.round(performance.now() - started);
      try {
        const images = await Promise.all(pages.map(loadImage));
        const result = personalize((await analyzer.analyze(kind, images)).findings, diner);
        analyzed = true;
        if (options.json) await printJson({ ...source, status: 'done', ms: elapsed(), ...result });
        else
          await printLines([title, ...('dishes' in result ? describeMenu(result, diner) : describeMeal(result)), '']);
      } catch (error) {
        const { failure } = error instanceof Refusal ? error : new Refusal('server_error', { message: String(error) });
        process.exitCode = EXIT.failed;
        if (!options.json) report(`${title}: ${explain(failure)}`);
        else await printJson({ ...source, ...failure, ms: elapsed(), ...(kind === 'menu' && { dishes: [] }) });
      }
    }
    if (analyzed && !options.json) await printLines(STATEMENT_LINES);
  } finally {
    await analyzer.close();
  }
}
