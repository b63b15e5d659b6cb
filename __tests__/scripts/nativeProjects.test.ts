import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const copy = mkdtempSync(path.join(tmpdir(), 'coach-prebuild-'));
const written = (file: string) => readFileSync(path.join(copy, file), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'scripts'])
    cpSync(name, path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(copy, { recursive: true }));

test('the iOS project starts from a scene', () => {
  expect(written('ios/SpendingHabitCoach/Info.plist')).toContain('EXExpoAppSceneDelegate');
  expect(written('ios/SpendingHabitCoach/AppDelegate.swift')).not.toContain('UIWindow(');
});

test('the Android project strikes out the permissions that the app never uses', () => {
  const manifest = written('android/app/src/main/AndroidManifest.xml');
  const named = (ending: string) =>
    [...manifest.matchAll(new RegExp(`permission\\.(\\w+)"${ending}/>`, 'g'))].map(([, it]) => it);
  expect(named('')).toEqual(['INTERNET', 'VIBRATE']);
  expect(named(' tools:node="remove"')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Android project has room for a long history, and keeps it out of backups', () => {
  expect(written('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  expect(written('android/app/src/main/AndroidManifest.xml')).toContain('allowBackup="false"');
});
