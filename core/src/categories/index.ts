import { z } from 'zod';

const NAMES = {
  fruit_veg: ['Fruit & veg', 'Fruta y verdura'],
  meat: ['Meat', 'Carne'],
  fish: ['Fish', 'Pescado'],
  dairy: ['Dairy', 'Lácteos'],
  bakery: ['Bakery', 'Panadería'],
  deli: ['Deli', 'Charcutería'],
  ready_meals: ['Ready meals', 'Platos preparados'],
  frozen: ['Frozen', 'Congelados'],
  pasta_rice: ['Pasta & rice', 'Pasta y arroz'],
  tins_jars: ['Tins & jars', 'Conservas'],
  oils_sauces: ['Oils & sauces', 'Aceites y salsas'],
  breakfast_baking: ['Breakfast & baking', 'Desayuno y repostería'],
  snacks: ['Snacks', 'Aperitivos y dulces'],
  drinks: ['Drinks', 'Bebidas'],
  coffee_tea: ['Coffee & tea', 'Café y té'],
  alcohol: ['Alcohol', 'Alcohol'],
  cleaning: ['Cleaning', 'Limpieza'],
  household: ['Household', 'Hogar'],
  personal_care: ['Personal care', 'Cuidado personal'],
  baby: ['Baby', 'Bebé'],
  pets: ['Pets', 'Mascotas'],
  other: ['Other', 'Otros'],
} as const;

export type CategoryKey = keyof typeof NAMES;

export const CATEGORY_KEYS = Object.keys(NAMES) as [CategoryKey, ...CategoryKey[]];

export const categoryKeySchema = z.enum(CATEGORY_KEYS);

/** Reference data. A category's id is its key. */
export const categorySchema = z.object({
  id: categoryKeySchema,
  key: categoryKeySchema,
  nameEn: z.string(),
  nameEs: z.string(),
  isOther: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const CATEGORIES: readonly Category[] = CATEGORY_KEYS.map((key) => ({
  id: key,
  key,
  nameEn: NAMES[key][0],
  nameEs: NAMES[key][1],
  isOther: key === 'other',
}));

export const categoryName = (key: CategoryKey, locale: 'en' | 'es'): string =>
  NAMES[key][locale === 'en' ? 0 : 1];
