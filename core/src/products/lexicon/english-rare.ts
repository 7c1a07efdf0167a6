import type { RareWords } from './types';

export const ENGLISH_RARE: RareWords = {
  things: `aftershave aioli allsort allspice amaretti americano antihistamine antipasti arancini
    aspirin bakewell bandage banger bao barm basa battenberg belly bento bicarbonate biltong
    biscotti bisque blade blondie bonbon bouillon boule bouquet bratwurst bream bresaola bucatini
    buckwheat bunny burrata buttercream caddy caerphilly calamari calendar calzone candy caplet
    carob cassava caviar cayenne chai challah chapatti charcoal chard cherryade chowder cluster
    coin coley compost comté conchiglie coppa cornichon cornmeal crabstick crackling crayfish
    crepe crispbake croquette curl daffodil daikon descaler dhal dinner dishcloth dripping duster
    farl fenugreek fettuccine fibre filo firelighter flaxseed fondant fool frangipane frittata
    frosting galangal garibaldi gelatine gelato ghee gingerbread gorgonzola goulash gratin
    grissini gruyere haggis halibut hock hollandaise hoop humbug infusion jambalaya jarlsberg
    jerky kabanos kimchi kofta kohlrabi kumquat lace langoustine lard lassi limeade liqueur
    lollipop macaron macaroon madeleine magazine mallow manchego marjoram marrow mascara mask
    medallion medley millet minestrone mist molasses monkfish mooli mop mortadella moussaka
    multivitamin mutton nduja neck nectar nest newspaper nibble oatmeal octopus okra orangeade
    orecchiette orzo oxtail pakora panettone panko pant pantyliner pappardelle paratha parfait
    pastille pecorino peel persimmon pheasant physalis piccalilli pikelet pilsner plantain plate
    polenta quail quark quesadilla quince rabbit rack radicchio raita ramen ratatouille rooibos
    roquefort rosti roti rusk samphire sangria sanitiser sauerkraut sausagemeat schnitzel
    scratching seafood seaweed segment seitan semolina shandy shank sherbet sherry shin shortcake
    shot shrimp silverside slaw sock sole sprat stollen stout suet sumac swordfish tagine tahini
    tamari tamarind taramasalata tartlet tealight tempeh tenderloin tequila terrine tilapia toast
    tongue topper topside traybake triangle trimming tulip udon vermicelli vermouth vinaigrette
    wellington wensleydale whitebait whiting yam`,

  qualifiers: `active aromatic arrabbiata Asian Assam banoffee Bavarian beechwood bhuna blush
    Bombay borlotti bourguignon Brazil broad brûlée buffet burst cabernet Cantonese cart chasseur
    chenin Cheshire chianti chimichurri chow Colombian compact creole cubed dauphinoise
    desiccated devilled dippy dirty dopiaza draught drinking drizzle feast fiery firecracker
    fragrance fragrant frying glass gochujang grab gummy halal haricot herbal heritage hickory
    Himalayan infant isotonic Jamaican Japanese junior kalamata kitten Korean kosher lane lattice
    limited live living loaded lunch manuka marrowfat medjool mein men micellar Milano
    millionaire moisturising multi mung Nashville Neapolitan newborn noir oriental overnight part
    pearl Peking pinto plan ploughman pocket popping porcini portobello powdered print probiotic
    processed puppy purpose pyramid ranch riesling ripple rock rocky rogan sanitary sanitising
    shawarma shiitake shortcut side Singapore skin slimline sockeye sport sprouting squirty
    stringless stroganoff superfood surface Swedish Swiss Szechuan tempranillo tinted toddler
    Toulouse trail Turkish Victoria Viennese vindaloo viognier wagyu whipped whitening women
    Worcestershire zinfandel`,
};
