import { type Pyramid, resample } from '../picture/raster';
import type { Cell, Row } from '../rows/types';
import { ALPHABET, characterScores, printMap } from './models';

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function crop(pyramid: Pyramid, box: Box, width: number, height: number) {
  const columns = Array.from({ length: width }, (_, column) => ({
    x: box.left + ((column + 0.5) * (box.right - box.left)) / width,
    y: box.top,
    dx: 0,
    dy: (box.bottom - box.top) / height,
  }));
  return resample(pyramid, columns, height);
}

async function detect(pyramid: Pyramid): Promise<Box[]> {
  const { width, height } = pyramid[0];
  const scale = Math.sqrt(1e6 / (width * height));
  const [w, h] = [Math.ceil((width * scale) / 32) * 32, Math.ceil((height * scale) / 32) * 32];
  const map = await printMap(
    crop(pyramid, { left: 0, top: 0, right: width, bottom: height }, w, h),
    h,
  );
  const boxes: Box[] = [];
  for (let seed = 0; seed < map.length; seed++) {
    if ((map[seed] ?? 0) < 0.3) continue;
    let [left, right, top, bottom] = [w, 0, h, 0];
    const queue = [seed];
    for (const at of queue) {
      if ((map[at] ?? 0) < 0.3) continue;
      map[at] = 0;
      const [x, y] = [at % w, Math.floor(at / w)];
      [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
      queue.push(at - 1, at + 1, at - w, at + w);
    }
    const pad = (0.75 * queue.length) / 4 / (right - left);
    if (pad < 2) continue;
    boxes.push({
      left: ((left - pad) * width) / w,
      right: ((right + pad) * width) / w,
      top: ((top - pad) * height) / h,
      bottom: ((bottom + pad) * height) / h,
    });
  }
  return boxes;
}

async function recognise(pyramid: Pyramid, box: Box): Promise<Cell> {
  const width = 8 * Math.max(2, Math.round((6 * (box.right - box.left)) / (box.bottom - box.top)));
  const scores = await characterScores(crop(pyramid, box, width, 48));
  let [text, last] = ['', 0];
  for (let at = 0; at < scores.length; at += ALPHABET.length) {
    const step = scores.subarray(at, at + ALPHABET.length);
    const best = step.indexOf(Math.max(...step));
    if (best !== last) text += ALPHABET[best];
    last = best;
  }
  return {
    text: text.trim(),
    left: box.left / pyramid[0].width,
    right: box.right / pyramid[0].width,
  };
}

export async function readRows(pyramid: Pyramid): Promise<Row[]> {
  const boxes = (await detect(pyramid)).sort((a, b) => a.top + a.bottom - b.top - b.bottom);
  const rows: Row[] = [];
  let middle = -Infinity;
  for (const box of boxes) {
    const cell = await recognise(pyramid, box);
    if (!cell.text) continue;
    if (box.top > middle) {
      rows.push({ cells: [], advance: 1, height: 1 });
      middle = (box.top + box.bottom) / 2;
    }
    rows.at(-1)?.cells.push(cell);
  }
  for (const row of rows) row.cells.sort((a, b) => a.left - b.left);
  return rows;
}
