import { listOf } from './dictionary';

/** Words that make another product of whatever they describe. */
export const TELLING = new Set(
  listOf(`organic decaf diet zero light low reduced max frozen dried smoked pickled baked chopped
    cooked fried breaded battered condensed instant iced vegan vegetarian baby cat dog red green black
    sweet spring sparkling unsalted sour scotch hot ground goat wholemeal kidney garden free
    ecologico descafeinado congelado deshidratado ahumado frito triturado cocido asado empanado
    rebozado adobado relleno condensado concentrado rallado molido vegano vegetal bebe infantil gato
    perro rojo morado negro dulce gas integral limpieza basura almibar molde tostado sin lactosa
    gluten braseado marinado picante`),
);
