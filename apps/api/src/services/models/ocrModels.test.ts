import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { PACKAGED_FOLDER } from '../ocr/testing/packagedModels';
import { readAlphabet } from './alphabet';
import { fetchFromHub, HubError, modelCacheDir } from './hub';
import { findOcrModels } from './ocrModels';

const BODY = Buffer.alloc(300_000, 'model');
const sha256 = createHash('sha256').update(BODY).digest('hex');
const hub = {
  detector: { repo: 'maker/det', path: 'inference.onnx', sha256 },
  recogniser: { repo: 'maker/rec', path: 'inference.onnx', sha256 },
  alphabet: { repo: 'maker/rec', path: 'inference.yml' },
};

let server, folder, requests, answer;

beforeEach(async () => {
  requests = [];
  // Like the hub, it sends files from another address.
  answer = (request, response) =>
    request.url === '/blob' ? response.end(BODY) : response.writeHead(302, { location: '/blob' }).end();
  server = createServer((request, response) => {
    requests.push(request.url);
    answer(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  folder = mkdtempSync(join(tmpdir(), 'models-'));
  process.env.XDG_CACHE_HOME = folder;
  process.env.HF_ENDPOINT = `http://127.0.0.1:${server.address().port}/`;
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(folder, { recursive: true });
});

const refuse = (_, response) => response.writeHead(403).end();
const filesIn = (path) => readdirSync(path, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

function writeFiles(files) {
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), text);
  }
}

test('downloads once, with progress, and then starts without a request', async () => {
  const messages = [];
  const first = await findOcrModels(
    { onProgress: (message) => messages.push(message) },
    { hub, packaged: PACKAGED_FOLDER },
  );
  assert.equal(first.source, 'hub');
  assert.deepEqual(readFileSync(first.files.recogniser), BODY);
  assert.equal(requests[0], '/maker/det/resolve/main/inference.onnx');
  assert.ok(messages.includes('Downloading maker/det/inference.onnx: 100%'));

  requests = [];
  assert.deepEqual(await findOcrModels({}, { hub }), first);
  assert.deepEqual(requests, []);
});

test('two starts at once both get the whole file', async () => {
  const paths = await Promise.all([fetchFromHub(hub.detector), fetchFromHub(hub.detector)]);
  for (const path of paths) assert.deepEqual(readFileSync(path), BODY);
  assert.equal(filesIn(folder).length, 1);
});

const half = (response, then) =>
  response.writeHead(200, { 'content-length': BODY.length }).write(BODY.subarray(0, 1000), then);
const faults = {
  'a refusal': [refuse, /answered 403/],
  'another file': [(_, response) => response.end('<html>Sign in to the Wi-Fi</html>'), /its SHA-256 is/],
  'a cut connection': [(_, response) => half(response, () => response.destroy()), /Could not download/],
  'no answer': [() => {}, /silent/, 100],
  'a stall in the middle': [(_, response) => half(response), /silent/, 100],
};
for (const [fault, [handler, message, stallMs]] of Object.entries(faults)) {
  test(`${fault} is reported and leaves no file`, async () => {
    answer = handler;
    await assert.rejects(
      fetchFromHub(hub.detector, { stallMs }),
      (error) => error instanceof HubError && message.test(error.message),
    );
    assert.deepEqual(filesIn(folder), []);
  });
}

test('without the hub, an installed copy says what to do', async () => {
  answer = refuse;
  await assert.rejects(findOcrModels({}, { hub }), /403.*HF_ENDPOINT.*MODEL_DIR/);
});

test('without the hub, a checkout falls back, says so, and asks again only after a day', async () => {
  const serve = answer;
  answer = refuse;
  const messages = [];
  const start = () =>
    findOcrModels({ onProgress: (message) => messages.push(message) }, { hub, packaged: PACKAGED_FOLDER });
  for (const { name, source } of [await start(), await start()])
    assert.deepEqual([name, source], ['PP-OCRv4', 'packaged']);
  assert.equal(requests.length, 1);
  assert.equal(messages.filter((message) => message.includes('packaged PP-OCRv4')).length, 2);

  answer = serve;
  const twoDaysAgo = new Date(Date.now() - 48 * 3600_000);
  utimesSync(join(modelCacheDir(), 'ocr-hub-failed'), twoDaysAgo, twoDaysAgo);
  assert.equal((await start()).source, 'hub');
});

const layouts = {
  "the hub's folders": [
    'PP-OCRv6_small_det_onnx/inference.onnx',
    'PP-OCRv6_small_rec_onnx/inference.onnx',
    'PP-OCRv6_small_rec_onnx/inference.yml',
  ],
  'loose files with a character list': [
    'ch_PP-OCRv5_mobile_det.onnx',
    'ch_PP-OCRv5_rec_mobile_infer.onnx',
    'ppocrv5_dict.txt',
  ],
  'two bare models': ['det.onnx', 'rec.onnx'],
};
for (const [layout, paths] of Object.entries(layouts)) {
  test(`MODEL_DIR may hold ${layout}, beside other models`, async () => {
    writeFiles(Object.fromEntries([...paths, 'cls.onnx', 'meal/precise.onnx'].map((path) => [path, ''])));
    const { source, files } = await findOcrModels({ modelDir: folder });
    assert.equal(source, 'MODEL_DIR');
    assert.deepEqual(
      Object.values(files)
        .filter(Boolean)
        .map((path) => relative(folder, path)),
      paths.map((path) => join(path)),
    );
    assert.deepEqual(requests, []);
  });
}

test('a wrong MODEL_DIR is an error, never a fallback', async () => {
  await assert.rejects(findOcrModels({ modelDir: join(folder, 'missing') }), /not a readable folder/);
  writeFiles({ 'det.onnx': '' });
  await assert.rejects(findOcrModels({ modelDir: folder }), /"rec".*It holds none/);
  writeFiles({ 'a_rec.onnx': '', 'b_rec.onnx': '' });
  await assert.rejects(findOcrModels({ modelDir: folder }), /It holds a_rec.onnx, b_rec.onnx/);
});

test('an alphabet is the same from YAML, a list or metadata', async () => {
  const characters = ['\u3000', "'", '0', '~', '#', 'é', '🛁'];
  writeFiles({
    'inference.yml': `PostProcess:\n  name: CTCLabelDecode\n  character_dict:\n  - \u3000\n  - ''''\n  - '0'\n  - '~'\n  - '#'\n  - é\n  - "\\U0001F6C1"\n`,
    'dict.txt': `${characters.join('\r\n')}\r\n`,
  });
  for (const source of [
    [join(folder, 'inference.yml')],
    [join(folder, 'dict.txt')],
    [undefined, characters.join('\n')],
  ]) {
    assert.deepEqual(await readAlphabet(...source), ['', ...characters, ' ']);
  }
  await assert.rejects(readAlphabet(undefined, undefined), /no alphabet/);
});
