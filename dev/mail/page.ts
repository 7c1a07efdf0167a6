import escapeHtml from 'escape-html';

export interface Message {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The first link in the text. */
  link: string;
}

const STYLE = `
  body { max-width: 640px; margin: 0 auto; padding: 24px 16px; background: #fafaf8; color: #1a1a2e; font: 16px/1.5 system-ui, sans-serif }
  article { margin-top: 20px; overflow: hidden; border: 1px solid #eaeae7; border-radius: 16px; background: #fff }
  header { padding: 16px }
  h2, header p { margin: 0; font-size: 16px }
  p { color: #52524f }
  a { color: #a94930 }
  iframe { display: block; width: 100%; height: 620px; border: 0 }`;

const card = ({ to, from, subject, text, html }: Message) => `
  <article>
    <header><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}, from ${escapeHtml(from)}</p></header>
    <iframe title="${escapeHtml(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escapeHtml(`${html || `<pre>${escapeHtml(text)}</pre>`}<base target="_blank">`)}"></iframe>
  </article>`;

/** Newest first. An empty inbox reloads itself until something comes. */
export const inboxPage = (messages: Message[]): string => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width">
  ${messages.length === 0 ? '<meta http-equiv="refresh" content="2">' : ''}
  <title>Capazo's local inbox</title>
  <style>${STYLE}</style>
  <h1>Local inbox</h1>
  <p>Mail that the server sends, such as for "Forgot password", arrives here. <a href="/">Check again</a></p>
  ${messages.toReversed().map(card).join('')}`;
