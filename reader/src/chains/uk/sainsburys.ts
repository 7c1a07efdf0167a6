import type { Chain } from '../types';

export const sainsburys: Chain = {
  key: 'sainsburys',
  name: "Sainsbury's",
  country: 'GB',
  names: "sainsbury's",
  proofs: "660 4548 36, sainsbury's supermarkets, sainsburys.co.uk",
  hints: `nectar, nectar price saving, my nectar summary, smartshop, live well for less,
    helping everyone eat better, good food for all of us`,
  ownBrand: /^\W?(JS|TTD|SSTC|SO)\s/,
};
