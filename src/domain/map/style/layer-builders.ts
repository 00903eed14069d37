import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { MAP_FONTS } from "@/domain/map/map-assets";
import type { Expression } from "./expressions";

/** A layer that has not been assigned to a source. */
export type LayerTemplate =
  | Omit<FillLayerSpecification, "source">
  | Omit<LineLayerSpecification, "source">
  | Omit<CircleLayerSpecification, "source">
  | Omit<SymbolLayerSpecification, "source">;

export interface FeatureSelection {
  "source-layer"?: string;
  filter?: Expression;
  minzoom?: number;
  maxzoom?: number;
}

export function selectFeatures(sourceLayer: string, minzoom: number, ...conditions: Expression[]): FeatureSelection {
  return { "source-layer": sourceLayer, minzoom, ...(conditions.length > 0 && { filter: ["all", ...conditions] }) };
}

export function createFillLayer(id: string, selection: FeatureSelection, color: string | Expression): LayerTemplate {
  return { id, type: "fill", ...selection, paint: { "fill-color": color } };
}

interface LineOptions {
  color: string | Expression;
  width: number | Expression;
  /** Dash and gap lengths, in line widths. */
  dashes?: number[];
  opacity?: number | Expression;
}

export function createLineLayer(
  id: string,
  selection: FeatureSelection,
  { color, width, dashes, opacity = 1 }: LineOptions,
): LayerTemplate {
  return {
    id,
    type: "line",
    ...selection,
    layout: { "line-join": "round", "line-cap": dashes ? "butt" : "round" },
    paint: {
      "line-color": color,
      "line-width": width,
      "line-opacity": opacity,
      ...(dashes && { "line-dasharray": dashes }),
    },
  };
}

interface LabelOptions {
  text: Expression;
  size: number | Expression;
  color: string | Expression;
  haloColor: string;
  font?: keyof typeof MAP_FONTS;
  layout?: SymbolLayerSpecification["layout"];
}

export function createLabelLayer(
  id: string,
  selection: FeatureSelection,
  { text, size, color, haloColor, font = "regular", layout }: LabelOptions,
): LayerTemplate {
  return {
    id,
    type: "symbol",
    ...selection,
    layout: { "text-field": text, "text-font": [MAP_FONTS[font]], "text-size": size, "text-max-width": 8, ...layout },
    paint: { "text-color": color, "text-halo-color": haloColor, "text-halo-width": 1.5 },
  };
}
