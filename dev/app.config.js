const { expo } = require("../mobile/app.json");

// Not the whole production configuration, because its relative paths do not resolve from here.
module.exports = {
  name: `${expo.name} Dev`,
  slug: expo.slug,
  scheme: `${expo.scheme}-dev`,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { package: `${expo.android.package}.dev` },
  // npm installs one copy of each native module, so the search for them would only delay Metro's start.
  experiments: { ...expo.experiments, typedRoutes: false, autolinkingModuleResolution: false },
};
