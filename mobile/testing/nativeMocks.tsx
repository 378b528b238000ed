/** Replaces the native modules that jest-expo does not mock. */
import type { ModalProps } from "react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-glass-effect", () => ({ isLiquidGlassAvailable: () => false }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: jest.requireActual("crypto").randomUUID,
}));

// React Native's own mock never calls onDismiss, which iOS does once a modal is hidden.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { useEffect, useRef } = jest.requireActual<typeof import("react")>("react");
  function Modal({ visible, onDismiss, children }: ModalProps) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (wasVisible.current && !visible && process.env.EXPO_OS === "ios") onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});
