import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatAccountError } from "@/components/formatAccountError";
import { Button } from "@/components/ui";
import { useAccountSession } from "@/hooks/useAccount";
import { hasFailure } from "@/sync";

import { CODE_LENGTH, CodeField } from "./CodeField";
import { ResendButton } from "./ResendButton";
import { StepLayout } from "./StepLayout";

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation("account");
  const session = useAccountSession();
  const [code, setCode] = useState("");
  const verification = useMutation({
    mutationFn: (fullCode: string) => session.verifyCode(email, fullCode),
    onError(error) {
      // After any other failure the same code is worth sending again.
      if (hasFailure(error, "codeNotValid")) {
        setCode("");
      }
    },
  });

  function verifyCode(fullCode: string): void {
    verification.mutate(fullCode, { onSuccess: onSignedIn });
  }

  function changeCode(newCode: string): void {
    if (verification.isPending) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) {
      verifyCode(newCode);
    }
  }

  return (
    <StepLayout
      icon={Mail}
      title={t("code.title")}
      message={t("code.message", { email })}
      field={
        <CodeField
          code={code}
          isInvalid={hasFailure(verification.error, "codeNotValid")}
          onCodeChange={changeCode}
        />
      }
      errorMessage={verification.error && formatAccountError(verification.error, { isGuest: true })}
    >
      <Button
        label={t("signIn")}
        isBusy={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <ResendButton email={email} onResent={() => changeCode("")} />
      <Button
        variant="plain"
        size="regular"
        label={t("code.changeEmail")}
        onPress={onChangeEmail}
      />
    </StepLayout>
  );
}
