import type { Chain } from '../types';

export const supeco: Chain = {
  key: 'supeco',
  name: 'Supeco',
  country: 'ES',
  names: 'supeco',
  proofs: 'supeco maxor, supeco.net',
  hints: 'art. total a pagar',
};
