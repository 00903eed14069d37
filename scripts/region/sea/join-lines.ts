import { group } from "d3-array";
import { getEndpoints, isRing, type Line } from "./line";

const getStartKey = (line: Line) => getEndpoints(line).start.join();
const getEndKey = (line: Line) => getEndpoints(line).end.join();

/** Appends to each line the one that starts where it ends. No line is reversed, as that would swap land and sea. */
export function joinLines(lines: Line[]): { rings: Line[]; openLines: Line[] } {
  const linesByStartKey = group(lines, getStartKey);
  const unusedLines = new Set(lines);

  function takeChain(firstLine: Line): Line {
    const chain: Line[] = [];
    let line: Line | undefined = firstLine;
    while (line) {
      chain.push(line === firstLine ? line : line.slice(1));
      unusedLines.delete(line);
      line = linesByStartKey.get(getEndKey(line))?.find((nextLine) => unusedLines.has(nextLine));
    }
    return chain.flat();
  }

  // An open chain must be taken from its first line. The lines that then remain form rings, which can start anywhere.
  const endKeys = new Set(lines.map(getEndKey));
  const joinedLines = lines.filter((line) => !endKeys.has(getStartKey(line))).map(takeChain);
  for (const line of unusedLines) joinedLines.push(takeChain(line));
  return { rings: joinedLines.filter(isRing), openLines: joinedLines.filter((line) => !isRing(line)) };
}
