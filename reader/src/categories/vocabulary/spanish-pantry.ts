import type { Vocabulary } from './types';

export const SPANISH_PANTRY: Vocabulary = {
  pasta_rice: {
    heads: `placa-lasana placa-canelon trigo-sarraceno soja-texturizada pure-patata`,
    brands: `gallo sos brillante fallera nomen sabroz barilla garofalo rana yatekomo`,
    goods: `arroz basmati bulgur cuscus couscous espagueti spaghetti espiral estrellita farfalle
      fettuccine fideo fideua fusilli gnocchi helice lacito linguine macarron maravilla mijo nido
      noodle noqui pajarita pasta penne pluma polenta quinoa ramen ravioli rigatoni semola
      tagliatelle tallarin tiburon tortellini tortelloni`,
    hints: `bomba vaporizado pardina pedrosillano combino luengo`,
  },
  tins_jars: {
    heads: `tomate-frito tomate-triturado tomate-troceado tomate-pelado tomate-entero
      tomate-concentrado tomate-tamizado tomate-seco pimiento-piquillo pimiento-asado
      pimiento-morron esparrago-blanco yema-esparrago corazon-alcachofa maiz-dulce judia-blanca
      judia-pinta leche-coco cocido-madrileno macedonia-fruta rellena-anchoa aceituna-rellena
      aceituna-negra manzanilla-hueso filete-anchoa filete-caballa tomate-natural-triturado
      esparrago-corto esparrago-grueso esparrago-mediano champinon-entero remolacha-rallada
      zanahoria-rallada brote-soja calamar-tinta calamar-salsa`,
    brands: `calvo isabel rianxeira albo cuca miau escuris dani litoral orlando solis hida
      cidacos bonduelle gigante-verde espanola fragata serpis jolca rioverde aneto`,
    goods: `alcaparra altramuz alubia anchoa atun banderilla berberecho bonito caballa caldo
      cebollita conserva consome encurtido fabada fabe frijol fritada garbanzo guindilla
      habichuela judion legumbre lenteja maiz melva navaja palmito pepinillo piparra piquillo
      pisto pocha potaje sardina sardinilla sofrito sopa sopinstant ventresca chucrut`,
    hints: `tarro frasco bote gallina-blanca nixe baresa freshona campo-largo`,
  },
  oils_sauces: {
    heads: `nuez-moscada hierba-provenzal fina-hierba ajo-perejil pastilla-caldo caldo-pastilla
      crema-balsamica crema-vinagre ali-oli virgen-extra oliva-virgen oliva-suave oliva-intenso
      tinta-calamar cebolla-frita aceite-oliva aceite-girasol ajo-molido ajo-granulado
      cebolla-polvo perejil-hoja limon-exprimido salsa-soja`,
    brands: `carbonell koipe koipesol coosur hojiblanca ybarra calve ligeresa musa hellmanns
      prima chovi avecrem starlux carmencita ducros tabasco kikkoman kania olisone`,
    goods: `aceite aderezo alino alioli allioli aove azafran bechamel canela cardamomo cayena
      chimichurri clavo colorante comino condimento curcuma curry especia estragon ketchup laurel
      mahonesa mayonesa mojo mostaza nora oregano pesto pimenton pimienta romero romesco sal
      salsa sazonador tahini tomillo vinagre vinagreta`,
    hints: `girasol modena balsamico molinillo bocabajo virgen knorr heinz`,
  },
  breakfast_baking: {
    heads: `crema-cacao crema-avellana crema-cacahuete mantequilla-cacahuete pan-rallado
      corn-flakes cabello-angel coco-rallado almendra-molida chocolate-fundir chocolate-postre
      pepita-chocolate gota-chocolate fideo-chocolate caramelo-liquido gelatina-neutra base-pizza
      preparado-bizcocho preparado-flan dulce-membrillo carne-membrillo`,
    brands: `colacao cola-cao nesquik nocilla nutella kelloggs chocapic special-k all-bran smacks
      frosties krispies cheerios fitness golden-grahams quaker weetabix vieja-fabrica helios
      granja-san-francisco azucarera maizena harimsa vahine natreen crownfield belbake maribel`,
    goods: `agave aroma avena azucar bicarbonato cacao cereal chia cobertura confitura copo
      edulcorante eritritol esencia fecula fondant fructosa gasificante gofio granola harina
      hojaldre impulsor levadura lino masa melaza membrillo mermelada miel muesli oblea panela
      panko sacarina salvado semilla sesamo sirope stevia`,
    hints: `reposteria desayuno trigo espelta vainilla royal hero glas`,
  },
  snacks: {
    heads: `patata-frita patata-ondulada patata-lisa patata-paja patata-campesina patata-chip
      patata-churreria patata-jamon papa-frita fruto-seco maiz-frito maiz-tostado maiz-palomita
      triangulo-maiz tira-maiz cono-maiz pasta-te huevo-sorpresa huevo-chocolate uva-pasa
      ciruela-pasa higo-seco patata-clasica patata-crujiente patata-extracrujiente patata-light
      patata-sal patata-vinagreta patata-receta cocktail-tostado cocktail-fruto negro-cacao
      tableta-chocolate palito-pipa palito-queso pan-pipa bola-queso bolita-queso rueda-patata
      barrita-cereal barrita-muesli sandwich-chocolate caramelo-goma surtido-galleta nuez-brasil
      patata-xurreria patata-artesana`,
    brands: `lays ruffles pringles doritos cheetos matutano fritos bocabits pandilla risi grefusa
      gublins facundo frit-ravich vicente-vidal borges gullon cuetara fontaneda artiach marbu
      chiquilin dinosaurus tosta-rica tostarica principe oreo filipinos chips-ahoy campurrianas
      belvita lotus mikado tuc milka valor lindt lindor suchard kinder ferrero raffaello kitkat
      kit-kat twix snickers toblerone lacasa lacasitos conguitos huesitos tirma almendro
      delaviuda haribo fini chupa-chups sugus trident orbit smint halls ricola mentos werthers
      bicentury sondey alesto fin-carre snack-day`,
    goods: `alfajor almendra anacardo aperitivo avellana barquillo barrita bombon cacahuete
      caramelo chicle chip chocolate chocolatina chuche coctel cookie corteza cracker crocanti
      datil digestive galleta galletita garrapinada golosina gominola gragea gusanito kiko
      macadamia mantecado maria marshmallow mazapan nacho neula nube nuez orejon palomita pasa
      peladilla pinon pipa piruleta pistacho polvoron praline regaliz snack tortita trufa turron
      wafer ganchito gomita chucheria pelotazos torreznillo pajitas cortecita picoteo cocktail
      ondulada extrafino bocadito canutillo pastas nevadito marquesa rosco-vino cacahuate mani`,
    hints: `tableta choco surtido palito bolita nestle stick salado crujiente`,
  },
  drinks: {
    heads: `te-frio te-limon te-melocoton ice-tea ginger-ale fruta-leche zumo-naranja zumo-pina
      zumo-manzana zumo-melocoton zumo-uva zumo-tomate agua-mineral bebida-energetica
      bebida-isotonica naranja-exprimida`,
    brands: `coca-cola cocacola pepsi fanta kas sprite seven-up schweppes nordic royal-bliss
      aquarius aquabona nestea fuze trina sunny radical casera powerade gatorade red-bull redbull
      monster burn bezoya font-vella fontvella lanjaron solan-cabras solan veri viladrau
      vichy-catalan cabreiroa mondariz fuente-liviana fuensanta bronchales firgas teror perrier
      granini juver zumosol don-simon minute-maid bifrutas chufi freeway solevita fevertree`,
    goods: `agua bebida bitter cola energetica energetico gaseosa horchata isotonica isotonico
      jugo kombucha limonada mosto naranjada nectar refresco sifon smoothie soda tonica zumo`,
    hints: `zero gas mineral exprimido garrafa energy drink caribe multifruta`,
  },
  coffee_tea: {
    heads: `chocolate-taza cola-caballo menta-poleo capsula-cafe hierba-luisa`,
    brands: `nescafe marcilla saimaza bonka nespresso dolce-gusto tassimo lavazza illy baque
      fortaleza oquendo catunambu toscaf hornimans pompadour lipton bellarom`,
    goods: `cafe capuchino cappuccino cortado descafeinado espresso expreso infusion lungo
      manzanilla matcha mate poleo ristretto rooibos te tila valeriana`,
    hints: `capsula soluble arabica colombia torrefacto molido monodosis`,
  },
  alcohol: {
    heads: `tinto-verano ribera-duero rias-baixas pedro-ximenez crema-orujo crema-whisky
      vino-blanco vino-tinto vino-rosado`,
    brands: `mahou cruzcampo estrella-galicia estrella-damm estrella damm voll-damm san-miguel
      alhambra amstel heineken ambar aguila moritz turia keler xibeca coronita corona desperados
      franziskaner paulaner leffe guinness budweiser buckler skol steinburg argus perlenbacher
      aurum freixenet codorniu juve-camps jaume-serra gaitero faustino campo-viejo
      marques-caceres marques-riscal protos cune coto beronia ramon-bilbao vina-albali pata-negra
      sangre-toro barbadillo tio-pepe croft martini cinzano aperol campari larios beefeater
      seagrams tanqueray bombay puerto-indias brugal barcelo cacique negrita bacardi havana
      arehucas ballantines dyc johnnie-walker cutty-sark jack-daniels absolut smirnoff eristoff
      baileys ruavieja soberano veterano magno terry jagermeister`,
    goods: `aguardiente albarino amontillado anis brandy brut cabernet cava cerveza champan
      champagne chardonnay conac crianza espumoso frizzante garnacha gin ginebra godello jerez
      lager lambrusco licor mencia merlot mistela mojito monastrell oloroso oporto orujo pacharan
      pilsen ponche radler ribeiro ribera rioja ron rueda sangria sauvignon shandy sidra syrah
      tempranillo tequila tinto txakoli verdejo vermouth vermut vino vodka whisky`,
    hints: `reserva roble rosado bodega vina valdepenas jumilla somontano penedes carinena
      semidulce litrona botellin ipa`,
  },
};
