import { CATEGORY_KEYS, type CategoryKey } from '@capazo/core/categories';

/** Words that move a product out of its usual category: tinned peaches, chicken for cats. */
export interface Modifier {
  en: string;
  es: string;
  from: readonly CategoryKey[];
  to: CategoryKey;
}

/** The first that applies is used. */
export const MODIFIERS: readonly Modifier[] = [
  {
    en: 'cat dog kitten puppy pet feline canine',
    es: 'gato gatito perro cachorro mascota felino canino gat gos gossos',
    from: CATEGORY_KEYS,
    to: 'pets',
  },
  { en: '', es: 'bebe nado lactante', from: CATEGORY_KEYS, to: 'baby' },
  {
    en: 'frozen',
    es: 'congelado congelada ultracongelado ultracongelada congelat',
    from: [
      'fruit_veg',
      'meat',
      'fish',
      'dairy',
      'bakery',
      'ready_meals',
      'pasta_rice',
      'tins_jars',
      'snacks',
      'other',
    ],
    to: 'frozen',
  },
  {
    en: 'tinned canned tin brine pickled juice syrup sauce oil',
    es: `lata llauna conserva escabeche escabetx almibar almivar jugo aceite oli tarro frasco
      bote vinagre encurtido`,
    from: ['fruit_veg', 'fish'],
    to: 'tins_jars',
  },
  {
    en: 'ground powder granule puree',
    es: 'molido molida molt polvo granulado',
    from: ['fruit_veg'],
    to: 'oils_sauces',
  },
  {
    en: 'dried',
    es: 'deshidratado deshidratada desecado desecada liofilizado deshidratat',
    from: ['fruit_veg'],
    to: 'snacks',
  },
  {
    en: 'cooked sliced',
    es: 'loncha cocido cocida braseado braseada trufado trufada fiambre cuit',
    from: ['meat'],
    to: 'deli',
  },
  {
    en: 'diet zero sparkling fizzy',
    es: 'zero light gas exprimida',
    from: ['fruit_veg'],
    to: 'drinks',
  },
];
