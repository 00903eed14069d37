import { screen, userEvent } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { ModalBackground, ModalLayer } from "@/components/common/modal-layer";
import { Text } from "@/components/common/text";
import { mockAndroidBackButton } from "@test/android-back";
import { renderComponent } from "./render-component";

function ScreenWithModal({ isOpen = true, onDismiss }: { isOpen?: boolean; onDismiss?: () => void }) {
  return (
    <ModalBackground>
      <Text>Screen content</Text>
      {isOpen && (
        <ModalLayer position="center" onDismiss={onDismiss}>
          <Text>Modal content</Text>
        </ModalLayer>
      )}
    </ModalBackground>
  );
}

it("hides the screen, but not the modal, from screen readers", async () => {
  await renderComponent(<ScreenWithModal />);

  expect(screen.queryByText("Screen content")).toBeNull();
  expect(screen.getByText("Modal content")).toBeOnTheScreen();
});

it("gives the screen back to screen readers when it closes", async () => {
  await renderComponent(<ScreenWithModal />);

  await screen.rerender(<ScreenWithModal isOpen={false} />);

  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});

it("hides a modal from screen readers while another covers it", async () => {
  await renderComponent(
    <>
      <ScreenWithModal />
      <ModalLayer position="center">
        <Text>Topmost content</Text>
      </ModalLayer>
    </>,
  );

  expect(screen.queryByText("Modal content")).toBeNull();
  expect(screen.getByText("Topmost content")).toBeOnTheScreen();
});

it("closes a keyboard that would cover it", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderComponent(<ScreenWithModal />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("is dismissed by a tap on the backdrop", async () => {
  const onDismiss = jest.fn();
  await renderComponent(<ScreenWithModal onDismiss={onDismiss} />);

  await userEvent.press(screen.getByTestId("modal-backdrop"));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it("is dismissed by Android's back button", async () => {
  const pressBack = mockAndroidBackButton();
  const onDismiss = jest.fn();
  await renderComponent(<ScreenWithModal onDismiss={onDismiss} />);

  pressBack();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it("keeps Android's back button from the screen when it cannot be dismissed", async () => {
  const pressBack = mockAndroidBackButton();

  await renderComponent(<ScreenWithModal />);

  expect(pressBack()).toBe(true);
});
