import { normalizeText } from "@lotwise/core";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { FieldError, TextField } from "@/components/TextField";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useWatchGroups, useWatchlistUpdate } from "@/hooks/useWatchlist";
import { groupNameSchema, MAX_GROUP_NAME_LENGTH, upsertWatchGroup, type WatchGroup } from "@/services/watchlist";

interface GroupNameFormProps {
  /** The group to rename. Without one, the form creates a group. */
  group?: WatchGroup;
  onSaved?: (groupId: string) => void;
}

export function GroupNameForm({ group, onSaved }: GroupNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const updateWatchlist = useWatchlistUpdate();
  // Fixed for the form's lifetime, so that a repeated submit stores the same group.
  const [id] = useState(() => group?.id ?? randomUUID());
  const [text, setText] = useState(group?.name ?? "");
  const [failure, setFailure] = useState<"invalidName" | "duplicateName" | "notSaved" | null>(null);
  const otherGroups = useWatchGroups().filter((other) => other.id !== id);
  const usedNames = [t("common.all"), ...otherGroups.map(({ name }) => name)].map(normalizeText);

  async function saveGroup(): Promise<typeof failure> {
    const name = groupNameSchema.safeParse(text).data;
    if (name === undefined) return "invalidName";
    if (usedNames.includes(normalizeText(name))) return "duplicateName";
    if (!(await updateWatchlist((watchlist) => upsertWatchGroup(watchlist, { id, name })))) return "notSaved";
    closeSheet();
    onSaved?.(id);
    return null;
  }

  const submitForm = (): void => void saveGroup().then(setFailure);
  return (
    <View style={layout.stack}>
      <TextField
        autoFocus
        label={t("watchGroups.name")}
        defaultValue={group?.name}
        isInvalid={failure !== null}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
      {failure && <FieldError message={t(`watchGroups.${failure}`, { max: MAX_GROUP_NAME_LENGTH })} />}
      <Button label={t("common.save")} onPress={submitForm} />
    </View>
  );
}
