import { describe, expect, it } from 'vitest';

import { readPhotos, receipt } from './till';

receipt(
  'tax rates beside the names',
  `
    FROIZ
    FIDEO FINO 1K|10%
     012345   2   1,15|2,30
    ZANCOS POLLO|10,00
     221890   0,562   6,95|3,91
    *Total:|6,21`,
  {
    chainKey: 'froiz',
    total: 6.21,
    lines: ['FIDEO FINO 1K: 2 x 1.15 = 2.3', 'ZANCOS POLLO: 0.562 kg x 6.95 = 3.91'],
  },
);

receipt(
  'a pack size that equals the quantity',
  `
    SPAR GRAN CANARIA
    DESCRIPCION         CANT.   PVP|IMPORTE
    GOFIO MILLO 1KG     1,00    1,95|1,95
    REFRESCO 2L         2,00    0,62|1,24
    TOTAL|3,19`,
  { total: 3.19, lines: ['GOFIO MILLO 1KG: 1.95', 'REFRESCO 2L: 2 x 0.62 = 1.24'] },
);

receipt(
  'a quantity and price before the name',
  `
    CASH FRESH
    3x 1,24 AJOBLANCO|3,72
    REGAÑAS|0,65
    ALTRAMUCES|1,10
    TOTAL A PAGAR|5,47`,
  { total: 5.47, lines: ['AJOBLANCO: 3 x 1.24 = 3.72', 'REGAÑAS: 0.65', 'ALTRAMUCES: 1.1'] },
);

receipt(
  'an empty column of discounts',
  `
    SUPERMERCADO LA VEGA
    Cant. Descripción     Precio   Dto|Importe
    2,000 MELVA           1,35     0,00|2,70
    0,615 CAQUIS          2,00     0,00|1,23
    TOTAL|3,93`,
  { total: 3.93, lines: ['MELVA: 2 x 1.35 = 2.7', 'CAQUIS: 0.615 kg x 2 = 1.23'] },
);

receipt(
  'a quantity that starts like a heading, and a total that counts the items',
  `
    Quay Convenience
    Barley Sugars|£1.00
    Oatcakes|£1.25
    Rice Noodles
      Qty 2 @ £1.10|£2.20
    Total  4 Item(s)|£4.45`,
  { total: 4.45, lines: ['Barley Sugars: 1', 'Oatcakes: 1.25', 'Rice Noodles: 2 x 1.1 = 2.2'] },
);

receipt(
  'a bill that sums food and drink apart',
  `
    The Olive Branch
    Table 12
    1 Calamari|7.50
    1 Risotto|13.00
    2 Perry|9.90
    Food|20.50
    Drink|9.90
    Total Due|£30.40`,
  { kind: 'other', total: 30.4, lines: ['Calamari: 7.5', 'Risotto: 13', 'Perry: 2 x 4.95 = 9.9'] },
);

describe('the head of a receipt', () => {
  it.each([
    ['SUPERMERCADOS GADIS', '1,40', { chainKey: 'gadis' }],
    ['SUPERMERCADOS RUIZ', '1,40', { chainKey: null }],
    ['RUIZ SUPERMERCADOS', '1,40', { chainKey: null }],
    ['BOOTHS', '£1.40', { chainKey: null, kind: 'grocery' }],
    ['TESCO\nIRELAND', 'EUR1.40', { chainKey: 'tesco', currency: 'EUR' }],
    ['M&S Simply Food', '1.40', { chainKey: 'marks_spencer' }],
    ['LIDL\n|EUR', '1.40', { chainKey: 'lidl', currency: 'EUR' }],
    ['PINE MARKET\n(480) 555-0112', '1.40', { currency: 'USD' }],
    ['PINE MARKET\n12/24/2021', '1.40', { currency: 'USD', purchasedAt: '2021-12-24' }],
  ])('tells the shop and country from %j', async (head, amount, expected) => {
    const text = `${head}\nSUET|${amount}\nTOTAL|${amount}\nVISA|${amount}`;
    expect(await readPhotos(text)).toMatchObject(expected);
  });
});
