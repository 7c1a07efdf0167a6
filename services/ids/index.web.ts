import { v4 } from 'uuid';

/** Browsers withhold `crypto.randomUUID` on plain http, which a server at home may use. */
export const newId = (): string => v4();
