import type { RequireContext } from "expo-router";
import { type ComponentType, type ReactElement, use } from "react";

interface RouteModule {
  default: ComponentType;
}

const rankingsAndLayouts = require.context("../mobile/app", true, /\/(index|_layout)\.tsx$/);
/** Only its keys are read, so it adds no screen to the first bundle. */
const routeListing = require.context("../mobile/app", true, /.*/, "lazy");

/**
 * The app's routes, with every screen except Rankings in a second bundle that loads in the background. Those screens are
 * a quarter of Metro's work on an empty cache.
 */
export function createSplitRoutes(): RequireContext {
  let loadedRoutes: RequireContext | undefined;
  const loadingRoutes = import("@/routes").then(({ routes }) => {
    loadedRoutes = routes;
    return routes;
  });

  function loadRoute(key: string): RouteModule {
    if (rankingsAndLayouts.keys().includes(key)) return rankingsAndLayouts<RouteModule>(key);
    function DeferredScreen(): ReactElement {
      // `use` suspends once even on a resolved promise.
      const routes = loadedRoutes ?? use(loadingRoutes);
      const Screen = routes<RouteModule>(key).default;
      return <Screen />;
    }
    return { default: DeferredScreen };
  }

  return Object.assign(loadRoute, routeListing);
}
