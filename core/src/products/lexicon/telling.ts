import { listOf } from './dictionary';

const ENGLISH = `baby baked battered bio black breaded brown cat chilli chopped condensed cooked
  dark decaf diet dog dried evaporated free fried frozen garden garlic goat gold grated green
  ground hot iced instant kidney lactose light low max mini organic pickled raw red reduced
  salted scotch semi smoked sour sparkling spicy spreadable spring stuffed sweet unsalted
  unsmoked vegan vegetarian wholemeal wholewheat zero`;

const SPANISH = `adobado ahumado almibar asado azucarado basura bebe braseado cabra calcio
  campero caramelizado cocido concentrado condensado congelado descafeinado deshidratado
  desnatado dulce ecologico edulcorado empanado escabeche frito gas gato gluten infantil integral
  lactosa ligero limpieza marinado molde molido morado negro oveja perro picante prefrito rafia
  rallado rebozado relleno rojo sin tostado triturado vapor vegano vegetal zero`;

/** The keys of words that make another product of whatever they describe. */
export const TELLING = new Set(listOf(`${ENGLISH} ${SPANISH}`));
