import { decode } from "saxen";
import { normalizeName } from "@/domain/text/name";

const MAX_ATTRIBUTION_LENGTH = 200;
/** `decode` knows only XML's entities and character references. */
const HTML_ENTITIES: Record<string, string> = { "&copy;": "©", "&nbsp;": " " };

/** Attributions are often HTML, which could refer to remote images. Only the text is kept. */
export function parseAttribution(html: string): string {
  const text = decode(html.replace(/<[^>]*>?/g, "")).replace(/&\w+;/g, (entity) => HTML_ENTITIES[entity] ?? " ");
  return normalizeName(text).slice(0, MAX_ATTRIBUTION_LENGTH);
}
