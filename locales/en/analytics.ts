export const analytics = {
  otherCurrency_one:
    '{{count}} receipt in another currency ({{others}}) is not included. Totals are in {{currency}}, with no conversion.',
  otherCurrency_other:
    '{{count}} receipts in another currency ({{others}}) are not included. Totals are in {{currency}}, with no conversion.',
  switchCurrency: 'Switch to {{currency}}',
};
