import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RenameDialog } from "@/components/common/rename-dialog";
import { TextField } from "@/components/common/text-field";
import type { Waypoint } from "@/domain/waypoints/waypoint";
import { useRuntime } from "@/hooks/use-runtime";
import { SymbolPicker } from "./symbol-picker";

export function WaypointEditor({ waypoint, onClose }: { waypoint: Waypoint; onClose: () => void }) {
  const { t } = useTranslation();
  const { waypoints } = useRuntime();
  const [symbol, setSymbol] = useState(waypoint.symbol);
  const [note, setNote] = useState(waypoint.note);
  return (
    <RenameDialog
      title={t("trek.waypoints.editTitle")}
      initialName={waypoint.name}
      hasOtherChanges={symbol !== waypoint.symbol || note !== waypoint.note}
      onSave={(name) => waypoints.updateWaypoint({ ...waypoint, name, symbol, note })}
      onClose={onClose}
    >
      <SymbolPicker symbol={symbol} onChange={setSymbol} />
      <TextField
        multiline
        returnKeyType="default"
        label={t("trek.waypoints.note")}
        value={note}
        onChangeText={setNote}
        testID="note-input"
      />
    </RenameDialog>
  );
}
