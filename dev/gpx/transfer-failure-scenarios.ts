import { formatterAtom } from "@/atoms/settings-atoms";
import { transferAtom } from "@/atoms/transfer-atoms";
import { BACKUP_LIMITS } from "@/domain/gpx/backup-limits";
import { IMPORT_LIMITS, type ImportErrorCode } from "@/domain/gpx/import-error";
import { i18n } from "@/i18n";
import { en } from "@/i18n/locales/en";
import { createScenarios } from "@dev/browser/create-scenarios";

// Most limits take gigabytes to reach, so these scenarios set the result directly.

const QUOTED_VALUES: Partial<Record<ImportErrorCode, string | number>> = {
  ...IMPORT_LIMITS,
  invalidLatitude: "7563210",
  invalidLongitude: "378150",
  invalidAltitude: "809 m",
  ambiguousAltitude: "1,324",
};

export const TRANSFER_FAILURE_SCENARIOS = {
  ...createScenarios("gpx-import-error", en.gpx.importErrors, (code) => ({
    tab: "Traces",
    isFreshInstall: true,
    async prepare({ runtime: { store } }) {
      const value = QUOTED_VALUES[code] ?? "";
      const valueText = typeof value === "number" ? store.get(formatterAtom).formatNumber(value) : value;
      const fileName = /zip/i.test(code) ? "Pallas-Hetta.zip" : "Pallas-Hetta.gpx";
      const failures = [{ fileName, code, message: i18n.t(`gpx.importErrors.${code}`, { value: valueText }) }];
      store.set(transferAtom, { type: "importResult", traces: [], waypointCount: 0, duplicateCount: 0, failures });
    },
  })),
  ...createScenarios("gpx-backup-limit", BACKUP_LIMITS, (limit, maxValue) => ({
    tab: "Traces",
    async prepare({ runtime: { store } }) {
      const value = store.get(formatterAtom).formatNumber(maxValue);
      const limitMessage = i18n.t(`gpx.backupLimits.${limit}`, { value, name: "Nammalakuru" });
      store.set(transferAtom, { type: "exportFailure", step: "write", traceId: null, limitMessage });
    },
  })),
};
