import { randomUUID } from 'node:crypto';
import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { ModelProto, NodeProto, TensorProto, AttributeProto } = onnxProto.onnx;
const { FLOAT, INT8, INT64 } = TensorProto.DataType;

export type Node = Onnx.NodeProto;

export interface Floats {
  data: Float32Array;
  dims: number[];
}

type Attributes = Record<string, { int: number } | { ints: number[] } | { float: number }>;

/** An ONNX model opened for rewriting. Nodes stay in the order in which they run. */
export class Graph {
  nodes: Node[];
  private readonly model: Onnx.ModelProto;
  private readonly proto: Onnx.IGraphProto;
  private readonly constants = new Map<string, Onnx.ITensorProto>();

  constructor(bytes: Uint8Array) {
    this.model = ModelProto.decode(bytes);
    if (!this.model.graph?.node?.length) throw new Error('it has no graph');
    this.proto = this.model.graph;
    for (const tensor of this.proto.initializer ?? []) this.constants.set(tensor.name ?? '', tensor);
    this.nodes = (this.proto.node as Node[]).filter((node) => {
      const value = node.opType === 'Constant' && attribute(node, 'value')?.t;
      if (value) this.constants.set(node.output[0], value);
      return !value;
    });
  }

  get opset(): number {
    return Number(this.model.opsetImport.find(({ domain }) => !domain || domain === 'ai.onnx')?.version);
  }

  get outputs(): string[] {
    return (this.proto.output ?? []).map(({ name }) => name ?? '');
  }

  /** Branches and loops read outer values without listing them, so such a graph is not safe to rewrite. */
  get hasSubgraphs(): boolean {
    return this.nodes.some((node) => node.attribute.some(({ g, graphs }) => g || graphs?.length));
  }

  setOutputs(types: Record<string, 'FLOAT' | 'INT64'>): void {
    this.proto.output = Object.entries(types).map(([name, type]) => ({
      name,
      type: { tensorType: { elemType: TensorProto.DataType[type] } },
    }));
  }

  /** Lets the input have any height and width. */
  freeInputSize(): void {
    const dim = [{ dimValue: 1 }, { dimValue: 3 }, { dimParam: 'height' }, { dimParam: 'width' }];
    const input = this.proto.input?.find(({ name }) => !this.constants.has(name ?? ''));
    this.proto.input = [{ name: input?.name, type: { tensorType: { elemType: FLOAT, shape: { dim } } } }];
  }

  metadata(key: string): string | undefined {
    return this.model.metadataProps.find((entry) => entry.key === key)?.value ?? undefined;
  }

  /** A copy of a float constant, or nothing if the value is not one. */
  floats(name: string | undefined): Floats | undefined {
    const tensor = this.constants.get(name ?? '');
    if (tensor?.dataType !== FLOAT || tensor.externalData?.length) return undefined;
    const { rawData, floatData, dims } = tensor;
    const data = rawData?.length
      ? new Float32Array(new Uint8Array(rawData).buffer)
      : Float32Array.from(floatData ?? []);
    return { data, dims: (dims ?? []).map(Number) };
  }

  /** The value of a constant that holds one float. */
  scalar(name: string | undefined): number | undefined {
    const single = this.constants.get(name ?? '')?.dims?.every((size) => Number(size) === 1);
    return single ? this.floats(name)?.data[0] : undefined;
  }

  addConstant(data: Float32Array | Int8Array | BigInt64Array, dims: number[] = [data.length]): string {
    const name = this.newName();
    const dataType = data instanceof Float32Array ? FLOAT : data instanceof Int8Array ? INT8 : INT64;
    this.constants.set(name, {
      dims,
      dataType,
      rawData: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
    });
    return name;
  }

  newName(): string {
    return randomUUID();
  }

  producer(value: string): Node | undefined {
    return this.nodes.find((node) => node.output.includes(value));
  }

  consumers(value: string): Node[] {
    return this.nodes.filter((node) => node.input.includes(value));
  }

  /** The node that takes a node's result, if nothing else sees that result. */
  next(node: Node | undefined, opType?: string): Node | undefined {
    if (!node || this.outputs.includes(node.output[0])) return undefined;
    const [first, second] = this.consumers(node.output[0]);
    return first && !second && (opType ?? first.opType) === first.opType ? first : undefined;
  }

  /** Puts `added` where the last of `removed` was. */
  replace(removed: Node[], added: Node[] = []): void {
    this.nodes = this.nodes.flatMap((node) => (node === removed.at(-1) ? added : removed.includes(node) ? [] : node));
  }

  encode(): Uint8Array {
    const used = new Set([...this.nodes.flatMap((node) => node.input), ...this.outputs]);
    const domains = new Set(this.nodes.map(({ domain }) => domain));
    const opsetImport = [...this.model.opsetImport];
    for (const domain of domains) {
      if (domain && !opsetImport.some((opset) => opset.domain === domain)) opsetImport.push({ domain, version: 1 });
    }
    const graph = {
      ...this.proto,
      node: this.nodes,
      input: this.proto.input?.filter(({ name }) => !this.constants.has(name ?? '')),
      initializer: [...this.constants]
        .filter(([name]) => used.has(name))
        .map(([name, tensor]) => ({ ...tensor, name })),
      valueInfo: [],
    };
    // Before version 4, constants had to be listed as inputs too.
    const irVersion = Math.max(4, Number(this.model.irVersion));
    return ModelProto.encode({ ...this.model, irVersion, opsetImport, graph }).finish();
  }
}

export function attribute(node: Node, name: string): Onnx.IAttributeProto | undefined {
  return node.attribute.find((entry) => entry.name === name);
}

export function intsOf(node: Node, name: string): number[] {
  return (attribute(node, name)?.ints ?? []).map(Number);
}

/** `opType` may start with a domain, as in `com.microsoft:Gelu`. */
export function makeNode(
  opType: string,
  input: string[],
  output: string | string[],
  attributes: Attributes = {},
): Node {
  const { AttributeType } = AttributeProto;
  const [name, domain] = opType.split(':').reverse();
  return NodeProto.create({
    opType: name,
    domain,
    input,
    output: [output].flat(),
    attribute: Object.entries(attributes).map(([name, value]) => {
      if ('int' in value) return { name, type: AttributeType.INT, i: value.int };
      if ('ints' in value) return { name, type: AttributeType.INTS, ints: value.ints };
      return { name, type: AttributeType.FLOAT, f: value.float };
    }),
  });
}
