import { CATALAN, catalanPlural } from './catalan';
import { SPANISH_RARE } from './spanish-rare';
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

  nouns: `abadejo aceite aceituna acelga agua aguacate ajo albahaca albaricoque alcachofa
    alcaparra alioli almeja almendra aloe alubia anacardo anchoa anís apio arándano argán arroz
    atún avellana avena azafrán azúcar bacalao bacon banana batido berberecho berenjena berro
    bizcocho bocadillo boletus bombón boniato bonito boquerón brócoli buey burger caballa cabra
    cabrito cacahuete cacao café calabacín calabaza calamar caldo canela cangrejo canónigo caqui
    caramelo carne castaña cazón cebada cebolla cebolleta cebollino centeno cerdo cereal cereza
    cerveza champiñón chía chipirón chirimoya chirivía chirla chocolate chorizo cilantro ciruela
    clementina coco codorniz cogollo col cola coliflor comino conejo cordero crema cúrcuma curry
    dátil dorada empanada emperador endibia eneldo ensalada escarola espárrago espelta espinaca
    flan fletán frambuesa fresa fruta fruto galleta gamba gambón garbanzo gazpacho granada
    guindilla guisante gula haba helado hielo hierbabuena higo hinojo huevo jamón jengibre judía
    kiwi langostino lasaña laurel lavanda leche lechuga lenguado lenteja lima limón lino lubina
    macadamia maíz mandarina mango mantequilla manzana manzanilla maracuyá marisco mayonesa
    mejillón melocotón melón membrillo menta merluza miel mora mostaza nabo naranja nata navaja
    nectarina níscalo níspero nuez oliva orégano ostra oveja paella pan panga papaya paraguayo
    pasa pasta patata pato pavo pepinillo pepino pera perca perejil pescadilla pescado pesto
    pimentón pimienta pimiento piña piñón pipa pistacho pizza plátano poleo pollo pomelo postre
    pota praliné puerro pulpo queso quinoa rabanito rábano rape remolacha repollo rodaballo
    romero ron rooibos rúcula sal salmón salsa sandía sándwich sardina sardinilla sarraceno sepia
    sésamo seta soja sopa stracciatella tarta té teriyaki ternera tila toffee tofu tomate tomillo
    tortilla trigo trucha trufa turrón uva vaca vainilla verdura vieira vinagre vino yogurt
    zanahoria zumo`,

  forms: `acondicionador aguja ala albóndiga algodón ambientador amoniaco anilla aperitivo arena
    aro baguette barquillo barra barreño barrita base bastoncillo bayeta bebida berlina bífidus
    biscote bistec bocadito bolita bollo bolsa bombilla brazo brocheta brote butifarra callo
    canelón cápsula carrillada carrillera cava cecina cepillo champú chapata chicle chistorra
    chopped chuleta chuletón churrasco churro cinta coca cóctel codillo colonia combinado
    compresa confitura cono contramuslo cookie copo corazón corteza costilla cracker crepe
    croissant croqueta cruz cuajada cuarto cubito cuscús dado delicia dentífrico desengrasante
    desodorante detergente disco donut empanadilla emulsión enjuague ensaimada ensaladilla
    entrecot escalope escalopín escoba espetec espiral esponja espuma estrella estropajo fabada
    falda fiambre fideo fideuá filete film flauta fregona friegasuelos fuet fusilli gajo garrón
    gaseosa gel gelatina ginebra gnocchi gofre golosina granizado granola guacamole guante harina
    hélice hígado hogaza hojaldre hojuela horchata hummus infusión jabón jamoncito jarrete kéfir
    ketchup kombucha laca lacón lágrima lavavajillas lazo lejía levadura licor limpiacristales
    limpiador loción lomo loncha longaniza macarrón magdalena magro manita margarina masa
    mascarilla mascarpone medallón menestra mermelada miga mollete morcilla morcillo mortadela
    mosto mousse mozzarella muesli muslo nacho napolitana natilla néctar noodle nugget pajarita
    paleta paletilla palito palmera palomita pañal panceta panecillo pañuelo papel papilla pastel
    pastilla paté pechuga penne pico pila pinchito pincho pisto pluma potito presa pulguita puré
    quesito quitagrasas quitamanchas rabo ravioli recambio refresco regañá requesón risotto
    rodaja rollo rosco roscón rosquilla rulo saco salami salchicha salchichón salmorejo salteado
    sangría sazonador secreto semilla sérum servilleta sidra sirope sobao sobrasada solomillo
    sorbete spaghetti spray suavizante surimi taco tallarín tampón tiburón tira toallita tocino
    tónica torta tortellini tortita tosta vaso vela ventresca vermut vinagreta zanco`,

  qualifiers: `ácido adobado adulto agridulce ahumado ajillo albardado aliñado aliño almíbar
    aluminio amargo amarillo andaluz añejo añojo antical anticaspa aromático artesano asado
    azucarado azul baby balsámico bañado baño barbacoa basmati basura bebé blanco blando bola
    boloñesa bomba bote botellín brasa braseado bravo brie Burgos cabello caja cajún calcio
    campero campo canario caramelizado carbonara casero castellano cebo cheddar cherry chino
    claro cobertura cocido cocina cocinar color compra con_alas concentrado condensado
    conferencia confitado congelado corporal cortado corto cremoso crianza criollo cristal crudo
    crujiente cuatro cubierto curado dental dermo desalado descafeinado deshidratado deshuesado
    desmaquillante desmigado desnatado diente digestive doble ducha dulce duro duroc ecológico
    edam edulcorado embuchado emmental empanado en_zumo energético enriquecido entero escabeche
    escaldado especial espresso espumoso evaporado exprimido extra extrafino extrajugoso facial
    fermentado feta fibra fileteado fino flor francés frankfurt freír fresco frito fuerte fuerza
    fuji fundido fundir gallina garrafa gas gato gigante girasol glas glaseado gluten golden
    gordo gouda gourmet gran grande granja granny grano grasa gratinado griego grueso guarnición
    guisar hervido hierba higiénico hogar hoja horneado horno hueso húmedo ibérico iceberg
    infantil instantáneo integral intenso isotónico italiano jardinera jugo jugoso lactosa
    laminado largo lata lavado lechal light limpieza limpio líquido liso loncheado macerado
    maduro mano manojo máquina margarita María marinado marinera marino mechado mediano medio
    mesa mexicano mezcla micro microondas mineral mini mixto molde molido montar morado moreno
    multicereal multiusos natural negro noche normal nuevo omega ondulado oreado oriental Padrón
    paja pardina parmesano parrilla partido payés pelado pequeño perfumado perro picado picante
    pino pinto piquillo plancha plano plástico polvo precocido precocinado proteína provenzal
    pueblo pulpa puro rallado rama rebozado reciclado redondo refinado refrigerado relleno
    reserva rizado rojo romano ropa rosa rosado rústico rustido salado salmuera sazonado seco
    semicurado semidesnatado semiseco sensible serrano silvestre sin soluble suave suelo surtido
    tablet tableta tarro tierno tinto tostado triguero triturado troceado tropical trozo trufado
    UHT ultra vacuno vapor variado vegano vegetal verde viejo virgen virgen_extra vitamina yodado
    zero`,

  fillers: `a ahorro al amb and c calidad clásico classic con cuña d de del e el en estilo
    familiar i la las los nacional original para per sabor selección tipo tradicional y`,

  packs: `aprox bandeja barqueta blíster bocabajo botella brik calibre cat categoría cubeta
    doypack envasado envase estuche flowpack formato granel kg kilo lote malla oferta pack paq
    paquete peso pet pieza pk pz pza retráctil tarrina terrina tub tubo u ud uds un und unid
    unidad unidades`,

  rare: SPANISH_RARE,

  variants: `light: ligero; tarro: frasco; yogurt: yogur, iogurt; spaghetti: espagueti; burger:
    hamburguesa; fresa: fresón; ala: alita; taco: taquito; zero: cero; conferencia: conference;
    rama: ramo; ecológico: eco, bio, orgánico; ${CATALAN}; gnocchi: ñoqui; patata: papa`,

  abbreviations: `sin lactosa: s lact, s lactosa, s lac, sin lac, s l, sl; lactosa: lact;
    sin gluten: s gluten, s glut, sg; sin azúcar: s azucar, s azuc, s az, s a, sin az, sin azuc,
    s azu; sin gas: s gas; sin hueso: s hueso, s h, s hues; sin sal: s sal; sin corteza:
    s corteza, s cort; sin piel: s piel; sin alcohol: s alcohol, s alc; sin semillas: s semillas,
    s sem, s semilla, s pepitas, sin pepitas; sin cafeína: s cafeina, s caf; sin pulpa: s pulpa;
    semidesnatado: semi, semidesn, semides, semid, s desnatada, s desn; semicurado: semi curado,
    s curado, semic; semiseco: semi seco; leche semidesnatada: leche semi, leche semi desnatada,
    l semi, leche sem, lech semi; llet semidesnatada: llet semi; bolsa de basura: b basura,
    b bas; queso semicurado: queso semi, q semi, queso semi curado; desnatado: desn, desnat,
    desna; entero: ent; natural: nat, natur, natu; integral: int, integ, integr; ecológico: ecol,
    ecolog; congelado: cong, congel, ultracongelado, ultrac; cocido: coc, coci; rallado: rall,
    ralla; triturado: trit; tostado: tost; molido: mol; descafeinado: descaf, desc; ibérico: ib,
    iber; serrano: serr; curado: cur; ahumado: ahum; blanco: bco, bca, blco, blanc; tinto: tto;
    grande: gde; pequeño: peq; mediano: med; especial: esp; líquido: liq; relleno: rell;
    higiénico: hig, higien; bandeja: bdja, band, bja, bdj; botella: bot; brik: brick, bk; extra:
    ext, ex; virgen_extra: virgen e, v e, v extra, virg extra, vir ext, v ext;
    aceite de oliva virgen_extra: aove; aceite: acte, aceit; aceite de oliva: ac oliva, a oliva,
    ac oliv, a o, ao, aceite ol; virgen: virg, vir; aceitunas: aceitu; oliva: oliv; girasol: gir,
    giras; queso: q, qso, ques; yogur: yog, yoghourt, yogourt; mantequilla: manteq, mant;
    chocolate: choc, choco, chocol; galletas: gall, gallet; mermelada: merm; bebida: beb; batido:
    bat; cerveza: cerv, cza; zumo: z, zum; refresco: refr; energético: energ; jamón: jam;
    jamón serrano: j serrano, j serr; jamón cocido: j cocido; aceituna rellena: aceit rell,
    aceit rellena; pechuga: pech, pchga; filetes: filet, fil, flte; pollo: poll; ternera: tern;
    vacuno: vac, vacu; hamburguesa: hamb, hambur, hamburg; burger: burg, burguer; vacuno y cerdo:
    vac cer, vac cerd; boví i porc: bov porc; lonchas: lonch, lon, lonc; salchichas: salch;
    longaniza: long, longa; solomillo: solom; contramuslo: contram; bacalao: bac, bacal; salmón:
    salm; mejillones: mejill, mej; langostino: lang, langost; boquerones: boq; manzana: manz,
    mzna; tomate: tom; pimiento: pim, pmto, pimto, pto, pimient; patatas: pat; zanahoria: zanah,
    zana; champiñón: champi, champin; naranja: nar, nja, naranj; melocotón: meloc; plátano: plat;
    cebolla: ceb, ceboll; lechuga: lechu; ensalada: ens, ensal; espárragos: esparr; garbanzos:
    garb; verduras: verdu; piquillo: piq; conferencia: conf; almendra: alm, almend; azúcar: azuc;
    detergente: det, deterg; suavizante: suaviz; limpiador: limp; lavavajillas: lavav, lavavaj,
    lavavajilla; friegasuelos: fregasuelos; desodorante: deo, desod; toallitas: toall;
    servilletas: serv, servill; bolsa: bol, bols, bsa; máquina: maq; aluminio: alum; spaghetti:
    spagueti, spaguetti, espaguetti; bacon: beicon, baicon; mozzarella: mozz, mozarella,
    mozzarela; brócoli: broculi; endibias: endivia, endivias; caqui: kaki; croissant: cruasan,
    croisant; cuscús: cous cous; mayonesa: mahonesa; ColaCao: cola cao; ElPozo: el pozo; sin: s/;
    con: c/, a/; rellena de anchoa: r anchoa; bebida energética: b energetica, b energ;
    formatge semicurat: formatge semi; Coca-Cola: c cola; troceado: troc; barbacoa: barb, bbq;
    familiar: fam; proteína: prot; negro: neg; microfibra: microf; refrigerado: ref, refrig;
    talla 1: t1; talla 2: t2; talla 3: t3, t 3; talla 4: t4, t 4; talla 5: t5, t 5; talla 6: t6,
    t 6; formatge: form, format; del día: del dia; picada: picad; preparado: prep;
    bebida de avena: b avena; bebida de soja: b soja; bebida de almendra: b almendra,
    b almendras; aceite de girasol: ac girasol, a girasol; claro: cl; escabeche: escab; cápsulas:
    caps; rosquillas: rosq; croquetas: croq; magdalenas: magd; mandarina: mand; vainilla: vain;
    concentrado: conc; laminado: lam; fresco: fco, fca; adobado: adob; azucarado: azucdo; rojo:
    roj; mezcla: mezc; sin cebolla: s ceb; sin espinas: s espinas, s esp; primera: 1a; chorizo:
    chor; mortadela: mort; pan de molde: pan m, p molde; sabor: sab; clásico: clas, clasic;
    original: orig; tradicional: trad; selección: sel, selec; roll-on: rollon; en aceite: en a,
    en ac; para: p/; hummus: humus; Coca-Cola zero: coca cola z; cola zero: cola z; kéfir:
    quefir; reserva: rva; tarrina: tarr; mil flores: milflores; piel de sapo: pell de gripau,
    pell gripau; carne picada: carne pic; con gas: cg; con_alas: c alas; doble capa: 2c, d capa;
    formato ahorro: f ahorro; formato familiar: f familiar; filete: fte, flt; formatge ratllat:
    f ratllat, f ratll; formatge fresc: f fresc; pechuga: pechu, pchg; cornflakes: corn flakes;
    Estrella_Galicia: e galicia, est galicia; Estrella_Damm: e damm, est damm; San_Miguel:
    s miguel; Font_Vella: f vella; Gallina_Blanca: g blanca; Don_Simón: d simon; papel higiénico:
    p hig; bolsa: bls; bandeja: bdeja, bnd, saf; manojo: mjo; granel: grnl, grl; botella: btl,
    botell; lata: lta; brik: brk; paquete: pqte; pieza: pzas; garrafa: garr, gfa; frasco: fsco;
    lonchas: lch, lchs, lonchs; finas: fnas; deshuesado: deshue; salsa: sals; salsa americana:
    s americana; cerdo: cdo; conejo: conej; cordero: cord; costilla: cost; chuleta: chul;
    merluza: merl; calabacín: calabac; berenjena: berenj; aguacate: aguac; espinacas: espin;
    alubias: alub; macarrones: macarr; cereales: cere; bizcocho: bizc; natillas: natill; helado:
    hel; frambuesa: framb; albaricoque: albar; avellana: avell; cacahuete: cacah; vinagre: vinag;
    harina: har; levadura: lev; champú: chp; acondicionador: acond; dentífrico: dentif;
    ambientador: ambient; desmaquillante: desm, desmaq; edulcorado: edulc, edul; enriquecido:
    enriq; exprimido: expr, exprim; soluble: solub; rebozado: reboz; amarillo: amllo; verde: vde;
    negro: ngo, ngra; dulce: dulc; surtido: surt; vegetal: veg; importación: imp, import;
    nacional: nac, nal; selección: selecc; espresso: expreso; sin azúcar: s azucares,
    sin azucares; sin alcohol: sin alc; bajo en sal: b sal, r sal; gran reserva: g reserva,
    g rva; punto de sal: pto sal, p sal; farcida anxova: f anxova; bandeja: ban; malla: mal;
    pack: pac; unidad: uni; envase: env; sin semillas: s pep, sin pep, sin sem; DO: d o; DOP:
    d o p; IGP: i g p; cuscús: cus cus; champiñón laminado: champ lam, champ laminado`,
};
