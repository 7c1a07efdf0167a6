import { z } from 'zod';

import { LIMITS } from '../entities';
import { parseDecimal } from '../money';

/** A number as typed, in either language. A broken rule's message names the rule. */
export const typedDecimal = (maxDecimals: 2 | 3, limit: number) =>
  z.string().transform((typed, context) => {
    const parsed = parseDecimal(typed, maxDecimals);
    if (parsed.ok && Math.abs(parsed.value) <= limit) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.ok ? 'too_large' : parsed.problem });
    return z.NEVER;
  });

export const typedAmount = typedDecimal(2, LIMITS.amount);

export const typedName = z.string().trim().max(LIMITS.nameLength, 'name_long');
