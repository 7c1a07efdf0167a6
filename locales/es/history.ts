import type { history as english } from '../en/history';

export const history: typeof english = {
  search: 'Busca producto o tienda',
  show: 'Mostrar',
  views: { receipts: 'Tickets', products: 'Productos' },
  awaiting: 'Pendientes',
  moreLines: 'y {{count}} más',
  spent: 'Gasto total',
  spentOn: 'Gasto en «{{text}}»',
  filters: {
    storeId: 'Tienda',
    kind: 'Tipo',
    state: 'Estado',
    categoryId: 'Categoría',
    dates: 'Fechas',
    clear: 'Quitar filtros',
  },
  any: {
    storeId: 'Todas las tiendas',
    kind: 'Todos los tipos',
    state: 'Todos los estados',
    categoryId: 'Todas las categorías',
  },
  dates: {
    any: 'Cualquier fecha',
    thisMonth: 'Este mes',
    lastMonth: 'El mes pasado',
    thisYear: 'Este año',
    lastYear: 'El año pasado',
    from: 'Desde',
    to: 'Hasta',
    since: 'Desde el {{day}}',
    until: 'Hasta el {{day}}',
    backwards: 'Es anterior al primer día.',
  },
  products: {
    count_one: '{{count}} producto',
    count_other: '{{count}} productos',
    times_zero: 'Devuelto',
    times_one: 'Una compra',
    times_other: '{{count}} compras',
    sort: 'Ordenar por',
    orders: { often: 'Más comprados', recent: 'Más recientes', name: 'De la A a la Z' },
  },
  empty: {
    title: 'Aún no hay tickets',
    hint: 'Todo lo que escanees se guarda aquí, mes a mes y listo para buscar.',
  },
  noProducts: {
    title: 'Aún no hay productos',
    hint: 'Guarda un ticket y verás aquí lo que compraste, con su último precio.',
  },
  noMatch: {
    title: 'No hay resultados',
    hint: 'Prueba con una palabra más corta o con menos filtros.',
    reset: 'Mostrar todo',
  },
};
