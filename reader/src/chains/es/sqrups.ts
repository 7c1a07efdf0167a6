import type { Chain } from '../types';

export const sqrups: Chain = {
  key: 'sqrups',
  name: 'Sqrups',
  country: 'ES',
  names: 'sqrups',
  proofs: '87152112, retail de impacto',
  offerCode: /^[([][A-Za-z][)\]]|[([][A-Za-z][)\]]$/,
};
