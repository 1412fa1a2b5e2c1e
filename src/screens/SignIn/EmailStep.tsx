import { useMutation } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { formatAccountError } from "@/components/formatAccountError";
import { Button, Card, Text, useTextInputProps } from "@/components/ui";
import { useAccountSession } from "@/hooks/useAccount";
import { hasFailure } from "@/sync";
import { createStylesHook, FONTS, FORM_ROW_HEIGHT, SPACING, TEXT_VARIANTS } from "@/themes";

import { StepLayout } from "./StepLayout";

interface EmailStepProps {
  email: string;
  onEmailChange: (email: string) => void;
  onCodeSent: (email: string) => void;
}

/** The server validates the address, so that its rule is declared once. */
export function EmailStep({ email, onEmailChange, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation("account");
  const styles = useStyles();
  const textInputProps = useTextInputProps();
  const session = useAccountSession();
  const request = useMutation({
    mutationFn: (address: string) => session.requestCode(address),
    onSuccess: (_result, address) => onCodeSent(address),
  });

  const isInvalid = hasFailure(request.error, "invalidInput");

  function sendCode(): void {
    if (!request.isPending) {
      request.mutate(email.trim());
    }
  }

  const field = (
    <Card style={isInvalid && styles.invalid}>
      <View style={styles.row}>
        <Text color="labelSecondary">{t("email.label")}</Text>
        <TextInput
          {...textInputProps}
          accessibilityLabel={t("email.label")}
          placeholder={t("email.placeholder")}
          value={email}
          onChangeText={onEmailChange}
          onSubmitEditing={sendCode}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          style={styles.input}
        />
      </View>
    </Card>
  );

  return (
    <StepLayout
      icon={RefreshCw}
      title={t("email.title")}
      message={t("email.message")}
      field={field}
      errorMessage={request.error && formatAccountError(request.error, { isGuest: true })}
    >
      <Button label={t("email.action")} isBusy={request.isPending} onPress={sendCode} />
    </StepLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  invalid: { borderColor: colors.negative },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FORM_ROW_HEIGHT,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.labelPrimary,
  },
}));
