/** Screen reader announcements. iOS has no live regions, and Android has none on a `Text`. */
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Announces `message` whenever it changes, but not on mount. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) {
      previousMessageRef.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
