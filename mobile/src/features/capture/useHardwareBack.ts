import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Makes Android's back button call `onBack` instead of closing the screen. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
