import type { IconName } from "@/components/common/icon";
import { WAYPOINT_ICONS } from "@/components/waypoints/waypoint-icons";
import { ICON_CODE_POINTS } from "@/constants/icon-code-points";
import type { MapColors } from "@/domain/map/style/map-colors";
import { LANDMARK_POI_TYPES, OVERNIGHT_POI_TYPES, SERVICE_POI_TYPES } from "@/domain/map/style/poi-types";

/** A square image. `size` is in density-independent pixels. */
interface Icon {
  size: number;
  svg: string;
}

function drawGlyph(name: IconName, centerX: number, centerY: number, size: number, color: string) {
  const baselineY = centerY + size * 0.375;
  return `<text x="${centerX - size / 2}" y="${baselineY}" font-size="${size}" fill="${color}">&#${ICON_CODE_POINTS[name]};</text>`;
}

function drawBadge(name: IconName, size: number, color: string, contrastColor: string): Icon {
  const center = size / 2;
  const disc = `<circle cx="${center}" cy="${center}" r="${center - 1}" fill="${color}" stroke="${contrastColor}" stroke-width="${size / 16}"/>`;
  return { size, svg: disc + drawGlyph(name, center, center, size * 0.6, contrastColor) };
}

/** The tip is at the middle of the bottom edge. */
function drawPin(color: string, outlineColor: string, content: string): Icon {
  const outline = "M20 39C17 33 7 25 7 14.5a13 13 0 0 1 26 0C33 25 23 33 20 39Z";
  return {
    size: 40,
    svg: `<path d="${outline}" fill="${color}" stroke="${outlineColor}" stroke-width="2" stroke-linejoin="round"/>${content}`,
  };
}

function drawStrokes(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawIcons(colors: MapColors): Record<string, Icon> {
  const { halo, overlayCasing } = colors;
  const drawPoiIcons = (poiTypes: { icon: IconName; color: keyof MapColors }[], size: number) =>
    Object.fromEntries(poiTypes.map(({ icon, color }) => [icon, drawBadge(icon, size, colors[color], halo)]));
  const waypointIcons = Object.entries(WAYPOINT_ICONS).map(
    ([kind, icon]) => [`waypoint-${kind}`, drawBadge(icon, 26, colors.waypoint, overlayCasing)] as const,
  );
  return {
    ...drawPoiIcons(OVERNIGHT_POI_TYPES, 22),
    ...drawPoiIcons([...LANDMARK_POI_TYPES, ...SERVICE_POI_TYPES], 18),
    ...Object.fromEntries(waypointIcons),
    city: { size: 8, svg: `<circle cx="4" cy="4" r="2.8" fill="${colors.minorLabel}" stroke="${halo}"/>` },
    peak: {
      size: 14,
      svg: `<path d="M7 1.5 13 12H1Z" fill="${colors.terrainLabel}" stroke="${halo}" stroke-linejoin="round"/>`,
    },
    saddle: { size: 14, svg: drawStrokes("M3 3Q7 7 3 11M11 3Q7 7 11 11", colors.terrainLabel, 1.5) },
    cliff: { size: 8, svg: `<path d="M0 3.5H8V4.5H6L4 8 2 4.5H0Z" fill="${colors.rockPattern}"/>` },
    "rock-pattern": {
      size: 32,
      svg: drawStrokes(
        "M4 5h.1M15 2h.4M25 7h.1M10 12h.4M20 15h.1M29 18h.4M3 20h.1M13 22h.1M22 26h.4M7 29h.4M30 30h.1",
        colors.rockPattern,
        1.2,
      ),
    },
    "wetland-pattern": { size: 16, svg: drawStrokes("M1 3.5h6M9 11.5h6", colors.waterway, 1) },
    course: {
      size: 48,
      svg: `<path d="M24 2 32 14Q24 10 16 14Z" fill="${colors.position}" stroke="${colors.positionRing}" stroke-width="1.5" stroke-linejoin="round"/>`,
    },
    "route-direction": { size: 14, svg: `<path d="M1 3.4 13 7 1 10.6 3.5 7Z" fill="${overlayCasing}"/>` },
    "trace-start": drawBadge("play", 20, colors.storedTrace, overlayCasing),
    "trace-end": drawBadge("flag-checkered", 20, colors.storedTrace, overlayCasing),
    "dropped-pin": drawPin(
      colors.storedTrace,
      overlayCasing,
      `<circle cx="20" cy="14.5" r="4.5" fill="${overlayCasing}"/>`,
    ),
    destination: drawPin(colors.accent, overlayCasing, drawGlyph("flag-checkered", 20, 15, 17, overlayCasing)),
  };
}
