import { signedInSchema, tokensSchema } from '@capazo/core/api';
import { z } from 'zod';

import { json, send, status, type Call, type Endpoint } from './http';
import type { PublicApi } from './types';

const healthSchema = z.object({ status: z.literal('ok') });

export function createPublicApi(endpoint: Endpoint): PublicApi {
  const post = <T>(path: string, body: unknown, read: Call<T>['read']) =>
    send(endpoint, { method: 'POST', path, json: body, read });

  return {
    async health(answerMs) {
      await send(endpoint, { method: 'GET', path: '/health', answerMs, read: json(healthSchema) });
    },
    register: (registration) => post('/auth/register', registration, json(signedInSchema)),
    login: (login) => post('/auth/login', login, json(signedInSchema)),
    refresh: (refreshToken) => post('/auth/refresh', { refreshToken }, json(tokensSchema)),
    logout: (refreshToken) => post('/auth/logout', { refreshToken }, status(204)),
    requestReset: (email) => post('/auth/reset', { email }, status(202)),
    confirmReset: (reset) => post('/auth/reset/confirm', reset, status(204)),
  };
}
