import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { makeTempDir, removeDir } from '../testing/databases';
import { LOCAL_MODELS, renderSmallMenu, SMALL_MENU_DISHES } from '../testing/smallMenu';
import { REPOSITORY } from '../testing/startServer';

const node = (args: string[], cwd: string) =>
  promisify(execFile)(process.execPath, args, { cwd, env: { ...process.env, ...LOCAL_MODELS, WORKERS: '1' } });

test('the built package scans a menu from another folder, without the TypeScript loader', async (t) => {
  const folder = await makeTempDir();
  t.after(() => removeDir(folder));
  await writeFile(join(folder, 'menu.jpg'), await renderSmallMenu());
  await node(['scripts/build.mjs'], REPOSITORY);
  const { stdout } = await node([join(REPOSITORY, 'dist/cli.mjs'), 'scan', '--json', 'menu.jpg'], folder);
  assert.deepEqual(
    JSON.parse(stdout).dishes.map(({ name }) => name),
    SMALL_MENU_DISHES,
  );
});
