import type { RareWords } from './types';

export const ENGLISH_RARE: RareWords = {
  things: `aftershave aioli allspice amaretti antihistamine arancini aspirin bakewell bandage bao
    barm basa battenberg bento bicarbonate biltong biscotti bisque blade blondie bonbon bouillon
    boule bouquet bratwurst bream bresaola buckwheat burrata buttercream calamari calzone candy
    cassava cayenne chai chapatti charcoal chard chowder cluster coley conchiglie cornichon
    crackling crayfish crepe crispbake croquette daffodil descaler dhal dishcloth dripping duster
    fettuccine filo firelighter fondant fool frittata frosting gelatine ghee gingerbread
    gorgonzola grissini gruyere haggis halibut hoop jerky kabanos kimchi kofta lard limeade
    liqueur magazine manchego marrow mascara mask medallion medley mist monkfish mop mortadella
    moussaka multivitamin mutton nectar newspaper okra orzo pakora panettone panko pantyliner
    pappardelle paratha parfait pastille pecorino pheasant piccalilli pilsner plantain plate
    polenta quail quark quince rabbit ramen ratatouille rooibos roquefort rosti roti rusk
    samphire sanitiser sauerkraut schnitzel scratching seafood seaweed seitan semolina shandy
    shank sherbet sherry shortcake shot shrimp slaw sock sole stollen stout suet swordfish tagine
    tahini tealight tempeh tequila terrine tilapia toast topper topside traybake triangle
    trimming udon vermicelli vermouth vinaigrette wensleydale whitebait yam`,

  qualifiers: `active arrabbiata Asian Bavarian beechwood bhuna Bombay borlotti bourguignon
    Brazil broad brûlée cabernet cart chasseur Cheshire chianti Colombian compact cubed
    dauphinoise desiccated dippy dirty dopiaza drizzle fiery frying gummy haricot herbal hickory
    Himalayan infant isotonic Japanese junior kalamata kitten Korean kosher lattice loaded manuka
    marrowfat men micellar Milano Neapolitan newborn noir oriental plan pocket popping porcini
    portobello powdered print probiotic processed puppy ranch ripple rock rogan shawarma shiitake
    Singapore slimline sport squirty stroganoff Swedish Swiss Szechuan tempranillo toddler
    Toulouse Turkish Victoria Viennese vindaloo wagyu whipped whitening women Worcestershire
    zinfandel`,
};
