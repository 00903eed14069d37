import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseAllDocuments } from "yaml";
import { z } from "zod/v3";
import { en } from "@/i18n/locales/en";
import appConfig from "../app.json";

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(extension) && !filePath.includes("__tests__"))
    .map((filePath) => path.join(directory, filePath));
}

/** The test ids in the app's source. A template's substitutions match anything. */
function listTestIdPatterns(): RegExp[] {
  const source = listFiles("src", ".tsx")
    .map((filePath) => readFileSync(filePath, "utf8"))
    .join("\n");
  const testIds = [...source.matchAll(/testID(?:=\{?|: )["`]([a-z][^"`]*)/g)].map(([, testId = ""]) => testId);
  // These components append an option's value or a row's index to their own test id.
  const prefixes = [...source.matchAll(/<(?:ChoiceSetting|DestinationList)\b[^]*?testID="([^"]+)"/g)].map(
    ([, prefix]) => `${prefix}-\\w+`,
  );
  return [...testIds, ...prefixes].map((testId) => new RegExp(`^${testId.replace(/\$\{.*?\}/g, ".+")}$`));
}

const testIdPatterns = listTestIdPatterns();

const elementSchema = z.strictObject({
  id: z
    .string()
    .refine((id) => testIdPatterns.some((pattern) => pattern.test(id)), "id must be a testID in src/")
    .optional(),
  text: z.string().optional(),
  point: z.string().optional(),
});

const translationSchema = z
  .string()
  .refine((text) => JSON.stringify(en).includes(JSON.stringify(text)), "text must be an English translation");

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
