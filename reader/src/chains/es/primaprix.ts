import type { Chain } from '../types';

export const primaprix: Chain = {
  key: 'primaprix',
  name: 'Primaprix',
  country: 'ES',
  names: 'primaprix',
  proofs: '86977014',
};
