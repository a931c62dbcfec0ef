import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { CARD_PADDING, layout, RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";

interface CardProps extends ViewProps {
  /** The brand-colored card. Its text uses the `hero` color tokens. */
  isHero?: boolean;
}

export function Card({ isHero, style, ...props }: CardProps): ReactElement {
  const colors = useColors();
  const colorStyle = isHero
    ? { backgroundColor: colors.hero, borderColor: colors.hero }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.card, colorStyle, style]} {...props} />;
}

/** A card's first line. `children` sit opposite the title, and move under it when both do not fit. */
export function CardHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={[layout.spreadRow, styles.header]}>
      <ColumnText role="heading" variant="row">
        {title}
      </ColumnText>
      <View style={[layout.wrappingRow, layout.shrink]}>{children}</View>
    </View>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  card: { gap: 8, padding: CARD_PADDING - BORDER_WIDTH, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.card },
  header: { flexWrap: "wrap" },
});
