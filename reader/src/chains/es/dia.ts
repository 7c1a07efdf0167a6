import type { Chain } from '../types';

export const dia: Chain = {
  key: 'dia',
  name: 'Dia',
  country: 'ES',
  names: 'dia, supermercados dia, dia market, dia maxi, maxi dia, la plaza de dia',
  proofs: `28164754, 80782519, grupo dia, dia retail, clubdia, www.dia.es,
    distribuidora internacional de alimentación, vendidos por dia, sold by dia,
    total venta dia`,
  ownBrand: /(?<!\b(?:DEL|AL|BUEN|BON|UN|CADA|MENU|PLATO))\sDIA\b/,
  wrapsNames: true,
  wording: { due: 'total compra grupo dia' },
};
