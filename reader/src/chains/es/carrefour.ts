import type { Chain } from '../types';

export const carrefour: Chain = {
  key: 'carrefour',
  name: 'Carrefour',
  country: 'ES',
  names: 'carrefour',
  proofs: '28425270, 86310521, club carrefour, carrefour.es',
  hints:
    'art. total a pagar, descuento en 2a unidad, pagado metálico, acumulado club, cheque ahorro, ventajas obtenidas',
  ownBrand: /\b(CRF|CARREFOUR)\b/,
  offerCode: /\t(?=.{0,3}[\dO])[A-Z][A-Z\d]{3}$|\s[A-Z]{2}\d\d$/,
  wording: { note: 'cheque club redimido' },
};
