export { createLogger } from './logger';
export type { Mail, Mailer } from './mail/mailer';
export { startServer, type Parts, type RunningServer } from './server';
export { readSettings, type Settings } from './settings';
