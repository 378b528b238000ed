export { AccountScreen } from "./AccountScreen";
export { DeleteAccountScreen } from "./DeleteAccountScreen";
export { useLanguageSync } from "./hooks";
export { DisclaimerScreen, YourDataScreen } from "./InformationScreens";
export { SettingsScreen } from "./SettingsScreen";
