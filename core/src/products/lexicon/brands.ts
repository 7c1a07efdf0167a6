/** Supermarkets' own labels. They leave the name, so that one chain's milk meets another's. */
export const OWN_BRANDS = {
  en: `tesco, sainsburys, sainsbury, by sainsburys, asda, morrisons, aldi, lidl, waitrose, co op,
    coop, iceland, spar, ocado, m and s, waitrose and partners, wr and p, js, wr, sstc,
    stamford street, stamford st, hubbards, basics, finest, ttd, taste the difference,
    extra special, the best, specially selected, deluxe, irresistible, essential waitrose,
    just essentials, smart price, smartprice, savers, everyday value, everyday essentials,
    honest value, market street, market st, hearty food co, hearty food, growers harvest,
    growers selection, stockwell and co, stockwell, creamfields, eastmans, ms mollys,
    h w nevills, hw nevills, nevills, boswell farms, woodside farms, willow farms, willow farm,
    redmere farms, rosedene farms, suntrail farms, nightingale farms, redmere, rosedene,
    suntrail, springforce, imperfectly tasty, greengrocer, j james, mary anns, farm stores,
    cowbelle, brooklea, emporium, ashfields, ashfield farm, natures pick, village bakery,
    bramwells, four seasons, harvest morn, snackrite, belmont, dairyfine, cucina,
    worldwide foods, solesta, corale, the pantry, grandessa, diplomat, alcafe, almat, saxon,
    lacura, mamia, merevale, sweet harvest, the fishmonger, the juice company, milbona,
    dairy manor, birchwood, oaklands, rowan hill, woodcote, valley spire, baresa, freshona,
    batts, newgate, crownfield, snaktastic, tower gate, sondey, fin carre, alesto, bellarom,
    naturis, vitasia, dulano, warren and sons, lighthouse bay, ocean sea, nixe, primadonna,
    vita d or, belbake, maribel, floralys, formil, cien, w5, lupilu, harvest basket,
    meadow fresh, gelatelli, combino, freeway, solevita, kania, mister choc, j d gross,
    chef select, italiamo, eridanous, aromata, purio, tronic, coshida, goody, knightsbridge,
    vemondo, strathvale, braemoor, dairy pride, moser roth, choceur, savour bakes, the deli,
    inspired cuisine, foodie market, stonemill, quixo, acti leaf, sun quench, powerforce,
    activ energy, ridge valley, oakhurst, cooks ingredients, eat well, truly irresistible,
    exceptional, greenvale, nordpak, danpak, little angels, little ones, fred and flo, oakham,
    ashbeck, fairbourne, caledonian, bay fishmongers, butchers choice, lovetts, allcrofts,
    just snax, the greengrocer, the bakery, bakers selection, butchers selection,
    fishmongers selection, chosen by you, love life, simply m and s, aqua vale, vive, milfina,
    bon appetit, carlos, giannis, sweet corner, dentalux, doussy, golden sun, alpenfest,
    sol and mar, envia, dentitex, vitacat, anco, linessa, acentino, trattoria alfredo, mcennedy,
    duc de coeur, favorina, lord nelson, glensallagh, inismara`,
  es: `hacendado, hdo, deliplus, bosque verde, deluxe, mercadona, carrefour, carrf, crf,
    carrefour classic, simpl, dia, eroski, eroski basic, eros, auchan, alcampo, producto alcampo,
    consum, condis, caprabo, bonpreu, esclat, alipende, ahorramas, hiperdino, el corte ingles,
    eci, hipercor, aliada, ifa, ifa eliges, eliges, ifa sabe, ifa unnia, coviran, gadis, froiz,
    spar, sorli, alteza, lidl, aldi, lanta, bodyplus, kyrey, vitality, milbona, realvalle,
    baresa, nixe, campo largo, ocean sea, freshona, sondey, fin carre, alesto, bellarom,
    solevita, freeway, crownfield, snack day, chef select, vitasia, dulano, kania, belbake,
    maribel, floralys, formil, cien, w5, lupilu, combino, roncero, la cestera, olisone,
    gelatelli, harvest basket, monissa, mister choc, naturis, aromata, doussy, purio,
    sol and mar, edulis, italiamo, milsani, el mercado, la tabla, el cultivador, dia lactea,
    la molinera de dia, vegecampo, mari marinera, nuestra alacena, al diante, argus,
    perlenbacher, steinburg, tronic, optisana, coshida, vemondo, envia, favorina, j d gross,
    lord nelson, vita d or, golden sun, duc de coeur, eridanous, mcennedy, cimarosa, saguaro,
    kong strong, compy, solcare, delicious, imaqe, bonte, snack maker, temptation, galleteca,
    cafeteria de dia, la almazara del olivar, seleqtia, sannia, belle, de nuestra tierra, cosmia,
    esselt, gutbio, la villa, cucina nobile, special de aldi, rio d oro, sensation,
    calidad y origen, eroski natur, apc, cdc, selex, unide, coaliment, bonarea, ametller,
    masymas, lupa, hiperber, eroski seleqtia, carrefour original, el mercado de aldi,
    circulo de calidad, la llanura, seleccion de dia, fidias, ramblers, vegedia, naturmundo,
    el molino de dia, caprichoso, super paco, baby smile, cultivamos lo bueno, rik and rok,
    pouce, actuel, qilive, terrai, la collita, verdifresh, milsa, el horno de aldi, la finca,
    karlsquell, biocura, mildeen, dentalux`,
};

/** Own labels that are short or ordinary words, and so count only at the start of a name. */
export const OWN_PREFIXES = {
  en: `m, cp, pr, t, ess, essential, essentials, simply, value, ev, e e, ee, grocers, wait,
    sains, morr, ms, bsc, hbrd, jsb, ti, ir, irr, irres, hv, es, je, ci, fb, cby, hfc, gh, ssel,
    tb, imp`,
  es: 'bp, hac, basic',
};

/** Cut own labels that could start a product's name, and so count only after its first word. */
export const OWN_SUFFIXES = {
  en: 'ess, essential, essentials',
  es: 'alip, auch, basic, bonp, bp, carr, carre, cons, ero, hac, hace',
};

/** Makers' names. They stay in the name: one maker's beans are not another's. */
export const BRANDS = `Absolut Actimel Activia Aero Air_Wick Albal Albo Allinson's Alpen Alpro
  Alvalle Always Ambrosia Amoy Amstel Anchor Andrex Aneto Appletiser Aptamil Aquabona Aquafresh
  Aquarius Argal Ariel Arla Artiach Asevi Aspall Asturiana Aunt_Bessie's Ausonia Aussie Avecrem
  Aveeno Axe Azera Babybel Bacardi Bacofoil Baileys Barefoot Barilla Batchelors Batiste Baxters
  Beck's Beechams Beefeater Belvita Ben's_Original Ben_and_Jerry's Benecol Bertolli Bezoya
  Bifrutas Billington's Bimbo Birds_Eye Biscoff Bisto Blossom_Hill Blue_Dragon Bodyform Bold
  Bollycao Bonduelle Bonka Bonne_Maman Borges Bounty Boursin Bovril Branston BrewDog Brillante
  Budweiser Bueno Buitoni Bulmers Burn Butterkist Buxton Cabreiroá Cacaolat Cadbury Calgon Calpol
  Calvé Calvo Campofrío Capri-Sun Captain_Morgan Carbonell Carex Carling Carlsberg Carr's
  Carte_D'Or Cathedral_City Cauldron Celebrations Cesar Cheddars Cheerios Cheestrings Cheetos
  Chicago_Town Chiquilín Chocapic Chovi Cidacos Cif Clover Coca-Cola Coco_Pops Cointreau ColaCao
  Colgate Colhogar Colman's Comfort Coors Coosur Copella Cornetto Corona Costa Country_Life
  Cow_and_Gate Cravendale Crunchie Crunchy_Nut Cruzcampo Cuétara Cushelle Dairy_Milk Dairylea
  Damm Danacol Danet Danone Danonino Daz Del_Monte Desperados Dettol Dinosaurio Dixan Dodot
  Dolce_Gusto Dolmio Domestos Don_Simón Doritos Douwe_Egberts Dove Dr_Oetker Dr_Pepper Dreamies
  Dulcesol Duracell Echo_Falls Ecover Elastoplast Ella's_Kitchen Elmlea ElPozo Elvive Energizer
  Estrella_Damm Estrella_Galicia Evax Evian Fage Fairy Fallera Famous_Grouse Fanta Febreze Felix
  Ferrero Fever-Tree Filipinos Filippo_Berio Findus Finish Flash Flora Font_Vella Fontaneda
  Foster's Fox's Freixenet Fridge_Raiders Frijj Frosties Frubes Fruit_Shoot Frylight Galaxy
  Galbani Gallina_Blanca Gallo García_Baquero Garnier Gaviscon Gillette Ginsters Glade Go_Ahead
  Goodfella's Gordon's Granini Green_Giant Grefusa Guinness Gullón Häagen-Dazs Happy_Egg Hardys
  Haribo Harpic Hartley's Head_and_Shoulders Heck Heineken Heinz Hellmann's Herbal_Essences Hero
  Heroes Herta Higgidy Highland_Spring Hobnobs Homepride Hornimans Hovis HP Huggies Hula_Hoops
  Imperial_Leather Innocent Irn-Bru Isabel Itsu J2O Jack_Daniel's Jacob's Jameson Jammie
  John_West Johnson's Jordans Jus-Rol Juver Kaiku Kallo Kas Kellogg's Kenco Kerrygold Kettle
  Kikkoman Kinder Kingsmill Kiri KitKat Kleenex Knorr Koipe Koipesol Kopparberg KP Kraft
  La_Casera La_Piara Lactofree Lanjarón Laughing_Cow Lavazza Lay's Leerdammer Lemsip Lenor
  Ligeresa Lil-Lets Linda_McCartney Lindor Lindt Lipton Listerine Litoral Lotus Loyd_Grossman
  Lucozade Luengo Lurpak Lyle's Lynx Madri Maggi Magners Magnum Mahou Malibu Maltesers Marcilla
  Marlboro Marmite Mars Maryland Mattessons Maynards McCain McCoy's McVitie's Mentos Milka
  Milkybar Mimosín Minstrels Mission Mistol Monster Monster_Munch Moretti Mr_Kipling Mr_Muscle
  Müller Mutti Nairn's Nakd Naked Nando's Napolina Nature_Valley Navidul Nescafé Nespresso
  Nesquik Nestea Nestlé Nik_Naks Nivea Nocilla Nomen Norit Nurofen Nutella Oasis Oatly Oikos
  Old_El_Paso Onken Oral-B Oreo Original_Source Orlando Oscar_Mayer Oxo Palmolive Pampers Panrico
  Pantene Pascual Patak's Pedigree Peperami Pepsi Peroni Persil Pescanova Petits_Filous PG_Tips
  Philadelphia Pilgrim's Pimm's Plenty Pom-Bear Pot_Noodle Powerade Président Princes Príncipe
  Pringles Pronto Propercorn Pukka Puleva Purina Quaker Quavers Quorn Rachel's Radox Red_Bull
  Reese's Rennie Revels Revilla Rexona Rianxeira Ribena Rice_Krispies Richmond Ritz Robinsons
  Rolo Rowntree's Rowse Rubicon Ruffles Rustlers Ryvita Sacla Saimaza San_Miguel San_Pellegrino
  Sanex Sanytol Sarson's Savlon Saxa Schwartz Schweppes Scottex Seabrook Sensations Sensodyne
  Sharwood's Sheba Shloer Shreddies Silver_Spoon Simple Skip Skips Skittles Smarties Smirnoff
  Snickers Solán Solís Soreen SOS Special_K Sprite Starbucks Starburst Stella Strepsils Strongbow
  Suchard Sudocrem Sun-Pat Sunbites Sure Surf Swizzels Tabasco Tampax Tango Tarradellas Tassimo
  Tate_and_Lyle Tena Terry's Tetley Thatchers Thorntons Tic_Tac Tilda Toblerone Trebor Tresemmé
  Trident Trina Tropicana TUC Tulipán Tunnock's Twinings Twirl Twix Typhoo Tyrrells
  Utterly_Butterly Valor Vanish Vaseline Vichy_Catalán Viennetta Vileda Vimto Violife Vitalinea
  Vitalite Volvic Walkers Wall's Warburtons Weetabix Werther's Whiskas Wilkinson Wipp Wispa
  Wotsits Wrigley's Yakult Yatekomo Yazoo Ybarra Yellow_Tail Yeo_Valley Yoplait Yorkie
  Yorkshire_Tea Young's Zoflora`;
