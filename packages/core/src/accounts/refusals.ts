import { Refusal } from "../refusal";

export function signedOut(): Refusal {
  return new Refusal("signed_out", "You have been signed out. Sign in again.");
}

export function noSuchPlayer(): Refusal {
  return new Refusal("not_found", "That player could not be found.");
}
