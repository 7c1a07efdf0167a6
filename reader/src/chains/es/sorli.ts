import type { Chain } from '../types';

export const sorli: Chain = {
  key: 'sorli',
  name: 'Sorli',
  country: 'ES',
  names: 'sorli',
  proofs: 'sorli discau, sorli.com',
};
