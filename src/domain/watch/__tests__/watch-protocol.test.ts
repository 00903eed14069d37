import { decodeRequest, encodeMessage } from "@/domain/watch/watch-protocol";
import messages from "@test/fixtures/watch-messages.json";
import { fc } from "@test/seeded-properties";

const { stop } = messages.requests;
const MALFORMED = { type: "error", reason: "malformed" };

it.each(Object.entries(messages.requests))("decodes every field of the %s fixture", (_name, request) => {
  const decodedRequest = decodeRequest(JSON.stringify(request));

  expect(JSON.parse(encodeMessage(decodedRequest))).toEqual(request);
});

it.each([
  ["a toggle", { action: "toggle" }],
  ["an unknown type", { type: "navigate" }],
  ["no protocolVersion", { protocolVersion: undefined }],
  ["no tripEpoch", { tripEpoch: undefined }],
  ["an empty commandId", { commandId: "" }],
  ["a commandId of 65 characters", { commandId: "x".repeat(65) }],
  ["phoneTimeMs as text", { phoneTimeMs: "1000" }],
])("rejects a command with %s as malformed", (_description, changes) => {
  expect(decodeRequest(JSON.stringify({ ...stop, ...changes }))).toEqual(MALFORMED);
});

it("rejects arbitrary text and JSON as malformed", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(decodeRequest(text)).toEqual(MALFORMED);
    }),
  );
});

it("reports another protocolVersion whatever the other fields are", () => {
  expect(decodeRequest('{"protocolVersion":2}')).toEqual({ type: "error", reason: "unsupportedVersion" });
});

it("ignores fields that a newer watch app adds", () => {
  expect(decodeRequest('{"protocolVersion":1,"type":"poll","batteryPercent":80}')).toEqual({ type: "poll" });
});
