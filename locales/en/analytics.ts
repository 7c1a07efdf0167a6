export const analytics = {
  period: 'Period',
  units: { week: 'Week', month: 'Month', year: 'Year', custom: 'Custom' },
  previous: 'Previous period',
  next: 'Next period',
  today: 'Today',
  custom: {
    title: 'Choose a period',
    from: 'From',
    to: 'To',
    lastDays: 'Last {{days}} days',
    allTime: 'All time',
    apply: 'Apply',
  },
  change: {
    more: '{{percent}} more than {{earlier}}',
    less: '{{percent}} less than {{earlier}}',
    same: 'About the same as {{earlier}}',
  },
  total: 'Total',
  receipts_one: '{{count}} receipt',
  receipts_other: '{{count}} receipts',
  discounts: 'Saved by discounts',
  touchHint: 'Hold for the amount, tap for its receipts',
  rowHint: 'Tap a row for its receipts',
  categories: {
    title: 'By category',
    chart_one: 'Donut chart: {{total}} in one category, listed below',
    chart_other: 'Donut chart: {{total}} in {{count}} categories, listed below',
  },
  stores: { title: 'By store', hint: 'Tap a bar for its receipts' },
  time: {
    title: 'Over time',
    chart: 'Line chart: grocery spending, {{period}}',
    showList: 'Show as a list',
    showChart: 'Show as a chart',
    average: {
      day: 'Daily average',
      week: 'Weekly average',
      month: 'Monthly average',
      year: 'Yearly average',
    },
  },
  top: { title: 'Top products', hint: 'What you spent most on' },
  inflation: {
    title: 'Your inflation',
    hint: 'In the year to {{day}}',
    basis:
      'Based on {{products}} products that you bought again at the same store, weighted by what you spend on each.',
    risers: 'Biggest risers',
    move: '{{before}} to {{after}} at {{store}}',
    tooFew:
      'Not enough repeat purchases yet. It takes {{least}} products bought again at the same store, 4 weeks or more apart. So far you have {{products}}.',
  },
  otherHint: 'Restaurants, pharmacies and the like',
  leftOut: { title: 'In other currencies', hint: 'Listed here, but in none of the totals' },
  quiet: {
    title: 'Nothing spent in this period',
    hint: 'Your latest receipt is from {{day}}.',
    go: 'Go to {{period}}',
  },
  empty: {
    title: 'No spending to show yet',
    hint: 'Scan and save a receipt to see where your money goes: by category, by store and over time.',
  },
  otherCurrency_one:
    '{{count}} receipt in another currency ({{others}}) is not included in your {{currency}} totals.',
  otherCurrency_other:
    '{{count}} receipts in another currency ({{others}}) are not included in your {{currency}} totals.',
  switchCurrency: 'Switch to {{currency}}',
};
