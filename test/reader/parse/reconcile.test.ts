import { describe, expect, it, vi } from 'vitest';

import { isSettled } from '../../../reader/src/parse';
import { linesOn, read, readPhotos, readSheets, rowsOf } from './till';

const shop = (...rows) => ['SPAR', ...rows].join('\n');
const doubted = ({ lines }) => lines.filter((line) => line.uncertain).map((line) => line.rawName);

describe('reconciling', () => {
  it('takes a runner-up that makes the lines add up', async () => {
    const result = await readPhotos(shop('SUET|1.[38]0', 'KALE|0.95', 'TOTAL|2.75'));
    expect(linesOn(result)).toEqual(['SUET: 1.8', 'KALE: 0.95']);
  });

  it('never adjusts a figure that the recogniser did not offer', async () => {
    const result = await readPhotos(shop('SUET|1.[37]0', 'KALE|0.95', 'TOTAL|2.75'));
    expect(linesOn(result)).toEqual(['SUET: 1.3', 'KALE: 0.95']);
    expect(result.total).toBe(2.75);
    expect(doubted(result)).toEqual(['SUET']);
  });

  it('leaves the mismatch showing where two repairs are equally likely', async () => {
    const result = await readPhotos(shop('SUET|1.[38]0', 'KALE|2.[38]0', 'TOTAL|4.10'));
    expect(linesOn(result)).toEqual(['SUET: 1.3', 'KALE: 2.3']);
    expect(doubted(result)).toEqual(['SUET', 'KALE']);
  });

  it('leaves the mismatch showing where so much is blurred that some sum was bound to fit', async () => {
    const blurred = [
      'SUET|1.0[56]',
      'KALE|1.0[68]',
      'FIGS|1.0[38]',
      'LIMES|1.[56]0',
      'PEAS|1.[68]0',
      'RICE|1.[38]0',
    ];
    const sumFor = async (total) =>
      (await readPhotos(shop(...blurred, `TOTAL|${total}`))).lines.reduce(
        (sum, line) => sum + line.lineTotal,
        0,
      );
    expect(await sumFor('8.34')).toBeCloseTo(7.54);
    expect(await sumFor('8.04')).toBeCloseTo(8.04);
  });

  it('makes no repair where the till counted more items than were read', async () => {
    const counting = (items) =>
      readPhotos(shop('SUET|1.[38]0', 'KALE|0.95', 'TOTAL|2.75', `ITEMS SOLD ${items}`));
    expect(linesOn(await counting(2))).toEqual(['SUET: 1.8', 'KALE: 0.95']);
    expect(linesOn(await counting(3))).toEqual(['SUET: 1.3', 'KALE: 0.95']);
  });

  it('never drops a clear product, or takes a subtotal, to make the sum fit', async () => {
    const result = await readPhotos(shop('SUET|1.00', 'KALE|1.00', 'SUBTOTAL|2.00', 'TOTAL|1.00'));
    expect(result.total).toBe(1);
    expect(doubted(result)).toEqual(['SUET', 'KALE']);
  });

  it.each(['  www.example.c 01', 'www.example.org|01', 'Open Sundays.01', 'Lane|01'])(
    'makes no product of %j in the head to find a lost penny',
    async (head) => {
      const result = await readPhotos(shop(head, 'SUET|1.40', 'KALE|0.95', 'TOTAL|2.36'));
      expect(linesOn(result)).toEqual(['SUET: 1.4', 'KALE: 0.95']);
      expect(doubted(result)).not.toEqual([]);
    },
  );

  it('knows a pound sign that was read as a digit, and a lost point', async () => {
    const result = await readPhotos(shop('SUET|21.40', 'KALE|£095', 'FIGS|£2.00', 'TOTAL|£4.35'));
    expect(linesOn(result)).toEqual(['SUET: 1.4', 'KALE: 0.95', 'FIGS: 2']);
  });

  it('checks an amount against its quantity and unit price', async () => {
    const result = await readPhotos(shop('LIMES', '  3 @ 0.31|0.[39]3', 'TOTAL|9.99'));
    expect(linesOn(result)).toEqual(['LIMES: 3 x 0.31 = 0.93']);
  });

  it('knows a saving whose minus sign was lost', async () => {
    const result = await readPhotos(shop('FIGS|2.00', 'Member Saving|0.50', 'TOTAL|1.50'));
    expect(linesOn(result)).toEqual(['FIGS: 2 - 0.5 = 1.5']);
  });

  it.each([
    ['its wording', ['XQ7RL|3.40', 'CARD|3.40']],
    ['its wording and the tender', ['BALARCV DVT|3.40', 'VINR DFBJT|3.40', '02/02/2025 12:00']],
    ['its wording over a card and its slip', ['XQ7RL|3.40', 'CARD|3.40', 'AMOUNT|3.40']],
    ['its amount', ['TOTAL|#?', 'CASH|5.00', 'CHANGE|1.60']],
    ['one of its digits', ['TOTAL|8.40', 'CARD|3.40']],
  ])('finds the total from the payment when %s is misread', async (_, foot) => {
    const result = await readPhotos(shop('SUET|1.40', 'FIGS|2.00', ...foot));
    expect(result.total).toBe(3.4);
    expect(linesOn(result)).toEqual(['SUET: 1.4', 'FIGS: 2']);
  });

  it.each([
    ['a coupon and a card', ['COUPON|0.40', 'VISA|3.00']],
    ['two cards', ['VISA|1.70', 'VISA|1.70']],
    ['three tenders', ['VOUCHER|1.00', 'GIFT CARD|0.40', 'CASH|5.00', 'CHANGE|3.00']],
  ])('finds a lost total from %s', async (_, foot) => {
    const result = await readPhotos(shop('SUET|1.40', 'FIGS|2.00', ...foot));
    expect(result.total).toBe(3.4);
    expect(linesOn(result)).toEqual(['SUET: 1.4', 'FIGS: 2']);
  });

  it('does not repair several lines to fit a tender that differs from the total', async () => {
    const result = await readPhotos(
      shop('SUET|1.[28]0', 'FIGS|2.[01]0', 'TOTAL|3.40', 'VISA|3.90'),
    );
    expect(result.total).toBe(3.4);
    expect(doubted(result)).toEqual(['SUET', 'FIGS']);
  });

  it('takes no garbled coupon for one more saving when the total is lost', async () => {
    const foot = ['MULTIBUY SAVINGS', 'FIGS|-0.50', 'GQUFQN|1.00', 'VISA|1.90'];
    const result = await readPhotos(shop('SUET|1.40', 'FIGS|2.00', ...foot));
    expect(linesOn(result)).toEqual(['SUET: 1.4', 'FIGS: 2 - 0.5 = 1.5']);
    expect(doubted(result)).toEqual(['SUET', 'FIGS']);
  });

  it('takes an unsigned coupon off the bill only where the till does', async () => {
    const rows = ['SUET|1.40', 'FIGS|2.00', 'COUPON|0.40', 'TOTAL|3.00', 'VISA|3.00'];
    expect((await readPhotos(shop(...rows))).total).toBe(3);
    expect((await readPhotos(['TESCO', ...rows].join('\n'))).total).toBe(3.4);
  });

  it.each([
    ['savings', ['TOTAL|3.40', 'Figs Offer|-0.50']],
    ['a charge', ['Subtotal|3.40', 'Service Charge|0.34']],
    ['a product that costs as much as the rest', ['KALE|0.60', 'GAMMON|4.00']],
  ])('gives no total for a paper torn off under %s', async (_, foot) => {
    const rows = ['QUAY MARKET', '02/02/2025 12:00', 'SUET|1.40', 'FIGS|2.00', ...foot];
    expect(await readPhotos(rows.join('\n'))).toMatchObject({ isReceipt: true, total: null });
  });

  it('keeps a product whose amount is illegible, for the user to fill in', async () => {
    const result = await readPhotos(shop('SUET|1.40', 'KALE', 'FIGS|2.00', 'TOTAL|4.35'));
    expect(linesOn(result)).toEqual(['SUET: 1.4', 'KALE: 0', 'FIGS: 2']);
    expect(doubted(result)).toEqual(['KALE']);
  });

  it.each([
    ['down', ['SUET', 'KALE|1.40', 'FIGS|0.95', 'TOTAL|2.00', '|4.35']],
    ['up', ['|1.40', 'SUET|0.95', 'KALE|2.00', 'FIGS|4.35', 'TOTAL']],
  ])('puts back amounts that curled paper has moved a row %s', async (_, rows) => {
    const result = await readPhotos(['     SPAR', '     Tel 0111 222333', ...rows].join('\n'));
    expect(linesOn(result)).toEqual(['SUET: 1.4', 'KALE: 0.95', 'FIGS: 2']);
    expect(result.total).toBe(4.35);
  });

  it('looks again only at a receipt that does not add up', async () => {
    const reread = vi.fn(async (cells) =>
      cells.map((cell) => [cell.text === '1.10' ? { ...cell, text: '1.40' } : cell]),
    );
    await readSheets({ rows: rowsOf(shop('SUET|1.40', 'FIGS|2.00', 'TOTAL|3.40')), reread });
    expect(reread).not.toHaveBeenCalled();

    const rows = rowsOf(shop('SUET|1.10', 'FIGS|2.00', 'TOTAL|3.40'));
    expect(linesOn(await readSheets({ rows, reread }))).toEqual(['SUET: 1.4', 'FIGS: 2']);
  });
});

describe('the limit on lines', () => {
  const basket = (count) => shop(...Array(count).fill('KALE|1.00'), `TOTAL|${count}.00`);

  it('allows 1,000', async () => {
    expect((await read(basket(1000))).lines).toHaveLength(1000);
  });

  it('refuses one more', async () => {
    await expect(read(basket(1001))).rejects.toMatchObject({ code: 'too_many_lines' });
  });
});

describe('isSettled', () => {
  const rows = [
    'MERCADONA, S.A.',
    '02/02/2025 12:00',
    '1 LAUREL|0,75',
    'TOTAL|0,75',
    'TARJETA|0,75',
  ];
  const settled = (lines) => isSettled(rowsOf(lines.join('\n')));

  it('holds once the store, the date and a paid total that adds up are known', () => {
    expect(settled(rows)).toBe(true);
  });

  it.each([0, 1, 2, 4])('does not hold without row %i', (missing) => {
    expect(settled(rows.toSpliced(missing, 1))).toBe(false);
  });
});
