import { listOf } from './dictionary';

const ENGLISH = `baby baked battered bio black breaded cat chopped condensed cooked decaf diet dog
  dried evaporated free fried frozen garden goat gold green ground hot iced instant kidney light low
  max mini organic pickled red reduced scotch semi smoked sour sparkling spreadable spring sweet
  unsalted vegan vegetarian wholemeal zero`;

const SPANISH = `adobado ahumado almibar asado basura bebe braseado cocido concentrado condensado
  congelado descafeinado deshidratado dulce ecologico empanado frito gas gato gluten infantil
  integral lactosa limpieza marinado molde molido morado negro perro picante rafia rallado rebozado
  relleno rojo sin tostado triturado vapor vegano vegetal`;

/** The keys of words that make another product of whatever they describe. */
export const TELLING = new Set(listOf(`${ENGLISH} ${SPANISH}`));
