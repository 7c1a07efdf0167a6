/**
 * What the rows that are not products say, in any shop. A `*` stands for any other words, and the
 * longest match decides. Numbers, case, accents, punctuation and spaces are ignored.
 */
export const WORDING = {
  /** What is owed, in words that can mean nothing else. */
  due: `*total to pay*, *balance due*, *balance to pay*, amount due*, *amount to pay*, total due*,
    to pay, purchase total, grand total*, total payable*, amount payable, order total, bill total,
    *total a pagar*, a pagar, *a pagar, ordaintzekoa*, importe a pagar, *importe a abonar*,
    *total a cobrar*, a cobrar, importe total, import total, total compra*, total iva incl*,
    total con iva, total amb iva, total impuestos incl*, total imp incl*, total ticket,
    total tiquet, totale complessivo*, *reste a payer, *net a payer, *total a payer, a payer,
    total ttc, tot ttc, montant ttc, montant reel, montant du, zu zahlen*, gesamtbetrag,
    te betalen, att betala`,
  total: `total*, *total, *total incl*, *total incl gst, *total inc vat, *total incl vat,
    items total, total amount, total importe, total venta*, tot, tl, *bal, balance, summe*,
    gesamt*, totaal*, totale*, guztira*, montant, sum varer, celkem*, i alt`,
  subtotal: `subtotal*, *sub total, items sub total, totals, total sold, *items total sold,
    pre savings total, *balance before*, *total before*, net total, total net, total excl*, goods,
    total factura, total sin desc*, total sense desc*, subtotal compra sin descuento,
    total sin iva, total bruto, total pvp, suma, sous total*, total ht, zwischensumme, subtotaal`,
  /** The sum of savings that are usually listed too. With no amount, the heading of that list. */
  savings: `*total saving*, savings, promotions, *you saved*, *you have saved*, *your savings*,
    *total discount*, discounts, multibuy savings, offers, total promo*, total dto*, total desc*,
    desc total*, *total ahorr*, ahorro total*, *has ahorrado*, *total ventajas*, total ofertas*,
    total estalvi*, descuentos, descomptes, ofertas, ofertes*, promociones, promocions,
    total remise*, total poupanca*, uw voordeel`,
  /** A saving on one or a few products. */
  discount: `*saving*, save, *discount*, disc, *offer*, *promotion*, *promo*, *multibuy*,
    *meal deal*, *mix & match*, buy any*, *off, off*, *price cut*, *member price*,
    *clubcard price*, *dto*, desc, dcto*, *descuento*, *descompte*, *oferta*, *promocio*,
    *promocion*, bonificacion*, *rebaja*, *cupon*, 2a unidad*, 2a ud*, sconto*, *rabatt*,
    *nachlass*, preisvorteil*, *remise*, *reduction immediate*, *korting*, *desconto*, poupanca*`,
  /** A saving on the whole basket. */
  basket: `*staff disc*, *colleague disc*, *partner discount*, *employee disc*, *student disc*,
    *descuento empleado*, *dto empleado*, dto cheque*, dto vale*, vale descuento*, bon immediat*`,
  /** Money given back for goods or empties. */
  refund: `*refund*, return*, returned*, abono*, devolucion envase*, retorno envase*, *leergut*,
    leerg*, pfandruckgabe*`,
  /** Added to the bill, unless it is only suggested. */
  charge: `*service charge*, service, *optional service*, *discretionary*, *gratuity*,
    *prescription*, tip, svc*, rounding*, *propina*, servicio, redondeo, arrodoniment`,
  /** Included in the prices in Europe, and often added to them elsewhere. */
  tax: `vat*, *vat, tax*, *tax, *gst*, hst*, pst*, qst*, *tps, *tvq, total tax*, tax total,
    total vat, vat total, *iva*, total iva, igic*, impuesto*, total impuestos, cuota*,
    total cuota*, *mwst*, *tva*, *btw*, ptu*, vat included, iva incluido, iva inclos`,
  taxTable: `*vat summary*, *tax summary*, *group summary*, vat rate*, rate net*, net, net amount,
    total includes*, base, bases, bases tipo*, *base imp*, total base*, *base cuota*, base iva*,
    *base quota*, *tipo base*, tipo iva*, desglose*, desglossament*, di cui iva, *netto*, umsatz,
    sprzedaz opod*, suma ptu`,
  tender: `cash, cashless, cash tend*, cash paid, cash payment, card, card sale*, card payment*,
    card tend*, tender*, *tendered*, paid*, amount, amount paid, total paid, payment*,
    total payment*, visa*, *visa, *visa debit*, *mastercard*, maestro, amex*, american express*,
    debit*, credit*, contactless*, eft*, apple pay*, google pay*, gift card, voucher, coupon, sale,
    gift voucher, evoucher, healthy start*, *redemption, cheque, cheque regalo, vale, vales, bizum,
    tarjeta*, targeta*, txartela*, tarj*, *efectivo*, *efectiu*, entrega*, *entregado*,
    total entregado*, entregat, lliurat, contado, metalico, pagado*, total pagado, total tarjeta,
    pago*, pagament*, forma de pago*, venta, importe, import, imp, importe moneda, bar, geg*,
    gegeben*, *kartenzahlung*, ec karte, girocard, cb*, carte bancaire*, especes, pagamento*,
    dankort, hotovost, kontant, contanti, importo pagato, pinnen`,
  change: `change, cg, change due, your change, cash back, cambio*, su cambio, canvi*, devolucion,
    devolucio, a devolver, ruckgeld*, zuruck*, rendu*, resto, wisselgeld, troco`,
  count: `items, item, *items sold*, *sold items*, *number of items*, no of items, item count,
    total item, total items*, total qty*, total art, articulos, articles, *total articulos*,
    *total de articulos*, *total art vendidos*, num articulos, numero de articulos`,
  /** Never a line, whatever figure it holds. */
  note: `think cashier*, *cashier confirmed*, think, challenge, age check*, age verif*,
    manual weight*, *points*, *qualifying spend*, *missed out*, regular price*, normal price*, rrp,
    tare*, tel, telephone*, tlf*, telf*, telefon*, fax, cif, nif, vat no*, vat number*, vat reg*,
    time, hora, horario*, *acumula*, saldo*, *puntos*, entrada salida, entrada sortida,
    precio anterior*, antes`,
  /** Says that a neighbouring product bears a clearance sticker. */
  reduced: `reduced price, reduced item, price reduction, reduced, reduced to clear`,
  formerPrice: `original price*, was, was save*, was now*, reduced to clear was*, precio original`,
  void: `*item cancelled*, *item is cancelled*, cancelled item*, cancelled, void, item void*,
    voided item*, line void, error correct*, anulacion*, anulado, anullacio*, linea anulada,
    storno`,
  /** The headings over the products. */
  columns: `*description*, qty*, qty item*, *price total, *price amount, *precio total, *pvp total,
    item price*, item qty*, your items, *descripcio*, articulo, cant articulo*, *kg articulo*,
    uds articulo*, articulo cant*, articulo importe, article quant*, concepto*, *cantidad precio*,
    *precio importe, *pvp importe, *preu import, productos vendidos*, products sold*, descrizione*,
    omschrijving*, designation*`,
  department: `pescado, peix, pescaderia, peixateria, carniceria, carnisseria, charcuteria,
    fruteria, panaderia, frescos, alimentacion, bebidas, congelados, drogueria, perfumeria, bazar,
    grocery, produce, chilled, frozen, bakery, dairy, household, drink, drinks, beverages, food,
    food total, drinks total, total food, total drinks, wet, dry, wet sales, dry sales, comida`,
};

export type Role = keyof typeof WORDING;
export type Wording = Partial<Record<Role, string>>;
