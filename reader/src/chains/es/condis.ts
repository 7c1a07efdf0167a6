import type { Chain } from '../types';

export const condis: Chain = {
  key: 'condis',
  name: 'Condis',
  country: 'ES',
  names: 'condis',
  proofs: '08721177, condis supermercats, www.condis.es',
  ownBrand: /\bCONDIS\b/,
  measuresAbove: true,
};
