import type { Vocabulary } from './types';

export const ENGLISH_FRESH: Vocabulary = {
  fruit_veg: {
    heads: `easy-peeler fruit-salad fruit-pot fruit-platter fruit-medley stir-fry-veg
      veg-stir-fry vegetable-stir-fry mushroom-stir-fry salad-bag salad-bowl stew-pack
      casserole-veg soup-mix corn-cob sweetcorn-cob cobette salad-tomato salad-potato salad-onion
      salad-cress beef-tomato baking-potato jacket-potato cooking-apple cooking-onion sugar-snap
      sugarsnap water-melon honeydew-melon oyster-mushroom chestnut-mushroom button-mushroom
      cup-mushroom lambs-lettuce butterhead butternut-squash garlic-bulb carrot-baton
      carrot-stick celery-stick celery-heart romaine-heart mango-chunk pineapple-chunk
      melon-finger pineapple-finger mango-finger melon-slice pomegranate-seed cauliflower-rice
      leaf-salad mixed-salad rocket-salad green-salad garden-salad side-salad house-salad
      crispy-salad italian-salad bistro-salad french-salad crunchy-salad watercress-salad
      babyleaf-salad iceberg-salad sweet-pepper sweet-potato apple-snack grape-snack
      squash-butternut fresh-herb cut-herb growing-herb bean-green casserole-pack
      vegetable-medley veg-medley root-veg roasting-veg mediterranean-veg berry-medley
      corn-on-cob`,
    brands: `florette albert-bartlett zespri fyffes chiquita tenderstem pink-lady natures-pick
      oaklands redmere rosedene suntrail nightingale-farm`,
    goods: `apple apricot artichoke asparagus aubergine avocado banana beansprout bean-sprout
      beet beetroot berry blackberry blackcurrant blueberry broad-bean broccoli broccolini
      brussel brussels-sprout butternut cabbage cantaloupe capsicum carrot cassava cauliflower
      cavolo-nero celeriac celery chard cherry chicory chilli chili clementine collard courgette
      courgetti cress cucumber daikon damson dragon-fruit dwarf-bean edamame eggplant endive
      fennel fig fine-bean french-bean fruit galia garlic ginger root-ginger gooseberry grape
      grapefruit green-bean greengage greens guava honeydew iceberg jackfruit kale kiwi kiwifruit
      kohlrabi kumquat leek lemon lemongrass lettuce lime little-gem lychee mandarin mange-tout
      mangetout mango marrow melon mooli mushroom nectarine okra onion orange pak-choi bok-choy
      papaya parsnip passion-fruit passionfruit peach pear pea-shoot pepper persimmon physalis
      pineapple plantain plum pomegranate pomelo potato pumpkin quince radicchio radish raspberry
      redcurrant rhubarb rocket arugula romaine romanesco runner-bean samphire satsuma savoy
      scallion scotch-bonnet shallot sharon-fruit shiitake spinach spring-green spring-onion
      sprout spud strawberry stringless-bean swede tangerine tomato turnip veg vegetable
      watercress watermelon yam zucchini baby-corn babycorn baby-leaf babyleaf mixed-leaf basil
      chive coriander cilantro dill parsley fresh-mint mint-bunch bunched-mint cut-mint
      growing-mint rosemary thyme sage tarragon salad stir-fry stirfry maris-piper king-edward
      jersey-royal granny-smith golden-delicious braeburn bramley chantenay portobello portabella
      piccolo coconut clem easypeeler tindora karela dudhi methi eddoe chayote choi enoki porcini
      kalette microgreen frisee lollo nashi pluot tangelo sweetclem`,
    hints: `loose bunch bunched punnet seedless vine ripe ripen wonky gala cox jazz conference
      charlotte rooster desiree vivaldi anya hass navel jaffa unwaxed floret leaf leaves spear
      produce growing living trimmed pointed sweetheart romano baton citrus root bakers russet
      flat-leaf`,
  },
  meat: {
    heads: `mince steak chop joint sausage chipolata banger burger beefburger hamburger meatball
      drumstick thigh brisket sirloin ribeye rib-eye rump topside silverside tenderloin gammon
      rasher lardon quarter-pounder pounder escalope cutlet spare-rib sparerib shank oxtail offal
      giblet haggis black-pudding white-pudding pig-blanket sausage-meat sausagemeat pork-belly
      belly-slice whole-chicken chicken-breast chicken-fillet chicken-wing chicken-leg
      turkey-breast turkey-crown duck-breast duck-leg pork-loin pork-fillet pork-shoulder
      pork-rib lamb-leg leg-lamb lamb-shoulder lamb-neck rack-lamb diced-beef diced-chicken
      diced-lamb diced-pork back-bacon streaky-bacon bacon-medallion spatchcock poussin kofta
      grillsteak faggot stewing-beef braising-beef beef-strip chicken-liver lamb-liver bratwurst
      lorne chicken-portion chicken-quarter chicken-crown chicken-strip pork-medallion beef-shin
      pork-hock lamb-rump beef-fillet turkey-thigh cooking-bacon bacon-bit`,
    brands: `richmond heck naked-bacon finnebrogue gressingham birchwood ashfield ashfields
      boswell woodside willow-farm jolly-hog porky-whites danepak oakham black-farmer`,
    goods: `bacon beef chicken duck goose grouse guinea-fowl kidney lamb liver meat mutton
      partridge pheasant pigeon pork poultry quail rabbit rib tripe turkey veal venison wing
      kebab skewer streaky`,
    hints: `breast fillet leg loin shoulder diced minced lean boneless skinless angus aberdeen
      hereford wagyu cumberland lincolnshire unsmoked butcher butchery halal corn-fed medallion
      roast roasting casserole sizzler grill outdoor bred`,
  },
  fish: {
    heads: `fishcake fish-cake salmon-fillet cod-fillet cod-loin haddock-fillet tuna-steak
      salmon-steak swordfish-steak smoked-salmon smoked-mackerel smoked-haddock mackerel-fillet
      fish-pie-mix seafood-stick crab-stick crabstick king-prawn tiger-prawn lemon-sole
      dover-sole rollmop kipper gravadlax gravlax fish-fillet`,
    brands: `saucy-fish fishmonger lighthouse-bay mowi`,
    goods: `basa bass bream calamari caviar clam cockle cod coley crab crayfish eel fish haddock
      hake halibut herring hoki lobster langoustine mackerel monkfish mullet mussel octopus
      oyster plaice pollock pollack prawn roe salmon scallop seabass sea-bass seabream sea-bream
      seafood shrimp skate snapper sole sprat squid swordfish tilapia trout turbot whelk
      whitebait whiting`,
    hints: `atlantic pacific alaskan sockeye coldwater msc`,
  },
  dairy: {
    heads: `yogurt yoghurt yogourt kefir skyr quark fromage-frais creme-fraiche buttermilk
      margarine ghee lard dripping double-cream single-cream whipping-cream whipped-cream
      clotted-cream soured-cream squirty-cream extra-thick-cream cream-cheese soft-cheese
      cottage-cheese cheese-slice cheese-spread cheese-triangle cheese-string cheestring
      grated-cheese goats-cheese blue-cheese whole-milk skimmed-milk semi-skimmed skimmed
      fresh-milk filtered-milk oat-milk oat-drink soya-milk soya-drink soy-milk almond-milk
      almond-drink rice-drink coconut-drink hazelnut-drink cashew-drink chocolate-milk
      strawberry-milk banana-milk evaporated-milk condensed-milk milkshake milk-shake
      salted-butter unsalted-butter spreadable olive-spread sunflower-spread buttery-spread
      baking-spread baking-block range-egg large-egg medium-egg barn-egg duck-egg quail-egg
      egg-white mousse trifle custard rice-pudding panna-cotta creme-caramel creme-brulee
      tiramisu dessert fool lassi yogurt-drink yoghurt-drink milk-drink kefir-drink
      cholesterol-drink oat-barista almond-unsweetened soya-unsweetened protein-pudding
      cheese-stick cheese-snack burger-slice salad-cheese baking-fat goose-fat jelly-pot`,
    brands: `actimel activia alpro anchor arla babybel benecol bertolli boursin cathedral-city
      cathedral castello clover country-life cowbelle cravendale creamfields dairylea danone
      davidstow elmlea fage flora frijj frubes galbani gu kerrygold lactofree laughing-cow
      leerdammer lurpak milbona brooklea muller mullerlight munch-bunch oatly oikos onken oykos
      petits-filous philadelphia pilgrims-choice president primula rachels seriously-strong stork
      utterly-butterly vitalite violife wyke yakult yazoo yeo-valley yeo yoplait yop happy-egg
      clarence-court burford-brown koko rude-health plenish nordpak danpak applewood port-salut
      saint-agur biotiful liberte collective woodcote merevale`,
    goods: `milk butter cheese egg cream sour-cream brie burrata caerphilly camembert cambozola
      cheddar cheshire comte double-gloucester dolcelatte edam emmental emmentaler feta
      gorgonzola gouda grana-padano gruyere halloumi havarti jarlsberg leicester maasdam manchego
      mascarpone monterey-jack mozzarella paneer parmesan parmigiano pecorino provolone raclette
      reblochon ricotta roquefort stilton taleggio wensleydale`,
    hints: `dairy mature mild grated uht pint semi greek spread barista probiotic live soya
      free-range corner lactose pudding unsweetened`,
  },
  bakery: {
    heads: `bread loaf loaves baguette bagel bap barm bloomer boule brioche bun cake chapati
      chapatti ciabatta croissant crumpet cupcake danish doughnut donut eclair flatbread focaccia
      gateau muffin naan pain-chocolat pain-raisin pancake crepe panettone paratha pikelet pitta
      pita roll roti scone sourdough stollen tart tartlet teacake tea-cake tortilla-wrap turnover
      strudel swirl yum-yum bakewell battenberg brownie blondie cheesecake crumble profiterole
      roulade madeleine macaron palmier parkin eccles cruffin farl frangipane traybake mince-pie
      apple-pie cherry-pie pecan-pie banoffee meringue-pie fruit-pie french-stick hot-cross
      victoria-sponge madeira-cake lemon-drizzle angel-slice lemon-slice custard-slice
      vanilla-slice cream-slice fondant-fancy french-fancy cheese-twist chocolate-twist
      pecan-plait egg-custard pastel-nata sandwich-thin bagel-thin white-wrap wholemeal-wrap
      seeded-wrap plain-wrap mini-wrap wheat-wrap potato-cake belgian-waffle sponge-pudding
      toffee-pudding christmas-pudding pizza-base petit-pain white-baton soda-bread pumpernickel
      challah isb-cookie bakery-cookie fresh-cookie iced-finger cream-horn rocky-road millionaire
      yule-log swiss-roll mini-roll fruit-slice caramel-slice cheese-topped toaster-waffle`,
    brands: `hovis warburtons kingsmill braces roberts-bakery jacksons jasons soreen kipling
      new-york-bakery village-bakery rowan-hill nevills st-pierre pasquier genius bfree mission
      fitzgeralds krispy-kreme mothers-pride burgen vogels`,
    goods: `wrap tortilla pastry waffle toastie granary wholemeal-medium white-medium white-thick
      medium-white thick-white soft-white white-sliced sliced-white panini cob batch`,
    hints: `bakery baked seeded crusty farmhouse tiger wholemeal rye multiseed multigrain isb
      patisserie part-baked iced toast allinson`,
  },
  deli: {
    heads: `hummus houmous humous guacamole tzatziki taramasalata coleslaw slaw potato-salad dip
      pate parfait terrine rillette antipasti antipasto charcuterie pork-pie scotch-egg
      savoury-egg sausage-roll cocktail-sausage garlic-sausage liver-sausage smoked-sausage
      frankfurter kabanos kielbasa saucisson wafer-thin sandwich-filler deli-filler
      sandwich-filling egg-mayonnaise egg-mayo prawn-cocktail cooked-ham smoked-ham roast-ham
      breaded-ham parma-ham serrano-ham wiltshire-ham ham-slice ham-hock chicken-slice
      turkey-slice beef-slice cooked-chicken cooked-meat ox-tongue haslet baba-ganoush dolma
      ham-honey ham-trimming roast-chicken-slice chicken-satay chicken-roll corned-beef-slice`,
    brands: `peperami mattessons fridge-raiders dulano bernard-matthews herta sabra unearthed
      eastmans billy-bear`,
    goods: `ham salami chorizo pepperoni prosciutto pancetta pastrami mortadella bresaola coppa
      nduja speck serrano olive kalamata nocellara halkidiki`,
    hints: `deli delicatessen cured counter continental platter milano carved`,
  },
  ready_meals: {
    heads: `pizza calzone lasagne lasagna cannelloni moussaka risotto paella biryani korma
      jalfrezi madras vindaloo bhuna balti dopiaza rogan-josh tikka-masala chow-mein pad-thai
      katsu-curry chicken-curry beef-curry lamb-curry thai-curry green-curry vegetable-curry
      chicken-tikka butter-chicken hunters-chicken sweet-sour-chicken fried-rice chilli-carne
      cottage-pie shepherds-pie fish-pie pie pasty quiche frittata omelette hotpot stew stroganoff
      bourguignon goulash tagine casserole-meal jambalaya enchilada burrito quesadilla
      macaroni-cheese mac-cheese cauliflower-cheese pasta-bake spaghetti-bolognese
      spaghetti-carbonara sausage-mash toad-hole roast-dinner ready-meal meal-deal sandwich sarnie
      sub blt sushi bento maki nigiri onigiri poke gyoza dumpling dim-sum bao spring-roll
      prawn-toast samosa bhaji pakora falafel arancini kiev kyiv schnitzel wellington dauphinoise
      gratin mash mashed-potato saag-aloo bombay-potato dhal daal pasta-salad chicken-salad
      caesar-salad tuna-salad couscous-salad noodle-salad grain-salad chicken-wrap duck-wrap
      caesar-wrap falafel-wrap fajita-wrap bean-wrap chicken-pasta tuna-pasta bacon-pasta
      steak-slice steak-bake chicken-bake onion-slice onion-roll egg-cress tuna-sweetcorn
      ham-cheese chicken-bacon ploughmans all-day-breakfast garlic-bread garlic-baguette
      dough-ball mozzarella-stick slow-cooked pulled-pork rotisserie tofu tempeh seitan prawn-mayo
      tuna-mayo chicken-mayo tuna-cucumber cheese-ham cheese-pickle egg-bacon chicken-stuffing
      chicken-sweetcorn chicken-caesar chicken-noodle singapore-noodle chicken-chasseur
      chicken-casserole beef-casserole sausage-casserole meatball-pasta chilli-rice potato-skin
      loaded-skin mozzarella-bite halloumi-fries crispy-duck aromatic-duck food-go hot-chicken
      mushroom-slice onion-bake crispbake`,
    brands: `ginsters pukka-pie charlie-bigham bighams rustlers higgidy pizza-express pieminister
      cauldron tofoo itsu wasabi-sushi yo-sushi fray-bentos pork-farms vivera beyond-meat
      wicked-kitchen plant-chef plant-pioneer kirstys`,
    goods: `curry tikka masala carbonara bolognese margherita fajita shawarma gyros katsu
      teriyaki meat-feast meal dinner quorn carne`,
    hints: `stonebaked microwave microwaveable takeaway ready lunch triple bake hot-food vegan
      meat-free`,
  },
  frozen: {
    heads: `ice-cream icecream gelato sorbet lolly ice-lolly ice-pop choc-ice ice-cube
      crushed-ice sundae arctic-roll fish-finger fishfinger cod-finger oven-chip home-chip
      straight-cut crinkle-cut-chip chunky-chip steak-cut-chip fries french-fry wedges hash-brown
      potato-waffle croquette rosti onion-ring roast-potato yorkshire-pudding yorkshire-pud
      yorkshires nugget dipper goujon popcorn-chicken chicken-finger scampi garden-pea petit-pois
      petits-pois battered-cod battered-haddock battered-fish breaded-cod breaded-haddock
      steamfresh soft-scoop frozen-yogurt potato-smile crispy-pancake chip-steak-cut mini-milk
      fruit-split rocket-lolly potato-lattice chicken-dipper chicken-grill beef-grill mixed-veg
      mixed-vegetable summer-berries smoothie-mix raspberry-ripple mint-choc-chip`,
    brands: `birds-eye birdseye mccain aunt-bessies bessies goodfellas chicago-town ristorante
      youngs ben-jerrys haagen-dazs haagen carte-dor magnum cornetto solero twister calippo
      viennetta kellys mackies halo-top little-moons jude judes linda-mccartney findus
      four-seasons gianni giannis gelatelli strong-roots swedish-glace carte-or b-j`,
    goods: `pea chip cone ice neapolitan`,
    hints: `battered breaded scoop oven walls`,
  },
};
