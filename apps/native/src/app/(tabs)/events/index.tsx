import type { ReactNode } from "react";

import { EventsScreen } from "@/components/events/events-screen";

export default function EventsRoute(): ReactNode {
  return <EventsScreen />;
}
