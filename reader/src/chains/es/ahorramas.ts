import type { Chain } from '../types';

export const ahorramas: Chain = {
  key: 'ahorramas',
  name: 'Ahorramás',
  country: 'ES',
  names: 'ahorramas',
  proofs: '28600278, ahorramas s.a., ahorramas.com',
  hints: 'gracias por su confianza, total entregado eur',
  ownBrand: /ALIPENDE/,
  flag: /\s[ABC]$/,
};
