import type { NotificationType } from '@capazo/core/notifications';
import type { Instant } from '@capazo/core/time';

/** `undetermined`: the system would show its question. `unavailable`: there is nothing to ask. */
export const PUSH_PERMISSIONS = ['granted', 'denied', 'undetermined', 'unavailable'] as const;
export type PushPermission = (typeof PUSH_PERMISSIONS)[number];

export interface PushPayload {
  id: string;
  title: string;
  body: string;
  /** What this type of notification is called, for the system's own settings. */
  topic: string;
  /** Comes back unchanged through `onReceive`. */
  data: string;
}

export interface PushEvent {
  data: string;
  /** The user tapped it, as opposed to it arriving while the app was open. */
  opened: boolean;
}

/** The app's way to the system's notifications. Build configuration chooses the implementation. */
export interface PushGateway {
  /** Never shows a question. */
  getPermission(): Promise<PushPermission>;
  /** Never answers `undetermined`: a question that the user dismissed counts as `denied`. */
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string | null>;
  /** Also reports, once, the tap that launched the app. Returns a way to stop listening. */
  onReceive(listener: (event: PushEvent) => void): () => void;
  /** Replaces what was scheduled under the payload's id. A time that has passed means now. */
  scheduleLocal(type: NotificationType, time: Instant, payload: PushPayload): Promise<void>;
  cancelLocal(id: string): Promise<void>;
  /** Takes back everything, whether still scheduled or already on show. */
  cancelAll(): Promise<void>;
}
