import type { Chain } from '../types';

export const corteIngles: Chain = {
  key: 'corte_ingles',
  name: 'El Corte Inglés',
  country: 'ES',
  names: 'el corte inglés, hipercor, supercor',
  proofs: '28017895, el corte inglés s.a., elcorteingles.es',
  hints: 'n. total de artículos, precio unitario',
  quantityColumn: 'after',
};
