import type { Page } from "@playwright/test";
import axeCore from "axe-core";

declare const axe: typeof axeCore;

/** The rules whose result carries over from the browser to a phone. */
const AXE_RULES = [
  "color-contrast",
  "button-name",
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
  "role-img-alt",
  "label",
];

/** Runs in the page. */
function findLayoutProblems(): string[] {
  const minTargetSize = 47.5;
  const problems: string[] = [];
  for (const element of document.querySelectorAll<HTMLElement>(".device div, .device button, .device h1")) {
    const { width, height, right } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden="true"], .maplibregl-map')) continue;
    const name = (element.ariaLabel ?? element.innerText).slice(0, 40);
    if (
      element.matches("button, [role=button], [role=radio], [role=switch], [role=tab]") &&
      Math.min(width, height) < minTargetSize
    ) {
      problems.push(`target of ${Math.round(width)} × ${Math.round(height)}: ${name}`);
    }
    const hasEllipsis = getComputedStyle(element).textOverflow === "ellipsis";
    if (element.dir === "auto" && !hasEllipsis && (right > innerWidth + 1 || element.scrollWidth > width + 4)) {
      problems.push(`text overflows: ${name}`);
    }
  }
  return problems;
}

/** Lists low contrast, unnamed controls, small touch targets and overflowing text on the current screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axeCore.source);
  const violations = await page.evaluate(async (runOnly) => {
    const results = await axe.run(".device", { runOnly, resultTypes: ["violations"] });
    return results.violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(-80)}`));
  }, AXE_RULES);
  return [...violations, ...(await page.evaluate(findLayoutProblems))];
}
