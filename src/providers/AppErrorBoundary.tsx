import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { PropsWithChildren, ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/components/ui";

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={TriangleAlert} title={t("crashed.title")} message={t("crashed.message")}>
        <Button label={t("crashed.action")} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Resetting mounts the navigator again, so the user is back on the first screen. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}
