import { ENGLISH_RARE } from './english-rare';
import type { Role, Vocabulary } from './types';

function plural(word: string, role: Role): string[] {
  if (role === 'qualifier' && /([^a]y|ed|ing|less)$/.test(word)) return [];
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  if (word.endsWith('f')) return [`${word}s`, `${word.slice(0, -1)}ves`];
  if (/(s|x|ch|sh)$/.test(word)) return [`${word}es`];
  return /[oi]$/.test(word) ? [`${word}es`, `${word}s`] : [`${word}s`];
}

export const ENGLISH: Vocabulary = {
  inflect: plural,

  nouns: `ale almond aloe anchovy anise aniseed apple apricot argan artichoke asparagus aubergine
    avocado bacon banana barley basil bean beansprout beef beer beet beetroot berry biscuit
    blackberry blackcurrant blossom blueberry bran brandy bread broccoli brownie bulgur burger
    butter buttermilk butterscotch cabbage cake camomile caper caramel cardamom carrot cashew
    cauliflower celeriac celery cereal cheese cherry chestnut chia chicken chickpea chicory
    chilli chip chipotle chive chocolate chorizo cider cinnamon clam clementine clove cockle
    cocoa coconut cod coffee cola cookie coriander corn courgette crab cranberry cream cress
    cucumber cumin currant curry custard damson date dill duck edamame egg elderflower eucalyptus
    fennel fig fish flax fruit fudge gammon garlic gherkin gin ginger goose gooseberry grape
    grapefruit guava haddock hake ham harissa hazelnut herb herring hoisin honey honeycomb
    horseradish ice jackfruit jalapeno kale katsu kipper kiwi lamb lavender leek lemon lemongrass
    lentil lettuce lime linseed liquorice liver lobster lychee macadamia mackerel mandarin
    mangetout mango maple marshmallow marzipan matcha mayonnaise meat melon meringue milk mint
    miso mocha mushroom mussel mustard nectarine nougat nut nutmeg oat olive onion orange oregano
    oyster papaya paprika parsley parsnip passion pasta pastrami pea peach peanut pear pecan
    pepper peppercorn peppermint pepperoni pesto pickle pilchard pineapple pistachio pizza plaice
    plum pollock pomegranate poppy pork potato praline prawn prune pudding pumpkin radish raisin
    raspberry redcurrant rhubarb rice rocket rosemary rum rye saffron sage salad salami salmon
    salt sandwich sardine satay satsuma scallop seabass seed sesame shallot soda soya spearmint
    spelt spice spinach sprout squid sriracha strawberry sugar sultana sunflower swede sweetcorn
    syrup tangerine tarragon tea teriyaki thyme toffee tofu tomato tonic treacle trout truffle
    tuna turkey turmeric turnip vanilla veal vegetable venison vodka walnut wasabi water
    watercress watermelon wheat whisky wine yeast`,

  forms: `antiperspirant bag bagel baguette bake ball balm bap bar base baton batter battery
    bhaji biryani bite bleach bloomer bowl breadcrumb breadstick breast brie brioche brisket
    broth brush bud bulb bun burrito button camembert candle cannelloni cappuccino capsule card
    casing casserole cava champagne cheddar cheesecake chew chipolata chop chunk chutney ciabatta
    cleaner cleanser clingfilm cloth coating coleslaw compote conditioner cone cordial cornflake
    couscous cracker crisp crispbread croissant crouton crumble crumpet cube cupcake curd cutlet
    deodorant dessert detergent digestive dip dipper disinfectant dough doughnut dressing drink
    drop drumstick dumpling dye eclair edam emmental enchilada escalope espresso essence extract
    fajita falafel farfalle feta filler fillet filling finger fishcake flake flan flapjack
    flatbread floret floss flour flower focaccia foil food frankfurter fritter fry fusilli gateau
    gel glaze glove gnocchi gouda goujon granola granule gravy guacamole gum gyoza halloumi
    handwash hotpot hummus ibuprofen icecream jalfrezi jam jelly joint juice kebab kefir ketchup
    kiev kit kombucha lager lardon lasagne latte leaf leg lemonade liner linguine liquid loaf
    loin lolly lotion lozenge macaroni madras margarine marinade marmalade mascarpone mash
    meatball melt milkshake mince mincemeat mixer moisturiser mousse mouthwash mozzarella muesli
    muffin naan nacho napkin nappy noodle nugget oatcake oil omelette pad paella pancake pancetta
    paneer panini paper paracetamol parcel parmesan passata paste pastry pasty pate patty peeler
    penne pie pitta plaster platter pod polish popcorn poppadom porridge pot powder pretzel
    profiterole prosciutto prosecco puree quiche quinoa rasher ravioli razor relish remover rib
    ricotta rigatoni ring risotto roll roulade rub sack salsa samosa sauce sausage scampi scone
    scourer scrub seasoning serum shake shampoo sheet shortbread shoulder skewer skyr slice
    smoothie snack soap softener sorbet souffle soup spaghetti sponge spray spread sprinkle
    squash steak stew stick stilton stock strudel stuffing sundae sushi sweetener sweets swirl
    tablet taco tagliatelle tampon tart teacake thigh tiramisu tissue toothbrush toothpaste
    topping tortelloni tortilla towel trifle turnover twist tzatziki vinegar wafer waffle wash
    wedge wing wipe wrap yogurt`,

  qualifiers: `added adult advanced aged air alcohol all aluminium American anti antibacterial
    arborio assorted baby back baked baking balsamic balti band barista barn basmati basted bath
    bathroom battered BBQ beaded Belgian big bin bio birthday bit bitter black blanc blend block
    blonde blue body boil boiled bolognese bone boneless bourbon box braeburn braising bramley
    breaded breakfast brewed brine brown Brussels bubble buffalo bunch bunched buttered butternut
    buttery caesar cajun can candied cannellini cantaloupe caramelised carbonara care Caribbean
    carrier caster cat chantenay chardonnay chargrilled charlotte charred cheesy chewing chewy
    chilled Chinese chopped Christmas chunky citrus clean clear closed clotted cloudy coarse
    coated cocktail coco cold colour complete concentrate condensed conference continental cook
    cooked cooking cool corned corner Cornish cottage cotton cox cracked creamed creamy creme
    crinkle crispy crown crumbed crunch crunchy crushed crust crusty Cumberland cup cured curly
    cut daily dairy dark decaf deep deli demerara demi diced diet dijon dishwasher dog double
    dressed dried dry dusted Earl Easter easy energy English_muffin English_mustard evaporated
    extra extreme fabric face facial Fairtrade fancy farmhouse fat filled filtered fine fizzy
    flaked flame flat floral fluffy forest four fraiche frais free freezer French fresh freshener
    fried fromage frosted frozen fruity full gala garden gem gentle giant glace glazed gluten
    goat gold golden gourmet grain granary grand granny granulated grated Greek green Grey grigio
    grill grilled ground hair half hand hard hash healthy heavy herby high honeydew hot hunter
    iceberg iced icing in_gravy in_jelly in_juice in_oil in_sauce in_syrup Indian instant
    Irish_coffee Irish_cream Italian jacket jaffa jar jasmine jazz jerk Jersey jumbo kid kidney
    king kitchen korma lactose lady large laundry lean Leicester lemony life light lightly
    Lincolnshire little long loose_leaf loose_tea low luxury malbec malt malted margherita
    marinated Maris masala mashed mature max meal meaty Mediterranean medium melting merlot
    Mexican microwave midget mild milky mineral mini minted minty mix mixed moist Moroccan
    multigrain natural new night no non nutty organic oven pale pan Parma party past pedal peeled
    pen peppered peri petit pickled pilau pin pine pink pinot Piper piri pitted plain plant plus
    poached pointed pois port portion pouch pounder power press pressed protein puff pulled pump
    pure purple quarter quick quilted rainbow raising range rapeseed raw ready real red reduced
    refill refried refuse ribeye rich rioja ripe ripen roast roasted roasting rolled romaine rose
    rotisserie round royal rump runner rustic salted salty sand saucy sauvignon savoury savoy
    scented scotch scrambled sea season seasoned seeded seedless self semi sensitive serrano
    share sharing shaved shell shiraz short shortcrust shower shredded silverskin single sirloin
    sizzling skimmed skinless skinny sliced slow small smart smashed Smith smoked smoky smooth
    soft sour sourdough soured southern sparkling spiced spicy spreadable spring squeezy stamp
    star steam steamed stewed stewing sticky still stir stone stonebaked straight straw streaky
    string strip strong stuffed sugared summer sun sunblush sundried super sweet sweetened
    sweetheart swing table tandoori tangy tape tempura tender tenderstem Thai thick thin three
    tiger tikka tin toasted toastie toilet topped tray trimmed triple tropical twin UHT ultra
    unsalted unsmoked unsweetened unwaxed up vegan vegetarian vine vintage virgin vitamin washed
    washing Welsh_cake whipping white whole wholegrain wholemeal wholewheat wild Wiltshire wonky
    wool wrapped yellow Yorkshire zero zesty`,

  fillers: `and British classic English family flavour flavoured for in Irish n of or original
    regular Scottish standard style the traditional Welsh with`,

  packs: `approx bottle carton ea each edition ISB kg loose mpk multipack pack packet pasteurised
    per pk pm pmp pp prepack prepacked punnet std top_down tub UK vac vacuum`,

  rare: ENGLISH_RARE,

  variants: `hummus: houmous; yogurt: yoghurt; whisky: whiskey; soya: soy; pitta: pita; chilli:
    chili; mince: minced; tortelloni: tortellini; tin: tinned, canned; vegetable: veg; chapatti:
    chapati; lasagne: lasagna; kiev: kyiv; poppadom: poppadum, pappadum; liquorice: licorice;
    dhal: dal, daal; roast: roasted`,

  abbreviations: `semi skimmed: s skim, s skimmed, s skmd, s skm, s sk, sskim, semi skim,
    semi sk, ss, s s, semi skm, smi skm, sem skim; skimmed: skim, skm, skmd; whole: whl, whle;
    wholemeal: w meal, wmeal, wml, w ml, whml, whole meal, wm; wholegrain: w grain, wgrain,
    whole grain; wholewheat: w wheat, whole wheat; free range: f range, f r, fr range, frange,
    f rng, f rnge, fr rng; free range eggs: fr eggs, fr egg; Fairtrade: f t, ft, f trade, ftrade,
    fair trade; self raising: s r, sr, s raising, s raise; gluten free: gf, g f, g free; low fat:
    lf, l f, l fat; fat free: f free; reduced fat: rf, r fat, red fat; no added sugar: nas,
    n a s; sugar free: sf, s free; extra virgin: ex virgin, e v, xv, ex vir, x virgin;
    extra virgin olive oil: evoo, ev olive oil; extra: ex, xtra, ext; extra large: xl, x large;
    large: lrg, lge, lg; medium: med, md; small: sml; organic: org, orgnc, duchy organic, duchy,
    so organic; with: w/; ready salted: r salted, rdy salted, r s, rs; salt & vinegar: s and v,
    s v; cheese & onion: c and o, ch and on; sweet & sour: s and s; chicken: chkn, ckn, chick,
    chic, chk, chix, chckn, chkin, chck; chickpeas: chick peas, chick pea, c peas; breast: brst,
    brs; fillets: flts, fil, fill, fils; fillet: flt; sausages: saus, ssg, ssgs; quarter: qtr;
    burgers: burg, brgr; beef: bf; boneless: b less, bnls; skinless: sknls; seedless: s less,
    sdls, sless; smoked: smkd, smk; unsmoked: unsmkd, unsmk, u smkd, unsm; streaky: strky; roast:
    rst; cooked: ckd; salmon: salm; tomato: tom, tomatoe; tomatoes: toms; potato: potatoe;
    Piper potatoes: piper pots, piper pot; baby potatoes: baby pots; new potatoes: new pots;
    baking potatoes: baking pots, bkg pots, bakers; sweet potato: sweet pot, swt pot, s potato;
    white potatoes: white pots, wht pots, white pot; salad potatoes: salad pots; mushrooms: mush,
    mushrm, m rooms, mshrms, mushs; mushroom: mroom; broccoli: broc, brocc, brocolli;
    cauliflower: cauli; cucumber: cuc, cucu, cuke; strawberries: strawbs, s berries; strawberry:
    strawb, strwb, sberry, strw, s berry; raspberries: rasps, raspbs; raspberry: rasp;
    blueberries: bluebs, b berries; blackcurrant: b currant, blkcrnt, bcurrant, b curr;
    pineapple: papple; avocado: avo; vegetarian: veggie; sweetcorn: s corn, sweet corn;
    spring onions: s onions, spr onions, spr onion; butternut: b nut; peanut: p nut, pnut;
    lettuce: lett; cabbage: cabb; onion: oni, onin; orange: orng, ornge; apple: app, apl; lemon:
    lem; garlic: garl, grlc; spinach: spin; banana: ban; chocolate: choc, chc, choco; chocolates:
    chocs; cheese: chs, chse, chee, chz; cheddar: ched, chedd, chdr, chd; mature cheddar:
    mat cheddar, mat ched, mat chedd; mozzarella: mozz, mozzerella, mozarella; parmesan: parm;
    yogurt: yog, ygt, yogh, ygrt, yg; yogurts: yogs; cream: crm; double: dbl, dble; single: sgl;
    butter: btr, bttr, butt; milk: mlk, mk; natural: nat, ntrl; Greek: grk; margarine: marg;
    spreadable: sprdbl; mayonnaise: mayo; ketchup: ketch; sauce: sce, sau, sc; vinegar: vin;
    spaghetti: spag; bolognese: bol, bolog; tagliatelle: tag; biscuits: bisc, biscs, bics;
    digestives: digs; doughnuts: dnuts, donuts, d nuts; doughnut: donut; bread: brd; white: wht,
    whi, wh; brown: brn, brwn; black: blk; green: grn; yellow: ylw; sweet: swt; sliced: slcd,
    sli, slc; chopped: chpd, chppd; frozen: frz, frzn, froz; original: orig; flavour: flav, flv;
    assorted: asstd, asst; mixed: mxd; light: lite, lighter, lght, bgty, be good to yourself;
    juice: jce, jc; orange juice: oj; sparkling: spkl, spk, sprk, spklg; water: wtr; coffee: cof,
    coff; ground: grnd, grd; instant: inst; decaf: decaff, decaffeinated; tea bags: t bags,
    tbags, teabags, teabag, t bag; sauvignon: sauv; vanilla: van, vnla; BBQ: barbecue, barbeque;
    stonebaked: sb, stone baked; sandwich: sw, swich, sandw; hummus: humous, hoummous; aluminium:
    alum, alu; liquid: liq, lqd; washing up: w up, wash up, wup; washing up liquid: wul;
    antibacterial: antibac, anti bac, anti bacterial; tablets: tabs; capsules: caps; conditioner:
    cond; deodorant: deo, deod; antiperspirant: apd, anti perspirant; toothpaste: t paste,
    tpaste; toothbrush: t brush; toilet tissue: t tissue, t tiss, toil tiss; toilet roll: t roll;
    dishwasher: d wash, dishwash, dw; handwash: hw, hand wash; kitchen: kitch, ktchn; fabric:
    fab; British: brit, brt, btsh; Scottish: scot; traditional: trad; ripe and ready: r and r,
    rte; Coca-Cola: coke; McVitie's: mcv, mcvit; Warburtons: warb, warbs; Cadbury: cad, cadb,
    cadburys; Cadbury dairy milk: cdm; Hellmann's: hell, hellmans; Kellogg's: kell; Heinz: hz,
    hnz; Napolina: nap; Philadelphia: philly, phil; KitKat: kit kat; beans: beanz, bns; M&M's:
    m and ms; 7UP: 7 up; Cathedral_City: cath city, c city, cathedral; Yeo_Valley: yeo;
    Mr_Kipling: kipling, mr kip; ready: rdy; sour cream: s crm, s cream; creme fraiche:
    crm fraiche, c fraiche; slightly salted: s salted, sl salted, s salt; sparkling water:
    carb water, carbonated water; au chocolat: au choc; peanut butter: p butter, pb; bacon: bcn,
    bac; pork: prk; lamb: lmb; loose: ls, lse; closed cup: cc, c cup; bottle: btl; diet: dt;
    tissue: tiss, tis; mature: matr; sweet potatoes: sweet pots; Yorkshire: yorks; regular: reg;
    easy cook: e cook, ez cook, easy ck; iceberg: iceb; blueberry: b berry; Aberdeen Angus:
    ab angus; flat leaf: flt leaf, f leaf; long grain: l grain, l g; roast & ground: r and g;
    double strength: d s, dbl str; ready to serve: rts, r t s; full fat: f fat; icecream:
    i cream, ice crm, i crm; fishcakes: f cakes; kitchen roll: k roll, kit roll; kitchen towel:
    k towel, kit towel; extra mature: x mat, x mature, xmat; Maris Piper: m piper; dog: dg; hot:
    ht; pink: pnk; ultra: ult; bunch: bnch; multipack: mp, m pack; potato waffles: pot waffles;
    potato wedges: pot wedges; potato salad: pot salad; roast potatoes: roast pots, roast pot;
    jacket potatoes: jacket pots; red potatoes: red pots; baking potato: baking pot; unsalted:
    unsltd, u salted; salted: sltd; concentrate: conc; from concentrate: fc; Birds_Eye: b e,
    b eye, be; Kingsmill: km; soft: sft; thick: thk; mix: mx; Green_Giant: g giant; Carte_D'Or:
    carte d or; wafer thin: w t, w thin; honey roast: h roast, h rst; chopped tomatoes:
    chop tomatoes, chop toms, chop tom, chop tomato; sour cream & onion: sc and o; spring water:
    s water, spr water; hot cross: hot x, h cross; English: eng; diet Coca-Cola: d coke;
    pinot grigio: p grigio; couscous: cous cous; New_Zealand: nz; dairy free: df, d free;
    meat free: mf, m free; red: rd; organic: js so, wr do, dorg; Italian: ital; punnet: pun;
    fresh semi skimmed: fr s skmd, fr s skim, fr semi; fresh whole: fr whl, fr whole; coloured:
    col, cld; grated: grtd, grt; reduced: rdcd, redu; unsweetened: unswt, unsw; lightly salted:
    l salted, lt salted; southern fried: s fried, sth fried; southern fried chicken: sf chicken,
    sf chkn, sf ckn; purple sprouting: purple spr, p sprouting; purple sprouting broccoli: psb;
    ripen at home: rah; bag for life: bfl, bag 4 life; Yorkshire: yrk, york; puddings: puds;
    pudding: pud; leek & potato: leek and pot, leek pot; Edward potatoes: edward pots;
    charlotte potatoes: charlotte pots; mashed potato: mash pot, mashed pot; biscuits: bisk,
    bisks; Dairy_Milk: d milk; Aberdeen Angus: a angus; outdoor bred: odb, o bred; rashers: rash,
    rshr, rshrs; steak: stk; steaks: stks; sandwich: sarnie; mince: mnc; back: bck, bk;
    vegetables: vegs; beetroot: b root; courgettes: courg; aubergine: aub; asparagus: asp;
    clementines: clems, clem; satsumas: sats; conference: conf; coriander: cori; peppers: peps,
    pprs; pepper: pep, ppr; chestnut: chest; coconut: ccnut; Leicester: leic, leics; cottage:
    cott; sourdough: s dough; farmhouse: f house; baguette: bagu, bgte; croissants: crois; plain:
    pln; honey: hny; noodles: ndls, nood; dressing: drsg; mustard: must; semi skimmed: semi s,
    s ski; free range: free r, fre rng; lactose free: lacto free; wholewheat: w w; long life:
    l life; multi purpose: m purpose; shampoo: shamp, shmp; shower gel: s gel, shwr gel;
    mouthwash: m wash; batteries: batt, batts; cheese & tomato: c and t, chs and tom; parmesan:
    parm reggiano, parm regg; meatballs: m balls; Nescafé: nesc; Coca-Cola: c cola;
    eggs free range: eggs fr, egg fr; free range large: fr large, fr lrg, fr lge;
    free range medium: fr medium, fr med; granules: grans; super soft toilet: ss toilet`,
};
