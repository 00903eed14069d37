import { screen } from "@testing-library/react-native";
import { Text } from "@/components/common/text";
import { renderComponent } from "./render-component";

it.each([{ "aria-live": "polite" }, { role: "alert" }] as const)(
  "is a live region for TalkBack with %j",
  async (props) => {
    await renderComponent(<Text {...props}>Off route</Text>);

    expect(screen.getByText("Off route")).toHaveProp("accessibilityLiveRegion", "polite");
  },
);
