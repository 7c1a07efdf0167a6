import type { Chain } from '../types';

export const mercadona: Chain = {
  key: 'mercadona',
  name: 'Mercadona',
  country: 'ES',
  names: 'mercadona',
  proofs: '46103834, mercadona s.a.',
  hints: `p. unit imp, se admiten devoluciones con ticket, s'admeten devolucions amb tiquet,
    base imponible cuota`,
  ownBrand: /HACENDADO|DELIPLUS|BOSQUE VERDE/,
  quantityColumn: 'before',
  pricesMultiples: true,
};
