import type { Interaction } from "./feature-preview";

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 300;
const IDLE_TIMEOUT_MS = 2000;

async function waitForElement(testId: string): Promise<HTMLElement> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const elements = document.querySelectorAll<HTMLElement>(`[data-testid="${testId}"]:not([aria-disabled="true"])`);
    const visibleElement = [...elements].find((element) => !element.closest('[aria-hidden="true"]'));
    if (visibleElement) return visibleElement;
  }
  throw new Error(`no enabled element has testId ${testId}`);
}

export async function performInteraction(interaction: Interaction): Promise<void> {
  if (typeof interaction === "string") {
    const button = await waitForElement(interaction);
    // React Native Web enables a button's press handler in an effect, after the element already looks enabled.
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
    button.click();
    return;
  }
  if ("scrollToTestId" in interaction) {
    (await waitForElement(interaction.scrollToTestId)).scrollIntoView({ block: "nearest" });
    return;
  }
  const input = await waitForElement(interaction.testId);
  // React ignores an input event unless the value was assigned through the prototype's setter.
  Reflect.set(Object.getPrototypeOf(input) as object, "value", interaction.text, input);
  input.dispatchEvent(new Event("input", { bubbles: true }));
  if (interaction.shouldSubmit) input.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter", bubbles: true }));
}
