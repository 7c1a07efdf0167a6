import type { Chain } from '../types';

export const marksSpencer: Chain = {
  key: 'marks_spencer',
  name: 'M&S',
  country: 'GB',
  names: 'marks & spencer, marks and spencer, m&s, m&s food, m&s simply food, m&s foodhall',
  proofs: '232128892, marksandspencer, join sparks today',
  hints: 'est. 1884, sparks, balance before saving, card tendered, balance to pay',
  flag: /^\d{7,8}/,
};
