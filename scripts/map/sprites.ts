import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { MAP_COLORS, type MapColors } from "@/domain/map/style/map-colors";
import { drawIcons } from "./icons";

const ICON_FONT_PATH = path.join(__dirname, "../../src/assets/fonts/icons.ttf");

/** MapLibre requests one of these, by the screen's density. */
const PIXEL_RATIOS_BY_SUFFIX = { "": 1, "@2x": 2 };

/** One row of icons, and the index that locates them. */
function renderSprite(colors: MapColors, pixelRatio: number) {
  const index: Record<string, object> = {};
  let [width, height, content] = [0, 0, ""];
  for (const [name, { size, svg }] of Object.entries(drawIcons(colors))) {
    index[name] = { x: width * pixelRatio, y: 0, width: size * pixelRatio, height: size * pixelRatio, pixelRatio };
    content += `<g transform="translate(${width})">${svg}</g>`;
    width += size;
    height = Math.max(height, size);
  }
  const image = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    {
      fitTo: { mode: "zoom", value: pixelRatio },
      font: { fontFiles: [ICON_FONT_PATH], loadSystemFonts: false },
    },
  );
  return { index, png: image.render().asPng() };
}

/** Files by path. */
export function buildSprites(): Record<string, Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const [theme, colors] of Object.entries(MAP_COLORS)) {
    for (const [suffix, pixelRatio] of Object.entries(PIXEL_RATIOS_BY_SUFFIX)) {
      const { index, png } = renderSprite(colors, pixelRatio);
      files[`sprites/${theme}${suffix}.json`] = Buffer.from(JSON.stringify(index));
      files[`sprites/${theme}${suffix}.png`] = png;
    }
  }
  return files;
}
