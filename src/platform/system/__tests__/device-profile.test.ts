import { DeviceType, getDeviceTypeAsync, getPlatformFeaturesAsync } from "expo-device";
import { Platform } from "react-native";
import { readDeviceProfile } from "@/platform/system/device-profile";
import { systemModule } from "@/platform/system/system-module";

jest.mock("expo-device", () => ({
  ...jest.requireActual("expo-device"),
  getDeviceTypeAsync: jest.fn(),
  getPlatformFeaturesAsync: jest.fn(),
}));
jest.mock("@/platform/system/system-module", () => ({ systemModule: { listNetworkInterfaces: jest.fn() } }));

beforeEach(() => {
  jest.mocked(getDeviceTypeAsync).mockResolvedValue(DeviceType.TABLET);
});

it.each([
  [["android.hardware.telephony"], "tablet", "present"],
  [["android.hardware.telephony.data"], "tablet", "present"],
  [["android.hardware.wifi"], "tablet", "absent"],
  [["android.hardware.sensor.hinge_angle"], "phone", "present"],
])(
  "classifies a wide Android device with %j as a %s whose modem is %s",
  async (features, formFactor, cellularHardware) => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.mocked(getPlatformFeaturesAsync).mockResolvedValue(features);

    expect(await readDeviceProfile()).toEqual({ formFactor, cellularHardware });
  },
);

it.each([
  [["lo0", "en0", "pdp_ip0"], "present"],
  [["lo0", "en0"], "absent"],
  [[], "unknown"],
])("reports the modem of an iPad with the interfaces %j as %s", async (interfaceNames, cellularHardware) => {
  jest.mocked(systemModule.listNetworkInterfaces).mockReturnValue(interfaceNames);

  expect(await readDeviceProfile()).toEqual({ formFactor: "tablet", cellularHardware });
});
