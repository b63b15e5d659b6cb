import * as Sentry from '@sentry/react-native';

const FIXED_WORD = /^[A-Za-z_]{1,60}$/;
const SCRIPT_FILE = /[\w.-]+\.(?:js|bundle|jsbundle|hbc)(?=$|\?)/;

function scrubFrame({
  filename = '',
  function: name = '',
  lineno,
  colno,
}: Sentry.StackFrame): Sentry.StackFrame[] {
  // A message of several lines can be mistaken for frames, so only real scripts are kept.
  const [script] = SCRIPT_FILE.exec(filename) ?? [];
  if (!script || lineno === undefined) return [];
  return [
    {
      filename: `app:///${script}`,
      function: /^[\w$.<>]+$/.test(name) ? name : '?',
      lineno,
      colno,
    },
  ];
}

/** Builds a new event from an allow-list. Messages can quote what a user typed, so none is kept. */
export function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const code = String(event.tags?.code);
  const value = FIXED_WORD.test(code) && event.tags?.code ? code : 'unhandled';
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    environment: event.environment,
    tags: { code: value },
    exception: {
      values: event.exception?.values?.map(({ type = '', stacktrace }) => ({
        type: FIXED_WORD.test(type) ? type : 'Error',
        value,
        stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) ?? [] },
      })),
    },
  };
}

export function start(dsn: string): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: scrub,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    // The native reporters would send events that never pass through `scrub`.
    enableNative: false,
  });
}

export function capture(code: string, error: unknown): void {
  Sentry.captureException(error, { tags: { code } });
}
