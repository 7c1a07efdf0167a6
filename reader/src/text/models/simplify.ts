/**
 * PP-OCR is exported with every training-time scale, shift and activation spelt out as its own
 * pass over memory, and these take longer than the convolutions. Each edit here computes the same
 * function with less work.
 */
import { floatAttribute, type Graph, intAttribute, type Node, type Weights } from './graph';

const [KERNEL, BIAS] = [1, 2];

function rewrite(
  graph: Graph,
  node: Node,
  input: number,
  change: (value: number, index: number) => number,
): void {
  const { values } = graph.weights(node, input);
  for (let at = 0; at < values.length; at++) values[at] = change(values[at] ?? 0, at);
}

const tabulate = (shape: number[], at: (index: number) => number | undefined): Weights => ({
  values: new Float32Array(shape.reduce((a, b) => a * b)).map((_, index) => at(index) ?? 0),
  shape,
});

/** A convolution that mixes each pixel's channels, given how it makes each new channel. */
function pointwise(
  graph: Graph,
  input: Node | string | undefined,
  [outputs, inputs]: [number, number],
  make: (to: number) => { bias?: number; weight: (from: number) => number | undefined },
): Node {
  const kernel = tabulate([outputs, inputs, 1, 1], (index) =>
    make(Math.floor(index / inputs)).weight(index % inputs),
  );
  const bias = tabulate([outputs], (to) => make(to).bias);
  return graph.node('Conv', [input, graph.constant(kernel), graph.constant(bias)]);
}

/** Takes one grey channel in place of three equal ones. */
export function takeGrey(graph: Graph): void {
  const [first] = graph.all('Conv');
  if (!first) return;
  const { values, shape } = graph.weights(first, KERNEL);
  const [outputs = 0, colours = 0, height = 0, width = 0] = shape;
  const area = height * width;
  const grey = tabulate([outputs, 1, height, width], () => 0);
  values.forEach((value, index) => {
    const to = Math.floor(index / (colours * area)) * area + (index % area);
    grey.values[to] = (grey.values[to] ?? 0) + value;
  });
  first.input[KERNEL] = graph.constant(grey);
}

/** conv(x) * scale + shift is a convolution with other weights. */
function foldAfterConvolutions(graph: Graph): void {
  for (const conv of graph.all('Conv')) {
    const affine = graph.after(conv, 'Mul', 'Add');
    const [scale, shift] = affine.map((node) => graph.scalar(node));
    if (scale === undefined || shift === undefined) continue;
    rewrite(graph, conv, KERNEL, (weight) => weight * scale);
    rewrite(graph, conv, BIAS, (bias) => bias * scale + shift);
    graph.replace([conv, ...affine], [conv]);
  }
}

/** x * clip(x + 3, 0, 6) / 6 is x * hardSigmoid(x). */
function fuseHardSwish(graph: Graph): void {
  for (const add of graph.all('Add')) {
    const rest = graph.after(add, 'Clip', 'Mul', 'Div');
    if (rest.length === 0) continue;
    const [x] = add.input;
    const gate = graph.node('HardSigmoid', [x], floatAttribute('alpha', 1 / 6));
    graph.replace([add, ...rest], [gate, graph.node('Mul', [x, gate])]);
  }
}

/** conv(x * scale + shift) is a convolution with other weights too, unless it pads its input. */
function foldBeforeConvolutions(graph: Graph): void {
  for (const multiply of graph.all('Mul')) {
    const [add, conv] = graph.after(multiply, 'Add', 'Conv');
    const [scale, shift] = [graph.scalar(multiply), graph.scalar(add)];
    if (!add || !conv || scale === undefined || shift === undefined) continue;
    const { values, shape } = graph.weights(conv, KERNEL);
    const [outputs = 0, inputs = 0, side] = shape;
    const x = multiply.input[1];
    if (side === 1) {
      const rowSum = (row: number) =>
        values.subarray(row * inputs, (row + 1) * inputs).reduce((a, b) => a + b);
      rewrite(graph, conv, BIAS, (bias, row) => bias + shift * rowSum(row));
      rewrite(graph, conv, KERNEL, (weight) => weight * scale);
      conv.input[0] = x ?? '';
      graph.replace([multiply, add, conv], [conv]);
    } else {
      // As a convolution, the step keeps the runtime's fast channel-blocked layout.
      const kernel = graph.constant(tabulate([outputs, 1, 1, 1], () => scale));
      const bias = graph.constant(tabulate([outputs], () => shift));
      const affine = graph.node('Conv', [x, kernel, bias], intAttribute('group', outputs));
      graph.replace([multiply, add], [affine]);
    }
  }
}

/** x + x * gate is x * (1 + gate), where a gate has only one number for each channel. */
function foldGatedShortcuts(graph: Graph): void {
  for (const gate of graph.all('HardSigmoid')) {
    const [multiply, add] = graph.after(gate, 'Mul', 'Add');
    if (!multiply || !add || add.input[0] !== multiply.input[0]) continue;
    const gain = graph.node('Add', [gate, graph.constant(tabulate([1], () => 1))]);
    graph.replace([multiply, add], [gain, graph.node('Mul', [multiply.input[0], gain])]);
  }
}

export function foldArithmetic(graph: Graph): void {
  foldAfterConvolutions(graph);
  fuseHardSwish(graph);
  foldBeforeConvolutions(graph);
  foldGatedShortcuts(graph);
}

const NORM_EPSILON = 1e-5;
/** Doubling a map makes this many pixels of each one. */
const QUARTERS = 4;

/**
 * The detector ends by doubling its map twice. Each pixel's offspring depend on it alone, so they
 * can be worked out as its channels, by plain convolutions, and put in their places last.
 */
export function enlargeLast(graph: Graph): void {
  const [first] = graph.all('ConvTranspose');
  const operators = ['Add', 'BatchNormalization', 'Relu', 'ConvTranspose', 'Add', 'Sigmoid'];
  const rest = first ? graph.after(first, ...operators) : [];
  const [firstBias, norm, , second, secondBias] = rest;
  if (!first || !firstBias || !norm || !second || !secondBias)
    throw new Error('The detector does not end by doubling its map twice.');

  const valuesOf = (node: Node, input = 1) => graph.weights(node, input).values;
  const [scales, shifts, means, variances] = [1, 2, 3, 4].map((input) => valuesOf(norm, input));
  const [firstKernel, secondKernel] = [valuesOf(first), valuesOf(second)];
  const channels = [...valuesOf(firstBias)].map((bias, at) => {
    const gain = (scales?.[at] ?? 0) / Math.sqrt((variances?.[at] ?? 0) + NORM_EPSILON);
    return { gain, bias: (bias - (means?.[at] ?? 0)) * gain + (shifts?.[at] ?? 0) };
  });
  const channelOf = (quarter: number) => Math.floor(quarter / QUARTERS);
  const [narrow, wide] = [channels.length, channels.length * QUARTERS];

  const doubled = pointwise(graph, first.input[0], [wide, narrow], (to) => ({
    bias: channels[channelOf(to)]?.bias,
    weight: (from) => (firstKernel[from * wide + to] ?? 0) * (channels[channelOf(to)]?.gain ?? 0),
  }));
  const active = graph.node('Relu', [doubled]);
  const redoubled = pointwise(graph, active, [QUARTERS ** 2, wide], (to) => {
    const [row, column] = [to >> 2, to & 3];
    const [outer, inner] = [2 * (row >> 1) + (column >> 1), 2 * (row & 1) + (column & 1)];
    return {
      bias: graph.scalar(secondBias),
      weight: (from) =>
        from % QUARTERS === outer ? secondKernel[channelOf(from) * QUARTERS + inner] : 0,
    };
  });
  const chances = graph.node('Sigmoid', [redoubled]);
  const placed = graph.node('DepthToSpace', [chances], intAttribute('blocksize', 4));
  graph.replace([first, ...rest], [doubled, active, redoubled, chances, placed]);
}

/** Cuts the recogniser's last layer down to these classes, in this order. */
export function keepClasses(graph: Graph, classes: number[]): void {
  const product = graph.all('MatMul').at(-1);
  const [add] = product ? graph.after(product, 'Add') : [];
  if (!product || !add) throw new Error('The recogniser does not end in a dense layer.');
  for (const node of [product, add]) {
    const { values, shape } = graph.weights(node, 1);
    const all = shape.at(-1) ?? 0;
    const kept = tabulate(shape.with(-1, classes.length), (index) => {
      const row = Math.floor(index / classes.length);
      return values[row * all + (classes[index % classes.length] ?? 0)];
    });
    node.input[1] = graph.constant(kept);
  }
}
