type Reporter = typeof import('./sentry');

let reporter: Promise<Reporter | undefined> | undefined;

/** Without a DSN the reporting library is never loaded. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  reporter = import('./sentry').then(
    (sentry) => {
      sentry.start(dsn);
      return sentry;
    },
    // Being offline at launch must not become an error of its own.
    () => undefined,
  );
}

/** `code` is a fixed word, such as `sync_server_error`. It is the only description that is sent. */
export function reportFailure(code: string, error: unknown): void {
  void reporter?.then((sentry) => sentry?.capture(code, error));
}
