import type { ReactNode } from "react";

export default function ProfileRoute(): ReactNode {
  return null;
}
