declare module "saxen" {
  interface ParserEvents {
    openTag: (name: string, getAttributes: () => Partial<Record<string, string>>) => void;
    closeTag: () => void;
    /** Entities in `text` are not decoded. */
    text: (text: string) => void;
    cdata: (text: string) => void;
    error: (error: Error) => void;
  }

  export class Parser {
    on<Name extends keyof ParserEvents>(name: Name, listener: ParserEvents[Name]): this;
    write(xml: string): this;
    end(): Error | null;
  }

  export function decode(text: string): string;
}
