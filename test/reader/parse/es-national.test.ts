import { receipt } from './till';

receipt(
  'Mercadona',
  `
        MERCADONA, S.A.  A-46103834
        14/05/2024 19:03  OP: 111222
      Descripción|P. Unit   Importe
    1 12 MAGDALENAS|1,85
    2 8 BARQUILLOS NATA|1,35      2,70
    12 AGUA CON GAS|0,45      5,40
    1 GASEOSA 0,50|1,50
    1 NÍSPERO
        0,450 kg     3,40 €/kg|1,53
      PESCADO
        CABALLA
        0,612 kg     5,50 €/kg|3,37
    2 DONACIÓN|1,00      2,00
    1 PARKING|0,00
      ENTRADA 18:20    SALIDA 19:02
                 TOTAL (€)|18,35
          ENTREGA EFECTIVO|20,00
                DEVOLUCIÓN|1,65
      IVA    BASE IMPONIBLE (€)    CUOTA (€)
      10%         14,86             1,49
      TOTAL       14,86             1,49
    DONACIÓN NO REEMBOLSABLE|2,00`,
  {
    chainKey: 'mercadona',
    storeName: 'Mercadona',
    purchasedAt: '2024-05-14T19:03',
    currency: 'EUR',
    total: 18.35,
    lines: [
      '12 MAGDALENAS: 1.85',
      '8 BARQUILLOS NATA: 2 x 1.35 = 2.7',
      'AGUA CON GAS: 12 x 0.45 = 5.4',
      'GASEOSA 0,50: 1.5',
      'NÍSPERO: 0.45 kg x 3.4 = 1.53',
      'CABALLA: 0.612 kg x 5.5 = 3.37',
      'DONACIÓN: 2 x 1 = 2',
      'PARKING: 0',
    ],
  },
);

receipt(
  'Mercadona, in Catalan and with line numbers',
  `
        NIF: A-46103834
      Descripció|P. Unit    Import
    1  1 MELMELADA FIGA|1,60
    2  2 CIGRONS CUITS|0,70      1,40
    3  1 MATÓ|1,95
    4  1 PA DE PAGÈS|1,30
    TOTAL.......EUROS|6,25
    TARGETA BANCÀRIA|6,25`,
  {
    chainKey: 'mercadona',
    total: 6.25,
    lines: [
      'MELMELADA FIGA: 1.6',
      'CIGRONS CUITS: 2 x 0.7 = 1.4',
      'MATÓ: 1.95',
      'PA DE PAGÈS: 1.3',
    ],
  },
);

receipt(
  'Carrefour',
  `
           CIF: A-28425270
    ZUMO PIÑA CRF        AB12
        4 x (    1,17 )|4,68
    ZUMO UVA CRF         AB12|1,17
    MEMBRILLO|2,00
    CHIRIMOYA|1,43
    DESCUENTO EN 2ª UNIDAD   AB12|-1,15
          SUBTOTAL|8,13
    DTO. CUPON  25% MEMBRILLO|-0,50
    9900000000001
    DTO. CHEQUE AHORRO|-3,00
       7 ART. TOTAL A PAGAR :|4,63
    TOTAL VENTAJAS EN ESTA COMPRA:|4,65
      VENTA|4,63
      CHEQUE CLUB REDIMIDO|3,00
    Saldo acumulado a 08/10/2024: 1,20
    09/10/24 12:31:55  0111 022 0333`,
  {
    chainKey: 'carrefour',
    purchasedAt: '2024-10-09T12:31',
    total: 4.63,
    lines: [
      'ZUMO PIÑA CRF: 4 x 1.17 - 0.92 = 3.76',
      'ZUMO UVA CRF: 1.17 - 0.23 = 0.94',
      'MEMBRILLO: 2 - 0.5 = 1.5',
      'CHIRIMOYA: 1.43',
      'DTO. CHEQUE AHORRO: 0 - 3 = -3',
    ],
  },
);

receipt(
  'Lidl España',
  `
        LIDL SUPERMERCADOS S.A.U.
    |EUR
    Solara/Pipas de calab  1,13x   3|3,39 B
       Dto. Lidl Plus|-0,60  
    Kéfir|2,50 A
       2 x 1,25
       Desc.|-0,25  
    Granada|1,46 A
      0,620 kg x 2,35  EUR/kg
    Total|6,50  
    Entregado|10,00  
    Cambio|-3,50  
    IVA%     IVA  +  P Neto  =|PVP
    Suma     0,39    6,11|6,50
    Desc. total en compra|0,85
    0111  222222/03   30.08.24  20:11`,
  {
    chainKey: 'lidl',
    purchasedAt: '2024-08-30T20:11',
    currency: 'EUR',
    total: 6.5,
    lines: [
      'Solara/Pipas de calab: 3 x 1.13 - 0.6 = 2.79',
      'Kéfir: 2 x 1.25 - 0.25 = 2.25',
      'Granada: 0.62 kg x 2.35 = 1.46',
    ],
  },
);

receipt(
  'Aldi España',
  `
              ALDI
    CREMA DE CALABAZA|2,47 € 3
       4 x 0,57 €
    YOGUR DE COCO|2,28 € 2
       0,480 kg x 3,15 €/kg
    ALBARICOQUE|1,51 € 2
    A PAGAR|6,26 €  
    TARJETA|6,26 €  `,
  {
    chainKey: 'aldi',
    currency: 'EUR',
    total: 6.26,
    lines: [
      'CREMA DE CALABAZA: 2.47',
      'YOGUR DE COCO: 4 x 0.57 = 2.28',
      'ALBARICOQUE: 0.48 kg x 3.15 = 1.51',
    ],
  },
);

receipt(
  'Dia, on paper',
  `
      DIA RETAIL ESPAÑA, S.A.U.  A80782519
      17-01-2023 10:44
    NATILLAS CHOCOLATE DIA|1,20 B
    NATILLAS CHOCOLATE DIA|1,20 B
    BERENJENA
      0,530 kg   1,89 €/kg|1,00 A
    OFERTAS
    NATILL.CHOC.DIA|-0,60  
    TOTAL COMPRA GRUPO DIA|2,80  
    EFECTIVO|2,80  `,
  {
    chainKey: 'dia',
    purchasedAt: '2023-01-17T10:44',
    total: 2.8,
    lines: [
      'NATILLAS CHOCOLATE DIA: 1.2 - 0.3 = 0.9',
      'NATILLAS CHOCOLATE DIA: 1.2 - 0.3 = 0.9',
      'BERENJENA: 0.53 kg x 1.89 = 1',
    ],
  },
);

receipt(
  'Dia, electronic',
  `
             GRUPO DIA
    DESCRIPCION  CANTIDAD  PVP/UNIT|IMPORTE
    COLIFLOR     1.24 kg   1.49 €/kg|1.86 A
    SIFON        2 ud      0.80 €/ud|1.60 C
    HARINA 1 KG|0.55 A
    SUBTOTAL COMPRA SIN DESCUENTO|4.01  
    TOTAL DTOS.|-0.00  
    TIPO   IVA      BASE|CUOTA  
    (A)    4.00%    2.32|0.09  
    (C)    21.00%   1.32|0.28  
    TOTAL A PAGAR EUROS|4.01  `,
  {
    chainKey: 'dia',
    currency: 'EUR',
    total: 4.01,
    lines: ['COLIFLOR: 1.24 kg x 1.49 = 1.86', 'SIFON: 2 x 0.8 = 1.6', 'HARINA 1 KG: 0.55'],
  },
);

receipt(
  'Dia, in the app',
  `
    9:41
    06/04/2025 13:15
    Total a pagar|5,06 €
    Tarjeta|5,06 €
    Products sold by Dia
    DESCRIPTION          QUANTITY  PRICE|TOTAL
    GALLETAS DE AVENA     2 ud   1,39 €|2,78 €
    CON CHOCOLATE
    2ª UD 50% GALLETA|-0,69 €
    QUESO DE CABRA EN     1 ud   2,97 €|2,97 €
    RULO
    IVA     BASE IMPONIBLE|CUOTA
    10%     1,90 €|0,19 €`,
  {
    chainKey: 'dia',
    purchasedAt: '2025-04-06T13:15',
    total: 5.06,
    lines: [
      'GALLETAS DE AVENA CON CHOCOLATE: 2 x 1.39 - 0.69 = 2.09',
      'QUESO DE CABRA EN RULO: 2.97',
    ],
  },
);

receipt(
  'Alcampo',
  `
           FACTURA SIMPLIFICADA
    AUCHAN FIDEO FINO|1,41 B
    3 x   ,47|A
    AUCHAN SODA|1,41  
    CAQUI GRANEL|,86 C
       €*      TOT|3,68  
       €   TARJETA|3,68  
       €   CAMBIO|,00  
    NUM. TOTAL ART. VENDIDOS =  5
    6/03/25 9:12 0011 22 0333 444
    CIF A28581882`,
  {
    chainKey: 'alcampo',
    purchasedAt: '2025-03-06T09:12',
    total: 3.68,
    lines: ['AUCHAN FIDEO FINO: 1.41', 'AUCHAN SODA: 3 x 0.47 = 1.41', 'CAQUI GRANEL: 0.86'],
  },
);

receipt(
  'Eroski, 2011',
  `
            * EROSKI *
       12-09-2011 18:27  001 02
    FRESCOS
      CUAJADA OVEJA
          4 X 0,73|2,92
    ALIMENTACION
      PIPARRAS|1,79
    A pagar|4,71`,
  {
    chainKey: 'eroski',
    purchasedAt: '2011-09-12T18:27',
    total: 4.71,
    lines: ['CUAJADA OVEJA: 4 x 0.73 = 2.92', 'PIPARRAS: 1.79'],
  },
);

receipt(
  'Eroski, a fragment known by its own brand',
  `
    ALUBIA NEGRA EROSKI|1,69€
    SIDRA NATURAL|2,35€
    SAL GRUESA EROSKI|0,39€
    TOTAL A PAGAR|4,43€`,
  {
    chainKey: 'eroski',
    purchasedAt: null,
    total: 4.43,
    lines: ['ALUBIA NEGRA EROSKI: 1.69', 'SIDRA NATURAL: 2.35', 'SAL GRUESA EROSKI: 0.39'],
  },
);

receipt(
  'Hipercor',
  `
              HIPERCOR
       EL CORTE INGLES, S.A. A-28017895
       21/ago/25 12:26
    PICOS CAMPEROS          1 B|1,15
    MOJAMA 100              18|4,90
    VERMUT ROJO             2 C|10,50
       Precio unitario 5,25
    SUBTOTAL|16,55
    B 10%     5,50     0,55|6,05
    C 21%     8,68     1,82|10,50
    TOTAL COMPRA|16,55
    N. TOTAL DE ARTICULOS|4`,
  {
    chainKey: 'corte_ingles',
    storeName: 'El Corte Inglés',
    purchasedAt: '2025-08-21T12:26',
    total: 16.55,
    lines: ['PICOS CAMPEROS: 1.15', 'MOJAMA 100: 4.9', 'VERMUT ROJO: 2 x 5.25 = 10.5'],
  },
);
