import { createLogger } from '../config/logger';
import { readServerConfig } from '../config/settings';
import { runServer } from '../server';
import { EXIT, report } from './terminal';

export async function serve(): Promise<void> {
  const config = readServerConfig();
  const stop = new AbortController();
  await runServer({
    config,
    logger: createLogger(config.logLevel),
    onProgress: report,
    stop: stop.signal,
    onListening(url) {
      // Until now, and the second time, a signal ends the process at once.
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
      if (config.sandboxBilling) report('Sandbox billing is on: purchases are simulated, and any caller can get Plus.');
      report(`Listening on ${url}`);
    },
  });
  // The meal model may still be downloading.
  process.exit(EXIT.ok);
}
