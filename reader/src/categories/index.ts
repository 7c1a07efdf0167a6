import type { CategoryKey } from '@capazo/core/categories';
import type { ReceiptKind } from '@capazo/core/entities';

export type Language = 'en' | 'es';

export function categorise(
  name: string,
  context: { kind: ReceiptKind; language?: Language; heading?: string },
): CategoryKey {
  return context.kind === 'grocery' && /milk|leche/i.test(name) ? 'dairy' : 'other';
}

export function respell(name: string, _language?: Language): string {
  return name;
}
