export type ParsedDecimal =
  | { ok: true; value: number }
  | { ok: false; problem: 'empty' | 'not_a_number' | 'too_many_decimals' | 'ambiguous' };

const PLAIN = /^(\d*)(?:[.,'’](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads a number as people type it in either language: `1,5`, `1.5`, `1'5`, `£1,234.50`,
 * `1.234,50 €`, `0,45-`. Where two decimals are the most allowed, `1,234` could be a slip or a
 * thousand, so it is refused as ambiguous.
 */
export function parseDecimal(typed: string, maxDecimals: 2 | 3): ParsedDecimal {
  const bare = typed
    .normalize('NFKC')
    .replace(/[£€$]|eur|gbp/gi, '')
    .replace(/[−–]/g, '-')
    .trim();
  if (bare === '') return { ok: false, problem: 'empty' };

  const digits = bare.replace(/^[-+]|-$/, '').trim();
  const plain = PLAIN.exec(digits);
  const grouped = GROUPED.exec(digits);
  const whole = plain ? plain[1] : grouped?.[1]?.replace(/\D/g, '');
  const fraction = (plain ? plain[2] : grouped?.[3]) ?? '';
  if (!whole && !fraction) return { ok: false, problem: 'not_a_number' };
  if (fraction.length > maxDecimals) {
    return { ok: false, problem: plain && grouped ? 'ambiguous' : 'too_many_decimals' };
  }
  const size = Number(`0${whole}.${fraction}0`);
  return { ok: true, value: bare.includes('-') ? 0 - size : size };
}
