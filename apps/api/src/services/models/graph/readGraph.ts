import { readFile } from 'node:fs/promises';
import { Graph } from './graph';
import { simplify } from './simplify';

/** Reads an ONNX file and simplifies its graph. */
export async function readGraph(path: string): Promise<Graph> {
  const bytes = await readFile(path);
  let graph: Graph;
  try {
    graph = new Graph(bytes);
  } catch (cause) {
    throw new Error(`${path} is not a whole ONNX model. Delete it or replace it, and start again.`, { cause });
  }
  simplify(graph);
  return graph;
}
