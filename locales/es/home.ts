import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: {
    short: 'Hola',
    morning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Buenas tardes',
    night: 'Buenas noches',
  },
  month: 'Súper de este mes',
  nothingYet: 'Aún sin compras en {{month}}',
  more: '{{amount}} más que el mes pasado a estas alturas',
  less: '{{amount}} menos que el mes pasado a estas alturas',
  breakdown: 'En qué se ha ido',
  turnHint: 'Da la vuelta a la tarjeta',
  streak: 'Racha diaria',
  scansLeft: 'Escaneos restantes',
  recent: 'Últimos tickets',
  seeAll: 'Ver todos',
  empty: {
    title: 'Escanea tu primer ticket',
    hint: 'Haz una foto y Capazo leerá cada producto, precio y descuento.',
  },
};
