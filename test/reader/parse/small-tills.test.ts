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

receipt(
  'grams and pence',
  `
         Hilltop Farm Shop
    06/06/2015 10:30
    Carrots
      650g @ £1.20/kg|£0.78
    Lemons
      3 @ 35p|£1.05
    Eggs Half Doz|£2.40
    Total|£4.23
    Cash|£4.23`,
  {
    total: 4.23,
    lines: ['Carrots: 0.65 kg x 1.2 = 0.78', 'Lemons: 3 x 0.35 = 1.05', 'Eggs Half Doz: 2.4'],
  },
);

receipt(
  'a weight and a price with their labels',
  `
          masymas supermercados
          JUAN FORNES FORNES S.A.
    13/03/21 10:10
    ARROZ BOMBA 1K|2,45
    ALCACHOFA
      Peso: 0,850 Kg  Precio: 2,99 €/Kg|2,54
    TOTAL COMPRA|4,99
    En pesetas|830
    EFECTIVO|5,00
    A DEVOLVER|0,01`,
  { total: 4.99, lines: ['ARROZ BOMBA 1K: 2.45', 'ALCACHOFA: 0.85 kg x 2.99 = 2.54'] },
);

receipt(
  'a tax table straight under the last product',
  `
         SUPERMERCADO COVIRAN
         Mª Carmen Ruiz  NIF 24123456X
    Fra. Simp: T01-004512  08/06/2021 13:15
    UDS  DESCRIPCION        PVP|IMPORTE
    1,000 ACEITE GIRASOL 1L   1,45|1,45
    0,355 CHORIZO CASERO      8,90|3,16
    3,000 BARRA PAN           0,65|1,95
    1,000 BOLSA               0,10|0,10
    BASE    %IVA    CUOTA
    1,88    4,00    0,07
    4,19   10,00    0,42
    0,08   21,00    0,02
    TOTAL:|6,66
    ENTREGADO:|20,00
    CAMBIO:|13,34`,
  {
    total: 6.66,
    lines: [
      'ACEITE GIRASOL 1L: 1.45',
      'CHORIZO CASERO: 0.355 kg x 8.9 = 3.16',
      'BARRA PAN: 3 x 0.65 = 1.95',
      'BOLSA: 0.1',
    ],
  },
);

receipt(
  'a percentage off the whole bill',
  `
           SPICE LOUNGE
        Tel: 01234 567890
    10/03/2018 20:15   COLLECTION
    4 Papadom|2.80
    1 Onion Bhaji|3.25
    1 Ch Tikka Masala|8.50
    1 Lamb Rogan|7.95
    2 Pilau Rice|5.50
    9 Items  Sub Total:|28.00
    Discount 10%:|2.80
    Total:|25.20
    NOT PAID`,
  {
    kind: 'other',
    total: 25.2,
    lines: [
      'Papadom: 4 x 0.7 = 2.8',
      'Onion Bhaji: 3.25',
      'Ch Tikka Masala: 8.5',
      'Lamb Rogan: 7.95',
      'Pilau Rice: 2 x 2.75 = 5.5',
      'Discount 10%: 0 - 2.8 = -2.8',
    ],
  },
);

receipt(
  'a second-unit offer that names no product',
  `
              SUPERCOR
    15/ene/22 13:13
    ACEITE OLIVA V.E.    2 B|9,90
      Precio unitario 4,95
    PAN CHAPATA          1 A|0,99
    SUBTOTAL|10,89
    2ª UNIDAD AL 50%|-2,47
    TOTAL COMPRA|8,42
    EFECTIVO|10,00
    CAMBIO|1,58`,
  { total: 8.42, lines: ['ACEITE OLIVA V.E.: 2 x 4.95 - 2.47 = 7.43', 'PAN CHAPATA: 0.99'] },
);

receipt(
  'a voucher between the total and the card',
  `
            ASDA STORES LTD
            WWW.ASDA.COM
    MILK|£1.65
    3 x £0.89
    BEANS|£2.67
    GRAPES|£2.00
    BAG FOR LIFE|£0.40
    SUB TOTAL:|£6.72
    TOTAL:|£6.72
    ASDA REWARDS VOUCHER|£5.00
    CARD|£1.72
    CHANGE DUE|£0.00
    TOTAL EPS|£1.72
    01/06/25 10:00:00`,
  {
    total: 6.72,
    lines: ['MILK: 1.65', 'BEANS: 3 x 0.89 = 2.67', 'GRAPES: 2', 'BAG FOR LIFE: 0.4'],
  },
);

receipt(
  'one promotion, which is no sum of them',
  `
            AHORRAMAS,S.A.
            CIF A28600278
    05-09-2024 20:10:33 Caja: 3 Tique: 1234
    AGUA ALIPENDE 1,5L
      6 Un x 0,27€/Un   A|1,62€
    FILETE POLLO
      0,540 Kg x 6,99€/Kg   A|3,77€
      Promocion|-0,54€
    PAN BARRA   C|0,62€
    LEJIA LANTA 2L   B|2,05€
    TOTAL    9|7,52€
    TOTAL ENTREGADO EUR.|10,00€
    CAMBIO|2,48€
    GRACIAS POR SU CONFIANZA`,
  {
    total: 7.52,
    lines: [
      'AGUA ALIPENDE 1,5L: 6 x 0.27 = 1.62',
      'FILETE POLLO: 0.54 kg x 6.99 - 0.54 = 3.23',
      'PAN BARRA: 0.62',
      'LEJIA LANTA 2L: 2.05',
    ],
  },
);

receipt(
  'names that start with a number, and no quantities',
  `
              Iceland
          Store 0456 Walsall
          VAT No 849 7544 70
    |£
    ICELAND GARDEN PEAS|1.00
    4 QUARTER POUNDERS|2.00
    2 @ 1.50
    CHICAGO TOWN 2PK|3.00
    10 FISH FINGERS|1.25
    PEPSI MAX 2LTR|2.00 *
    6 BALANCE DUE|9.25
    CASH|10.00
    CHANGE DUE|0.75
    07/07/18 11:30 0456 02 0123 118
    www.iceland.co.uk`,
  {
    total: 9.25,
    lines: [
      'ICELAND GARDEN PEAS: 1',
      '4 QUARTER POUNDERS: 2',
      'CHICAGO TOWN 2PK: 2 x 1.5 = 3',
      '10 FISH FINGERS: 1.25',
      'PEPSI MAX 2LTR: 2',
    ],
  },
);

receipt(
  'a price with no leading zero that touches its sign',
  'ALCAMPO\n3 x,14\nBROCHETA|,42 A\nTOT|,42',
  { total: 0.42, lines: ['BROCHETA: 3 x 0.14 = 0.42'] },
);

receipt('a misread unit', 'TESCO\nSWEDE\n0.500 kg @ £0.90/ kWg|£0.45\nTOTAL|£0.45', {
  total: 0.45,
  lines: ['SWEDE: 0.5 kg x 0.9 = 0.45'],
});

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
