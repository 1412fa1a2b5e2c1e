import "@expo/metro-runtime";
import "./browserPreview.css";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { createNativeServices } from "@/services/native";

import { createBrowserFakes } from "./fakes";

const isBrowser = Platform.OS === "web";

// The API runs on the computer that serves this bundle.
const bundlerAddress = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
const apiHost = new URL(`http://${bundlerAddress}`).hostname;
const nativeServices = createNativeServices(
  `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
);
const services = isBrowser ? { ...nativeServices, ...createBrowserFakes() } : nativeServices;

registerRootComponent(() => createElement(App, { services }));
