import { SPANISH_STAPLES } from './spanish-staples';
import type { Equivalences } from './types';

export const SPANISH_EQUIVALENCES: Equivalences = {
  synonyms: `jamón cocido: jamón york, york, jamón dulce; dentífrico: pasta diente, pasta dental,
    crema dental, pasta dentífrica; alubia blanca: judía blanca; alubia cocida: judía cocida;
    loncha: loncheado; sin hueso: deshuesado; cuatro queso: 4 queso; tres delicias: 3 delicias;
    cuatro estaciones: 4 estaciones; cinco semilla: 5 semilla; cinco cereal: 5 cereal;
    ocho cereal: 8 cereal; tres chocolate: 3 chocolate; cocido: precocido; oliva suave:
    oliva 0.4; doble capa: 2 capa; fruto seco: fruta seca; bebida avena: leche avena;
    bebida soja: leche soja; bebida almendra: leche almendra; bebida arroz: leche arroz;
    aceituna rellena: oliva rellena; aceituna negra: oliva negra; aceituna verde: oliva verde;
    alubia pinta: judía pinta; alubia roja: judía roja; mermelada: confitura; limpiacristales:
    limpia cristal; friegasuelos: friega suelo; virgen_extra: virgen extra; cinco estrella:
    5 estrella; espiral: hélice; papel higiénico: papel WC; sin azúcar: 0% azúcar; pizza jamón:
    pizza york; pajarita: lazo; yogur líquido: yogur beber; isotérmico: térmico; cornflake:
    copo maíz; semilla calabaza: pipa calabaza; bajo sal: reducido sal; levadura química:
    impulsor; microondas: micro ondas; palomita: pop corn; multicereal: multi cereal; multiusos:
    multi uso; hot dog: hotdog; quitagrasas: desengrasante; bolsa congelación: bolsa congelar;
    gold: sungold; Figueres: Figueras; limpiador WC: gel WC; yogur desnatado: yogur 0%;
    bífidus desnatado: bífidus 0%; natural desnatado: natural 0%; cerveza sin alcohol:
    cerveza 0.0, cerveza 0.0%; quesito: queso porción; huevo campero: huevo pueblo, huevo corral;
    zero sin cafeína: zero zero`,

  alone: `pasta té: pastas; aceituna: olivas; aceituna: olives`,

  implied: `leche: UHT vaca; huevo pollo cerdo ternera pavo vacuno conejo cordero: fresco;
    cerveza cola Coca-Cola Pepsi Fanta Aquarius Nestea Mahou refresco tónica vino: lata botellín;
    mozzarella emmental gouda edam brie cheddar feta parmesano mascarpone Philadelphia: queso;
    Coca-Cola Fanta Pepsi cola Aquarius Kas: refresco; zero: azúcar;
    Mahou Cruzcampo Heineken Amstel Damm: cerveza; jamón chorizo salchichón fuet mermelada:
    extra; Asturiana Puleva Pascual: leche central lechera;
    Activia Actimel Danet Danacol Danonino Oikos Vitalinea: Danone yogur; KitKat Nescafé Nesquik:
    Nestlé; Nescafé Marcilla Bonka Saimaza: café; ColaCao Nesquik: cacao soluble;
    Nocilla Nutella: crema cacao; Bezoya Lanjarón Solán: agua mineral; Dodot: pañal;
    Colgate Sensodyne: dentífrico; Fairy Mistol: lavavajillas; Ariel Skip Wipp: detergente;
    Mimosín: suavizante; Lay's Ruffles Pringles: patata frita; Bimbo: pan molde; SOS Brillante:
    arroz; Tulipán: margarina; burger: meat; salmón merluza dorada lubina boquerón sepia calamar
    burger longaniza butifarra pizza: fresco;
    jamón chorizo salchichón mortadela salami bacon lacón chopped: loncha fina; serrano ibérico:
    curado; spaghetti macarrón tallarín fideo espiral hélice penne fusilli: pasta; chocolate:
    tableta extrafino; atún sardinilla anchoa berberecho caballa aceituna: lata; lomo:
    filete fileteado; Estrella_Galicia Estrella_Damm San_Miguel: cerveza lata botellín especial;
    Font_Vella Vichy_Catalán: agua mineral; Red_Bull Monster: bebida energética lata; havarti
    maasdam camembert gorgonzola gruyère provolone roquefort burrata ricotta: queso;
    Rioja Ribera Rueda verdejo albariño tinto: vino DO; La_Casera: gaseosa; Scottex: papel;
    Philadelphia: crema untar; bífidus: yogur; 70% 72% 74% 85% 90% 99%: negro cacao;
    cottage padano tetilla Mahón idiazábal cabrales Burgos: queso;
    feta padano parmesano manchego gorgonzola roquefort: DOP; chía lino sésamo: semilla;
    cornflake muesli granola: cereal; bicarbonato: sódico; curry cúrcuma comino pimentón:
    molido polvo; Aquarius Powerade: bebida isotónico; Nestea: té refresco;
    Sprite Schweppes Trina: refresco lata; Doritos Cheetos: aperitivo snack;
    Oreo Chiquilín Príncipe Dinosaurio Filipinos: galleta; Cacaolat: batido cacao; Avecrem:
    caldo pastilla; Ligeresa: salsa mayonesa; Hellmann's: mayonesa; Evax Ausonia: compresa;
    Tampax: tampón; Listerine: enjuague bucal; Duracell: pila alcalina; Albal: papel; Finish:
    lavavajillas; Kleenex: pañuelo; Dixan Norit: detergente; Aquabona Cabreiroá: agua mineral;
    Solán: cabra; Fallera Nomen: arroz; Carbonell Koipe Koipesol Coosur: aceite; Freixenet: cava;
    Trident: chicle; croqueta nugget varita empanadilla salteado menestra churro: congelado;
    ristretto lungo espresso: café; verdejo albariño godello: blanco; verdejo: Rueda;
    crianza Rioja Ribera tempranillo: tinto; limpiacristales: pistola;
    mermelada aceituna mayonesa pepinillo miel mostaza polvo: bote`,

  puffery: `artesano auténtico bolsa caja casero extra gigante gourmet gran grande maxi mediano
    natural normal pequeño premium primera refrigerado selecto superior tarro`,

  plantMilks: 'bebida: almendra arroz avellana avena coco espelta soja',

  stapleGroups: SPANISH_STAPLES,
};
