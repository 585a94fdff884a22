import { registerRootComponent } from "expo";
import { defineBackgroundTask } from "@/services/background-task";
import { catchUpUnattended } from "@/stores/catch-up";
import { App } from "./App";

// The system may start the app for this task alone, with nothing rendered.
defineBackgroundTask(catchUpUnattended);
registerRootComponent(App);
