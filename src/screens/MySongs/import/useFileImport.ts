import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import { useDatabase } from "@/hooks/useDatabase";
import { useServices } from "@/hooks/useServices";
import type { PickedFile } from "@/services/types";
import { listUserSongs } from "@/storage/userSongs";

import { readPickedFiles, type ImportResult } from "./readPickedFiles";

interface FileImport {
  isReading: boolean;
  /** What the picked files hold, or null while there is nothing to review. */
  result: ImportResult | null;
  pickFiles: () => void;
  clearResult: () => void;
}

export function useFileImport(): FileImport {
  const { t } = useTranslation("mySongs");
  const { filePicker } = useServices();
  const database = useDatabase();
  const showToast = useShowToast();

  function reportError(): void {
    showToast({ message: t("import.pickerFailed") });
  }

  const reading = useMutation({
    mutationFn: async (files: PickedFile[]) =>
      readPickedFiles(files, await listUserSongs(database)),
    onError: reportError,
    gcTime: 0,
  });
  const picking = useMutation({
    mutationFn: () => filePicker.pickFiles(),
    onSuccess(files) {
      if (files.length > 0) {
        reading.mutate(files);
      }
    },
    onError: reportError,
  });

  return {
    isReading: reading.isPending,
    result: reading.data ?? null,
    pickFiles() {
      // The system picker rejects a second request while it is open.
      if (!picking.isPending) {
        picking.mutate();
      }
    },
    clearResult: reading.reset,
  };
}
