import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";

import { SongbookError } from "@/components/SongbookError";
import { Screen } from "@/components/ui";
import { DatabaseContext, refreshAffectedQueries } from "@/hooks/useDatabase";
import { useServices } from "@/hooks/useServices";
import { openDatabase } from "@/storage/database";

export function DatabaseProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const {
    data: database,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["database"],
    queryFn: () => openDatabase(services, "songbook.db"),
    staleTime: "static",
    gcTime: Infinity,
    structuralSharing: false,
  });

  useEffect(
    () => database?.subscribe((change) => refreshAffectedQueries(queryClient, change)),
    [database, queryClient],
  );

  if (!database) {
    return <Screen>{isError && <SongbookError onRetry={refetch} />}</Screen>;
  }
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}
