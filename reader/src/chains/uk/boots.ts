import type { Chain } from '../types';

export const boots: Chain = {
  key: 'boots',
  name: 'Boots',
  country: 'GB',
  kind: 'other',
  names: 'boots',
  proofs: 'boots uk limited, boots.com, advantage card statement',
  hints: 'advantage card, total saving today',
  wording: { note: '*pts*' },
};
