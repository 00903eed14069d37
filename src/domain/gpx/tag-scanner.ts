interface TagHandlers {
  /** `name` includes any namespace prefix. Return false to skip the element's descendants. */
  openElement: (name: string) => boolean;
  closeElement: () => void;
}

/** A start tag, an end tag or an empty-element tag. An attribute value may contain ">", but never "<". */
const TAG_PATTERN = /<\/?([^\s!?/<>]+)(?=[\s/>])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>/y;
const IGNORED_MARKUP_PATTERN = /<!--[^]*?-->|<!\[CDATA\[[^]*?\]\]>|<\?[^]*?\?>|<!DOCTYPE[^<>]*>/y;
/** Incomplete markup is matched again with each chunk, so this bounds the time of one call. */
const MAX_MARKUP_LENGTH = 100_000;
/** After any of these, text that looks like a start tag need not have an end tag. */
const AMBIGUOUS_MARKUP = ["<!", "<?", "/>"];

/** Returns `xml.length` when `text` is absent. */
function findText(xml: string, text: string, fromIndex: number): number {
  const index = xml.indexOf(text, fromIndex);
  return index === -1 ? xml.length : index;
}

/**
 * Finds the end of the element whose content starts at `contentIndex`, and of each adjacent sibling with the same name,
 * by searching for that name alone. It stops before an element whose end only a scan of every tag can identify.
 */
function findSiblings(xml: string, name: string, contentIndex: number): { elementCount: number; endIndex: number } {
  const [startText, endText] = [`<${name}`, `</${name}`];
  const ambiguousIndex = Math.min(...AMBIGUOUS_MARKUP.map((text) => findText(xml, text, contentIndex)));
  let elementCount = 0;
  let endIndex = contentIndex;
  let searchIndex = contentIndex;
  let hasSibling = true;
  while (hasSibling) {
    const endTagIndex = findText(xml, endText, searchIndex);
    const nextStartIndex = findText(xml, startText, searchIndex);
    const isAmbiguous = nextStartIndex < endTagIndex || ambiguousIndex < endTagIndex;
    if (isAmbiguous || xml[endTagIndex + endText.length] !== ">") break;
    elementCount += 1;
    endIndex = endTagIndex + endText.length + 1;
    searchIndex = nextStartIndex + startText.length;
    hasSibling = xml[searchIndex] === " " && xml.indexOf("<", endIndex) === nextStartIndex;
  }
  return { elementCount, endIndex };
}

/**
 * Returns a function to call with each consecutive chunk of an XML document. It is several times faster than a parser,
 * because it jumps over skipped elements and validates nothing. It reports nothing after markup that it cannot match.
 */
export function createTagScanner({ openElement, closeElement }: TagHandlers): (text: string) => void {
  let xml = "";
  /** 1 in an element whose descendants are skipped, and more in those descendants. */
  let skippedDepth = 0;

  function enterElement(name: string): void {
    if (skippedDepth > 0 || !openElement(name)) skippedDepth += 1;
  }

  function exitElement(): void {
    if (skippedDepth > 0) skippedDepth -= 1;
    if (skippedDepth === 0) closeElement();
  }

  /** The first of the siblings has been entered. Returns the index at which to continue. */
  function skipSiblings(name: string, contentIndex: number): number {
    const { elementCount, endIndex } = findSiblings(xml, name, contentIndex);
    for (let index = 0; index < elementCount; index += 1) {
      if (index > 0) enterElement(name);
      exitElement();
    }
    return endIndex;
  }

  /** Returns the index after the markup that starts at `index`, or -1 when it is incomplete. */
  function scanMarkup(index: number): number {
    TAG_PATTERN.lastIndex = index;
    const name = TAG_PATTERN.exec(xml)?.[1];
    if (name === undefined) {
      IGNORED_MARKUP_PATTERN.lastIndex = index;
      return IGNORED_MARKUP_PATTERN.test(xml) ? IGNORED_MARKUP_PATTERN.lastIndex : -1;
    }

    const tagEnd = TAG_PATTERN.lastIndex;
    const isEndTag = xml[index + 1] === "/";
    if (!isEndTag) enterElement(name);
    if (isEndTag || xml[tagEnd - 2] === "/") {
      exitElement();
      return tagEnd;
    }
    return skippedDepth > 0 ? skipSiblings(name, tagEnd) : tagEnd;
  }

  return (text) => {
    if (xml.length > MAX_MARKUP_LENGTH) return;
    xml += text;
    let index = xml.indexOf("<");
    while (index !== -1) {
      const markupEnd = scanMarkup(index);
      if (markupEnd === -1) break;
      index = xml.indexOf("<", markupEnd);
    }
    xml = index === -1 ? "" : xml.slice(index);
  };
}
