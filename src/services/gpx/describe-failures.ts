import type { ImportFailure } from "@/atoms/transfer-atoms";
import { BACKUP_LIMITS, type BackupLimitError } from "@/domain/gpx/backup-limits";
import type { ImportError } from "@/domain/gpx/import-error";
import { i18n } from "@/i18n";
import type { Formatter } from "@/i18n/formatter";

export function describeImportFailure(
  { formatNumber }: Formatter,
  fileName: string,
  { code, value }: Pick<ImportError, "code" | "value">,
): ImportFailure {
  const valueText = typeof value === "number" ? formatNumber(value) : value;
  return { fileName, code, message: i18n.t(`gpx.importErrors.${code}`, { value: valueText }) };
}

export function describeBackupLimit(
  { formatNumber }: Formatter,
  { limit, itemName }: Pick<BackupLimitError, "limit" | "itemName">,
): string {
  return i18n.t(`gpx.backupLimits.${limit}`, { value: formatNumber(BACKUP_LIMITS[limit]), name: itemName });
}
