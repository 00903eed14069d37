import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Banner } from "@/components/common/banner";
import { renderComponent } from "./render-component";

it("is announced by VoiceOver once, although its message changes", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  await renderComponent(<Banner tone="warning" icon="alert" message="No fix for 1 s" />);

  await screen.rerender(<Banner tone="warning" icon="alert" message="No fix for 2 s" />);

  expect(announce.mock.calls).toEqual([["No fix for 1 s"]]);
});
