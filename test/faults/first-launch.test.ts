import { launchApp } from "@dev/simulation/simulated-app";
import type { Snapshot } from "@dev/simulation/simulator";
import { createAppProcess } from "./app-process";
import { NO_STORAGE_FAULTS } from "./faulty-connection";

/** What the first launch leaves behind when it dies before its first statement, before its second, and so on. */
async function* interruptFirstLaunch(): AsyncGenerator<Snapshot> {
  for (let statementsUntilDeath = 0; ; statementsUntilDeath += 1) {
    const { launchRuntime, finalSnapshot } = await createAppProcess({ ...NO_STORAGE_FAULTS, statementsUntilDeath });
    const snapshot = await Promise.race([finalSnapshot, launchRuntime().then(() => null)]);
    if (!snapshot) return;
    yield snapshot;
  }
}

async function readSchemaAfterLaunch(snapshot?: Snapshot): Promise<unknown[]> {
  const { runtime } = await launchApp({ snapshot });
  return runtime.database.query("SELECT name, sql FROM sqlite_schema ORDER BY name");
}

it("completes the schema after process death at any statement of the first launch", async () => {
  expect.hasAssertions();
  const expectedSchema = await readSchemaAfterLaunch();

  for await (const snapshot of interruptFirstLaunch()) {
    expect(await readSchemaAfterLaunch(snapshot)).toEqual(expectedSchema);
  }
});
