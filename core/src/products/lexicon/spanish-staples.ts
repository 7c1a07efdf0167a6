import type { StapleGroup } from './types';

/** Where goods come from. None of these names a recipe or a kind too, as `Burgos` does. */
const ORIGINS = `Almería Andalucía Aragón Asturias California Cantábrico Cataluña Catalunya Ebre
  Ebro Empordà España Extremadura Galicia Girona Huelva importación Jaén Lérida Lleida local
  Málaga Mallorca Maresme Marruecos Murcia Navarra origen país Perú Pirineo proximidad Valencia`;

/** It may carry `con`, since that after a vegetable is what is left of Consum. */
const PRODUCE: StapleGroup = {
  kind: 'produce',
  optional: `fresco bolsa red caja cesta manojo saco grande mediano pequeño gordo extra primera
    entero lavado maduro punto su temporada español gallego andaluz valenciano huerta campo
    selecto premium IGP DOP limpio cultivado cultivo vaso super con ${ORIGINS}`,
  staples: `plátano: canario Canarias IGP; banana; manzana; golden, manzana golden: amarilla;
    manzana fuji; manzana roja, manzana starking: dulce; manzana gala: royal; manzana granny:
    Smith ácida verde; manzana reineta; manzana pink lady; pera; pera conferencia, conferencia:
    Rincón Soto; pera ercolina; pera blanquilla; naranja:
    mesa postre navel dulce navelina lane late; naranja zumo; mandarina, clementina:
    hoja dulce clementina clemenules clemenvilla orri nadorcott; limón:
    amarillo verna primofiori fino; lima; pomelo; fresa: dulce; arándano; frambuesa; mora;
    cereza: Jerte; ciruela; ciruela roja; melocotón; melocotón rojo; melocotón amarillo: Calanda;
    nectarina: amarilla; paraguayo; albaricoque; uva blanca, uva verde: sin semilla; uva negra,
    uva roja: sin semilla; kiwi: verde green Zespri hayward; kiwi gold, kiwi amarillo: Zespri;
    melón: piel sapo partido medio; melón galia; sandía:
    negra rayada sin semilla mini partida media; piña: dulce tropical golden; mango; papaya;
    aguacate: hass; granada; caqui: persimon; higo; tomate, tomate ensalada: redondo liso;
    tomate pera; tomate rama; tomate cherry: redondo; tomate rosa: Barbastro; tomate canario;
    tomate raf: asurcado; tomate kumato, tomate negro; pepino: español corto francés;
    pepino holandés; calabacín: verde; calabacín blanco; berenjena: negra morada;
    berenjena rayada; calabaza: cacahuete violín butternut; calabaza troceada, calabaza trozo,
    calabaza dado; pimiento rojo|verde: lamuyo; pimiento italiano, pimiento freír: verde;
    pimiento amarillo; pimiento Padrón; pimiento tricolor; cebolla:
    seca amarilla grano dorada Recas buti; cebolla dulce; cebolla morada, cebolla roja;
    cebolla blanca; cebolleta, cebolla tierna; ajo: seco morado blanco cabeza; ajo tierno, ajete:
    tierno; puerro; apio: verde rama; zanahoria; patata:
    nueva blanca selecta todo uso monalisa kennebec agria; patata roja; patata guarnición;
    patata freír; boniato, batata: rojo; brócoli; coliflor: blanca; repollo, col: liso; lechuga;
    iceberg, lechuga iceberg; lechuga romana; cogollo: lechuga Tudela; escarola; endibia;
    canónigo; rúcula; espinaca: baby hoja cortada; acelga: hoja; alcachofa: Tudela; judía verde,
    judía tierna, judía plana: plana; espárrago verde, espárrago triguero: verde fino; champiñón:
    blanco París; champiñón laminado: limpio; jengibre: raíz; perejil; cilantro; rábano,
    rabanito: rojo; remolacha cocida; chirimoya; níspero; coco; castaña; nabo; chirivía; hinojo;
    col lombarda, lombarda; lechuga roble: hoja; brote tierno: ensalada; ensalada mezcla,
    mezclum: ensalada mezclum; seta: ostra; hierbabuena; albahaca; haba; maíz mazorca, mazorca;
    manzana verde; ciruela amarilla|negra; melón cantalupo|amarillo; uva: sin semilla;
    tomate cherry pera, cherry pera; patata cocer; col rizada; lechuga batavia; corazón lechuga,
    corazón romana: romana; judía redonda: verde; champiñón portobello; menta; cebollino;
    remolacha; canónigo rúcula; ensalada gourmet; ensalada cuatro estaciones; pera limonera;
    cebolla Figueres; cebolla francesa; patata microondas, patata micro; col Bruselas;
    ensalada mixta; borraja; cardo; grelo; berro; eneldo; platerina; pitahaya; yuca;
    seta shiitake, shiitake`,
};

const MEAT_AND_FISH: StapleGroup = {
  kind: 'commodity',
  optional: `fresco extra limpio grande mediano pequeño vacío primera selecto IGP DOP ración
    certificado ${ORIGINS}`,
  staples: `pechuga pollo, pechuga: entera blanco amarillo; filete pechuga, pechuga fileteada,
    filete pollo: pollo fina corte; pollo: entero blanco amarillo; ala pollo, ala: partida;
    muslo pollo, muslo; contramuslo pollo, contramuslo; jamoncito pollo, jamoncito,
    muslito pollo; solomillo pollo; cuarto trasero, trasero pollo: pollo; pechuga pavo,
    pavo loncha: loncha fina extrafina finísima corte %; filete pavo: pechuga; lomo cerdo,
    cinta lomo, filete lomo: cinta filete blanco fino; lomo adobado: cerdo cinta;
    solomillo cerdo: blanco entero; costilla cerdo: tira troceada; chuleta cerdo, chuleta lomo:
    lomo; chuleta aguja: cerdo; secreto cerdo: filete; panceta: cerdo filete loncha; magro cerdo;
    conejo: entero; filete ternera, filete vacuno, filete añojo, bistec ternera: plancha;
    picada vacuno, picada ternera: carne preparado; picada cerdo: carne preparado; picada mixta,
    picada vacuno cerdo: carne preparado; picada pollo: carne preparado; burger vacuno,
    burger ternera: meat m; burger mixta, burger vacuno cerdo: meat m; burger pollo: meat m;
    jamón cocido: loncha fina extrafino finísimo corte sándwich %; jamón serrano, jamón curado:
    loncha fina extrafino corte gran reserva bodega; paleta cebo: ibérica loncha 50%; jamón cebo:
    ibérico loncha 50%; bacon: loncha ahumado; chorizo: loncha; salchichón: loncha; mortadela:
    loncha; fuet, espetec: espetec Vic; salchicha frankfurt, frankfurt; longaniza: cerdo magro;
    butifarra: cerdo; salmón: filete lomo noruego rodaja atlántico; salmón ahumado:
    loncha noruego; filete merluza: sin piel cabo; miga bacalao, bacalao desmigado;
    dorada|lubina: entera crianza acuicultura; mejillón: vivo; langostino cocido; gamba pelada:
    cruda congelada; surimi, palito cangrejo, palito mar: palito; solomillo pavo|ternera;
    entrecot: ternera vacuno; ternera guisar, vacuno guisar, ternera estofado, vacuno estofado:
    carne taco trozo; chuleta cordero|pavo; codillo: cerdo; picada pavo: carne preparado;
    burger cerdo|pavo: meat m; albóndiga; jamón ibérico: loncha; taco jamón: serrano curado;
    taco bacon, tira bacon, cinta bacon: ahumado; lomo embuchado, lomo curado: loncha;
    chorizo dulce|picante: sarta; chorizo|salchichón ibérico: loncha; morcilla arroz|cebolla;
    sobrasada; chistorra; salchicha pollo|pavo; merluza: entera pincho; lomo merluza;
    filete bacalao, lomo bacalao; sardina; boquerón; boquerón vinagre; sepia; calamar;
    anilla calamar|pota; pulpo cocido: pata; almeja; gambón; langostino crudo; chorizo fresco,
    chorizo oreado: oreado; contramuslo sin hueso, filete contramuslo: pollo; aguja cerdo:
    filete; carrillada cerdo|ternera; lacón: loncha; cecina: loncha; salami: loncha;
    chorizo Pamplona; paleta serrana, paleta curada: loncha bodega reserva; bacalao punto sal:
    filete lomo; trucha: entera; pescadilla: entera; chipirón; emperador, pez espada:
    filete rodaja; filete panga|perca|tilapia|lenguado; gamba cocida`,
};

const GROCERIES: StapleGroup = {
  kind: 'commodity',
  optional: `garrafa caja bolsa grande mediano pequeño extra normal selecto IGP DOP 100%
    ${ORIGINS}`,
  staples: `leche entera: %; leche semidesnatada, semidesnatada: %; leche desnatada, desnatada:
    0% %; leche entera sin lactosa; leche semidesnatada sin lactosa; leche desnatada sin lactosa;
    leche condensada; leche evaporada; bebida avena; bebida soja; bebida almendra; bebida arroz;
    bebida coco; batido chocolate, batido cacao; huevo: gallina suelo moreno blanco; huevo L,
    huevo grande, huevo gran: clase talla T L suelo gallina moreno blanco; huevo M,
    huevo mediano: clase talla T M suelo gallina moreno blanco; huevo XL:
    clase talla super grande; huevo campero: gallina L M grande clase talla; huevo codorniz;
    yogur natural: vidrio; yogur natural azucarado, yogur azucarado, yogur azúcar: natural;
    kéfir: natural; mantequilla: pastilla; mantequilla sin sal: pastilla; margarina: vegetal;
    nata cocinar, nata cocina: líquida %; nata montar: líquida %; queso rallado, rallado:
    fundir pizza gratinar; queso fresco, Burgos: Burgos natural queso; queso untar:
    crema blanco suave natural; queso loncha: fundido sándwich; queso curado: mezcla cuña;
    queso semicurado: mezcla cuña; queso tierno: mezcla cuña; queso cabra, rulo cabra: rulo;
    mozzarella: fresca bola; flan huevo: baño María; natilla: vainilla; barra pan, barra,
    pistola: normal pistola común cuarto blanco; baguette: pan barra; chapata: pan; pan molde,
    molde blanco: blanco rebanada; pan molde integral, molde integral; pan rallado; pan tostado,
    biscote; pan burger: sésamo; pan hot dog, pan perrito; pan leche; tortilla trigo,
    tortilla mexicana: wrap; magdalena: redonda; croissant; spaghetti: pasta no; macarrón, pluma:
    pasta pluma no rayado; espiral: pasta; tallarín: pasta; fideo: no; fideo fino, fideo cabello,
    fideo cabellín: ángel; arroz: redondo extra grano; arroz largo: grano; arroz basmati:
    aromático; arroz bomba; arroz integral; harina, harina trigo; harina fuerza: trigo; azúcar:
    blanco blanquilla; azúcar moreno: caña; sal: fina marina mesa; sal gruesa, sal gorda: marina;
    avena: copo suave fino; miel: flor mil; mermelada fresa: extra; mermelada melocotón: extra;
    cacao soluble, cacao instantáneo; aceite oliva; aceite oliva virgen, aceite virgen;
    aceite oliva virgen_extra, aceite virgen_extra, oliva virgen_extra, aceite oliva extra;
    aceite oliva suave, aceite suave; aceite oliva intenso, aceite oliva 1º; aceite girasol:
    refinado; vinagre vino, vinagre blanco: blanco; vinagre manzana; vinagre limpieza; mayonesa:
    bote salsa; ketchup: bote; salsa soja; pimienta negra: molida; pimentón dulce: vera; orégano:
    hoja; canela molida; tomate frito: bote lata; tomate triturado: natural lata bote;
    garbanzo cocido, garbanzo bote, garbanzo tarro: bote tarro pedrosillano; lenteja cocida,
    lenteja bote, lenteja tarro: bote tarro pardina; alubia blanca cocida, alubia cocida,
    alubia blanca bote, alubia blanca tarro, alubia bote, alubia tarro: bote tarro;
    lenteja pardina; maíz dulce, maíz lata: lata grano; atún claro; atún oliva,
    atún aceite oliva: claro aceite lata; atún girasol, atún aceite girasol: claro aceite lata;
    atún natural: claro lata; mejillón escabeche: lata; sardinilla: aceite oliva girasol;
    sardina aceite, sardina oliva: oliva girasol; caballa aceite, caballa oliva:
    filete oliva girasol sur; bonito aceite, bonito oliva: norte oliva; berberecho: natural;
    anchoa: filete aceite oliva; aceituna anchoa, aceituna rellena, oliva anchoa:
    rellena verde manzanilla; aceituna negra: sin hueso; aceituna sin hueso: verde manzanilla;
    pepinillo: vinagre; pimiento piquillo, piquillo: entero; espárrago blanco: grueso lata bote;
    caldo pollo: casero; caldo verdura; caldo pescado; gazpacho: fresco; salmorejo: fresco;
    hummus: garbanzo; guacamole: fresco; tortilla patata; nuez: pelada mondada natural;
    almendra natural, almendra cruda: piel; pistacho: tostado; agua, agua sin gas:
    mineral natural manantial mineralización débil; agua gas: mineral; zumo naranja:
    refrigerado exprimido natural fresco 100% recién; zumo piña; zumo manzana; zumo melocotón;
    tónica; cerveza: rubia pilsen lager; cerveza sin alcohol, cerveza sin; vino tinto,
    vino negro; vino blanco; café molido: natural tueste; café molido mezcla;
    café molido descafeinado; café soluble: natural; café grano: natural tueste; hielo:
    cubito bolsa; guisante: fino congelado tierno; papel higiénico, higiénico:
    doble rollo capa suave blanco compacto acolchado 2 3 4; papel cocina, rollo cocina,
    papel hogar, rollo hogar: rollo doble absorbente gigante multiusos capa compacto blanco;
    papel aluminio, aluminio: rollo; papel horno, papel vegetal: vegetal; film:
    transparente papel; servilleta: papel blanca doble capa; pañuelo: papel bolsillo tisú;
    bolsa basura, saco basura: autocierre cierre fácil asa azul negra resistente perfumada verde;
    bolsa: plástico compra reciclada camiseta asa reutilizable %; bolsa papel; bolsa rafia:
    reutilizable compra; lejía: normal; lavavajillas mano, lavavajillas concentrado,
    lavavajillas ultra, vajilla mano: ultra concentrado; detergente líquido, detergente gel:
    ropa; gel ducha, gel baño: dermo; toallita bebé, toallita infantil: húmeda fresca;
    leche fresca; queso azul; queso viejo: mezcla; queso batido: fresco; quesito: porción;
    requesón; mozzarella rallada; pan integral, barra integral: barra; pan pueblo, pan payés:
    rebanado cortado; pan centeno; pico: pan; hojaldre: masa; base pizza, masa pizza; levadura;
    penne: pasta rigate; fusilli: pasta; fideuá: pasta fideo; cuscús; quinoa; garbanzo: seco;
    lenteja: seca; alubia pinta; alubia roja; tomate entero: pelado lata; tomate troceado: lata;
    tomate concentrado: doble; atún claro aceite; caldo carne; caldo cocido; crema verdura;
    crema calabaza; mostaza; alioli; vinagre balsámico, vinagre Módena: Módena; ajo polvo,
    ajo granulado, ajo molido; comino: molido; laurel: hoja; dátil; pasa: uva sultana;
    vino rosado; cava: brut; té verde; manzanilla: infusión; suavizante: concentrado azul;
    friegasuelos; limpiacristales; amoniaco; bayeta: microfibra multiusos; estropajo,
    fibra verde: fibra verde; nata spray, nata montada: spray montada; lavavajillas máquina,
    lavavajillas pastilla: pastilla todo uno 1; jabón mano: líquido dermo; bastoncillo: algodón;
    pila AA: alcalina; pila AAA: alcalina; leche entera|semidesnatada|desnatada calcio;
    batido fresa|vainilla; yogur natural desnatado, natural desnatado: 0%;
    yogur líquido fresa|natural; mantequilla sal: pastilla; queso rallado cuatro;
    havarti|gouda|edam|cheddar|emmental loncha; emmental|parmesano rallado; queso oveja:
    curado cuña; flan vainilla|queso; natilla chocolate; gelatina fresa; pan sin corteza:
    molde blanco; panecillo; pan pita; tortilla maíz; croissant mantequilla|chocolate;
    napolitana chocolate|crema; spaghetti|macarrón integral; arroz vaporizado|cocido;
    harina repostería|integral|maíz|avena;
    mermelada frambuesa|albaricoque|naranja|arándano|ciruela: extra; crema cacao: avellana;
    crema cacahuete, mantequilla cacahuete; vinagre Jerez: reserva;
    salsa barbacoa|brava|boloñesa; pimentón picante; canela rama; tomate rallado: natural;
    alubia pinta cocida, alubia pinta bote, alubia pinta tarro: bote tarro; alubia roja cocida,
    alubia roja bote, alubia roja tarro: bote tarro; alubia blanca; sardina tomate|escabeche;
    aceituna hueso: verde manzanilla; alcaparra; pimiento asado: tira; corazón alcachofa;
    piña jugo: su rodaja; melocotón|piña almíbar; tortilla patata cebolla, tortilla cebolla;
    tortilla patata sin cebolla, tortilla sin cebolla; patata prefrita: congelada; patata gajo;
    almendra|avellana tostada; almendra frita|molida; zumo tomate|uva; tinto verano;
    café soluble descafeinado; poleo: menta infusión; tila: infusión; té rojo|negro;
    bolsa congelación; lejía perfumada|detergente; detergente polvo|cápsula; fregona; dentífrico;
    cepillo dental, cepillo diente: medio; enjuague bucal, colutorio; disco desmaquillante,
    disco algodón: algodón redondo; arena gato; mejillón natural: lata; leche polvo;
    pimienta blanca: molida; cerveza limón|tostada; cebolla frita|caramelizada|polvo;
    puré patata; queso fresco cabra|ligero; atún escabeche: claro lata; feta: griego;
    espiral vegetal, espiral tricolor: pasta; cerveza limón, cerveza radler, radler;
    estropajo salvauñas, salvauñas; clara huevo: líquida pasteurizada; huevo cocido;
    grana padano; queso polvo: rallado; cuajada; pan tostado integral, biscote integral;
    barra rústica: pan; hogaza: pan; fideo grueso, fideo gordo: no; pajarita: pasta;
    placa lasaña|canelón: pasta cocida; sal yodada: fina marina mesa; levadura química: polvo;
    cacao puro: polvo desgrasado 0%; perejil seco: hoja; nuez moscada: molida; dátil sin hueso;
    ciruela pasa, ciruela seca: sin hueso; orejón: albaricoque; piñón: pelado; semilla calabaza:
    pelada; ventresca atún: claro aceite oliva; calamar salsa americana; calamar tinta: su;
    champiñón lata: laminado entero; mosto: uva; sidra; agua destilada; agua oxigenada;
    sal lavavajillas: máquina; abrillantador: lavavajillas máquina; quitagrasas: pistola spray;
    limpiador multiusos, multiusos: pistola spray; limpiador baño: pistola spray;
    guante látex|nitrilo|vinilo; desodorante roll-on, roll-on; maquinilla: afeitar desechable;
    espuma|gel afeitar; pan blanco`,
};

const TREATS: StapleGroup = {
  kind: 'treat',
  optional: 'bolsa caja grande pequeño extra',
  staples: `galleta María, María: dorada; digestive, galleta digestive; chocolate negro: tableta;
    chocolate leche: tableta extrafino; chocolate blanco: tableta; patata frita, patata lisa:
    lisa; yogur griego, griego: natural; yogur fresa; yogur limón; yogur coco; bífidus: natural;
    arroz leche; tortita maíz; tortita arroz; pipa: girasol; cacahuete: tostado; anacardo:
    natural crudo; palomita: maíz; nacho; pizza jamón queso: fresca; pizza cuatro queso: fresca;
    pizza barbacoa: fresca; croqueta jamón: serrano; cola; cola zero; gaseosa; horchata: chufa;
    galleta chocolate|avena|salada; chocolate almendra|avellana; chocolate negro almendra;
    patata ondulada|campesina: frita; yogur plátano|piña|vainilla|macedonia|fruta;
    griego fresa|azucarado|ligero|stracciatella: yogur natural;
    helado vainilla|chocolate|fresa|nata|turrón; pizza atún|pollo|margarita|carbonara: fresca;
    croqueta pollo|bacalao|cocido; empanada|empanadilla atún; lasaña boloñesa; ensaladilla: rusa;
    refresco naranja|limón; bebida energética; chicle menta|hierbabuena|fresa;
    turrón duro|blando|chocolate`,
};

export const SPANISH_STAPLES = [PRODUCE, MEAT_AND_FISH, GROCERIES, TREATS];
