import type { ReactNode } from "react";

import { NotificationSettingsScreen } from "@/components/notifications/notification-settings-screen";

export default function NotificationSettingsRoute(): ReactNode {
  return <NotificationSettingsScreen />;
}
