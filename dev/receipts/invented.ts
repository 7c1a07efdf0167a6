import type { Day } from '@capazo/core/time';
import sharp from 'sharp';

import { centre, RULE, spread } from './render';

const printed = (day: Day) => day.split('-').reverse().join('/');

/** Six lines and a loyalty price: £12.55. */
export const tescoRows = (day: Day, time = '10:42'): string[] => [
  centre('TESCO'),
  centre('Larkfield Road Superstore'),
  '',
  spread('SEMI SKIMMED MILK', '£1.65'),
  spread('WHOLEMEAL BREAD', '£1.40'),
  spread('MATURE CHEDDAR 350G', '£3.25'),
  spread('  Clubcard Price', '-£0.50'),
  spread('CHICKEN THIGHS', '£4.10'),
  spread('BANANAS', '£0.90'),
  spread('ORANGE JUICE', '£1.75'),
  RULE,
  spread('TOTAL', '£12.55'),
  spread('CARD', '£12.55'),
  '',
  centre('Thank you for shopping with us'),
  centre(`${printed(day)} ${time}`),
];

/** Four lines: £7.20. */
export const sainsburysRows = (day: Day, time = '17:15'): string[] => [
  centre("Sainsbury's"),
  centre('Millbrook Lane'),
  centre("Sainsbury's Supermarkets Ltd"),
  '',
  spread('JS SEMI SKIMMED MILK', '£1.75'),
  spread('JS FREE RANGE EGGS', '£2.35'),
  spread('JS BASMATI RICE', '£1.90'),
  spread('WASHING UP LIQUID', '£1.20'),
  '',
  spread('4 BALANCE DUE', '£7.20'),
  spread('Visa DEBIT', '£7.20'),
  spread('CHANGE', '£0.00'),
  '',
  centre(`${printed(day)} ${time}`),
];

/** Four lines, one of them weighed: 9,35 €. */
export const mercadonaRows = (day: Day, time = '19:08'): string[] => [
  centre('MERCADONA, S.A.'),
  centre('C/ DEL ALMENDRO 14'),
  centre(`${printed(day)} ${time}`),
  centre('FACTURA SIMPLIFICADA'),
  '',
  spread('Descripción', 'P. Unit  Importe'),
  spread('2 LECHE ENTERA', '0,95     1,90'),
  spread('1 PAN DE MOLDE', '1,35'),
  spread('1 ACEITE DE OLIVA', '4,60'),
  '1 MANZANA ROJA',
  spread('   0,750 kg     2,00 €/kg', '1,50'),
  '',
  spread('          TOTAL (€)', '9,35'),
  spread('   TARJETA BANCARIA', '9,35'),
];

/** A meal out, which is Other spending: £34.50. */
export const restaurantRows = (day: Day, time = '20:30'): string[] => [
  centre('THE COPPER POT RESTAURANT'),
  centre('8 Weavers Row'),
  spread('Table 4', 'Covers 2'),
  `${printed(day)} ${time}`,
  RULE,
  spread('1 Mushroom Risotto', '£13.50'),
  spread('1 Fish and Chips', '£15.00'),
  spread('1 Apple Crumble', '£6.00'),
  RULE,
  spread('TOTAL', '£34.50'),
  spread('CARD', '£34.50'),
  '',
  centre('Service not included'),
];

const LANDSCAPE = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <rect width="1200" height="800" fill="#a9d6f5"/>
  <circle cx="930" cy="170" r="80" fill="#ffe08a"/>
  <path d="M0 540 260 250 470 480 650 330 960 580H0Z" fill="#7d8fa8"/>
  <path d="M0 560Q300 440 620 560T1200 520V800H0Z" fill="#6fae6a"/>
  <path d="M0 700Q420 590 1200 720V800H0Z" fill="#4c8c55"/>
</svg>`;

/** A JPEG of hills, which is no receipt. */
export const renderLandscape = (): Promise<Buffer> =>
  sharp(Buffer.from(LANDSCAPE)).jpeg().toBuffer();
