import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, TitleBar, useShowToast } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/routes";

import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation("account");
  const showToast = useShowToast();
  const [typedEmail, setTypedEmail] = useState(useAccount().email ?? "");
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  function finishSignIn(): void {
    showToast({ message: t("code.signedIn", { email: codeRecipient }) });
    navigation.goBack();
  }

  return (
    <Screen>
      <TitleBar title={t("signIn")} onDismiss={navigation.goBack} />
      {codeRecipient === null ? (
        <EmailStep email={typedEmail} onEmailChange={setTypedEmail} onCodeSent={setCodeRecipient} />
      ) : (
        <CodeStep
          email={codeRecipient}
          onChangeEmail={() => setCodeRecipient(null)}
          onSignedIn={finishSignIn}
        />
      )}
    </Screen>
  );
}
