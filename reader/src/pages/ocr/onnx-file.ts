import protobuf from "protobufjs";

/** The part of ONNX's schema that PaddleOCR's exports use. What is never looked into stays as bytes. */
const SCHEMA = `
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated bytes opsets = 8; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor weights = 5;
    repeated Port inputs = 11; repeated Port outputs = 12;
  }
  message Port { optional string name = 1; optional bytes type = 2; }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string op = 4; repeated Attribute attributes = 5;
  }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional bytes s = 4; optional Tensor t = 5;
    repeated float floats = 7; repeated int64 ints = 8; optional int32 type = 20;
  }
  message Tensor {
    repeated int64 dims = 1; optional int32 type = 2; optional bytes floats = 4; optional bytes int32s = 5;
    optional bytes int64s = 7; optional string name = 8; optional bytes raw = 9;
  }`;
const Model = protobuf.parse(SCHEMA).root.lookupType("Model");

const FLOAT = 1;
const ATTRIBUTE_TYPES = { f: 1, i: 2, ints: 7 };

interface Tensor {
  name?: string;
  dims: number[];
  type: number;
  raw?: Uint8Array;
  floats?: Uint8Array;
}

interface Attribute {
  name: string;
  type: number;
  f?: number;
  i?: number;
  ints?: number[];
  t?: Tensor;
}

export interface Node {
  op: string;
  inputs: string[];
  outputs: string[];
  attributes: Attribute[];
}

interface Port {
  name: string;
  type?: Uint8Array;
}

/** ONNX's encoding of "a float tensor of any shape". */
const ANY_FLOAT_TENSOR = Uint8Array.of(0x0a, 0x02, 0x08, FLOAT);
/** The same for four dimensions: one picture, three channels, any height and any width. */
const ANY_PICTURE = Buffer.from("0a100801120c0a0208010a0208030a000a00", "hex");

export const attribute = (name: string, kind: keyof typeof ATTRIBUTE_TYPES, value: number | number[]): Attribute => ({
  name,
  type: ATTRIBUTE_TYPES[kind],
  [kind]: value,
});

/** An ONNX model that can be edited in memory. */
export class Network {
  nodes: Node[];
  private readonly model;
  private readonly constants = new Map<string, Tensor>();

  constructor(file: Uint8Array) {
    this.model = Model.toObject(Model.decode(file), { longs: Number, arrays: true }) as {
      graph: { nodes: Node[]; weights: Tensor[]; inputs: Port[]; outputs: Port[] };
    };
    const { nodes, weights } = this.model.graph;
    for (const tensor of weights) this.constants.set(tensor.name!, tensor);
    for (const { op, outputs, attributes } of nodes) {
      if (op === "Constant") this.constants.set(outputs[0]!, attributes[0]!.t!);
    }
    this.nodes = nodes.filter(({ op }) => op !== "Constant");
  }

  /** A copy of the float constant of that name, if there is one. */
  weights(name = "") {
    const tensor = this.constants.get(name);
    const bytes = tensor?.type === FLOAT && (tensor.raw ?? tensor.floats);
    return bytes ? { dims: tensor.dims, values: new Float32Array(new Uint8Array(bytes).buffer) } : undefined;
  }

  addWeights(dims: number[], values: Float32Array) {
    const name = `weights-${this.constants.size}`;
    this.constants.set(name, { dims, type: FLOAT, raw: new Uint8Array(values.buffer) });
    return name;
  }

  readersOf = (node: Node) => this.nodes.filter(({ inputs }) => inputs.includes(node.outputs[0]!));

  replace(old: Node[], fresh: Node[]) {
    this.nodes = this.nodes.flatMap((node) => (node === old[0] ? fresh : old.includes(node) ? [] : [node]));
  }

  /** The edited model, which takes an input of any size and gives what its last node does. */
  encode() {
    const used = new Set(this.nodes.flatMap(({ inputs }) => inputs));
    const graph = {
      ...this.model.graph,
      nodes: this.nodes,
      weights: [...this.constants].filter(([name]) => used.has(name)).map(([name, tensor]) => ({ ...tensor, name })),
      outputs: [{ name: this.nodes.at(-1)!.outputs[0], type: ANY_FLOAT_TENSOR }],
      inputs: [{ name: this.model.graph.inputs[0]!.name, type: ANY_PICTURE }],
    };
    return Model.encode(Model.fromObject({ ...this.model, graph })).finish();
  }
}
