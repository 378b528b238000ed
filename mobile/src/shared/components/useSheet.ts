import { useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";

export interface SheetController {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  /**
   * Closes the sheet, and runs `action` once it is gone. iOS cannot present another sheet, a
   * modal screen or a system picker while a sheet is still being dismissed.
   */
  closeThen: (action: () => void) => void;
  /** Called by `Sheet`. */
  handleDismissed: () => void;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);
  const actions = useMemo(
    () => ({
      open: () => {
        Keyboard.dismiss();
        setIsOpen(true);
      },
      close: () => setIsOpen(false),
      closeThen: (action: () => void) => {
        pendingAction.current = action;
        setIsOpen(false);
      },
      handleDismissed: () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        action?.();
      },
    }),
    [],
  );
  return useMemo(() => ({ isOpen, ...actions }), [isOpen, actions]);
}
