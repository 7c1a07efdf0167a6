import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  openUnread: 'Notificaciones, {{count}} sin leer',
  unread: 'Sin leer',
  markAllRead: 'Marcar todas como leídas',
  today: 'Hoy',
  yesterday: 'Ayer',
  empty: {
    title: 'Aún no hay novedades',
    hint: 'Aquí verás consejos de ahorro, recordatorios de racha y tickets que estaban en cola.',
    off: 'Las notificaciones están desactivadas. Actívalas para recibir consejos y recordatorios.',
    settings: 'Ir a Ajustes',
  },
  saving: {
    topic: 'Consejos de ahorro',
    hint: 'Máximo uno al día',
    title: '{{product}} cuesta menos en {{store}}',
    body: 'Comprando allí podrías ahorrar {{saving}} al mes.',
  },
  streak: {
    topic: 'Recordatorio de racha',
    hint: 'A las {{time}} si ese día no hay ticket',
    title: 'Mantén tu racha',
    body: 'Con un ticket guardado hoy son {{next}} días seguidos.',
    freshTitle: '¿Has hecho la compra hoy?',
    freshBody: 'Cada día que guardas un ticket cuenta para tu racha.',
  },
  scanReady: {
    topic: 'Ticket listo',
    hint: 'Al leerse un ticket en cola',
    title: 'Tu ticket está listo',
    storeTitle: 'Tu ticket de {{store}} está listo',
    body: 'Revisa sus líneas y guárdalo.',
  },
  allow: 'Permitir notificaciones',
  permission: {
    denied: 'Permiso de notificaciones denegado',
    deniedOnPhone: 'Para activarlas, permite las de Capazo en los ajustes del teléfono.',
    deniedInBrowser:
      'Tu navegador las ha bloqueado. Para activarlas, permítelas en sus ajustes para este sitio.',
    meanwhile: 'Mientras tanto las verás en la campana de Inicio.',
    openSettings: 'Abrir ajustes del sistema',
    undetermined: 'Este dispositivo necesita tu permiso para mostrarlas fuera de la app.',
    ask: 'Dar permiso',
    unavailable: 'Aquí no pueden mostrarse fuera de la app. Las verás en la campana de Inicio.',
  },
};
