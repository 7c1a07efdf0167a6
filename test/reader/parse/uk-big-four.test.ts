import { receipt } from './till';

receipt(
  'Tesco, older layout',
  `
               TESCO
    MILLBROOK 0345 0000111
    OAT BISCUITS   *|£1.35
    LIMES
        3 @       £0.31|£0.93
    MANUAL WEIGHT
    PARSNIPS LOOSE
      0.415 kg @   £1.40/ kg|£0.58
    CRUMPETS
    REDUCED PRICE|0.22
    HOUMOUS|£1.30
    HOUMOUS|£1.30
    WHITE WINE     *|£6.25
    THE NEXT ITEM IS CANCELLED
    WHITE WINE     *|-£6.25
    SUB-TOTAL|£5.68
    MULTIBUY SAVINGS
    DIPS 2 FOR £2|-0.60
    BRAND GUARANTEE|-0.11
    TOTAL SAVINGS|-0.71
    TOTAL TO PAY|4.97
    COUPON|£1.00
    TOTAL|£3.97
    CASH|£5.00
    CHANGE DUE|£1.03
    QUALIFYING SPEND|£5.08
    TOTAL UP TO 06/03/17|84
    We checked Asda, Morrisons and Sainsbury's
    7/03/17  9:05  1111 002 2222 3333`,
  {
    chainKey: 'tesco',
    storeName: 'Tesco',
    purchasedAt: '2017-03-07T09:05',
    currency: 'GBP',
    total: 4.97,
    lines: [
      'OAT BISCUITS: 1.35',
      'LIMES: 3 x 0.31 = 0.93',
      'PARSNIPS LOOSE: 0.415 kg x 1.4 = 0.58',
      'CRUMPETS: 0.22 reduced',
      'HOUMOUS: 1.3 - 0.3 = 1',
      'HOUMOUS: 1.3 - 0.3 = 1',
      'BRAND GUARANTEE: 0 - 0.11 = -0.11',
    ],
  },
);

receipt(
  'Tesco, older layout with Clubcard prices and no legible logo',
  `
    MALT LOAF|£1.75
    RED GRAPES|£2.30
    TOTAL|£4.05
    MULTIBUY SAVINGS
    TOTAL SAVINGS|-0.55
    CC Red grapes 50|-0.55
    TOTAL TO PAY|3.50
    Visa SALE|£3.50
          CLUBCARD STATEMENT`,
  {
    chainKey: 'tesco',
    purchasedAt: null,
    total: 3.5,
    lines: ['MALT LOAF: 1.75', 'RED GRAPES: 2.3 - 0.55 = 1.75'],
  },
);

receipt(
  'Tesco, newer layout',
  `
         VAT Number: GB 220 4302 31
    1   Tesco Stonebaked Goat Cheese And|£3.60
        Caramelised Onion Flatbread Sharing
        310g
         Cc £2.95|-£0.65
    2   Fizzwell Cloudy Lemonade|£5.10
        4 X 330ml
          £2.55 each
         Cc Any 2 For £4|-£1.10
    1   Tesco Celeriac Loose|£1.17
          0.365kg @ (£3.20/kg)
    1   Egg And Cress Roll On A Brioche|£2.10
        Base
         Meal Deal|-£0.40
           Subtotal:|£11.97
           Savings:|-£1.75
           Promotions:|-£0.40
           TOTAL:|£9.82
           Card|£9.82
          JOIN CLUBCARD TODAY
    £1.10 Clubcard Prices savings
    19/09/2024 18:42  Store: 1234  Checkout: 005`,
  {
    chainKey: 'tesco',
    purchasedAt: '2024-09-19T18:42',
    total: 9.82,
    lines: [
      'Tesco Stonebaked Goat Cheese And Caramelised Onion Flatbread Sharing 310g: 3.6 - 0.65 = 2.95',
      'Fizzwell Cloudy Lemonade 4 X 330ml: 2 x 2.55 - 1.1 = 4',
      'Tesco Celeriac Loose: 0.365 kg x 3.2 = 1.17',
      'Egg And Cress Roll On A Brioche Base: 2.1 - 0.4 = 1.7',
    ],
  },
);

receipt(
  "Sainsbury's",
  `
         Good food for all of us
         Vat Number : 660 4548 36
    THINK 25 Cashier Confirmed Over 18
    *DRY CIDER 500ML|£2.20
     JS 6 TEACAKES|£1.45
     JS 6 TEACAKES|£1.45
     2 X Nectar Price Saving|-£0.50
     LEEKS LOOSE
      0.640 kg @   £1.15/kg|£0.74
    PRICE REDUCTION
    ORIGINAL PRICE £4.10
     TTD FISH PIE|£2.05
     JS LARD|£0.55
    ITEM CANCELLED
     JS LARD|-£0.55
     5 BALANCE DUE|£7.39
     FALAFEL WRAP|£3.00
     APPLE JUICE|£2.00
     FLAPJACK|£1.00
     SW meal deal|-£2.40
     8 BALANCE DUE|£10.99
       Visa DEBIT|£10.99
       CHANGE|£0.00
    YOUR SAVINGS TODAY:
      PROMOTIONS|-£2.90
    YOUR POINTS ARE WORTH|£14.20
    C   #1111   10:06:41   7OCT2024`,
  {
    chainKey: 'sainsburys',
    storeName: "Sainsbury's",
    purchasedAt: '2024-10-07T10:06',
    total: 10.99,
    lines: [
      'DRY CIDER 500ML: 2.2',
      'JS 6 TEACAKES: 1.45 - 0.25 = 1.2',
      'JS 6 TEACAKES: 1.45 - 0.25 = 1.2',
      'LEEKS LOOSE: 0.64 kg x 1.15 = 0.74',
      'TTD FISH PIE: 2.05 reduced',
      'FALAFEL WRAP: 3 - 1.2 = 1.8',
      'APPLE JUICE: 2 - 0.8 = 1.2',
      'FLAPJACK: 1 - 0.4 = 0.6',
    ],
  },
);

receipt(
  'Asda, with product codes',
  `
         Save money. Live better.
         ASDA STORES LTD
    ST. 01111 OP. 002222 TE. 12 TR. 03333
    CUSTARD       505000011122K|£0.85D
    BLEACH        505000033344|£1.10V
    OATCAKES      505000055566K|£1.60D
    OATCAKES      505000055566K|£1.600
    REDUCED TO CLEAR WAS £3.85
    GAMMON        020000077788|£1.95D
    BAKERY REDUCED  000000000991|£0.30D
    RAZORS        770000099900|£4.00V
    MNFCTRS COUPON|-£1.00
    MULTIBUY SAVINGS
    Oatcakes 2f£2.70 418L|-£0.50
    YOU SAVED|£0.50
                 TOTAL|£9.90
                 CARD|£9.90
             TOTAL EPS|£9.90
    VOIDED BANKCARD TRANSACTION
    APP EFFECTIVE DATE: 01/05/21
          14/08/23    11:20:07`,
  {
    chainKey: 'asda',
    purchasedAt: '2023-08-14T11:20',
    total: 9.9,
    lines: [
      'CUSTARD: 0.85',
      'BLEACH: 1.1',
      'OATCAKES: 1.6 - 0.25 = 1.35',
      'OATCAKES: 1.6 - 0.25 = 1.35',
      'GAMMON: 1.95 reduced',
      'BAKERY REDUCED: 0.3 reduced',
      'RAZORS: 4 - 1 = 3',
    ],
  },
);

receipt(
  'Asda, without codes',
  `
         ASDA STORES LTD
    SQUASH|£1.75
    SQUASH|£1.75
    Squash 2 for £3|-£0.50
    FOIL|£2.00
    Asda Rewards
    Colleague Disc|-£0.50
               TOTAL:|£5.50
       TOTAL SAVINGS:|-£1.00
               TOTAL:|£4.50
          NO. ITEMS SOLD 3
                 CASH|£3.00
                 CARD|£1.50
    TOTAL:|GBP1.50`,
  {
    chainKey: 'asda',
    total: 4.5,
    lines: [
      'SQUASH: 1.75 - 0.25 = 1.5',
      'SQUASH: 1.75 - 0.25 = 1.5',
      'FOIL: 2',
      'Colleague Disc: 0 - 0.5 = -0.5',
    ],
  },
);

receipt(
  'Morrisons, 2009',
  `
         Fresh choice for you
         Vat No : 343475355
    DATE: 21/04/2009 TIME: 08:31
    DESCRIPTION|£
    'M'MINT SAUCE|0.62 D
    'M'DISH BRUSH|0.95 A
    *Kitchen Offer|-0.20
    SWEDE
     0.820kg @ £0.75/kg|0.62 D
    Items Sold:  3   TOTAL|£1.99
                     CASH|£2.00
                   Change|£0.01
    VAT Total|£0.10
         MULTISAVE
         £0.20`,
  {
    chainKey: 'morrisons',
    purchasedAt: '2009-04-21T08:31',
    total: 1.99,
    lines: [
      "'M'MINT SAUCE: 0.62",
      "'M'DISH BRUSH: 0.95 - 0.2 = 0.75",
      'SWEDE: 0.82 kg x 0.75 = 0.62',
    ],
  },
);

receipt(
  'Morrisons, current',
  `
      Wm Morrison Supermarkets Ltd BD3 7DL
    QTY DESCRIPTION|PRICE   AMOUNT  
     1H SAVERS RICE|£0.52    £0.52 F
     2 M PICKLED BEETROOT|£1.10    £2.20 F
     1 M LOOSE TURNIPS
        0.785 Kg X £1.40/Kg|£1.10 F
     1 M PORK PIE
       Reduced Item|£0.79    £0.79 F
     1 7UP FREE|£1.85    £1.85 A
       TOTAL|£6.46  
       Pickles Offer0000000|-£0.40  
       BALANCE DUE|£6.06  
       Card|£6.06  
       More Card Saving|£0.25  
       MULTISAVE|£0.40  
    02/11/2023  16:45:09  00111  012  0345`,
  {
    chainKey: 'morrisons',
    purchasedAt: '2023-11-02T16:45',
    total: 6.06,
    lines: [
      'M SAVERS RICE: 0.52',
      'M PICKLED BEETROOT: 2 x 1.1 - 0.4 = 1.8',
      'M LOOSE TURNIPS: 0.785 kg x 1.4 = 1.1',
      'M PORK PIE: 0.79 reduced',
      '7UP FREE: 1.85',
    ],
  },
);

receipt(
  'Morrisons Daily',
  `
         Morrisons Daily
    Ginger Beer 330ml         2|£1.90
    Salted Peanuts            1|£1.25
    Sub Total|£3.15
    Less Promotion Discount|£0.40
    Total To Pay|£2.75
    Cash|£2.75
    Ginger Beer 2 for £1.50|-£0.40`,
  {
    chainKey: 'morrisons',
    storeName: 'Morrisons',
    total: 2.75,
    lines: ['Ginger Beer 330ml: 2 x 0.95 - 0.4 = 1.5', 'Salted Peanuts: 1.25'],
  },
);
