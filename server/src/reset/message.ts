import type { User } from '@capazo/core/entities';
import escapeHtml from 'escape-html';

import type { Mail } from '../mail/mailer';
import { RESET_LINK_MINUTES } from './links';

const WORDING = {
  en: {
    subject: 'Reset your Capazo password',
    heading: 'Forgot your password?',
    reason: 'Someone asked to reset the password of your Capazo account.',
    action: 'Choose a new password',
    validity: `The link works once, for ${RESET_LINK_MINUTES} minutes. Using it signs you out on all your devices.`,
    fallback: 'If the button does not work, copy this address into your browser:',
    notYou: 'If it was not you, ignore this message. Your password stays as it is.',
  },
  es: {
    subject: 'Restablece tu contraseña de Capazo',
    heading: '¿Has olvidado tu contraseña?',
    reason: 'Alguien ha pedido restablecer la contraseña de tu cuenta de Capazo.',
    action: 'Elegir una contraseña nueva',
    validity: `El enlace sirve una sola vez, durante ${RESET_LINK_MINUTES} minutos. Al usarlo se cerrará tu sesión en todos tus dispositivos.`,
    fallback: 'Si el botón no funciona, copia esta dirección en tu navegador:',
    notYou: 'Si no has sido tú, ignora este mensaje. Tu contraseña seguirá siendo la misma.',
  },
};

const COLOURS = {
  ground: '#F2F2EF',
  card: '#FFFFFF',
  ink: '#1A1A2E',
  soft: '#686865',
  brand: '#B04E35',
};

/** Mail programs read only tables and inline styles. Nothing in it is fetched from anywhere. */
function page(locale: User['locale'], link: string): string {
  const words = WORDING[locale];
  const { ground, card, ink, soft, brand } = COLOURS;
  const href = escapeHtml(link);
  return `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${words.subject}</title></head>
<body style="margin:0;padding:32px 16px;background:${ground}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;color:${ink};font:16px/1.5 'DM Sans',Helvetica,Arial,sans-serif">
<tr><td style="padding:0 28px 16px;color:${brand};font-size:26px;font-weight:700">Capazo</td></tr>
<tr><td style="padding:28px;background:${card};border-radius:24px">
<h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">${words.heading}</h1>
<p style="margin:0 0 24px">${words.reason}</p>
<a href="${href}" style="display:block;padding:14px;background:${brand};border-radius:16px;color:${card};font-weight:700;text-align:center;text-decoration:none">${words.action}</a>
<p style="margin:24px 0 20px">${words.validity}</p>
<p style="margin:0;padding-top:20px;border-top:1px dashed ${soft};color:${soft};font-size:13px">${words.fallback}<br>
<a href="${href}" style="color:${brand};word-break:break-all">${href}</a></p>
</td></tr>
<tr><td style="padding:16px 28px;color:${soft};font-size:13px">${words.notYou}</td></tr>
</table>
</body>
</html>`;
}

export function resetMail({ email, locale }: User, link: string): Mail {
  const { subject, reason, action, validity, notYou } = WORDING[locale];
  return {
    to: email,
    subject,
    text: [reason, `${action}:\n${link}`, validity, notYou].join('\n\n'),
    html: page(locale, link),
  };
}
