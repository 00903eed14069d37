import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { App } from "@/app/app";
import type { TabParamList } from "@/app/route-types";
import type { SimulatedApp } from "@dev/simulation/simulated-app";

export const user = userEvent.setup();

/** Mounts the whole app on its Dashboard. */
export async function renderApp(app: SimulatedApp): Promise<void> {
  await render(<App runtime={Promise.resolve(app.runtime)} onRestart={jest.fn()} />);
  await screen.findByTestId("tab-Dashboard", { includeHiddenElements: true });
}

export async function pressTestId(testId: string): Promise<void> {
  await user.press(await screen.findByTestId(testId));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole("button", { name }));
}

/** What a screen reader does for a custom action, or to adjust a slider. */
export async function fireAccessibilityAction(
  element: Parameters<typeof fireEvent>[0],
  actionName: string,
): Promise<void> {
  await fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
}

export function openTab(tabName: keyof TabParamList): Promise<void> {
  return pressTestId(`tab-${tabName}`);
}

/** Lets simulated time pass while the app is mounted. */
export function advanceTime(app: SimulatedApp, durationMs: number): Promise<void> {
  return act(() => app.advanceTime(durationMs));
}
