export const SEED = 20_270_107;

const pounds = (minor) => `£${(minor / 100).toFixed(2)}`;
const plain = (minor) => (minor / 100).toFixed(2);
const comma = (minor) => plain(minor).replace('.', ',');
const kg = ({ quantity }, point = '.') => quantity.toFixed(3).replace('.', point);

/** How each till prints a single product, several, a weighed one and a saving. */
export const LAYOUTS = {
  'split, as Tesco': {
    head: 'TESCO',
    one: (p) => `${p.name}|${pounds(p.amount)}`,
    several: (p) => `${p.name}\n   ${p.quantity} @  ${pounds(p.price)}|${pounds(p.amount)}`,
    weighed: (p) => `${p.name}\n  ${kg(p)} kg @ ${pounds(p.price)}/ kg|${pounds(p.amount)}`,
    saving: (minor) => `Cc Offer|-${pounds(minor)}`,
    total: (minor) => `TOTAL TO PAY|${pounds(minor)}`,
  },
  'in columns, as Morrisons': {
    head: 'Morrisons\nQTY DESCRIPTION|PRICE AMOUNT',
    one: (p) => `1 ${p.name}|${pounds(p.price)}   ${pounds(p.amount)} F`,
    several: (p) => `${p.quantity} ${p.name}|${pounds(p.price)}   ${pounds(p.amount)} F`,
    weighed: (p) => `1 ${p.name}\n   ${kg(p)} Kg X ${pounds(p.price)}/Kg|${pounds(p.amount)} F`,
    saving: (minor) => `  Offer|-${pounds(minor)}  `,
    total: (minor) => `BALANCE DUE|${pounds(minor)}  `,
  },
  'above, as Aldi': {
    head: 'ALDI',
    one: (p) => `${p.name}|${comma(p.amount)} € 3`,
    several: (p) => `  ${p.quantity} x ${comma(p.price)} €\n${p.name}|${comma(p.amount)} € 3`,
    weighed: (p) => `  ${kg(p, ',')} kg x ${comma(p.price)} €/kg\n${p.name}|${comma(p.amount)} € 2`,
    saving: (minor) => `Descuento|${comma(minor)}-   `,
    total: (minor) => `A PAGAR|${comma(minor)} €  `,
  },
  'inline and trailing, as Lidl': {
    head: 'LIDL SUPERMERCADOS S.A.U.',
    one: (p) => `${p.name}|${comma(p.amount)} B`,
    several: (p) => `${p.name}  ${comma(p.price)}x  ${p.quantity}|${comma(p.amount)} B`,
    weighed: (p) => `${p.name}|${comma(p.amount)} A\n  ${kg(p, ',')} kg x ${comma(p.price)} EUR/kg`,
    saving: (minor) => `   Dto. Lidl Plus|-${comma(minor)}  `,
    total: (minor) => `Total|${comma(minor)}  `,
  },
  'quantity first, as Mercadona': {
    head: 'MERCADONA, S.A.',
    one: (p) => `1 ${p.name}|${comma(p.amount)}`,
    several: (p) => `${p.quantity} ${p.name}|${comma(p.price)}    ${comma(p.amount)}`,
    weighed: (p) => `1 ${p.name}\n   ${kg(p, ',')} kg   ${comma(p.price)} €/kg|${comma(p.amount)}`,
    saving: (minor) => `  DESCUENTO|-${comma(minor)}`,
    total: (minor) => `TOTAL (€)|${comma(minor)}`,
  },
  'trailing, in an unknown shop': {
    head: 'VILLAGE STORES',
    one: (p) => `${p.name}|${plain(p.amount)}`,
    several: (p) => `${p.name}|${plain(p.amount)}\n   ${p.quantity} x ${plain(p.price)}`,
    weighed: (p) => `${p.name}|${plain(p.amount)}\n   ${kg(p)}kg @ ${plain(p.price)}/kg`,
    saving: (minor) => `Saving|-${plain(minor)}`,
    total: (minor) => `Total|${plain(minor)}`,
  },
};

const formOf = ({ quantity }) => (quantity === 1 ? 'one' : quantity > 1 ? 'several' : 'weighed');

/** A drawn product, with its amount and its saving. */
export function priced(drawn) {
  const amount = Math.round((Math.round(drawn.quantity * 1000) * drawn.price) / 1000);
  return { ...drawn, amount, saving: Math.floor((amount * drawn.percentOff) / 100) };
}

export const owedFor = (products) => products.reduce((sum, p) => sum + p.amount - p.saving, 0);

/** The head and the products. */
export const listOf = (layout, products) =>
  [
    layout.head,
    ...products.flatMap((p) => [
      layout[formOf(p)](p),
      ...(p.saving ? [layout.saving(p.saving)] : []),
    ]),
  ].join('\n');
