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
export const CATALAN: Table = `aceite: oli; acelga: bleda; agua: aigua; aguacate: alvocat; ajo:
  all; ahumado: fumat, fumada; albahaca: alfàbrega; albaricoque: albercoc; albóndiga:
  mandonguilla; alcachofa: carxofa; alcaparra: tàpera; alioli: allioli; alita: aleta; almeja:
  cloïssa; almendra: ametlla; aluminio: alumini; amarillo: groc, groga; anacardo: anacard;
  anchoa: anxova; apio: api; arándano: nabiu; arena: sorra; arroz: arròs; asado: rostit, rostida,
  escalivat; atún: tonyina; avena: civada; azúcar: sucre; azucarado: ensucrat; azul: blau, blava;
  bacalao: bacallà; bacon: bacó; bandeja: safata; baño: bany; barrita: barreta; basura:
  escombraries, brossa, deixalles; batido: batut; bayeta: baieta; bebé: nadó; bebida: beguda;
  berberecho: escopinya; berenjena: albergínia; blanco: blanc; bocadillo: entrepà; bolsa: bossa;
  bombón: bombó; boniato: moniato; bonito: bonítol; boquerón: seitó; bote: pot; botella: ampolla;
  brócoli: bròquil; brote: brot; butifarra: botifarra; caballa: verat, cavalla; cacahuete:
  cacauet; cacao: cacau; caja: caixa, capsa; calabacín: carbassó, carabassó; calabaza: carbassa,
  carabassa; calcio: calci; caldo: brou; campero: camperol, camperola; canario: canari, Canàries;
  canela: canyella; canelón: caneló; canónigo: canonge; caramelo: caramel; carne: carn; casero:
  casolà, casolana; cebolla: ceba; cerdo: porc; cereza: cirera; cerveza: cervesa; champiñón:
  xampinyó; champú: xampú; chapata: xapata; cherry: xerri, cirerol; chicle: xiclet; chocolate:
  xocolata, xoco, xoc; chorizo: xoriço; chuleta: llonza; ciruela: pruna; claro: clar; cocido:
  cuit, cuita; cocina: cuina; cocinar: cuinar; cogollo: cabdell; conejo: conill; congelado:
  congelat; contramuslo: contracuixa; copo: floc; corazón: cor; cordero: xai, anyell; corteza:
  crosta; costilla: costella; crudo: cru, crua; curado: curat; dátil: dàtil; dentífrico:
  dentifrici; descafeinado: descafeïnat; desnatado: desnatat; desodorante: desodorant;
  detergente: detergent; diente: dent; dorada: orada; ducha: dutxa; dulce: dolç, dolça;
  ecológico: ecològic; ensalada: amanida; entero: sencer, sencera; espárrago: espàrrec; espinaca:
  espinac; estropajo: fregall; fideo: fideu; filete: filet; fino: fi; flan: flam; frambuesa:
  gerd; fresa: maduixa, maduixot; fresco: fresc; friegasuelos: fregaterres; frito: fregit,
  fregida; fruta: fruita; fruto: fruit; galleta: galeta; garbanzo: cigró; gazpacho: gaspatxo;
  girasol: gira-sol; granada: magrana; grande: grans, gros, grossa; grano: gra; griego: grec;
  guante: guant; guisante: pèsol; haba: fava; harina: farina; helado: gelat; hielo: glaçó;
  higiénico: higiènic; higo: figa; hogar: llar; hoja: fulla; horno: forn; hueso: os, pinyol;
  huevo: ou; ibérico: ibèric; infusión: infusió; italiano: italià; jabón: sabó; jamón: pernil;
  jamoncito: pernilet; jengibre: gingebre; judía: mongeta; laminado: laminat; langostino:
  llagostí; largo: llarg, llarga; lasaña: lasanya; lata: llauna; lavavajillas: rentavaixelles,
  rentaplats; leche: llet; lechuga: enciam; lejía: lleixiu; lenteja: llentia, llentilla; limón:
  llimona; limpiador: netejador; limpieza: neteja; líquido: líquid; lomo: llom; loncha: llenca,
  tall, llesca; longaniza: llonganissa; lubina: llobarro; macarrón: macarró; magdalena: madalena;
  maíz: blat de moro, blat moro, moresc; mano: mà; manojo: manat; mantequilla: mantega; manzana:
  poma; manzanilla: camamilla; mayonesa: maionesa; mediano: mitjà, mitjana; mejillón: musclo;
  melocotón: préssec; melón: meló; membrillo: codonyat; merluza: lluç; mermelada: melmelada;
  mesa: taula; mezcla: barreja, mescla; miel: mel; mixto: mixt; molde: motlle, motllo; molido:
  mòlt, mòlta; montar: muntar; mostaza: mostassa; muslo: cuixa; nabo: nap; naranja: taronja;
  negro: negre; nuez: nou; oveja: ovella; paleta: espatlla; pan: pa, pans; panceta: cansalada;
  panecillo: panet; pañal: bolquer; pañuelo: mocador; papel: paper; pasa: pansa; pavo:
  gall dindi, dindi, indiot; pechuga: pit; pelado: pelat; pepinillo: cogombret; pepino: cogombre;
  pequeño: petit, petita; perejil: julivert; perro: gos; gato: gat; pescado: peix; picante:
  picant; pieza: peça; pimienta: pebre; pimiento: pebrot; piña: pinya; piñón: pinyó; pistacho:
  festuc; plástico: plàstic; plátano: plàtan; pollo: pollastre; pomelo: aranja; pueblo: pagès;
  puerro: porro; pulpo: pop; queso: formatge; rábano: rave; rallado: ratllat, ratllada; rama:
  branca; rebozado: arrebossat, arrebossada; reciclado: reciclat; redondo: rodó, rodona; relleno:
  farcit, farcida; requesón: mató; rojo: vermell, vermella, roig; rollo: rotlle, rotllo; rosado:
  rosat; salado: salat; salchicha: salsitxa; salmón: salmó; sandía: síndria; seco: sec;
  semicurado: semicurat; semilla: llavor; sepia: sípia; serrano: serrà; servilleta: tovalló;
  seta: bolet; sin: sense; suave: suau; suavizante: suavitzant; suelo: terra; surtido: assortit;
  tarta: pastís; ternera: vedella; tierno: tendre, tendra; toallita: tovalloleta; tomate:
  tomàquet, tomaca, tomata; tortilla: truita; tostado: torrat, torrada; triturado: triturat;
  trigo: blat; troceado: trossejat, trossejada; unidad: unitat; uva: raïm; vacuno: boví; verde:
  verd, verda; vino: vi; virgen: verge; zanahoria: pastanaga, safanòria; zumo: suc`;
