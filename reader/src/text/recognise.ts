import type { Page } from '../picture/raster';
import type { Framing } from './crop';
import { decodeSteps } from './decode';
import { lookAt } from './looks';
import { characterChances } from './models';
import type { Phrase, Strip } from './strip';

export async function recognise(page: Page, strip: Strip, framing: Framing): Promise<Phrase> {
  const crop = lookAt(page, strip, framing);
  const steps = await characterChances(crop);
  return {
    ...strip,
    letters: decodeSteps(steps, crop.left, (crop.width * crop.step) / steps.length),
  };
}
