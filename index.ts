import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { App } from "@/App";
import { createNativeServices } from "@/services/native";

// app.config.ts refuses to build without this address.
const services = createNativeServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(App, { services }));
