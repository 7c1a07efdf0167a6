import type { Vocabulary } from './types';

function plural(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  if (word.endsWith('f')) return [`${word}s`, `${word.slice(0, -1)}ves`];
  if (/(s|x|ch|sh)$/.test(word)) return [`${word}es`];
  return /[oi]$/.test(word) ? [`${word}es`, `${word}s`] : [`${word}s`];
}

export const ENGLISH: Vocabulary = {
  inflect: plural,

  nouns: `ale almond anchovy apple apricot artichoke asparagus aubergine avocado bacon banana barley
    basil bean beansprout beef beer beetroot berry biscuit blackberry blackcurrant blueberry bran
    brandy bread broccoli brownie butter buttermilk cabbage cake caper caramel cardamom carrot
    cashew cauliflower celeriac celery cereal cheese cherry chestnut chicken chickpea chilli chip
    chive chocolate chorizo cider cinnamon clementine cocoa coconut cod coffee cola cookie coriander
    corn courgette crab cranberry cream cress cucumber cumin currant curry custard date dill duck egg
    elderflower fennel fig fish fruit fudge gammon garlic gherkin gin ginger grape grapefruit gravy
    haddock hake ham hazelnut herb herring honey ice jalapeno kale kipper kiwi lamb leek lemon lentil
    lettuce lime liver mackerel mandarin mangetout mango maple marshmallow mayonnaise meat melon
    meringue milk mint mushroom mussel mustard nectarine noodle nut nutmeg oat oil olive onion orange
    oregano paprika parsley parsnip pasta pea peach peanut pear pecan pepper peppercorn peppermint
    pepperoni pesto pickle pineapple pistachio plaice plum pollock pomegranate pork potato prawn prune
    pudding pumpkin radish raisin raspberry rhubarb rice rocket rosemary rum sage salad salami salmon
    salt sardine satsuma sauce scallop seabass seed sesame shallot soda soya spice spinach sprout
    squid strawberry sugar sultana sunflower swede sweetcorn syrup tangerine tea thyme toffee tofu
    tomato tonic trout tuna turkey turmeric turnip vanilla vegetable venison vinegar vodka walnut
    water watercress watermelon wheat whisky wine yeast`,

  forms: `antiperspirant bag bagel baguette ball bap bar baton battery bhaji bite bleach bloomer
    breadcrumb breadstick breast brie brioche brisket broth bud bulb bun burger burrito camembert
    candle cannelloni capsule card casserole cava champagne cheddar cheesecake chipolata chop chunk
    chutney ciabatta cleaner clingfilm cloth coleslaw conditioner cone cordial cornflake couscous
    cracker crisp crispbread croissant crouton crumble crumpet cube cupcake deodorant dessert
    detergent digestive dip disinfectant dough doughnut dressing drink drumstick dumpling eclair edam
    emmental escalope fajita falafel farfalle feta fillet finger fishcake flake flapjack flatbread
    floret floss flour flower focaccia foil food frankfurter fry fusilli gateau gel gnocchi gouda
    goujon granola granule guacamole gum halloumi handwash hummus ibuprofen icecream jam jelly joint
    juice kebab kefir ketchup kiev lager lardon lasagne leaf leg lemonade liner linguine liquid loaf
    loin lolly lotion macaroni margarine marinade marmalade mascarpone mash meatball milkshake mince
    mincemeat moisturiser mousse mouthwash mozzarella muesli muffin naan napkin nappy nugget oatcake
    omelette pad paella pancake pancetta paneer panini paper paracetamol parmesan passata paste pastry
    pasty pate peeler penne pie pitta pizza plaster pod popcorn poppadom porridge pot pouch powder
    pretzel prosciutto prosecco puree quiche quinoa rasher ravioli razor relish rib ricotta rigatoni
    ring risotto roll sack salsa samosa sandwich sausage scampi scone scourer seasoning shampoo
    shortbread shoulder skyr slice smoothie snack soap softener sorbet soup spaghetti sponge spray
    spread squash steak stew stick stilton stock stuffing sushi sweetener tablet tagliatelle tampon
    tart teacake thigh tiramisu tissue toothbrush toothpaste tortelloni tortilla towel trifle
    tzatziki wafer waffle wash wedge wing wipe wrap yogurt kombucha`,

  qualifiers: `added aged air alcohol all aluminium American antibacterial arborio assorted baby back
    baked baking balsamic barista basmati bath battered BBQ bin bio birthday bit black blanc blend
    block blue body boil boiled bolognese bone boneless bottle bourbon box braeburn braising bramley
    breaded breakfast brine brown Brussels bunch bunched butternut button caesar cajun can cannellini
    cantaloupe carbonara care carrier carton caster cat chantenay chardonnay chargrilled charlotte
    chewing chilled Chinese chopped chunky citrus clear closed clotted cloudy coarse cocktail cold
    colour concentrate condensed conference continental cooked cooking cool corned Cornish cottage
    cotton cox creamy creme crinkle crispy crown crunch crunchy crushed crust crusty Cumberland cup
    cured cut dairy dark decaf deep diced diet dijon dishwasher dog double dried dry easy extra fabric
    face facial Fairtrade family farmhouse fat filled fine fizzy flaked flat flavour four fraiche
    frais free freezer French fresh freshener fried fromage frozen full gala garden giant gluten goat
    gold golden grain granary granny granulated grated Greek green grigio grill grilled ground hair
    half hand hard hash honeydew hot iceberg iced icing Indian instant Italian jacket jaffa jar
    jasmine jazz jumbo kid kidney king kitchen korma lactose lady large laundry lean Leicester life
    light Lincolnshire little gem long low malbec malt malted margherita Maris masala mashed mature
    max meal medium merlot Mexican microwave mild mineral mini mix mixed multigrain natural new no non
    organic oven pan party peeled petit pickled pilau pink pinot Piper pitted plain plant pointed pois
    portion pounder premium protein puff pulled pure purple quarter quick rapeseed raising range raw
    ready real red reduced refill refuse ribeye rich rioja ripe ripen roast roasted roasting rolled
    romaine rose round royal rump runner salted sauvignon savoury savoy scotch sea seeded seedless self
    semi sensitive shiraz short shortcrust shower shredded single sirloin skimmed skinless sliced
    slow small Smith smoked smoky smooth soft sour sourdough southern sparkling spiced spicy spreadable
    spring squeezy steam sticky still stir stonebaked straight streaky strong stuffed style summer
    sundried super sweet sweetened sweetheart table tender tenderstem Thai thick thin three tiger tikka
    tin toasted toastie toilet trimmed tropical tub UHT unsalted unsmoked unsweetened unwaxed up vegan
    vegetarian vine vintage virgin vitamin washed washing whipping white whole wholegrain wholemeal
    wholewheat wild wonky wool yellow Yorkshire zero pale port cart plan past band mat pen pin press print stamp star
    straw string strip sun tape tray twin coco corner grand moist pine pump sand season shell smart
    stone`,

  fillers: `the and with in of for n de pack pk packet multipack loose each ea original classic
    regular standard traditional British English Scottish Welsh Irish UK flavoured approx per kg
    prepack prepacked pp pmp std`,

  variants: `hummus: houmous; yogurt: yoghurt; whisky: whiskey; soya: soy; pitta: pita; chilli: chili;
    mince: minced; tortelloni: tortellini; tin: tinned, canned`,

  abbreviations: `semi skimmed: s skim, s skimmed, s skmd, s skm, s sk, sskim, semi skim, semi sk, ss,
    s s, semi skm, smi skm, sem skim; skimmed: skim, skm, skmd; whole: whl, whle;
    wholemeal: w meal, wmeal, wml, w ml, whml, whole meal, wm; wholegrain: w grain, wgrain, whole grain;
    wholewheat: w wheat, whole wheat; free range: f range, f r, fr range, frange, f rng, fr rng;
    free range eggs: fr eggs, fr egg; Fairtrade: f t, ft, f trade, ftrade, fair trade;
    self raising: s r, sr, s raising, s raise; gluten free: gf, g f, g free; low fat: lf, l f, l fat;
    fat free: f free; reduced fat: rf, r fat, red fat; no added sugar: nas, n a s;
    sugar free: sf, s free; extra virgin: ex virgin, e v, xv, ex vir, x virgin;
    extra virgin olive oil: evoo, ev olive oil; extra: ex, xtra, ext; extra large: xl, x large;
    large: lrg, lge, lg; medium: med, md; small: sml; organic: org, orgnc, duchy organic, duchy, so organic;
    premium: finest, ttd, taste the difference, extra special, the best, specially selected, deluxe,
    irresistible, irresist; ready salted: r salted, rdy salted, r s, rs; salt & vinegar: s and v, s v;
    cheese & onion: c and o; sweet & sour: s and s; chicken: chkn, ckn, chick, chic, chk, chix, chckn;
    chickpeas: chick peas, chick pea, c peas; breast: brst, brs; fillets: flts, fil, fill, fils, fllts;
    fillet: flt; sausages: saus, sausa, ssg, ssgs; quarter: qtr, qrtr; burgers: burg, brgr;
    beef: bf; boneless: b less, bnls; skinless: sknls; seedless: s less, sdls, sless; smoked: smkd, smk;
    unsmoked: unsmkd, unsmk, u smkd, unsm; streaky: strky; roast: rst; cooked: ckd; salmon: salm;
    tomato: tom, tomatoe; tomatoes: toms; potato: potatoe; Piper potatoes: piper pots, piper pot;
    baby potatoes: baby pots; new potatoes: new pots; baking potatoes: baking pots, bkg pots, bakers;
    sweet potato: sweet pot, swt pot, s potato; white potatoes: white pots; salad potatoes: salad pots;
    mushrooms: mush, mushrm, m rooms, mshrms, mushs; mushroom: m room, mroom; broccoli: broc, brocc,
    brocolli; cauliflower: cauli; cucumber: cuc, cucu, cuke; strawberries: strawbs, s berries;
    strawberry: strawb, strwb, s berry, sberry, strw; raspberries: rasps, raspbs; raspberry: rasp,
    r berry; blueberries: bluebs; blackcurrant: b currant, blkcrnt, bcurrant, b curr;
    pineapple: p apple, papple; avocado: avo; vegetable: veg; vegetarian: veggie; sweetcorn: s corn,
    sweet corn; spring onions: s onions, spr onions, spr onion; butternut: b nut; peanut: p nut, pnut;
    lettuce: lett; cabbage: cabb; onion: oni, onin; orange: orng, ornge; apple: app, apl; lemon: lem;
    garlic: garl, grlc; spinach: spin; banana: ban; chocolate: choc, chc, choco; chocolates: chocs;
    cheese: chs, chse, chee; cheddar: ched, chedd, chdr, chd; mature cheddar: mat cheddar, mat ched,
    mat chedd; mozzarella: mozz, mozzerella, mozarella; parmesan: parm; yogurt: yog, ygt, yogh,
    ygrt; yogurts: yogs; cream: crm, crem; double: dbl, dble; single: sgl, sngl; butter: btr,
    bttr, butt; milk: mlk, mk; natural: nat, ntrl; Greek: grk; margarine: marg; spreadable: sprdbl;
    mayonnaise: mayo; ketchup: ketch; sauce: sce, sau; vinegar: vin; spaghetti: spag; bolognese: bol,
    bolog; tagliatelle: tag; biscuits: bisc, biscs, bisk, bics; digestives: digs; doughnuts: dnuts,
    donuts, d nuts; doughnut: donut; bread: brd; white: wht, whi, wh; brown: brn, brwn; black: blk;
    green: grn; yellow: ylw; sweet: swt; sliced: slcd, sli, slc; chopped: chpd, chppd; grated: grtd;
    frozen: frz, frzn, froz; fresh: frsh; original: orig; flavour: flav, flv; assorted: asstd, asst;
    mixed: mxd; light: lite, lighter, lght; juice: jce, jc; orange juice: oj; sparkling: spkl, sprk,
    spklg; water: wtr; coffee: cof, coff; ground: grnd, grd; instant: inst; decaf: decaff, decaffeinated;
    tea bags: t bags, tbags, teabags, teabag, t bag; sauvignon: sauv; vanilla: van, vnl, vnla;
    BBQ: barbecue, barbeque; stonebaked: sb, stone baked; sandwich: sw, swich, s wich, sandw;
    hummus: humous, hoummous; aluminium: alum, alu; liquid: liq, lqd; washing up: w up, wash up, wup;
    washing up liquid: wul; antibacterial: antibac, anti bac, antibc, anti bacterial; tablets: tabs;
    capsules: caps; conditioner: cond; deodorant: deo, deod; antiperspirant: apd, anti perspirant;
    toothpaste: t paste, tpaste; toothbrush: t brush; toilet tissue: t tissue; toilet roll: t roll;
    dishwasher: d wash, dishwash, dw; handwash: hw, hand wash; kitchen: kitch, ktchn; fabric: fab;
    British: brit, brt, btsh; Scottish: scot; traditional: trad; ripe and ready: r and r, rte;
    Coca-Cola: coke; McVitie's: mcv, mcvit; Warburtons: warb, warbs; Cadbury: cad, cadb, cadburys;
    Cadbury dairy milk: cdm; Hellmann's: hell, hellmans; Kellogg's: kell; Heinz: hz; Napolina: nap;
    Philadelphia: philly, phil; KitKat: kit kat; Kingsmill: k mill; beans: beanz; M&M's: m and ms;
    7UP: 7 up; Birds Eye: b eye, birdseye; Aberdeen Angus mince: aa mince`,
};
