import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import account from "./en/account.json";
import common from "./en/common.json";
import diagrams from "./en/diagrams.json";
import favorites from "./en/favorites.json";
import history from "./en/history.json";
import music from "./en/music.json";
import mySongs from "./en/mySongs.json";
import notes from "./en/notes.json";
import search from "./en/search.json";
import settings from "./en/settings.json";
import sheet from "./en/sheet.json";

const ENGLISH_RESOURCES = {
  account,
  common,
  diagrams,
  favorites,
  history,
  music,
  mySongs,
  notes,
  search,
  settings,
  sheet,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof ENGLISH_RESOURCES;
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: ENGLISH_RESOURCES },
  lng: "en",
  defaultNS: "common",
  // React Native renders text as text; the print HTML does its own escaping.
  interpolation: { escapeValue: false },
});
