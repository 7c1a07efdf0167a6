import { NOT_A_RECEIPT } from '@capazo/core/extraction';
import { describe, expect, it } from 'vitest';

import { readPhotos } from './till';

const NOT_RECEIPTS = {
  'a picture with no text': '',
  'a menu': `
    THE OLD MILL
    STARTERS
    Leek Soup|£5.95
    Whitebait|£6.50
    MAINS
    Steak Pie|£13.95
    Nut Roast|£12.50
    Prices include VAT. A 10% service charge is added`,
  'a board of prices': `
    ESPRESSO|2.20
    FLAT WHITE|2.90
    MOCHA|3.10
    TEA|1.80
    SCONE|2.50`,
  'a Spanish bar list': `
    BAR PEPE   Tel. 900 000 000
    CAÑA|1,50 €
    VINO|2,00 €
    BRAVAS|4,50 €
    CALAMARES|8,00 €
    IVA incluido`,
  'a shelf label': `
    TESCO
    Tesco Orange Squash 1.5L
    Clubcard Price|£1.25
    £0.83 per litre
    Offer ends 12/05/25`,
  'a leaflet': `
    LIDL
    Ofertas válidas del 03/03/2025 al 09/03/2025
    Fresón|1,99
    Merluza|6,49
    Aceite de girasol|1,39
    Detergente|4,79
    www.lidl.es`,
  'a nutrition table': `
    Nutrition|per 100g
    Energy|312 kcal
    Total Fat|12.50
    Saturates|4.25
    Total Carbohydrate|40.10
    Protein|7.30
    Salt|0.85`,
  'a shopping list that adds up': `
    Shopping list
    eggs|2.00
    flour|1.00
    jam|1.50
    Total|4.50`,
  'a coupon from the till': `
    Sainsbury's
    £3.00 off
    when you spend|£30.00
    on your next shop
    Valid until 30/06/2025
    Hand this coupon to the cashier
    10:15:02 16JUN2025`,
  'a Spanish coupon': `
    CARREFOUR
    CHEQUE AHORRO
    Importe|4,20 €
    Válido hasta 31/12/2025
    Presenta este cupón en tu próxima compra`,
  'a coupon with the head and stamp of a receipt': `
    Carrefour
    CIF A-28425270
    2,50 €
    en SUAVIZANTES
    Entregue en caja con su tarjeta
    12/05/25 10:11:12`,
  'a shelf of labels with unit prices': `
    COMPOTE POMME|1,27 €
    3,18 €/kg
    COMPOTE POIRE|1,53 €
    3,83 €/kg
    COMPOTE FRAISE|1,62 €
    4,05 €/kg
    COMPOTE COING|1,84 €`,
  'a poster of offers': `
    ALDI
    SWEDE|£0.29
    QUINCE|£0.49
    DAMSONS|£0.59
    KOHLRABI|£0.69`,
  'a card slip alone': `
    FRUTERIA LOLA
    AID: A0000000041010
    CONTACTLESS
    12/03/2024 10:31
    VENTA|12,40 EUR`,
  'a ledger that adds up': `
    Description     Date|Amount
    Market     03/03/2021|54,12
    Coffee     03/03/2021|3,20
    Power      01/03/2021|61,33
    Total|118,65`,
  'a budget app with cash and card': `
    Groceries|182.23
    Transport|40.02
    Total|222.25
    Cash|22.25
    Card|200.00
    Overview  Reports`,
  "a bank's app": `
    9:41
    Balance|£412.08
    Transactions
    TESCO STORES|-£23.17
    RAIL TICKET|-£8.40
    COFFEE HOUSE|-£3.15
    SALARY|£950.00`,
};

const POOR_RECEIPTS = {
  'the head and two products': `
    MERCADONA, S.A.
    02/02/2025 12:00
    1 LENTEJA PARDINA|1,85
    1 LAUREL|0,75`,
  "a grocer's head and three products": `
    SUPERMERCADO LA VEGA
    CIF B00000000
    Lenteja pardina|1,85 A
    Laurel|0,75 B
    Sémola|1,10 A`,
  'the middle alone': `
    RED CABBAGE 1 KG|0.72
    RICE PUDDING|0.45
    RICE PUDDING|0.45
    PEARL BARLEY|0.68
    SUET|1.40`,
  'the foot alone': `
    SUET|1.40
    TOTAL|31.07
    CASH|40.00
    CHANGE|8.93`,
};

describe('telling receipts from other papers', () => {
  it.each(Object.entries(NOT_RECEIPTS))('rejects %s', async (_, text) => {
    expect(await readPhotos(text)).toEqual(NOT_A_RECEIPT);
  });

  it.each(Object.entries(POOR_RECEIPTS))('accepts %s', async (_, text) => {
    expect((await readPhotos(text)).isReceipt).toBe(true);
  });

  it('invents no total or date for a receipt cut off at its subtotal', async () => {
    const result = await readPhotos(`
      TESCO
      Clubcard
      MINT TOTAL CARE|£2.00
      SUET|£1.40
      SUB-TOTAL|£3.40`);
    expect(result).toMatchObject({ isReceipt: true, total: null, purchasedAt: null });
    expect(result.lines).toHaveLength(2);
  });
});
