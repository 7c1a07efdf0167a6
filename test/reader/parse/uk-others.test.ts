import { receipt } from './till';

receipt(
  'Aldi UK',
  `
            ALDI STORES
    |GBP
    4821 PITTA BREAD|1.66 A
         2 x    0.83
    610777 KIDNEY BEANS|1.66 A
    Subtotal|3.32  
    77123 FOIL 20M|1.49 B
    Merchant ID: **11111
    Goods:  4.81
    Total:  GBP4.81
    T o t a l|4.81  
    4 Items
    Card Sales     GBP|4.81  
    A 00.0% Net    3.32 Vat|0.00  
    *1111 222/033/004/005 09.05.24 13:57`,
  {
    chainKey: 'aldi',
    purchasedAt: '2024-05-09T13:57',
    currency: 'GBP',
    total: 4.81,
    lines: ['PITTA BREAD: 1.66', 'KIDNEY BEANS: 2 x 0.83 = 1.66', 'FOIL 20M: 1.49'],
  },
);

receipt(
  'Lidl GB',
  `
         VAT NO. GB350396892
    |£
    Spring Greens 0089991|0.79 A
    Wholegrain Crackers3 x £0.74|2.22 A
       DISCOUNT 10%|-0.22  
    Mango 00899922 x £0.95|1.90 A
    6 Potato Farls|1.15 A
       Coupon Plus reward|-0.15  
    Rye Roll|0.90 A
       2 x £0.45
    Loose Pears  0089993|1.09 A
      0.835 kg @ £1.30/kg
    TOTAL|7.68  
    CARD|7.68  
    TOTAL DISCOUNT|0.37  
    Date: 12/06/25     Time: 17:12:40
    1111  222222/03   12.06.25  17:10`,
  {
    chainKey: 'lidl',
    purchasedAt: '2025-06-12T17:10',
    currency: 'GBP',
    total: 7.68,
    lines: [
      'Spring Greens: 0.79',
      'Wholegrain Crackers: 3 x 0.74 - 0.22 = 2',
      'Mango: 2 x 0.95 = 1.9',
      '6 Potato Farls: 1.15 - 0.15 = 1',
      'Rye Roll: 2 x 0.45 = 0.9',
      'Loose Pears: 0.835 kg x 1.3 = 1.09',
    ],
  },
);

receipt(
  'Waitrose',
  `
         WAITROSE & PARTNERS
      WR LEEK SOUP|2.60
      WR PEA SOUP|2.60
    V WR TONIC WATER|0.95
      ESS FENNEL
       0.520kg @ £1.75/kg|0.91
      Reduced item:
      WR LEMON TART|1.19
      ** SOUP 2 FOR £4 **|-1.20
      Partner Discount
       WR    £7.05 @20.0%|-1.41
      5 items
      BALANCE DUE|£5.64
      Visa Debit
       ************|£5.64
      ** SOUP 2 FOR £4 **|-1.20
         VAT SUMMARY
      Totals     5.51    0.13|5.64
    08:14 23/01/2024 111 222 3333`,
  {
    chainKey: 'waitrose',
    purchasedAt: '2024-01-23T08:14',
    total: 5.64,
    lines: [
      'WR LEEK SOUP: 2.6 - 0.6 = 2',
      'WR PEA SOUP: 2.6 - 0.6 = 2',
      'WR TONIC WATER: 0.95',
      'ESS FENNEL: 0.52 kg x 1.75 = 0.91',
      'WR LEMON TART: 1.19 reduced',
      'Partner Discount: 0 - 1.41 = -1.41',
    ],
  },
);

receipt(
  'Co-op Group',
  `
    Store: Canal Side
    Qty Item|Price    Total
     1  CP RED PESTO|£1.65    £1.65
     3  CP SPRK WATER|£0.60    £1.80
    BALANCE DUE|£3.45
    CREDIT/DEBIT|£3.45
    By becoming a Co-op Member you could have earned
    £0.07 to spend
    1111  2  3333  28/07/23 07:58:31  4444`,
  {
    chainKey: 'coop',
    storeName: 'Co-op',
    purchasedAt: '2023-07-28T07:58',
    total: 3.45,
    lines: ['CP RED PESTO: 1.65', 'CP SPRK WATER: 3 x 0.6 = 1.8'],
  },
);

receipt(
  'Scotmid',
  `
              Scotmid
    DATE: 03/02/2025      STORE: 41
    TIME: 06:15:02 PM     TILL: 1
    ********** YOUR ITEMS **********
    Tattie Scones
       3 @ £1.12|£3.36
    Vanilla Fudge|£2.00
    Cream Soda|£1.50
    5 Items        Total Sold|£6.86
    *********** SAVINGS ************
    Buy Any 2 Treats|-£0.50
    <Mp> Scones Tattie|-£0.12
    <Mp> Scones Tattie|-£0.12
    <Mp> Scones Tattie|-£0.12
    *********** PAYMENT ************
                   Total|£6.00
               Visadebit|-£6.00`,
  {
    chainKey: 'coop',
    purchasedAt: '2025-02-03T18:15',
    total: 6,
    lines: [
      'Tattie Scones: 3 x 1.12 - 0.36 = 3',
      'Vanilla Fudge: 2',
      'Cream Soda: 1.5',
      'Buy Any 2 Treats: 0 - 0.5 = -0.5',
    ],
  },
);

receipt(
  'Central England Co-op',
  `
      Central England Co-operative
    PR GINGER NUTS|£0.89
       BROWN SAUCE|£1.39
    AMOUNT DUE|£2.28
    CASH|£5.00
    CHANGE|£2.72
    15/10/19 12:03 0111 002`,
  {
    chainKey: 'coop',
    purchasedAt: '2019-10-15T12:03',
    total: 2.28,
    lines: ['GINGER NUTS: 0.89', 'BROWN SAUCE: 1.39'],
  },
);

receipt(
  'M&S',
  `
              EST. 1884
         VAT NO: GB232128892
    00111222 PRAWN LINGUINE|£4.75
    00333444 MOUSSAKA|£4.75
    29055566 6 CHEESE SCONES|£2.60
    00777888 LOOSE SHALLOTS|£0.43<
    Balance before Saving|£12.53
    *Meals 2 for £8*|-£1.50
    Items: 4   Balance to Pay|£11.03
    Card Tendered|£11.03
    Your total saving today is|£1.50
    Last day for a refund or exchange is
              20/04/24
    16/03/24 14:22  1111 222 3333`,
  {
    chainKey: 'marks_spencer',
    storeName: 'M&S',
    purchasedAt: '2024-03-16T14:22',
    total: 11.03,
    lines: [
      'PRAWN LINGUINE: 4.75 - 0.75 = 4',
      'MOUSSAKA: 4.75 - 0.75 = 4',
      '6 CHEESE SCONES: 2.6',
      'LOOSE SHALLOTS: 0.43',
    ],
  },
);

receipt(
  'Iceland',
  `
            FWH Eastgate
    QTY DESCRIPTION|PRICE   AMOUNT
    4   ONION RINGS|£2.00    £8.00
    1   10 FISH CAKES|£3.25    £3.25
    1   CHOC ICES|£1.50    £1.50
    CANCELLED ITEM:
    1   CHOC ICES|£1.50   -£1.50
    Total|£11.25
    DISCOUNTS:
    Mix & Match 4 For £7.00|-£1.00
    BALANCE DUE|£10.25
    TENDERS:
    BONUS CARD|£10.25
    Sold Items: 5
    Your Total Discount|£1.00`,
  {
    chainKey: 'iceland',
    total: 10.25,
    lines: ['ONION RINGS: 4 x 2 - 1 = 7', '10 FISH CAKES: 3.25'],
  },
);

receipt(
  'Boots',
  `
           Boots UK Limited
    05/12/2024|09:48
    Bts Plasters 40s|2.19
    Lip Balm Orig|1.50
    TOTAL TO PAY|3.69
    CARD SALES|3.69
    Total Saving Today|0.50
       ADVANTAGE CARD STATEMENT`,
  {
    chainKey: 'boots',
    kind: 'other',
    purchasedAt: '2024-12-05T09:48',
    total: 3.69,
    lines: ['Bts Plasters 40s: 2.19', 'Lip Balm Orig: 1.5'],
  },
);

receipt(
  'Amazon Fresh',
  `
             amazon fresh
           11/01/2025 19:30
    Sourdough Bloomer|£2.40
    Pale Ale, 440ml|£2.75
       Age check confirmed
    Pre-savings total:|£5.15
    Total savings:|-£0.75
    Purchase total:|£4.40
    Total number of items:|2`,
  {
    chainKey: 'amazon_fresh',
    purchasedAt: '2025-01-11T19:30',
    total: 4.4,
    lines: ['Sourdough Bloomer: 2.4', 'Pale Ale, 440ml: 2.75', 'Total savings: 0 - 0.75 = -0.75'],
  },
);

for (const [name, chainKey] of [
  ['Simply Fresh', 'simply_fresh'],
  ['Spar', 'spar'],
]) {
  receipt(
    name,
    `
             ${name}
      RICE CAKES|£1.09
      Amount to pay|£1.09
      Card|£1.09
      AUTH CODE 000111
      22/02/22 15:01`,
    {
      chainKey,
      storeName: name,
      purchasedAt: '2022-02-22T15:01',
      currency: 'GBP',
      total: 1.09,
      lines: ['RICE CAKES: 1.09'],
    },
  );
}
