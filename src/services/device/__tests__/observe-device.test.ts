import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { formatterAtom } from "@/atoms/settings-atoms";
import { launchApp } from "@dev/simulation/simulated-app";

it("launches with navigation when the device's profile cannot be read", async () => {
  jest.spyOn(console, "warn").mockImplementation();

  const { runtime } = await launchApp({
    configure: ({ adapters }) => jest.spyOn(adapters.device, "getProfile").mockRejectedValue(new Error("unavailable")),
  });

  expect(runtime.store.get(isNavigationSupportedAtom)).toBe(true);
});

it("formats times in a new time zone when the app becomes active", async () => {
  const { runtime, adapters } = await launchApp();
  const formatNoon = () => runtime.store.get(formatterAtom).formatTime(Date.parse("2026-09-12T12:00Z"));
  formatNoon();
  const { DateTimeFormat } = Intl;
  const timeZone = "Asia/Kathmandu";
  adapters.device.setAppActive(false);

  jest.spyOn(adapters.device, "getTimeZone").mockReturnValue(timeZone);
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
  adapters.device.setAppActive(true);

  expect(formatNoon()).toBe("17:45");
});
