import { createContext } from "react";

import type { ApiClient } from "@/api/client";
import type { Services } from "@/services/types";

import { useRequiredContext } from "./useRequiredContext";

export interface AppServices extends Services {
  api: ApiClient;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
