/** Supermarkets' own labels. They leave the name, so that one chain's milk meets another's. */
export const OWN_BRANDS = {
  en: `tesco, sainsburys, sainsbury, by sainsburys, asda, morrisons, aldi, lidl, waitrose, co op,
    coop, iceland, spar, ocado, m and s, wr and p, js, wr, sstc, stamford street, stamford st,
    hubbards, basics, essential waitrose, just essentials, smart price, smartprice, savers,
    everyday value, everyday essentials, honest value, market street, market st, hearty food co,
    hearty food, growers harvest, growers selection, stockwell and co, stockwell, creamfields,
    eastmans, ms mollys, h w nevills, hw nevills, nevills, boswell farms, woodside farms,
    willow farms, willow farm, redmere farms, rosedene farms, suntrail farms, nightingale farms,
    redmere, rosedene, suntrail, springforce, imperfectly tasty, greengrocer, j james, mary anns,
    farm stores, cowbelle, brooklea, emporium, ashfields, ashfield farm, natures pick,
    village bakery, bramwells, four seasons, harvest morn, snackrite, belmont, dairyfine, cucina,
    worldwide foods, solesta, corale, the pantry, grandessa, diplomat, alcafe,
    almat, saxon, lacura, mamia, merevale, sweet harvest, the fishmonger, the juice company,
    milbona, dairy manor, birchwood, oaklands, rowan hill, woodcote, valley spire, baresa, freshona,
    batts, newgate, crownfield, snaktastic, tower gate, sondey, fin carre, alesto, bellarom,
    naturis, vitasia, dulano, warren and sons, lighthouse bay, ocean sea, nixe, primadonna,
    vita d or, belbake, maribel, floralys, formil, cien, w5, lupilu, harvest basket, meadow fresh`,
  es: `hacendado, hacend, hdo, deliplus, bosque verde, mercadona, carrefour, carrefou, carrefo,
    carref, carrf, crf, carrefour classic, simpl, dia, eroski, eroski basic, eros, erosk, auchan,
    alcampo, producto alcampo, consum, consu, conum, condis, caprabo, bonpreu, esclat, alipende,
    ahorramas, hiperdino, el corte ingles, eci, hipercor, aliada, ifa, ifa eliges, eliges,
    ifa sabe, ifa unnia, coviran, gadis, froiz, spar, sorli, alteza, lidl, aldi, lanta, bodyplus,
    kyrey, vitality, milbona, realvalle, baresa, nixe, campo largo, ocean sea, freshona, sondey,
    fin carre, alesto, bellarom, solevita, freeway, crownfield, snack day, chef select, vitasia,
    dulano, kania, belbake, maribel, floralys, formil, cien, w5, lupilu, combino, roncero,
    la cestera, olisone, gelatelli, harvest basket, monissa, mister choc, naturis, aromata,
    doussy, purio, sol and mar, edulis, italiamo, milsani, el mercado, la tabla, el cultivador,
    dia lactea, la molinera de dia, vegecampo, mari marinera, nuestra alacena, al diante`,
};

/** Own labels that are short or ordinary words, and so count only at the start of a name. */
export const OWN_PREFIXES = {
  en: `m, cp, pr, t, ess, essential, essentials, simply, value, ev, e e, ee, grocers, wait, sains,
    morr, ms, bsc, hbrd, jsb`,
  es: 'bp, hac, basic',
};

/** Makers' names. They stay in the name: one maker's beans are not another's. */
export const BRANDS = `Actimel Activia Aero Alpen Alpro Ambrosia Amstel Anchor Andrex Aptamil
  Aquafresh Aquarius Ariel Arla Asturiana Babybel Bacardi Baileys Barilla Batchelors Baxters Belvita
  Benecol Bertolli Bezoya Bimbo Biscoff Bisto Bonka Bounty Bovril Branston Brillante Budweiser
  Buitoni Buxton Cacaolat Cadbury Calvé Calvo Campofrío Carbonell Carex Carling Carlsberg Cheerios
  Cheetos Cif Clover Coca-Cola ColaCao Colgate Colhogar Colman's Comfort Corona Cravendale Cruzcampo
  Cuétara Cushelle Dairylea Damm Danacol Danet Danone Danonino Dettol Dodot Dolmio Domestos Doritos
  Dove Dreamies Duracell Elmlea ElPozo Elvive Evax Evian Fage Fairy Fanta Febreze Felix Ferrero
  Finish Flora Fontaneda Foster's Freixenet Frubes Galaxy Galbani Gallo Garnier Gillette Ginsters
  Goodfella's Gordon's Guinness Gullón Haribo Harpic Heineken Heinz Hellmann's Hobnobs Hovis Huggies
  Innocent Isabel Jacob's Jordans Kaiku Kellogg's Kenco Kerrygold Kinder Kingsmill Kipling KitKat
  Kleenex Knorr Koipe Kopparberg Lanjarón Lavazza Lay's Lenor Ligeresa Lindor Lindt Listerine Lotus
  Lucozade Lurpak Lynx Maggi Magners Magnum Mahou Maltesers Marcilla Marmite Mars Maryland McCain
  McCoy's McVitie's Milka Mimosín Mistol Monster Müller Nando's Napolina Nescafé Nespresso Nesquik
  Nestea Nestlé Nivea Nocilla Nurofen Nutella Oatly Oikos Oreo Orlando Oxo Pampers Panrico Pantene
  Pascual Patak's Pedigree Peperami Pepsi Peroni Persil Pescanova Philadelphia Plenty Président
  Princes Pringles Puleva Pukka Purina Quaker Quavers Quorn Radox Rexona Ribena Richmond Robinsons
  Ruffles Ryvita Sanex Schweppes Schwartz Scottex Sensodyne Sharwood's Sheba Shreddies Skittles
  Smirnoff Snickers Soreen Sprite Strongbow Tampax Tarradellas Tassimo Tetley Thatchers Tilda
  Toblerone Tropicana Tulipán Tunnock's Twinings Twirl Twix Typhoo Tyrrells Valor Vanish Vileda
  Vimto Volvic Walkers Warburtons Weetabix Whiskas Wotsits Yakult Yatekomo Ybarra Young's`;
