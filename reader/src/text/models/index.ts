/** The two networks. Only this folder knows which weights they are and how they are fed. */
import { workerData } from 'piscina';

import type { Patch } from '../../picture/patch';
import { ALPHABET } from './alphabet';
import type { Models } from './prepare';
import { type Network, start } from './session';

/** The detector was trained on shades scaled by ImageNet's mean and deviation. */
const DETECTOR_RANGE = 2.2;
const NEGLIGIBLE = 0.005;

const models = workerData as Models;
let detector: Promise<Network> | undefined;
let recogniser: Promise<Network> | undefined;

/** For each pixel, the chance that it lies along the middle of a line of print. */
export async function printChances(patch: Patch): Promise<Float32Array> {
  detector ??= start(models.detector, DETECTOR_RANGE);
  return (await detector)(patch);
}

/** The chance of each character at one place along a line. */
export type Step = Map<string, number>;

/** What the recogniser sees at evenly spaced places along a line of print. */
export async function characterChances(line: Patch): Promise<Step[]> {
  recogniser ??= start(models.recogniser);
  const chances = await (await recogniser)(line);
  return Array.from({ length: chances.length / ALPHABET.length }, (_, place) => {
    const step: Step = new Map();
    ALPHABET.forEach((char, index) => {
      const chance = chances[place * ALPHABET.length + index] ?? 0;
      if (chance > NEGLIGIBLE) step.set(char, chance);
    });
    return step;
  });
}
