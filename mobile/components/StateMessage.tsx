import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import { useStore } from "@/hooks/useStore";
import { convertToFailure, describeFailure, isOfflineFailure } from "@/utils/failureText";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface StateMessageProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, error or not-found state. */
export function StateMessage({ icon, title, hint, action }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={40} color="secondaryText" />
      <AppText variant="row" style={styles.text}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

export function LoadError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const { marketSync, refreshMarketData } = useServices();
  const hasPipelineError = useStore(marketSync, ({ meta }) => meta?.pipeline.status === "ERROR");
  const action = { label: t("common.retry"), onPress: () => void refreshMarketData() };
  const failure = convertToFailure(error);
  if (failure.kind === "NOT_PUBLISHED") {
    const hint = hasPipelineError ? t("states.exchangeFailedHint") : describeFailure(t, error);
    return <StateMessage icon="hourglass-outline" title={t("states.notPublished")} hint={hint} action={action} />;
  }
  const icon = isOfflineFailure(failure) ? "cloud-offline-outline" : "warning-outline";
  return <StateMessage icon={icon} title={t("states.error")} hint={describeFailure(t, error)} action={action} />;
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 8, paddingVertical: 48, paddingHorizontal: 12 },
  text: { textAlign: "center" },
  button: { marginTop: 8, minWidth: 140 },
});
