import { localDay } from '@/rules/days';
import { ApiFailure } from '@/services/api';
import type { Thunk } from '../types';

export function exportData(): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { api, device, sync }) => {
    // A file that lacked the latest ratings would look complete, so there is none.
    const outcome = await sync();
    if (outcome !== 'synced') throw new ApiFailure(outcome, 0, '');
    const everything = await api.exportAll(localDay(device.now()));
    await device.saveFile({
      name: 'spending-habit-coach.json',
      mimeType: 'application/json',
      text: JSON.stringify(everything, null, 2),
    });
  };
}
