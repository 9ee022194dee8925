import type { ReactNode } from "react";

export default function EventsRoute(): ReactNode {
  return null;
}
