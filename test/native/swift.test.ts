import { readFileSync } from "node:fs";
import swiftGrammar from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import messages from "@test/fixtures/watch-messages.json";
import { listNativeSources } from "./list-sources";

registerDynamicLanguage({ swift: swiftGrammar });

const parseFile = (filePath: string) => parse("swift", readFileSync(filePath, "utf8")).root();

/** The parser recovers from a missing token by inserting a leaf without text, not an ERROR node. */
function listErrorLines(node: SgNode): number[] {
  const isError = node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

it.each(listNativeSources(".swift"))("parses %s", (filePath) => {
  expect(listErrorLines(parseFile(filePath))).toEqual([]);
});

it.each(["func run( {}", "let value = max(1, 2", "struct {"])("detects the syntax error in %j", (source) => {
  expect(listErrorLines(parse("swift", source).root())).not.toEqual([]);
});

// Codable derives JSON keys and values from these names.
describe("Messages.swift", () => {
  const { requests, replies } = messages;
  const root = parseFile("targets/watch/Messages.swift");

  function listMemberNames(typeName: string, memberKind: string): string[] {
    const type = root.find({ rule: { kind: "class_declaration", has: { field: "name", regex: `^${typeName}$` } } });
    const members = type?.findAll({ rule: { kind: memberKind } }) ?? [];
    return members.flatMap((member) => member.fieldChildren("name")).map((name) => name.text());
  }

  it.each([
    ["PollRequest", requests.poll],
    ["CommandRequest", requests.stop],
    ["Snapshot", replies.running.snapshot],
    ["FormattedMeasurement", replies.running.snapshot.speed],
  ])("gives %s the fields of its fixture", (typeName, fixture) => {
    expect(listMemberNames(typeName, "property_declaration")).toEqual(Object.keys(fixture));
  });

  it.each([
    ["PollReply", replies.running],
    ["CommandReply", replies.applied],
  ])("gives Envelope and %s the fields of their fixture", (typeName, fixture) => {
    const fieldNames = ["Envelope", typeName].flatMap((name) => listMemberNames(name, "property_declaration"));

    expect(fieldNames).toEqual(Object.keys(fixture));
  });

  const snapshots = Object.values(replies).flatMap((reply) => ("snapshot" in reply ? reply.snapshot : []));

  it.each([
    ["TripAction", Object.values(requests).flatMap((request) => ("action" in request ? request.action : []))],
    ["CommandResult", Object.values(replies).flatMap((reply) => ("result" in reply ? reply.result : []))],
    ["TripState", snapshots.map((snapshot) => snapshot.tripState)],
    ["Status", snapshots.map((snapshot) => snapshot.status)],
  ])("gives %s a case for every value in the fixtures", (typeName, values) => {
    expect(listMemberNames(typeName, "enum_entry")).toEqual(expect.arrayContaining(values));
  });
});
