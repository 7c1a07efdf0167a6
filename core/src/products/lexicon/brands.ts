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
    meadow fresh`,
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
    mari marinera, nuestra alacena, al diante`,
};

/** Own labels that are short or ordinary words, and so count only at the start of a name. */
export const OWN_PREFIXES = {
  en: `m, cp, pr, t, ess, essential, essentials, simply, value, ev, e e, ee, grocers, wait,
    sains, morr, ms, bsc, hbrd, jsb`,
  es: 'bp, hac, basic',
};

/** Makers' names. They stay in the name: one maker's beans are not another's. */
export const BRANDS = `Actimel Activia Aero Alpen Alpro Alvalle Always Ambrosia Amstel Anchor
  Andrex Appletiser Aptamil Aquafresh Aquarius Ariel Arla Aspall Asturiana Aussie Aveeno Babybel
  Bacardi Baileys Barilla Batchelors Baxters Beck's Belvita Benecol Bertolli Bezoya Bimbo Biscoff
  Bisto Bold Bonka Bounty Boursin Bovril Branston BrewDog Brillante Budweiser Bueno Buitoni
  Buxton Cacaolat Cadbury Calvé Calvo Campofrío Carbonell Carex Carling Carlsberg Carr's Casera
  Celebrations Cesar Cheddars Cheerios Cheetos Chiquilín Cif Clover Coca-Cola Cointreau ColaCao
  Colgate Colhogar Colman's Comfort Coors Corona Cravendale Crunchie Cruzcampo Cuétara Cushelle
  Dairylea Damm Danacol Danet Danone Danonino Daz Desperados Dettol Dinosaurio Dodot Dolmio
  Domestos Doritos Dove Dreamies Duracell Elmlea ElPozo Elvive Evax Evian Fage Fairy Fanta
  Febreze Felix Ferrero Filipinos Finish Flora Fontaneda Foster's Fox's Freixenet Frubes Galaxy
  Galbani Gallo Garnier Gillette Ginsters Goodfella's Gordon's Granini Guinness Gullón
  Häagen-Dazs Haribo Harpic Hartley's Heineken Heinz Hellmann's Hero Heroes Hobnobs Hornimans
  Hovis Huggies Innocent Isabel Jacob's Jammie Jordans Juver Kaiku Kas Kellogg's Kenco Kerrygold
  Kettle Kinder Kingsmill Kipling Kiri KitKat Kleenex Knorr Koipe Kopparberg Lanjarón Lavazza
  Lay's Leerdammer Lenor Ligeresa Lindor Lindt Listerine Litoral Lotus Lucozade Lurpak Lynx Madri
  Maggi Magners Magnum Mahou Maltesers Marcilla Marmite Mars Maryland McCain McCoy's McVitie's
  Milka Milkybar Mimosín Mistol Monster Moretti Müller Nakd Nando's Napolina Navidul Nescafé
  Nespresso Nesquik Nestea Nestlé Nivea Nocilla Norit Nurofen Nutella Oasis Oatly Oikos Oral-B
  Oreo Orlando Oxo Pampers Panrico Pantene Pascual Patak's Pedigree Peperami Pepsi Peroni Persil
  Pescanova Philadelphia Pilgrim's Plenty Pom-Bear Président Princes Príncipe Pringles Pronto
  Pukka Puleva Purina Quaker Quavers Quorn Radox Reese's Revilla Rexona Ribena Richmond Ritz
  Robinsons Rolo Rowse Rubicon Ruffles Rustlers Ryvita Sacla Saimaza Sanex Sarson's Schwartz
  Schweppes Scottex Seabrook Sensodyne Sharwood's Sheba Shreddies Skip Skittles Smarties Smirnoff
  Snickers Solán Soreen SOS Sprite Starbucks Stella Strongbow Sunbites Sure Surf Tabasco Tampax
  Tango Tarradellas Tassimo Tetley Thatchers Thorntons Tilda Toblerone Tresemmé Trina Tropicana
  TUC Tulipán Tunnock's Twinings Twirl Twix Typhoo Tyrrells Valor Vanish Vaseline Vileda Vimto
  Vitalinea Volvic Walkers Wall's Warburtons Weetabix Werther's Whiskas Wipp Wispa Wotsits Yakult
  Yatekomo Ybarra Yeo Yoplait Yorkie Young's`;
