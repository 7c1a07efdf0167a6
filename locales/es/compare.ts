import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  hero: {
    label: 'Ahorro posible',
    aMonth: 'al mes',
    how: 'Si compras cada producto habitual donde es más barato.',
    nothing: 'Ya pagas los mejores precios que has visto.',
    leader: '{{store}} tiene el mejor precio en {{wins}} de {{compared}} productos',
  },
  missing: {
    title: 'Aún no hay nada que comparar',
    regulars:
      'Para comparar hacen falta precios de al menos 2 tiendas, de un producto que hayas comprado {{times}} veces o más. Sigue escaneando y aparecerán solos.',
    stores:
      'Para comparar hacen falta precios de al menos 2 tiendas. Escanea un ticket de otra tienda con alguno de tus productos habituales.',
    recent:
      'Para comparar hacen falta precios de al menos 2 tiendas en los últimos {{days}} días, y los tuyos son anteriores. Escanea tickets recientes.',
  },
  groups: {
    saving: {
      title: 'Dónde puedes ahorrar',
      hint: 'Precios de los últimos {{days}} días.',
    },
    best: {
      title: 'Ya al mejor precio',
      hint: 'De media no pagas más que en la tienda más barata.',
    },
    unlike: {
      title: 'No son equiparables',
      hint: 'Estos precios parecen de envases o unidades distintos, así que no se comparan.',
    },
    oneStore: {
      title: 'Vistos en una sola tienda',
      hint: 'Cómpralos en otra tienda para compararlos.',
    },
    noPrice: { title: 'Sin precio reciente', hint: 'No hay precios de los últimos {{days}} días.' },
  },
  bought_one: '1 compra',
  bought_other: '{{count}} compras',
  lastOn: 'la última, el {{day}}',
  lessAMonth: 'ahorro/mes',
  moreStores_one: 'y {{count}} tienda más',
  moreStores_other: 'y {{count}} tiendas más',
  pack: '{{size}} a {{price}}',
  offer: '{{price}} en oferta',
  notes: { cheapest: 'Más barato', sizeNeeded: 'Falta el tamaño', notCompared: 'Sin comparar' },
  basis: {
    kg: 'por\u00A0kg',
    l: 'por\u00A0litro',
    each: 'por\u00A0unidad',
    item: 'por\u00A0artículo',
  },
  per: { kg: '{{price}}/kg', l: '{{price}}/L', each: '{{price}}/ud', item: '{{price}}' },
  quantity: {
    kg: '{{amount}}\u00A0kg',
    l: '{{amount}}\u00A0L',
    each_one: '{{amount}} unidad',
    each_other: '{{amount}} unidades',
    item: '{{amount}}',
  },
  search: {
    label: 'Buscar productos',
    nothing: 'Ningún producto coincide.',
  },
  suggest: {
    title: '¿Mismo producto?',
    hint: 'Únelos para comparar sus precios',
    yes: 'Sí, unir',
    no: 'No, distintos',
    more: '{{count}} más',
  },
  product: {
    title: 'Producto',
    rename: 'Renombrar',
    name: 'Nombre',
    category: 'Categoría',
    spent: '{{amount}} gastados',
    latest: 'Últimos precios',
    comparedBy: {
      kg: 'Comparados por kg',
      l: 'Comparados por litro',
      each: 'Comparados por unidad',
      item: 'Comparados por artículo. Si los envases son distintos, añade su tamaño',
      nothing:
        'Para comparar hacen falta precios equivalentes de al menos 2 tiendas en los últimos {{days}} días',
    },
    save: 'Ahorra {{saving}} al mes en {{store}}',
    noSaving: 'Ya pagas el mejor precio',
    working:
      'De media pagas {{average}} y compras {{quantity}} al mes. En {{store}} cuesta {{price}}.',
    gone: {
      title: 'Producto no encontrado',
      hint: 'No está en ninguno de tus tickets. Vuelve atrás para elegir otro.',
    },
  },
  history: {
    title: 'Historial de precios',
    hint: 'Toca para ver el ticket, o mantén para ver el precio',
    chart: 'Gráfico de líneas: historial de precios, {{range}}. Las compras se detallan debajo',
    range: 'Del más bajo al más alto',
    steady: 'Sin cambios hasta ahora',
    leftOut_one: 'No se dibuja {{count}} precio: su tamaño no se conoce o va en otra unidad.',
    leftOut_other: 'No se dibujan {{count}} precios: su tamaño no se conoce o va en otra unidad.',
  },
  purchases: {
    title: 'Compras',
    hint: 'Toca una para abrir su ticket',
    none: 'Ahora mismo no está en ningún ticket guardado',
    refund: 'Devolución',
    reduced: 'Rebajado',
    offer: 'Oferta',
  },
  names: {
    title: 'Nombres en los tickets',
    hint: 'Lo que cuenta como este producto',
    separate: 'Separar',
    merged: 'Unido por ti',
    merge: 'Unir con otro producto',
    mergeHint:
      'Elige un producto que sea el mismo que «{{name}}». Puedes deshacerlo cuando quieras.',
  },
  size: {
    prompt: 'Añade el tamaño para comparar',
    at: 'Tamaño en {{store}}',
    forget: 'Quitar tamaño',
    title: 'Tamaño del envase',
    question: '¿Cuánto trae «{{name}}», a {{price}} en {{store}}? Basta con decirlo una vez.',
    amount: 'Cantidad',
    multipack: 'Si es un pack, indica el total.',
    unit: 'Unidad',
    units: { g: 'g', kg: 'kg', ml: 'ml', l: 'L', pt: 'pt', pcs: 'uds' },
  },
  done: {
    merged: 'Productos unidos',
    unmerged: 'Unión deshecha',
    keptApart: 'Se quedan como productos distintos',
    separated: '«{{name}}» ya es un producto aparte',
    recategorised: 'Categoría cambiada en todos sus tickets',
  },
};
