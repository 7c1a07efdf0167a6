import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offline: 'Estás sin conexión',
  unreachable: 'El servidor no responde',
  carryOn: 'Puedes escanear, editar y consultar.',
  scans_one: '{{count}} escaneo',
  scans_other: '{{count}} escaneos',
  changes_one: '{{count}} cambio',
  changes_other: '{{count}} cambios',
  both: '{{scans}} y {{changes}}',
  waiting: '{{work}} por enviar',
  firstSync: 'Descargando tu historial',
  firstSyncHint: 'Aún faltan tickets en los totales.',
  storageFull: {
    title: 'No queda espacio en este dispositivo',
    hint: 'Libera espacio para conservar tus cambios.',
  },
  failed: {
    banner_one: '{{count}} envío ha fallado',
    banner_other: '{{count}} envíos han fallado',
    open: 'Ver por qué',
    title: 'Sin enviar',
    hint: 'El servidor los ha rechazado. Seguirán en este dispositivo hasta que decidas.',
    drop: 'Descartar',
    dropTitle: '¿Descartarlo?',
    dropScan:
      'El servidor no tiene copia de esta foto. Si no has anotado el ticket a mano, se eliminará.',
    dropChange: 'Se deshará tu cambio. Si el servidor no tenía una versión anterior, se eliminará.',
    kinds: {
      scan: 'Foto escaneada',
      receipts: 'Ticket',
      users: 'Ajustes',
      stores: 'Tienda',
      products: 'Producto',
      corrections: 'Nombre de producto',
      userBadges: 'Insignia',
      notifications: 'Notificación',
    },
  },
};
