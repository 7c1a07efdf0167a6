import { randomUUID } from 'node:crypto';

import { defaultCurrency } from '@capazo/core/accounts';
import type { Login, Registration, SignedIn, Tokens } from '@capazo/core/api';
import { userSchema, type User } from '@capazo/core/entities';
import type { Instant } from '@capazo/core/time';

import { Ledger } from './ledger';
import { Refusal } from './refusal';
import { Scans } from './scans';

const ACCESS_MS = 15 * 60_000;

export interface Account {
  id: string;
  password: string;
  deleted: boolean;
  ledger: Ledger;
  scans: Scans;
}

interface Session {
  account: Account;
  /** The current one, and the one before it in case a reply was lost. */
  refreshTokens: string[];
  accessExpiries: Map<string, number>;
}

export function userOf({ id, ledger, deleted }: Account): User {
  const user = ledger.read('users', id);
  if (deleted || !user) throw new Refusal('account_deleted');
  return user;
}

export class Accounts {
  /** The reset token last mailed to each address. */
  readonly inbox = new Map<string, string>();
  private readonly byEmail = new Map<string, Account>();
  private sessions: Session[] = [];

  constructor(private readonly now: () => Instant) {}

  register({ password, ...details }: Registration): SignedIn {
    if (this.byEmail.get(details.email)?.deleted === false) throw new Refusal('email_taken');
    const [id, now, ledger] = [randomUUID(), this.now(), new Ledger()];
    const currency = details.currency ?? defaultCurrency(details.locale);
    const defaults = { id, theme: 'system', notifyEnabled: true, createdAt: now, updatedAt: now };
    ledger.write('users', userSchema.parse({ ...defaults, ...details, currency }));
    const scans = new Scans(ledger, this.now);
    this.byEmail.set(details.email, { id, password, deleted: false, ledger, scans });
    return this.login({ email: details.email, password });
  }

  login({ email, password }: Login): SignedIn {
    const account = this.byEmail.get(email);
    if (account?.password !== password) throw new Refusal('invalid_credentials');
    return { user: userOf(account), ...this.startSession(account) };
  }

  refresh(refreshToken: string): Tokens {
    const session = this.sessionWith((it) => it.refreshTokens.includes(refreshToken));
    session.refreshTokens = [refreshToken];
    return this.issue(session);
  }

  logout(refreshToken: string): void {
    this.sessions = this.sessions.filter((it) => !it.refreshTokens.includes(refreshToken));
  }

  authenticate(accessToken: string): Account {
    const session = this.sessionWith((it) => it.accessExpiries.has(accessToken));
    const expiry = session.accessExpiries.get(accessToken) ?? 0;
    if (expiry <= Date.parse(this.now())) throw new Refusal('unauthorized');
    return session.account;
  }

  requestReset(email: string): void {
    if (this.byEmail.has(email)) this.inbox.set(email, randomUUID());
  }

  confirmReset(token: string, password: string): void {
    const [email = ''] = [...this.inbox].find(([, mailed]) => mailed === token) ?? [];
    const account = this.byEmail.get(email);
    if (!account) throw new Refusal('invalid_reset_token');
    this.inbox.delete(email);
    this.setPassword(account, password);
  }

  changePassword(account: Account, currentPassword: string, password: string): Tokens {
    if (account.password !== currentPassword) throw new Refusal('wrong_password');
    this.setPassword(account, password);
    return this.startSession(account);
  }

  private setPassword(account: Account, password: string): void {
    account.password = password;
    this.sessions = this.sessions.filter((session) => session.account !== account);
  }

  private sessionWith(matches: (session: Session) => boolean): Session {
    const session = this.sessions.find(matches);
    if (!session) throw new Refusal('unauthorized');
    if (session.account.deleted) throw new Refusal('account_deleted');
    return session;
  }

  private startSession(account: Account): Tokens {
    const session: Session = { account, refreshTokens: [], accessExpiries: new Map() };
    this.sessions.push(session);
    return this.issue(session);
  }

  private issue(session: Session): Tokens {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    session.refreshTokens.push(tokens.refreshToken);
    session.accessExpiries.set(tokens.accessToken, Date.parse(this.now()) + ACCESS_MS);
    return tokens;
  }
}
