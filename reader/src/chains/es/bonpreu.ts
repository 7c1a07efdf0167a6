import type { Chain } from '../types';

export const bonpreu: Chain = {
  key: 'bonpreu',
  name: 'Bonpreu',
  country: 'ES',
  names: 'bonpreu, esclat',
  proofs: '08665838, bonpreuesclat, bon preu s.a.u.',
  hints: 'euros acumulats, euros bescanviats, saldo targeta client',
  ownBrand: /BONPREU/,
  wording: { discount: 'prom*', basket: 'regal, eur regal, *bescanviats' },
};
