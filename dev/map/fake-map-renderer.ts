import { useEffect } from "react";
import type { MapRenderer, MapViewProps } from "@/ports/map-renderer";
import { BASE_STYLE_OPTIONS } from "./map-fixtures";

interface FakeMapRenderer extends MapRenderer {
  /** Committed renders of all map views. */
  renderCount: number;
  /** The props of the map view that rendered last. Throws when none has. */
  getProps: () => MapViewProps;
}

/** Draws nothing, and records what it is asked to draw. */
export function createFakeMapRenderer(): FakeMapRenderer {
  let lastProps: MapViewProps | undefined;

  function recordRender(props: MapViewProps): void {
    lastProps = props;
    renderer.renderCount += 1;
  }

  const renderer: FakeMapRenderer = {
    renderCount: 0,
    isPressSupported: true,
    prepareAssets: async () => BASE_STYLE_OPTIONS.assets,
    MapView: function FakeMapView(props) {
      useEffect(() => recordRender(props));
      return null;
    },
    getProps() {
      if (!lastProps) throw new Error("no MapView has rendered");
      return lastProps;
    },
  };
  return renderer;
}
