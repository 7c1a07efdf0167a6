import type { Chain } from '../types';

export const caprabo: Chain = {
  key: 'caprabo',
  name: 'Caprabo',
  country: 'ES',
  names: 'caprabo',
  proofs: '08115032, club caprabo, caprabo s.a., caprabo.com',
  hints: 't.club, article quantitat preu import',
  ownBrand: /\bEROS\b/,
  wording: { basket: 'bescanvi*' },
};
