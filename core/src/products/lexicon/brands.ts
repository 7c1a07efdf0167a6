/** Supermarkets' own labels. They leave the name, so that one chain's milk meets another's. */
export const OWN_BRANDS = {
  en: `tesco, sainsburys, sainsbury, by sainsburys, asda, morrisons, aldi, lidl, waitrose, co op,
    coop, iceland, spar, ocado, m and s, wr and p, js, wr, sstc, stamford street, stamford st,
    hubbards, basics, finest, ttd, taste the difference, extra special, the best,
    specially selected, deluxe, irresistible, essential waitrose, just essentials, smart price,
    smartprice, savers, everyday value, everyday essentials, honest value, market street,
    market st, hearty food co, hearty food, growers harvest, growers selection, stockwell and co,
    stockwell, creamfields, eastmans, ms mollys, h w nevills, hw nevills, nevills, boswell farms,
    woodside farms, willow farms, willow farm, redmere farms, rosedene farms, suntrail farms,
    nightingale farms, redmere, rosedene, suntrail, springforce, imperfectly tasty, greengrocer,
    j james, mary anns, farm stores, cowbelle, brooklea, emporium, ashfields, ashfield farm,
    natures pick, village bakery, bramwells, four seasons, harvest morn, snackrite, belmont,
    dairyfine, cucina, worldwide foods, solesta, corale, the pantry, grandessa, diplomat, alcafe,
    almat, saxon, lacura, mamia, merevale, sweet harvest, the fishmonger, the juice company,
    milbona, dairy manor, birchwood, oaklands, rowan hill, woodcote, valley spire, baresa,
    freshona, batts, newgate, crownfield, snaktastic, tower gate, sondey, fin carre, alesto,
    bellarom, naturis, vitasia, dulano, warren and sons, lighthouse bay, ocean sea, nixe,
    primadonna, vita d or, belbake, maribel, floralys, formil, cien, w5, lupilu, harvest basket,
    meadow fresh, gelatelli, combino, freeway, solevita, kania, mister choc, j d gross,
    chef select, italiamo, eridanous, aromata, purio, tronic, coshida, goody, knightsbridge,
    vemondo, strathvale, braemoor, dairy pride, moser roth, choceur, savour bakes, the deli,
    inspired cuisine, foodie market, stonemill, quixo, acti leaf, sun quench, powerforce,
    activ energy, ridge valley, oakhurst, cooks ingredients, eat well`,
  es: `hacendado, hacend, hdo, deliplus, bosque verde, deluxe, mercadona, carrefour, carrefou,
    carrefo, carref, carrf, crf, carrefour classic, simpl, dia, eroski, eroski basic, eros,
    erosk, auchan, alcampo, producto alcampo, consum, consu, conum, condis, caprabo, bonpreu,
    esclat, alipende, ahorramas, hiperdino, el corte ingles, eci, hipercor, aliada, ifa,
    ifa eliges, eliges, ifa sabe, ifa unnia, coviran, gadis, froiz, spar, sorli, alteza, lidl,
    aldi, lanta, bodyplus, kyrey, vitality, milbona, realvalle, baresa, nixe, campo largo,
    ocean sea, freshona, sondey, fin carre, alesto, bellarom, solevita, freeway, crownfield,
    snack day, chef select, vitasia, dulano, kania, belbake, maribel, floralys, formil, cien, w5,
    lupilu, combino, roncero, la cestera, olisone, gelatelli, harvest basket, monissa,
    mister choc, naturis, aromata, doussy, purio, sol and mar, edulis, italiamo, milsani,
    el mercado, la tabla, el cultivador, dia lactea, la molinera de dia, vegecampo,
    mari marinera, nuestra alacena, al diante, argus, perlenbacher, steinburg, tronic, optisana,
    coshida, vemondo, envia, favorina, j d gross, lord nelson, vita d or, golden sun,
    duc de coeur, eridanous, mcennedy, cimarosa, saguaro, kong strong, compy, solcare, delicious,
    imaqe, bonte, snack maker, temptation, galleteca, cafeteria de dia, la almazara del olivar,
    seleqtia, sannia, belle, de nuestra tierra, cosmia, esselt, gutbio`,
};

/** Own labels that are short or ordinary words, and so count only at the start of a name. */
export const OWN_PREFIXES = {
  en: `m, cp, pr, t, ess, essential, essentials, simply, value, ev, e e, ee, grocers, wait,
    sains, morr, ms, bsc, hbrd, jsb`,
  es: 'bp, hac, basic',
};

/** Makers' names. They stay in the name: one maker's beans are not another's. */
export const BRANDS = `Actimel Activia Aero Alpen Alpro Alvalle Always Ambrosia Amstel Anchor
  Andrex Appletiser Aptamil Aquafresh Aquarius Ariel Arla Aspall Asturiana Aunt_Bessie's Aussie
  Aveeno Babybel Bacardi Baileys Barilla Batchelors Baxters Beck's Belvita Benecol Bertolli
  Bezoya Bimbo Birds_Eye Biscoff Bisto Bold Bonka Bounty Boursin Bovril Branston BrewDog
  Brillante Budweiser Bueno Buitoni Buxton Cacaolat Cadbury Calvé Calvo Campofrío Carbonell Carex
  Carling Carlsberg Carr's Casera Cathedral_City Celebrations Cesar Cheddars Cheerios Cheetos
  Chiquilín Cif Clover Coca-Cola Cointreau ColaCao Colgate Colhogar Colman's Comfort Coors Corona
  Cravendale Crunchie Cruzcampo Cuétara Cushelle Dairylea Damm Danacol Danet Danone Danonino Daz
  Desperados Dettol Dinosaurio Dodot Dolmio Domestos Don_Simón Doritos Dove Dr_Pepper Dreamies
  Duracell Elmlea ElPozo Elvive Estrella_Damm Estrella_Galicia Evax Evian Fage Fairy Fanta
  Febreze Felix Ferrero Fever-Tree Filipinos Filippo_Berio Finish Flora Font_Vella Fontaneda
  Foster's Fox's Freixenet Frubes Galaxy Galbani Gallina_Blanca Gallo García_Baquero Garnier
  Gillette Ginsters Goodfella's Gordon's Granini Guinness Gullón Häagen-Dazs Haribo Harpic
  Hartley's Heineken Heinz Hellmann's Hero Heroes Hobnobs Hornimans Hovis Huggies Hula_Hoops
  Innocent Irn-Bru Isabel Jack_Daniel's Jacob's Jammie John_West Jordans Juver Kaiku Kas
  Kellogg's Kenco Kerrygold Kettle Kinder Kingsmill Kiri KitKat Kleenex Knorr Koipe Kopparberg
  Lanjarón Lavazza Lay's Leerdammer Lenor Ligeresa Lindor Lindt Listerine Litoral Lotus Lucozade
  Lurpak Lynx Madri Maggi Magners Magnum Mahou Maltesers Marcilla Marmite Mars Maryland McCain
  McCoy's McVitie's Milka Milkybar Mimosín Mistol Monster Monster_Munch Moretti Mr_Kipling Müller
  Nakd Nando's Napolina Navidul Nescafé Nespresso Nesquik Nestea Nestlé Nivea Nocilla Norit
  Nurofen Nutella Oasis Oatly Oikos Oral-B Oreo Orlando Oxo Pampers Panrico Pantene Pascual
  Patak's Pedigree Peperami Pepsi Peroni Persil Pescanova PG_Tips Philadelphia Pilgrim's Plenty
  Pom-Bear Pot_Noodle Président Princes Príncipe Pringles Pronto Pukka Puleva Purina Quaker
  Quavers Quorn Radox Red_Bull Reese's Revilla Rexona Ribena Richmond Ritz Robinsons Rolo Rowse
  Rubicon Ruffles Rustlers Ryvita Sacla Saimaza San_Miguel Sanex Sarson's Schwartz Schweppes
  Scottex Seabrook Sensodyne Sharwood's Sheba Shreddies Skip Skittles Smarties Smirnoff Snickers
  Solán Soreen SOS Sprite Starbucks Stella Strongbow Sunbites Sure Surf Tabasco Tampax Tango
  Tarradellas Tassimo Tetley Thatchers Thorntons Tilda Toblerone Tresemmé Trina Tropicana TUC
  Tulipán Tunnock's Twinings Twirl Twix Typhoo Tyrrells Valor Vanish Vaseline Vichy_Catalán
  Vileda Vimto Vitalinea Volvic Walkers Wall's Warburtons Weetabix Werther's Whiskas Wipp Wispa
  Wotsits Yakult Yatekomo Ybarra Yeo_Valley Yoplait Yorkie Young's`;
