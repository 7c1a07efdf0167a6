import {
  blankDraft,
  blankLine,
  checkDraft,
  draftOf,
  draftSchema,
  editLine,
  knownCategory,
  lineFormOf,
  lineFormSchema,
  suggestStores,
  withLine,
} from '@capazo/core/review';
import { newStore } from '@capazo/core/stores';
import { describe, expect, test } from 'vitest';

import { recordsOf } from '../support/receipts';

const {
  receipts: [RECEIPT],
  products,
} = recordsOf({
  at: '2026-03-29T01:30',
  total: 1234.5,
  lines: [
    // The till rounded 1.4985 down.
    [
      'LOOSE PEARS',
      1.998,
      'fruit_veg',
      { quantity: 0.75, unit: 'kg', lineTotal: 1.49, uncertain: true },
    ],
    ['BOTTLE RETURN', -0.25],
    ['COUPON', 0, 'other', { discount: 2, lineTotal: -2 }],
    ['JAM', 2, 'tins_jars', { quantity: -1, discount: -0.5, lineTotal: -1.5 }],
    ['FREE BAG', 0],
  ],
});
const DRAFT = draftOf(RECEIPT, 'Tesco', 'es');
const [PEARS] = DRAFT.lines;

const parse = (line, typed) => lineFormSchema.safeParse({ ...lineFormOf(line, 'es'), ...typed });
const edit = (line, typed) => editLine(line, parse(line, typed).data);

describe('a draft', () => {
  test('left alone, saves what was read', () => {
    expect(DRAFT.total).toBe('1234,50');
    const { storeName, ...reviewed } = checkDraft(DRAFT).reviewed;
    expect(storeName).toBe('Tesco');
    expect(RECEIPT).toMatchObject(reviewed);
  });

  test('comes back from storage unchanged', () => {
    expect(draftSchema.parse(JSON.parse(JSON.stringify(DRAFT)))).toEqual(DRAFT);
  });

  test('needs no store, time or lines', () => {
    const typed = { ...blankDraft('GBP', '2026-03-14'), storeName: '  ', total: '£4,5' };
    expect(checkDraft(typed).reviewed).toMatchObject({
      storeName: null,
      purchasedAt: '2026-03-14',
      total: 450,
    });
  });

  test.each([
    [{ day: null }, { day: 'date_missing' }],
    [{ day: '0026-03-14' }, { day: 'date_invalid' }],
    [{ total: '' }, { total: 'empty' }],
    [{ total: '1,234' }, { total: 'ambiguous' }],
    [{ total: '99999999' }, { total: 'too_large' }],
  ])('with %j is not saved', (change, problems) => {
    expect(checkDraft({ ...DRAFT, ...change })).toMatchObject({ problems, reviewed: null });
  });

  test('takes a line in its own place, at the end, or back where it was', () => {
    const [first, second, third] = DRAFT.lines;
    const renamed = { ...first, name: 'Pears' };
    expect(withLine([first, second], renamed)).toEqual([renamed, second]);
    expect(withLine([first, second], third)).toEqual([first, second, third]);
    expect(withLine([first, third], second, 1)).toEqual([first, second, third]);
  });
});

describe('a line', () => {
  test.each(DRAFT.lines)('$rawName, opened and closed, loses only its doubt', (line) => {
    expect(edit(line, {})).toEqual({ ...line, uncertain: false });
  });

  test('keeps its printed name and total when it is renamed', () => {
    const renamed = edit(PEARS, { name: ' Conference pears ', quantity: '0.750' });
    expect(renamed).toMatchObject({
      rawName: 'LOOSE PEARS',
      name: 'Conference pears',
      lineTotal: 149,
    });
    expect(edit(renamed, { name: 'LOOSE PEARS' }).name).toBeNull();
  });

  test('that was added by hand has no printed name to keep', () => {
    const added = edit(blankLine('a'), { name: 'Mlik', unitPrice: '1' });
    expect(edit(added, { name: 'Milk' })).toMatchObject({ rawName: 'Milk', name: null });
  });

  test.each([
    [{ quantity: '1,5', unitPrice: '2.10' }, [1.5, 2100, 0, 315]],
    [{ quantity: '3', unitPrice: '1,25 €', discount: ',75' }, [3, 1250, 75, 300]],
    [{ quantity: '1', unitPrice: '2', discount: '-0.50' }, [1, 2000, 50, 150]],
    [{ quantity: '35.21', unitPrice: '1.459' }, [35.21, 1459, 0, 5137]],
    [{ type: 'refund', quantity: '2', unitPrice: '3', discount: '1' }, [-2, 3000, -100, -500]],
    [{ type: 'refund', quantity: '-1', unitPrice: '3' }, [-1, 3000, 0, -300]],
    [{ quantity: '1', unitPrice: '-3' }, [-1, 3000, 0, -300]],
    [{ type: 'discount', name: '', quantity: 'x', discount: '5' }, [1, 0, 500, -500]],
  ])('typed as %j has the figures %j', (typed, expected) => {
    const { quantity, unitPrice, discount, lineTotal } = edit(PEARS, typed);
    expect([quantity, unitPrice, discount, lineTotal]).toEqual(expected);
  });

  test.each([
    [{ name: ' ' }, 'name', 'empty'],
    [{ name: 'x'.repeat(121) }, 'name', 'name_long'],
    [{ quantity: '0' }, 'quantity', 'zero'],
    [{ quantity: 'two' }, 'quantity', 'not_a_number'],
    [{ unitPrice: '' }, 'unitPrice', 'empty'],
    [{ discount: '0.005' }, 'discount', 'too_many_decimals'],
    [{ quantity: '9999', unitPrice: '9999' }, 'unitPrice', 'too_large'],
    [{ type: 'discount' }, 'discount', 'empty'],
  ])('typed as %j is refused at %s as %s', (typed, field, message) => {
    expect(parse(PEARS, typed).error.issues).toMatchObject([{ path: [field], message }]);
  });
});

test('a typed name takes the category of the user’s product', () => {
  const catalogue = { product: (id) => products.find((product) => product.id === id) };
  expect(knownCategory('loose pears', catalogue)).toBe('fruit_veg');
  expect(knownCategory('string', catalogue)).toBeUndefined();
});

test.each([
  ['', ['Tesco', 'Sainsbury’s', 'Día']],
  ['SAINS', ['Sainsbury’s']],
  ['di', ['Día', 'Aldi']],
  ['dia', []],
])('typing the store %j suggests %j', (typed, expected) => {
  const stores = ['Tesco', 'Sainsbury’s', 'Día', 'Aldi'].map((name) => newStore(name, null));
  expect(suggestStores(typed, stores).map(({ name }) => name)).toEqual(expected);
});
