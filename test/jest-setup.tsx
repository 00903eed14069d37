import "react-native-gesture-handler/jestSetup";
import type { ReactNode } from "react";

// These libraries need their native halves at import. Device access needs no mock, because it is injected.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated/src/initializers", () => ({ initializeReanimatedModule: () => undefined }));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: unknown }>("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

// An icon is a private-use character, which would become part of its button's accessible name.
jest.mock("@expo/vector-icons/createIconSet", () => ({ __esModule: true, default: () => () => null }));

// Closed swipe actions ignore presses, so tests see them open. The browser tests perform the gesture.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => ({
  __esModule: true,
  default: ({ children, renderRightActions }: { children: ReactNode; renderRightActions: () => ReactNode }) => (
    <>
      {children}
      {renderRightActions()}
    </>
  ),
}));
