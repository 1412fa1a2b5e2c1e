import { onlineManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, type ReactElement, type ReactNode } from "react";

import { createApiClient } from "@/api/client";
import { ServicesContext, type AppServices } from "@/hooks/useServices";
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

interface Clients {
  queryClient: QueryClient;
  appServices: AppServices;
}

const clientsByServices = new WeakMap<Services, Clients>();

/**
 * The clients outlive the component tree, which Android mounts again after a change of the system
 * text size or language. A new query client would open a second session on the same database.
 */
function getClients(services: Services): Clients {
  const clients = clientsByServices.get(services) ?? {
    queryClient: createQueryClient(),
    appServices: { ...services, api: createApiClient(services) },
  };
  clientsByServices.set(services, clients);
  return clients;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const { queryClient, appServices } = getClients(services);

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
