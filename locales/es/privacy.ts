import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Aviso de privacidad',
  summary:
    'Tus tickets se quedan en tus dispositivos y en el servidor de Capazo en el que inicias sesión. No hay anuncios, rastreadores ni servicios externos de IA.',
  topics: {
    who: {
      title: 'Quién guarda tus datos',
      text: 'Quien gestione ese servidor, que puedes ser tú. Tiene acceso a lo que guarda y es a quien debes dirigirte. Tus datos se tratan sobre la base del consentimiento que das al crear la cuenta.',
    },
    kept: {
      title: 'Qué se guarda',
      text: 'Tu correo, un hash de tu contraseña, tus ajustes, las fotos de tus tickets y lo leído en ellas, tus correcciones, insignias y notificaciones. A las fotos se les quitan los datos de ubicación.',
    },
    use: {
      title: 'Para qué se usa',
      text: 'Solo para leer tus tickets y mostrarte tu historial, tus gráficos y tus precios. Las fotos se abren con enlaces privados que caducan en minutos. Solo recibes correo cuando se pide restablecer la contraseña, a través del proveedor de correo del servidor.',
    },
    crashes: {
      title: 'Informes de fallos',
      text: 'Una app móvil compilada con informes de fallos envía los errores a Firebase Crashlytics, de Google, con datos técnicos del dispositivo y el identificador aleatorio de tu cuenta, pero no tu correo ni tus tickets. La app web no envía ninguno.',
    },
    rights: {
      title: 'Tus derechos',
      text: 'Puedes corregir cualquier ticket y exportarlo todo desde Ajustes. También puedes reclamar ante tu autoridad de protección de datos: la AEPD en España o la ICO en el Reino Unido.',
    },
    deletion: {
      title: 'Cómo borrarlo',
      text: 'La foto de un ticket eliminado se borra a los 30 días. Los demás datos se conservan hasta que eliminas la cuenta, lo que retira tu consentimiento y los borra del servidor al momento. Queda una marca sin datos personales legibles, para que tus otros dispositivos se vacíen. Las copias de seguridad de más de 30 días se eliminan cada vez que se hace una nueva.',
    },
  },
};
