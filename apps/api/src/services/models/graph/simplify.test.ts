import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import onnxProto from 'onnx-proto';
import { PACKAGED_FILES } from '../../ocr/testing/packagedModels';
import { openModel } from '../../workers/session';
import { Graph, makeNode } from './graph';
import { quantise } from './quantise';
import { simplify } from './simplify';

const wave = (length, phase = 0) => Float32Array.from({ length }, (_, index) => Math.sin(index * index + phase));

/** The greatest difference between two models' results, as a share of the greatest result. */
async function difference(before, after, dims) {
  const input = wave(dims.reduce((a, b) => a * b));
  const [[a], [b]] = [
    await (await openModel(before)).run(input, dims),
    await (await openModel(after)).run(input, dims),
  ];
  assert.deepEqual(b.dims, a.dims);
  const greatest = (values) => values.reduce((max, value) => Math.max(max, Math.abs(value)), 1e-6);
  return greatest(a.data.map((value, index) => value - b.data[index])) / greatest(a.data);
}

/** A model made of named layers. `reuse` also adds one layer's result to the output, so that it must survive. */
function build(layers, channels, reuse) {
  const value = (name) => ({ name, type: { tensorType: { elemType: 1 } } });
  const shell = { node: [makeNode('Identity', ['x'], 'start')], input: [value('x')], output: [value('y')] };
  const graph = new Graph(
    onnxProto.onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 11 }], graph: shell }).finish(),
  );
  const add = (type, inputs, attributes) => {
    graph.nodes.push(makeNode(type, inputs, `v${graph.nodes.length}`, attributes));
    return graph.nodes.at(-1).output[0];
  };
  const scalar = (number) => graph.addConstant(Float32Array.of(number), []);
  const tensor = (...dims) =>
    graph.addConstant(
      wave(
        dims.reduce((a, b) => a * b),
        graph.nodes.length,
      ),
      dims,
    );
  const positive = () => graph.addConstant(wave(channels).map((number) => number + 2));
  const kinds = {
    pointwise: (x) => add('Conv', [x, tensor(channels, channels, 1, 1)]),
    padded: (x) =>
      add('Conv', [x, tensor(channels, 1, 3, 3), tensor(channels)], {
        group: { int: channels },
        pads: { ints: [1, 1, 1, 1] },
      }),
    scale: (x) => add('Mul', [scalar(0.7), x]),
    shift: (x) => add('Add', [x, scalar(0.4)]),
    divide: (x) => add('Div', [x, scalar(3)]),
    channelShift: (x) => add('Add', [x, tensor(1, channels, 1, 1)]),
    columnShift: (x) => add('Add', [x, tensor(channels)]),
    normalise: (x) => add('BatchNormalization', [x, tensor(channels), tensor(channels), tensor(channels), positive()]),
    identity: (x) => add('Identity', [x]),
    centre: (x) => add('Sub', [x, add('ReduceMean', [x], { axes: { ints: [2, 3] } })]),
    hardSwish: (x) =>
      add('Div', [add('Mul', [x, add('Clip', [add('Add', [x, scalar(3)]), scalar(0), scalar(6)])]), scalar(6)]),
    nearlyHardSwish: (x) =>
      add('Div', [add('Mul', [x, add('Clip', [add('Add', [x, scalar(3)]), scalar(0), scalar(3)])]), scalar(6)]),
    gelu: (x) =>
      add('Mul', [
        add('Mul', [x, add('Add', [add('Erf', [add('Div', [x, scalar(Math.SQRT2)])]), scalar(1)])]),
        scalar(0.5),
      ]),
  };
  let last = 'start';
  for (const layer of layers) last = kinds[layer](last);
  const reused = reuse === undefined ? scalar(0) : graph.nodes[reuse % graph.nodes.length].output[0];
  graph.nodes.push(makeNode('Sub', [last, reused], 'difference'), makeNode('Sum', ['difference', 'x'], 'y'));
  return graph.encode();
}

function rewritten(bytes, ...passes) {
  const graph = new Graph(bytes);
  for (const pass of passes) pass(graph);
  return graph;
}

test('simplifying never changes what a graph computes', async () => {
  const others =
    'scale shift divide channelShift columnShift normalise identity centre hardSwish nearlyHardSwish gelu'.split(' ');
  const layer = fc.oneof(
    fc.constantFrom('pointwise', 'padded'),
    fc.constantFrom(...others),
    fc.constantFrom(...others),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(layer, { minLength: 3, maxLength: 9 }),
      fc.option(fc.nat(), { nil: undefined }),
      async (layers, reuse) => {
        const original = build(layers, 4, reuse);
        return (await difference(original, rewritten(original, simplify).encode(), [1, 4, 4, 4])) < 1e-3;
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('a real recogniser gives the same result with far fewer nodes', async () => {
  const original = readFileSync(PACKAGED_FILES.recogniser);
  const graph = rewritten(original, simplify);
  assert.ok(graph.nodes.length < 0.7 * new Graph(original).nodes.length);
  assert.ok((await difference(original, graph.encode(), [1, 3, 48, 96])) < 1e-3);
});

test('8-bit products stay close, and share one change of layout', async () => {
  const original = build(['pointwise', 'gelu', 'pointwise'], 128);
  const graph = rewritten(original, simplify, quantise);
  const count = (type) => graph.nodes.filter(({ opType }) => opType === type).length;
  assert.deepEqual([count('Conv'), count('Transpose')], [0, 2]);
  assert.ok((await difference(original, graph.encode(), [1, 128, 3, 5])) < 0.03);
});
