import type { Chain } from '../types';

export const morrisons: Chain = {
  key: 'morrisons',
  name: 'Morrisons',
  country: 'GB',
  names: 'morrisons, wm morrison',
  proofs: '343475355, plc bd3 7dl, morrisons.com, morrisons daily',
  hints: 'bd3 7dl, more points, more card, fresh choice for you, since 1899, multisave',
  ownBrand: /^(\d+\s*)?('M'|M (SAVERS|THE BEST))/,
  prefix: { printed: 'M', misread: /^[HN](?=[ '])|^W(?=')/ },
  wording: { savings: 'multisave*', total: 'items sold total', basket: 'less promotion discount' },
};
