// Taiwan shows gains and buying in red, and losses and selling in green.
const light = {
  background: "#FFFFFF",
  surface: "#F9FAFB",
  controlSurface: "#F3F4F6",
  border: "#EBECEF",
  text: "#111827",
  secondaryText: "#646B78",
  primary: "#164951",
  onPrimary: "#FFFFFF",
  primaryTint: "#DFE9EB",
  /** Chart marks that stand behind a `primary` one. */
  primaryMuted: "#A3BCC0",
  positive: "#D0214B",
  negative: "#15793F",
  danger: "#D0214B",
  warningText: "#92400E",
  warningSurface: "#FEF3C7",
  hero: "#164951",
  heroText: "#FFFFFF",
  heroSecondaryText: "#C3D6D9",
  heroPositive: "#FF94A8",
  heroNegative: "#6FD895",
  heroWarningText: "#FCD34D",
  heroAccent: "#7CCBD8",
  heroBorder: "#456D74",
  shortAverage: "#B45309",
  mediumAverage: "#2563EB",
  longAverage: "#7C3AED",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: "#1F2937",
  surface: "#374151",
  controlSurface: "#374151",
  border: "#4B5563",
  text: "#F9FAFB",
  secondaryText: "#B4BBC6",
  primary: "#7CCBD8",
  onPrimary: "#0D3540",
  primaryTint: "#164951",
  primaryMuted: "#527F8C",
  positive: "#FF94A8",
  negative: "#6FD895",
  danger: "#FF94A8",
  warningText: "#FCD34D",
  warningSurface: "#453516",
  shortAverage: "#FBBF24",
  mediumAverage: "#93C5FD",
  longAverage: "#D8B4FE",
};

export const COLORS = { light, dark };
