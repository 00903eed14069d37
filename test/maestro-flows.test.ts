import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseAllDocuments } from "yaml";
import { z } from "zod/v3";
import { settingsSchema } from "@/domain/settings/settings";
import { en } from "@/i18n/locales/en";
import appConfig from "../app.json";

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(extension) && !filePath.includes("__tests__"))
    .map((filePath) => path.join(directory, filePath));
}

const { speedUnit, altitudeUnit } = settingsSchema.shape;

/** The ids that flows may use for each computed one, by its template or prefix in the source. `.*` is a trace's id. */
const COMPUTED_TEST_IDS: Record<string, string[]> = {
  "tab-${name}": Object.keys(en.common.tabs).map((name) => `tab-${name}`),
  "trip-${pauseAction}": ["trip-pause", "trip-resume"],
  "trace-row-${trace.id}": ["trace-row-.*"],
  "swipe-${name}-${trace.id}": ["swipe-delete-.*"],
  "speed-unit": speedUnit.options.map((unit) => `speed-unit-${unit}`),
  "altitude-unit": altitudeUnit.options.map((unit) => `altitude-unit-${unit}`),
  match: ["match-0"],
};

function listTestIds(): string[] {
  const source = listFiles("src", ".tsx")
    .map((filePath) => readFileSync(filePath, "utf8"))
    .join("\n");
  const matches = [...source.matchAll(/testID(?:=\{?|: )["`]([a-z][^"`]*)/g)];
  return matches.flatMap(([, testId = ""]) => COMPUTED_TEST_IDS[testId] ?? testId);
}

const testIds = listTestIds();

const translationSchema = z
  .string()
  .refine((text) => JSON.stringify(en).includes(JSON.stringify(text)), "text must be an English translation");

/** A regular expression matches measured values, which only a run can check. */
const textPatternSchema = z.string().regex(/[*[\\]/);

const elementSchema = z.strictObject({
  id: z
    .string()
    .refine((id) => testIds.includes(id), "id must be a testID in src/ or in COMPUTED_TEST_IDS")
    .optional(),
  text: z.union([translationSchema, textPatternSchema]).optional(),
  point: z.string().optional(),
});

/** The commands in use. Maestro's published schema accepts misspelt keys. */
function createFlowSchema(directory: string) {
  const commandSchema = z
    .strictObject({
      assertVisible: z.union([translationSchema, elementSchema]),
      doubleTapOn: elementSchema,
      inputText: z.string(),
      launchApp: z.strictObject({ clearState: z.boolean(), permissions: z.strictObject({ all: z.literal("allow") }) }),
      pressKey: z.literal("Enter"),
      runFlow: z.string().refine((flowPath) => existsSync(path.join(directory, flowPath)), "runFlow must name a file"),
      scrollUntilVisible: z.strictObject({ element: elementSchema }),
      setAirplaneMode: z.enum(["enabled", "disabled"]),
      setLocation: z.strictObject({ latitude: z.number(), longitude: z.number() }),
      swipe: z.strictObject({ from: elementSchema, direction: z.literal("LEFT") }),
      tapOn: elementSchema,
      travel: z.strictObject({ points: z.array(z.string()).min(2), speed: z.number() }),
    })
    .partial();
  const headerSchema = z.strictObject({
    appId: z.literal(appConfig.expo.android.package),
    name: z.string().optional(),
  });
  return z.tuple([headerSchema, z.array(commandSchema).min(1)]);
}

it.each(["flows", "subflows", "tablet-flows"].flatMap((directory) => listFiles(`.maestro/${directory}`, ".yaml")))(
  "%s uses only known commands, test ids and texts",
  (flowPath) => {
    const documents = parseAllDocuments(readFileSync(flowPath, "utf8")).map((document) => document.toJS());

    expect(createFlowSchema(path.dirname(flowPath)).safeParse(documents).error).toBeUndefined();
  },
);
