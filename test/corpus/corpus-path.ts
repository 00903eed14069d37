import path from "node:path";

export function getCorpusPath(...segments: string[]): string {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory) {
    throw new Error("CORPUS_DIRECTORY must name the directory that contains fixes/, gpx/, osm/ and routing/");
  }
  return path.resolve(corpusDirectory, ...segments);
}
