import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, FormSection } from "@/components/ui";
import {
  useAccount,
  useAccountSession,
  useRejectedRecords,
  useSyncProgress,
  useSyncSummary,
} from "@/hooks/useAccount";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useReportSaveError } from "@/hooks/useReportSaveError";

import { AccountRow } from "./AccountRow";
import { formatSyncSummary } from "./formatSyncSummary";
import { RejectedRecordsRow } from "./RejectedRecordsRow";

const CLOCK_INTERVAL_MS = 15_000;

function useSyncSummaryText(): string | undefined {
  const { data: summary } = useSyncSummary();
  const time = useCurrentTime(CLOCK_INTERVAL_MS);
  return summary && formatSyncSummary(summary, time);
}

function SignedInRow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation("account");
  const session = useAccountSession();
  const { status } = useSyncProgress();
  const summaryText = useSyncSummaryText();
  const reportSaveError = useReportSaveError();
  const failureMessage = useIsOnline() ? t("status.failed") : t("status.offline");

  return (
    <AccountRow
      title={email}
      status={status === "syncing" ? t("status.syncing") : summaryText}
      warning={status === "failed" ? failureMessage : undefined}
    >
      <Chip
        variant="outline"
        label={t("syncNow")}
        isDisabled={status === "syncing"}
        onPress={() => session.syncNow().catch(reportSaveError)}
      />
    </AccountRow>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { status, email } = useAccount();
  const summaryText = useSyncSummaryText();
  const { data: rejectedRecords = [] } = useRejectedRecords();
  const signInButton = (
    <Chip variant="outline" label={t("signIn")} onPress={() => navigation.navigate("SignIn")} />
  );

  return (
    <FormSection label={t("section")}>
      {email === null && (
        <AccountRow title={t("guest.title")} status={t("guest.message")}>
          {signInButton}
        </AccountRow>
      )}
      {email !== null && status === "expired" && (
        <AccountRow title={email} status={summaryText} warning={t("expired")}>
          {signInButton}
        </AccountRow>
      )}
      {email !== null && status === "signedIn" && <SignedInRow email={email} />}
      {rejectedRecords.length > 0 && <RejectedRecordsRow records={rejectedRecords} />}
    </FormSection>
  );
}
