import type { Vocabulary } from './types';

export const SPANISH_HOME: Vocabulary = {
  cleaning: {
    heads: `abrillantador ambientador amoniaco antical antipolilla atrapapolvo bayeta blanqueante
      desatascador desengrasante desinfectante detergente escoba escobilla estropajo fregasuelos
      friegasuelos fregona gamuza insecticida lavaplatos lavavajillas lejia limpiacristales
      limpiador limpiahogar limpiahornos limpiamuebles limpieza mopa multiusos nanas perfumador
      percarbonato plumero quitagrasas quitamanchas recogedor salfuman sosa suavizante
      vitroceramica agua-destilada agua-plancha agua-fuerte vinagre-limpieza alcohol-limpieza
      jabon-marsella jabon-ropa jabon-lavadora gel-wc disco-wc colgador-wc pastilla-wc
      gel-lavavajillas sal-lavavajillas toallita-atrapacolor guante-goma guante-fregar
      lavavajillas-maquina detergente-liquido recambio-fregona limpia-cristal quita-grasa
      borrador-magico capsula-ropa toallita-limpiadora spray-ambientador mikado-ambientador`,
    brands: `ariel skip wipp dixan colon norit micolor perlan mimosin vernel lenor fairy mistol
      finish somat calgon neutrex don-limpio cillit viakal sanytol asevi tenn volvone cristasol
      pronto pato-wc bref harpic vanish kalia vileda scotch-brite spontex ballerina swiffer
      air-wick ambipur glade raid cucal bloom disiclin formil doussy`,
    goods: `fibra palo wc lavadora vajilla escurridor cubo pano trapo guante fregar microfibra
      quitapelusas desincrustante antihumedad`,
    hints: `bosque-verde ropa suelo cristal lavado dosis limpia marsella antigrasa mosquito
      prenda`,
  },
  household: {
    heads: `papel-higienico papel-cocina papel-aluminio papel-horno papel-vegetal papel-film
      papel-hogar papel-humedo rollo-cocina rollo-hogar bolsa-basura saco-basura
      bolsa-congelacion bolsa-plastico bolsa-papel bolsa-rafia bolsa-compra bolsa-reciclada
      bolsa-reutilizable bolsa-camiseta bolsa-zip bolsa-bocadillo bolsa-isotermica filtro-cafe
      molde-aluminio pastilla-encendido aluminio barreno basura bombilla cacerola cafetera carbon
      cazo cazuela cerilla colador cubierto cuchara cucharilla cuchillo encendedor fiambrera film
      fosforo hermetico higienico jarra lena mantel mechero menaje mondadientes olla pajita
      palillo percha pila pinza sabana sarten servilleta taper tendedero tenedor toalla tupper
      vela almohada cojin manta pegamento enchufe linterna bolsa-hielo bolsa-asa
      bolsa-conservacion plato-carton plato-llano plato-hondo plato-postre vaso-carton`,
    brands: `scottex colhogar foxy renova kleenex albal handy-bag duracell energizer varta brita
      tefal pyrex luminarc`,
    goods: `panuelo papel rollo vaso taza`,
    hints: `bolsa saco hogar bazar cocina plastico desechable alcalina capa led floralys aromata`,
  },
  personal_care: {
    heads: `acondicionador afeitar afeitado aftershave aftersun antiarrugas anticaspa aposito
      bastoncillo bronceador champu colonia colorete colutorio compresa corrector cortaunas
      cuchilla dentifrico depilatoria depilatorio desmaquillante desmaquillador desodorante rollon
      enjuague esmalte esparadrapo exfoliante fijador gasa gomina hidratante ibuprofeno
      incontinencia labial laca locion maquillaje maquinilla mascarilla paracetamol peine perfume
      perfumeria parafarmacia pintalabios preservativo protegeslip quitaesmalte rimel salvaslip
      serum suero tampon tinte tirita tonico vaselina venda agua-micelar agua-oxigenada
      agua-colonia aceite-corporal leche-corporal leche-solar leche-limpiadora body-milk
      crema-mano crema-facial crema-corporal crema-solar crema-pie crema-dental crema-dia
      crema-noche crema-hidratante contorno-ojo protector-solar pasta-diente pasta-dental
      cepillo-dental cepillo-diente hilo-dental seda-dental gel-ducha gel-bano gel-intimo
      jabon-mano sal-bano limpiador-facial disco-desmaquillante banda-cera cera-depilatoria
      mascara-pestana sombra-ojo lima-una jalea-real eau-toilette eau-parfum pasta-encia
      pasta-blanqueadora aceite-argan aceite-almendra aceite-capilar crema-rizo crema-afeitar
      cera-pelo gel-fijador gel-hidroalcoholico toallita-intima toallita-desmaquillante
      protege-slip protector-labial goma-pelo interdental irrigador perfilador iluminador
      delineador antimanchas corporal capilar color-permanente`,
    brands: `nivea dove sanex rexona axe byly lactovit moussel heno-pravia natural-honey
      instituto-espanol pantene elvive fructis garnier loreal tresemme syoss llongueras giorgi
      nelly colgate sensodyne oral-b signal licor-polo binaca parodontax listerine lacer gillette
      wilkinson venus veet evax ausonia tampax tena indasec durex control hansaplast compeed
      isdin ecran deliplus cien bodyplus kyrey oreal`,
    goods: `algodon balsamo cepillo colageno deo esponja espuma gel jabon magnesio melatonina
      vitamina alcohol`,
    hints: `crema corporal facial capilar dental bucal cabello pelo piel labio una dermo aloe
      argan solar spf ducha bano roll`,
  },
  baby: {
    heads: `panal potito papilla tarrito biberon chupete tetina babero leche-continuacion
      leche-crecimiento leche-inicio leche-infantil toallita-infantil bolsita-fruta crema-panal`,
    brands: `dodot chelino huggies hero-baby nutriben blevit blemil almiron nidina nativa
      naturnes smileat nenuco denenes mustela suavinex lupilu`,
    goods: `toallita`,
    hints: `infantil junior talla peque`,
  },
  pets: {
    heads: `pienso alpiste arena-aglomerante arena-absorbente arena-silice antiparasitario
      periquito hamster roedor`,
    brands: `whiskas friskies felix purina ultima brekkies affinity pedigree dentastix sheba
      catisfactions compy coshida`,
    goods: `arena`,
    hints: `esterilizado`,
  },
  other: {
    heads: `parking aparcamiento donacion donativo redondeo loteria tabaco cigarrillo recarga
      tarjeta-regalo envio servicio-domicilio fianza cupon descuento revista periodico libro
      juguete puzzle peluche cuaderno libreta boligrafo lapiz rotulador carpeta folio papeleria
      calcetin camiseta camisa pantalon pijama braga calzoncillo sujetador zapatilla zapato
      chancla paraguas ramo maceta sustrato orquidea gasolina gasoleo diesel butano cargador
      auricular globo`,
    hints: `flor planta regalo textil varios`,
  },
};
