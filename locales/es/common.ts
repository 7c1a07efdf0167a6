import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Atrás',
  cancel: 'Cancelar',
  choose: 'Elegir',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  edit: 'Editar',
  loading: 'Cargando',
  retry: 'Reintentar',
  save: 'Guardar',
  undo: 'Deshacer',
  showMore: 'Ver {{count}} más',
  showFewer: 'Ver menos',
  showTyping: 'Mostrar lo escrito',
  hideTyping: 'Ocultar lo escrito',
  unknownStore: 'Tienda desconocida',
  groceries: 'Supermercado',
  otherSpending: 'Otros gastos',
  scanReceipt: 'Escanear ticket',
  tabs: {
    Home: 'Inicio',
    History: 'Historial',
    Scan: 'Escanear',
    Analytics: 'Análisis',
    Compare: 'Comparar',
  },
  crash: {
    title: 'Algo ha fallado',
    hint: 'Tus tickets están a salvo. Vuelve a intentarlo para seguir donde estabas.',
  },
};
