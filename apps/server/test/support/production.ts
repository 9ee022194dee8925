import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { expect, onTestFinished } from "vitest";

import { DEV_SETTINGS } from "@skyglint/dev/server/start";
import { createHttpClient } from "@skyglint/tests/support/http";
import { PATIENTLY } from "@skyglint/tests/support/patience";

import { readConfig, toFeedSettings } from "../../src/config";

/** The production settings that lead to a test server's database, mail catcher and stand-in feeds. */
export function settingsFor({ databaseUrl, mailCatcher, feeds }) {
  const { settings } = feeds;
  const environment = {
    ...DEV_SETTINGS,
    HOST: "127.0.0.1",
    PORT: "0",
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailCatcher.url,
    CELESTRAK_URL: settings.celestrak.url,
    SATNOGS_URL: settings.satnogs.url,
    GCAT_URL: settings.gcat.url,
    LAUNCH_LIBRARY_URL: settings.launchLibrary.url,
    NASA_URL: settings.nasa.url,
    SPACEFLIGHT_NEWS_URL: settings.spaceflightNews.url,
    WIKIDATA_URL: settings.wikimedia.wikidataUrl,
    WIKIPEDIA_URL: settings.wikimedia.wikipediaUrl,
    COMMONS_URL: settings.wikimedia.commonsUrl,
    AIRCRAFT_URL: settings.aircraft.urlTemplate,
  };
  // A feed that is missing above would fall back on its real provider.
  expect(JSON.stringify(toFeedSettings(readConfig(environment)))).not.toMatch(
    /:\/\/(?!127\.0\.0\.1:)/,
  );
  return environment;
}

/** Starts an entry point of src/ in a process of its own, with no settings but these. */
export function startEntry(file, settings, args = []) {
  const path = fileURLToPath(new URL(`../../src/${file}`, import.meta.url));
  const child = spawn(process.execPath, ["--import", "tsx", path, ...args], { env: settings });
  let output = "";
  child.stdout.on("data", (text) => (output += text));
  child.stderr.on("data", (text) => (output += text));
  const ended = once(child, "close").then(([exitCode]) => ({ exitCode, output }));

  function kill(signal) {
    child.kill(signal);
    return ended;
  }
  onTestFinished(() => kill("SIGKILL"));
  return { ended, kill, readOutput: () => output };
}

export async function startProductionServer(settings) {
  const { kill, readOutput } = startEntry("main.ts", settings);
  const listening = /"port":(\d+),"msg":"Listening"/;
  await expect.poll(readOutput, PATIENTLY).toMatch(listening);
  const url = `http://127.0.0.1:${listening.exec(readOutput())[1]}`;
  return { kill, readOutput, url, api: createHttpClient(url) };
}
