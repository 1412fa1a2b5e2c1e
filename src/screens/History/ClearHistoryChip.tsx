import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ConfirmationSheet } from "@/components/ui";
import { useClearHistory } from "@/hooks/useHistory";

export function ClearHistoryChip(): ReactElement {
  const { t } = useTranslation("history");
  const clearHistory = useClearHistory();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    clearHistory();
    setIsConfirming(false);
  }

  return (
    <>
      <Chip
        variant="outline"
        icon={Trash}
        label={t("clear.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t("clear.title")}
          message={t("clear.message")}
          confirmation={{ label: t("clear.confirm"), onPress: handleConfirm }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
