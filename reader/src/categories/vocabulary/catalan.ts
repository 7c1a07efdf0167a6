import type { Vocabulary } from './types';

/** Words that Catalan shares with Spanish are in the Spanish lists, which are read with these. */
export const CATALAN: Vocabulary = {
  fruit_veg: {
    heads: `mongeta-verda mongeta-tendra mongeta-perona mongeta-plana mongeta-rodona fruiteria`,
    goods: `albercoc alberginia alfabrega all alvocat amanida api aranja bleda bolet broquil brot
      cabdell calcot canonge carabassa carabasso carbassa carbasso carxofa castanya ceba cirera
      cogombre enciam esparrec espinac fava figa fonoll fruita gerd gingebre julivert llimona
      maduixa maduixot magrana melo moniato nabiu nap nespra pastanaga pebrot pinya platan poma
      porro pressec pruna raim rave remolatxa rovello ruca safanoria sindria taronja tomaca
      tomaquet tomata xampinyo xirimoia xirivia`,
    hints: `manat`,
  },
  meat: {
    heads: `gall-dindi carn-picada carnisseria`,
    goods: `aleta anyell botifarra bou bovi cansalada carn conill contracuixa costella costello
      cuixa dindi entrecot fetge galta guatlla indiot llom llonza mandonguilla mitjana pernilet
      pit pollastre porc salsitxa vedella xai xurrasco anec baco`,
    hints: `filet`,
  },
  fish: {
    heads: `llom-salmo llom-bacalla llom-lluc peixateria`,
    goods: `bacalla cloissa cranc escamarla llagosti llenguado llobarro lluc marisc moll musclo
      orada peix pop rap salmo seito sipia tellina verat`,
  },
  dairy: {
    heads: `beguda-civada beguda-soja beguda-ametlla beguda-arros arros-llet`,
    goods: `batut flam formatge formatget iogurt llet mantega mato ou ous quallada recuit grec
      semicurat`,
    hints: `sencera ratllat ovella`,
  },
  bakery: {
    heads: `tortilla-blat fleca pastisseria brioixeria`,
    goods: `bastonet bescuit brioix bunyol llonguet madalena melindro motlle pa pans panet pastis
      tortell torrada xapata xuixo`,
    hints: `pages forn`,
  },
  deli: {
    heads: `llom-embotit botifarra-blanca botifarra-negra botifarra-ou pit-gall-dindi xarcuteria`,
    goods: `bull embotit llonganissa mortadella pernil secallona sobrassada somalla xorico
      espatlla`,
    hints: `iberic`,
  },
  ready_meals: {
    heads: `truita-patata truita-ceba`,
    goods: `canelo entrepa escalivada gaspatxo lasanya truita`,
  },
  frozen: {
    goods: `gelat glaco pesol minestra`,
    hints: `arrebossat`,
  },
  pasta_rice: {
    goods: `arros fideu galet macarro tallarina`,
  },
  tins_jars: {
    heads: `tomaquet-fregit tomaquet-triturat blat-moro`,
    goods: `anxova bonitol brou cigro cogombret escopinya fesol llentia mongeta sofregit tapera
      tonyina`,
  },
  oils_sauces: {
    heads: `nou-moscada`,
    goods: `canyella comi farigola llorer maionesa mostassa oli orenga pebre quetxup romani
      safra`,
  },
  breakfast_baking: {
    heads: `pa-ratllat crema-cacau pasta-full`,
    goods: `cacau civada codonyat farina floc llavor llevat mel melmelada sucre massa`,
  },
  snacks: {
    heads: `patata-fregida patata-xip fruita-seca fruit-sec`,
    goods: `ametlla anacard barreta bombo cacauet caramel carquinyoli crispeta festuc galeta
      llaminadura nou nous panellet pansa pinyo torro turro xiclet xocolata xip xuxes`,
    hints: `xoco`,
  },
  drinks: {
    goods: `aigua beguda gasosa llimonada orxata refresc suc`,
  },
  coffee_tea: {
    goods: `camamilla infusio descafeinat poniol`,
  },
  alcohol: {
    goods: `cervesa vi vins ratafia rom`,
  },
  cleaning: {
    heads: `amoniac baieta desgreixador detergent escombra fregall fregaterres lleixiu
      llevataques neteja netejador netejavidres rentaplats rentavaixelles suavitzant`,
    goods: `guant drap`,
    hints: `roba`,
  },
  household: {
    heads: `paper-higienic paper-cuina paper-alumini paper-forn bossa-escombraries bossa-brossa
      bossa-plastic alumini bombeta escombraries escuradents espelma estovalles higienic llumi
      tovallo tovallola`,
    goods: `mocador paper rotlle got`,
    hints: `bossa llar cuina`,
  },
  personal_care: {
    heads: `afaitar condicionador dentifrici desodorant xampu pasta-dents raspall-dents gel-dutxa
      crema-mans`,
    goods: `coto raspall sabo`,
  },
  baby: {
    heads: `bolquer farineta xumet`,
    goods: `tovalloleta`,
  },
  pets: {
    heads: `pinso`,
    goods: `sorra`,
  },
  other: {
    heads: `aparcament donacio llibre joguina mitjo descompte`,
  },
};
