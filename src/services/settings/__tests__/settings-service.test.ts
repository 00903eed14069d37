import { settingsAtom } from "@/atoms/settings-atoms";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { launchApp } from "@dev/simulation/simulated-app";

async function loadSettings(storedText: string) {
  const { runtime } = await launchApp({ snapshot: { keyValueItems: { settings: storedText } } });
  return runtime.store.get(settingsAtom);
}

it("keeps a changed setting after a relaunch", async () => {
  const app = await launchApp();
  await app.runtime.settings.updateSettings({ speedUnit: "knots" });

  const { runtime } = await app.relaunchApp();

  expect(runtime.store.get(settingsAtom).speedUnit).toBe("knots");
});

it("replaces only the invalid stored fields with their defaults", async () => {
  const settings = await loadSettings(JSON.stringify({ speedUnit: "furlongs", altitudeUnit: "ft", logIntervalSec: 0 }));

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, altitudeUnit: "ft" });
});

it.each(["{", "null", "[]"])("uses the defaults when the stored text is %j", async (storedText) => {
  expect(await loadSettings(storedText)).toEqual(DEFAULT_SETTINGS);
});

it("keeps a cleared server address empty although the build has a default", async () => {
  const app = await launchApp({ settings: { routerUrl: "https://router.test" } });
  await app.runtime.settings.updateSettings({ routerUrl: "" });

  const { runtime } = await app.relaunchApp();

  expect(runtime.store.get(settingsAtom).routerUrl).toBe("");
});

it.each([{ logIntervalSec: 1 }, { logIntervalSec: 30 }, { autoPauseKmh: 0.5 }, { autoPauseKmh: 3 }])(
  "accepts %j",
  async (changes) => {
    const { runtime } = await launchApp();

    await runtime.settings.updateSettings(changes);

    expect(runtime.store.get(settingsAtom)).toMatchObject(changes);
  },
);

it.each([{ logIntervalSec: 0 }, { logIntervalSec: 31 }, { autoPauseKmh: 0.4 }, { autoPauseKmh: 3.1 }])(
  "rejects %j",
  async (changes) => {
    const { runtime } = await launchApp();

    await expect(runtime.settings.updateSettings(changes)).rejects.toThrow(Object.keys(changes).join());
  },
);
