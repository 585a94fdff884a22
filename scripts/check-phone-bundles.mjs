// The iOS and Android bundles catch imports that only the web build accepts.
import { join } from "node:path";
import { APP_DIR, exportApp } from "./expo.mjs";

exportApp(["ios", "android"], join(APP_DIR, ".expo", "bundle-check"));
