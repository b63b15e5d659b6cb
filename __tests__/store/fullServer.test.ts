import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { readConfig } from '@/server/config';
import { openDatabase, SQLITE_FILE } from '@/server/db/open';
import { exportData } from '@/store/actions/export';
import { addPurchase } from '@/store/actions/purchases';
import { selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import { COFFEE, setUpWorld } from '../harness/device';
import { launch, refusal } from '../server/support';

const world = setUpWorld();

/** Enough for a small write, and not for the push below. */
const ROOM_LEFT = 32 * 1024;

/** The system refuses to let the server's files grow, as it does on a full disk. */
function limitSqlite(pid: number | undefined, isFull: boolean): void {
  const log = path.join(world.server.settings.DATA_DIR!, `${SQLITE_FILE}-wal`);
  const most = isFull ? statSync(log).size + ROOM_LEFT : 'unlimited';
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${most}:`]);
}

/** Its disk is not the test's to fill, so a trigger raises the error that a full one does. */
async function limitPostgres(_pid: unknown, isFull: boolean): Promise<void> {
  const db = await openDatabase(readConfig(world.server.settings));
  const fill = sql`
    create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger refuse before insert on records execute function refuse();
    create trigger refuse before update on health_probe for each row
      when (length(new.filler) > ${sql.lit(ROOM_LEFT)}) execute function refuse()`;
  await (isFull ? fill : sql`drop function refuse cascade`).execute(db).finally(() => db.destroy());
}

const limit = process.env.TEST_DATABASE_URL ? limitPostgres : limitSqlite;

(process.platform === 'linux' ? it : it.skip)(
  'says that a full server is not healthy, and keeps writes queued until it has room',
  async () => {
    const program = launch(world.server.settings);
    try {
      Object.assign(world.server, await program.ready());
      const health = () => world.server.call(null, 'GET', '/health');
      const session = { ...(await world.server.signIn(world.email)), email: world.email };
      const phone = world.device();
      phone.disk.values.set('coach.session', JSON.stringify(session));
      await phone.restart();
      await phone.sync();

      await limit(program.child.pid, true);
      for (let count = 0; count < 200; count++) {
        phone.dispatch(addPurchase({ ...COFFEE, note: 'x'.repeat(400) }));
      }
      expect(await phone.sync()).toBe('failed');
      for (let check = 0; check < 3; check++) {
        expect(await health()).toEqual(refusal(503, 'storage_full'));
      }
      expect(phone.reported).toEqual(['sync_storage_full']);
      expect([selectUnsentCount(phone.state), selectRejected(phone.state)]).toEqual([200, []]);
      await phone.dispatch(exportData());
      expect(JSON.parse(phone.files[0]!.text).unsyncedChanges).toHaveLength(200);

      await limit(program.child.pid, false);
      expect(await health()).toEqual({ status: 200, body: { status: 'ok' } });
      expect(await phone.sync()).toBe('synced');
      expect(await world.stored(phone)).toHaveLength(200);
    } finally {
      program.child.kill('SIGKILL');
      await program.exited;
    }
  },
);
