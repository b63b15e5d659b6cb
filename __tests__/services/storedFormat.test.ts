import type { Kind } from '@/rules/records';
import { selectStage } from '@/store/selectors/settings';
import { findEntity } from '@/store/tables';
import fixture from '../fixtures/device-v1.json';
import { Disk, setUpWorld } from '../harness/device';

const world = setUpWorld();

// Devices hold this format. A change of it needs a migration and a new fixture beside this one.
it('opens the storage of version 1 whole', async () => {
  const disk = new Disk(Object.entries(fixture.storage));
  disk.values.set(
    'coach.session',
    JSON.stringify({ userId: 'user-1', email: world.email, token: 'unused' }),
  );
  const { state } = await world.launch(disk, 'offline');
  const { tables, ...rest } = state.saved;
  for (const { kind, entity } of fixture.records) {
    expect(findEntity(tables, kind as Kind, entity.id)).toEqual(entity);
  }
  // That release knew fewer fields, so everything is pulled again.
  expect(rest).toMatchObject({ ...fixture.rest, cursor: '' });
  expect(selectStage(state)).toBe('app');
});
