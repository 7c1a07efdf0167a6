import { InferenceSession, Tensor } from 'onnxruntime-node';

import { type Patch, WHITE } from '../../picture/patch';

export type Network = (patch: Patch) => Promise<Float32Array>;

const OPTIONS: InferenceSession.SessionOptions = {
  // These networks are too small to keep several threads busy; workers share a photo instead.
  intraOpNumThreads: 1,
  // A plan of memory would be kept for every size of input ever seen.
  enableMemPattern: false,
  logSeverityLevel: 3,
};

/** `range` is how far from zero the network was trained to see black and white. */
export async function start(model: Uint8Array, range = 1): Promise<Network> {
  // The runtime takes no shared memory, so it gets a copy.
  const session = await InferenceSession.create(model.slice(), OPTIONS);

  return async ({ pixels, width, height }) => {
    const input = new Float32Array(pixels.length);
    for (let at = 0; at < input.length; at++)
      input[at] = ((2 * (pixels[at] ?? 0)) / WHITE - 1) * range;
    const outputs = await session.run({ x: new Tensor(input, [1, 1, height, width]) });
    const scores = Object.values(outputs)[0]?.data;
    if (!(scores instanceof Float32Array)) throw new Error('The model gave no scores.');
    return scores;
  };
}
