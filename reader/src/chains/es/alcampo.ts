import type { Chain } from '../types';

export const alcampo: Chain = {
  key: 'alcampo',
  name: 'Alcampo',
  country: 'ES',
  names: 'alcampo',
  proofs: '28581882, alcampo s.a., alcampo.es',
  hints: 'num. total art. vendidos',
  ownBrand: /\bAUCHAN/,
  measuresAbove: true,
  wording: { due: '*tot' },
};
