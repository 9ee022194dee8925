import type { ReactNode } from "react";

import { ModalStack } from "@/components/navigation/modal-stack";

export default function DetailsLayout(): ReactNode {
  return <ModalStack />;
}
