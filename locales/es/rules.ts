import type { rules as english } from '../en/rules';

export const rules: typeof english = {
  invalid: 'Revisa este valor.',
  empty: 'Rellena este campo.',
  email_invalid: 'Escribe un correo electrónico válido.',
  password_short: 'Usa al menos {{min}} caracteres.',
  password_long: 'Usa {{max}} caracteres como máximo.',
  passwords_differ: 'Las dos contraseñas no coinciden.',
  consent_required: 'Hace falta tu consentimiento para crear la cuenta.',
  not_a_number: 'Escribe un número, como 1,50.',
  too_many_decimals: 'Tiene demasiados decimales.',
  ambiguous: 'Podrían ser decimales o miles. Usa dos decimales o quita el separador.',
  not_positive: 'Escribe un número mayor que cero.',
  not_whole: 'Escribe un número entero.',
  year_unlikely: 'Revisa el año.',
  ends_before_start: 'El último día no puede ser anterior al primero.',
  too_large: 'Ese número es demasiado grande.',
  zero: 'No puede ser cero.',
  date_missing: 'Elige la fecha de este ticket.',
  date_invalid: 'Revisa la fecha. El año lleva cuatro cifras.',
  name_long: 'Usa {{nameLength}} caracteres como máximo.',
};
