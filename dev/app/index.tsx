import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import "./quiet-three";

// Required, not imported: each of the two loads modules that cannot run where the other does.
registerRootComponent(
  Platform.OS === "web"
    ? require("./browser/browser-app").BrowserApp
    : require("./phone-app").PhoneApp,
);
