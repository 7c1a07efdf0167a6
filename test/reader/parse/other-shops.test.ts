import { receipt } from './till';

receipt(
  'a corner shop, with a bag, a refund and products that sound like payments',
  `
        Welcome to Patel's Food Mart
        12 Station Road  Tel 01.23.45.67
    CASHEW NUTS|2.49
    TOTAL 0% YOGURT|1.75
    CARD|0.99
    PESTO|1.00
    SHAVING FOAM|1.20
    CARRIER BAG|0.10
    REFUND
    OLIVE BREAD|1.60-
    TOTAL|5.93
    CASH|10.00
    CHANGE|4.07-
    Sat 3rd Aug 2024 5:07 PM`,
  {
    storeName: "Patel's Food Mart",
    chainKey: null,
    purchasedAt: '2024-08-03T17:07',
    currency: 'GBP',
    total: 5.93,
    lines: [
      'CASHEW NUTS: 2.49',
      'TOTAL 0% YOGURT: 1.75',
      'CARD: 0.99',
      'PESTO: 1',
      'SHAVING FOAM: 1.2',
      'CARRIER BAG: 0.1',
      'OLIVE BREAD: -1 x 1.6 = -1.6',
    ],
  },
);

receipt(
  'a receipt for a refund alone',
  `
            TESCO
    KETTLE|-£12.00
    TOTAL|-£12.00
    CASH|-£12.00`,
  { total: -12, lines: ['KETTLE: -1 x 12 = -12'] },
);

receipt(
  'a British restaurant, with extras and a service charge',
  `
          The Copper Kettle
       Table 12      Covers 2
       09/11/2024 20:41
    2 x Mushroom Pie|£27.00
        No gravy|£0.00
    1 x Halloumi Burger|£12.50
        Extra cheese|£1.50
    Subtotal|£41.00
    Service Charge 12.5%|£5.13
    Total|£46.13
    VAT 20%|£6.83`,
  {
    storeName: 'The Copper Kettle',
    kind: 'other',
    purchasedAt: '2024-11-09T20:41',
    total: 46.13,
    lines: [
      'Mushroom Pie: 2 x 13.5 = 27',
      'No gravy: 0',
      'Halloumi Burger: 12.5',
      'Extra cheese: 1.5',
      'Service Charge 12.5%: 5.13',
    ],
  },
);

receipt(
  'a Spanish bar that ends at its subtotal',
  `
           CASA REMEDIOS
       Mesa: 4     Fecha: 01/06/2025
    Concepto          Uds   Precio|Importe
    CAÑA               3     1,80|5,40
    SALMOREJO          1     6,50|6,50
    CROQUETAS               24,00|8,00
    SUBTOTAL|19,90
       10% IVA incluido`,
  {
    kind: 'other',
    purchasedAt: '2025-06-01',
    currency: 'EUR',
    total: 19.9,
    lines: ['CAÑA: 3 x 1.8 = 5.4', 'SALMOREJO: 6.5', 'CROQUETAS: 2 x 4 = 8'],
  },
);

receipt(
  "a supermarket's café",
  `
            Morrisons
    Table Number: 7
    QTY DESCRIPTION|PRICE   AMOUNT
     2 Pot Of Tea|£1.40    £2.80
    BALANCE DUE|£2.80`,
  { chainKey: 'morrisons', kind: 'other', total: 2.8, lines: ['Pot Of Tea: 2 x 1.4 = 2.8'] },
);

receipt(
  'a pharmacy, with the retail price beside what the patient pays',
  `
         FARMACIA DEL PUENTE
         15/01/2025 10:12
    Descripción             PVP|Aportación
    OMEPRAZOL 20MG 28 CAP   2,42|0,97
    SUERO FISIOLOGICO       3,50|3,50
    TOTAL PVP|5,92
    A PAGAR|4,47`,
  {
    storeName: 'FARMACIA DEL PUENTE',
    kind: 'other',
    total: 4.47,
    lines: ['OMEPRAZOL 20MG 28 CAP: 0.97', 'SUERO FISIOLOGICO: 3.5'],
  },
);

receipt(
  'fuel',
  `
          E.S. LOS OLIVOS
          CIF B00000001
    GASOLEO A
       32,15 L x 1,459 €/L|46,91
    TOTAL|46,91
    Base|38,77
    IVA 21%|8,14`,
  { kind: 'other', currency: 'EUR', total: 46.91, lines: ['GASOLEO A: 32.15 l x 1.459 = 46.91'] },
);

receipt(
  'Tesco in Ireland',
  `
           TESCO IRELAND
           www.tesco.ie
    SODA BREAD|EUR1.89
    TOTAL|EUR1.89
    CASH|EUR2.00
    CHANGE DUE|EUR0.11`,
  { chainKey: 'tesco', currency: 'EUR', total: 1.89, lines: ['SODA BREAD: 1.89'] },
);

receipt(
  'Aldi in Australia',
  `
           ALDI STORES
        ABN 00 111 222 333
    51234 Lamingtons|3.49 B
    Total (incl GST)|$3.49  `,
  { chainKey: 'aldi', currency: 'AUD', total: 3.49, lines: ['Lamingtons: 3.49'] },
);

receipt(
  'Germany, with deposits and trailing minus signs',
  `
         Supermarkt Keller GmbH
    APFELSCHORLE|0,79 A
    PFAND|0,25 A
    BREZEL|1,38 B
       2 Stk x 0,69
    Rabatt|0,20-B
    LEERGUT|0,75-A
    SUMME  EUR|1,47  
    BAR|2,00  
    Rückgeld|0,53  
    04.10.2023 08:02`,
  {
    purchasedAt: '2023-10-04T08:02',
    currency: 'EUR',
    total: 1.47,
    lines: [
      'APFELSCHORLE: 0.79',
      'PFAND: 0.25',
      'BREZEL: 2 x 0.69 - 0.2 = 1.18',
      'LEERGUT: -1 x 0.75 = -0.75',
    ],
  },
);

receipt(
  'Italy, with tax rates that look like prices',
  `
         SUPERMERCATO ROSSI
    DESCRIZIONE           IVA|PREZZO
    TARALLI              10,00%|1,49
    STRACCHINO            4,00%|2,30
     Sconto 30.00%        4,00%|-0,69
    TOTALE COMPLESSIVO|3,10
    DI CUI IVA|0,20`,
  { currency: 'EUR', total: 3.1, lines: ['TARALLI: 1.49', 'STRACCHINO: 2.3 - 0.69 = 1.61'] },
);

receipt(
  'France, with an unsigned discount that the footer explains',
  `
         SUPERMARCHÉ DU PORT
         12 juillet 2025 16:05
    RILLETTES|2,65
    CIDRE BRUT|3,10
    Total 2 articles|5,75
    Bon immediat|0,80
    Reste à payer|4,95
    CB|4,95
    CIDRE BRUT|0,80`,
  {
    purchasedAt: '2025-07-12T16:05',
    currency: 'EUR',
    total: 4.95,
    lines: ['RILLETTES: 2.65', 'CIDRE BRUT: 3.1 - 0.8 = 2.3'],
  },
);

receipt(
  'the United States, with tax on top and the month first',
  `
         LAKESIDE SUPERMARKET
         DULUTH, MN 55802
    MAPLE SYRUP|8.99 F
    PAPER TOWELS|4.29 T
    TAX|0.38  
    BAL|13.66  
    03/11/24 02:15 PM`,
  {
    purchasedAt: '2024-03-11T14:15',
    currency: 'USD',
    total: 13.66,
    lines: ['MAPLE SYRUP: 8.99', 'PAPER TOWELS: 4.29', 'TAX: 0.38'],
  },
);

receipt(
  'Singapore, with service and tax after the subtotal',
  `
         Harbour Noodle Restaurant Pte Ltd
    1 Laksa|$10.00
    Subtotal|$10.00
    Service Charge|$1.00
    GST 9%|$0.99
    Total|$11.99`,
  {
    kind: 'other',
    currency: 'SGD',
    total: 11.99,
    lines: ['Laksa: 10', 'Service Charge: 1', 'GST 9%: 0.99'],
  },
);

receipt(
  "a pump's slip, which has fields and no product row",
  `
         RELAIS DU LAC
    Pompe   4    SP98
    Volume|20.00 l
    Prix|€ 1.589/l
    TOT TTC|€ 31.78
    TVA 20.00 %|€ 5.30`,
  { kind: 'other', currency: 'EUR', total: 31.78, lines: ['SP98: 20 l x 1.589 = 31.78'] },
);

receipt(
  'a pub that sums its groups before the total',
  `
         The Drovers Arms
    2 Best Bitter|8.90
    1 Pork Scratchings|1.05
    Product Group Summary
    Wet Sales|8.90
    Bar Snacks|1.05
    Total|£9.95`,
  { kind: 'other', total: 9.95, lines: ['Best Bitter: 2 x 4.45 = 8.9', 'Pork Scratchings: 1.05'] },
);

receipt(
  'India, with no decimals',
  `
         HOTEL LOTUS
         GSTIN 00AAAAA   FSSAI 000
    Item          Qty    Rate|Amount
    Rava Dosa      2     120|240
    Lassi          1      60|60
    Total|300`,
  { kind: 'other', currency: 'INR', total: 300, lines: ['Rava Dosa: 2 x 120 = 240', 'Lassi: 60'] },
);
