/** In OPL with way locations, a reference to a node that the extract lacks has empty coordinates: `n42xy`. */
const MISSING_NODE_SUFFIX = "xy";
const MIN_RING_NODE_COUNT = 3;

/** A closed way with one of these tags is a loop rather than an area, unless it is tagged `area=yes`. */
const LINEAR_TAG_PATTERN = /(^T|,)((highway|railway|barrier|route)=|natural=coastline)/;
const AREA_TAG_PATTERN = /(^T|,)area=yes(,|$)/;

function isPresent(nodeReference: string): boolean {
  return !nodeReference.endsWith(MISSING_NODE_SUFFIX);
}

/** Joining the nodes on either side of a gap would invent a path, so each run of nodes becomes a way of its own. */
function splitLine(nodeReferences: string[]): string[][] {
  const runs: string[][] = [[]];
  for (const nodeReference of nodeReferences) {
    if (isPresent(nodeReference)) runs.at(-1)?.push(nodeReference);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

function closeRing(nodeReferences: string[]): string[][] {
  const ring = nodeReferences.slice(1).filter(isPresent);
  return ring.length < MIN_RING_NODE_COUNT ? [] : [[...ring.slice(-1), ...ring]];
}

function repairNodeList(tagField: string, nodeReferences: string[]): string[][] {
  const isClosed = nodeReferences[0] === nodeReferences.at(-1);
  const isArea = isClosed && (AREA_TAG_PATTERN.test(tagField) || !LINEAR_TAG_PATTERN.test(tagField));
  return isArea ? closeRing(nodeReferences) : splitLine(nodeReferences);
}

/**
 * Removes references to missing nodes, on which tilemaker aborts. `lines` is sorted OPL without metadata and with way
 * locations. The result is sorted too: the additional parts of split ways follow the last way, with new ids.
 */
export async function* repairWays(lines: AsyncIterable<string> | Iterable<string>): AsyncGenerator<string> {
  const additionalWays: string[] = [];
  let lastWayId = 0;

  function flushAdditionalWays(): string[] {
    return additionalWays.splice(0).map((fields, index) => `w${lastWayId + index + 1} ${fields}\n`);
  }

  for await (const line of lines) {
    if (!line.startsWith("w")) {
      if (additionalWays.length > 0) yield* flushAdditionalWays();
      yield `${line}\n`;
      continue;
    }
    const [idField = "", tagField = "", nodeField = ""] = line.split(" ");
    lastWayId = Number(idField.slice(1));
    const [firstWay, ...otherWays] = repairNodeList(tagField, nodeField.slice(1).split(",")).map(
      (nodeReferences) => `${tagField} N${nodeReferences.join()}`,
    );
    if (firstWay) yield `${idField} ${firstWay}\n`;
    additionalWays.push(...otherWays);
  }
  yield* flushAdditionalWays();
}
