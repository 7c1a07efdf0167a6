import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {
  otherCurrency_one:
    'No se incluye {{count}} ticket en otra moneda ({{others}}). Los totales van en {{currency}}, sin conversión.',
  otherCurrency_other:
    'No se incluyen {{count}} tickets en otra moneda ({{others}}). Los totales van en {{currency}}, sin conversión.',
  switchCurrency: 'Cambiar a {{currency}}',
};
