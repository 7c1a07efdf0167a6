import type { Chain } from '../types';

export const waitrose: Chain = {
  key: 'waitrose',
  name: 'Waitrose',
  country: 'GB',
  names: 'waitrose',
  proofs: 'waitrose.com, mywaitrose, shopping at waitrose',
  hints: 'partner discount, partners',
  ownBrand: /^(V\s+)?(WR|ESS)\s/,
  prefix: { printed: 'WR', misread: /^(?:[UHM]R|[UL]WR|WUR)(?= )/ },
  flag: /^[Vv]\s/,
  detachedOffer: /^\*|\*$/,
};
