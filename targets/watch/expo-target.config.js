/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "watch",
  name: "TaivalWatch",
  displayName: "Taival",
  bundleIdentifier: ".watchkitapp",
  deploymentTarget: "10.0",
  icon: "../../src/assets/images/icon.png",
  frameworks: ["SwiftUI", "WatchConnectivity"],
};
