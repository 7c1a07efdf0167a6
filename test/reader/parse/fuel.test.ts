import { receipt } from './till';

receipt(
  'the price of a litre before the litres',
  `
          E.S. EL PINAR S.L.
          REPSOL  CIF B12345678
    FACTURA SIMPLIFICADA
    Fecha: 15/07/2023 Hora: 10:20
    PRODUCTO        €/L    LITROS|IMPORTE
    Diesel e+      1,479    33,81|50,00
    TOTAL|50,00 €
    Tarjeta|50,00
    Base imponible 41,32  IVA 21%|8,68`,
  { kind: 'other', total: 50, lines: ['Diesel e+: 33.81 l x 1.479 = 50'] },
);

receipt(
  'whole litres after their price, and a drink',
  `
           CEPSA LA JARA
           NIF A00000004
    03/08/2024 12:00
    GASOLEO STAR
      1,505 x 40,00|60,20
    AGUA 1,5L|1,50
    TOTAL EUR|61,70
    EFECTIVO|70,00
    CAMBIO|8,30`,
  { kind: 'other', total: 61.7, lines: ['GASOLEO STAR: 40 l x 1.505 = 60.2', 'AGUA 1,5L: 1.5'] },
);

receipt(
  'fields with a round amount and no total',
  `
           BALLENOIL
           CIF B00000002
    01/02/2022 21:14
    Surtidor:|3
    Producto:|Sin Plomo 95
    Precio:|1,399 €/l
    Litros:|14,30
    Importe:|20,00 €
    IVA 21% incluido`,
  { kind: 'other', total: 20, lines: ['Sin Plomo 95: 14.3 l x 1.399 = 20'] },
);

receipt(
  'so few litres that they look like a price',
  `
           PLENOIL
           CIF B00000003
    01/02/2022 21:14
    Producto: GASOLINA 95
    Litros:|4,503
    Precio/L:|1,559
    TOTAL:|7,02 €`,
  { kind: 'other', total: 7.02, lines: ['GASOLINA 95: 4.503 l x 1.559 = 7.02'] },
);

receipt(
  'fields with the price in pence',
  `
            ASDA
         Pay at Pump
    20/01/20 07:07
    Pump No:|08
    Product:|Unleaded
    Volume:|24.66 L
    Price:|121.7 p/L
    Total:|£30.01
    VAT @ 20%|£5.00`,
  { kind: 'other', total: 30.01, lines: ['Unleaded: 24.66 l x 1.217 = 30.01'] },
);
