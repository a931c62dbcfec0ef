import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { DataList } from "@/components/DataList";
import { StackScreen } from "@/components/StackScreen";
import { StateMessage } from "@/components/StateMessage";
import { StockCheckbox } from "@/components/watchlist/StockCheckbox";
import { layout } from "@/constants/layout";
import { useWatchGroup, useWatchItems, useWatchlistUpdate } from "@/hooks/useWatchlist";
import { isInGroup, setGroupMembership } from "@/services/watchlist";

export default function WatchlistGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const group = useWatchGroup(useLocalSearchParams<{ groupId?: string }>().groupId);
  const items = useWatchItems();
  const updateWatchlist = useWatchlistUpdate();
  if (!group) return <Redirect href="/watchlist" />;

  return (
    <StackScreen
      title={group.name}
      actions={
        <Button label={t("watchGroups.done")} onPress={() => router.dismissTo("/watchlist")} style={layout.fill} />
      }
    >
      <DataList
        items={items}
        error={null}
        filter={group.id}
        header={<AppText variant="caption">{t("watchGroups.membersHint")}</AppText>}
        emptyState={<StateMessage icon="star-outline" title={t("watchlist.empty")} />}
        renderItem={({ item }) => {
          const isMember = isInGroup(item, group.id);
          const toggleMembership = (): void =>
            void updateWatchlist((watchlist) => setGroupMembership(watchlist, group.id, [item], !isMember));
          return <StockCheckbox stock={item} isChecked={isMember} onToggle={toggleMembership} />;
        }}
      />
    </StackScreen>
  );
}
