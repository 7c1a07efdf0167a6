import { z } from 'zod';

import { LIMITS, type Product, type Size } from '../entities';
import { parseDecimal, toQuantity } from '../money';
import { splitSize } from '../products/size';
import { suppliedSize, type Sighting } from './sightings';

export const PACK_UNITS = ['g', 'kg', 'ml', 'l', 'pt', 'pcs'] as const;
export type PackUnit = (typeof PACK_UNITS)[number];

/** A pack's size as the user types it. An issue's message names the rule that was broken. */
export const packSizeSchema = z
  .object({ amount: z.string(), unit: z.enum(PACK_UNITS) })
  .transform(({ amount, unit }, context): Size => {
    const refuse = (message: string) => {
      context.addIssue({ code: 'custom', path: ['amount'], message });
      return z.NEVER;
    };
    // 1.136 is plainly litres, but in grams it could as well be over a thousand.
    const typed = parseDecimal(amount, unit === 'kg' || unit === 'l' ? 3 : 2);
    if (!typed.ok) return refuse(typed.problem);
    if (typed.value <= 0) return refuse('not_positive');
    if (unit === 'pcs' && !Number.isInteger(typed.value)) return refuse('not_whole');
    if (typed.value > LIMITS.quantity) return refuse('too_large');
    const { size } = splitSize(`${typed.value} ${unit}`);
    return size ?? refuse('invalid');
  });

/** A size as a label would give it: 400 g rather than 0.4 kg. */
export function asPrinted({ amount, unit }: Size): { amount: number; unit: PackUnit } {
  if (unit === 'each') return { amount, unit: 'pcs' };
  if (amount >= 1) return { amount, unit };
  return { amount: toQuantity(amount * 1000), unit: unit === 'kg' ? 'g' : 'ml' };
}

/** Whether the size of a line's pack is the user's to give, since the till printed none. */
export const takesSize = ({ receipt, line }: Sighting): boolean =>
  receipt.kind === 'grocery' && line.unit === 'each' && line.size === null;

/** The product on which to change a line's size: one given before a merge stays where it was. */
export function sizeKeeperId(product: Product, { receipt, line, size }: Sighting): string {
  const isInherited = size !== null && !suppliedSize(product, receipt);
  return isInherited ? (line.productId ?? product.id) : product.id;
}

export const lacksSize = (sighting: Sighting): boolean => takesSize(sighting) && !sighting.size;
