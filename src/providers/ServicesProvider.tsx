import { onlineManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { createApiClient } from "@/api/client";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/types";

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Most queries read the device's storage, so none waits for a connection. The user retries. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [appServices] = useState(() => ({ ...services, api: createApiClient(services) }));

  useEffect(
    () => services.connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );

  return (
    <ServicesContext value={appServices}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
