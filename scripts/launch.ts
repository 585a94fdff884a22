// `npm start` and `npm run phone`, once set-up.mjs has installed and built what they need.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { Command } from "commander";
import { type RunningServer, startServer, stopOnSignal } from "../server/src/server";
import { readSettings, type Settings } from "../server/src/settings";
import { APP_DIR } from "./expo.mjs";
import { scriptOf } from "./run.mjs";

interface Options {
  demo?: true;
}
const DEMO_OPTION = ["--demo", "use throw-away data and a fictional network"] as const;

async function startBackend(settings: Settings, { demo }: Options): Promise<RunningServer> {
  if (!demo) return startServer(settings);
  const { DEMO_ACCOUNT, startDemoServer } = await import("../demo/server");
  const server = await startDemoServer(settings);
  console.log("\nThis is a demo: its people and companies are fictional, and its data goes when you stop it.");
  console.log(`Sign in as ${DEMO_ACCOUNT.email} with the password ${DEMO_ACCOUNT.password}`);
  return server;
}

const program = new Command("npm run").showHelpAfterError();

program
  .command("start")
  .description("serve the API and the web app at one address")
  .option(...DEMO_OPTION)
  .action(async (options: Options) => {
    const server = await startBackend(readSettings(), options);
    stopOnSignal(server);
    console.log(`\nOpen ${server.url}`);
  });

program
  .command("phone")
  .description("run the backend and Expo's development server; other options go to `expo start`")
  .option(...DEMO_OPTION)
  .allowUnknownOption()
  .allowExcessArguments()
  .action(async (options: Options, { args }: Command) => {
    // The phone calls the machine that serves its bundle, so the API has to listen beyond loopback.
    const server = await startBackend(readSettings({ ...process.env, HOST: process.env.HOST || "0.0.0.0" }), options);
    const { port } = new URL(server.url);
    console.log(`\nThe API is on port ${port}. Put the phone on the same network as this machine.`);
    const expo = spawn(process.execPath, [scriptOf("expo"), "start", "--clear", ...args], {
      cwd: APP_DIR,
      stdio: "inherit",
      env: { ...process.env, EXPO_PUBLIC_API_PORT: port, EXPO_NO_TELEMETRY: "1" },
    });
    for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
    const [status] = await once(expo, "exit");
    await server.stop();
    process.exit(status ?? 0);
  });

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === "EADDRINUSE" ? `${error.message}\nSet PORT to use another port.` : error.message);
  process.exit(1);
});
