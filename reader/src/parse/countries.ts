import { best } from './lists';
import { countMentions, phrases, type Phrase, type Words } from './phrases';

export interface Country {
  code: string;
  currency: string;
  language?: 'en' | 'es';
  /** Its dates start with the month. */
  monthFirst?: boolean;
  /** Wording that its receipts use, worth one vote each. */
  words: Phrase[];
  /** Its postcodes, tax numbers, signs and web addresses, worth two. */
  signs: RegExp[];
}

const GB: Country = {
  code: 'GB',
  currency: 'GBP',
  language: 'en',
  words: phrases('vat, ltd, plc, london, balance due, change due, cardholder'),
  signs: [/£\s?\d|\bGBP/, /\.co\.uk/i, /\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$/m],
};

const ES: Country = {
  code: 'ES',
  currency: 'EUR',
  language: 'es',
  words: phrases(`iva, igic, cif, nif, factura, simplificada, gracias, gràcies, tarjeta, targeta,
    efectivo, efectiu, cambio, canvi, importe, cuota, fecha, descripción, a pagar, teléfono`),
  signs: [/\b[ABF]-?\d{8}\b/, /\w\.es\b/],
};

const abroad = (code: string, currency: string, words: string, ...signs: RegExp[]): Country => ({
  code,
  currency,
  words: phrases(words),
  signs,
});

const english = (country: Country): Country => ({ ...country, language: 'en' });

const US: Country = {
  ...english(
    abroad(
      'US',
      'USD',
      'sales tax, usd, tax, guests',
      /\b[A-Z]{2},? \d{5}(-\d{4})?$/m,
      /\$\s?\d+\.\d\d/,
    ),
  ),
  monthFirst: true,
};

const IE = english(
  abroad(
    'IE',
    'EUR',
    'ireland, dublin, galway, limerick, vat',
    /\w\.ie\b/i,
    /\bIE ?\d\w\d{5}[A-Z]/,
  ),
);

const COUNTRIES: Country[] = [
  GB,
  ES,
  IE,
  US,
  english(
    abroad(
      'AU',
      'AUD',
      'australia, pty, eftpos, gst, nsw, qld',
      /\bA\.?B\.?N\b/,
      /\bAUD\b|\.com\.au/i,
    ),
  ),
  english(abroad('NZ', 'NZD', 'new zealand, auckland, eftpos, gst', /\bNZD?\b|\.co\.nz/)),
  english(abroad('SG', 'SGD', 'gst, nets, sgd', /singapore/i, /\bpte\b/i)),
  english(abroad('MY', 'MYR', 'gst, malaysia, selangor, kuala lumpur', /sdn\.? ?bhd/i, /\bRM ?\d/)),
  english(abroad('IN', 'INR', 'cgst, sgst, gstin, india, fssai', /₹|\bINR\b|\bRs\.? ?\d/)),
  english(abroad('ZA', 'ZAR', 'south africa, vat', /\.co\.za|\bZAR\b/, /\bR ?\d+\.\d\d/)),
  abroad(
    'CA',
    'CAD',
    'canada, montreal, toronto, vancouver, quebec, gst',
    /\b(T\.?V\.?Q|HST|PST)\b/,
    /\bT\.?P\.?S\b|\bCAD\b/,
    /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/,
  ),
  abroad(
    'MX',
    'MXN',
    'iva, méxico, pesos, efectivo, cambio, gracias, fecha, importe',
    /\bR\.?F\.?C\b/,
    /de C\.?V\b/i,
  ),
  abroad(
    'DE',
    'EUR',
    'mwst, summe, gmbh, vielen dank, einkauf, rückgeld, pfand, steuer, netto, brutto, zu zahlen',
    /\w\.de\b/,
  ),
  abroad('CH', 'CHF', 'mwst, vielen dank, rückgeld', /\bCHF\b/, /\w\.ch\b|\bCHE-\d/),
  abroad(
    'FR',
    'EUR',
    'tva, ttc, merci, siret, à payer, caisse, espèces, carte bancaire, montant',
    /\w\.fr\b/,
  ),
  abroad(
    'IT',
    'EUR',
    'iva, totale, documento commerciale, sconto, pagamento, resto, grazie, descrizione, contante, di cui',
  ),
  abroad('NL', 'EUR', 'btw, totaal, omschrijving, bedrag, betalen, korting, bedankt', /\w\.nl\b/),
  abroad(
    'PT',
    'EUR',
    'iva, nif, fatura, obrigado, contribuinte, troco, multibanco, a pagar',
    /\w\.pt\b/,
  ),
  abroad('PL', 'PLN', 'paragon fiskalny, ptu, nip', /\bPLN\b/),
  abroad('SE', 'SEK', 'moms, kvitto, att betala', /\bSEK\b/),
];

const SIGN_VOTES = 2;
const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** Where a receipt was printed. `homes` are the countries in which its chain is known. */
export function countryOf(text: string, words: Words, homes: readonly string[]): Country {
  const commas = count(text, /\d,\d\d\b/g) > count(text, /\d\.\d\d\b/g);
  const euros = count(text, /€|\bEUR\b/g) > count(text, /[£$]|GBP/g);
  const votes = (country: Country) =>
    countMentions(words, country.words) +
    SIGN_VOTES * country.signs.filter((sign) => sign.test(text)).length +
    Number(homes.includes(country.code)) +
    (country.currency === 'EUR' ? Number(commas) + Number(euros) : 0);
  const country = best(COUNTRIES, votes) ?? GB;
  return euros && country.language === 'en' ? IE : country;
}
