import type { Vocabulary } from './types';

export const ENGLISH_PANTRY: Vocabulary = {
  pasta_rice: {
    heads: `spaghetti penne fusilli farfalle tagliatelle linguine rigatoni conchiglie pappardelle
      orzo bucatini fettuccine orecchiette tortiglioni casarecce trofie vermicelli tortellini
      tortelloni ravioli girasoli cappelletti gnocchi noodle udon soba ramen couscous cous-cous
      quinoa bulgur bulgar freekeh polenta basmati arborio carnaroli risotto-rice paella-rice
      pudding-rice sushi-rice long-grain jasmine-rice pilau-rice brown-rice wild-rice micro-rice
      lasagne-sheet pasta-shell pasta-twist pasta-bow pearl-barley split-pea red-lentil boil-bag`,
    brands: `tilda uncle-bens bens-original veetee laila barilla de-cecco garofalo rummo rana
      pot-noodle super-noodles nissin indomie nongshim koka kabuto merchant-gourmet combino`,
    goods: `pasta rice macaroni lentil barley buckwheat millet spelt pilau dal mung-bean`,
    hints: `grain wholewheat napolina batchelors`,
  },
  tins_jars: {
    heads: `soup broth chowder bisque minestrone consomme baked-bean beanz bean-sausage
      kidney-bean butter-bean black-bean cannellini borlotti haricot pinto-bean mixed-bean
      refried-bean flageolet chickpea chick-pea chopped-tomato peeled-tomato peeled-plum
      tinned-tomato passata polpa tomato-puree tomato-paste sundried-tomato dried-tomato mushy-pea
      marrowfat processed-pea tuna-chunk tuna-flake corned-beef luncheon-meat spaghetti-hoop
      spaghetti-ring hot-dog hotdog fruit-cocktail peach-slice peach-halves pear-halves
      pineapple-slice pineapple-ring mandarin-segment grapefruit-segment gherkin cornichon
      pickled-onion silverskin sauerkraut kimchi caper roasted-pepper artichoke-heart bamboo-shoot
      water-chestnut coconut-milk coconut-cream pitted-olive black-olive stuffed-olive pie-filling
      ratatouille pease-pudding fish-paste pickled-egg cream-tomato cream-chicken cream-mushroom
      tuna-sunflower tuna-spring tuna-olive tuna-oil tuna-water sardine-tomato sardine-sunflower
      sardine-olive sardine-oil mackerel-tomato mackerel-olive mackerel-sunflower pilchard-tomato
      anchovy-olive bean-tomato-sauce spaghetti-tomato-sauce pink-salmon red-salmon chilli-bean
      taco-bean tuna-sunflower-oil tuna-olive-oil tuna-spring-water sardine-tomato-sauce
      red-kidney`,
    brands: `john-west baxters campbells spam green-giant del-monte mutti cirio covent-garden
      cup-soup corale sweet-harvest nixe mrs-elswood fragata ye-olde-oak`,
    goods: `tuna sardine pilchard anchovy sild sweetcorn sweet-corn bean jalapeno`,
    hints: `heinz branston tin tinned canned jar pulses dole princes freshona`,
  },
  oils_sauces: {
    heads: `oil vinegar sauce ketchup mayonnaise mayo mustard dressing vinaigrette salad-cream
      relish chutney piccalilli pickle pesto paste marinade gravy stock stock-cube stock-pot
      bouillon seasoning spice rub stuffing peppercorn black-pepper white-pepper table-salt
      rock-salt cooking-salt salt-flake curry-powder chilli-powder chilli-flake crushed-chilli
      garlic-granule garlic-powder garlic-puree onion-granule garam-masala mixed-herb
      herbes-provence bay-leaf bay-leaves five-spice ras-hanout cumin-seed fennel-seed
      mustard-seed coriander-seed cooking-spray fajita-kit taco-kit meal-kit dinner-kit
      recipe-mix casserole-mix tahini sriracha aioli horseradish tartare hollandaise
      worcestershire balsamic glaze mirin tamari crouton spice-mix lemon-juice lime-juice
      dried-basil dried-parsley dried-thyme dried-rosemary dried-sage dried-dill dried-coriander
      dried-chilli`,
    brands: `hellmanns colmans bisto oxo knorr kallo schwartz dolmio loyd-grossman homepride
      pataks sharwoods blue-dragon amoy kikkoman lee-kum-kee nandos tabasco lea-perrins sarsons
      saxa maldon filippo-berio frylight crisp-dry sacla old-paso paxo hp-sauce daddies encona
      cholula bart bramwells batts solesta primadonna ragu maggi`,
    goods: `salt sea-salt herb oregano paprika cumin turmeric cinnamon nutmeg cardamom clove
      cayenne saffron sumac zaatar fenugreek allspice star-anise marjoram harissa miso wasabi
      hoisin soy salsa peri-peri piri-piri tamarind rapeseed extra-virgin taco`,
    hints: `squeezy condiment grinder bbq`,
  },
  breakfast_baking: {
    heads: `cereal cornflake corn-flake bran-flake branflake granola muesli porridge oatmeal
      rolled-oat jumbo-oat wheat-biscuit wheat-bisk wholewheat-biscuit bisk malt-wheat
      malted-wheat rice-snap rice-pop choco-hoop honey-hoop fruit-fibre frosted-flake jam
      marmalade conserve preserve curd compote peanut-butter almond-butter nut-butter
      cashew-butter chocolate-spread hazelnut-spread biscuit-spread biscoff-spread yeast-extract
      golden-syrup maple-syrup agave treacle molasses flour cornflour cornmeal semolina yeast
      baking-powder baking-soda bicarbonate bicarb cream-tartar caster granulated demerara
      muscovado icing icing-sugar brown-sugar sweetener stevia frosting buttercream marzipan
      fondant sprinkle food-colouring vanilla-extract vanilla-essence vanilla-pod vanilla-paste
      almond-extract gelatine pectin suet mincemeat cocoa-powder cooking-chocolate cake-mix
      brownie-mix pancake-mix batter-mix bread-mix crumble-mix custard-powder milk-powder
      ground-almond flaked-almond desiccated glace-cherry mixed-peel breadcrumb panko puff-pastry
      shortcrust filo pastry-case meringue-nest chia-seed flaxseed linseed sesame-seed poppy-seed
      clear-honey runny-honey set-honey manuka honey-nut choco-pillow choco-pop choco-rice
      malties wheaties wheats cluster multigrain-hoop instant-oat overnight-oat dried-milk
      cake-decoration cake-topper writing-icing choc-chips chocolate-chips
      bicarb-soda`,
    brands: `kelloggs weetabix oatibix shreddies cheerios shredded-wheat special-k coco-pops
      rice-krispies krispies frosties crunchy-nut all-bran krave alpen jordans dorset-cereals
      quaker oat-so-simple ready-brek scotts flahavans curiously cookie-crisp golden-nuggets
      pop-tarts nutella marmite bovril vegemite sun-pat sunpat whole-earth meridian pip-nut
      hartleys bonne-maman robertsons tiptree rowse gales lyles tate-lyle silver-spoon
      billingtons canderel splenda truvia hermesetas mcdougalls be-ro betty-crocker jus-rol
      angel-delight harvest-morn crownfield belbake grandessa maribel`,
    goods: `oat bran sugar honey syrup cocoa cacao jelly meringue sultana currant chia essence
      extract`,
    hints: `baking breakfast oetker raising hoop wheat decoration`,
  },
  snacks: {
    heads: `crisp biscuit cookie cracker crispbread oatcake rice-cake corn-cake breadstick
      grissini popcorn pretzel tortilla-chip pitta-chip lentil-chip banana-chip nacho poppadom
      poppadum pappadum scratching crackling jerky biltong bombay-mix trail-mix digestive
      shortbread shortcake hobnob custard-cream bourbon-cream rich-tea malted-milk ginger-nut
      gingernut gingerbread fig-roll garibaldi jaffa-cake viennese biscotti amaretti florentine
      wafer flapjack cereal-bar protein-bar granola-bar nut-bar oat-bar fruit-bar snack-bar
      chocolate-bar milk-chocolate dark-chocolate white-chocolate plain-chocolate
      chocolate-orange easter-egg creme-egg mini-egg chocolate-egg selection-box advent-calendar
      sweets candy confectionery gum wine-gum gummy gummies pastille jelly-baby jelly-bean
      cola-bottle bonbon humbug sherbet lollipop liquorice licorice allsorts marshmallow mallow
      nougat praline turkish-delight imperial mints brittle dolly-mixture midget-gem cheese-puff
      cheese-ball cheese-straw cheese-onion salt-vinegar ready-salted mini-cheddar mixed-nut
      salted-peanut roasted-peanut dry-roasted pumpkin-seed sunflower-seed mixed-seed dried-fruit
      fruit-nut cheese-curl party-ring strawberry-lace pink-wafer nice-biscuit extra-peppermint
      extra-spearmint bubblegum fruit-gum fruit-chew fruit-roll yoyo prawn-cracker cheese-savoury
      water-biscuit melba-toast snack-mix nut-mix chocolate-button chocolate-coin
      chocolate-eclair chocolate-bunny chocolate-finger potato-chip corn-chip hummus-chip
      veggie-straw salted-stick`,
    brands: `walkers pringles doritos mccoys hula-hoops quavers wotsits monster-munch skips
      nik-naks space-raiders discos frazzles chipsticks pom-bear kettle-chips tyrrells seabrook
      sensations popchips sunbites snack-jacks butterkist propercorn cheetos takis twiglets kp
      nobbys graze mcvities jacobs ritz tuc carrs ryvita nairns foxs maryland oreo jammie-dodgers
      wagon-wheels tunnocks penguin blue-riband belvita biscoff lotus bahlsen crawfords borders
      go-ahead cadbury cadburys dairy-milk milk-tray galaxy maltesers mars snickers twix bounty
      milky-way milkyway kitkat kit-kat aero yorkie smarties rolo milkybar munchies toffee-crisp
      lion-bar quality-street celebrations heroes after-eight matchmakers twirl wispa crunchie
      double-decker curly-wurly freddo starbar minstrels revels toblerone lindt lindor ferrero
      raffaello kinder bueno thorntons terrys milka ritter tonys green-blacks reeses hersheys
      daim guylian toffifee haribo maoam rowntrees maynards bassetts skittles starburst swizzels
      werthers polo trebor mentos tic-tac wrigleys airwaves chupa-chups fruittella chewits
      percy-pig nakd trek nature-valley grenade eat-natural fibre-one nutri-grain snackrite
      snaktastic belmont dairyfine moser-roth choceur fin-carre tower-gate sondey alesto
      mister-choc m-ms kettle-chip boost picnic-bar chomp topic-bar ripple roses-tub club-orange
      club-mint breakaway timeout viscount cheddars quaver`,
    goods: `chocolate nut peanut cashew almond pistachio walnut pecan hazelnut macadamia
      brazil-nut pine-nut raisin date medjool prune toffee fudge caramel truffle mint snack bar
      bourbon`,
    hints: `nestle sharing grab bite puff thin chew button crunch salted seed honeycomb treat
      flake fizzy sour nibble stick`,
  },
  drinks: {
    heads: `juice smoothie squash cordial lemonade limeade cherryade orangeade cola soda tonic
      water drink beverage nectar kombucha presse seltzer ginger-beer ginger-ale root-beer
      bitter-lemon dandelion-burdock iced-tea ice-tea energy-drink isotonic ginger-shot
      high-juice mixer crush slush apple-blackcurrant orange-mango orange-pineapple summer-fruit`,
    brands: `coca-cola coke pepsi fanta sprite dr-pepper tango lilt irn-bru vimto ribena
      robinsons fruit-shoot capri-sun oasis lucozade powerade gatorade red-bull redbull monster
      relentless rockstar red-thunder schweppes fever-tree fentimans appletiser shloer rubicon
      tropicana innocent copella ocean-spray cawston belvoir bottlegreen san-pellegrino
      pellegrino perrier evian volvic buxton highland-spring harrogate strathmore smartwater
      vita-coco orangina barr tizer mountain-dew sunny-d britvic lipton freeway naturis tymbark
      prime-hydration naked-smoothie get-more ka-sparkling emerge boost-energy vive sun-quench`,
    goods: `sparkling energy elderflower nas`,
    hints: `still diet zero mineral concentrate pressed pop`,
  },
  coffee_tea: {
    heads: `coffee tea teabag tea-bag coffee-bean coffee-pod coffee-capsule espresso lungo
      ristretto americano cappuccino latte macchiato mocha flat-white cortado chai matcha rooibos
      redbush earl-grey english-breakfast darjeeling assam ceylon oolong infusion hot-chocolate
      drinking-chocolate malt-drink whitener red-label gold-label gold-roast rich-roast
      french-blend italian-blend`,
    brands: `nescafe kenco douwe-egberts egberts lavazza illy carte-noire taylors tassimo
      nespresso dolce-gusto azera gold-blend cafedirect costa starbucks maxwell-house
      mellow-birds coffee-mate pg-tips tetley typhoo twinings yorkshire-tea yorkshire-gold
      clipper pukka teapigs barrys horlicks ovaltine alcafe bellarom diplomat`,
    goods: `decaf decaff decaffeinated arabica camomile chamomile`,
    hints: `colombian instant blend herbal options peppermint`,
  },
  alcohol: {
    heads: `wine beer lager ale ipa stout porter pilsner pils cider perry shandy gin vodka whisky
      whiskey rum brandy cognac armagnac tequila mezcal liqueur schnapps sambuca vermouth sherry
      amaretto limoncello absinthe ouzo sake mead prosecco champagne cava cremant asti lambrusco
      sangria spritz gin-tonic single-malt irish-cream bucks-fizz merlot malbec shiraz syrah
      cabernet sauvignon chardonnay pinot grigio rioja tempranillo garnacha grenache zinfandel
      primitivo chianti montepulciano valpolicella barolo sangiovese nero-davola bordeaux claret
      burgundy beaujolais chablis sancerre cotes-rhone chateauneuf muscadet picpoul viognier
      chenin riesling gewurztraminer albarino verdejo vinho-verde soave gavi pinotage carmenere
      moscato semillon tawny ruby-port`,
    brands: `budweiser bud-light carling carlsberg coors corona fosters heineken kronenbourg
      peroni moretti madri stella artois san-miguel estrella amstel becks asahi cobra tiger-beer
      desperados grolsch holsten tennents tyskie lech zywiec guinness brewdog beavertown
      camden-hells doom-bar hobgoblin speckled-hen london-pride john-smiths boddingtons
      newcastle-brown leffe strongbow magners bulmers thatchers kopparberg rekorderlig aspall
      westons old-mout inchs smirnoff absolut grey-goose glens gordons tanqueray bombay-sapphire
      beefeater hendricks whitley-neill bacardi captain-morgan malibu kraken jack-daniels
      jim-beam jameson famous-grouse bells grants glenfiddich glenlivet glenmorangie laphroaig
      johnnie-walker southern-comfort baileys kahlua tia-maria disaronno cointreau jagermeister
      pimms aperol campari martini courvoisier hennessy martell harveys croft wkd lambrini
      echo-falls blossom-hill barefoot hardys yellow-tail casillero mcguigan jacobs-creek
      oyster-bay villa-maria campo-viejo wolf-blass lindemans kumala isla-negra trivento brancott
      freixenet moet lanson bollinger`,
    goods: `port bitter scotch spirit cocktail mojito brut blanc`,
    hints: `rose reserva chateau marlborough vintage abv alcohol draught tinto rosso bianco noir
      gallo`,
  },
};
