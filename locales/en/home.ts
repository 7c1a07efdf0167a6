export const home = {
  greeting: {
    short: 'Hello',
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
    night: 'Good evening',
  },
  month: 'Groceries this month',
  nothingYet: 'No grocery receipts from {{month}} yet',
  more: '{{amount}} more than this time last month',
  less: '{{amount}} less than this time last month',
  breakdown: 'Where it went',
  turnHint: 'Turns the card over',
  streak: 'Day streak',
  scansLeft: 'Scans left today',
  recent: 'Recent receipts',
  seeAll: 'See all',
  empty: {
    title: 'Scan your first receipt',
    hint: 'Take a photo, and Capazo reads every product, price and discount on it.',
  },
};
