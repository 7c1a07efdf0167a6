import type { Chain } from '../types';

export const aldi: Chain = {
  key: 'aldi',
  name: 'Aldi',
  country: 'GB',
  names: 'aldi',
  proofs: 'aldi stores, aldi.co.uk, aldi everyday amazing',
  hints: "britain's best value supermarket",
  measuresAbove: true,
  flag: /^\S?\d{4,6}(?!\d)/,
};
