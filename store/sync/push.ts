import type { PushResult } from '@capazo/core/api';
import {
  decodeRecord,
  encodeRecord,
  stampAfter,
  type Collection,
  type RecordOf,
  type Records,
} from '@capazo/core/sync';

import { isRefusal } from '@/services/api/http';
import type { AccountApi } from '@/services/api/types';
import { knownCode } from '@/services/errors';

import type { RootState } from '../reducer';
import { selectOutbox } from '../selectors/outbox';
import { Transaction } from '../transaction';
import type { AppThunk } from '../types';

// Well under the server's limits, so that one batch gets through on a poor connection.
const BATCH_RECORDS = 250;
const BATCH_CHARACTERS = 500_000;

/** The version of a record that is on its way. */
interface Sent {
  kind: Collection;
  record: RecordOf<Collection>;
}

type Outcome = Pick<PushResult, 'status' | 'updatedAt'> & { error?: { code: string } };

function nextBatch(state: RootState): Sent[] {
  const batch: Sent[] = [];
  let characters = 0;
  for (const { kind, id, refusal } of selectOutbox(state)) {
    if (kind === 'scan' || refusal) continue;
    const record = state[kind][id];
    if (!record) continue;
    batch.push({ kind, record });
    characters += JSON.stringify(record).length;
    if (batch.length === BATCH_RECORDS || characters > BATCH_CHARACTERS) break;
  }
  return batch;
}

function recordsOf(batch: Sent[]): Partial<Records> {
  const records: Record<string, unknown[]> = {};
  for (const { kind, record } of batch) (records[kind] ??= []).push(record);
  return records;
}

function settle(change: Transaction, { kind, record }: Sent, outcome: Outcome): void {
  const name = { kind, id: record.id };
  const [item, current] = [change.item(name), change.get(kind, record.id)];
  if (!item || !current) return;
  const { status, updatedAt = record.updatedAt } = outcome;
  const accepted = updatedAt === record.updatedAt ? record : { ...record, updatedAt };

  if (current.updatedAt !== record.updatedAt) {
    // It was edited again on the way. That edit stays queued, and must outdate what was accepted.
    if (status !== 'applied') return;
    change.amend(name, { fallback: encodeRecord(kind, accepted) });
    if (current.updatedAt > updatedAt) return;
    change.set(kind, record.id, { ...current, updatedAt: stampAfter(updatedAt, updatedAt) });
  } else if (status === 'invalid') {
    change.amend(name, { refusal: knownCode(outcome.error?.code) });
  } else {
    change.dequeue(name);
    // A winner that was pulled while this item waited will not be pulled again.
    const known = status === 'applied' ? accepted : fallbackOf(kind, item.fallback);
    if (known?.updatedAt === updatedAt) change.set(kind, record.id, known);
  }
}

export const fallbackOf = (kind: Collection, fallback: unknown) =>
  fallback ? decodeRecord(kind, fallback) : null;

const sendBatch =
  (api: AccountApi, batch: Sent[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    let outcomeOf: (sent: Sent) => Outcome | undefined;
    try {
      const { results } = await api.push(recordsOf(batch));
      outcomeOf = ({ kind, record }) =>
        results.find((result) => result.collection === kind && result.id === record.id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (batch.length > 1) {
        // The whole batch was turned down: halve it until only the record at fault fails.
        const half = Math.ceil(batch.length / 2);
        await dispatch(sendBatch(api, batch.slice(0, half)));
        return dispatch(sendBatch(api, batch.slice(half)));
      }
      outcomeOf = () => ({ status: 'invalid', error });
    }
    const change = new Transaction(getState());
    for (const sent of batch) settle(change, sent, outcomeOf(sent) ?? { status: 'invalid' });
    dispatch(change.action());
  };

export const hasRecordsToPush = (state: RootState): boolean => nextBatch(state).length > 0;

/** Sends the outbox's records in order. */
export const push =
  (api: AccountApi): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (let batch = nextBatch(getState()); batch.length > 0; batch = nextBatch(getState())) {
      await dispatch(sendBatch(api, batch));
    }
  };
