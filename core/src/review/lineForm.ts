import { z } from 'zod';

import type { CategoryKey } from '../categories';
import { LIMITS, unitField, type Catalogue } from '../entities';
import {
  formatDecimal,
  fromMills,
  fromMinor,
  toMills,
  toMinor,
  toQuantity,
  type Locale,
} from '../money';
import { canonicalProductId, identifyProduct, newProduct } from '../products';
import { isBasketDiscount, lineName, lineTotalOf, type UnfiledLine } from '../receipts';
import { asTyped } from './draft';
import { typedAmount, typedDecimal, typedName } from './typed';

/** A phone's number pad has no minus sign, so the type of a line gives it its sign. */
export const LINE_TYPES = ['item', 'refund', 'discount'] as const;
type LineType = (typeof LINE_TYPES)[number];

type Figures = Pick<UnfiledLine, 'quantity' | 'unitPrice' | 'discount'>;

export function lineTypeOf(line: Figures): LineType {
  if (isBasketDiscount(line)) return 'discount';
  return line.quantity < 0 || line.unitPrice < 0 ? 'refund' : 'item';
}

const isNotZero = (value: number) => value !== 0;

const typedFields = z.object({
  type: z.enum(LINE_TYPES),
  name: z.string(),
  quantity: z.string(),
  unit: unitField,
  unitPrice: z.string(),
  discount: z.string(),
});
export type LineForm = z.infer<typeof typedFields>;

const product = typedFields.extend({
  type: z.enum(['item', 'refund']),
  name: typedName.min(1, 'empty'),
  quantity: typedDecimal(3, LIMITS.quantity).refine(isNotZero, 'zero'),
  unitPrice: typedDecimal(3, LIMITS.amount),
  discount: z
    .string()
    .transform((typed) => typed.trim() || '0')
    .pipe(typedAmount),
});

const basketDiscount = typedFields.extend({
  type: z.literal('discount'),
  name: typedName,
  discount: typedAmount.refine(isNotZero, 'zero'),
});

const typedLine = z.discriminatedUnion('type', [product, basketDiscount]);

/** A discount is taken off whether or not it is typed with the minus sign that the till prints. */
function figuresOf(typed: z.infer<typeof typedLine>): Figures {
  const discount = Math.abs(typed.discount);
  if (typed.type === 'discount') return { quantity: 1, unitPrice: 0, discount: toMinor(discount) };
  const sign = typed.type === 'refund' || typed.quantity < 0 || typed.unitPrice < 0 ? -1 : 1;
  return {
    quantity: toQuantity(sign * Math.abs(typed.quantity)),
    unitPrice: toMills(Math.abs(typed.unitPrice)),
    discount: toMinor(sign * discount),
  };
}

/** From a line's fields as typed to its figures. */
export const lineFormSchema = z
  .preprocess((form: LineForm) => form, typedLine)
  .transform((typed) => {
    const figures = figuresOf(typed);
    const { name, unit } = typed;
    return { name, unit, ...figures, lineTotal: lineTotalOf(figures) };
  })
  .refine(({ lineTotal }) => Math.abs(fromMinor(lineTotal)) <= LIMITS.amount, {
    path: ['unitPrice'],
    error: 'too_large',
    when: ({ issues }) => issues.length === 0,
  });
export type LineEdit = z.output<typeof lineFormSchema>;

const TYPED_ID = 'typed:';

/** A line that the user added has no printed name to keep. */
export const isTyped = (line: UnfiledLine): boolean => line.id.startsWith(TYPED_ID);

export const blankLine = (uniqueId: string): UnfiledLine => ({
  id: TYPED_ID + uniqueId,
  rawName: '',
  name: null,
  quantity: 1,
  unit: 'each',
  unitPrice: 0,
  discount: 0,
  lineTotal: 0,
  categoryId: 'other',
  reduced: false,
  uncertain: false,
});

export function lineFormOf(line: UnfiledLine, locale: Locale): LineForm {
  const type = lineTypeOf(line);
  const hasNoPrice = line.unitPrice === 0 && (type === 'discount' || lineName(line) === '');
  return {
    type,
    name: lineName(line),
    quantity: formatDecimal(Math.abs(line.quantity), locale),
    unit: line.unit,
    unitPrice: hasNoPrice ? '' : formatDecimal(fromMills(Math.abs(line.unitPrice)), locale, 2),
    discount: line.discount === 0 ? '' : asTyped(Math.abs(line.discount), locale),
  };
}

const FIGURES = ['quantity', 'unitPrice', 'discount'] as const;

const hasSameFigures = (a: Figures, b: Figures) =>
  lineTypeOf(a) === lineTypeOf(b) && FIGURES.every((key) => Math.abs(a[key]) === Math.abs(b[key]));

/**
 * The printed name stays beside the user's wording. The printed line total stays too, unless a
 * figure was changed: tills round weights in ways of their own.
 */
export function editLine(line: UnfiledLine, { name, ...edit }: LineEdit): UnfiledLine {
  return {
    ...line,
    ...(hasSameFigures(line, edit) ? { unit: edit.unit } : edit),
    ...(isTyped(line) ? { rawName: name } : { name: name && name !== line.rawName ? name : null }),
    uncertain: false,
  };
}

/** The category of the user's product of this name, if they have one. */
export function knownCategory(name: string, catalogue: Catalogue): CategoryKey | undefined {
  const { id } = newProduct(identifyProduct(name), 'other');
  return catalogue.product(canonicalProductId(id, catalogue))?.defaultCategoryId;
}
