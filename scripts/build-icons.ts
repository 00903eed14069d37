import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { LOGO } from "@/constants/logo";

const OUTPUT_DIRECTORY = path.join(__dirname, "../src/assets/images");

interface IconSpecification {
  fileName: string;
  sizePx: number;
  /** The mark's size relative to the full square. Android crops an adaptive icon to its central 61 %. */
  markScale: number;
  /** Without it, the background is transparent. */
  backgroundRadius?: number;
  isMonochrome?: boolean;
}

const ICONS: IconSpecification[] = [
  { fileName: "icon.png", sizePx: 1024, markScale: 0.92, backgroundRadius: 0 },
  { fileName: "splash-icon.png", sizePx: 512, markScale: 0.92, backgroundRadius: 24 },
  { fileName: "adaptive-icon.png", sizePx: 1024, markScale: 0.6 },
  { fileName: "monochrome-icon.png", sizePx: 1024, markScale: 0.6, isMonochrome: true },
  { fileName: "notification-icon.png", sizePx: 96, markScale: 1.25, isMonochrome: true },
];

function drawIcon({ markScale, backgroundRadius, isMonochrome }: IconSpecification): string {
  const { backgroundColor, ridge, sun } = LOGO;
  const backgroundFill = backgroundRadius === undefined ? "none" : backgroundColor;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${backgroundRadius ?? 0}" fill="${backgroundFill}"/>
      <g transform="translate(50 50) scale(${markScale}) translate(-49 -49)">
        <path d="${ridge.path}" fill="none" stroke="${ridge.color}" stroke-width="${ridge.width}"
          stroke-linecap="round" stroke-linejoin="round"/>
        <circle cx="${sun.x}" cy="${sun.y}" r="${sun.radius}" fill="${isMonochrome ? ridge.color : sun.color}"/>
      </g>
    </svg>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const icon of ICONS) {
  const renderer = new Resvg(drawIcon(icon), { fitTo: { mode: "width", value: icon.sizePx } });
  writeFileSync(path.join(OUTPUT_DIRECTORY, icon.fileName), renderer.render().asPng());
}
