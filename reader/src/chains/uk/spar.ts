import type { Chain } from '../types';

export const spar: Chain = {
  key: 'spar',
  name: 'Spar',
  country: 'GB',
  names: 'spar, eurospar',
  proofs: 'spar.co.uk',
};
