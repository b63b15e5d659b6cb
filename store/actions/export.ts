import { localDay } from '@/rules/days';
import { READ_TOGETHER, readAccount, type ReadRecords } from '@/rules/export/reading';
import { exportText, type HeldAccount } from '@/rules/export/text';
import { goalInUnits, inUnits } from '@/rules/export/units';
import type { GoalData, Kind } from '@/rules/records';
import { ApiFailure } from '@/services/api';
import type { Device } from '@/services/device';
import type { KeptCopy } from '@/services/session/stored';
import { loadSavedState } from '@/services/storage/load';
import type { QueuedWrite, Table } from '@/services/storage/state';
import { loadMerchantRule } from '../merchantRule';
import { isUnsent } from '../queue';
import { findEntity } from '../tables';
import type { Thunk } from '../types';

function unsyncedChange(write: QueuedWrite): object {
  const { kind, id, updatedAt, data, rejection } = write;
  return {
    status: isUnsent(write) ? 'waiting' : 'refused',
    reason: rejection,
    kind,
    id,
    updatedAt,
    data: data && (kind === 'goal' ? goalInUnits(data as GoalData) : inUnits(data)),
  };
}

function save(
  device: Device,
  name: string,
  everything: object,
  queue: readonly QueuedWrite[],
): Promise<void> {
  const whole = { ...everything, unsyncedChanges: queue.map(unsyncedChange) };
  return device.saveFile({
    name,
    mimeType: 'application/json',
    text: JSON.stringify(whole, null, 2),
  });
}

/** What the server holds, and beside it what has not reached the server. */
export function exportData(): Thunk<Promise<void>> {
  return async (_dispatch, getState, { api, device, sync }) => {
    if ((await sync()) === 'offline') throw new ApiFailure('offline', 0, '');
    // Taken first: a write that is sent during the download could otherwise be in neither.
    const { queue } = getState().saved;
    const everything = await api.exportAll(localDay(device.now()));
    await save(device, 'spending-habit-coach.json', everything, queue);
  };
}

/** The same file, made on the device, of a copy whose account the server no longer knows. */
export function exportCopy({ userId, email }: KeptCopy): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { device }) => {
    const { tables, queue } = await loadSavedState(device.storage, userId, true);
    const { purchaseShower } = await loadMerchantRule();
    const now = device.now();
    const account: HeldAccount = {
      user: { id: userId, email },
      pages: <K extends Kind>(kind: K) => tables[kind] as Table<K>,
      purchases: async (ids) => ids.flatMap((id) => findEntity(tables, 'purchase', id) ?? []),
    };
    const records = Object.fromEntries(READ_TOGETHER.map((kind) => [kind, tables[kind].flat()]));
    const reading = readAccount(records as ReadRecords, localDay(now), purchaseShower);
    let text = '';
    for await (const piece of exportText(account, reading, localDay(now), now)) text += piece;
    await save(device, 'spending-habit-coach-earlier-copy.json', JSON.parse(text), queue);
  };
}
