import { onlineManager, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useStore } from "zustand";

import { SongbookError } from "@/components/SongbookError";
import { Screen } from "@/components/ui";
import { SessionContext } from "@/hooks/useAccount";
import { useAppStateChange } from "@/hooks/useAppStateChange";
import { DatabaseContext, refreshAffectedQueries } from "@/hooks/useDatabase";
import { useServices } from "@/hooks/useServices";
import { openAccountSession, type AccountSession } from "@/sync";

function OpenSessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: AccountSession }>): ReactElement {
  const queryClient = useQueryClient();
  const database = useStore(session.accountStore, (account) => account.database);

  useEffect(
    () => database.subscribe((change) => refreshAffectedQueries(queryClient, change)),
    [database, queryClient],
  );

  useEffect(() => {
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) {
        void session.requestSync();
      }
    });
  }, [session]);

  // Also on leaving the foreground, since a suspended app cannot run its delayed sync.
  useAppStateChange((status) => {
    if (status === "active" || status === "background") {
      void session.requestSync();
    }
  });

  return (
    <SessionContext value={session}>
      <DatabaseContext value={database}>{children}</DatabaseContext>
    </SessionContext>
  );
}

/** Opens the songbook and restores its account. A songbook that cannot be opened is never reset. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  // The query cache keeps the one session for as long as the app runs.
  const {
    data: session,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["accountSession"],
    queryFn: () => openAccountSession(services, services.api),
    staleTime: "static",
    gcTime: Infinity,
  });

  if (!session) {
    return <Screen>{isError && <SongbookError onRetry={refetch} />}</Screen>;
  }
  return <OpenSessionProvider session={session}>{children}</OpenSessionProvider>;
}
