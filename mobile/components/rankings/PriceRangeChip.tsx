import { type PriceRange, priceRangeSchema } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { FieldError, TextField } from "@/components/TextField";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { formatPriceRange } from "@/utils/filterText";

const BOUNDS = ["priceMin", "priceMax"] as const;
const MAX_INPUT_LENGTH = 12;

interface PriceRangeProps {
  range: PriceRange;
  onChange: (range: PriceRange) => void;
}

function PriceRangeForm({ range, onChange }: PriceRangeProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const [texts, setTexts] = useState({
    priceMin: String(range.priceMin ?? ""),
    priceMax: String(range.priceMax ?? ""),
  });
  const { data: typedRange, error } = priceRangeSchema.safeParse(texts);
  const issue = error?.issues[0];

  function applyRange({ priceMin, priceMax }: PriceRange): void {
    closeSheet();
    onChange({ priceMin, priceMax });
  }

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        {BOUNDS.map((bound) => (
          <View key={bound} style={layout.fill}>
            <TextField
              label={t(`priceRange.${bound}`)}
              inputMode="decimal"
              maxLength={MAX_INPUT_LENGTH}
              value={texts[bound]}
              isInvalid={issue?.path[0] === bound}
              onChangeText={(text) => setTexts({ ...texts, [bound]: text })}
            />
          </View>
        ))}
      </View>
      {issue && <FieldError message={t(issue.code === "custom" ? "priceRange.reversed" : "priceRange.invalid")} />}
      <View style={layout.row}>
        <Button variant="outlined" label={t("common.clear")} onPress={() => applyRange({})} style={layout.fill} />
        <Button
          label={t("common.apply")}
          isDisabled={!typedRange}
          onPress={() => typedRange && applyRange(typedRange)}
          style={layout.fill}
        />
      </View>
    </View>
  );
}

export function PriceRangeChip(props: PriceRangeProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const title = t("priceRange.title");
  const rangeText = formatPriceRange(props.range);
  return (
    <Chip
      label={rangeText ?? t("priceRange.chip")}
      sheetTitle={title}
      isActive={rangeText !== null}
      onPress={() => openSheet(title, <PriceRangeForm {...props} />)}
    />
  );
}
