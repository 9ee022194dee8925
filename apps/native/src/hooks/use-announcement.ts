import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say each new message. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
