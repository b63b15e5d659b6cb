import { spawn } from 'node:child_process';
import { exportApp, runExpo } from '@/scripts/project';

jest.mock('node:child_process', () => ({
  spawn: jest.fn(() => {
    const child = new (require('node:events'))();
    setImmediate(() => child.emit('exit', 0));
    return child;
  }),
}));

const offlineSetting = () => jest.mocked(spawn).mock.lastCall![2].env!.EXPO_OFFLINE;

test('a build is made offline, and the dev server keeps the account that Expo Go checks', async () => {
  delete process.env.EXPO_OFFLINE;
  await exportApp([]);
  expect(offlineSetting()).toBe('1');
  await runExpo(['start']);
  expect(offlineSetting()).toBeUndefined();
});
