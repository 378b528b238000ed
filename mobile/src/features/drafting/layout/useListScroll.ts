import { type ReactElement, type RefObject, useCallback, useEffect, useRef } from "react";
import type { FlatList, View } from "react-native";

import { spacing } from "@/core/theme";

// A scroll command can reach the native view before new rows do, and is then clamped to the old
// content height. Offsets are absolute, so repeating the command is harmless.
const ATTEMPT_DELAYS_MS = [0, 50, 150];

export interface ListScroll {
  listRef: RefObject<FlatList<ReactElement> | null>;
  /** The first view of the list's content. */
  headerRef: RefObject<View | null>;
  scrollToOffset: (offset: number) => void;
  /** Moves `view` to the top of the list, just below the sticky row. */
  scrollToView: (view: View) => void;
  cancelScroll: () => void;
}

export function useListScroll(stickyHeight = 0): ListScroll {
  const listRef = useRef<FlatList<ReactElement>>(null);
  const headerRef = useRef<View>(null);
  const timers = useRef<ReturnType<typeof setTimeout>[]>([]);

  const cancelScroll = useCallback(() => timers.current.forEach(clearTimeout), []);
  useEffect(() => cancelScroll, [cancelScroll]);

  function scheduleAttempts(attemptScroll: () => void): void {
    cancelScroll();
    timers.current = ATTEMPT_DELAYS_MS.map((delay) => setTimeout(attemptScroll, delay));
  }

  function setOffset(offset: number): void {
    listRef.current?.scrollToOffset({ offset: Math.max(offset, 0), animated: false });
  }

  function alignView(view: View): void {
    headerRef.current?.measureInWindow((_headerX, headerY) =>
      view.measureInWindow((_viewX, viewY) =>
        setOffset(viewY - headerY - stickyHeight - spacing.md),
      ),
    );
  }

  return {
    listRef,
    headerRef,
    scrollToOffset: (offset) => scheduleAttempts(() => setOffset(offset)),
    scrollToView: (view) => {
      alignView(view);
      scheduleAttempts(() => alignView(view));
    },
    cancelScroll,
  };
}
