/** Trains the adapter, a network with one hidden layer, by Adam on the CTC loss. */
import { range, shuffler, sum } from 'd3-array';

import type { Adapter, StoredWeights } from '../../reader/src/text/models/adapter';
import { ALPHABET } from '../../reader/src/text/models/alphabet';
import type { Weights as Matrix } from '../../reader/src/text/models/graph';
import { normal, random, reseed } from './chance';
import { ctcGradient } from './ctc';
import type { Example } from './examples';
import { createProduct } from './matrix';

const [FEATURES, HIDDEN, CLASSES] = [600, 256, ALPHABET.length];
const STEP = FEATURES + CLASSES;
const [EPOCHS, BATCH] = [4, 48];
const [RATE, DECAY] = [0.002, 0.1];
/** PP-OCR has seen real print and the adapter has not, so its corrections are not taken in full. */
const TRUST = 0.75;

const [times, transposedTimes, timesTransposed] = await Promise.all([
  createProduct(),
  createProduct('transA'),
  createProduct('transB'),
]);

const zeros = (rows: number, columns: number): Matrix => ({
  values: new Float32Array(rows * columns),
  shape: [rows, columns],
});

const rowsOf = (values: Float32Array, width: number) =>
  range(0, values.length, width).map((at) => values.subarray(at, at + width));

function createParameter(rows: number, columns: number, spread: number) {
  const { values, shape } = zeros(rows, columns);
  const [momentum, energy] = [values.slice(), values.slice()];
  values.set(values.map(() => spread * normal()));

  function descend(gradient: Matrix, rate: number): void {
    for (let at = 0; at < values.length; at++) {
      const slope = gradient.values[at] ?? 0;
      const first = (momentum[at] = 0.9 * (momentum[at] ?? 0) + 0.1 * slope);
      const second = (energy[at] = 0.99 * (energy[at] ?? 0) + 0.01 * slope * slope);
      values[at] =
        (values[at] ?? 0) * (1 - rate * DECAY) - (rate * first) / (Math.sqrt(second) + 1e-6);
    }
  }
  return { values, shape, descend };
}
type Parameter = ReturnType<typeof createParameter>;

/** The shift and gain that give each feature a mean of 0 and a deviation of about 1. */
function measureFeatures(examples: Example[]) {
  const steps = examples.slice(0, 500).flatMap((example) => rowsOf(example.steps, STEP));
  const average = (of: (step: Float32Array) => number | undefined) => sum(steps, of) / steps.length;
  const means = range(FEATURES).map((feature) => average((step) => step[feature]));
  const gains = means.map(
    (mean, feature) =>
      1 / (0.05 + Math.sqrt(average((step) => ((step[feature] ?? 0) - mean) ** 2))),
  );
  return { means, gains };
}
type Scaling = ReturnType<typeof measureFeatures>;

/** The scaled features of each step, followed by a 1 for the bias. */
function toInputs(steps: Float32Array[], { means, gains }: Scaling): Matrix {
  const inputs = zeros(steps.length, FEATURES + 1);
  let to = 0;
  for (const step of steps) {
    for (let at = 0; at < FEATURES; at++) {
      inputs.values[to++] = ((step[at] ?? 0) - (means[at] ?? 0)) * (gains[at] ?? 0);
    }
    inputs.values[to++] = 1;
  }
  return inputs;
}

async function learnFrom(
  batch: Example[],
  scaling: Scaling,
  first: Parameter,
  second: Parameter,
  rate: number,
) {
  const steps = batch.flatMap((example) => rowsOf(example.steps, STEP));
  const inputs = toInputs(steps, scaling);
  const hidden = await times(inputs, first);
  const active = hidden.values;
  for (let at = 0; at < active.length; at++) active[at] = Math.max(0, active[at] ?? 0);

  const scores = await times(hidden, second);
  const rows = rowsOf(scores.values, CLASSES);
  rows.forEach((row, step) =>
    row.set(row.map((score, at) => score + (steps[step]?.[FEATURES + at] ?? 0))),
  );
  const loss = sum(batch, ({ text, steps: { length } }) =>
    ctcGradient(
      rows.splice(0, length / STEP),
      [...text].map((char) => ALPHABET.indexOf(char)),
    ),
  );

  const blame = await timesTransposed(scores, second);
  for (let at = 0; at < active.length; at++) if (active[at] === 0) blame.values[at] = 0;
  second.descend(await transposedTimes(hidden, scores), rate);
  first.descend(await transposedTimes(inputs, blame), rate);
  return loss;
}

function store(values: Float32Array, ...shape: number[]): StoredWeights {
  const scale = values.reduce((most, value) => Math.max(most, Math.abs(value)), 0) / (2 ** 15 - 1);
  const integers = Int16Array.from(values, (value) => Math.round(value / scale));
  return { shape, scale, values: Buffer.from(integers.buffer).toString('base64') };
}

/** Folds the scaling into the first layer, so that the reader can feed it features as they come. */
function toAdapter({ means, gains }: Scaling, first: Matrix, second: Matrix): Adapter {
  const hidden = first.values
    .subarray(0, -HIDDEN)
    .map((weight, at) => weight * (gains[Math.floor(at / HIDDEN)] ?? 0));
  const bias = first.values
    .subarray(-HIDDEN)
    .map(
      (value, unit) => value - sum(means, (mean, at) => mean * (hidden[at * HIDDEN + unit] ?? 0)),
    );
  return {
    hidden: store(hidden, FEATURES, HIDDEN),
    hiddenBias: store(bias, HIDDEN),
    output: store(
      second.values.map((weight) => weight * TRUST),
      HIDDEN,
      CLASSES,
    ),
  };
}

export async function trainAdapter(examples: Example[]): Promise<Adapter> {
  reseed(0);
  const scaling = measureFeatures(examples);
  const first = createParameter(FEATURES + 1, HIDDEN, FEATURES ** -0.5);
  const second = createParameter(HIDDEN, CLASSES, 0);
  for (const epoch of range(EPOCHS)) {
    shuffler(random)(examples);
    let loss = 0;
    for (const at of range(0, examples.length, BATCH)) {
      const rate = RATE * (1 - (epoch + at / examples.length) / EPOCHS);
      loss += await learnFrom(examples.slice(at, at + BATCH), scaling, first, second, rate);
    }
    console.log(
      `Pass ${epoch + 1} of ${EPOCHS}: loss ${(loss / examples.length).toFixed(3)} a line`,
    );
  }
  return toAdapter(scaling, first, second);
}
