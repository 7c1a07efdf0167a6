/** A whole number of hundredths of a currency's unit: pence or cents. */
export type Minor = number & { readonly scale?: 'minor' };

/** A whole number of thousandths of a currency's unit. Unit prices need the third decimal. */
export type Mills = number & { readonly scale?: 'mills' };

/** Rounds halves away from zero, as tills do, and never gives negative zero. */
export function roundHalfAway(value: number): number {
  const floatSlack = 1e-7;
  return Math.sign(value) * Math.round(Math.abs(value) + floatSlack) + 0;
}

/** Declares a number to be money. Throws on a fraction, which would be a missed rounding. */
export function minor(value: number): Minor {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`Money must be a whole number of minor units, not ${value}`);
  }
  return value;
}

export const toMinor = (decimal: number): Minor => minor(roundHalfAway(decimal * 100));
export const toMills = (decimal: number): Mills => roundHalfAway(decimal * 1000);
export const fromMinor = (amount: Minor): number => minor(amount) / 100;
export const fromMills = (price: Mills): number => price / 1000;
export const minorToMills = (amount: Minor): Mills => amount * 10;
export const millsToMinor = (price: Mills): Minor => roundHalfAway(price / 10);

/** Quantities are plain numbers with at most three decimals. */
export const toQuantity = (decimal: number): number => roundHalfAway(decimal * 1000) / 1000;

/** What a quantity costs at a unit price, before any discount. */
export const costOf = (quantity: number, unitPrice: Mills): Minor =>
  millsToMinor(quantity * unitPrice);

export function sumOf<T>(items: Iterable<T>, amountOf: (item: T) => Minor): Minor {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return minor(sum);
}

/** Shares an amount in proportion to weights of zero or more. The shares always add up to it. */
export function shareOut(amount: Minor, weights: readonly number[]): Minor[] {
  const whole = weights.reduce((sum, weight) => sum + weight, 0);
  let weighed = 0;
  let given = 0;
  return weights.map((weight, index) => {
    weighed += weight;
    const due = roundHalfAway(
      amount * (whole > 0 ? weighed / whole : (index + 1) / weights.length),
    );
    const share = due - given;
    given = due;
    return share;
  });
}
