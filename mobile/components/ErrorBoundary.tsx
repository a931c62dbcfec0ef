import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppFrame } from "./AppFrame";
import { StateMessage } from "./StateMessage";

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="warning-outline"
      title={t("states.crashed")}
      hint={t("states.crashedHint")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}

/** The router renders this in place of the root layout after a render error. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppFrame>
      <CrashMessage onRetry={() => void retry()} />
    </AppFrame>
  );
}
