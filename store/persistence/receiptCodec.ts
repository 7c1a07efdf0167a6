import { receiptSchema, type Line, type Receipt } from '@capazo/core/entities';
import { z } from 'zod';
import { monthOf } from '@capazo/core/time';

/** Lines are most of what is stored. Without their field names they take under half the room. */
const packLine = (line: Line) =>
  [
    line.id,
    line.productId,
    line.rawName,
    line.name,
    line.quantity,
    line.unit,
    line.unitPrice,
    line.discount,
    line.lineTotal,
    line.categoryId,
    line.size,
    Number(line.reduced),
    Number(line.uncertain),
  ] as const;
type PackedLine = ReturnType<typeof packLine>;
const PACKED_LENGTH: PackedLine['length'] = 13;

const unpackLine = (packed: PackedLine): Line => ({
  id: packed[0],
  productId: packed[1],
  rawName: packed[2],
  name: packed[3],
  quantity: packed[4],
  unit: packed[5],
  unitPrice: packed[6],
  discount: packed[7],
  lineTotal: packed[8],
  categoryId: packed[9],
  size: packed[10],
  reduced: packed[11] === 1,
  uncertain: packed[12] === 1,
});

const isPacked = (line: unknown) => Array.isArray(line) && line.length === PACKED_LENGTH;

// Lines were validated on their way in. Checking each field again would slow every start.
const storedReceiptSchema = receiptSchema.extend({
  total: z.int().nullable(),
  lines: z.custom<PackedLine[]>((lines) => Array.isArray(lines) && lines.every(isPacked)),
});

/** Sorts after every month, so what awaits the user is read first. */
const UNCONFIRMED = 'open';
/** Sorts before every month. */
const DELETED = '0';

export const receiptCodec = {
  encode: (receipt: Receipt) => ({ ...receipt, lines: receipt.lines.map(packLine) }),

  decode(stored: unknown): Receipt {
    const receipt = storedReceiptSchema.parse(stored);
    return { ...receipt, lines: receipt.lines.map(unpackLine) };
  },

  groupOf(receipt: Receipt): string {
    if (receipt.deleted) return DELETED;
    if (receipt.state !== 'confirmed') return UNCONFIRMED;
    return monthOf(receipt.purchasedAt ?? receipt.createdAt);
  },
};
