import type { ReactNode } from "react";

import { ProfileScreen } from "@/components/profile/profile-screen";

export default function ProfileRoute(): ReactNode {
  return <ProfileScreen />;
}
