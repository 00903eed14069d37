import { decode, Parser } from "saxen";
import { assertWithinLimit, ImportError } from "./import-error";

export type XmlAttributes = Partial<Record<string, string>>;

interface XmlHandlers {
  /** `name` includes any namespace prefix. Return true to receive the element's text in `closeElement`. */
  openElement: (name: string, getAttributes: () => XmlAttributes) => boolean;
  closeElement: (text: string) => void;
}

export interface TextSink {
  write: (text: string) => void;
  end: () => void;
}

/** saxen cuts character references to 16 bits, and Android's XML serialiser writes emoji as such references. */
function decodeEntities(text: string): string {
  if (!text.includes("&")) return text;
  const withSupplementaryCharacters = text.replace(/&#(\d+|x[\da-f]+);/gi, (reference, digits: string) => {
    const codePoint = Number(`0${digits}`);
    return codePoint > 0xffff && codePoint <= 0x10ffff ? String.fromCodePoint(codePoint) : reference;
  });
  return decode(withSupplementaryCharacters);
}

/** QGIS and GDAL name elements after the user's fields, as in `<ogr:päivä>`, and saxen refuses non-ASCII names. */
function renameGdalFields(xml: string): string {
  return xml.includes("ogr:") ? xml.replace(/<(\/?)ogr:[^\s<>/]+/g, "<$1ogr:field") : xml;
}

/** Parses XML that arrives in chunks of any size, in bounded memory. `write` and `end` throw `ImportError`. */
export function createXmlStream({ openElement, closeElement }: XmlHandlers): TextSink {
  const parser = new Parser();
  let hasContent = false;
  let hasEnded = false;
  let unparsedText = "";
  let lengthSinceStartTag = 0;
  /** 1 in an element whose text is collected, and more in markup within it, such as HTML in a description. */
  let textDepth = 0;
  let elementText = "";

  parser.on("openTag", (name, getAttributes) => {
    if (textDepth > 0) {
      textDepth += 1;
      return;
    }
    lengthSinceStartTag = 0;
    elementText = "";
    if (openElement(name, getAttributes)) textDepth = 1;
  });
  parser.on("closeTag", () => {
    if (textDepth > 0) textDepth -= 1;
    if (textDepth === 0) closeElement(elementText);
  });
  parser.on("text", (text) => {
    if (textDepth > 0) elementText += decodeEntities(text);
  });
  parser.on("cdata", (text) => {
    if (textDepth > 0) elementText += text;
  });
  parser.on("error", (error) => {
    throw new ImportError(hasEnded ? "truncated" : "malformed", `XML is not well-formed: ${error.message}`);
  });

  function checkFirstCharacter(text: string): void {
    const firstCharacter = text.trimStart().charAt(0);
    hasContent = firstCharacter !== "";
    if (hasContent && firstCharacter !== "<") {
      throw new ImportError("notGpx", `XML must start with "<", received ${JSON.stringify(firstCharacter)}`);
    }
  }

  return {
    write(text) {
      if (!hasContent) checkFirstCharacter(text);
      lengthSinceStartTag += text.length;
      // saxen ends a tag early when a chunk stops after a ">" inside an attribute value, so it gets whole tags only.
      const lastTagIndex = text.lastIndexOf("<");
      if (lastTagIndex === -1) {
        unparsedText += text;
      } else {
        parser.write(renameGdalFields(unparsedText + text.slice(0, lastTagIndex)));
        unparsedText = text.slice(lastTagIndex);
      }
      assertWithinLimit("textLength", lengthSinceStartTag);
    },
    end() {
      if (!hasContent) throw new ImportError("empty", "the file has no content");
      parser.write(unparsedText);
      hasEnded = true;
      parser.end();
    },
  };
}
