import type {
  ImageLinks,
  Login,
  PullReply,
  PushReply,
  Registration,
  ScanReply,
  SignedIn,
  Tokens,
} from '@capazo/core/api';
import type { Records } from '@capazo/core/sync';

export interface TransportRequest {
  method: string;
  headers: Record<string, string>;
  body?: string | FormData;
  signal: AbortSignal;
  /** The share of the body that has been sent, on platforms that tell. */
  onProgress?: (fraction: number) => void;
}

/** Carries one HTTP request. Rejects where no answer came. */
export type Transport = (url: string, request: TransportRequest) => Promise<Response>;

/** The calls that need no sign-in. Every call rejects with an `AppError`. */
export interface PublicApi {
  health(answerMs?: number): Promise<void>;
  register(registration: Registration): Promise<SignedIn>;
  login(login: Login): Promise<SignedIn>;
  refresh(refreshToken: string): Promise<Tokens>;
  logout(refreshToken: string): Promise<void>;
  requestReset(email: string): Promise<void>;
  confirmReset(reset: ResetConfirmation): Promise<void>;
}

export interface ResetConfirmation {
  token: string;
  password: string;
}

export interface PasswordChange {
  currentPassword: string;
  password: string;
}

export interface ScanUpload {
  id: string;
  imageHash: string;
  files: Blob[];
  onProgress?: (fraction: number) => void;
}

/** The calls of one signed-in account. An expired access token is renewed on the way. */
export interface AccountApi {
  pull(cursor: string | null): Promise<PullReply>;
  push(records: Partial<Records>): Promise<PushReply>;
  uploadScan(scan: ScanUpload): Promise<ScanReply>;
  imageLinks(receiptId: string): Promise<ImageLinks>;
  image(link: string): Promise<ArrayBuffer>;
  /** Parts count from 1. `read` gets the zip and the number of parts. */
  exportPart<T>(part: number, read: (zip: Response, parts: number) => Promise<T>): Promise<T>;
  changePassword(change: PasswordChange): Promise<void>;
  deleteAccount(): Promise<void>;
}
