import type { Chain } from '../types';

export const hiperdino: Chain = {
  key: 'hiperdino',
  name: 'HiperDino',
  country: 'ES',
  names: 'hiperdino, superdino',
  proofs: '61742565, dinosol supermercados, los mejores precios de canarias',
  ownBrand: /^HIPERDINO/,
  flag: /\sDto\b[\s\d.,:%€]*$/i,
  wording: { note: 'dto' },
};
