import messages from "@test/fixtures/watch-messages.json";
import { launchWithWatch, sendAction, sendJson, walkWithWatch } from "./watch-requests";

const { requests, replies } = messages;

/** `fixture`, with matchers for the values that differ in every run. */
function createExpectedReply(fixture: { snapshot: object; commandId?: string }) {
  return {
    ...fixture,
    commandId: fixture.commandId && expect.any(String),
    snapshot: { ...fixture.snapshot, tripEpoch: expect.any(String), phoneTimeMs: expect.any(Number) },
  };
}

it("answers the first poll with the idle fixture", async () => {
  const reply = await sendJson(await launchWithWatch(), JSON.stringify(requests.poll));

  expect(reply).toEqual(createExpectedReply(replies.idle));
});

it("answers a poll during a trip with the running fixture", async () => {
  const reply = await sendJson(await walkWithWatch(), JSON.stringify(requests.poll));

  expect(reply).toEqual(createExpectedReply(replies.running));
});

it("answers Pause during a trip with the applied fixture", async () => {
  expect(await sendAction(await walkWithWatch(), "pause")).toEqual(createExpectedReply(replies.applied));
});

it("answers Start during a trip with the ignored fixture", async () => {
  expect(await sendAction(await walkWithWatch(), "start")).toEqual(createExpectedReply(replies.ignored));
});

it("answers another trip's Stop with the stale fixture", async () => {
  const reply = await sendJson(await walkWithWatch(), JSON.stringify(requests.stop));

  expect(reply).toEqual(createExpectedReply(replies.stale));
});

it("answers Start without location permission with the needsApp fixture", async () => {
  const app = await launchWithWatch({
    configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "undetermined" }),
  });

  expect(await sendAction(app, "start")).toEqual(createExpectedReply(replies.needsApp));
});

it("answers a truncated command with the malformed fixture", async () => {
  const reply = await sendJson(await launchWithWatch(), JSON.stringify(requests.stop).slice(0, -1));

  expect(reply).toEqual(replies.malformed);
});

it("answers a newer watch app with the unsupportedVersion fixture", async () => {
  const reply = await sendJson(await launchWithWatch(), JSON.stringify({ ...requests.poll, protocolVersion: 2 }));

  expect(reply).toEqual(replies.unsupportedVersion);
});
