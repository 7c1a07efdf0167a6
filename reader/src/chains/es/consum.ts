import type { Chain } from '../types';

export const consum: Chain = {
  key: 'consum',
  name: 'Consum',
  country: 'ES',
  names: 'consum',
  proofs: '46078986, consum s.coop, mundoconsum, juntos es cooperativa',
  hints: 'importe a abonar, socio-cliente, cheque regalo, acumula al cheque',
  ownBrand: /CONSUM(?![A-Z])/,
  quantityColumn: 'before',
  pricesMultiples: true,
  wording: {
    basket: 'descuento mensual*, dto mis fav*',
    note: 'socio cliente*, acumula al cheque*',
  },
};
