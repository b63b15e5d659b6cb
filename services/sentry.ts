import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

type DebugImage = NonNullable<NonNullable<Sentry.ErrorEvent['debug_meta']>['images']>[number];

const FIXED_WORD = /^[A-Za-z_]{1,60}$/;
const SCRIPT_FILE = /[\w.-]+\.(?:js|bundle|jsbundle|hbc)(?=$|\?)/;

/** A script's file name, without the address that it came from. */
function scriptName(address: string): string | undefined {
  const [script] = SCRIPT_FILE.exec(address) ?? [];
  return script && `app:///${script}`;
}

/**
 * A line of a message can be mistaken for a frame, with its words as the function's name. So only
 * the place is kept, from which a source map gives the name.
 */
function scrubFrame({
  filename = '',
  lineno,
  colno,
  in_app,
}: Sentry.StackFrame): Sentry.StackFrame[] {
  const script = scriptName(filename);
  return script && lineno !== undefined ? [{ filename: script, lineno, colno, in_app }] : [];
}

/** Sentry finds a script's source map by the id that the build gave to both. */
function scrubImages(images: DebugImage[]): DebugImage[] {
  return images.flatMap(({ type, code_file = '', debug_id }) => {
    const script = scriptName(code_file);
    return type === 'sourcemap' && script ? [{ type, code_file: script, debug_id }] : [];
  });
}

/** Builds a new event from an allow-list. Messages can quote what a user typed, so none is kept. */
function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const code = String(event.tags?.code);
  const value = FIXED_WORD.test(code) && event.tags?.code ? code : 'unhandled';
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    debug_meta: { images: scrubImages(event.debug_meta?.images ?? []) },
    environment: event.environment,
    tags: { code: value },
    exception: {
      values: event.exception?.values?.map(({ type = '', mechanism, stacktrace }) => ({
        type: FIXED_WORD.test(type) ? type : 'Error',
        value,
        mechanism: { type: 'generic', handled: mechanism?.handled },
        stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) ?? [] },
      })),
    },
  };
}

export function start(dsn: string): void {
  if (Sentry.getClient()) return;
  Sentry.init({
    dsn,
    // The library would ask its native side for these, which is off.
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    dist: Platform.OS,
    enableNativeNagger: false,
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
