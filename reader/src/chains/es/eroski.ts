import type { Chain } from '../types';

export const eroski: Chain = {
  key: 'eroski',
  name: 'Eroski',
  country: 'ES',
  names: 'eroski',
  proofs: '48231351, 20033361, cecosa hipermercados, eroski club, eroski.es',
  ownBrand: /EROSKI/,
};
