import { create, fromBinary, type MessageInitShape, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  type AttributeProtoSchema,
  type GraphProto,
  type ModelProto,
  ModelProtoSchema,
  type NodeProto,
  NodeProtoSchema,
  type TensorProto,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
} from 'onnx-buf';

export type Node = NodeProto;
type Attribute = MessageInitShape<typeof AttributeProtoSchema>;

export interface Weights {
  values: Float32Array;
  shape: number[];
}

export const floatAttribute = (name: string, f: number): Attribute => ({
  name,
  type: AttributeType.FLOAT,
  f,
});

export const intAttribute = (name: string, i: number): Attribute => ({
  name,
  type: AttributeType.INT,
  i: BigInt(i),
});

export const intsAttribute = (name: string, ints: number[]): Attribute => ({
  name,
  type: AttributeType.INTS,
  ints: ints.map(BigInt),
});

/** An ONNX network, opened for editing. */
export class Graph {
  readonly #model: ModelProto;
  readonly #graph: GraphProto;
  readonly #constants = new Map<string, TensorProto>();
  #names = 0;

  constructor(file: Uint8Array) {
    this.#model = fromBinary(ModelProtoSchema, file);
    if (!this.#model.graph) throw new Error('The model has no graph.');
    this.#graph = this.#model.graph;
    for (const { output, attribute } of this.all('Constant')) {
      if (output[0] && attribute[0]?.t) this.#constants.set(output[0], attribute[0].t);
    }
    this.#graph.node = this.#graph.node.filter((node) => node.opType !== 'Constant');
  }

  /** The nodes of one operator, in the order in which they run. */
  all(operator: string): Node[] {
    return this.#graph.node.filter((node) => node.opType === operator);
  }

  readers(node: Node): Node[] {
    return this.#graph.node.filter(({ input }) => input.includes(node.output[0] ?? ''));
  }

  /** The nodes that follow this one in a line with no branch, if their operators are as given. */
  after(node: Node, ...operators: string[]): Node[] {
    const line: Node[] = [];
    for (const operator of operators) {
      const [next, branch] = this.readers(line.at(-1) ?? node);
      if (next?.opType !== operator || branch) return [];
      line.push(next);
    }
    return line;
  }

  /** A constant input of a node. Changing its values changes the network. */
  weights(node: Node, input: number): Weights {
    const tensor = this.#constants.get(node.input[input] ?? '');
    if (!tensor) throw new Error(`Input ${input} of ${node.name} is not constant.`);
    if (tensor.rawData.byteOffset > 0) tensor.rawData = new Uint8Array(tensor.rawData);
    return { values: new Float32Array(tensor.rawData.buffer), shape: tensor.dims.map(Number) };
  }

  /** The single number that a node adds or multiplies by, if that is what it does. */
  scalar(node: Node | undefined): number | undefined {
    const input = node?.input.findIndex((name) => this.#constants.has(name)) ?? -1;
    if (!node || input < 0) return undefined;
    const { values } = this.weights(node, input);
    return values.length === 1 ? values[0] : undefined;
  }

  /** Stores weights, and gives the name by which a node can take them. */
  constant({ values, shape }: Weights): string {
    const name = this.#newName();
    const rawData = new Uint8Array(values.slice().buffer);
    const tensor = { dataType: DataType.FLOAT, dims: shape.map(BigInt), rawData };
    this.#constants.set(name, create(TensorProtoSchema, tensor));
    return name;
  }

  /** Makes a node, for `replace`. An input is a node's output, or a name. */
  node(opType: string, inputs: (Node | string | undefined)[], ...attribute: Attribute[]): Node {
    const name = this.#newName();
    const input = inputs.map((from) => (typeof from === 'object' ? from.output[0] : from) ?? '');
    return create(NodeProtoSchema, { name, opType, input, output: [name], attribute });
  }

  /** Swaps a run of nodes for another, whose last node takes over the old run's output. */
  replace(old: Node[], fresh: Node[]): void {
    const [lastOld, lastFresh] = [old.at(-1), fresh.at(-1)];
    if (lastOld && lastFresh) lastFresh.output = lastOld.output;
    this.#graph.node = this.#graph.node.flatMap((node) => {
      if (node === lastOld) return fresh;
      return old.includes(node) ? [] : node;
    });
  }

  save(): Uint8Array {
    const used = new Set(this.#graph.node.flatMap((node) => node.input));
    this.#graph.initializer = [...this.#constants]
      .filter(([name]) => used.has(name))
      .map(([name, tensor]) => ({ ...tensor, name }));
    // Edits change the declared shapes. The runtime works them out again.
    this.#graph.valueInfo = [];
    for (const { type } of [...this.#graph.input, ...this.#graph.output]) {
      if (type?.value.case !== 'tensorType') continue;
      for (const dimension of type.value.value.shape?.dim ?? []) {
        dimension.value = { case: undefined };
      }
    }
    return toBinary(ModelProtoSchema, this.#model);
  }

  #newName(): string {
    return `edited.${this.#names++}`;
  }
}
