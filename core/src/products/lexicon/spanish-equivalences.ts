import type { Equivalences, StapleGroup } from './types';

const PRODUCE: StapleGroup = {
  kind: 'produce',
  optional: `fresco bolsa red caja cesta manojo saco grande mediano pequeño gordo extra primera
    país entero lavado maduro punto su temporada Almería Murcia Valencia Huelva España`,
  staples: `plátano: canario Canarias IGP; banana; manzana; golden, manzana golden; manzana fuji;
    manzana roja: dulce; manzana gala: royal; manzana granny: Smith; manzana reineta;
    manzana pink lady; pera; pera conferencia; pera ercolina; pera blanquilla; naranja:
    mesa postre navel; naranja zumo; mandarina, clementina: hoja; limón; lima; pomelo; fresa;
    arándano; frambuesa; mora; cereza; ciruela; ciruela roja; melocotón; melocotón rojo;
    melocotón amarillo; nectarina; paraguayo; albaricoque; uva blanca, uva verde: sin semilla;
    uva negra, uva roja: sin semilla; kiwi: verde green Zespri; kiwi gold, kiwi amarillo: Zespri;
    melón: piel sapo; melón galia; sandía: negra rayada sin semilla; piña; mango; papaya;
    aguacate: hass; granada; caqui: persimon; higo; tomate, tomate ensalada; tomate pera;
    tomate rama; tomate cherry: redondo; tomate rosa; tomate canario; tomate raf; tomate kumato,
    tomate negro; pepino: español corto; pepino holandés; calabacín: verde; calabacín blanco;
    berenjena: negra morada; berenjena rayada; calabaza; pimiento rojo: California;
    pimiento verde; pimiento italiano, pimiento freír: verde; pimiento amarillo; pimiento Padrón;
    pimiento tricolor; cebolla: seca amarilla; cebolla dulce; cebolla morada, cebolla roja;
    cebolla blanca; cebolleta, cebolla tierna; ajo: seco morado blanco cabeza; ajo tierno;
    puerro; apio: verde; zanahoria; patata: nueva blanca; patata roja; patata guarnición;
    patata freír; boniato, batata; brócoli; coliflor; repollo, col: liso; lechuga; iceberg,
    lechuga iceberg; lechuga romana; cogollo: lechuga; escarola; endibia; canónigo; rúcula;
    espinaca: baby hoja cortada; acelga; alcachofa; judía verde, judía tierna, judía plana:
    plana; espárrago verde, espárrago triguero: verde; champiñón: blanco; champiñón laminado:
    limpio; jengibre: raíz; perejil; cilantro; rábano, rabanito; remolacha cocida; chirimoya;
    níspero; coco; castaña; nabo; chirivía; hinojo; col lombarda, lombarda; lechuga roble: hoja;
    brote tierno: ensalada; ensalada mezcla, mezclum; seta; hierbabuena; albahaca; haba;
    maíz mazorca, mazorca`,
};

const MEAT_AND_FISH: StapleGroup = {
  kind: 'commodity',
  optional: 'fresco extra limpio grande mediano pequeño vacío',
  staples: `pechuga pollo, filete pechuga, pechuga entera: entera filete fileteada fina corte;
    pollo: entero; ala pollo: partida; muslo pollo; contramuslo pollo, contramuslo;
    jamoncito pollo, jamoncito; solomillo pollo; cuarto trasero, trasero pollo: pollo;
    pechuga pavo: loncha fina; filete pavo: pechuga; lomo cerdo, cinta lomo: cinta filete;
    lomo adobado: cerdo cinta; solomillo cerdo; costilla cerdo; chuleta cerdo, chuleta lomo:
    lomo; chuleta aguja: cerdo; secreto cerdo; panceta: cerdo; magro cerdo; conejo: entero;
    filete ternera, filete vacuno, bistec ternera; picada vacuno, picada ternera:
    carne preparado; picada cerdo: carne preparado; picada mixta, picada vacuno cerdo:
    carne preparado; picada pollo: carne preparado; burger vacuno, burger ternera: meat m;
    burger mixta, burger vacuno cerdo: meat m; burger pollo: meat m; jamón cocido:
    loncha fina sándwich; jamón serrano, jamón curado: loncha fina; paleta cebo:
    ibérica loncha 50%; jamón cebo: ibérico loncha 50%; bacon: loncha ahumado; chorizo: loncha;
    salchichón: loncha; mortadela: loncha; fuet, espetec: espetec; salchicha frankfurt,
    frankfurt; longaniza: cerdo; butifarra: cerdo; salmón: filete lomo noruego; salmón ahumado:
    loncha noruego; filete merluza; miga bacalao, bacalao desmigado; dorada; lubina; mejillón;
    langostino cocido; gamba pelada; surimi, palito cangrejo, palito mar: palito`,
};

const GROCERIES: StapleGroup = {
  kind: 'commodity',
  optional: 'garrafa tarro caja bolsa grande mediano pequeño extra',
  staples: `leche entera; leche semidesnatada; leche desnatada; leche entera sin lactosa;
    leche semidesnatada sin lactosa; leche desnatada sin lactosa; leche condensada;
    leche evaporada; bebida avena; bebida soja; bebida almendra; bebida arroz; bebida coco;
    batido chocolate, batido cacao; huevo: gallina; huevo L, huevo grande: clase talla L suelo;
    huevo M, huevo mediano: clase talla M suelo; huevo XL: clase talla super grande;
    huevo campero: gallina L M grande; huevo codorniz; yogur natural; yogur natural azucarado,
    yogur azucarado; kéfir: natural; mantequilla: pastilla; mantequilla sin sal: pastilla;
    margarina: vegetal; nata cocinar, nata cocina: líquida; nata montar: líquida; queso rallado:
    fundir; queso fresco, queso Burgos: Burgos; queso untar: crema blanco; queso loncha;
    queso curado: mezcla cuña; queso semicurado: mezcla cuña; queso tierno: mezcla cuña;
    queso cabra, rulo cabra: rulo; mozzarella: fresca bola; flan huevo; natilla: vainilla;
    barra pan, barra: normal; baguette: pan; chapata: pan; pan molde, molde blanco: blanco;
    pan molde integral, molde integral; pan rallado; pan tostado; pan burger; pan hot dog,
    pan perrito; pan leche; tortilla trigo; magdalena; croissant; spaghetti: pasta; macarrón:
    pasta pluma; espiral, hélice: pasta; tallarín: pasta; fideo; fideo fino, fideo cabello:
    ángel; arroz: redondo extra; arroz largo; arroz basmati; arroz bomba; arroz integral; harina,
    harina trigo; harina fuerza: trigo; azúcar: blanco blanquilla; azúcar moreno: caña; sal:
    fina marina mesa; sal gruesa, sal gorda: marina; avena: copo suave fino; miel: flor mil;
    mermelada fresa: extra; mermelada melocotón: extra; cacao soluble; aceite oliva;
    aceite oliva virgen, aceite virgen; aceite oliva virgen extra, aceite virgen extra,
    oliva virgen extra; aceite oliva suave, aceite suave; aceite oliva intenso; aceite girasol:
    refinado; vinagre vino: blanco; vinagre manzana; vinagre limpieza; mayonesa: bote salsa;
    ketchup: bote; salsa soja; pimienta negra: molida; pimentón dulce; orégano: hoja;
    canela molida; tomate frito: bote lata; tomate triturado: natural lata bote; garbanzo cocido:
    bote; lenteja cocida: bote; alubia blanca cocida, alubia cocida: bote; lenteja pardina;
    maíz dulce: lata grano; atún claro; atún oliva: claro aceite lata; atún girasol:
    claro aceite lata; atún natural: claro lata; mejillón escabeche; sardinilla:
    aceite oliva girasol; sardina aceite: oliva girasol; caballa aceite, caballa oliva:
    filete oliva girasol; bonito aceite, bonito oliva: norte oliva; berberecho: natural; anchoa:
    filete aceite oliva; aceituna anchoa, aceituna rellena, oliva anchoa: rellena;
    aceituna negra; aceituna sin hueso: verde manzanilla; pepinillo: vinagre; pimiento piquillo,
    piquillo: entero; espárrago blanco; caldo pollo: casero; caldo verdura; caldo pescado;
    gazpacho: fresco; salmorejo: fresco; hummus: garbanzo; guacamole: fresco; tortilla patata;
    nuez: pelada natural; almendra natural, almendra cruda; pistacho: tostado; agua,
    agua sin gas: mineral natural; agua gas: mineral; zumo naranja:
    refrigerado exprimido natural fresco 100%; zumo piña; zumo manzana; zumo melocotón; tónica;
    cerveza: rubia; cerveza sin alcohol, cerveza sin; vino tinto, vino negro; vino blanco;
    café molido: natural; café molido mezcla; café molido descafeinado; café soluble: natural;
    café grano: natural; hielo: cubito bolsa; guisante: fino; papel higiénico, higiénico:
    doble rollo capa; papel cocina, rollo cocina, papel hogar, rollo hogar: rollo doble;
    papel aluminio, aluminio: rollo; papel horno: vegetal; film: transparente papel; servilleta:
    papel blanca; pañuelo: papel; bolsa basura, saco basura:
    autocierre cierre fácil asa azul negra resistente; bolsa: plástico compra reciclada camiseta
    asa reutilizable 50% 70% 80%; bolsa papel; bolsa rafia; lejía: normal; lavavajillas mano;
    detergente líquido; gel ducha, gel baño; toallita bebé, toallita infantil: húmeda;
    leche fresca; queso azul; queso viejo: mezcla; queso batido: fresco; quesito: porción;
    requesón; mozzarella rallada; pan integral: barra; pan pueblo; pan centeno; pico: pan;
    hojaldre: masa; base pizza, masa pizza; levadura; penne: pasta rigate; fusilli: pasta;
    fideuá: pasta fideo; cuscús; quinoa; garbanzo: seco; lenteja: seca; alubia pinta;
    alubia roja; tomate entero: pelado lata; tomate troceado: lata; tomate concentrado: doble;
    atún claro aceite; caldo carne; caldo cocido; crema verdura; crema calabaza; mostaza; alioli;
    vinagre balsámico, vinagre Módena: Módena; ajo polvo, ajo granulado, ajo molido; comino:
    molido; laurel: hoja; dátil; pasa: uva sultana; vino rosado; cava: brut; té verde;
    manzanilla: infusión; suavizante: concentrado; friegasuelos; limpiacristales; amoniaco;
    bayeta; estropajo; lavavajillas máquina; jabón mano: líquido; bastoncillo: algodón; pila AA:
    alcalina; pila AAA: alcalina`,
};

const TREATS: StapleGroup = {
  kind: 'treat',
  optional: 'bolsa caja grande pequeño extra',
  staples: `galleta María, María; digestive, galleta digestive; chocolate negro: tableta;
    chocolate leche: tableta extrafino; chocolate blanco: tableta; patata frita: lisa;
    yogur griego, griego: natural; yogur fresa; yogur limón; yogur coco; bífidus: natural;
    arroz leche; tortita maíz; tortita arroz; pipa: girasol; cacahuete: tostado; anacardo;
    palomita: maíz; nacho; pizza jamón queso: fresca; pizza cuatro queso: fresca; pizza barbacoa:
    fresca; croqueta jamón; cola; cola zero; gaseosa; horchata: chufa`,
};

export const SPANISH_EQUIVALENCES: Equivalences = {
  synonyms: `jamón cocido: jamón york, york, jamón dulce; dentífrico: pasta diente, pasta dental,
    crema dental, pasta dentífrica; alubia blanca: judía blanca; alubia cocida: judía cocida;
    loncha: loncheado; sin hueso: deshuesado; cuatro queso: 4 queso; tres delicias: 3 delicias;
    cuatro estaciones: 4 estaciones; cinco semilla: 5 semilla; cinco cereal: 5 cereal;
    ocho cereal: 8 cereal; tres chocolate: 3 chocolate; cocido: precocido; oliva suave:
    oliva 0.4; doble capa: 2 capa; fruto seco: fruta seca; cuatro estaciones: IV estaciones`,

  implied: `leche: UHT vaca; huevo pollo cerdo ternera pavo vacuno conejo cordero: fresco;
    cerveza cola Coca-Cola Pepsi Fanta Aquarius Nestea Mahou refresco tónica vino: lata botellín;
    mozzarella emmental gouda edam brie cheddar feta parmesano mascarpone Philadelphia: queso;
    Coca-Cola Fanta Pepsi cola Aquarius Kas: refresco; zero: azúcar;
    Mahou Cruzcampo Heineken Amstel Damm: cerveza; jamón chorizo salchichón fuet mermelada:
    extra; Asturiana Puleva Pascual: leche central lechera;
    Activia Actimel Danet Danacol Danonino Oikos Vitalinea: Danone yogur; KitKat Nescafé Nesquik:
    Nestlé; Nescafé Marcilla Bonka Saimaza: café; ColaCao Nesquik: cacao soluble;
    Nocilla Nutella: crema cacao; Bezoya Lanjarón Solán: agua mineral; Dodot: pañal;
    Colgate Sensodyne: dentífrico; Fairy Mistol: lavavajillas; Ariel Skip Wipp: detergente;
    Mimosín: suavizante; Lay's Ruffles Pringles: patata frita; Bimbo: pan molde; SOS Brillante:
    arroz; Tulipán: margarina; burger: meat; salmón merluza dorada lubina boquerón sepia calamar
    burger longaniza butifarra pizza: fresco; jamón chorizo salchichón mortadela salami bacon
    lacón chopped: loncha fina; serrano ibérico: curado; spaghetti macarrón tallarín fideo
    espiral hélice penne fusilli: pasta; chocolate: tableta extrafino; mermelada aceituna
    garbanzo lenteja alubia mayonesa pepinillo: bote tarro;
    atún sardinilla anchoa berberecho caballa aceituna: lata; pechuga lomo: filete fileteado;
    Estrella_Galicia Estrella_Damm San_Miguel: cerveza lata botellín especial;
    Font_Vella Vichy_Catalán: agua mineral; Red_Bull Monster: bebida energética lata`,

  puffery: `artesano auténtico bolsa caja casero extra gigante gourmet gran grande maxi mediano
    natural normal pequeño premium primera refrigerado selecto superior`,

  stapleGroups: [PRODUCE, MEAT_AND_FISH, GROCERIES, TREATS],
};
