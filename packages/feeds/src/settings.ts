/** Where each provider is, and how we behave towards it. */
export interface FeedSettings {
  /** Two providers refuse a library's default. */
  userAgent: string;
  timeoutMs: number;
  celestrak: {
    url: string;
    /** Such as `GROUP=active`. With none, each launch year is asked for. */
    elementQueries?: string[];
    requestGapMs: number;
    /** How long a query, or the whole provider after an unexpected reply, is left alone. */
    pauseMs: number;
    /** How long a failing path is left alone, since each retry would pause all the others. */
    pathBackoffMs: number;
    /** No request is sent once this much has come in a day. */
    bytesPerDay: number;
  };
  satnogs: { url: string };
  gcat: { url: string };
  launchLibrary: { url: string; requestsPerHour: number };
  nasa: { url: string };
  spaceflightNews: { url: string };
  wikimedia: { wikidataUrl: string; wikipediaUrl: string; commonsUrl: string };
  aircraft: {
    /** With `{lat}`, `{lon}` and `{nm}` to fill in. */
    urlTemplate: string;
    headers: Record<string, string>;
    requestsPerDay: number;
  };
}

/** The part of the server's context that a download needs. */
export interface FeedContext {
  feeds: FeedSettings;
  stopSignal: AbortSignal;
}
