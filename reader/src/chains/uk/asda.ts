import type { Chain } from '../types';

export const asda: Chain = {
  key: 'asda',
  name: 'Asda',
  country: 'GB',
  names: 'asda',
  proofs: 'asda stores ltd, asda.com, tellasda, 362 0127 92',
  hints: `save money live better, saving you money every day, asda rewards, total eps,
    mnfctrs coupon`,
  ownBrand: /\d{12}\s£\d+\.\d\d[DV]$/,
  wording: {
    discount: 'mnfctrs coupon',
    basket: 'asda rewards*',
    tender: 'total eps, asda rewards voucher',
    note: 'voided bankcard*',
  },
};
