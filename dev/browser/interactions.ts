import type { Drag, Interaction } from "./feature-preview";

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 300;
const IDLE_TIMEOUT_MS = 2000;
const DRAG_STEP_COUNT = 12;
const MOUSE_POINTER = { pointerId: 1, pointerType: "mouse", isPrimary: true };

function waitUntilIdle(): Promise<unknown> {
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
}

function findElement(testId: string): HTMLElement | undefined {
  const elements = document.querySelectorAll<HTMLElement>(`[data-testid="${testId}"]:not([aria-disabled="true"])`);
  return [...elements].find((element) => !element.parentElement?.closest('[aria-hidden="true"]'));
}

async function waitForElement(testId: string): Promise<HTMLElement> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const element = findElement(testId);
    if (element) return element;
  }
  throw new Error(`no enabled element has testId ${testId}`);
}

/** Repeats until the element's y position is stable, because a virtualised list grows as it scrolls. */
async function scrollToElement(testId: string): Promise<HTMLElement> {
  let previousY: number | undefined;
  for (;;) {
    const element = await waitForElement(testId);
    await waitUntilIdle();
    if (element.getBoundingClientRect().y === previousY) return element;
    element.scrollIntoView({ block: "nearest" });
    previousY = element.getBoundingClientRect().y;
  }
}

async function dragAcross({ dragTestId, startFraction, endFraction }: Drag): Promise<void> {
  const element = await scrollToElement(dragTestId);
  const { x, y, width, height } = element.getBoundingClientRect();

  // Gesture Handler listens to pointer events, and maplibre-gl to mouse events.
  async function dispatchEvents(phase: "down" | "move" | "up", progress: number): Promise<void> {
    const clientX = x + width * (startFraction + progress * (endFraction - startFraction));
    const init = { bubbles: true, clientX, clientY: y + height / 2, buttons: phase === "up" ? 0 : 1 };
    element.dispatchEvent(new PointerEvent(`pointer${phase}`, { ...init, ...MOUSE_POINTER }));
    element.dispatchEvent(new MouseEvent(`mouse${phase}`, init));
    await new Promise(requestAnimationFrame);
  }

  await dispatchEvents("down", 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) await dispatchEvents("move", step / DRAG_STEP_COUNT);
  await dispatchEvents("up", 1);
}

export async function performInteraction(interaction: Interaction): Promise<void> {
  if (typeof interaction === "string") {
    const button = await waitForElement(interaction);
    // React Native Web enables a button's press handler in an effect, after the element already looks enabled.
    await waitUntilIdle();
    button.click();
    return;
  }
  if ("optionalTestId" in interaction) {
    await waitUntilIdle();
    findElement(interaction.optionalTestId)?.click();
    return;
  }
  if ("scrollToTestId" in interaction) {
    await scrollToElement(interaction.scrollToTestId);
    return;
  }
  if ("dragTestId" in interaction) {
    await dragAcross(interaction);
    return;
  }
  const input = await waitForElement(interaction.testId);
  // React ignores an input event unless the value was assigned through the prototype's setter.
  Reflect.set(Object.getPrototypeOf(input) as object, "value", interaction.text, input);
  input.dispatchEvent(new Event("input", { bubbles: true }));
}
