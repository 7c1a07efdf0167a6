import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  yours: 'Tu Capazo',
  preferences: 'Preferencias',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  currency: 'Moneda',
  currencyHint: 'Los totales cuentan los tickets en esta moneda. No se convierte nada.',
  notifications: 'Notificaciones',
  data: 'Tus datos',
  export: {
    title: 'Exportar datos',
    hint: 'Un zip con JSON, CSV y fotos',
    working: 'Preparando tu zip…',
    done: 'Tu exportación está lista',
    offline: 'Estás sin conexión. Hace falta para exportar.',
  },
  account: 'Cuenta',
  password: {
    title: 'Cambiar contraseña',
    hint: 'Se cerrará tu sesión en los demás dispositivos.',
  },
  signOut: {
    title: 'Cerrar sesión',
    unsent: 'Quedan cosas sin enviar',
    unsentHint:
      'Al cerrar la sesión se vacía este dispositivo: se perderán los escaneos y cambios que no hayan llegado al servidor.',
    anyway: 'Cerrar igualmente',
  },
  delete: {
    title: 'Eliminar cuenta',
    heading: 'No se puede deshacer',
    receipts: 'Tus tickets, fotos e historial de precios se borran del servidor al momento.',
    devices: 'Este dispositivo se vacía ahora, y los demás cuando vuelvan a conectarse.',
    rewards: 'Pierdes tu racha, tus insignias y tu rango.',
    word: 'ELIMINAR',
    prompt: 'Escribe «{{word}}» para confirmar',
    confirm: 'Eliminar mi cuenta',
    offline: 'Estás sin conexión. Hace falta para eliminar la cuenta.',
  },
  version: 'Capazo {{version}}',
};
