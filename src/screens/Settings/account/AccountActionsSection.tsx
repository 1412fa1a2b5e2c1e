import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatAccountError } from "@/components/formatAccountError";
import { Card, ConfirmationSheet, MenuRow, useShowToast } from "@/components/ui";
import { useAccount, useAccountSession, useSyncSummary } from "@/hooks/useAccount";
import { useReportSaveError } from "@/hooks/useReportSaveError";

function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "signOut" });
  const session = useAccountSession();
  const reportSaveError = useReportSaveError();
  const count = useSyncSummary().data?.pendingCount ?? 0;

  function signOut(): void {
    onClose();
    session.signOut().catch(reportSaveError);
  }

  return (
    <ConfirmationSheet
      title={t("title")}
      message={count > 0 ? t("pendingMessage", { count }) : t("message")}
      confirmation={{ label: t("action"), variant: "primary", onPress: signOut }}
      onClose={onClose}
    />
  );
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "deletion" });
  const session = useAccountSession();
  const { email } = useAccount();
  const showToast = useShowToast();
  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast({ message: t("done") }),
    onError: (error) => showToast({ message: formatAccountError(error, { isGuest: false }) }),
    onSettled: onClose,
  });

  return (
    <ConfirmationSheet
      title={t("title")}
      message={t("message", { email })}
      confirmation={{ label: t("action"), isBusy: deletion.isPending, onPress: deletion.mutate }}
      onClose={onClose}
    />
  );
}

export function AccountActionsSection(): ReactElement | null {
  const { t } = useTranslation("account");
  const { status } = useAccount();
  const [openSheet, setOpenSheet] = useState<"signOut" | "deletion" | null>(null);

  if (status !== "signedIn") {
    return null;
  }
  return (
    <>
      <Card>
        <MenuRow
          icon={LogOut}
          label={t("signOut.action")}
          onPress={() => setOpenSheet("signOut")}
        />
        <MenuRow
          isDestructive
          icon={Trash}
          label={t("deletion.action")}
          onPress={() => setOpenSheet("deletion")}
        />
      </Card>
      {openSheet === "signOut" && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === "deletion" && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
