import { parseServerUrl } from "../server-url";

it.each([
  [" router.test/api\n", "https://router.test/api"],
  ["Http://localhost:8002", "http://localhost:8002"],
  ["", ""],
  ["file:///maps/tiles.json", null],
  ["my server", null],
  ["http:/192.168.1.5:8002", null],
  ["http//router.test", null],
  ["https://https://router.test", null],
  ["https://router.test\\@other.test", null],
  ["https://router.test:port", null],
])("reads the server address %j as %j", (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});
