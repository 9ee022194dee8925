import { sumBy, takeWhile } from "es-toolkit";

import { DAY_MS } from "@skyglint/astro/time";
import type { SentRequest } from "@skyglint/db/queries/catalog/celestrak-requests";
import type { CelestrakRequest } from "@skyglint/feeds/celestrak/request";
import type { FeedSettings } from "@skyglint/feeds/settings";

import { BackoffError } from "../provider-limits";

/** CelesTrak blocks an address that it has refused (301, 403, 404) 50 times within two hours. */
const MAX_REFUSALS = 20;

/** So that a server that crashes on a file does not download it for ever. */
const MAX_FILE_ATTEMPTS = 3;

/** After this many in a row, such as three years, that whole form of query counts as failing. */
const MAX_REJECTED_QUERIES = 3;

type Limits = FeedSettings["celestrak"];

/** Only one path is in backoff. The others may be requested. */
export class PathBackoffError extends BackoffError {}

export function wasAnswered({ status, failed }: SentRequest): boolean {
  return status !== null && !failed;
}

/** Throws if nothing at all may be sent. */
export function checkSharedLimits(sent: SentRequest[], { pauseMs, bytesPerDay }: Limits): void {
  const recent = sent.filter(({ ageMs }) => ageMs < pauseMs);
  const failure = recent.find(({ failed }) => failed);
  if (failure) {
    const message = `CelesTrak is paused, since ${failure.path} failed`;
    throw new BackoffError(message, pauseMs - failure.ageMs);
  }
  if (recent.filter(({ status }) => status && status >= 300).length >= MAX_REFUSALS) {
    throw new BackoffError("CelesTrak refused too many queries", pauseMs);
  }
  if (sumBy(sent, ({ ageMs, bytes }) => (ageMs < DAY_MS ? bytes : 0)) >= bytesPerDay) {
    throw new BackoffError("CelesTrak's daily quota is used up", pauseMs);
  }
}

/** A server error or a timeout says nothing about the path itself. */
function wasRejected({ status, failed }: SentRequest): boolean {
  return failed && status !== null && status < 500;
}

/** The latest request that shows this path to be failing, if it is. */
function findFailure(sent: SentRequest[], path: string): SentRequest | undefined {
  const sameForm = sent.filter((request) => request.path.split("=")[0] === path.split("=")[0]);
  if (takeWhile(sameForm, wasRejected).length >= MAX_REJECTED_QUERIES) return sameForm[0];

  const [last, previous] = sameForm.filter((request) => request.path === path);
  return last?.failed && (wasRejected(last) || previous?.failed) ? last : undefined;
}

/** Throws if this path is in backoff. `sent` is newest first. */
export function checkPathLimits(
  sent: SentRequest[],
  { pauseMs, pathBackoffMs }: Limits,
  { path, isFile }: CelestrakRequest<unknown>,
): void {
  const failure = findFailure(sent, path);
  if (failure && failure.ageMs < pathBackoffMs) {
    throw new PathBackoffError(`CelesTrak's ${path} is failing`, pathBackoffMs - failure.ageMs);
  }

  // CelesTrak counts a query even if our restart cut it short. A file can be downloaded again.
  const attempts = sent.filter((request) => request.path === path && request.ageMs < pauseMs);
  if (attempts.length >= (isFile ? MAX_FILE_ATTEMPTS : 1)) {
    throw new PathBackoffError(`CelesTrak's ${path} was interrupted`, pauseMs - attempts[0]!.ageMs);
  }
}
