import { CATEGORY_KEYS } from '@capazo/core/categories';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { categorise, respell } from '../../reader/src/categories';

const grocery = (name, language?) => categorise(name, { kind: 'grocery', language });

describe('categorise', () => {
  it.each([
    ['fruit_veg', 'PARSNIPS', 'ALBARICOQUES', 'PASTANAGUES'],
    ['meat', 'LAMB SHANKS', 'CHULETAS CORDERO', 'CUIXES CONILL'],
    ['fish', 'PLAICE FILLETS', 'LUBINA', 'MUSCLOS'],
    ['dairy', 'WENSLEYDALE', 'CUAJADA', 'FORMATGE OVELLA'],
    ['bakery', 'CHEESE SCONES', 'ENSAIMADA', 'PA DE PAGES'],
    ['deli', 'PASTRAMI', 'CECINA', 'SECALLONA'],
    ['ready_meals', 'LAMB MOUSSAKA', 'ENSALADILLA', 'TRUITA PATATA'],
    ['frozen', 'MANGO SORBET', 'HELADO TURRON', 'GELAT VAINILLA'],
    ['pasta_rice', 'RIGATONI', 'TALLARINES', 'ARROS BOMBA'],
    ['tins_jars', 'BUTTER BEANS', 'BERBERECHOS', 'CIGRONS CUITS'],
    ['oils_sauces', 'MANGO CHUTNEY', 'PIMENTON DULCE', 'OLI VERGE'],
    ['breakfast_baking', 'LEMON CURD', 'LEVADURA', 'MELMELADA FIGA'],
    ['snacks', 'PRETZELS', 'POLVORONES', 'XOCOLATA NEGRA'],
    ['drinks', 'LIME CORDIAL', 'HORCHATA', 'SUC DE POMA'],
    ['coffee_tea', 'ROOIBOS', 'POLEO MENTA', 'CAMAMILLA'],
    ['alcohol', 'MALBEC', 'PACHARAN', 'VI NEGRE'],
    ['cleaning', 'OVEN CLEANER', 'QUITAGRASAS', 'LLEIXIU'],
    ['household', 'CLING FILM', 'CERILLAS', 'TOVALLONS'],
    ['personal_care', 'LIP BALM', 'COLUTORIO', 'XAMPU'],
    ['baby', 'NAPPY SACKS', 'POTITO TERNERA', 'BOLQUERS'],
    ['pets', 'DOG BISCUITS', 'PIENSO', 'SORRA GATS'],
    ['other', 'SCRATCHCARD', 'CALCETINES', 'APARCAMENT'],
  ])('knows %s in English, Spanish and Catalan', (category, english, spanish, catalan) => {
    const found = [grocery(english, 'en'), grocery(spanish, 'es'), grocery(catalan, 'es')];
    expect(found).toEqual([category, category, category]);
    expect([english, spanish, catalan].map((name) => grocery(name))).toEqual(found);
  });

  it.each([
    ['the last noun in English', 'CHICKEN SOUP', 'tins_jars'],
    ['the last noun in English', 'CHEESE AND ONION CRISPS', 'snacks'],
    ['the first noun in Spanish', 'ZUMO DE NARANJA', 'drinks'],
    ['the first noun in Spanish', 'NARANJA DE ZUMO', 'fruit_veg'],
    ['word order', 'MILK CHOCOLATE', 'snacks'],
    ['word order', 'CHOCOLATE MILK', 'dairy'],
    ['a modifier', 'FROZEN RASPBERRIES', 'frozen'],
    ['a modifier', 'PEARS IN SYRUP', 'tins_jars'],
    ['a modifier', 'SALMON PARA GATOS', 'pets'],
    ['a phrase over a modifier', 'HOT DOG ROLLS', 'bakery'],
    ['a size in litres', 'LIMON 2L', 'drinks'],
    ['a cut word', 'ASPARAG', 'fruit_veg'],
    ['dropped vowels', 'MRMLDE', 'breakfast_baking'],
    ['run-together words', 'CHULETASDECORDE', 'meat'],
    ['a misread figure', 'BR0CC0LI', 'fruit_veg'],
    ['a misread letter', 'SHAMFOO', 'personal_care'],
    ['a brand', 'WALKERS PRAWN', 'snacks'],
    ['a word from abroad', 'FROMAGE', 'dairy'],
  ])('goes by %s: %s', (_, name, category) => {
    expect(grocery(name)).toBe(category);
  });

  it('uses the department only where the name says nothing', () => {
    const context = { kind: 'grocery', language: 'es', heading: 'PESCADO' };
    expect(categorise('XQZ 12', context)).toBe('fish');
    expect(categorise('LIMONES', context)).toBe('fruit_veg');
    expect(grocery('XQZ 12')).toBe('other');
  });

  it.each([
    ['ROGGENBROT', 'bakery'],
    ['ERDBEEREN JOGHURT', 'dairy'],
    ['ROOKWORST', 'deli'],
    ['MELANZ. TONDE', 'fruit_veg'],
    ['JUS POMME', 'drinks'],
  ])('reads %s in the language of its own country', (name, category) => {
    expect(categorise(name, { kind: 'grocery', abroad: true })).toBe(category);
  });

  it("files a café's dishes under other, but not a pharmacy's goods", () => {
    expect(categorise('Carrot Cake', { kind: 'other' })).toBe('other');
    expect(categorise('Ibuprofen', { kind: 'other' })).toBe('personal_care');
  });
});

/** A cell as it was read, with a runner-up for the characters at some places. */
const cellOf = (text, runnersUp = {}) => ({
  text,
  left: 0,
  right: 1,
  glyphs: [...text].map((char, at) => ({
    char,
    confidence: runnersUp[at] ? 0.7 : 1,
    runnersUp: runnersUp[at] ? [{ char: runnersUp[at], confidence: 0.2 }] : [],
  })),
});

describe('respell', () => {
  it.each([
    ['C0RDER0', 'CORDERO'],
    ['0LIVE 0IL', 'OLIVE OIL'],
    ['Wa1nuts', 'Walnuts'],
    ['5PINACH', 'SPINACH'],
    ['RHU8AR8', 'RHUBARB'],
    ['PENNE 5OOG', 'PENNE 500G'],
    ['CUS TARD', 'CUSTARD'],
    ['CHULETASDECORDERO', 'CHULETAS DE CORDERO'],
  ])('mends %s', (read, printed) => {
    expect(respell(read)).toBe(printed);
  });

  it('changes a letter only to one that the recogniser offered', () => {
    expect(respell('WILD SALHON', 'en', [cellOf('1 WILD SALHON', { 10: 'M' })])).toBe(
      'WILD SALMON',
    );
    expect(respell('WILD SALHON', 'en', [cellOf('1 WILD SALHON')])).toBe('WILD SALHON');
  });

  it('never changes one real word into another', () => {
    expect(respell('BEER', 'en', [cellOf('BEER', { 3: 'F' })])).toBe('BEER');
  });

  it.each([
    'JS S/SKIM MLK 1.136L',
    'BLACKCURRANT CORDI',
    'FORESTFRUITS',
    'LowFatCherryYogurt',
    'T BAGS 80S',
    'HUEVO S',
    'VITAMIN B12',
    '5PK 8OZ 500G 6X1L',
    'PECH.PAVO 0%',
    'WOW!',
  ])('leaves %s as the till printed it', (printed) => {
    expect(respell(printed)).toBe(printed);
  });
});

it('copes with any text', () => {
  const names = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[A-Z0158 ./]{0,150}$/));
  fc.assert(
    fc.property(names, (name) => {
      expect(CATEGORY_KEYS).toContain(grocery(name));
      expect(respell(name).replace(/[ .]/g, '')).toHaveLength(name.replace(/[ .]/g, '').length);
    }),
    { seed: 3, numRuns: 500 },
  );
});
