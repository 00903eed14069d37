import { formatterAtom } from "@/atoms/settings-atoms";
import { transferAtom } from "@/atoms/transfer-atoms";
import { BACKUP_LIMITS } from "@/domain/gpx/backup-limits";
import { IMPORT_LIMITS, type ImportErrorCode } from "@/domain/gpx/import-error";
import { en } from "@/i18n/locales/en";
import { describeBackupLimit, describeImportFailure } from "@/services/gpx/describe-failures";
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
      const fileName = /zip/i.test(code) ? "Pallas-Hetta.zip" : "Pallas-Hetta.gpx";
      const failures = [describeImportFailure(store.get(formatterAtom), fileName, { code, value })];
      store.set(transferAtom, { type: "importResult", traces: [], waypointCount: 0, duplicateCount: 0, failures });
    },
  })),
  ...createScenarios("gpx-backup-limit", BACKUP_LIMITS, (limit) => ({
    tab: "Traces",
    async prepare({ runtime: { store } }) {
      const limitMessage = describeBackupLimit(store.get(formatterAtom), { limit, itemName: "Nammalakuru" });
      store.set(transferAtom, { type: "exportFailure", step: "write", traceId: null, limitMessage });
    },
  })),
};
