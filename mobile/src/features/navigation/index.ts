export { ErrorBoundary } from "./ErrorBoundary";
export { NotFoundScreen } from "./NotFoundScreen";
export { RootLayout } from "./RootLayout";
export { SignedInLayout, signedInSettings } from "./SignedInLayout";
export { TabsLayout } from "./TabsLayout";
