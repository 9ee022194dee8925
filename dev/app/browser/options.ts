/** What the page's address can set, for tests and screenshots. */
export interface PreviewOptions {
  /** `api=http://127.0.0.1:4000` */
  apiUrl: string | null;
  /** `now=2027-01-02T21:00:00Z` starts the clock there. */
  now: string | null;
  /** `hold` keeps the clock still. */
  hold: boolean;
  /** `bare` hides what the dev entry draws over and around the app. */
  bare: boolean;
  /** `ready` skips onboarding and grants every permission. */
  ready: boolean;
  /** `night` turns night mode on. */
  night: boolean;
  /** `fix=52,5` is where the device says that it is; `fix=none` has no location. */
  fix: string | null;
  /** `session={"token":…,"user":…}`, as `POST /auth/verify` answers, signs in. */
  session: string | null;
}

/** Reads the options, and takes them out of the address before the router sees it. */
export function takePreviewOptions(): PreviewOptions {
  const url = new URL(location.href);

  function take(name: string): string | null {
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    return value;
  }

  const options = {
    apiUrl: take("api"),
    now: take("now"),
    hold: take("hold") !== null,
    bare: take("bare") !== null,
    ready: take("ready") !== null,
    night: take("night") !== null,
    fix: take("fix"),
    session: take("session"),
  };
  history.replaceState(null, "", url);
  return options;
}
