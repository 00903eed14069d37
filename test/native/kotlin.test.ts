import { execFileSync, spawnSync } from "node:child_process";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import messages from "@test/fixtures/watch-messages.json";
import { listNativeSources } from "./list-sources";

const OUTPUT_DIRECTORY = "output/kotlin";

/** These import nothing from Android, Google Play services or Expo. */
const PLATFORM_FREE_SOURCES = [
  "wear/src/main/java/app/taival/wear/session",
  "modules/taival-wear-link/android/src/main/java/app/taival/wearlink/RequestDispatcher.kt",
  "test/native/kotlin",
];

/** Kotlin's standard library has no JSON parser, so the fixtures are compiled in as maps. */
function formatKotlinLiteral(value: unknown): string {
  if (typeof value !== "object" || value === null) return JSON.stringify(value);
  const entries = Object.entries(value).map(([key, item]) => `"${key}" to ${formatKotlinLiteral(item)}`);
  return `mapOf(${entries.join(", ")})`;
}

function runKotlinTests(): string[][] {
  const fixturesPath = `${OUTPUT_DIRECTORY}/Fixtures.kt`;
  const jarPath = `${OUTPUT_DIRECTORY}/tests.jar`;
  const fixtures = {
    REQUESTS: messages.requests,
    REPLIES: messages.replies,
    APP_NOT_RUNNING_JSON: JSON.stringify(messages.replies.appNotRunning),
  };
  const declarations = Object.entries(fixtures).map(([name, value]) => `val ${name} = ${formatKotlinLiteral(value)}`);
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(fixturesPath, declarations.join("\n"));

  execFileSync("kotlinc", [...PLATFORM_FREE_SOURCES, fixturesPath, "-Werror", "-d", jarPath]);
  const output = execFileSync("kotlin", ["-classpath", jarPath, "TestRunnerKt"], { encoding: "utf8" });
  return output
    .trim()
    .split("\n")
    .map((line) => line.split("\t"));
}

it("passes ktlint", () => {
  const { error, status, stdout } = spawnSync("ktlint", listNativeSources(".kt"), { encoding: "utf8" });

  expect({ error, status, stdout }).toEqual({ status: 0, stdout: "" });
});

it.each(runKotlinTests())("%s", (_name, outcome) => {
  expect(outcome).toBe("passed");
});
