import { registerApp } from "@/registerApp";

import { requireApiBaseUrl } from "@/core/config/appConfig";
import { deviceServices } from "@/core/services/deviceServices";

registerApp({ ...deviceServices, apiBaseUrl: requireApiBaseUrl() });
