import type { Vocabulary } from './types';

export const ENGLISH_HOME: Vocabulary = {
  cleaning: {
    heads: `bleach cleaner cleaning detergent disinfectant descaler degreaser limescale laundry
      softener fabric-conditioner washing-up washing-liquid washing-powder washing-gel
      washing-capsule washing-pod dishwasher dishwash dish-soap rinse-aid dishwasher-salt
      stain-remover colour-catcher scent-booster dryer-sheet non-bio bio-powder bio-liquid
      bio-capsule polish scourer scouring sponge-cloth dishcloth duster mop broom dustpan
      squeegee rubber-glove household-glove microfibre air-freshener freshener aircare air-care
      toilet-block rim-block toilet-gel toilet-duck unblocker surface-wipe floor-wipe
      antibacterial-wipe antibacterial-spray kitchen-spray bathroom-spray surface-spray
      multi-surface multipurpose multi-purpose all-purpose-cloth soda-crystal ironing-water
      starch-spray mould fabric-care homecare`,
    brands: `fairy persil ariel bold daz surf lenor comfort ecover finish cif flash dettol
      domestos harpic cillit mr-muscle mr-sheen pledge vanish calgon viakal zoflora febreze
      air-wick airwick glade ambi-pur astonish pink-stuff elbow-grease stardrops brillo spontex
      vileda marigold minky scrub-daddy bloo jeyes dylon beckmann windolene oven-pride fabulosa
      almat formil powerforce springforce`,
    goods: `sponge cloth antibacterial wipe`,
    hints: `spray liquid washes washing bio stain floor bathroom trigger method`,
  },
  household: {
    heads: `toilet-roll toilet-tissue toilet-paper loo-roll bathroom-tissue kitchen-roll
      kitchen-towel paper-towel tissue napkin serviette foil clingfilm cling-film food-wrap
      baking-paper greaseproof parchment bin-bag bin-liner refuse-sack rubble-sack garden-sack
      caddy-liner food-bag freezer-bag sandwich-bag roasting-bag carrier carrier-bag bag-life
      bag-charge paper-bag shopping-bag reusable-bag jute-bag tote battery light-bulb lightbulb
      led-bulb candle tealight tea-light diffuser wax-melt incense matches firelighter charcoal
      briquette kindling coal cocktail-stick toothpick paper-plate paper-cup cake-case muffin-case
      cupcake-case cake-tin loaf-tin baking-tray oven-tray roasting-tin frying-pan saucepan wok
      colander sieve grater whisk spatula ladle tongs tin-opener corkscrew chopping-board cutlery
      knife knives fork spoon teaspoon plate mug tumbler wine-glass jug flask water-bottle
      water-filter coffee-filter lunch-box lunchbox container tupperware tea-towel oven-glove
      apron tablecloth placemat coaster towel duvet pillow pillowcase bedding fitted-sheet blanket
      cushion curtain doormat bath-mat hanger peg airer ironing-board bucket basket storage vase
      photo-frame torch extension-lead fuse plug glue superglue sellotape scissors twine toaster
      kettle blender air-fryer insecticide fly-spray shoe-polish pizza-cutter cookie-cutter
      egg-cup muffin-tin roasting-tray`,
    brands: `andrex cushelle nicky regina plenty kleenex bacofoil duracell energizer eveready
      panasonic brita pyrex tefal sistema addis yankee saxon floralys`,
    goods: `bag bin bulb bowl dish tray pan glass lighter liner sack tape hook straw glove brush
      mat`,
    hints: `home homeware kitchen cookshop household hardware paper plastic steel aaa ply led
      refill set velvet`,
  },
  personal_care: {
    heads: `shampoo conditioner hairspray hair-spray hair-gel hair-wax hair-dye hair-colour
      hair-oil hair-mask hair-mousse hairbrush hairband comb shower shower-gel shower-cream
      body-wash bodywash body-lotion body-butter body-spray bodyspray body-scrub bubble-bath
      bath-soak bath-foam bath-salt bath-bomb soap handwash hand-wash hand-cream hand-gel
      sanitiser deodorant antiperspirant roll-on aftershave perfume cologne eau-toilette
      toothpaste toothbrush mouthwash floss flosser interdental denture dental razor blade shave
      shaving moisturiser moisturising cleanser cleansing toner serum micellar micellar-water
      face-wash face-cream face-mask face-wipe facial face-cloth flannel day-cream night-cream
      eye-cream foot-cream sun-cream suncream sunscreen sun-lotion sun-spray aftersun spf
      lip-balm lipstick lip-gloss mascara eyeliner eyeshadow foundation concealer blusher bronzer
      makeup make-up nail nail-polish tweezers cosmetic cotton-wool cotton-bud cotton-pad
      cotton-ball tampon sanitary sanitary-towel ultra-towel night-towel maxi-towel pantyliner
      panty-liner incontinence condom lubricant pregnancy-test paracetamol ibuprofen aspirin
      codeine antihistamine cetirizine loratadine hayfever allergy antacid indigestion heartburn
      laxative loperamide decongestant nasal cough cough-syrup cold-flu lozenge throat painkiller
      pain-relief plaster bandage antiseptic ointment eye-drop thermometer vitamin multivitamin
      supplement cod-liver-oil fish-oil omega magnesium zinc glucosamine folic caplet medicine
      petroleum-jelly toiletry toiletries femcare haircare skincare suncare oralcare healthcare
      t-brush hair-band hair-clip hair-tie lip-care bath-sponge body-puff hand-lotion shave-gel
      cold-sore first-aid`,
    brands: `nivea dove sure lynx radox sanex imperial-leather original-source palmolive carex
      baylis pears-soap vaseline aveeno cerave cetaphil neutrogena olay garnier loreal elvive
      pantene tresemme head-shoulders herbal-essences aussie alberto batiste john-frieda
      schwarzkopf wella clairol vosene silvikrin elnett mitchum right-guard soft-gentle impulse
      colgate sensodyne aquafresh oral-b macleans arm-hammer corsodyl listerine tepe fixodent
      steradent gillette venus wilkinson veet always bodyform tampax lil-lets lillets carefree
      tena durex nurofen panadol anadin lemsip beechams benylin covonia strepsils lockets halls
      soothers vicks olbas sudafed piriton piriteze gaviscon rennie imodium senokot voltarol
      deep-heat savlon germolene elastoplast compeed optrex berocca centrum seven-seas
      vitabiotics rimmel maybelline max-factor carmex lacura cien alka-seltzer oreal h-s`,
    goods: `lotion balm scrub hair skin face body lip bath pad relief`,
    hints: `gel beauty health pharmacy sensitive men aloe tablet capsule whitening simple hand
      eye foot`,
  },
  baby: {
    heads: `nappy nappies diaper nappy-sack nappy-bag nappy-cream nappy-pants baby-wipe baby-food
      baby-milk baby-rice baby-porridge baby-bath baby-shampoo baby-oil baby-lotion baby-powder
      baby-wash baby-bottle baby-snack baby-pouch baby-dry infant infant-milk follow-on
      growing-up formula toddler newborn soother dummy teat teether teething bib rusk pull-up
      swim-pants breast-pad steriliser sterilising weaning muslin`,
    brands: `pampers huggies aptamil cow-gate sma kendamil hipp ellas ellas-kitchen organix
      kiddylicious piccolo-baby farleys little-angels little-ones fred-flo mamia lupilu
      waterwipes tommee-tippee sudocrem bepanthen metanium calpol infacol childs-farm`,
    hints: `baby johnsons`,
  },
  pets: {
    heads: `cat-food dog-food pet-food litter kibble bird-seed bird-food wild-bird fat-ball
      suet-ball mealworm fish-food rabbit-food hamster guinea-pig poop-bag poo-bag flea wormer
      catnip rawhide gravy-bone dental-stick`,
    brands: `whiskas felix sheba gourmet-perle gourmet-gold go-cat purina iams dreamies catsan
      kitekat applaws webbox pedigree bakers-complete cesar winalot chappie harringtons wagg
      bonio markies schmackos dentastix jumbone lilys-kitchen forthglade vitacat earls coshida`,
    hints: `pouch`,
  },
  other: {
    heads: `lottery lotto euromillions thunderball scratchcard gift-card giftcard voucher top-up
      stamp postage newspaper magazine daily-mail daily-mirror daily-express telegraph guardian
      observer times book paperback dvd cigarette cigar tobacco vape e-liquid rolling-paper
      filter-tip fuel petrol diesel unleaded screenwash de-icer parking car-wash donation charity
      deposit delivery service-charge gratuity cashback coupon tax flowers bouquet tulip daffodil
      carnation chrysanthemum lily orchid roses houseplant compost card greeting gift-wrap
      giftwrap wrapping-paper gift-bag balloon toy lego puzzle jigsaw game doll stationery pen
      pencil crayon notebook notepad envelope sticker diary calendar clothing shirt tshirt blouse
      jumper cardigan hoodie jacket coat dress skirt trouser jeans legging jogger shorts pyjama
      sock tights knickers brief boxer bra vest slipper shoe boot trainer sandal wellies
      wellington-boot hat scarf umbrella sunglasses charger cable headphone earphone`,
    brands: `marlboro benson-hedges lambert-butler mayfair amber-leaf golden-virginia rizla
      elf-bar hallmark crayola`,
    hints: `gift plant flower girls boys ladies mens womens news misc seasonal`,
  },
};
