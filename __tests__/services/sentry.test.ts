import * as Sentry from '@sentry/react-native';
import { capture, start } from '@/services/sentry';

// The SDK needs a phone or a browser. Events here are shaped as it hands them to `beforeSend`.
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const PRIVATE = 'Marker Merchant, a marker note, marker@example.com';

function whatIsSent(event: Omit<Sentry.ErrorEvent, 'type'>): unknown {
  start('https://key@localhost/1');
  const [options] = jest.mocked(Sentry.init).mock.lastCall!;
  expect(options).toMatchObject({ sendDefaultPii: false, enableNative: false, maxBreadcrumbs: 0 });
  return options.beforeSend!({ ...event, type: undefined }, {});
}

it('sends no merchant, note or e-mail, wherever the event holds them', () => {
  const frame = {
    filename: 'https://localhost/marker/entry-1a.js?marker',
    function: 'save',
    lineno: 3,
    colno: 9,
  };
  const sent = whatIsSent({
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
              { ...frame, function: PRIVATE },
            ],
          },
        },
      ],
    },
  });
  expect(JSON.stringify(sent)).not.toMatch(/marker|example/i);
  expect(sent).toHaveProperty('exception.values.0.stacktrace.frames.0', {
    ...frame,
    filename: 'app:///entry-1a.js',
  });
});

it('describes a failed sync by its fixed word', () => {
  capture('sync_server_error', new Error(PRIVATE));
  const [, context] = jest.mocked(Sentry.captureException).mock.lastCall!;
  expect(
    whatIsSent({
      ...(context as object),
      exception: { values: [{ type: 'Error', value: PRIVATE }] },
    }),
  ).toMatchObject({
    exception: { values: [{ type: 'Error', value: 'sync_server_error' }] },
  });
});
