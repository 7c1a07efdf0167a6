import { best } from './lists';
import { countOf, type Page } from './page';
import { countMentions, phrases, type Phrase } from './phrases';

export interface Country {
  code: string;
  currency: string;
  language?: 'en' | 'es';
  /** Its dates start with the month. */
  monthFirst?: boolean;
  /** Its amounts are often printed without decimals. */
  centless?: boolean;
  /** Wording that its receipts use, worth one vote each. */
  words: Phrase[];
  /** Its postcodes, tax numbers, signs and web addresses, worth two. */
  signs: RegExp[];
}

const BRITAIN: Country = {
  code: 'GB',
  currency: 'GBP',
  language: 'en',
  words: phrases('vat, ltd, plc, london'),
  signs: [/£\s?\d|\bGBP/, /\.co\.uk/i, /\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$/m],
};

const IRELAND: Country = {
  code: 'IE',
  currency: 'EUR',
  language: 'en',
  words: phrases('vat, ltd, dublin, galway, limerick, dunnes, supervalu'),
  signs: [/\w\.ie\b/i, /\bIE ?\d\w\d{5}[A-Z]/, /(?<!northern |n\. ?)ireland/i],
};

const AMERICAN_PHONE = /(?:\( ?\d{3} ?\) ?|\b\d{3}-)\d{3} ?- ?\d{4}\b(?!-)/;
const MONTH_FIRST_DATE = /\b(?:0?[1-9]|1[0-2])\/(?:1[3-9]|2\d|3[01])\/\d\d/;

/** The first wins a tie. */
const COUNTRIES: Country[] = [
  BRITAIN,
  {
    code: 'ES',
    currency: 'EUR',
    language: 'es',
    words: phrases(`iva, igic, cif, nif, factura, simplificada, gracias, gràcies, tarjeta, targeta,
      efectivo, efectiu, cambio, canvi, importe, cuota, fecha, a pagar, teléfono`),
    signs: [/\b[ABF]-?\d{8}\b/, /\w\.es\b/],
  },
  IRELAND,
  {
    code: 'US',
    currency: 'USD',
    language: 'en',
    monthFirst: true,
    words: phrases('sales tax, usd, tax, guests, server, tip'),
    signs: [
      /\b[A-Z]{2},? \d{5}(-\d{4})?$/m,
      /\$\s?\d+\.\d\d|^\W*tax\s+\d*\.\d\d/im,
      AMERICAN_PHONE,
      MONTH_FIRST_DATE,
    ],
  },
  {
    code: 'AU',
    currency: 'AUD',
    language: 'en',
    words: phrases('australia, abn, pty, eftpos, gst, tax invoice, nsw, qld'),
    signs: [/\bA\.?B\.?N(?![A-Z])/, /\bAUD\b|\.com\.au/i],
  },
  {
    code: 'NZ',
    currency: 'NZD',
    language: 'en',
    words: phrases('new zealand, auckland, eftpos, gst, tax invoice'),
    signs: [/\bNZD\b|NZ\$|\.co\.nz/],
  },
  {
    code: 'SG',
    currency: 'SGD',
    language: 'en',
    words: phrases('gst, nets, sgd, svc, tax invoice'),
    signs: [/singapore\s*\(?\d/i, /pte\.? ?ltd|\.sg\b/i],
  },
  {
    code: 'MY',
    currency: 'MYR',
    language: 'en',
    words: phrases('gst, tax invoice, malaysia, selangor, kuala lumpur'),
    signs: [/sdn\.? ?bhd/i, /\bRM ?\d+\.\d\d/],
  },
  {
    code: 'IN',
    currency: 'INR',
    language: 'en',
    centless: true,
    words: phrases('cgst, sgst, gstin, fssai'),
    signs: [/₹|\bINR\b|\bRs\.? ?\d/],
  },
  {
    code: 'CA',
    currency: 'CAD',
    words: phrases('montreal, toronto, vancouver, quebec, ontario'),
    signs: [
      /\b(T\.?V\.?Q|HST|PST)\b/,
      /\bT\.?P\.?S\b|\bCAD\b/,
      /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/,
      AMERICAN_PHONE,
    ],
  },
  {
    code: 'MX',
    currency: 'MXN',
    language: 'es',
    words: phrases('iva, pesos, efectivo, cambio, gracias, fecha, importe'),
    signs: [/\bR\.?F\.?C\b/, /de C\.?V\b/i],
  },
  {
    code: 'DE',
    currency: 'EUR',
    words: phrases('mwst, summe, gmbh, vielen dank, einkauf, rückgeld, pfand, steuer, zu zahlen'),
    signs: [/www\.\S+\.de\b/],
  },
  {
    code: 'CH',
    currency: 'CHF',
    words: phrases('mwst, vielen dank, einkauf, rückgeld'),
    signs: [/\bCHF\b/, /www\.\S+\.ch\b|\bCHE-\d/],
  },
  {
    code: 'FR',
    currency: 'EUR',
    words: phrases('tva, ttc, merci, siret, à payer, caisse, espèces, carte bancaire, montant'),
    signs: [/www\.\S+\.fr\b/],
  },
  {
    code: 'IT',
    currency: 'EUR',
    words: phrases('iva, totale, sconto, pagamento, resto, grazie, contante, di cui'),
    signs: [/documento commerciale/i],
  },
  {
    code: 'NL',
    currency: 'EUR',
    words: phrases('btw, totaal, omschrijving, bedrag, betalen, korting, bedankt'),
    signs: [/www\.\S+\.nl\b/],
  },
  {
    code: 'PT',
    currency: 'EUR',
    words: phrases('iva, nif, fatura, obrigado, contribuinte, troco, multibanco, a pagar'),
    signs: [/www\.\S+\.pt\b/],
  },
  {
    code: 'PL',
    currency: 'PLN',
    words: phrases('paragon fiskalny, ptu, nip'),
    signs: [/\bPLN\s+\d+,/],
  },
  { code: 'SE', currency: 'SEK', words: phrases('moms, kvitto, att betala'), signs: [/\bSEK\b/] },
  {
    code: 'NO',
    currency: 'NOK',
    words: phrases('mva, kvittering, varer, bankaxept'),
    signs: [/\bNOK\b/],
  },
  {
    code: 'DK',
    currency: 'DKK',
    words: phrases('moms, dankort, byttepenge'),
    signs: [/\b(DKK|CVR)\b/],
  },
  {
    code: 'CZ',
    currency: 'CZK',
    words: phrases('celkem, dph, hotovost'),
    signs: [/\bCZK\b|Kč/, /\bCZ\d{8}/],
  },
  {
    code: 'BR',
    currency: 'BRL',
    words: phrases('cupom fiscal, troco, dinheiro, obrigado, cpf'),
    signs: [/\bCNPJ\b/, /\bR\$/],
  },
];

const SIGN_VOTES = 2;
/** Most receipts are from these, and one stray word should not move them abroad. */
const HOME_COUNTRIES = ['GB', 'ES'];
const HOME_VOTES = 1;
const CHAIN_VOTES = 1;

/** Where a receipt was printed. `chainCountries` are those in which its chain is known. */
export function countryOf(
  { text, words, commas }: Page,
  chainCountries: readonly string[],
): Country {
  // A pound sign is sometimes read as a euro sign, but not on most rows, nor as a column's heading.
  const misread = /^EUR$/m.test(text) ? 0 : countOf(/\d\.\d\d\b/g, text) / 4;
  const euros = countOf(/€|EUR(?![A-Z])/g, text) > Math.max(countOf(/[£$]|GBP/g, text), misread);
  const votes = (country: Country) =>
    countMentions(words, country.words) +
    SIGN_VOTES * country.signs.filter((sign) => sign.test(text)).length +
    HOME_VOTES * Number(HOME_COUNTRIES.includes(country.code)) +
    CHAIN_VOTES * Number(chainCountries.includes(country.code)) +
    (country.currency === 'EUR' ? Number(commas) + Number(euros) : 0);
  const country = best(COUNTRIES, votes) ?? BRITAIN;
  return euros && country.language === 'en' ? IRELAND : country;
}
