import onnxProto, { type onnx as Onnx } from 'onnx-proto';
import { makeNode, type Floats, type Node } from '../../models/graph/graph';

const { ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT8, INT64 } = TensorProto.DataType;

export type Precision = 'float32' | 'int8';

export const INPUT = 'input';
/** Processors without VNNI add pairs of products in 16 bits, which overflows if weights use all 8 of theirs. */
const WEIGHT_LIMIT = 64;

/** Writes an ONNX graph of one input and one output. Each method returns the name of the value that it adds. */
export class GraphBuilder {
  private readonly nodes: Node[] = [];
  private readonly constants: Onnx.ITensorProto[] = [];

  constant({ data, dims }: { data: Float32Array | Int8Array; dims: number[] }): string {
    const name = `constant${this.constants.length}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.constants.push({ name, dims, dataType: data instanceof Float32Array ? FLOAT : INT8, rawData });
    return name;
  }

  node(opType: string, inputs: string[], attributes?: Parameters<typeof makeNode>[3]): string {
    const output = `${opType}${this.nodes.length}`;
    this.nodes.push(makeNode(opType, inputs, output, attributes));
    return output;
  }

  integers(input: string): string {
    return this.node('Cast', [input], { to: { int: INT64 } });
  }

  /** `input × weightᵀ + bias`, where `weight` has a row for each output, as PyTorch stores it. */
  linear(input: string, weight: Floats, bias: Floats, precision: Precision): string {
    const [outputs] = weight.dims;
    const inputs = weight.data.length / outputs;
    if (precision === 'float32') {
      const columns = this.node('Transpose', [this.constant({ data: weight.data, dims: [outputs, inputs] })]);
      return this.node('Add', [this.node('MatMul', [input, columns]), this.constant(bias)]);
    }
    const { levels, scales } = quantiseColumns(weight.data, outputs);
    const operands = [
      this.constant({ data: levels, dims: [inputs, outputs] }),
      this.constant({ data: scales, dims: [outputs] }),
    ];
    const { scaled, peaks } = this.scaleRows(input);
    const product = this.node('com.microsoft:DynamicQuantizeMatMul', [scaled, ...operands]);
    return this.node('Add', [this.node('Mul', [product, peaks]), this.constant(bias)]);
  }

  /** The runtime rounds a whole input on one scale, and a few tokens are so large that the rest would round to zero. */
  private scaleRows(input: string): { scaled: string; peaks: string } {
    const largest = this.node('ReduceMax', [this.node('Abs', [input])], { axes: { ints: [-1] } });
    const peaks = this.node('Add', [largest, this.constant({ data: Float32Array.of(1e-9), dims: [] })]);
    return { scaled: this.node('Div', [input, peaks]), peaks };
  }

  encode(output: string): Uint8Array {
    const floats = (name: string): Onnx.IValueInfoProto => ({ name, type: { tensorType: { elemType: FLOAT } } });
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 17 }, { domain: 'com.microsoft', version: 1 }],
      graph: { node: this.nodes, initializer: this.constants, input: [floats(INPUT)], output: [floats(output)] },
    }).finish();
  }
}

/** Turns each row into a column of whole numbers with a scale of its own. */
function quantiseColumns(rows: Float32Array, count: number): { levels: Int8Array; scales: Float32Array } {
  const length = rows.length / count;
  const levels = new Int8Array(rows.length);
  const scales = new Float32Array(count);
  for (let column = 0; column < count; column++) {
    const row = rows.subarray(column * length, (column + 1) * length);
    let largest = 1e-12;
    for (let index = 0; index < length; index++) largest = Math.max(largest, Math.abs(row[index]));
    const scale = (scales[column] = largest / WEIGHT_LIMIT);
    for (let index = 0; index < length; index++) levels[index * count + column] = Math.round(row[index] / scale);
  }
  return { levels, scales };
}
