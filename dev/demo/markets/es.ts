import type { Market } from './types';

export const SPAIN: Market = {
  currency: 'EUR',
  locale: 'es',
  grocers: [
    {
      name: 'Mercadona',
      chainKey: 'mercadona',
      letterhead: ['MERCADONA, S.A.', 'AV. DEL ESPARTO 14, VALDEMIMBRE'],
      trips: 7,
      dearness: 0.99,
      endings: [0, 5],
      tillName: ({ short, pack }) => `${short} ${pack.toUpperCase()}`,
    },
    {
      name: 'Carrefour',
      chainKey: 'carrefour',
      letterhead: ['*** CARREFOUR ***', 'C.C. La Noria, Valdemimbre'],
      trips: 4,
      dearness: 1.07,
      endings: [5, 9],
      loyalty: 'DESCUENTO CLUB',
      tillName: ({ short, pack }) => `${short} CRF ${pack.toUpperCase()}`,
    },
    {
      name: 'Lidl',
      chainKey: 'lidl',
      letterhead: ['LIDL SUPERMERCADOS S.A.U.', 'Ronda Norte 3, Valdemimbre'],
      trips: 4,
      dearness: 0.93,
      endings: [5, 9],
      loyalty: 'Dto. Lidl Plus',
      tillName: ({ name, pack }) => `${name} ${pack}`,
    },
    {
      name: 'Dia',
      chainKey: 'dia',
      letterhead: ['GRUPO DIA', 'PLAZA DEL POZO 2, VALDEMIMBRE'],
      trips: 3,
      dearness: 0.98,
      endings: [5, 9],
      loyalty: 'DTO. CLUB DIA',
      tillName: ({ name, pack }) => `${name} DIA ${pack}`.toUpperCase(),
    },
    {
      name: 'Consum',
      chainKey: 'consum',
      letterhead: ['CONSUM, S.COOP.V.', 'C/ DE LA ACEQUIA 21, VALDEMIMBRE'],
      trips: 2,
      dearness: 1.1,
      endings: [0, 5, 9],
      tillName: ({ short, pack }) => `${short} CONSUM ${pack.toUpperCase()}`,
    },
  ],
  otherShops: [
    {
      name: 'Bar La Espuerta',
      chainKey: null,
      letterhead: ['BAR LA ESPUERTA', 'Restaurante y tapas', 'Mesa 6'],
      category: 'other',
      sells: [
        ['Café con leche', 1.7],
        ['Caña', 2.2],
        ['Patatas bravas', 5.5],
        ['Menú del día', 13.5],
      ],
    },
    {
      name: 'Farmacia del Pozo',
      chainKey: null,
      letterhead: ['FARMACIA DEL POZO', 'Plaza del Pozo 7'],
      category: 'personal_care',
      sells: [
        ['Suero fisiológico', 3.95],
        ['Protector solar', 14.5],
        ['Pastillas garganta', 6.2],
      ],
    },
    {
      name: 'Gasolinera El Cruce',
      chainKey: null,
      letterhead: ['GASOLINERA EL CRUCE', 'Estación de servicio', 'Surtidor 2'],
      category: 'other',
      sells: [['Gasolina 95', 1.559, 'l']],
    },
  ],
  goods: {
    fruit_veg: [
      ['Plátano', 'PLATANO', 'kg', 2.3, 8],
      ['Manzana golden', 'MANZ. GOLDEN', 'kg', 2.1, 5],
      ['Naranjas', 'NARANJA', '3kg', 4.2, 4],
      ['Fresas', 'FRESAS', '500g', 2.9, 3],
      ['Tomate pera', 'TOMATE PERA', 'kg', 2.05, 6],
      ['Pimiento rojo', 'PIMIENTO ROJO', 'kg', 2.6, 3],
      ['Calabacín', 'CALABACIN', 'kg', 1.7, 3],
      ['Patatas', 'PATATA', '3kg', 4.1, 3],
      ['Cebollas', 'CEBOLLA', '1kg', 1.75, 3],
      ['Zanahorias', 'ZANAHORIA', '1kg', 1.15, 3],
      ['Lechuga iceberg', 'LECHUGA ICEBERG', '', 1.1, 3],
      ['Aguacate', 'AGUACATE', 'kg', 5.2, 2],
    ],
    meat: [
      ['Pechuga de pollo', 'PECH. POLLO', 'kg', 7.2, 5],
      ['Carne picada vacuno', 'PICADA VACUNO', '500g', 5.3, 3],
      ['Lomo de cerdo', 'LOMO CERDO', 'kg', 6.5, 2],
    ],
    fish: [
      ['Lomos de salmón', 'LOMO SALMON', '300g', 6.4, 2],
      ['Dorada', 'DORADA', 'kg', 8.5, 2],
    ],
    dairy: [
      ['Leche semidesnatada', 'LECHE SEMI', '6x1L', 5.4, 8],
      ['Huevos camperos', 'HUEVO CAMPERO', '12u', 3.6, 5],
      ['Yogur natural', 'YOG. NATURAL', '6x125g', 1.15, 5],
      ['Queso semicurado', 'Q. SEMICURADO', '375g', 4.5, 3],
      ['Mantequilla', 'MANTEQUILLA', '250g', 2.5, 1],
    ],
    bakery: [
      ['Barra de pan', 'BARRA PAN', '250g', 0.6, 9],
      ['Pan de molde integral', 'PAN MOLDE INTEG.', '460g', 1.25, 3],
      ['Magdalenas', 'MAGDALENAS', '615g', 1.9, 1],
    ],
    deli: [
      ['Jamón serrano', 'JAMON SERRANO', '200g', 3.1, 4],
      ['Jamón cocido', 'JAMON COCIDO', '225g', 2.4, 2],
      ['Fuet', 'FUET', '170g', 1.95, 1],
    ],
    ready_meals: [
      ['Gazpacho', 'GAZPACHO SUAVE', '1L', 1.9, 2],
      ['Tortilla de patata', 'TORTILLA PATATA', '600g', 2.8, 1],
    ],
    frozen: [
      ['Guisantes finos', 'GUISANTE FINO', '1kg', 1.85, 1],
      ['Croquetas de jamón', 'CROQUETA JAMON', '500g', 2.1, 1],
      ['Helado de vainilla', 'HELADO VAINILLA', '1L', 2.7, 1],
    ],
    pasta_rice: [
      ['Macarrones', 'MACARRON', '1kg', 1.3, 2],
      ['Arroz redondo', 'ARROZ REDONDO', '1kg', 1.35, 2],
    ],
    tins_jars: [
      ['Atún claro', 'ATUN CLARO', '6x80g', 4.9, 2],
      ['Garbanzos cocidos', 'GARBANZO COCIDO', '570g', 0.85, 3],
      ['Tomate triturado', 'TOMATE TRIT.', '800g', 1.1, 2],
    ],
    oils_sauces: [
      ['Aceite de oliva', 'ACEITE OLIVA', '1L', 5.9, 3],
      ['Mayonesa', 'MAYONESA', '450ml', 1.4, 1],
    ],
    breakfast_baking: [
      ['Copos de avena', 'COPOS AVENA', '500g', 1, 2],
      ['Miel de flores', 'MIEL FLORES', '500g', 3.4, 1],
    ],
    snacks: [
      ['Chocolate negro', 'CHOC. NEGRO', '100g', 1.6, 3],
      ['Galletas María', 'GALLETA MARIA', '800g', 1.6, 2],
      ['Almendra tostada', 'ALMENDRA TOST.', '200g', 2.7, 1],
    ],
    drinks: [
      ['Agua mineral', 'AGUA MINERAL', '6x1,5L', 1.7, 4],
      ['Zumo de naranja', 'ZUMO NARANJA', '1L', 2, 2],
    ],
    coffee_tea: [['Café molido natural', 'CAFE MOLIDO NAT.', '250g', 3.2, 3]],
    alcohol: [
      ['Vino tinto crianza', 'VINO TINTO CRIANZA', '75cl', 4.8, 2],
      ['Cerveza especial', 'CERV. ESPECIAL', '6x33cl', 2.9, 2],
    ],
    cleaning: [
      ['Detergente líquido', 'DETERG. LIQUIDO', '3L', 4.6, 1],
      ['Friegasuelos', 'FRIEGASUELOS', '1,5L', 1.1, 1],
    ],
    household: [
      ['Papel higiénico', 'PAPEL HIGIENICO', '12u', 3.9, 2],
      ['Papel de aluminio', 'PAPEL ALUMINIO', '', 2.4, 1],
    ],
    personal_care: [
      ['Gel de ducha', 'GEL DUCHA', '750ml', 1.4, 1],
      ['Dentífrico', 'DENTIFRICO', '100ml', 1.5, 1],
    ],
    baby: [
      ['Pañales talla 4', 'PAÑAL TALLA 4', '58u', 9.4, 2],
      ['Toallitas bebé', 'TOALLITAS BEBE', '80u', 1.15, 2],
    ],
  },
  rarities: {
    flavours: `ajo albahaca albaricoque anís arándano avellana azafrán boletus cacao calabaza canela
      caramelo castaña cereza ciruela coco comino curry dátil eneldo espinaca frambuesa granada higo
      hinojo jengibre laurel lima limón mango melocotón membrillo menta mora mostaza nuez orégano
      perejil pimentón pimienta piña piñón pistacho pomelo puerro romero sésamo tomillo trufa`,
    foods: {
      meat: 'Albóndigas Costillas Alitas Brochetas',
      fish: 'Caballa Bacalao Mejillones',
      dairy: 'Kéfir Cuajada Mousse Natillas',
      bakery: 'Bizcocho Rosquillas Chapata Focaccia',
      deli: 'Salchichón Paté Mortadela',
      ready_meals: 'Risotto Empanada Falafel',
      frozen: 'Sorbete Granizado',
      pasta_rice: 'Tallarines Cuscús',
      tins_jars: 'Sopa Sardinillas',
      oils_sauces: 'Vinagreta Salsa Sazonador',
      breakfast_baking: 'Granola Mermelada Muesli',
      snacks: 'Crackers Palomitas Barquillos Turrón',
      drinks: 'Refresco Kombucha Néctar',
    },
    name: (flavour, food) => `${food} de ${flavour}`,
  },
  wording: {
    coupon: 'DTO. CUPON COMPRA',
    total: 'TOTAL A PAGAR',
    card: 'TARJETA',
    farewell: 'GRACIAS POR SU VISITA',
  },
};
