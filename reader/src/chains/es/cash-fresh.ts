import type { Chain } from '../types';

export const cashFresh: Chain = {
  key: 'cash_fresh',
  name: 'Cash Fresh',
  country: 'ES',
  names: 'cash fresh',
  proofs: 'cashfresh.es',
};
