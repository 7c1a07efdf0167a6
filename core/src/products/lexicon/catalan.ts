import type { Table } from './types';

const PLURAL_ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/ca$/, 'ques'],
  [/ga$/, 'gues'],
  [/ja$/, 'ges'],
  [/ça$/, 'ces'],
  [/a$/, 'es'],
  [/ó$/, 'ons'],
  [/í$/, 'ins'],
  [/à$/, 'ans'],
  [/([sç]|sc|ix)$/, '$1os'],
];

export function catalanPlural(word: string): string {
  const ending = PLURAL_ENDINGS.find(([pattern]) => pattern.test(word));
  return ending ? word.replace(...ending) : `${word}s`;
}

/** `Spanish: Catalan, Catalan`. One chain prints in either language, by the branch. */
export const CATALAN: Table = `aceite: oli; acelga: bleda; adobado: adobat; agua: aigua;
  aguacate: alvocat; aguja: coll; ahumado: fumat, fumada; ajo: all; albahaca: alfàbrega;
  albaricoque: albercoc; albóndiga: mandonguilla; alcachofa: carxofa; alcaparra: tàpera; algodón:
  cotó; alioli: allioli; alita: aleta; almeja: cloïssa; almendra: ametlla; almíbar: almívar;
  alubia: fesol; aluminio: alumini; amarillo: groc, groga; amoniaco: amoníac; anacardo: anacard;
  anchoa: anxova; anilla: anella; apio: api; arándano: nabiu; arena: sorra; arroz: arròs; asado:
  rostit, rostida, escalivat; atún: tonyina; avena: civada; azafrán: safrà; azúcar: sucre;
  azucarado: ensucrat; azul: blau, blava; bacalao: bacallà; bacon: bacó; bandeja: safata; baño:
  bany; barrita: barreta; bastoncillo: bastonet; basura: escombraries, brossa, deixalles; batido:
  batut; bayeta: baieta; bebé: nadó; bebida: beguda; berberecho: escopinya; berenjena:
  albergínia; bizcocho: pa de pessic; blanco: blanc; bocadillo: entrepà; bolsa: bossa; bombón:
  bombó; boniato: moniato; bonito: bonítol; boquerón: seitó; bote: pot; botella: ampolla;
  brioche: brioix; brócoli: bròquil; brote: brot; buñuelo: bunyol; butifarra: botifarra; caballa:
  verat, cavalla; cacahuete: cacauet; cacao: cacau; caja: caixa, capsa; calabacín: carbassó,
  carabassó; calabaza: carbassa, carabassa; calcio: calci; caldo: brou; campero: camperol,
  camperola; canario: canari, Canàries; canela: canyella; canelón: caneló; cangrejo: cranc;
  canónigo: canonge; caramelo: caramel; carne: carn; carrillada: galta; casero: casolà, casolana;
  castaña: castanya; cebolla: ceba; centeno: sègol; cepillo: raspall; cerdo: porc; cereza:
  cirera; cerveza: cervesa; champiñón: xampinyó; champú: xampú; chapata: xapata; cherry: xerri,
  cirerol; chicle: xiclet; chirimoya: xirimoia; chirivía: xirivia; chocolate: xocolata, xoco,
  xoc; chorizo: xoriço; chuleta: llonza; churrasco: xurrasco; ciruela: pruna; claro: clar;
  clásico: clàssic; cocido: cuit, cuita; cocina: cuina; cocinar: cuinar; codorniz: guatlla;
  cogollo: cabdell; comino: comí; concentrado: concentrat; conejo: conill; congelado: congelat;
  contramuslo: contracuixa; copo: floc; corazón: cor; cordero: xai, anyell; cortado: tallat,
  tallada; corteza: crosta; costilla: costella; crudo: cru, crua; cuajada: quallada; cuarto:
  quart; cuatro: quatre; curado: curat; dado: dau; dátil: dàtil; dentífrico: dentifrici;
  descafeinado: descafeïnat; deshuesado: desossat, desossada; desnatado: desnatat; desodorante:
  desodorant; detergente: detergent; diente: dent; dorada: orada; ducha: dutxa; dulce: dolç,
  dolça; ecológico: ecològic; embuchado: embotit; empanado: empanat; energético: energètic;
  ensalada: amanida, amanir; ensaladilla: amanida russa; entero: sencer, sencera; escabeche:
  escabetx; escoba: escombra; espárrago: espàrrec; espinaca: espinac; estropajo: fregall;
  exprimido: espremut; fideo: fideu; filete: filet; fileteado: filetejat, filetejada; fino: fi;
  flan: flam; frambuesa: gerd; freír: fregir; fresa: maduixa, maduixot; fresco: fresc;
  friegasuelos: fregaterres; frito: fregit, fregida; fruta: fruita; fruto: fruit; fuerte: fort;
  fuerza: força; fundido: fos; galleta: galeta; garbanzo: cigró; gaseosa: gasosa; gato: gat;
  gazpacho: gaspatxo; girasol: gira-sol; granada: magrana; grande: grans, gros, grossa; grano:
  gra; griego: grec; guante: guant; guisante: pèsol; haba: fava; harina: farina; helado: gelat;
  hielo: glaçó; hierba: herba; hígado: fetge; higiénico: higiènic; higo: figa; hinojo: fonoll;
  hogar: llar; hoja: fulla; hojaldre: pasta de full; horchata: orxata; horno: forn; hueso: os,
  pinyol; huevo: ou; húmedo: humit, humida; ibérico: ibèric; infusión: infusió; intenso: intens;
  italiano: italià; jabón: sabó; jamón: pernil; jamoncito: pernilet; jengibre: gingebre; judía:
  mongeta; laminado: laminat; langostino: llagostí; largo: llarg, llarga; lasaña: lasanya; lata:
  llauna; laurel: llorer; lavado: rentat, rentada; lavavajillas: rentavaixelles, rentaplats;
  leche: llet; lechuga: enciam; lejía: lleixiu; lenguado: llenguado; lenteja: llentia, llentilla;
  levadura: llevat; ligero: lleuger, lleugera; limón: llimona; limpiacristales: netejavidres;
  limpiador: netejador; limpieza: neteja; limpio: net; líquido: líquid; liso: llis, llisa; lomo:
  llom; loncha: llenca, tall, llesca; longaniza: llonganissa; lubina: llobarro; macarrón:
  macarró; maduro: madur; magdalena: madalena; maíz: blat de moro, blat moro, moresc; mano: mà;
  manojo: manat; mantequilla: mantega; manzana: poma; manzanilla: camamilla; marinado: marinat;
  marisco: marisc; masa: massa; mayonesa: maionesa; mediano: mitjà, mitjana; medio: mig, mitja;
  mejillón: musclo; melocotón: préssec; melón: meló; membrillo: codonyat; menestra: minestra;
  merluza: lluç; mermelada: melmelada; mesa: taula; mezcla: barreja, mescla; miel: mel; miga:
  esqueixat; mixto: mixt; molde: motlle, motllo; molido: mòlt, mòlta; montar: muntar; morado:
  morat; moreno: morè; mortadela: mortadella; mostaza: mostassa; muslo: cuixa; nabo: nap;
  naranja: taronja; negro: negre; níspero: nespra; noche: nit; nuevo: nova; nuez: nou; ondulado:
  ondulat; orégano: orenga; oveja: ovella; paleta: espatlla; palito: palet; palomita: crispeta;
  pan: pa, pans; pañal: bolquer; panceta: cansalada; panecillo: panet; pañuelo: mocador; papel:
  paper; partido: partit; pasa: pansa; pato: ànec; pavo: gall dindi, dindi, indiot, gall d indi;
  pechuga: pit; pelado: pelat; pepinillo: cogombret; pepino: cogombre; pequeño: petit, petita;
  perejil: julivert; perfumado: perfumat; perro: gos; pescado: peix; picado: picat; picante:
  picant; pieza: peça; pimienta: pebre; pimiento: pebrot; piña: pinya; piñón: pinyó; pistacho:
  festuc; plástico: plàstic; plátano: plàtan; pluma: ploma; poleo: poniol; pollo: pollastre;
  polvo: pols; pomelo: aranja; pueblo: pagès; puerro: porro; pulpo: pop; quesito: formatget;
  queso: formatge; rábano: rave; rallado: ratllat, ratllada; rama: branca; rape: rap; rebozado:
  arrebossat, arrebossada; reciclado: reciclat; redondo: rodó, rodona; refresco: refresc;
  refrigerado: refrigerat; relleno: farcit, farcida; remolacha: remolatxa; requesón: mató;
  rizado: arrissat, arrissada; rodaja: rodanxa; rojo: vermell, vermella, roig; rollo: rotlle,
  rotllo; romero: romaní; ropa: roba; rosado: rosat; rúcula: ruca; rústico: rústic; salado:
  salat; salchicha: salsitxa; salmón: salmó; salvado: segó; sandía: síndria; seco: sec;
  semicurado: semicurat; semilla: llavor; sepia: sípia; serrano: serrà; servilleta: tovalló;
  seta: bolet; sin: sense; sobrasada: sobrassada; sofrito: sofregit; suave: suau; suavizante:
  suavitzant; suelo: terra; surtido: assortit; tallarín: tallarina; tarta: pastís; ternera:
  vedella; tierno: tendre, tendra; toallita: tovalloleta; tomate: tomàquet, tomaca, tomata;
  tomillo: farigola; tortilla: truita; tortita: coqueta; tostado: torrat, torrada; trigo: blat;
  triturado: triturat; troceado: trossejat, trossejada; trozo: tros; turrón: torró; unidad:
  unitat; uva: raïm; vacuno: boví; variado: variat; vaso: got; vela: espelma; verde: verd, verda;
  viejo: vell; vino: vi; virgen: verge; zanahoria: pastanaga, safanòria; zumo: suc; agridulce:
  agredolç; amargo: amarg; aperitivo: aperitiu; artesano: artesà; bicarbonato: bicarbonat;
  boloñesa: bolonyesa; braseado: brasejat; cabello: cabell; cebolleta: cebeta; cebollino:
  cibulet; chipirón: calamarsó; codillo: garró; condensado: condensat; corto: curt, curta;
  cremoso: cremós; crujiente: cruixent; eneldo: anet; espuma: escuma; grasa: greix; grueso:
  gruixut, gruixuda; guindilla: bitxo; hidratante: hidratant; isotónico: isotònic; lazo: llaç;
  lino: lli; madre: mare; magro: magre; manteca: llard; morcilla: botifarró; pimentón:
  pebre vermell; rabanito: ravenet; rodaballo: turbot; sésamo: sèsam; sorbete: sorbet; trucha:
  truita de riu; vegano: vegà; yodado: iodat, iodada; selección: selecció`;
