import type { Chain } from '../types';

export const iceland: Chain = {
  key: 'iceland',
  name: 'Iceland',
  country: 'GB',
  names: 'iceland, food warehouse',
  proofs: 'iceland.co.uk, iceland foods, thefoodwarehouse',
  hints: 'fwh, bonus card, tenders, sold items, your total discount',
};
