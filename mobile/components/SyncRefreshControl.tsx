import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useServices } from "@/contexts/services-context";
import { useColors } from "@/contexts/theme-context";

/** Pull-to-refresh. It forwards its props because on Android the scroll view passes itself in as `children`. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const { refreshMarketData } = useServices();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await refreshMarketData();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={() => void refreshData()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
