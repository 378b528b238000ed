import * as Haptics from "expo-haptics";
import { useEffect, useRef } from "react";

import { invalidateRunLists } from "@/core/api/cacheUpdates";
import type { Run } from "@/core/api/runs";
import { isUnfinished } from "@/features/runs";

/** When the run finishes on screen, plays a haptic and refreshes the balance and the lists. */
export function useCompletionFeedback(run: Run | undefined): void {
  const wasUnfinished = useRef(false);
  useEffect(() => {
    if (!run) return;
    if (wasUnfinished.current && !isUnfinished(run)) {
      const feedbackTypes = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(
        run.status === "done" ? feedbackTypes.Success : feedbackTypes.Error,
      );
      invalidateRunLists(run.projectId);
    }
    wasUnfinished.current = isUnfinished(run);
  }, [run]);
}
