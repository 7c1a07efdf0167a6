/** Words of product names that point to no category. Knowing them keeps them from being guessed at. */
export const PLAIN_WORDS = {
  en: `action active acre after age almost alpine amazing amber ancient animal any aqua arctic
    aroma aromatic art artisan asian assortment authentic autumn away bad balance bare basic bay
    beach bear beat bed bee bell belt best better bird blast bliss bloom blush boat bonus boost
    born bounce boy brand break breeze brew bright buddy bumper bundle burst busy buy calm cap
    car case castle catch celebration centre chef chill choice circle city classics cloud club
    cluster coast collection combo compact control cook core cosy count country county cover cow
    craft crazy creation crystal cute cutter dad dash dawn day deal defence delicate delicious
    delight deluxe design dinky dot down dream duo dutch early earth east eat eco economy edge
    edition effect end england essence european every everyday exotic express fair fancy farm
    farmer fast favourite feast feel festive field fiery fill fire firm first fit five flex flexi
    flow foam fold formed france freshly friday friendly frost fun fusion garage general german
    girl glory glow good goodness grade great grow grown happy harvest head heart hearty heat
    heaven heritage hero highland hill hint hold holiday homemade homestyle honest house ideal
    indulgent inch individual intense island italy item jack japanese jersey joy junior just keep
    key kind kingsize korean label lake land layer layered less level lid limited line lite litre
    local lock loop lot love lovely made magic main make maker man many market master match maxi
    maximum mega mellow midi mighty mill mine minute mist moisture moment moon more morning
    mountain much multi mum naked naturally nature neutral nice noon normal north northern not
    now oak ocean off offer old once one only open orchard oriental our out outer over own pair
    palm park part paw peak pearl peel perfect pick picnic piece pink place play pleasure plus
    pocket point polish popping premium prep prepared price prime pro proper protect protection
    purpose queen rack ranch rapid real recipe recycled refresh refreshing repair reserve
    reusable right rise river rock room rough ruby run safe save saver scent select selected
    selection sensation serve service seven shape shine shop side signature silk silky silver
    simple simply six size sleep slim slimline snow solid south spanish spare sparkle special
    speciality splash split sport spot square stack start starter stay step store strength stripe
    sunday sunny sunrise sunset sunshine superior supreme surprise swedish swiss system take tall
    taste tasty team ten test texas the time tiny top total touch tough town travel tree trio
    true tube turkish two type ultimate under unscented use valley value variety velvety very
    village wall warm wave way week weekend weight well west wet wheel wide wing winter wise
    woman women wonder wood woodland work world year you young your yummy zest zip`,
  es: `abre abrefacil absorbente accion activo aire alegre alimentacion alta alto amigo ancho
    ancha anillo animal antiguo apto arco argentina aroma artesanal asturiano atlantico autentico
    azahar bajo baja barato base basic basico basica belga bello bicolor bien bio blue boca
    bosque brillo brisa buen bueno buena calibre caliente campo campesino cantabrico cara caribe
    casa caserio castilla centro cesto chef chico cien cinco citrico clase clasica combinado
    comer comida comodo compacto completo concha cordoba corona cosecha costa cuadrado cuidado
    cultivo decena delgado delicado deluxe denominacion diario diet dieta diez directo don dona
    dorado dos duo duplo edicion efecto elaborado espana espanol espanola esencial estacion
    estandar exotico express exterior facil familia fantasia fiesta figura fino firme flexible
    floral fondo fresh frescor frio fria fuego fuente fuerza fusion gallego gallega gama gramo
    gran granjero green gusto happy hecho ideal iberia individual ingles interior invierno isla
    jardin joven jumbo junto lento libre ligera linea liso lisa listo lista litro lote luna luz
    madera madre maestro magico manana marca mas maxi maximo mayor media medio mediterraneo
    mediterranea mega mejor menos metal micro mil mitad mix moda monte montana muy multi mundo
    nature naturaleza navarra navidad neutro neutra nieve nino nina nordico norte nuestra
    nutritivo oceano ocho origen oro pack par pasion perla peso pino pirineo playa plata plus
    poco porcion practico precio primavera primero producto profesional proteccion punta rapido
    real receta recien regular reina reparador resistente rey rico rica rio rubio rubia sabroso
    salud salvaje san sano santa santo seis selecto selecta sierra siete simple sol solo sobre
    sport suelto super superior supremo suprema sur tamano tapa tierra todo top total tradicion
    transparente tres triple ultimo unico universal uno uso valle valor variedad verano vida
    vieja vital vivo viva zona llarg gros grossa casolans bon bona nostra nostre`,
};
