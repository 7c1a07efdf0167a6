import type { Chain } from '../types';

export const tesco: Chain = {
  key: 'tesco',
  name: 'Tesco',
  country: 'GB',
  names: 'tesco',
  proofs: '220 4302 31, tescoviews, tesco.com, tesco.ie, tesco stores',
  hints: 'clubcard, clubcard statement, clubcard points, every little helps, brand guarantee',
  ownBrand: /^(\d+\s+)?Tesco\s|^Cc\s/,
  wrapsNames: 'mixed case',
  spreadsOffers: true,
  couponsPay: true,
  flag: /\s[xX¥]$/,
  wording: { discount: 'cc*', basket: 'brand guarantee', note: 'total up to*' },
};
