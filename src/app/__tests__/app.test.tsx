import { render, screen } from "@testing-library/react-native";
import { App } from "@/app/app";
import { UnsupportedSchemaError } from "@/storage/app-database";
import { launchApp } from "@dev/simulation/simulated-app";
import { openTab, pressButton, renderApp } from "@test/render-app";

async function renderFailedStart(error: Error, onRestart = jest.fn()) {
  jest.spyOn(console, "warn").mockImplementation();
  const runtime = Promise.reject(error);
  runtime.catch(() => undefined);
  await render(<App runtime={runtime} onRestart={onRestart} />);
}

it("selects the tab that is pressed", async () => {
  await renderApp(await launchApp());

  await openTab("Traces");

  expect(screen.getByRole("tab", { name: "Traces" })).toBeSelected();
});

it("is in Finnish on a Finnish device", async () => {
  await renderApp(await launchApp({ locale: "fi-FI" }));

  expect(screen.getByRole("tab", { name: "Kartta" })).toBeOnTheScreen();
});

it("is in English on a device in any other language", async () => {
  await renderApp(await launchApp({ locale: "sv-SE" }));

  expect(screen.getByRole("tab", { name: "Map" })).toBeOnTheScreen();
});

it("offers a restart after a failed start", async () => {
  const onRestart = jest.fn();
  await renderFailedStart(new Error("database or disk is full"), onRestart);

  await pressButton("Try again");

  expect(onRestart).toHaveBeenCalledTimes(1);
});

it("asks for an update when the database is from a newer version", async () => {
  await renderFailedStart(new UnsupportedSchemaError());

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});

it("offers a way back from a screen that throws", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const { runtime } = await launchApp();
  const stateWithoutTraceId = { routes: [{ name: "Tabs" }, { name: "TraceDetail" }] };
  await render(
    <App runtime={Promise.resolve(runtime)} onRestart={jest.fn()} initialNavigationState={stateWithoutTraceId} />,
  );
  await screen.findByText("This screen ran into a problem");

  await pressButton("Back");

  expect(screen.getByRole("tab", { name: "Dashboard" })).toBeSelected();
});
