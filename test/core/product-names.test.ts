import { KEY_LENGTH, LIMITS, productSchema, sizeField } from '@capazo/core/entities';
import { identifyProduct, newProduct } from '@capazo/core/products';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { englishLexicon, spanishLexicon } from '../../core/src/products/lexicon';

const keyOf = (name) => identifyProduct(name).normalizedName;

describe('one product under different till names', () => {
  it.each([
    [
      'own labels, abbreviations and sizes',
      'JS S/SKIM MLK 1.136L',
      'Tesco Semi Skimmed Milk 4 Pints',
    ],
    ['case and accents', 'MELOCOTON EN ALMIBAR', 'Melocotón en almíbar'],
    ['decomposed accents', 'Piña', 'Pin\u0303a'],
    ['plurals', 'RASPBERRY', 'Raspberries 150g'],
    ['Spanish plurals and genders', 'AVELLANAS TOSTADAS', 'AVELLANA TOST.'],
    ['cut words', 'BLACKCURRANT CORDI', 'Blackcurrant Cordial'],
    ['dropped vowels', 'SMKD MCKRL', 'Smoked Mackerel Fillets'],
    ['run-together words', 'GINGERBEER', 'Ginger Beer'],
    ['word order that means nothing', 'SOUP LENTIL', 'Lentil Soup'],
    ['words that go without saying', 'Halloumi Cheese', 'HALLOUMI'],
    ['synonyms', 'TOILET PAPER', 'Toilet Tissue'],
    ['Catalan', 'SUC DE PRÉSSEC', 'Zumo melocotón'],
    ['an initial for the first word', 'Z. MANZANA', 'Solevita/Zumo de manzana'],
    ["a packer's name on plain goods", 'ARROZ BOMBA VALMARAL', 'Arroz bomba 1 kg'],
    ['a count before the name', '6 CRUMPETS', 'Crumpets x9'],
    ['a slash for the middle of a word', 'G/FRUIT', 'Grapefruit'],
    ['a word both cut and without vowels', 'SPRKL WATER', 'Sparkling Water'],
    ['a cut word that looks whole', 'MANZANA GOLD', 'Manzana golden'],
    ['an abbreviation with two meanings', 'PIM. NEGRA', 'Pimienta negra molida'],
    ['a stump that only one language explains', 'TORTILLA TRI', 'Tortillas de trigo'],
    ['a stump that fits Catalan too', 'PIMIENTO VER', 'Pimiento verde'],
    ['a cut Catalan word', 'SUC DE PRE', 'Zumo de melocotón'],
    ['a cut own label', 'CUAJADA HACENDA', 'CUAJADA ALIPEN'],
    ['an unlisted label before a slash', 'Valmaral/Cuajada', 'CUAJADA'],
    ['a calibre', 'BERBERECHOS 35/45', 'Berberechos al natural'],
    ['optional words beside a telling one', 'SAL FINA AHUMADA', 'Sal ahumada'],
    ['a name for plant milk', 'LECHE DE SOJA', 'BEGUDA SOJA'],
    ['a plant milk that only its carton shows', 'ALMENDRA 1L', 'Bebida de almendras'],
    ['a size cut down to a number', 'MARZIPAN BITES 12', 'Marzipan Bites 125g'],
    ["a tin's format", 'CABALLA ACEITE RR90', 'Caballa en aceite'],
    ['a calibre by name', 'NECTARINA CAL.61/67', 'Nectarinas'],
    ["a pasta's number", 'MACARRON Nº6', 'Macarrones'],
    ['a percentage that the name already gives', 'Skimmed Milk 0.1%', 'SKIM MILK'],
    ['a stump outside the staples', 'HOISIN DUCK WRA', 'Hoisin Duck Wrap'],
    ['a cut optional word that looks whole', 'AJO TIERNO MANO', 'Ajos tiernos'],
    ['a shortened name of two words', 'HIGHLND SPRING', 'Highland Spring'],
    ['a cut own label of two words', 'AMONIACO BOSQUE VER', 'AMONIACO'],
    ["an abbreviation's plural", 'CHAMPIÑONES BCOS', 'Champiñón blanco'],
    ['an abbreviation without its gap', 'LGRAIN RICE', 'Long Grain Rice'],
    ['words that both languages have', 'MANGO BIO', 'Mango ecológico'],
    ['a staple named without its noun', 'UHT SEMI SKIMMED', 'Semi Skimmed UHT Milk'],
    ['a cut word that looks like another thing', 'PURE DE PATA.', 'Puré de patatas'],
    ["a chain's name cut to four letters", 'FLAN DE HUEVO CARR', 'FLAN HUEVO CONS'],
    ['a till that puts the product first', 'MUSHROOMS CHESTNUT', 'Chestnut Mushrooms'],
    ['where it comes from', 'Icelandic Cod Fillets', 'COD FILLET'],
    ['where it comes from, in Spanish', 'PISTACHO CALIFORNIA', 'Pistachos'],
    ["what a maker's name implies", 'Kelloggs Coco Pops Cereal', 'COCO POPS'],
    ['wordings of less fat', 'Reduced Fat Coleslaw', 'LIGHTER COLESLAW'],
    ['pulses that only their jar shows to be cooked', 'LENTEJAS FRASCO', 'Lenteja cocida'],
    ["an abbreviation that is another word's too", 'HUEVOS GALL. CAMPERA', 'Huevos camperos'],
    ['an article number', 'Leeks 0081234', 'LEEKS'],
  ])('sees past %s', (_, a, b) => {
    expect(keyOf(a)).toBe(keyOf(b));
  });

  it.each([
    ['Milk Chocolate', 'Chocolate Milk'],
    ['SALAD POTATOES', 'POTATO SALAD'],
    ['ZUMO NARANJA', 'NARANJA ZUMO'],
    ['PIZZA QUESO', 'QUESO PIZZA'],
    ['Pineapple in Juice', 'Pineapple Juice'],
    ['NARANJA 2KG', 'NARANJA 2L'],
    ['Semi Skimmed Milk', 'Skimmed Milk'],
    ['Organic Leeks', 'Leeks'],
    ['Heinz Baked Beans', 'Branston Baked Beans'],
    ['Dark Chocolate', 'Dark Chocolate Zingles'],
    ['CHOCOLATE NEGRO 72', 'CHOCOLATE NEGRO 85'],
    ['Pork Mince 5%', 'Pork Mince 20%'],
    ['AGUA CON GAS', 'AGUA SIN GAS'],
    ['COLA SIN AZUCAR CON CAFEINA', 'COLA CON AZUCAR SIN CAFEINA'],
    ['HUEVOS 12 L', 'HUEVOS 12 M'],
    ['PEPPER', 'PEPPERS'],
    ['MINT', 'MINTS'],
    ['LECHE CON SOJA', 'LECHE DE SOJA'],
    ['ACEITE VIRGEN EXTRA TRUFADO', 'ACEITE VIRGEN TRUFADO'],
    ['PECHUGA ENTERA', 'PECHUGA FILETEADA'],
    ['QUESO LONCHAS HAVARTI', 'QUESO LONCHAS MAASDAM'],
    ['ARROZ BOMBA ENVEJECIDO', 'ARROZ BOMBA'],
    ['CAFE SOLUBLE DE', 'CAFE SOLUBLE'],
    ['SMOKED MACKEREL PA', 'SMOKED MACKEREL'],
    ['Vitamin C', 'Vitamin D'],
    ['Nappies Size 4', 'Nappies Size 5'],
    ['BOLSA BASURA 10L', 'BOLSA BASURA 50L'],
    ['PORK CHOPS', 'ZHOUG PORK CHOPS'],
    ['MUSLOS POLLO', 'MUSLOS POLLO TANDOORI'],
    ['SINGLE CREAM', 'DF SINGLE CREAM'],
    ['STILL WATER', 'FLAVOURED STILL WATER'],
    ['COTTAGE CHEESE', 'COTTAGE CHEESE WITH'],
    ['SMOKED HAM', 'SMOKED HAM & C'],
    ['ZUMO DE MANZANA', 'ZUMO DE MANZANA Y U'],
    ['KEFIR NATURAL', 'KEFIR NATURAL CON'],
    ['BEEF GRAVY', 'BEEF IN GRAVY'],
    ['CHERRIES', 'CHERRY SWEETS'],
    ['PATATAS', 'PATATAS ARTESANAS'],
    ['ARROZ 1KG', 'ARROZ 1L'],
    ['CAKES', 'WELSH CAKES'],
    ['SUN LOTION 30', 'SUN LOTION 50'],
    ['NUTRIVAL 1', 'NUTRIVAL 2'],
    ['LECHE CONTINUACION 2', 'LECHE CONTINUACION 3'],
    ['BREAD 50/50', 'BREAD'],
    ['OLIVA VIRGEN', 'OLIVA VIRGEN EXTRA'],
    ['GARRAFA AGUA DE MAR', 'GARRAFA AGUA'],
    ['DIARY', 'DAIRY'],
    ['GAVI 75CL', 'GAVISCON'],
    ['LENTEJAS FRASCO', 'LENTEJAS 1KG'],
    ['ARROZ INTEGRAL', 'ARROZ INTEGRAL VASITOS'],
    ['HOT CROSS BUNS', 'YUZU HOT CROSS BUNS'],
    ['DESNATADO NATURAL', 'LECHE DESNATADA'],
    ['HUEVOS TALLA M-L', 'HUEVOS TALLA L'],
    ['豆腐', '納豆'],
  ])('keeps %s apart from %s', (a, b) => {
    expect(keyOf(a)).not.toBe(keyOf(b));
  });

  it.each([englishLexicon(), spanishLexicon()])(
    'gives all wordings of a staple, and no other staple, one name in $language',
    (lexicon) => {
      const printed = (words) => words.map((word) => word.shown).join(' ');
      const staples = [...lexicon.staples.values()].flat();
      for (const { name, required } of staples) {
        expect.soft(keyOf(printed(required)), printed(required)).toBe(keyOf(printed(name)));
      }
      const names = [...new Set(staples.map(({ name }) => printed(name)))];
      const keys = names.map(keyOf);
      expect(names.filter((_, at) => keys.indexOf(keys[at]) !== at)).toEqual([]);
    },
  );
});

describe('pack sizes', () => {
  it.each([
    ['Penne 500g', 0.5, 'kg'],
    ['HARINA 1 KG.', 1, 'kg'],
    ['AZUCAR 1.000 GR', 1, 'kg'],
    ['LENTEJA 1/2 KG', 0.5, 'kg'],
    ['AGUA 1,5L', 1.5, 'l'],
    ['Merlot 75cl', 0.75, 'l'],
    ['Whole Milk 4 Pints', 2.272, 'l'],
    ['Whole Milk 1.136L 2pt', 1.136, 'l'],
    ['LECHE 6x1L', 6, 'l'],
    ['Lemonade 330ml x 8', 2.64, 'l'],
    ['Lemonade 6 Pack 330ml', 1.98, 'l'],
    ['CIDER 10X440', 4.4, 'l'],
    ['AGUA 6X1,5', 9, 'l'],
    ['CUAJADA X6,750G', 0.75, 'kg'],
    ['Mango Twin Pack', 2, 'each'],
    ['HUEVOS DECENA', 10, 'each'],
    ['NATILLAS P-4 125G', 0.5, 'kg'],
    ['8 Pork Sausages 454g', 0.454, 'kg'],
    ['Bagels 5pk', 5, 'each'],
    ['SUAVIZ.CONC.60 LAV', 60, 'each'],
    ['2 L/GRAIN RICE', 2, 'each'],
    ['PEARS X4', 4, 'each'],
    ['JS 6 TEACAKES', 6, 'each'],
    ['HUEVOS 12 L', 12, 'each'],
    ['HUEVOS MEDIA DOCENA', 6, 'each'],
    ['Eggs 2 dozen', 24, 'each'],
    ['Toilet Tissue 16 Rolls', 16, 'each'],
  ])('reads %s', (name, amount, unit) => {
    expect(identifyProduct(name).size).toEqual({ amount, unit });
  });

  it.each([
    '4 QUESOS',
    '2 in 1 Shampoo',
    '7UP',
    'Yogurt 0%',
    'Foil 30m',
    'MUSLOS 4-5UD',
    'Rice 0g',
    'DONUTS 3X1€',
  ])('finds none in %s', (name) => {
    expect(identifyProduct(name).size).toBeNull();
  });
});

describe('names for showing', () => {
  it.each([
    ['JS S/SKIM MLK 1.136L', 'Semi skimmed milk'],
    ['WR SMKD STRKY BCN', 'Smoked streaky bacon'],
    ['KELLOGGS CORNFLAKES', "Kellogg's cornflakes"],
    ['SALCHICHON IBER. HACENDADO', 'Salchichón ibérico'],
    ['AVELLANAS TOST.', 'Avellanas tostadas'],
    ['NATA S/LACT 200ML', 'Nata sin lactosa'],
    ['SUC DE PRESSEC', 'Suc de préssec'],
    ['MENU DEL DIA', 'Menu del día'],
    ['AAA BATTERIES', 'AAA batteries'],
    ['VITAMIN C', 'Vitamin C'],
    ['MUSH SOUP', 'Mushroom soup'],
    ['CEREZA BANDEJA APROX', 'Cereza'],
    ['ARROZ ECOLOGIC', 'Arroz ecológico'],
    ['COUNTRY VEG SOUP', 'Country veg soup'],
    ['TESCO 500G', 'TESCO 500G'],
  ])('shows %s as %s', (printed, shown) => {
    expect(identifyProduct(printed).displayName).toBe(shown);
  });
});

it('makes a valid product of any text', () => {
  const tillWords = fc.constantFrom(
    ...'JS AOVE EVOO 6x 1,5L 0g 1/0kg S/ sin free % & 99999999KG x'.split(' '),
  );
  const names = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.array(tillWords, { maxLength: 60, size: 'max' }).map((words) => words.join(' ')),
  );
  fc.assert(
    fc.property(names, (name) => {
      const identity = identifyProduct(name);
      expect(identity.normalizedName).not.toBe('');
      expect(identity.normalizedName.length).toBeLessThanOrEqual(KEY_LENGTH);
      expect(identity.displayName.length).toBeLessThanOrEqual(LIMITS.nameLength);
      expect(sizeField.nullable().safeParse(identity.size).success).toBe(true);
      expect(productSchema.safeParse(newProduct(identity, 'other')).success).toBe(true);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
