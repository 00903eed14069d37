import { parseFixLog } from "../fix-log";

const HEADER = "ts,lat,lon";
const FIRST_ROW = "2026-09-12T09:00:00Z,68.07,24.08";
const SECOND_ROW = "2026-09-12T09:00:01Z,68.07,24.09";

it.each([
  { format: "CRLF", text: `${HEADER}\r\n${FIRST_ROW}\r\n${SECOND_ROW}\r\n` },
  { format: "mixed line endings", text: `${HEADER}\r\n${FIRST_ROW}\n${SECOND_ROW}\n` },
  { format: "a byte order mark", text: `\uFEFF${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}` },
  { format: "a blank last line", text: `${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}\n\n` },
])("reads a log with $format", ({ text }) => {
  expect(parseFixLog(text)).toMatchObject([
    { ts: Date.UTC(2026, 8, 12, 9, 0, 0), lon: 24.08 },
    { ts: Date.UTC(2026, 8, 12, 9, 0, 1), lon: 24.09 },
  ]);
});
