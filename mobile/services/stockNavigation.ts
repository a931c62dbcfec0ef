import { router } from "expo-router";

export function openStockDetail(code: string): void {
  router.navigate({ pathname: "/stock/[code]", params: { code } });
}
