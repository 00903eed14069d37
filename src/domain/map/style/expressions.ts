import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Language } from "@/domain/settings/language";

export type Expression = ExpressionSpecification;

export function matchAttribute(attribute: string, values: string[]): Expression {
  return ["match", ["get", attribute], values, true, false];
}

export function matchClass(...classNames: string[]): Expression {
  return matchAttribute("class", classNames);
}

export function matchGeometry(type: "Point" | "LineString" | "Polygon"): Expression {
  return ["match", ["geometry-type"], [type, `Multi${type}`], true, false];
}

/** The keys of `valuesByZoom` must be integers, which JavaScript lists in ascending order. */
export function interpolateByZoom(valuesByZoom: Record<number, number | Expression>): Expression {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ["interpolate", ["exponential", 1.4], ["zoom"], ...stops] as Expression;
}

/** The bundled fonts lack most scripts of Asia and Africa, so a Latin spelling precedes the local one. */
export function getLocalizedName(language: Language): Expression {
  return ["coalesce", ["get", `name:${language}`], ["get", "name:latin"], ["get", "name"], ""];
}
