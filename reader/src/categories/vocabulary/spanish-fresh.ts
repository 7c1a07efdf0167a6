import type { Vocabulary } from './types';

export const SPANISH_FRESH: Vocabulary = {
  fruit_veg: {
    heads: `judia-verde judia-plana judia-redonda judia-perona judia-bobby esparrago-verde
      esparrago-triguero ajo-tierno brote-tierno hoja-roble piel-sapo cuatro-estaciones
      col-bruselas maiz-mazorca fruta-pasion fruteria verduleria mezcla-gourmet ensalada-gourmet
      preparado-verdura corazon-lechuga corazon-cogollo corazon-romana sopa-juliana verdura-caldo
      champinon-laminado champinon-entero`,
    brands: `florette zespri bonnysa marlene pink-lady primaflor verdifresh`,
    goods: `acelga achicoria aguacate ajete ajo albahaca albaricoque alcachofa apio arandano
      banana batata berenjena berro berza bimi boletus boniato borraja breva brocoli broculi
      brote calabacin calabaza canonigo caqui kaki carambola cardo castana cebolla cebolleta
      cebollino cereza champinon chalota chirimoya chirivia cilantro ciruela clementina
      clemenvilla coco cogollo col coliflor colinabo endibia endivia eneldo ensalada escarola
      esparrago espinaca frambuesa fresa freson fruta germinado girgola granada grelo grosella
      guayaba haba hierbabuena higo hinojo hortaliza iceberg jengibre judia kale kiwi kumato
      lechuga lichi lima limon lombarda mandarina mango manzana maracuya mazorca melocoton melon
      menta mezclum mora nabo naranja nectarina niscalo nispero papa papaya paraguaya paraguayo
      patata pepino pera perejil persimon picota pimiento pina pitahaya platano platerina pomelo
      portobello puerro rabanito rabano remolacha repollo romanesco rucula sandia seta shiitake
      tirabeque tomate triguero uva verdura yuca zanahoria cherry pimiento-italiano calcot
      ajoporro bubango pamplina acedera alfalfa tomatito cebollon physalis kumquat endrina`,
    hints: `granel malla manojo golden fuji gala reineta granny conferencia ercolina blanquilla
      canario raf rama romana batavia galia cantalupo padron lamuyo moscatel hass huerta
      temporada juliana florete`,
  },
  meat: {
    heads: `carne-picada picada-mixta picada-vacuno picada-cerdo burger-meat cinta-lomo
      lomo-adobado lomo-cerdo cuarto-trasero arreglo-cocido arreglo preparado-cocido hueso-jamon
      carniceria polleria casqueria`,
    brands: `coren sada guissona bonarea roler emcesa`,
    goods: `aguja ala alita albondiga anojo aleta-ternera babilla bistec buey burger butifarra
      cabrito cachopo cadera callos carcasa carne carrillada carrillera cerdo chistorra chuleta
      chuletilla chuleton churrasco cochinillo codillo codorniz conejo contramuslo cordero
      costilla costillar entrana entrecot escalope escalopin espinazo falda flamenquin gallina
      hamburguesa higadito higado jamoncito jarrete lagarto lechal lechazo lomo longaniza magret
      magro manita molleja morcilla morcillo morro muslito muslo oreja ossobuco paletilla panceta
      papada pato pavo pechuga perdiz picada picanton pinchito pincho pollo presa rabo rinon
      salchicha secreto solomillo ternasco ternera tocino torrezno trasero vacuno bacon beicon
      brocheta criollo hueso redondo-ternera contra espaldilla chuletita abanico pluma-iberica
      lagrima-pollo tira-pollo salchicha-fresca chorizo-fresco chorizo-oreado chorizo-criollo
      blanquet figatell ragout escalopines villagodio t-bone picana zorza raxo`,
    hints: `filete adobado guisar estofado plancha duroc angus corral campero deshuesado marinado
      moruno halal vaca`,
  },
  fish: {
    heads: `pez-espada lomo-salmon lomo-bacalao lomo-merluza lomo-atun lomo-bonito filete-atun
      atun-fresco atun-rojo miga-bacalao salmon-ahumado bacalao-ahumado palito-mar
      palito-cangrejo buey-mar sardina-fresca mejillon-fresco mejillon-vivo pescaderia
      escalopin-salmon burger-salmon burger-merluza preparado-paella cola-rape cola-gambon
      cola-gamba cola-langostino cola-merluza lomo-emperador lomo-dorada lomo-lubina
      carne-mejillon preparado-marisco salpicon-marisco delicia-mar muslito-surimi tubo-pota
      tubo-calamar filete-gallo medallon-merluza`,
    brands: `krissia aguinaga`,
    goods: `abadejo acedia almeja anguila angula angurina bacaladilla bacalao besugo bigaro
      bogavante boqueron breca cabracho calamar canailla cangrejo carabinero cazon centollo
      chipiron chirla chopito cigala cococha congrio coquina corvina dorada emperador fletan
      galera gallineta gamba gambon gula hueva jurel langosta langostino lenguado limanda lubina
      marisco mejillon merluza mero mojama necora ostra palometa panga pargo perca percebe
      pescadilla pescado pijota pota poton pulpo puntilla quisquilla rape raya rejo rodaballo
      rosada salmon salmonete sargo sepia surimi tilapia tintorera trucha vieira zamburina`,
    hints: `desalado rodaja anilla mar gallo`,
  },
  dairy: {
    heads: `bebida-avena bebida-soja bebida-almendra bebida-arroz bebida-coco bebida-espelta
      bebida-avellana bebida-vegetal bebida-lactea arroz-leche crema-catalana crema-queso
      tocino-cielo copa-chocolate clara-huevo rulo-cabra tarta-queso torta-casar grana-padano
      l-casei panna-cotta dulce-leche soja-natural soja-calcio soja-chocolate avena-calcio
      almendra-zero liquido-fresa liquido-natural liquido-pina liquido-coco barra-queso
      tabla-queso perla-mozzarella especial-fundir crema-bombon mousse-chocolate petit-fresa
      cuidacol lcasei`,
    brands: `danone activia actimel danacol danet danonino danup densia oikos vitalinea asturiana
      puleva pascual kaiku lauki celta feiraco larsa covap ato llet-nostra fageda pastoret clesa
      dhul lechera yoplait fage alpro yosoy vivesoy cacaolat okey president philadelphia kiri
      babybel caserio vaca-rie garcia-baquero entrepinares flor-esgueva boffard arias angulo
      millan-vicente hochland galbani zanetti tulipan flora milbona milsani roncero`,
    goods: `batido bifidus brie burgos burrata cabrales camembert cheddar cuajada edam emmental
      feta flan gelatina gelificado gorgonzola gouda griego gruyere havarti huevo idiazabal kefir
      lacteo leche maasdam mahon manchego manteca mantequilla margarina mascarpone mousse
      mozzarella nata natilla parmesano petit postre provolone quark quesito queso requeson
      ricotta roncal roquefort semicurado skyr tetilla tiramisu tranchete yogur yogurt
      semidesnatada desnatada`,
    hints: `semi entera lactosa cabra oveja rallado fundir untar cuna calcio uht proteina tierno
      cremoso copa soja anejo beber edulcorado azucarado`,
  },
  bakery: {
    heads: `tortilla-trigo tortilla-maiz tortilla-integral tortilla-mexicana durum brazo-gitano
      media-noche cana-crema cana-chocolate panaderia pasteleria bolleria
      tortilla-avena`,
    brands: `bimbo panrico donuts donettes bollycao dulcesol bella-easo martinez oroweat thins
      silueta ortiz recondo anitin ines-rosales phoskitos pantera-rosa tigreton weikis cestera
      schar`,
    goods: `bagel baguette baguetina barra berlina biscote bizcochito bizcocho bocadillo bocata
      bollito bollo brioche brownie candeal chapata chapatina coca colin croissant cruasan crepe
      donut ensaimada fajita farton flauta focaccia gofre hogaza hojaldrito magdalena medianoche
      molde mollete muffin napolitana palmera palmerita pan panecillo panettone pastel pastelito
      payes pepito pestino picatoste pico piquito pistola pita pulga pulguita quesada regana
      rosca rosco roscon rosquilla rosquilleta sobao tarta tartaleta torrija torta tostada
      valenciana viena wrap bunuelo trenza caracola lazo-hojaldre coca-azucar empanadico
      valencianas hojaldrina mantecada sobaos chapatita rustico pulguitas bastones rebanada
      panecito crouton piquitos barra-pan barrita-pan mini-barra`,
    hints: `rustica horno masa-madre centeno integral multicereal hojaldrada`,
  },
  deli: {
    heads: `lomo-embuchado lomo-curado lomo-iberico lomo-cebo lomo-sajonia cana-lomo
      cabecero-lomo pechuga-pavo cabeza-jabali queso-cerdo longaniza-seca longaniza-pascua
      crema-sobrasada crema-york boqueron-vinagre charcuteria cocido-extra pavo-loncha lomo-pavo
      pechuga-braseada tabla-iberico surtido-iberico viruta-jamon salchicha-frankfurt
      salchicha-viena salchicha-cocida longaniza-aperitivo`,
    brands: `campofrio elpozo pozo navidul revilla argal noel espuna oscar-mayer piara apis
      incarlopsa`,
    goods: `aceituna bratwurst catalana cecina chicharron chopped chorizo embutido espetec
      fiambre foie frankfurt fuet guacamole hummus jamon lacon lomito morcon mortadela oliva
      paleta pastrami pate pepperoni salami salchichon sobrasada york`,
    hints: `iberico serrano bellota cebo loncha loncheado taquito taco sarta curado realvalle`,
  },
  ready_meals: {
    heads: `tortilla-patata tortilla-cebolla tortilla-espanola tortilla-fresca pollo-asado
      pollo-curry ensalada-cesar ensalada-pasta ensalada-rusa ensalada-cangrejo
      ensalada-americana arroz-negro arroz-banda macarron-bolonesa crema-calabaza crema-calabacin
      crema-verdura crema-seta crema-champinon crema-esparrago crema-marisco crema-puerro
      rollito-primavera plato-preparado listo-comer costilla-barbacoa patata-brava patata-alioli
      san-jacobo cordon-bleu`,
    brands: `tarradellas buitoni alvalle carretilla palacios heura`,
    goods: `ajoblanco burrito calzone canelon empanada empanadilla ensaladilla falafel gazpacho
      gyoza kebab lasana maki migas moussaka musaka paella pizza poke quiche risotto roti
      salmorejo salpicon sandwich seitan sushi tabule tempeh tofu tortilla vichyssoise yakisoba`,
    hints: `preparado plato barbacoa carbonara bolonesa microondas gratinado menu racion`,
  },
  frozen: {
    heads: `arroz-tres-delicias arroz-delicias patata-prefrita patata-gajo varita-merluza
      palito-merluza aro-cebolla calamar-romana anilla-romana bombon-almendrado bombon-helado
      tarta-helada sandwich-nata mini-bombon almendrado patata-corte verdura-asada
      parrillada-verdura espinaca-porcion cebolla-troceada ajo-troceado figurita-merluza`,
    brands: `findus frudesa pescanova cocinera maheso fripozo mccain frigo magnum cornetto
      calippo haagen-dazs carte-dor maxibon pirulo kalise menorquina ristorante gelatelli sirena
      carte-or`,
    goods: `churro cono croqueta cubito cucurucho granizado guisante helado hielo menestra nugget
      polo porra salteado sorbete varita finger`,
    hints: `rebozado empanado prefrito`,
  },
};
