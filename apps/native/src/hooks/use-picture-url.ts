import { useState } from "react";

/** The address becomes null once its picture fails to load, so that something else can be shown. */
export function usePictureUrl(url: string | null): { url: string | null; onError(): void } {
  // A list reuses its rows, so a plain flag would also hide the next picture that a row is given.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return { url: url === failedUrl ? null : url, onError: () => setFailedUrl(url) };
}
