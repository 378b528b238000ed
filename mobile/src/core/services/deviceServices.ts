import { Appearance } from "react-native";

import type { Services } from ".";
import { storeBilling } from "./billing";
import { nativeSharing } from "./sharing";
import { googleSignIn } from "./socialSignIn";
import { secureTokenStore } from "./tokenStore";
import { nativeUploader } from "./uploader";

export const deviceServices: Omit<Services, "apiBaseUrl"> = {
  billing: storeBilling,
  sharing: nativeSharing,
  socialSignIn: googleSignIn,
  tokenStore: secureTokenStore,
  uploader: nativeUploader,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
