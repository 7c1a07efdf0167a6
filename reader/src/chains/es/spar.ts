import type { Chain } from '../types';

export const spar: Chain = {
  key: 'spar',
  name: 'Spar',
  country: 'ES',
  names: 'spar, eurospar, spar express',
  proofs: 'spar gran canaria',
};
