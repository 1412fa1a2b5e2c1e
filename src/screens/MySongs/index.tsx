import type { ReactElement } from "react";

import { SkeletonRows } from "@/components/ui";

import { ImportReview } from "./import/ImportReview";
import { useFileImport } from "./import/useFileImport";
import { SongLibrary } from "./SongLibrary";

export function MySongsScreen(): ReactElement {
  const { isReading, result, pickFiles, clearResult } = useFileImport();

  if (isReading) {
    return <SkeletonRows />;
  }
  if (result) {
    return <ImportReview {...result} onPickFiles={pickFiles} onClose={clearResult} />;
  }
  return <SongLibrary onPressImport={pickFiles} />;
}
