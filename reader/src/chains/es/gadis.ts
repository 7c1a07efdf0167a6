import type { Chain } from '../types';

export const gadis: Chain = {
  key: 'gadis',
  name: 'Gadis',
  country: 'ES',
  names: 'gadis',
  proofs: 'gadisa retail, www.gadis.es',
};
