import { normalizeName } from "@/domain/text/name";

const MAX_ATTRIBUTION_LENGTH = 200;
const ENTITIES: Record<string, string> = { "&copy;": "©", "&#169;": "©", "&amp;": "&", "&nbsp;": " ", "&quot;": '"' };

/** Attributions are often HTML, which could refer to remote images. Only the text is kept. */
export function parseAttribution(html: string): string {
  const text = html.replace(/<[^>]*>?/g, "").replace(/&#?\w+;/g, (entity) => ENTITIES[entity] ?? " ");
  return normalizeName(text).slice(0, MAX_ATTRIBUTION_LENGTH);
}
