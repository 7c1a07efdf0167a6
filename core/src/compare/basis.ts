import type { Unit } from '../entities';
import { isSameSize, type Sighting } from './sightings';

/** What a price is for: a kilogram, a litre, a piece (`each`), or an `item` of unknown size. */
export type Basis = Unit | 'item';

/** A way to set prices side by side, and which lines it can take in. */
export interface Yardstick {
  basis: Basis;
  fits: (sighting: Sighting) => boolean;
}

/** Items further apart in price than this many times are taken to be different packs. */
const WIDEST_GAP = 2.5;

export const couldBeSamePack = ({ line: a }: Sighting, { line: b }: Sighting): boolean =>
  Math.max(a.unitPrice, b.unitPrice) <= WIDEST_GAP * Math.min(a.unitPrice, b.unitPrice);

export const ownBasis = (sighting: Sighting): Basis => sighting.size?.unit ?? 'item';

/** How many kilograms, litres, pieces or items one of a line's quantity is. */
export const amountIn = (basis: Basis, { size }: Sighting): number =>
  basis === 'item' || !size ? 1 : size.amount;

const perUnit = (unit: Unit): Yardstick => ({
  basis: unit,
  fits: ({ size }) => size?.unit === unit,
});

/**
 * Takes packs of unknown size to be the same pack. Packs of known size join them only while they
 * are all of one size, so that a smaller pack never wins for being smaller.
 */
function perItem(anchor: Sighting, latest: readonly Sighting[]): Yardstick {
  const sizes = latest.flatMap(({ line, size }) => (line.unit === 'each' && size) || []);
  return {
    basis: 'item',
    fits: (sighting) => {
      const { line, size } = sighting;
      const isUsualPack = !size || sizes.every((other) => isSameSize(size, other));
      return line.unit === 'each' && isUsualPack && couldBeSamePack(sighting, anchor);
    },
  };
}

/**
 * The yardstick that takes in the most of the stores' latest prices, which come newest first.
 * Where two take in as many, a measured one wins, and then that of the latest purchase.
 */
export function chooseYardstick(latest: readonly Sighting[]): Yardstick {
  const measured = latest.flatMap(({ size }) => (size ? perUnit(size.unit) : []));
  const guessed = latest.flatMap((sighting) => (sighting.size ? [] : perItem(sighting, latest)));
  let best = { yardstick: perUnit('each'), reach: 0 };
  for (const yardstick of [...measured, ...guessed]) {
    const reach = latest.filter(yardstick.fits).length;
    if (reach === latest.length) return yardstick;
    if (reach > best.reach) best = { yardstick, reach };
  }
  return best.yardstick;
}
