import { listOf, phrasesOf } from './dictionary';
import { ENGLISH_STAPLES } from './english-staples';
import type { Equivalences } from './types';

/** Some tills put what a product is first. These pairs of nouns mean nothing else that way round. */
const REVERSIBLE = `almond milk, beef burger, beef tomato, butter bean, camomile tea, carrot cake,
  chestnut mushroom, chicken burger, chocolate cake, coconut milk, coffee bean, garlic bread,
  ginger beer, honey ham, maple syrup, oat milk, peanut butter, peppermint tea,
  plum tomato, rocket salad, soda water, soya milk, tonic water`;

const headFirst = phrasesOf(REVERSIBLE)
  .map((pair) => `${pair}: ${listOf(pair).reverse().join(' ')}`)
  .join('; ');

export const ENGLISH_EQUIVALENCES: Equivalences = {
  synonyms: `icecream: ice cream; sour cream: soured cream; bread: loaf, bread loaf; mash:
    mashed potato, mash potato, potato mash; fishcake: fish cake; cornflake: corn flake;
    clingfilm: cling film; watermelon: water melon; seabass: sea bass; beansprout: bean sprout;
    mangetout: mange tout; meatball: meat ball; cheesecake: cheese cake; milkshake: milk shake;
    ribeye: rib eye; sundried: sun dried; parmesan: parmigiano reggiano, parmigiano, reggiano;
    roll: bap; kitchen roll: kitchen towel, paper towel, kitchen paper; toilet roll:
    toilet tissue, toilet paper, bathroom tissue, loo roll; bin bag: bin liner, refuse sack,
    refuse bag, bin sack, rubbish bag; baking paper: baking parchment, greaseproof paper;
    fabric conditioner: fabric softener; 5% mince: mince 5, 5 mince; 10% mince: mince 10,
    10 mince; 12% mince: mince 12, 12 mince; 15% mince: mince 15, 15 mince; 20% mince: mince 20,
    20 mince; four cheese: 4 cheese; three cheese: 3 cheese; three bean: 3 bean; five spice:
    5 spice; Heinz baked bean: Heinz bean; dark chocolate: plain chocolate; sweetcorn:
    sweet corn; sugar snap: sugarsnap; stir fry: stirfry; drumstick: drum; jam: conserve;
    baby leaf: babyleaf; baby corn: babycorn; hot dog: hotdog; shortbread: short bread;
    sourdough: sour dough; flatbread: flat bread; oatcake: oat cake; teacake: tea cake;
    mouthwash: mouth wash; toothpaste: tooth paste; shower gel: body wash; Italian: Italy;
    Spanish: Spain; pak choi: bok choy; coleslaw: slaw; Dairy_Milk: dairy milk; light:
    reduced fat, half fat, less fat; breaded: crumbed; UHT: long life, longlife; beef burger:
    beefburger, hamburger; fish finger: fishfinger; spring onion: scallion; linseed: flaxseed;
    rooibos: redbush; camomile: chamomile; multi purpose: all purpose, multipurpose;
    garlic puree: garlic paste; ginger puree: ginger paste; chilli flake: crushed chilli;
    mini avocado: baby avocado; mini cucumber: baby cucumber; seafood stick: crab stick,
    crabstick; kiwi: kiwifruit; passion fruit: passionfruit; persimmon: sharon fruit; hand gel:
    hand sanitiser; cheese slice: cheese single, sliced cheese; pitted: stoned; sausagemeat:
    sausage meat; multiseed: multi seed; jasmine rice: fragrant rice; ${headFirst}; Piper potato:
    Piper pot; smooth: no bit; meat free: meatfree; Dairy_Milk button: Cadbury button;
    bio capsule: bio pod; beef pork: pork beef; sweet salted: sweet salty, sweet salt;
    sourdough bread: sourdough bloomer, sourdough boule; sauce: cooking sauce`,

  alone: `sweet pepper: peppers; mint sweets: mints; assorted chocolate: chocolates;
    spring green: greens`,

  implied: `milk cream egg chicken beef pork lamb turkey salmon cod mince mozzarella: fresh;
    cheddar mozzarella feta brie camembert halloumi parmesan stilton edam gouda emmental
    Leicester mascarpone ricotta: cheese; mince: fat; sugar coffee tea chocolate wine: Fairtrade;
    cola Coca-Cola Pepsi Fanta Sprite lemonade lager beer ale cider water wine: can; bacon:
    rasher; Weetabix Shreddies Cheerios cornflake granola muesli: cereal; Pepsi: cola;
    merlot malbec shiraz rioja chardonnay sauvignon pinot prosecco: wine; lager ale: beer; KitKat
    Aero Smarties Milkybar Yorkie Rolo Shreddies Cheerios Nescafé Nesquik: Nestlé;
    Twirl Wispa Crunchie Heroes Dairy_Milk: Cadbury; Hobnobs jaffa: McVitie's; Activia Actimel:
    Danone yogurt; KitKat Twix Snickers Mars Twirl Wispa Crunchie Maltesers Galaxy Toblerone Aero
    Bounty: chocolate milk bar; Andrex Cushelle: toilet roll tissue white; Plenty: kitchen roll;
    Kleenex: tissue; Walkers Pringles McCoy's Tyrrells Seabrook Quavers Wotsits: crisp snack;
    Doritos: tortilla chip crisp; Hovis Warburtons Kingsmill: bread sliced;
    Lurpak Anchor Kerrygold: butter; Philadelphia Babybel Dairylea Boursin: cheese soft;
    Duracell: battery alkaline; Colgate Sensodyne Aquafresh: toothpaste; Listerine: mouthwash;
    Pampers: nappy; Domestos: bleach thick; Lenor Comfort: fabric conditioner;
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
    energy drink can; Cathedral_City: cheddar cheese; PG_Tips: tea bag; Richmond: pork thick;
    Fairy: washing up; Finish: dishwasher; Robinsons: squash; Philadelphia Dairylea: Kraft;
    Stella: Artois; Coca-Cola: taste; zero: sugar; prosecco cava champagne:
    sparkling wine DOC brut; Hellmann's: mayonnaise;
    gorgonzola gruyere manchego pecorino wensleydale burrata paneer: cheese;
    Flora Clover Bertolli: spread; Smirnoff: vodka; Gordon's: gin; max: no sugar;
    juice bread baguette hummus soup pizza: fresh; 70% 72% 74% 85% 90%: dark cocoa; Dairy_Milk:
    chocolate bar; Yorkshire_Tea: tea bag; Haribo Skittles Maynards Rowntree's: sweets;
    Maltesers Minstrels Skittles: pouch; sauvignon lamb: New_Zealand;
    merlot malbec shiraz chardonnay sauvignon pinot: house; brie camembert parmesan stilton edam
    gouda gorgonzola gruyere manchego pecorino padano comté: wedge DOP PDO;
    padano comté caerphilly jarlsberg: cheese; cheddar: coloured; brie camembert:
    Somerset Normandy; halloumi: Cypriot; edam gouda: Dutch; salami frankfurter bratwurst:
    German; prosciutto: crudo Italian; tagliatelle linguine rigatoni farfalle spaghetti penne
    fusilli conchiglie macaroni orzo: Italian dried durum;
    nugget goujon dipper scampi pounder fishcake icecream lolly sorbet: frozen; cotton: wool;
    chia linseed: seed; sultana raisin currant prune date lentil: dried;
    cumin turmeric cinnamon nutmeg paprika cayenne: powder; bicarbonate: soda; sundried:
    oil in_oil; Guinness: draught stout beer can; Babybel: mini; Hula_Hoops McCoy's Skips:
    KP crisp; Quavers Wotsits Monster_Munch Sensations: Walkers; Walkers McCoy's Quavers Wotsits
    Doritos Hula_Hoops Monster_Munch Sensations crisp: grab bag;
    Maltesers Minstrels Skittles Haribo M&M's Revels Maynards Rowntree's: bag pouch share;
    Minstrels: Galaxy; Lindor: Lindt chocolate truffle; Azera: Nescafé coffee instant;
    Nescafé Kenco: blend; PG_Tips: pyramid; Oatly: oat drink milk; Alpro: drink milk;
    Yeo_Valley Rachel's: organic yogurt; Müller Onken Fage: yogurt;
    Frosties Special_K Coco_Pops Rice_Krispies Crunchy_Nut: Kellogg's cereal; Highland_Spring:
    water still; San_Pellegrino: water; Fairy: liquid; Head_and_Shoulders: shampoo; Carex:
    handwash antibacterial; Lynx Sure: deodorant; Tampax: tampon; Nurofen: ibuprofen tablet;
    Marmite: yeast extract spread; Quorn: meat free vegetarian; Quaker: oat porridge; Happy_Egg:
    free range egg co; Lurpak Anchor: slightly salted;
    Fanta Sprite 7UP Tango Irn-Bru Dr_Pepper Coca-Cola Pepsi: soft drink can; Baileys:
    Irish_cream liqueur; Jack_Daniel's: whisky Tennessee; Bacardi: rum;
    Cornetto Magnum Viennetta Häagen-Dazs Carte_D'Or Ben_and_Jerry's: icecream; Pot_Noodle:
    instant; Andrex: clean; sauvignon: Marlborough blanc; fraiche: French;
    cod haddock hake pollock basa plaice: skinless boneless; lardon: bacon;
    merlot malbec shiraz chardonnay sauvignon pinot rioja zinfandel:
    Argentinian Australian Californian Chilean French Italian Spanish; Peroni: Nastro Azzurro;
    Moretti: Birra; Corona: extra; Gordon's Beefeater: London dry gin; Smirnoff: red label; bio:
    laundry detergent; salted: roast; basmati: rice; tissue: mansize`,

  puffery: `authentic best big box bumper complete deli delicious everyday favourite gourmet
    great jumbo large lovely luxury medium mega perfect plain power premium pure quality select
    selected sharing signature simply small succulent superior tasty twin ultimate value XXL`,

  plantMilks: 'drink: almond cashew coconut hazelnut oat rice soya',

  stapleGroups: ENGLISH_STAPLES,
};
