import type { Chain } from '../types';

export const aldi: Chain = {
  key: 'aldi',
  name: 'Aldi',
  country: 'ES',
  names: 'aldi',
  proofs: 'aldi supermercados, www.aldi.es',
  measuresAbove: true,
};
