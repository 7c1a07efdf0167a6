import type { Equivalences, StapleGroup } from './types';

const PRODUCE: StapleGroup = {
  kind: 'produce',
  optional: `fresh large extra medium small class 1 bag net tray bunch bunched whole single ripe
    ready eat to ripen at home perfectly wonky Fairtrade twin washed unwashed seasonal Spanish
    giant jumbo fun size funsize selected`,
  staples: `apple; gala apple, gala: royal; braeburn apple, braeburn; jazz apple; cox apple;
    pink lady apple, pink lady; granny Smith apple, granny Smith; golden delicious apple,
    golden delicious; bramley apple, cooking apple: cooking; pear, conference pear; banana;
    orange: jaffa navel sweet; easy peeler, clementine, satsuma, mandarin, tangerine:
    easy peeler sweet jaffa seedless; lemon: unwaxed; lime: unwaxed; grapefruit; grape: seedless;
    red grape: seedless; green grape, white grape: seedless; black grape: seedless; mixed grape:
    seedless; strawberry: sweet; raspberry; blueberry; blackberry; cherry; plum; peach;
    nectarine; apricot; kiwi, kiwi fruit; mango; pineapple; pomegranate; watermelon; melon;
    honeydew melon, honeydew, yellow melon; galia melon; cantaloupe melon, cantaloupe; avocado:
    hass; tomato, salad tomato: round; vine tomato: on; cherry tomato, tomato cherry;
    baby plum tomato, tomato baby plum; cucumber; half cucumber, cucumber portion; celery:
    stick head; iceberg, iceberg lettuce; gem lettuce, little gem: little; romaine lettuce,
    romaine: heart; rocket, rocket salad: wild; spinach: baby leaf young; watercress;
    mixed salad, mixed leaf: leaf; spring onion, salad onion; radish: red; onion: brown cooking;
    red onion; shallot: echalion; garlic: bulb; ginger: root; leek: trimmed; carrot; parsnip;
    swede; turnip; beetroot; cooked beetroot; potato: white all rounder; baking potato,
    jacket potato; sweet potato; baby potato, new potato, salad potato: new baby miniature;
    Maris Piper potato, Maris Piper; king edward potato, king edward; red potato; broccoli:
    crown head; cauliflower: head; tenderstem broccoli, tenderstem; cabbage; savoy cabbage;
    red cabbage; white cabbage; sweetheart cabbage, pointed cabbage; kale: curly sliced; sprout:
    Brussels; courgette; aubergine; butternut squash, butternut; pepper: mixed sweet bell;
    red pepper: bell; green pepper: bell; yellow pepper: bell; red chilli; green chilli;
    mushroom: closed cup white; chestnut mushroom; button mushroom: baby; green bean, fine bean:
    fine trimmed; mangetout; sugar snap: pea; asparagus: spear bundle; corn cob, sweetcorn cob:
    on; baby corn; beansprout; coriander: cut; basil: cut; parsley: cut flat leaf curly; dill:
    cut; chive: cut; rosemary: cut; thyme: cut; chilli; pak choi; spring green; plum tomato;
    beef tomato; passion fruit; fig; pumpkin; celeriac; fennel; runner bean; flat mushroom:
    white; sliced mushroom; charlotte potato; chantenay carrot; carrot baton; stir fry:
    vegetable mix; sweet pointed pepper, romano pepper; fruit salad`,
};

const MEAT_AND_FISH: StapleGroup = {
  kind: 'commodity',
  optional: 'fresh large medium small extra boneless skinless Aberdeen Angus outdoor bred',
  staples: `chicken breast, chicken fillet: fillet portion; chicken mini fillet: breast;
    diced chicken: breast fillet; chicken thigh; chicken thigh fillet; chicken drumstick,
    drumstick; chicken wing; chicken leg; whole chicken: roasting; chicken kiev: garlic;
    beef mince, steak mince: steak; 5% beef mince, 5% mince, lean beef mince: steak lean fat;
    10% beef mince: steak fat; 12% beef mince: steak fat; 15% beef mince: steak fat;
    20% beef mince, 20% mince: fat; pork mince; lamb mince; turkey mince; diced beef: lean steak;
    sirloin steak: beef; rump steak: beef; ribeye steak: beef; beef burger: steak;
    quarter pounder: beef burger; beef meatball; pork chop: loin; pork loin steak, pork steak;
    pork belly: slice; lamb chop; gammon steak; gammon joint; pork sausage, sausage:
    thick butcher; Cumberland sausage: pork; Lincolnshire sausage: pork; chipolata: pork sausage;
    cocktail sausage: pork; bacon: back rasher; smoked bacon: back rasher; unsmoked bacon:
    back rasher; streaky bacon: rasher; smoked streaky bacon, smoked streaky: rasher; ham:
    cooked slice sliced wafer thin; honey ham: roast slice sliced wafer thin; smoked ham:
    slice sliced wafer thin; salmon: fillet portion; smoked salmon: slice; cod: fillet portion;
    haddock: fillet portion; seabass: fillet; smoked mackerel: fillet; king prawn; fish finger:
    breaded; cod fishcake; sausage roll: pork; pork pie: melton mowbray; scotch egg`,
};

const GROCERIES: StapleGroup = {
  kind: 'commodity',
  optional: 'small medium large big jumbo twin box jar',
  staples: `semi skimmed milk, semi milk, semi skimmed; skimmed milk; whole milk, full fat milk;
    oat milk, oat drink; soya milk, soya drink; almond milk, almond drink; double cream;
    single cream; sour cream; whipping cream; creme fraiche; butter: salted block;
    unsalted butter: block; egg: mixed weight size; free range egg:
    mixed weight size large medium; large egg; medium egg; soft cheese, cream cheese:
    full fat plain creamy; cottage cheese: natural plain; mature cheddar, mature cheese:
    white block; mild cheddar, mild cheese: white block; extra mature cheddar: white block;
    mozzarella: ball Italian; feta: Greek; halloumi: Cypriot; parmesan: wedge; natural yogurt,
    plain yogurt; Greek yogurt: style natural plain; white bread, white toastie, white medium,
    white thick: medium thick sliced soft toastie; wholemeal bread, wholemeal medium,
    wholemeal thick: medium thick sliced soft; seeded bread: medium thick sliced soft batch;
    sourdough bread, sourdough: white sliced; tiger bread, tiger bloomer: white; baguette,
    French stick: white French demi half; white roll: soft bread; brioche roll; brioche bun:
    burger; burger bun: white; hot dog roll, finger roll: white; tortilla wrap, wrap, tortilla:
    plain white wheat flour soft large; pitta: bread white; wholemeal wrap, wholemeal tortilla:
    tortilla; wholemeal pitta: bread; naan: bread plain; bagel: plain; crumpet; croissant:
    all butter; pain au chocolat; hot cross bun; jam doughnut; garlic bread, garlic baguette;
    spaghetti: pasta; penne: pasta rigate quill; fusilli: pasta twist; macaroni: pasta;
    tagliatelle: pasta; linguine: pasta; lasagne sheet: pasta; egg noodle: medium; basmati rice,
    basmati: white; long grain rice: white easy cook; baked bean: tomato sauce; chopped tomato:
    Italian tin juice in_juice; peeled tomato, peeled plum tomato: Italian; passata:
    tomato Italian; tomato puree, tomato paste: double concentrate tube; kidney bean: red water;
    chickpea: water; butter bean: water; coconut milk; tuna chunk, tuna brine: brine; mayonnaise:
    real squeezy jar; light mayonnaise: squeezy; ketchup: tomato squeezy; brown sauce: squeezy;
    pesto: green basil; soya sauce; olive oil; extra virgin olive oil, extra virgin oil;
    vegetable oil: pure; sunflower oil: pure; malt vinegar; salt: table; black pepper: ground;
    chicken stock: cube; beef stock: cube; vegetable stock: cube; gravy granule; plain flour:
    white; self raising flour: white; sugar: granulated white; caster sugar: white; icing sugar;
    oat, porridge: oat rolled; cornflake; bran flake; wheat biscuit, wholewheat biscuit; honey:
    clear runny squeezy pure; strawberry jam; raspberry jam; peanut butter; marmalade: orange;
    cashew: nut; pistachio: nut; salted peanut: roasted; walnut: half piece; tortilla chip;
    orange juice: pure smooth not from concentrate NFC; apple juice:
    pure pressed cloudy not from concentrate NFC; still water, spring water, mineral water,
    water: spring mineral; sparkling water: spring mineral; tonic water, tonic: Indian; lemonade;
    tea bag: everyday; instant coffee: granule; ground coffee: roast; French fry, fry:
    crispy thin frozen; oven chip: straight cut frozen; garden pea, frozen pea: frozen;
    petit pois: frozen; hash brown; Yorkshire pudding; vanilla icecream: soft scoop;
    margherita pizza; pepperoni pizza, pizza pepperoni; hummus: plain; coleslaw: creamy; foil:
    kitchen aluminium tin; clingfilm; baking paper; kitchen roll: super ultra absorbent;
    toilet roll: soft white super luxury quilted; bin bag: tie top handle drawstring black swing
    pedal heavy duty strong; bag life: carrier reusable; carrier bag, carrier:
    single use plastic charge; washing up liquid; dishwasher tablet; bleach: thick;
    fabric conditioner; tissue: facial box; cotton bud: wool; cotton pad: wool round; handwash,
    hand soap: liquid; shower gel; baby wipe; paracetamol: tablet caplet capsule; ibuprofen:
    tablet caplet capsule; milk; cheddar: white block; medium cheddar: white block;
    grated cheddar, grated cheese; red Leicester; brie: French; cheese slice; grated mozzarella;
    margarine, sunflower spread; olive spread; spreadable butter, spreadable: salted slightly;
    condensed milk: sweetened; evaporated milk; brown bread: medium thick sliced;
    farmhouse bread: white soft; ciabatta: bread roll; muffin: white toasting; couscous: plain;
    red lentil: split dried; black bean: water; cannellini bean: water; sweetcorn: water;
    peach slice: juice in_juice; gherkin: pickled whole; green olive: pitted; black olive:
    pitted; mustard; dijon mustard; wholegrain mustard; salad cream; BBQ sauce;
    sweet chilli sauce: dipping; rapeseed oil: pure; balsamic vinegar: modena; sea salt;
    bread flour, strong flour: strong white; cornflour; baking powder; brown sugar: soft light;
    golden syrup; maple syrup: pure; raisin: seedless; sultana; almond: whole; mixed nut;
    ice cube; AA battery: alkaline; AAA battery: alkaline; sponge scourer; antibacterial wipe:
    surface; antibacterial spray: cleaner; laundry liquid: detergent; food bag; freezer bag;
    sandwich bag; toothpaste; mouthwash`,
};

const TREATS: StapleGroup = {
  kind: 'treat',
  optional: 'small large big twin sharing',
  staples: `digestive: biscuit; rich tea: biscuit; custard cream: biscuit; bourbon cream,
    bourbon biscuit: biscuit; shortbread: finger all butter; milk chocolate: bar; dark chocolate,
    plain chocolate: bar; white chocolate: bar; ready salted crisp, ready salted;
    salt vinegar crisp; cheese onion crisp; jaffa cake; ginger nut: biscuit; malted milk:
    biscuit; chocolate digestive: milk biscuit; chocolate chip cookie; cream cracker; rice cake:
    plain; salted popcorn; sweet popcorn; cola; diet cola; chewing gum; custard: ready serve to;
    rice pudding: creamed; strawberry yogurt; mince pie; scone: plain; fruit scone,
    sultana scone; pancake: scotch; teacake; flapjack; brownie: chocolate; apple pie: bramley;
    lasagne: beef; cottage pie; macaroni cheese; quiche lorraine; tomato soup: cream;
    chicken soup: cream; mushroom soup: cream; pasta sauce, bolognese sauce: tomato pasta`,
};

export const ENGLISH_EQUIVALENCES: Equivalences = {
  synonyms: `icecream: ice cream; sour cream: soured cream; bread: loaf, bread loaf; mash:
    mashed potato, mash potato, potato mash; fishcake: fish cake; cornflake: corn flake;
    clingfilm: cling film; watermelon: water melon; seabass: sea bass; beansprout: bean sprout;
    mangetout: mange tout; meatball: meat ball; cheesecake: cheese cake; milkshake: milk shake;
    ribeye: rib eye; sundried: sun dried; parmesan: parmigiano reggiano, parmigiano; roll: bap;
    kitchen roll: kitchen towel, paper towel, kitchen paper; toilet roll: toilet tissue,
    toilet paper; bin bag: bin liner, refuse sack, refuse bag; baking paper: baking parchment,
    greaseproof paper; fabric conditioner: fabric softener; Yorkshire pudding: Yorkshire pud;
    5% mince: mince 5, 5 mince; 10% mince: mince 10, 10 mince; 12% mince: mince 12, 12 mince;
    15% mince: mince 15, 15 mince; 20% mince: mince 20, 20 mince; four cheese: 4 cheese;
    three cheese: 3 cheese; three bean: 3 bean; five spice: 5 spice; Heinz baked bean:
    Heinz bean`,

  implied: `milk cream egg chicken beef pork lamb turkey salmon cod mince mozzarella: fresh;
    cheddar mozzarella feta brie camembert halloumi parmesan stilton edam gouda emmental
    Leicester mascarpone ricotta: cheese; mince: fat; sugar coffee tea chocolate wine: Fairtrade;
    cola Coca-Cola Pepsi Fanta Sprite lemonade lager beer ale cider water wine: can; bacon:
    rasher; Weetabix Shreddies Cheerios cornflake granola muesli: cereal; Pepsi: cola; merlot
    malbec shiraz rioja chardonnay sauvignon pinot prosecco: wine; lager ale: beer; KitKat Aero
    Smarties Milkybar Yorkie Rolo Shreddies Cheerios Nescafé Nesquik: Nestlé;
    Twirl Wispa Crunchie Heroes dairy: Cadbury; Hobnobs jaffa: McVitie's; Activia Actimel:
    Danone yogurt; KitKat Twix Snickers Mars Twirl Wispa Crunchie Maltesers Galaxy Toblerone Aero
    Bounty: chocolate milk bar; Andrex Cushelle: toilet roll tissue complete clean white; Plenty:
    kitchen roll; Kleenex: tissue; Walkers Pringles McCoy's Tyrrells Seabrook Quavers Wotsits:
    crisp snack; Doritos: tortilla chip crisp; Hovis Warburtons Kingsmill: bread sliced;
    Lurpak Anchor Kerrygold: butter; Philadelphia Babybel Dairylea Boursin: cheese soft;
    Duracell: battery power alkaline; Colgate Sensodyne Aquafresh: toothpaste; Listerine:
    mouthwash; Pampers: nappy; Domestos: bleach thick; Lenor Comfort: fabric conditioner;
    Tetley Typhoo Twinings: tea bag; Nescafé Kenco: coffee instant; Oreo Hobnobs Biscoff:
    biscuit; Biscoff: Lotus; Nutella: chocolate hazelnut spread; Evian Volvic Buxton:
    water still mineral natural; Tropicana: juice; Monster Lucozade: energy drink; Budweiser
    Carling Carlsberg Corona Foster's Heineken Peroni Stella Moretti Madri: lager beer can;
    Strongbow Magners Thatchers Kopparberg: cider can; Whiskas Felix Sheba: cat food; ketchup:
    tomato; mayonnaise: real squeezy; Oxo: stock cube; Bisto: gravy granule; Cravendale:
    milk filtered; spaghetti penne fusilli tagliatelle linguine rigatoni farfalle: pasta;
    haddock trout seabass duck venison yogurt custard: fresh;
    ham salami chorizo pepperoni prosciutto pastrami: slice sliced; bread: sliced thick soft;
    roll bun wrap: soft; salmon cod haddock mackerel seabass trout: fillet boneless;
    breast fillet: boneless skinless; pizza: stonebaked; digestive shortbread: biscuit;
    almond cashew pistachio pecan macadamia: nut; juice: from concentrate; passata pesto parmesan
    mozzarella mascarpone ricotta gnocchi Parma pancetta: Italian; brie camembert: French;
    chorizo serrano: Spanish; pitta naan ciabatta focaccia: bread; grape: seedless; Red_Bull:
    energy drink can; Cathedral_City: cheddar cheese; PG_Tips: tea bag`,

  puffery: `authentic best big box bumper delicious everyday gourmet jumbo large luxury medium
    mega plain premium pure quality select selected sharing small tasty twin ultimate value`,

  stapleGroups: [PRODUCE, MEAT_AND_FISH, GROCERIES, TREATS],
};
