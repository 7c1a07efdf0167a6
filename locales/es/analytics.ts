import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {
  period: 'Periodo',
  units: { week: 'Semana', month: 'Mes', year: 'Año', custom: 'Personalizado' },
  previous: 'Periodo anterior',
  next: 'Periodo siguiente',
  today: 'Hoy',
  custom: {
    title: 'Elige un periodo',
    from: 'Desde',
    to: 'Hasta',
    lastDays: '{{days}} días',
    allTime: 'Todo',
    apply: 'Aplicar',
  },
  change: {
    more: '{{percent}} más que {{earlier}}',
    less: '{{percent}} menos que {{earlier}}',
    same: 'Casi igual que {{earlier}}',
  },
  total: 'Total',
  receipts_one: '{{count}} ticket',
  receipts_other: '{{count}} tickets',
  discounts: 'Ahorro en ofertas',
  touchHint: 'Toca para ver los tickets, o mantén para ver el importe',
  rowHint: 'Toca una fila para ver sus tickets',
  categories: {
    title: 'Por categoría',
    chart_one: 'Gráfico de anillo: {{total}} en una categoría, detallada debajo',
    chart_other: 'Gráfico de anillo: {{total}} en {{count}} categorías, detalladas debajo',
  },
  stores: { title: 'Por tienda', hint: 'Toca una barra para ver sus tickets' },
  time: {
    title: 'Evolución',
    chart: 'Gráfico de líneas: gasto en la compra, {{period}}',
    showList: 'Ver como lista',
    showChart: 'Ver como gráfico',
    average: {
      day: 'Media diaria',
      week: 'Media semanal',
      month: 'Media mensual',
      year: 'Media anual',
    },
  },
  top: { title: 'Productos principales', hint: 'En lo que más has gastado' },
  inflation: {
    title: 'Tu inflación',
    hint: 'En los 12 meses hasta el {{day}}',
    basis:
      'Según {{products}} productos que has vuelto a comprar en la misma tienda, ponderados por lo que gastas en cada uno.',
    risers: 'Lo que más sube',
    move: 'De {{before}} a {{after}} en {{store}}',
    tooFew:
      'Aún hay pocas compras repetidas. Hacen falta {{least}} productos comprados de nuevo en la misma tienda, con 4 semanas o más de diferencia. De momento tienes {{products}}.',
  },
  otherHint: 'Restaurantes, farmacias y similares',
  leftOut: { title: 'En otras monedas', hint: 'Aparecen aquí, pero no cuentan en los totales' },
  quiet: {
    title: 'Sin gastos en este periodo',
    hint: 'Tu último ticket es del {{day}}.',
    go: 'Ir a {{period}}',
  },
  empty: {
    title: 'Aún no hay gastos que mostrar',
    hint: 'Escanea y guarda un ticket para ver en qué se va tu dinero: por categoría, por tienda y a lo largo del tiempo.',
  },
  otherCurrency_one: '{{count}} ticket en otra moneda ({{others}}) no se incluye.',
  otherCurrency_other: '{{count}} tickets en otra moneda ({{others}}) no se incluyen.',
  onlyCurrency: 'Los totales van solo en {{currency}}, sin conversión.',
  switchCurrency: 'Cambiar a {{currency}}',
};
