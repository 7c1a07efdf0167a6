import { replaceEnd } from '../../reader/src/text/models/adapter';
import { fitToInk } from '../../reader/src/text/fit';
import { FIRST_LOOK, lookAt, SECOND_LOOKS } from '../../reader/src/text/looks';
import { intAttribute } from '../../reader/src/text/models/graph';
import { openRecogniser } from '../../reader/src/text/models/prepare';
import { start } from '../../reader/src/text/models/session';
import { photograph } from './camera';
import { between, happens, oneOf, reseed } from './chance';
import { loadFonts } from './fonts';
import { inventStyle } from './printer';
import { inventText } from './wording';

export interface Example {
  text: string;
  /** For each step along the line, PP-OCR's features and then its scores. */
  steps: Float32Array;
}

/** Gives a function that makes the same example whenever it is given the same seed. */
export async function createExampleMaker(): Promise<(seed: number) => Promise<Example>> {
  const fonts = await loadFonts();
  const graph = await openRecogniser();
  replaceEnd(graph, (...both) => [graph.node('Concat', both, intAttribute('axis', 2))]);
  const observe = await start(graph.save());

  return async (seed) => {
    reseed(seed);
    const [text, style] = [inventText(), inventStyle(fonts)];
    const spaced = text.replaceAll(' ', () => (happens(0.06) ? '  ' : ' '));
    const { page, strip } = await photograph(spaced, style, fonts);
    const fitted = fitToInk(page, strip);
    const height = Math.max(fitted.height, strip.height * between(0.85, 1.05));
    const framing = happens(0.85) ? FIRST_LOOK : oneOf(SECOND_LOOKS);
    const crop = lookAt(page, { ...fitted, height, inverse: false }, framing);
    return { text, steps: await observe(crop) };
  };
}
