import { screen } from "@testing-library/react-native";
import { Button } from "@/components/common/button";
import { DISABLED_OPACITY } from "@/constants/layout";
import { renderComponent } from "./render-component";

it("is dimmed when disabled", async () => {
  await renderComponent(<Button label="Save" isDisabled onPress={jest.fn()} />);

  expect(screen.getByRole("button")).toHaveStyle({ opacity: DISABLED_OPACITY });
});

it("is disabled without being dimmed while loading", async () => {
  await renderComponent(<Button label="Finding a route" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole("button", { disabled: true })).not.toHaveStyle({ opacity: DISABLED_OPACITY });
});
