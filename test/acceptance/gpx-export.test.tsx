import { waitFor } from "@testing-library/react-native";
import { readGpx } from "@/domain/gpx/__tests__/read-gpx";
import { launchApp } from "@dev/simulation/simulated-app";
import { openTab, pressButton, pressTestId, renderApp } from "@test/render-app";

it("opens the share sheet with a GPX 1.1 file that has all 100 points of a stored trace", async () => {
  const app = await launchApp({ settings: { logIntervalSec: 1 } });
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(100 * app.walker.speedMps);
  await app.runtime.trip.runCommand("stop");
  const [trace] = (await app.runtime.traces.listTraces("", 1)).items;
  const { sharedFiles } = app.adapters.traceFiles;
  await renderApp(app);

  await openTab("Traces");
  await pressTestId(`trace-row-${trace?.id}`);
  await pressButton("Export GPX");

  await waitFor(() => expect(sharedFiles).toMatchObject([{ type: "gpx" }]));
  const text = new TextDecoder().decode(sharedFiles[0]?.bytes);
  expect(text).toContain('<gpx version="1.1" creator="Taival" xmlns="http://www.topografix.com/GPX/1/1">');
  expect(readGpx(text).tracks.map(({ points }) => points.length)).toEqual([100]);
});
