import { useMutation } from "@tanstack/react-query";
import { millisecondsInSecond } from "date-fns/constants";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatAccountError } from "@/components/formatAccountError";
import { Button, Text, useShowToast } from "@/components/ui";
import { useAccountSession } from "@/hooks/useAccount";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { CONTROL_HEIGHTS } from "@/themes";

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendButton({ email, onResent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation("account");
  const session = useAccountSession();
  const showToast = useShowToast();
  // Counted by the clock, because timers pause while the user is in the mail app.
  const time = useCurrentTime(millisecondsInSecond);
  const [sentAt, setSentAt] = useState(time);
  const elapsedSeconds = Math.round((time - sentAt) / millisecondsInSecond);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  const request = useMutation({
    mutationFn: () => session.requestCode(email),
    onSuccess() {
      setSentAt(time);
      showToast({ message: t("code.resent") });
      onResent();
    },
    onError: (error) => showToast({ message: formatAccountError(error, { isGuest: true }) }),
  });

  if (remainingSeconds > 0) {
    return (
      <Text color="labelSecondary" align="center" style={styles.countdown}>
        {t("code.resendCountdown", { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      size="regular"
      label={t("code.resend")}
      isBusy={request.isPending}
      onPress={request.mutate}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { lineHeight: CONTROL_HEIGHTS.regular, fontVariant: ["tabular-nums"] },
});
