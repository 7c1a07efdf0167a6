import type { RareWords } from './types';

export const SPANISH_RARE: RareWords = {
  things: `abanico abrillantador acedía achicoria aderezo agave aguardiente ajoblanco alfajor
    alfalfa altramuz anguila angula apósito arepa arreglo ave babilla bacaladilla bagel bálsamo
    banderilla bechamel berza besugo bicarbonato bígaro bimi bocata bogavante borraja brandy
    bratwurst breva brioche brownie bulgur buñuelo burrata burrito cabecero cabracho cabrales
    cachopo cadera calçot camembert canutillo cara caracola carbón carcasa cardamomo cardo cayena
    cebollita centollo cera cerilla chalota chicharrón chimichurri chip chocolatina chopito
    chucrut chuletilla cigala clavo cochinillo cococha colágeno colín colorante colutorio coñac
    condimento congrio conserva consomé copa coquina cornflake corvina costillar cottage crouton
    cubo cuchilla cucurucho desatascador desinfectante edamame edulcorante embutido encurtido
    entraña escalivada escama escobilla espaldilla especia espina espinazo estragón fajita
    falafel fartón fécula filtro flamenquín florete focaccia foie frijol fritada galera gamuza
    gasa gofio goma gominola gorgonzola gragea grelo grosella gruyère guayaba gusanito gyoza
    havarti hortaliza hueva idiazábal impulsor judión jurel kale kebab lagarto lechazo legumbre
    lichi limonada lomito maasdam madre magnesio magret manteca mantecado maquinilla mazapán
    melva mero mijo mistela mojama mojito mojo molleja mopa morro muffin nécora nido ñora nube
    oblea oreja orejón orujo pacharán palillo palmito palo palometa panela panettone panko papada
    pargo parrillada pata pelo pepito pepperoni percebe perdiz pez picantón picatoste picota
    pienso piparra piruleta pita pitahaya placa platerina polo polvorón portobello potaje
    preservativo protegeslip provolone puchero puntilla quark quesada quiche ragout ramen
    recogedor regaliz regalo rejo ricotta rigatoni riñón rollito romanesco romesco roquefort
    rosca rosquilleta sacarina salmonete salpicón salvado seitán sémola shiitake skyr smoothie
    snack sofrito stevia stick sushi tabla tabulé tagliatelle tahini tartaleta tequila tilapia
    tinte tintorera tirabeque tiramisú tirita torrezno torrija trenza uña valeriana varita viruta
    vodka whisky wrap yakisoba yakitori yema yuca zamburiña`,

  qualifiers: `acolchado afeitar agrio albariño alcalino alto americano angus anticaída
    antideslizante antigrasa arábica arbequina argentino aromatizado ast asturiano beber belga
    bellota bicolor blanqueador cabernet campesino candeal cantalupo capilar caribe catalán
    cazuela chardonnay clarete Colombia continuación cordobés corral crecimiento criado
    depilatorio desechable desgrasado destilado dietético durum escarchado esterilizado estofado
    exótico finísimo fitness frizzante garnacha garrapiñado germinado godello guisado halal
    hawaiano hidratante hilado hojaldrado hojiblanca inflado inglés íntimo ipa isotérmico japonés
    juliana junior kamut Kentucky labial lácteo lager lambrusco lungo macho madrileño Mahón
    manchego Marsella mediterráneo mencía merengado merlot mex micelar microfibra mondado montado
    morrón moruno moscado moscatel multifruta neutro noisette nutritivo oleico oloroso orza
    oxigenado pasteurizado pedrosillano picual pilsen portugués prefrito protector químico radler
    rayado regular reparador repostería Ribera Rioja riojano ristretto roncal rubio Rueda ruso
    Sajonia salvaje semidulce semiduro solar syrah tamizado tandoori tempranillo tetilla tex
    texmex texturizado thai torrefacto tritordeum vainillado vaporizado verdejo Viena villeroy
    vizcaíno zip`,
};
