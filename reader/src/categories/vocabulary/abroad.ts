import type { Vocabulary } from './types';

/** The commonest French, German, Italian, Portuguese and Dutch words, for holiday shopping. */
export const ABROAD: Vocabulary = {
  fruit_veg: {
    goods: `pomme poire fraise framboise peche abricot cerise citron ananas banane carotte oignon
      poireau poivron concombre laitue salade champignon epinard chou legume avocat apfel birne
      erdbeeren trauben zitrone bananen kartoffeln zwiebeln tomaten gurke mohren karotten salat
      obst gemuse mela mele fragole arance limoni pomodori pomodorini patate cipolle carote
      zucchine melanzane peperoni insalata funghi frutta maca laranja morango cenoura cebola
      alface appel aardappel uien komkommer pomodoro cetrioli cipolla carciofi finocchi pesche
      aardbei aardappelen wortelen bloemkool boerenkool pasteque pamplemousse myrtille haricot
      radis endive zwiebel kartoffel beeren kohl pilze spinat kirschen pflaumen limone arancia
      albicocche ciliegie cachi anguria rucola spinaci lattuga cavolo zucca sinaasappel druiven
      prei sla spinazie`,
  },
  meat: {
    goods: `poulet boeuf veau agneau dinde canard viande hache saucisse merguez hahnchen rind
      schwein hackfleisch fleisch pute manzo maiale vitello tacchino salsiccia macinato frango
      porco kip kipfilet gehakt`,
  },
  fish: {
    goods: `poisson saumon cabillaud crevette moule truite fisch lachs garnelen pesce salmone
      merluzzo gamberi peixe bacalhau camarao zalm`,
  },
  dairy: {
    goods: `lait beurre fromage yaourt oeuf oeufs chevre milch vollmilch kase kaese joghurt eier
      sahne schmand burro formaggio uova panna stracchino latteria leite queijo manteiga iogurte
      ovos melk kaas eieren kwark vla boter`,
  },
  bakery: {
    goods: `pain viennoiserie tarte brot brotchen broetchen laugen broodje semmel brezel kuchen
      pane panino piadina pao bolo brood`,
  },
  deli: {
    goods: `jambon rosette schinken wurst aufschnitt salame presunto worst`,
  },
  frozen: {
    goods: `surgele glace cone frites eis pommes tiefkuhl surgelato surgelati gelado`,
  },
  pasta_rice: {
    goods: `riz coquillette nudeln reis spatzle riso rijst`,
  },
  tins_jars: {
    goods: `thon soupe lentille suppe bohnen thunfisch tonno pelati fagioli ceci atum feijao
      soep`,
  },
  oils_sauces: {
    goods: `huile vinaigre moutarde sel poivre essig senf salz pfeffer olio aceto sugo azeite
      molho`,
  },
  breakfast_baking: {
    goods: `farine confiture cereales mehl zucker honig marmelade haferflocken musli zucchero
      marmellata miele acucar suiker hagelslag`,
  },
  snacks: {
    goods: `chocolat gaufrette amande noisette schokolade kekse nusse cioccolato patatine taralli
      caramelle bolacha koek stroopwafel`,
  },
  drinks: {
    goods: `eau jus sirop limonade gazeuse boisson wasser mineralwasser saft schorle acqua succo
      aranciata sumo sap`,
  },
  coffee_tea: {
    goods: `tisane kaffee tee caffe koffie thee`,
  },
  alcohol: {
    goods: `vin biere cidre pastis wein bier pils radler weizenbier sekt birra grappa vinho
      cerveja wijn`,
  },
  cleaning: {
    goods: `lessive vaisselle nettoyant javel eponge waschmittel spulmittel reiniger detersivo
      ammorbidente candeggina`,
  },
  household: {
    goods: `sac cabas mouchoir poubelle tasche tragetasche toilettenpapier sacchetto shopper
      tovaglioli igienica`,
  },
  personal_care: {
    goods: `shampooing dentifrice savon douche zahnpasta duschgel seife dentifricio sapone
      bagnoschiuma`,
  },
  baby: {
    goods: `couches windeln pannolini fraldas luiers`,
  },
  other: {
    goods: `pfand leergut consigne statiegeld`,
  },
};
