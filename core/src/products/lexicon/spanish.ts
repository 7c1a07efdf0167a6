import { CATALAN, catalanPlural } from './catalan';
import type { Role, Vocabulary } from './types';

const UNSTRESSED: Record<string, string> = { á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u' };

function plural(word: string): string {
  if (/[aeiouáéó]$/.test(word)) return `${word}s`;
  if (word.endsWith('z')) return `${word.slice(0, -1)}ces`;
  return `${word.replace(/[áéíóú](?=[ns]$)/, (vowel) => UNSTRESSED[vowel] ?? vowel)}es`;
}

function inflect(word: string, role: Role): string[] {
  const gendered = (role === 'qualifier' || role === 'filler') && /..o$/.test(word);
  const feminine = gendered ? [`${word.slice(0, -1)}a`, `${word.slice(0, -1)}as`] : [];
  return [plural(word), ...feminine, catalanPlural(word)];
}

export const SPANISH: Vocabulary = {
  inflect,

  nouns: `aceite aceituna acelga agua aguacate ajo albahaca albaricoque alcachofa alcaparra alioli
    almeja almendra alubia anacardo anchoa apio arándano arroz atún avellana avena azafrán azúcar
    bacalao bacon banana berberecho berenjena boniato bonito boquerón brócoli caballa cabra cacahuete
    cacao café calabacín calabaza calamar canela cangrejo canónigo caqui caramelo carne castaña cebolla
    cebolleta cebollino centeno cerdo cereal cereza cerveza champiñón chía chipirón chirimoya chocolate
    chorizo cilantro ciruela clementina coco cogollo col cola coliflor comino conejo cordero crema
    cúrcuma curry dátil dorada endibia ensalada escarola espárrago espelta espinaca frambuesa fresa
    fruta fruto galleta gamba gambón garbanzo granada guindilla guisante haba hielo hierbabuena
    higo huevo jamón jengibre judía kiwi langostino laurel leche lechuga lenguado lenteja lima limón
    lubina maíz mandarina mango mantequilla manzana manzanilla marisco mayonesa mejillón melocotón
    melón membrillo menta merluza miel mora mostaza nabo naranja nata nectarina níspero nuez oliva
    orégano oveja pan papaya paraguayo pasa pasta patata pavo pepinillo pepino pera perejil pescado
    pimentón pimienta pimiento piña piñón pipa pistacho plátano pollo pomelo pota puerro pulpo queso
    quinoa rábano rabanito rape remolacha repollo romero ron rúcula sal salmón salsa sandía sardina
    sardinilla sepia sésamo seta soja té ternera tofu tomate tomillo trigo trucha trufa turrón uva vaca
    vainilla verdura vinagre vino yogurt zanahoria zumo tortilla burger`,

  forms: `aguja ala albóndiga algodón ambientador amoniaco aperitivo arena baguette barquillo
    barra barrita bastoncillo batido bayeta bebida bífidus biscote bistec bizcocho bocadillo bolsa
    bollo bombón brocheta brote butifarra caldo canelón cápsula cava cecina cepillo champú chapata
    chicle chistorra chopped chuleta chuletón cinta colonia compresa confitura contramuslo cookie copo
    corazón corteza costilla cracker croissant croqueta cuajada cuarto cubito cuscús dado dentífrico
    desengrasante desodorante detergente disco empanada empanadilla ensaimada ensaladilla entrecot
    escalopín esponja espetec espiral estropajo fabada fiambre fideo fideuá filete film flan fregona
    friegasuelos fuet gazpacho gel gelatina ginebra gofre golosina granizado granola guacamole guante
    harina helado hélice hígado hogaza hojaldre horchata hummus infusión jabón jamoncito
    kéfir ketchup kombucha lacón lasaña lavavajillas lejía levadura licor limpiacristales limpiador
    lomo loncha longaniza macarrón magdalena magro margarina masa mascarilla mascarpone medallón
    menestra mermelada miga morcilla mortadela mousse mozzarella muesli muslo nacho napolitana natilla
    néctar noodle nugget paella paleta paletilla palito palmera palomita panceta panecillo pañal
    pañuelo papel papilla pastel pastilla paté pechuga pico pila pisto pizza pluma postre potito puré
    quesito quitagrasas quitamanchas ravioli refresco requesón rodaja rollo rosquilla saco salami
    salchicha salchichón salmorejo salteado sándwich sazonador secreto semilla servilleta sidra sobao
    sobrasada solomillo sopa sorbete spaghetti suavizante surimi taco tallarín tampón tarta
    tira toallita tocino tónica tortellini tortita ventresca vermut vinagreta acondicionador`,

  qualifiers: `ácido adobado adulto ahumado ajillo aliñado almíbar aluminio amargo amarillo añejo añojo
    artesano asado azucarado azul baby balsámico bandeja baño barbacoa basmati basura bebé blanco
    blando bola boloñesa bomba bote botella botellín bravo brie brik Burgos caja calcio campero canario
    carbonara casero cebo cheddar cherry cocido cocina cocinar compra concentrado condensado
    conferencia congelado corporal cortado corto cremoso crianza cristal crudo crujiente cuatro curado
    dental descafeinado deshidratado deshuesado desmaquillante desnatado diente digestive doble ducha
    dulce duro ecológico edam edulcorado emmental empanado energético entero escabeche especial
    espresso exprimido extra extrafino facial familiar feta fino flor frankfurt freír fresco frito
    fuerte fuji fundido fundir garrafa gas gato gigante girasol gluten golden gordo gouda grande granja
    granny grano grasa griego grueso guarnición guisar higiénico hogar hoja horno hueso húmedo ibérico
    iceberg infantil instantáneo integral intenso isotónico italiano jugo lactosa laminado largo lata
    lavado ligero light limpieza limpio líquido loncheado maduro malla mano máquina margarita María
    marinado marino mediano mesa mezcla mineral mini mixto molde molido montar morado moreno multiusos
    natural negro normal nuevo Padrón pardina parmesano partido pelado pequeño perro picado picante
    pinto piquillo plancha plano plástico polvo precocido proteína pueblo pulpa puro rallado rama
    rebozado reciclado redondo refinado refrigerado relleno reserva rojo romano ropa rosa rosado rústico
    sabor salado seco semicurado semidesnatado serrano sin soluble suave suelo surtido tableta tarrina
    tarro tierno tinto tostado triguero triturado troceado trozo UHT vacuno vapor variado vegano vegetal
    verde viejo virgen yodado zero claro gallina premium`,

  fillers: `de del la el los las al a en con y e para d i amb and c pack paquete paq pk granel unidad
    unidades ud uds u un und unid pieza pza pz kg kilo peso aprox original clásico classic tradicional
    nacional selección ahorro formato oferta pet envasado`,

  variants: `yogurt: yogur, iogurt; spaghetti: espagueti; burger: hamburguesa; fresa: fresón;
    ala: alita; taco: taquito; zero: cero; ecológico: eco, bio, orgánico; ${CATALAN}`,

  abbreviations: `sin lactosa: s lact, s lactosa, s lac, sin lact, sin lac, s l, sl; sin gluten: s gluten,
    s glut, sg; sin azúcar: s azucar, s azuc, s azuca, s az, s a, sin az, sin azuc, s azu; sin gas: s gas;
    sin hueso: s hueso, s h, s hues; sin sal: s sal; sin corteza: s corteza, s cort; sin piel: s piel;
    sin alcohol: s alcohol, s alc; sin semillas: s semillas, s sem, s semilla, s pepitas, sin pepitas;
    sin cafeína: s cafeina, s caf; sin pulpa: s pulpa; semidesnatado: semidesn, semides, semid;
    leche semidesnatada: leche semi, leche semi desnatada, l semi, leche sem, lech semi;
    llet semidesnatada: llet semi; queso semicurado: queso semi, q semi, queso semi curado;
    desnatado: desn, desnat, desna; entero: ent; natural: nat, natur, natu; integral: int, integ, integr;
    ecológico: ecol, ecolog; congelado: cong, congel, ultracongelado, ultrac; cocido: coc, coci;
    rallado: rall, ralla; triturado: trit; tostado: tost; molido: mol; descafeinado: descaf, desc;
    ibérico: ib, iber; serrano: serr; curado: cur; ahumado: ahum; blanco: bco, bca, blco, blanc;
    tinto: tto; grande: gde, gran; pequeño: peq; mediano: med; especial: esp; líquido: liq; relleno: rell;
    higiénico: hig, higien; bandeja: bdja, band, bja, bdj; botella: bot; brik: brick, bk; extra: ext;
    virgen extra: v e, v extra, virg extra, vir ext, v ext; aceite de oliva virgen extra: aove;
    aceite: acte, aceit; aceitunas: aceitu; oliva: oliv; girasol: gir, giras; queso: q, qso, ques;
    yogur: yog, yoghourt, yogourt; mantequilla: manteq, mant; chocolate: choc, choco, chocol;
    galletas: gall, gallet; mermelada: merm; bebida: beb; batido: bat; cerveza: cerv, cza; zumo: z, zum;
    refresco: refr; energético: energ; jamón: jam; pechuga: pech, pchga; filetes: filet, fil, flte;
    pollo: poll; ternera: tern; vacuno: vac, vacu; hamburguesa: hamb, hambur, hamburg; burger: burg,
    burguer; vacuno y cerdo: va ce, vac cer, vac cerd; boví i porc: bo por, bov porc; lonchas: lonch, lon,
    lonc; salchichas: salch; longaniza: long, longa; solomillo: solom; contramuslo: contram;
    bacalao: bac, bacal; salmón: salm; mejillones: mejill, mej; langostino: lang, langost;
    boquerones: boq; manzana: manz, mzna; tomate: tom, tomat; pimiento: pim, pmto, pimto, pto, pimient;
    patatas: pat; zanahoria: zanah, zana; champiñón: champi, champin; naranja: nar, nja, naranj;
    melocotón: meloc; plátano: plat; cebolla: ceb, ceboll; lechuga: lechu; ensalada: ens, ensal;
    espárragos: esparr; garbanzos: garb; verduras: verdu; piquillo: piq, piqui; conferencia: conf;
    almendra: alm, almend; azúcar: azuc; detergente: det, deterg; suavizante: suaviz; limpiador: limp;
    lavavajillas: lavav, lavavaj, lavavajilla; friegasuelos: fregasuelos; desodorante: deo, desod;
    toallitas: toall; servilletas: serv, servill; bolsa: bol, bols; máquina: maq; aluminio: alum;
    spaghetti: spagueti, spaguetti, espaguetti; bacon: beicon, baicon;
    mozzarella: mozz, mozarella, mozzarela; brócoli: broculi; endibias: endivia, endivias; caqui: kaki;
    croissant: cruasan, croisant; cuscús: cous cous; mayonesa: mahonesa; ColaCao: cola cao;
    ElPozo: el pozo; premium: deluxe; talla 1: t1; talla 2: t2; talla 3: t3, t 3; talla 4: t4, t 4;
    talla 5: t5, t 5; talla 6: t6, t 6; formatge: form, format; del día: del dia`,
};
