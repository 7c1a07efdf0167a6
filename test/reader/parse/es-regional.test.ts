import { receipt } from './till';

receipt(
  'Consum',
  `
         Juntos es cooperativa
    C:0111 02/000033 04.07.2025 11:09 444555
        1 HORCHATA CONSUM|1,45
    0,365 LOMO TRUFADO|4,82
          Acumula al cheque|0,48
        2 FARTONS|1,10    2,20
    Descuento mensual|-1,00
    Total factura:|7,47
    Dto Mis Fav/Ch-Crece|-0,30
    IMPORTE A ABONAR|7,17
    Tarj. Crédito|7,17
    Total sin descuentos|8,47
    Socio-Cliente|1234567`,
  {
    chainKey: 'consum',
    purchasedAt: '2025-07-04T11:09',
    total: 7.17,
    lines: [
      'HORCHATA CONSUM: 1.45',
      'LOMO TRUFADO: 0.365 kg x 13.205 = 4.82',
      'FARTONS: 2 x 1.1 = 2.2',
      'Descuento mensual: 0 - 1 = -1',
      'Dto Mis Fav/Ch-Crece: 0 - 0.3 = -0.3',
    ],
  },
);

receipt(
  'Ahorramás',
  `
         AHORRAMAS,S.A.  A28600278
    25-11-2024 20:15:33  Caja: 3  Tique: 1111
    PISTO ALIPENDE           C|1,55€
    LEJIA
       3 Un x 1,16€/Un       B|3,48€
    ACELGA
       0,740 Kg x 2,15€/Kg   C|1,59€
    TOTAL            5|6,62€
    TOTAL ENTREGADO EUR.|10,00€
    CAMBIO|3,38€`,
  {
    chainKey: 'ahorramas',
    purchasedAt: '2024-11-25T20:15',
    total: 6.62,
    lines: ['PISTO ALIPENDE: 1.55', 'LEJIA: 3 x 1.16 = 3.48', 'ACELGA: 0.74 kg x 2.15 = 1.59'],
  },
);

receipt(
  'HiperDino',
  `
       DINOSOL SUPERMERCADOS, S.L.
    Documento         Fecha      Hora
    1111/222-00033318/02/2025 17:36
    HIPERDINO GOFIO DE MILLO 500 G|1,49
    QUESO MAJORERO
       0,260 x 9,50 €/kg|2,47
    MOJO PICON
       Dto. 0,40|1,85
    AMBROSIAS|2,85
    AMBROSIAS
       -1 X 2,85 €
    Total Artículos: 3
    TOTAL COMPRA:|5,81`,
  {
    chainKey: 'hiperdino',
    purchasedAt: '2025-02-18T17:36',
    total: 5.81,
    lines: [
      'HIPERDINO GOFIO DE MILLO 500 G: 1.49',
      'QUESO MAJORERO: 0.26 kg x 9.5 = 2.47',
      'MOJO PICON: 1.85',
    ],
  },
);

receipt(
  'Esclat',
  `
              ESCLAT
    CARXOFES
       0,815 kg x 5,20 €/kg|4,24
    NEULES|2,60
       PROMOCIÓ|-0,65
    ALLIOLI|1,80
       PROM.|-0,30
    EUR REGAL|-1,00
    EUROS BESCANVIATS|-2,00
    TOTAL|4,69
    EUROS ACUMULATS|0,12
    SALDO TARGETA CLIENT|3,40`,
  {
    chainKey: 'bonpreu',
    storeName: 'Bonpreu',
    total: 4.69,
    lines: [
      'CARXOFES: 0.815 kg x 5.2 = 4.24',
      'NEULES: 2.6 - 0.65 = 1.95',
      'ALLIOLI: 1.8 - 0.3 = 1.5',
      'EUR REGAL: 0 - 1 = -1',
      'EUROS BESCANVIATS: 0 - 2 = -2',
    ],
  },
);

receipt(
  'Caprabo, 2019',
  `
           NIF A-08115032
    Article        Quantitat   Preu|Import
    FUET EROS          2       1.45|2.90
    ESCAROLA           1       0.99|0.99
    TOTAL A PAGAR|3.89
    TOTALS       3.59      0.30
    08/06/2019 10:20`,
  {
    chainKey: 'caprabo',
    purchasedAt: '2019-06-08T10:20',
    currency: 'EUR',
    total: 3.89,
    lines: ['FUET EROS: 2 x 1.45 = 2.9', 'ESCAROLA: 0.99'],
  },
);

receipt(
  'Caprabo, with the club column',
  `
              caprabo
       13-02-2026 18:02
    |Preu   Import  € T.Club
    CARQUINYOLIS|2,15          
    3 IOGURT CABRA|0,90     2,70      0,27
    ROMESCO|1,99      0,20
    MONGETES|1,25          
    BESCANVI EUR TARGETA CLUB CAPRABO|-1,50          
    TOTALS|6,59      0,47
    TOTAL A PAGAR|6,59          `,
  {
    chainKey: 'caprabo',
    purchasedAt: '2026-02-13T18:02',
    total: 6.59,
    lines: [
      'CARQUINYOLIS: 2.15',
      'IOGURT CABRA: 3 x 0.9 = 2.7',
      'ROMESCO: 1.99',
      'MONGETES: 1.25',
      'BESCANVI EUR TARGETA CLUB CAPRABO: 0 - 1.5 = -1.5',
    ],
  },
);

receipt(
  'Condis, a parked sale',
  `
         CONDIS SUPERMERCATS 111
    10.01.26 12:40:05 Tic:000011
         CONDIS SUPERMERCATS 111
    10.01.26 12:29:41 Tic:000009
    XATO CONDIS 250 G|2.35
       0.430 Kg X 6.20 Euros/Kg
    CIRERES|2.67
    TOTAL|5.02
    Visa|5.02
    TOTAL|5.02`,
  {
    chainKey: 'condis',
    purchasedAt: '2026-01-10T12:40',
    currency: 'EUR',
    total: 5.02,
    lines: ['XATO CONDIS 250 G: 2.35', 'CIRERES: 0.43 kg x 6.2 = 2.67'],
  },
);

receipt(
  'Gadis',
  `
              GADIS
       COMERCIAL DEL NOROESTE S.A.
       03/09/2022 11:11
    GRELOS|1.95
    QUESO TETILLA|6.40
    TOTAL......:|8.35`,
  {
    chainKey: 'gadis',
    currency: 'EUR',
    total: 8.35,
    lines: ['GRELOS: 1.95', 'QUESO TETILLA: 6.4'],
  },
);

receipt(
  'Froiz',
  `
         DISTRIBUCIONES FROIZ S.A.
    EMPANADA DE ATUN            10%
      111222      2      3,25|6,50
      Ahorro             3,75
    PIMIENTO PADRON              4%
      333444    0,400    5,00|2,00
    *Total:|8,50
    27 06 2024 13:48`,
  {
    chainKey: 'froiz',
    purchasedAt: '2024-06-27T13:48',
    total: 8.5,
    lines: ['EMPANADA DE ATUN: 2 x 3.25 = 6.5', 'PIMIENTO PADRON: 0.4 kg x 5 = 2'],
  },
);

receipt(
  'Cash Fresh',
  `
            CASH FRESH
       02/05/2025 09:30
    REGAÑAS        3x 1,24|3,72
    TOTAL A PAGAR|3,72
    Vale canjeable hasta 16/05/2025 23:59`,
  {
    chainKey: 'cash_fresh',
    purchasedAt: '2025-05-02T09:30',
    total: 3.72,
    lines: ['REGAÑAS: 3 x 1.24 = 3.72'],
  },
);

receipt(
  'Sorli',
  `
              sorli
    0.750 x PRESSEC       2.40|1.80
    COCA DE VIDRE|2.10
    TOTAL|3.90`,
  {
    chainKey: 'sorli',
    currency: 'EUR',
    total: 3.9,
    lines: ['PRESSEC: 0.75 kg x 2.4 = 1.8', 'COCA DE VIDRE: 2.1'],
  },
);

receipt(
  'Spar Gran Canaria',
  `
          SPAR GRAN CANARIA
    DESCRIPCION        CANT.    PVP|IMPORTE
    PAPAYA             1,35     2,20|2,97
    BIZCOCHO           2,00     1,15|2,30
    AGUA 5L            1,00     0,95|0,95
    TOTAL|6,22`,
  {
    chainKey: 'spar',
    currency: 'EUR',
    total: 6.22,
    lines: ['PAPAYA: 1.35 kg x 2.2 = 2.97', 'BIZCOCHO: 2 x 1.15 = 2.3', 'AGUA 5L: 0.95'],
  },
);

receipt(
  'Supeco',
  `
           *** SUPECO ***
    GARBANZO LECHOSO
        2 x (   1,45 )|2,90
      2 ART. TOTAL A PAGAR :|2,90`,
  { chainKey: 'supeco', total: 2.9, lines: ['GARBANZO LECHOSO: 2 x 1.45 = 2.9'] },
);

receipt(
  'Primaprix',
  `
           CIF B86977014
       2024/10/05 17:21:09
    TURRON BLANDO       2    1,50|3,00
    GEL DUCHA 750       1    1,95|1,95
    Total|4,95`,
  {
    chainKey: 'primaprix',
    purchasedAt: '2024-10-05T17:21',
    total: 4.95,
    lines: ['TURRON BLANDO: 2 x 1.5 = 3', 'GEL DUCHA 750: 1.95'],
  },
);

receipt(
  'Sqrups',
  `
         RETAIL DE IMPACTO, S.L.
       19/03/25 10:02
    PALOMITAS (A)      0,50    3|1,50
    INFUSION           0,80    1|0,80
    PROMOCIONES
    (A) 3 POR 1 EURO|-0,50
    TOTAL|1,80`,
  {
    chainKey: 'sqrups',
    purchasedAt: '2025-03-19T10:02',
    total: 1.8,
    lines: ['PALOMITAS: 3 x 0.5 - 0.5 = 1', 'INFUSION: 0.8'],
  },
);
