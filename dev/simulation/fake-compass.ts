import type { Compass } from "@/ports/compass";
import { createEventEmitter } from "@/utils/event-emitter";

interface FakeCompass extends Compass {
  setHeading: (headingDeg: number | null) => void;
}

export function createFakeCompass(): FakeCompass {
  const headings = createEventEmitter<number | null>();
  let headingDeg: number | null = null;
  return {
    subscribeToHeading(listener) {
      listener(headingDeg);
      return headings.subscribe(listener);
    },
    setHeading(value) {
      headingDeg = value;
      headings.emit(value);
    },
  };
}
