import { createContext, use } from "react";
import type { ColorSchemeName } from "react-native";

import type { BillingService } from "./billing";
import type { Sharing } from "./sharing";
import type { SocialSignIn } from "./socialSignIn";
import type { TokenStore } from "./tokenStore";
import type { Uploader } from "./uploader";

/** What an entry point hands to the app. */
export interface Services {
  apiBaseUrl: string;
  billing: BillingService;
  sharing: Sharing;
  socialSignIn: SocialSignIn;
  tokenStore: TokenStore;
  uploader: Uploader;
  setColorScheme: (scheme: ColorSchemeName) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices must be called inside ServicesContext");
  return services;
}
