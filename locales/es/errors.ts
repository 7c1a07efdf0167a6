import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unknown: 'Algo ha fallado. Vuelve a intentarlo.',
  internal: 'El servidor ha tenido un problema. Inténtalo dentro de un momento.',
  busy: 'El servidor está ocupado. Inténtalo dentro de un momento.',
  offline: 'Estás sin conexión, y para esto hace falta.',
  unreachable: 'No se puede contactar con el servidor. Revisa tu conexión y vuelve a intentarlo.',
  invalid_request: 'El servidor no lo ha aceptado. Revísalo y vuelve a intentarlo.',
  not_found: 'Ya no está en el servidor.',
  rate_limited: 'Demasiados intentos. Espera unos minutos y vuelve a intentarlo.',

  unauthorized: 'Tu sesión ha caducado. Vuelve a iniciarla.',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  wrong_password: 'Esa no es tu contraseña actual.',
  email_taken: 'Esa dirección ya tiene cuenta. Inicia sesión o restablece su contraseña.',
  invalid_reset_token: 'Este enlace ha caducado o ya se ha usado. Pide uno nuevo.',
  account_deleted: 'Esta cuenta se ha eliminado.',
  invalid_link: 'El enlace a esta foto ha caducado. Vuelve a abrirla.',

  daily_limit: 'Has usado los {{scansPerDay}} escaneos de hoy.',
  extraction_failed: 'No se ha podido leer el ticket. No has gastado ningún escaneo.',
  hash_mismatch: 'La foto se ha dañado de camino al servidor. Vuelve a intentarlo.',
  photo_missing: 'La foto ya no está en este dispositivo.',
  unsupported_file: 'Ese archivo no es una imagen ni un PDF que Capazo pueda abrir.',
  file_too_large: 'Ese archivo supera el límite de {{megabytes}} MB.',
  too_many_pixels: 'Esa imagen supera el límite de {{megapixels}} megapíxeles.',
  too_many_photos: 'Un ticket puede tener hasta {{photosPerReceipt}} fotos.',
  too_many_pages: 'Un PDF puede tener hasta {{pdfPagesPerReceipt}} páginas.',
  too_many_lines: 'Un ticket puede tener hasta {{linesPerReceipt}} líneas.',
  batch_too_large: 'Este cambio es demasiado grande para enviarlo.',

  storage_full:
    'No queda espacio en el dispositivo y no se ha guardado. Libera espacio y vuelve a intentarlo.',
  storage_unreadable:
    'No se han podido leer los datos de este dispositivo. No se ha cambiado nada.',
  newer_release:
    'Los datos de este dispositivo son de un Capazo más reciente. Actualiza la app para abrirlos.',

  no_server: 'Escribe primero la dirección de tu servidor de Capazo.',
  invalid_address: 'Escribe una dirección como capazo.example.com o 192.168.1.20:4180.',
  insecure_address: 'El http sin cifrar es solo para un servidor de tu propia red. Usa https.',
  not_capazo: 'Algo responde en esa dirección, pero no es un servidor de Capazo.',
};
