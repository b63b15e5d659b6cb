import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { Platform } from 'react-native';
import { expo } from '@/app.json';
import { reportFailure, startCrashReports } from '@/services/crashReports';

jest.mock('expo-constants', () => ({ expoConfig: require('@/app.json').expo }));

const PRIVATE = 'Marker Merchant, a marker note, marker@example.com';
const DEBUG_ID = '0f1e2d3c-4b5a-4978-8796-a5b4c3d2e1f0';
const [BUNDLE, BUNDLE_PATH] =
  Platform.OS === 'ios'
    ? ['main.jsbundle', '/var/containers/Bundle/Application/MARKER/Coach.app/main.jsbundle']
    : ['index.android.bundle', 'index.android.bundle'];

/** A stack as Hermes writes it in a release build. */
const stackAt = (name: string, offset: number) =>
  `Error: ${PRIVATE}\n    at ${name} (address at ${BUNDLE_PATH}:1:${offset})`;
const errorAt = (name: string, offset: number) =>
  Object.assign(new Error(PRIVATE), { stack: stackAt(name, offset) });

const collector = createServer(async (request, response) => {
  const body = await text(request);
  response.setHeader('Connection', 'close').end('{}');
  collector.emit('report', body);
});

/** The event that reaches the server, once it is certain that nothing private came with it. */
async function reportOf(cause: () => void) {
  const arrival = once(collector, 'report');
  cause();
  const [body] = await arrival;
  expect(body).not.toMatch(/marker|example/i);
  return JSON.parse(body.split('\n')[2]);
}

beforeAll(async () => {
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  const dsn = `http://key@127.0.0.1:${(collector.address() as AddressInfo).port}/1`;
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  Object.assign(globalThis, {
    __DEV__: false,
    // Node's own, in place of the preset's stand-in.
    fetch: runInThisContext('fetch'),
    // Sentry's Metro configuration writes this into the bundle.
    _sentryDebugIds: { [stackAt('global', 1)]: DEBUG_ID },
  });
  // The library, loaded below, leaves timers that would keep Jest waiting.
  jest.useFakeTimers({ advanceTimers: true });
  ErrorUtils.setGlobalHandler(() => undefined);
  startCrashReports(dsn);
});

afterAll(() => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  collector.close();
  jest.useRealTimers();
});

test('a failed sync is reported by its fixed word, with what finds its source map', async () => {
  const event = await reportOf(() => reportFailure('sync_server_error', errorAt('push', 4200)));
  expect(event).toMatchObject({
    release: `spending-habit-coach@${expo.version}`,
    dist: Platform.OS,
    debug_meta: {
      images: [{ type: 'sourcemap', code_file: `app:///${BUNDLE}`, debug_id: DEBUG_ID }],
    },
    sdk: { settings: { infer_ip: 'never' } },
  });
  expect(event.exception.values).toMatchObject([
    {
      value: 'sync_server_error',
      stacktrace: {
        frames: [{ filename: `app:///${BUNDLE}`, lineno: 1, colno: 4200 }],
      },
    },
  ]);
});

test('an error that nothing caught is reported as a crash', async () => {
  const event = await reportOf(() => ErrorUtils.getGlobalHandler()(errorAt('rate', 77), true));
  expect(event).toMatchObject({
    level: 'fatal',
    exception: { values: [{ value: 'unhandled', mechanism: { handled: false } }] },
  });
});

test('no merchant, note or e-mail is sent, wherever the event holds them', async () => {
  const Sentry = await import('@sentry/react-native');
  const frame = { filename: `${BUNDLE_PATH}?marker`, function: 'save', lineno: 3, colno: 9 };
  const event = await reportOf(() =>
    Sentry.captureEvent({
      message: PRIVATE,
      transaction: PRIVATE,
      user: { email: PRIVATE },
      request: { url: PRIVATE, data: PRIVATE },
      breadcrumbs: [{ message: PRIVATE }],
      extra: { purchase: PRIVATE },
      contexts: { purchase: { note: PRIVATE } },
      tags: { code: PRIVATE, merchant: PRIVATE },
      exception: {
        values: [
          {
            type: PRIVATE,
            value: PRIVATE,
            mechanism: { type: 'generic', data: { text: PRIVATE } },
            stacktrace: {
              frames: [
                { ...frame, vars: { note: PRIVATE }, context_line: PRIVATE },
                { filename: 'example.com', function: 'marker', lineno: 1 },
              ],
            },
          },
        ],
      },
    }),
  );
  expect(event.exception.values[0].stacktrace.frames).toContainEqual({
    filename: `app:///${BUNDLE}`,
    lineno: 3,
    colno: 9,
  });
});
