import { useRef, useState } from 'react';

import { reportError } from '@/services/crashReports';
import { errorCodeOf } from '@/services/errors';

import { useMessages } from './useMessages';

export interface Request<Input> {
  /** Does nothing while an earlier call is under way, so a double tap acts once. */
  send: (input: Input) => void;
  busy: boolean;
  /** What the last call failed with. */
  error: unknown;
}

/** Runs something that takes time and can fail, such as a thunk. */
export function useRequest<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onFailure?: (message: string) => void,
): Request<Input> {
  const { errorText } = useMessages();
  const [status, setStatus] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const underWay = useRef(false);

  const attempt = async (input: Input) => {
    underWay.current = true;
    setStatus({ busy: true });
    try {
      await perform(input);
      setStatus({ busy: false });
    } catch (error) {
      if (errorCodeOf(error) === 'unknown') reportError(error);
      setStatus({ busy: false, error });
      onFailure?.(errorText(error));
    }
    underWay.current = false;
  };

  const send = (input: Input) => {
    if (!underWay.current) void attempt(input);
  };
  return { send, busy: status.busy, error: status.error };
}
