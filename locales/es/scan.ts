import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  hint: 'Alísalo, busca buena luz y encuadra el ticket entero.',
  left_one: 'Te queda {{count}} escaneo hoy',
  left_other: 'Te quedan {{count}} escaneos hoy',
  takePhoto: 'Hacer foto',
  library: 'Elegir de la galería',
  pdf: 'PDF',
  byHand: 'Añadir a mano',
  byHandHint: 'No gasta escaneos',
  long: 'Ticket largo',
  longHint: 'Hazlo en varias fotos',
  again: 'Escanear otro',
  denied: {
    title: 'Capazo no puede usar la cámara',
    hint: 'La cámara solo hace falta para fotografiar tus tickets. Permítela en los ajustes o elige una foto que ya tengas.',
    settings: 'Abrir ajustes',
  },
  limit: {
    title: 'Has llegado al límite diario',
    hint: 'Has usado los {{limit}} escaneos de hoy. Se renuevan a medianoche ({{time}}). Mientras tanto, puedes añadir un ticket a mano.',
  },
  tray: {
    grouping: 'Estas fotos son',
    together: 'Un ticket largo',
    apart: 'Varios tickets',
    togetherHint:
      'Ve de arriba abajo y repite unas líneas entre una foto y la siguiente. Cuenta como un escaneo.',
    apartHint: 'Cada uno gasta un escaneo. Los revisarás uno tras otro.',
    overLimit_one: '{{count}} supera el límite de hoy y se leerá después de medianoche.',
    overLimit_other: '{{count}} superan el límite de hoy y se leerán después de medianoche.',
    addPhoto: 'Añadir otra foto',
    togetherFile: 'Parte {{number}}',
    apartFile: 'Ticket {{number}}',
    remove: 'Quitar {{title}}',
    moveUp: 'Subir {{title}}',
    leaveTitle: '¿Salir sin leerlas?',
    leaveHint: 'Las fotos que has hecho aquí no se guardarán.',
    read_one: 'Leer ticket',
    read_other: 'Leer {{count}} tickets',
  },
  progress: {
    waiting: 'Esperando su turno…',
    uploading: 'Subiendo…',
    reading: 'Leyendo cada línea…',
    mayLeave: 'Puedes salir. Te esperará en Inicio.',
    offline: 'Se procesará cuando haya conexión',
    offlineHint:
      'El ticket está a salvo en este dispositivo y se leerá en cuanto vuelvas a conectarte.',
    limitHint: 'Este ticket queda guardado y se leerá después de medianoche ({{time}}).',
  },
  rejected: {
    title: 'Esto no es un ticket',
    hint: 'No se ven productos ni un total. Si lo es, prueba más de cerca y con mejor luz.',
  },
  failed: { title: 'No se ha podido leer', retry: 'Reintentar' },
  finished: {
    review: 'Tienes un ticket listo para revisar',
    rejected: 'Una foto que escaneaste no es un ticket',
    failed: 'No se ha podido leer un ticket',
    open: 'Abrir',
  },
};
