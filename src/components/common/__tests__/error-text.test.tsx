import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { ErrorText } from "@/components/common/error-text";
import { renderComponent } from "./render-component";

it("announces each new message to VoiceOver", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  await renderComponent(<ErrorText message={null} />);

  await screen.rerender(<ErrorText message="Enter a name." />);
  await screen.rerender(<ErrorText message="Use at most 60 characters." />);

  expect(announce.mock.calls).toEqual([["Enter a name."], ["Use at most 60 characters."]]);
});
