import type { ReactNode } from "react";

export default function NewsRoute(): ReactNode {
  return null;
}
