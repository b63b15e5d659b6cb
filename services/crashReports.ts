type Reporter = typeof import('./sentry');

/** Without a DSN the reporting library is never loaded. */
function withReporter(dsn: string | undefined, report?: (reporter: Reporter) => void): void {
  if (!dsn) return;
  import('./sentry').then(
    (reporter) => {
      reporter.start(dsn);
      report?.(reporter);
    },
    // Being offline must not become an error of its own.
    () => undefined,
  );
}

export function startCrashReports(dsn: string | undefined): void {
  withReporter(dsn);
}

/** `code` is a fixed word, such as `sync_server_error`. It is the only description that is sent. */
export function reportFailure(code: string, error: unknown): void {
  withReporter(process.env.EXPO_PUBLIC_SENTRY_DSN, (reporter) => reporter.capture(code, error));
}
