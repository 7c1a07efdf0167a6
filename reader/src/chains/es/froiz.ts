import type { Chain } from '../types';

export const froiz: Chain = {
  key: 'froiz',
  name: 'Froiz',
  country: 'ES',
  names: 'froiz',
  proofs: 'distribuciones froiz, froiz.com',
  flag: /\s(?:0|2|4|5|10|21)(?:[.,]0+)? ?%$|\t(?:4|10|21)(?:[.,]0+)?$/,
  wording: { note: 'ahorro*' },
};
