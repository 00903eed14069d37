import { z } from "zod/v3";

const previewOptionsSchema = z.object({
  scenario: z.string().default("helsinki-walk"),
  device: z.enum(["phone", "tablet", "wifi-tablet"]).default("phone"),
  language: z.enum(["en", "fi"]).default("en"),
  textScale: z.enum(["1", "2"]).default("1"),
  panel: z.enum(["on", "off"]).default("on"),
  /** The ISO 8601 time at which the scenario starts. The default is the present. */
  time: z.string().datetime().optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function readPreviewOptions(): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}

/** Reloads the page with one option changed. Stored data is kept unless the scenario changes. */
export function changePreviewOption(name: keyof PreviewOptions, value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  history.replaceState(null, "", url);
  location.reload();
}
