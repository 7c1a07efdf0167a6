import type { Chain } from '../types';

export const lidl: Chain = {
  key: 'lidl',
  name: 'Lidl',
  country: 'GB',
  names: 'lidl',
  proofs: '275834273, 350396892, lidl.co.uk, lidl great britain',
  hints: 'lidl plus, lidl vouchers, coupon plus reward',
  flag: /\s(?=(?:\S*\d){3})[0OB8e]\S{6}(?<![gl])$/,
  wording: { discount: 'coupon plus*, lidl plus*' },
};
