import type { Chain } from '../types';

export const lidl: Chain = {
  key: 'lidl',
  name: 'Lidl',
  country: 'ES',
  names: 'lidl',
  proofs: '60195278, lidl supermercados, www.lidl.es',
  hints: 'lidl plus, p neto pvp',
  wording: { discount: '*lidl plus*, desc*' },
};
