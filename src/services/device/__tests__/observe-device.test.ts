import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { launchApp } from "@dev/simulation/simulated-app";

it("launches with navigation when the device's profile cannot be read", async () => {
  jest.spyOn(console, "warn").mockImplementation();

  const { runtime } = await launchApp({
    configure: ({ adapters }) => jest.spyOn(adapters.device, "getProfile").mockRejectedValue(new Error("unavailable")),
  });

  expect(runtime.store.get(isNavigationSupportedAtom)).toBe(true);
});
