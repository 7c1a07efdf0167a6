/** How strips are shown to the recogniser. */
import type { Page } from '../picture/raster';
import { invert, liftShadows, stretch } from '../picture/tone';
import { type Crop, cropStrip, type Framing } from './crop';
import type { Strip } from './strip';

/** PP-OCR was trained on 48 rows. Its layers reduce these to the same three. */
const LINE_HEIGHT = 40;

/** As narrow as print can be squeezed with no loss: the recogniser's time goes by the column. */
export const FIRST_LOOK: Framing = { span: 1.36, margin: 0.3, density: 26.5 };

/** Wider framings, which tend to make different mistakes from the first and from each other. */
export const SECOND_LOOKS: Framing[] = [
  { span: 1.25, margin: 0.5, density: 36 },
  { span: 1.6, margin: 0.6, density: 30 },
];

/** A strip as the recogniser sees it: straight, and black on white. */
export function lookAt(page: Page, strip: Strip, framing: Framing): Crop {
  const crop = cropStrip(page, strip, framing, LINE_HEIGHT);
  if (strip.inverse) invert(crop);
  liftShadows(crop);
  stretch(crop);
  return crop;
}
