import { BackHandler, Platform } from "react-native";

/** Returns a function that presses the button and returns whether the app consumed the press. */
export function mockAndroidBackButton(): () => unknown {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  return () => addListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 });
}
