import type { ReactNode } from "react";

import { SignInScreen } from "@/components/account/sign-in-screen";

export default function SignInRoute(): ReactNode {
  return <SignInScreen />;
}
