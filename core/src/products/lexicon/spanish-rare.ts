import type { RareWords } from './types';

export const SPANISH_RARE: RareWords = {
  things: `abrillantador achicoria aderezo agave ajoblanco altramuz anguila apósito ave babilla
    bacaladilla bagel bálsamo banderilla bechamel berza besugo bicarbonato bimi bogavante borraja
    brandy bratwurst breva brioche brownie bulgur buñuelo burrata burrito cabecero cabrales
    cachopo cadera calçot camembert cara caracola carbón carcasa cardo cayena cera cerilla
    chalota chicharrón chocolatina chucrut cigala cochinillo colágeno colín colorante colutorio
    congrio consomé corvina costillar cubo cuchilla cucurucho desatascador desinfectante edamame
    edulcorante embutido escalivada escama escobilla especia espina estragón fajita falafel
    filtro florete focaccia foie gamuza gasa gominola gorgonzola grelo grosella gruyère gusanito
    gyoza havarti hortaliza idiazábal jurel kale kebab lechazo legumbre limonada maasdam madre
    magnesio manteca mantecado maquinilla mazapán melva mero mijo mojama mojito molleja mopa
    muffin oblea oreja orejón orujo pacharán palillo palmito palo panela panettone panko pata
    pelo pez picatoste pienso pita polvorón portobello potaje preservativo protegeslip provolone
    quark quiche ramen recogedor regaliz regalo ricotta rigatoni rollito romanesco romesco
    roquefort rosquilleta sacarina salmonete salpicón salvado seitán sémola shiitake skyr
    smoothie snack sofrito stevia tabulé tagliatelle tequila tinte tiramisú tirita torrezno
    torrija trenza uña varita vodka whisky wrap yema yuca zamburiña`,

  qualifiers: `afeitar albariño alto americano angus anticaída antigrasa arábica argentino
    aromatizado belga bellota bicolor blanqueador campesino cantalupo capilar caribe catalán
    cazuela Colombia corral criado depilatorio desechable desgrasado destilado dietético
    escarchado esterilizado estofado exótico garrapiñado germinado guisado halal hidratante
    hilado hojaldrado inflado inglés íntimo isotérmico japonés juliana junior labial lácteo macho
    madrileño manchego Marsella mediterráneo merengado micelar microfibra moruno moscado moscatel
    multifruta neutro nutritivo oleico oxigenado pedrosillano prefrito protector radler regular
    reparador repostería Ribera Rioja ristretto Rueda ruso Sajonia salvaje semidulce solar
    tamizado tempranillo texturizado torrefacto vainillado vaporizado verdejo Viena`,
};
