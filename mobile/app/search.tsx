import { MAX_SEARCH_LENGTH } from "@lotwise/core";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { DataDateLabel } from "@/components/DataDateLabel";
import { DataList } from "@/components/DataList";
import { SearchResultRow } from "@/components/search/SearchResultRow";
import { StackScreen } from "@/components/StackScreen";
import { StateMessage } from "@/components/StateMessage";
import { Input } from "@/components/TextField";
import { layout } from "@/constants/layout";
import { useSearchResults } from "@/hooks/useMarketData";
import { useWatchGroup } from "@/hooks/useWatchlist";

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode, groupId } = useLocalSearchParams<{ mode?: "add"; groupId?: string }>();
  const group = useWatchGroup(groupId);
  const [text, setText] = useState("");
  const query = { q: text.trim() };
  const { data, error } = useSearchResults(query);

  const input = (
    <Input
      autoFocus
      label={t("search.placeholder")}
      placeholder={t("search.placeholder")}
      autoCapitalize="none"
      clearButtonMode="while-editing"
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={setText}
      style={layout.fill}
    />
  );
  const emptyState =
    query.q === "" ? (
      <StateMessage icon="search-outline" title={t("search.prompt")} hint={t("search.promptHint")} />
    ) : (
      <StateMessage
        icon="search-outline"
        title={t("search.noResults", { text: query.q })}
        hint={t("search.noResultsHint")}
      />
    );

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <StackScreen title={input}>
        <DataList
          items={data?.rows}
          error={error}
          filter={query}
          header={data?.rows.length ? <DataDateLabel dataDate={data.dataDate} /> : undefined}
          emptyState={emptyState}
          renderItem={({ item }) =>
            data ? (
              <SearchResultRow row={item} dataDate={data.dataDate} isAdding={mode === "add"} group={group} />
            ) : null
          }
        />
      </StackScreen>
    </KeyboardAvoidingView>
  );
}
