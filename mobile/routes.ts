import type { RequireContext } from "expo-router";

export const routes: RequireContext = require.context("./app");
