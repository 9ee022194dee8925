import { useBackButton } from "@/hooks/use-navigation";

/** Render it only while there is a step to go back to, so that the first one can leave the app. */
export function BackButtonHandler({ onBack }: { onBack(): void }): null {
  useBackButton(onBack);
  return null;
}
