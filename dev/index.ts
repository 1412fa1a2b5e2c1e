import "@expo/metro-runtime";
import "./browserPreview.css";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { createNativeServices } from "@/services/native";

import { createBrowserFakes } from "./fakes";
import { filterBrowserWarnings } from "./filterBrowserWarnings";

// The API runs beside the bundler. On a phone, @expo/metro-runtime sets `window.location` to it.
const apiUrl = `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
const services = createNativeServices(apiUrl);

if (Platform.OS === "web") {
  Object.assign(services, createBrowserFakes());
  filterBrowserWarnings();
}

registerRootComponent(() => createElement(App, { services }));
