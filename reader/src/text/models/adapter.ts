/**
 * PP-OCR learnt mostly from Chinese signs and documents: it has no £, € or Ñ, drops spaces, and
 * confuses a till's narrow M, H and W. Its inner features do tell all these apart, so a small
 * extra layer, trained on invented till print, reads them and corrects its scores.
 */
import { type Graph, intAttribute, intsAttribute, type Node, type Weights } from './graph';

/** A matrix of 16-bit integers in base64, each to be multiplied by `scale`. */
export interface StoredWeights {
  shape: number[];
  scale: number;
  values: string;
}

export type Adapter = Record<'hidden' | 'hiddenBias' | 'output', StoredWeights>;

function restore({ shape, scale, values }: StoredWeights): Weights {
  const integers = new Int16Array(new Uint8Array(Buffer.from(values, 'base64')).buffer);
  return { shape, values: Float32Array.from(integers).map((value) => value * scale) };
}

/**
 * Replaces the recogniser's last step. `end` is given, for each place along the line, the features
 * from before and after its attention layers, and its own scores.
 */
export function replaceEnd(graph: Graph, end: (features: Node, scores?: string) => Node[]): void {
  const softmax = graph.all('Softmax').slice(-1);
  const sources = [graph.all('AveragePool')[0], graph.all('Squeeze').at(-1)?.input[0]];
  const joined = graph.node('Concat', sources, intAttribute('axis', 1));
  const flat = graph.node('Squeeze', [joined], intsAttribute('axes', [2]));
  const features = graph.node('Transpose', [flat], intsAttribute('perm', [0, 2, 1]));
  graph.replace(softmax, [joined, flat, features, ...end(features, softmax[0]?.input[0])]);
}

export function attachAdapter(graph: Graph, adapter: Adapter): void {
  const weights = (name: keyof Adapter) => graph.constant(restore(adapter[name]));
  replaceEnd(graph, (features, scores) => {
    const product = graph.node('MatMul', [features, weights('hidden')]);
    const biased = graph.node('Add', [product, weights('hiddenBias')]);
    const hidden = graph.node('Relu', [biased]);
    const correction = graph.node('MatMul', [hidden, weights('output')]);
    const corrected = graph.node('Add', [scores, correction]);
    const chances = graph.node('Softmax', [corrected], intAttribute('axis', 2));
    return [product, biased, hidden, correction, corrected, chances];
  });
}
