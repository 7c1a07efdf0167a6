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
  'a table of prices with a total': `
    Item|Price
    Apples|1.20
    Bread|0.95
    Milk|1.45
    Cheese|3.10
    Total|6.70`,
  'a Spanish table of prices': `
    Producto|Precio
    Leche|0,95 €
    Pan|0,70 €
    Huevos|2,35 €
    Aceite|8,90 €
    TOTAL|12,90 €`,
  "a chain's advert that adds up a basket": `
    ALDI
    Swap and save
    Sliced Bread|£0.75
    Whole Milk|£1.45
    Six Eggs|£1.35
    Baked Beans|£0.41
    Total|£3.96
    Prices checked on 12/03/2024. Subject to availability`,
  'a set menu': `
    THE CROWN
    Set Menu for Two
    Prawn Crackers|£2.50
    Spring Rolls|£4.50
    Sweet & Sour Pork|£8.50
    Egg Fried Rice|£3.50
    Total|£19.00
    Minimum 2 persons`,
  'an order form': `
    School Uniform Order Form
    Description     Qty   Price|Amount
    Sweatshirt       2    9.50|19.00
    Polo Shirt       3    6.25|18.75
    Book Bag         1    5.00|5.00
    Total|£42.75
    Please make cheques payable to the school`,
  'a budget with no title': `
    Rent|650.00
    Council Tax|112.00
    Groceries|220.43
    Electricity|85.52
    Phone|18.00
    Total|1085.95`,
  'a recipe with its costs': `
    Lentil Soup
    Serves 4
    200g red lentils|£0.48
    1 onion|£0.12
    2 carrots|£0.14
    1 stock cube|£0.07
    Total|£0.81`,
  'a statement with no years': `
    NORTHERN BANK PLC
    Statement 1 Mar 2024 to 31 Mar 2024
    Date  Description   Paid out|Balance
    02 Mar  TESCO STORES 2231   23.17|476.83
    04 Mar  CARD PAYMENT SHELL   40.00|436.83
    07 Mar  DIRECT DEBIT WATER   31.20|405.63
    09 Mar  CASH   20.00|385.63
    Closing balance|385.63`,
  "a till's coupon with a total": `
    Sainsbury's
    Brand Match
    Your branded shop would have been cheaper at Asda
    Here's a coupon for
    |£1.23
    off your next shop
    Total|£1.23
    Valid until 30JUN2015
    #1234 10:15:02 16JUN2015`,
  "a till's gift cheque that adds up": `
    CONSUM S.COOP.V. F46078986
    CHEQUE REGALO
    Socio-Cliente 1234567
    Descuentos del mes|3,12
    Cheque crece|1,50
    TOTAL|4,62 €
    Canjeable hasta 30.06.2024
    02.05.2024 10:31`,
  'a voucher for empties': `
    LIDL
    Deposit Return Voucher
    6 x Can 0.15|0.90
    4 x Bottle 0.25|1.00
    Total|€1.90
    Redeem at the till in this store
    14:02:11 03-MAR-2024`,
  'a typed list that names a chain': `
    Tesco list
    - milk|£1.45
    - bread|£0.85
    - eggs|£2.65
    - chicken|£4.25
    Total|£9.20`,
  'a dated note': `
    9:41
    Notes
    12 March 2024 at 18:20
    Compra Mercadona
    Leche|5,70
    Pan|1,20
    Huevos|2,35
    Pollo|6,43
    Total|15,68`,
  'a spreadsheet': `
    A   B   C|D
    1  Item   Qty   Unit cost|Cost
    2  Flour   2   0.79|1.58
    3  Sugar   1   1.09|1.09
    4  Butter   2   1.99|3.98
    5  Total|6.65
    Sheet1`,
  'a quotation': `
    QUOTATION
    J Smith Plumbing Ltd
    Date 12/03/2024
    Description|Amount
    Replace tap|65.00
    Parts|42.50
    Subtotal|107.50
    VAT 20%|21.50
    Total|129.00
    This quote is valid for 30 days`,
  "a web shop's basket": `
    Tesco Groceries
    Basket
    Semi Skimmed Milk 4 Pints|£1.45
    Remove
    Hovis Wholemeal 800g|£1.39
    Remove
    Guide price|£2.84
    Checkout`,
  "a counter's label": `
    Morrisons
    MATURE CHEDDAR
    Packed on 12/03/24 10:15  Use by 19/03/24
    £/kg   Weight|Total Price
    9.50   0.312 kg|£2.96
    Keep refrigerated`,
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
  'a head that mentions a voucher and a server': `
    QUAY MARKET
    Collect 1 voucher
    Server: Kim   02/02/2025 12:00
    SUET|1.40
    FIGS|2.00`,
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

const STRIPS = {
  'in capitals': 'PEARL BARLEY|£0.65\nSUET|£1.40\nSHAVING FOAM|£1.20',
  'with quantities': '1 LAUREL|0,75\n2 SEMOLA|1,10   2,20\n1 MELVA|2,35',
  'with tax classes': 'Quince Jelly|1.49 A\nOatcakes|0.89 A\nDish Brush|1.29 B',
  'in shorthand': 'Rd Cabbage 1Kg|£0.70\nPrl Barley|£0.65\nS/Skim Mlk|£1.45',
  'under half a row': 'u..n rr\nFIDEO FINO 500G|0,85\nLEJIA|1,10\nCAQUIS|1,23',
};

describe('telling receipts from other papers', () => {
  it.each(Object.entries(NOT_RECEIPTS))('rejects %s', async (_, text) => {
    expect(await readPhotos(text)).toEqual(NOT_A_RECEIPT);
  });

  it.each(Object.entries(POOR_RECEIPTS))('accepts %s', async (_, text) => {
    expect((await readPhotos(text)).isReceipt).toBe(true);
  });

  it.each(Object.entries(STRIPS))(
    'accepts three lines %s, and doubts the last',
    async (_, text) => {
      const { total, lines } = await readPhotos(text);
      expect(total).toBeNull();
      expect(lines.map((line) => line.uncertain)).toEqual([false, false, true]);
    },
  );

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
