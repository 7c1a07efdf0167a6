import type { StapleGroup } from './types';

/** Where fresh goods come from. None of these names a recipe too, as `Thai` and `Mexican` do. */
const ORIGINS = `Alaskan Cornish Devon Dutch Egyptian Evesham Icelandic Kent Kentish Kenyan local
  Norfolk Norwegian Orkney Pacific Peruvian Shetland Sicilian Somerset Suffolk Sussex`;

const PRODUCE: StapleGroup = {
  kind: 'produce',
  optional: `fresh large extra medium small class 1 bag net tray bunch bunched whole single ripe
    ready eat to ripen at home perfectly wonky Fairtrade twin washed unwashed seasonal Spanish
    giant jumbo fun size funsize selected Italian juicy crunchy imperfect odd pick premium
    ripened trimmed tender tasty minimum min grown wrapped season super bumper saver ${ORIGINS}`,
  staples: `apple; gala apple, gala: royal; braeburn apple, braeburn; jazz apple; cox apple;
    pink lady apple, pink lady; granny Smith apple, granny Smith; golden delicious apple,
    golden delicious; bramley apple, cooking apple: cooking; pear, conference pear; banana;
    orange: jaffa navel sweet; easy peeler, clementine, satsuma, mandarin, tangerine:
    easy peeler sweet jaffa seedless citrus; lemon: unwaxed; lime: unwaxed; grapefruit; grape:
    seedless; red grape: seedless; green grape, white grape: seedless; black grape:
    seedless sable; mixed grape, grape selection: seedless; strawberry: sweet; raspberry: sweet;
    blueberry: sweet; blackberry|cherry|apricot: sweet; plum: red sweet; peach|nectarine:
    yellow sweet; kiwi, kiwi fruit: green; mango; pineapple: sweet; pomegranate; watermelon;
    melon; honeydew melon, honeydew, yellow melon; galia melon; cantaloupe melon, cantaloupe;
    avocado: hass gem; tomato, salad tomato: round red; vine tomato: on; cherry tomato,
    tomato cherry; baby plum tomato, tomato baby plum; cucumber; half cucumber, cucumber portion;
    celery: stick head green stalk; iceberg, iceberg lettuce; gem lettuce, little gem: little;
    romaine lettuce, romaine: heart; rocket, rocket salad: wild leaf; spinach: baby leaf young;
    watercress; mixed salad, mixed leaf: leaf bowl; spring onion, salad onion; radish: red;
    onion: brown cooking mild yellow; red onion; shallot: echalion; garlic: bulb; ginger: root;
    leek: trimmed; carrot: sweet; parsnip; swede; turnip; beetroot; cooked beetroot; potato:
    white all rounder unwashed; baking potato, jacket potato; sweet potato; baby potato,
    new potato, salad potato: new baby miniature mini; Maris Piper potato, Maris Piper;
    king edward potato, king edward; red potato; broccoli, calabrese: crown head; cauliflower:
    head; tenderstem broccoli, tenderstem; cabbage; savoy cabbage; red cabbage; white cabbage;
    sweetheart cabbage, pointed cabbage; kale: curly sliced; sprout: Brussels; courgette;
    aubergine; butternut squash, butternut; sweet pepper, mixed pepper, bell pepper:
    mixed sweet bell; red|green|yellow|orange pepper: bell sweet; red chilli; green chilli;
    mushroom, closed cup: closed cup white; chestnut mushroom; button mushroom: baby; green bean,
    fine bean: fine trimmed dwarf round; mangetout; sugar snap: pea; asparagus: spear bundle;
    corn cob, sweetcorn cob, cobette: on sweet corn sweetcorn; baby corn, baby sweetcorn;
    beansprout; coriander: cut; basil: cut; parsley: cut flat leaf curly; dill: cut; chive: cut;
    rosemary: cut; thyme: cut; chilli; pak choi; spring green; plum tomato; beef tomato;
    passion fruit; fig; pumpkin; celeriac; fennel; runner bean: stringless; flat mushroom: white;
    sliced mushroom; charlotte potato; chantenay carrot; carrot baton; stir fry: vegetable mix;
    sweet pointed pepper, romano pepper; fruit salad; white onion; flat peach; red apple;
    green apple; red|pink grapefruit; cherry vine tomato: on; celery heart; round lettuce;
    lettuce; baby leaf salad; Jersey royal: potato new; broccoli floret; cauliflower floret;
    portobello mushroom; asparagus tip; mint: cut; sage: cut; mixed chilli; cavolo nero;
    blood orange; papaya; rhubarb; coconut; growing basil|coriander|parsley|mint: pot;
    purple sprouting broccoli, sprouting broccoli; mini cucumber; mini pepper: sweet;
    lamb lettuce; Chinese leaf: cabbage lettuce; shiitake|oyster mushroom; broad bean;
    medjool date; persimmon; lychee; plantain; sweet onion; roasting potato; sliced carrot;
    carrot swede; casserole vegetable, stew vegetable: mix; tarragon: cut; lemongrass; cress:
    salad; mango|pineapple|melon|watermelon chunk`,
};

const MEAT_AND_FISH: StapleGroup = {
  kind: 'seasoned',
  optional: `fresh large medium small extra boneless skinless Aberdeen Angus outdoor bred
    Hereford butcher prime farmed Atlantic tender premium AA rindless succulent responsibly
    sourced MSC ASC RSPCA reared matured Danish ${ORIGINS}`,
  staples: `chicken breast, chicken fillet, breast fillet: fillet portion; chicken mini fillet,
    mini fillet: breast; diced chicken: breast fillet; chicken thigh: skin on bone;
    chicken thigh fillet, thigh fillet; chicken drumstick, drumstick; chicken wing; chicken leg;
    whole chicken: roasting; chicken kiev, garlic kiev: garlic; beef mince, steak mince: steak;
    5% beef mince, 5% mince, lean beef mince: steak lean fat; 10% beef mince: steak fat;
    12% beef mince: steak fat; 15% beef mince: steak fat; 20% beef mince, 20% mince: fat;
    pork mince; lamb mince; turkey mince: breast; diced beef: lean steak;
    sirloin|rump|ribeye steak: beef day aged 21 28 30; beef burger: steak; quarter pounder:
    beef burger; beef meatball; pork chop: loin bone; pork loin steak, pork steak; pork belly:
    slice strip; lamb chop; gammon steak; gammon joint; pork sausage, sausage: thick butcher %;
    Cumberland sausage: pork; Lincolnshire sausage: pork; chipolata: pork sausage;
    cocktail sausage: pork; bacon: back rasher; smoked bacon, smoked back:
    back rasher dry cure cured; unsmoked bacon, unsmoked back: back rasher dry cure cured;
    streaky bacon: rasher; smoked streaky bacon, smoked streaky: rasher; ham:
    cooked slice sliced wafer thin; honey ham:
    roast slice sliced wafer thin cooked roasted cured; smoked ham:
    slice sliced wafer thin cooked oak; salmon: fillet portion skin on; smoked salmon: slice oak;
    cod: fillet portion; haddock: fillet portion; seabass: fillet; smoked mackerel: fillet;
    king prawn: cooked peeled; fish finger: breaded omega 3; cod fishcake; sausage roll: pork;
    pork pie: melton mowbray; scotch egg; chicken nugget|goujon|dipper|burger:
    breaded battered crispy; turkey breast: fillet steak; duck breast: fillet; duck leg;
    beef|pork joint: roasting; braising steak, stewing steak: beef; fillet steak: beef; lamb leg:
    joint whole half; pork|lamb shoulder: joint; pork fillet; diced pork|lamb|turkey: lean;
    pork meatball; 5% pork mince, lean pork mince: lean fat; unsmoked streaky bacon,
    unsmoked streaky: rasher; smoked|unsmoked lardon: bacon; smoked|unsmoked gammon: joint;
    breaded|Wiltshire|Parma|serrano ham: slice sliced; cooked chicken:
    breast slice sliced wafer thin; corned beef: slice sliced; black pudding: slice;
    smoked haddock: fillet; raw king prawn: peeled; prawn: cooked peeled coldwater; cod finger:
    fish fillet breaded; salmon|haddock fishcake; breaded|battered cod: fillet;
    breaded|battered haddock: fillet; scampi: breaded; tuna steak; mini sausage roll: pork;
    mini pork pie: melton mowbray; lamb steak: leg; lamb shank; frying steak, minute steak,
    sizzle steak: beef; beef brisket: joint; pork rib: spare rack; chicken|lamb liver;
    turkey rasher, turkey bacon; bacon medallion; chorizo: ring; cooked turkey:
    breast slice sliced wafer thin; frankfurter: hot dog sausage; trout: fillet rainbow; basa:
    fillet; seafood stick`,
};

const GROCERIES: StapleGroup = {
  kind: 'seasoned',
  optional: `small medium large big jumbo twin box jar pure premium 100% PDO DOP farm`,
  staples: `semi skimmed milk, semi milk, semi skimmed: % fat; skimmed milk: % fat; whole milk,
    full fat milk: % fat; oat milk, oat drink: UHT; soya milk, soya drink: UHT; almond milk,
    almond drink: UHT; double cream: pot; single cream: pouring pot; sour cream; whipping cream;
    creme fraiche, cream fraiche: French; butter: salted block creamery dairy; unsalted butter:
    block creamery dairy; egg: mixed weight size caged barn; free range egg, free range:
    mixed weight size large medium very extra; large egg: caged barn; medium egg: caged barn;
    soft cheese, cream cheese: full fat plain creamy; cottage cheese: natural plain;
    mature cheddar, mature cheese: white block strong farmhouse; mild cheddar, mild cheese:
    white block; extra mature cheddar: white block; mozzarella: ball Italian block; feta:
    Greek block; halloumi: Cypriot; parmesan: wedge; natural yogurt, plain yogurt; Greek yogurt,
    Greek natural: style natural plain thick creamy; white bread, white toastie, white medium,
    white thick, white sliced, soft white: medium thick sliced soft toastie; wholemeal bread,
    wholemeal medium, wholemeal thick: medium thick sliced soft; seeded bread, multiseed bread:
    medium thick sliced soft batch; sourdough bread, sourdough: white sliced; tiger bread,
    tiger bloomer: white; baguette, French stick: white French demi half; white roll:
    soft bread crusty; brioche roll; brioche bun: burger sliced; burger bun: white seeded sesame;
    hot dog roll, finger roll: white; tortilla wrap, wrap, tortilla:
    plain white wheat flour soft large super; pitta: bread white; wholemeal wrap,
    wholemeal tortilla: tortilla; wholemeal pitta: bread; naan: bread plain; bagel: plain;
    crumpet: toasting; croissant: all butter plain; pain au chocolat: all butter; hot cross bun;
    jam doughnut; garlic bread, garlic baguette; spaghetti: pasta short; penne:
    pasta rigate quill; fusilli, pasta twist: pasta twist; macaroni: pasta; tagliatelle: pasta;
    linguine: pasta; lasagne sheet: pasta; egg noodle: medium; basmati rice, basmati:
    white easy cook; long grain rice, white rice: white easy cook American; baked bean:
    tomato sauce in_sauce rich; chopped tomato: Italian tin juice in_juice rich; peeled tomato,
    peeled plum tomato, tin plum tomato: Italian tin; passata: tomato Italian smooth sieved;
    tomato puree, tomato paste: double concentrate tube; kidney bean: red water tin; chickpea:
    water tin; butter bean: water tin; coconut milk: tin; tuna chunk, tuna brine: brine tin;
    mayonnaise: real squeezy jar creamy thick; light mayonnaise: squeezy; ketchup:
    tomato squeezy; brown sauce: squeezy; pesto: green basil; soya sauce; olive oil;
    extra virgin olive oil, extra virgin oil; vegetable oil: pure; sunflower oil: pure;
    malt vinegar; salt: table; black pepper: ground; chicken stock: cube; beef stock: cube;
    vegetable stock: cube; gravy granule; plain flour: white; self raising flour: white; sugar:
    granulated white; caster sugar: white; icing sugar: white; oat, porridge:
    oat rolled whole jumbo porridge; cornflake; bran flake; wheat biscuit, wholewheat biscuit;
    honey: clear runny squeezy pure; strawberry jam; raspberry jam; peanut butter; marmalade:
    orange; cashew: nut whole; pistachio: nut; salted peanut: roasted; walnut: half piece;
    tortilla chip: lightly salted; orange juice:
    pure smooth not from concentrate NFC squeezed freshly chilled; apple juice:
    pure pressed cloudy not from concentrate NFC squeezed; still water, spring water,
    mineral water, water, still: spring mineral natural; sparkling water: spring mineral;
    tonic water, tonic: Indian; lemonade; tea bag, tea, red label tea: everyday bag round;
    instant coffee, coffee granule: granule rich roast; ground coffee: roast; French fry, fry:
    crispy thin frozen; oven chip, straight cut chip, frozen chip: straight cut frozen;
    garden pea, frozen pea, pea: frozen; petit pois: frozen; hash brown: frozen;
    Yorkshire pudding: baked frozen; vanilla icecream: soft scoop; margherita pizza, margherita:
    thin crispy crust stonebaked; pepperoni pizza, pizza pepperoni: thin crispy crust; hummus:
    plain smooth; coleslaw: creamy deli; foil: kitchen aluminium tin wrap extra strong;
    clingfilm: wrap; baking paper: non stick; kitchen roll:
    super ultra absorbent white strong ply 2 3; toilet roll:
    soft white super luxury quilted double ply 2 3; bin bag: tie top handle drawstring black
    swing pedal heavy duty extra strong kitchen; bag life, reusable bag:
    carrier reusable plastic; carrier bag, carrier, bag charge, single use bag:
    single use plastic charge; washing up liquid: concentrate; dishwasher tablet: all one 1;
    bleach: thick; fabric conditioner; tissue: facial box soft; cotton bud: wool; cotton pad:
    wool round; handwash, hand soap: liquid antibacterial; shower gel; baby wipe:
    fragrance free sensitive unscented; paracetamol: tablet caplet capsule 500mg; ibuprofen:
    tablet caplet capsule 200mg; milk; cheddar: white block farmhouse; medium cheddar:
    white block; grated cheddar, grated cheese; red Leicester; brie: French; cheese slice;
    grated mozzarella; margarine, sunflower spread; olive spread; spreadable butter, spreadable:
    salted slightly; condensed milk: sweetened; evaporated milk; brown bread:
    medium thick sliced; farmhouse bread: white soft; ciabatta: bread roll; English_muffin,
    toasting muffin, white muffin, breakfast muffin: white; couscous: plain; red lentil:
    split dried; black bean: water; cannellini bean: water; sweetcorn:
    water tin super sweet naturally natural; peach slice: juice in_juice; gherkin: pickled whole;
    green|black olive: pitted brine; mustard; dijon mustard; wholegrain mustard; salad cream;
    BBQ sauce; sweet chilli sauce: dipping; rapeseed oil: pure; balsamic vinegar: modena;
    sea salt; bread flour, strong flour: strong white; cornflour; baking powder; brown sugar:
    soft light; golden syrup; maple syrup: pure; raisin: seedless; sultana; almond: whole;
    mixed nut; ice cube; AA battery: alkaline; AAA battery: alkaline; sponge scourer, scourer;
    antibacterial wipe: surface; antibacterial spray: cleaner; laundry liquid: detergent;
    food bag: resealable; freezer bag; sandwich bag; toothpaste; mouthwash; mild cheddar slice,
    sliced mild cheddar; mature cheddar slice, sliced mature cheddar; grated mature cheddar;
    grated mild cheddar; vintage cheddar: block; double Gloucester; goat cheese:
    soft French mild log; edam: wedge; stilton: blue wedge; light soft cheese; clotted cream:
    Cornish; fat free Greek yogurt, 0% Greek yogurt: style natural fat; low fat Greek yogurt:
    style natural; fat free natural yogurt, 0% natural yogurt: fat; low fat natural yogurt;
    wholemeal roll: soft bread; panini: roll white; seeded wrap, seeded tortilla: tortilla;
    garlic naan: coriander; sesame bagel; cinnamon bagel: raisin; puff|shortcrust|filo pastry:
    ready rolled sheet; pasta shell, conchiglie; wholewheat spaghetti|penne|fusilli; rice noodle;
    brown|pilau rice; jasmine rice: Thai; risotto rice, arborio rice: arborio; tuna spring water:
    chunk; tuna sunflower oil: chunk; green lentil; red pesto; dark|light soya sauce;
    English_mustard; red|white wine vinegar; cider vinegar: apple; mint|tartare|cranberry sauce;
    apple sauce: bramley; mango chutney; mixed herb: dried; paprika: ground; smoked paprika;
    cumin: ground; cinnamon: ground; turmeric: ground; oregano: dried; chilli|curry powder;
    garlic granule, garlic powder; chicken|beef|vegetable stock pot; demerara sugar; cocoa:
    powder; yeast: dried; crunchy|smooth peanut butter; apricot|blackcurrant jam; lemon curd;
    chocolate spread: hazelnut; dry roasted peanut; pineapple|cranberry juice:
    drink not from concentrate; diet tonic, slimline tonic: Indian water; soda water;
    diet|cloudy lemonade; orange|lemon squash: double strength concentrate;
    green|peppermint|camomile tea: bag; Earl Grey: tea bag; decaf tea: bag; coffee bean;
    potato wedge, wedge: frozen; potato waffle; roast potato: frozen; onion ring: battered;
    mixed vegetable: frozen; mushy pea; light hummus; red pepper hummus; guacamole: dip;
    tzatziki: dip; salsa: dip; vegetable spring roll; cheese tomato pizza: thin crispy crust;
    dishwasher salt; rinse aid; toilet|bathroom|kitchen cleaner: spray; pocket tissue;
    rubber glove; kefir: natural; grana padano; camembert; mascarpone; ricotta; paneer;
    gouda slice, sliced gouda; edam slice, sliced edam; emmental slice, sliced emmental;
    grated parmesan; light creme fraiche; extra thick cream: double; squirty cream; tofu:
    firm plain; wholemeal|brown baguette; part baked baguette, bake home baguette: white at;
    rye bread; malt bread; rigatoni; farfalle, pasta bow; orzo; gnocchi: potato; udon: noodle;
    quinoa; bulgur: wheat; pearl barley; mixed bean: water tin; borlotti|haricot|pinto bean:
    water tin; spaghetti hoop, spaghetti ring, spaghetti loop: tomato sauce in_sauce;
    sardine|mackerel tomato: sauce; anchovy: fillet olive oil in_oil; caper: brine;
    pickled onion; jalapeno: sliced green pepper; sesame oil: toasted; coconut oil: virgin;
    white vinegar, distilled vinegar: malt; Worcestershire sauce; oyster|fish|hoisin sauce;
    horseradish: sauce creamed; black peppercorn: whole; cayenne: pepper; garam masala; bay leaf:
    dried; vanilla extract; desiccated coconut; ground|flaked almond; pine nut: kernel;
    pumpkin|sunflower|sesame seed; dried apricot: soft; prune: pitted soft; wholemeal flour:
    plain; golden caster sugar; hot chocolate, drinking chocolate: instant; decaf coffee:
    instant; breakfast tea: bag; apple blackcurrant squash: double strength; poppadom: plain;
    prawn cracker; multi purpose cloth; caddy liner, caddy bag: food compostable; cotton ball;
    hand gel: antibacterial sanitiser; dental floss, floss; plaster: assorted`,
};

const TREATS: StapleGroup = {
  kind: 'treat',
  optional: `small large big twin sharing bag`,
  staples: `digestive: biscuit; rich tea: biscuit; custard cream: biscuit; bourbon cream,
    bourbon biscuit: biscuit; shortbread: finger all butter; milk chocolate: bar; dark chocolate,
    plain chocolate: bar; white chocolate: bar; ready salted crisp, ready salted;
    salt vinegar crisp; cheese onion crisp; jaffa cake; ginger nut: biscuit; malted milk:
    biscuit; chocolate digestive: milk biscuit; chocolate chip cookie; cream cracker; rice cake:
    plain; salted popcorn; sweet popcorn; cola; diet cola; chewing gum; custard: ready serve to;
    rice pudding: creamed; strawberry yogurt: low fat; mince pie; scone: plain; fruit scone,
    sultana scone; pancake: scotch; teacake: fruit fruited; flapjack; brownie: chocolate;
    apple pie: bramley; lasagne: beef; cottage pie; macaroni cheese; quiche lorraine;
    tomato soup: cream; chicken soup: cream; mushroom soup: cream; pasta sauce, bolognese sauce:
    tomato pasta; prawn cocktail crisp; dark chocolate digestive: biscuit;
    blueberry|chocolate muffin; carrot|chocolate cake; Victoria sponge: cake;
    ring|custard doughnut; cinnamon bun, cinnamon swirl; almond croissant; cheese scone;
    egg custard: tart; fig roll: biscuit; oatcake; breadstick: plain;
    raspberry|vanilla|peach|cherry yogurt: low fat; chocolate|strawberry icecream;
    chocolate mousse; strawberry trifle; wine gum; energy drink; ginger beer;
    fish|steak|chicken pie; Cornish pasty; chicken tikka masala; chicken korma;
    spaghetti bolognese|carbonara; vegetable|lentil soup; potato salad`,
};

export const ENGLISH_STAPLES = [PRODUCE, MEAT_AND_FISH, GROCERIES, TREATS];
