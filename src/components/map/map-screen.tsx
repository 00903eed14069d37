import { useAtom, useAtomValue } from "jotai";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { droppedPinAtom, followStateAtom, mapAssetsAtom, shownTraceAtom } from "@/atoms/map-atoms";
import { DownloadAreaDialog } from "@/components/regions/download-area-dialog";
import { TracePickerSheet } from "@/components/traces/trace-picker-sheet";
import { SPACING } from "@/constants/layout";
import type { Bounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { isInBottomLeftArea, type MapViewport, POSITION_ZOOM } from "@/domain/map/camera";
import type { FollowMode } from "@/domain/map/follow";
import { useRuntime } from "@/hooks/use-runtime";
import { BrowsableMap } from "./browsable-map";
import { DroppedPinCard } from "./dropped-pin-card";
import { FollowStatusNotice } from "./follow-status-notice";
import { LayersSheet } from "./layers-sheet";
import { MapControls } from "./map-controls";
import { StoredTraceCard } from "./stored-trace-card";

type Modal = { name: "layers" | "tracePicker" } | { name: "download"; bounds: Bounds };

export function MapScreen() {
  const { t } = useTranslation();
  const { map } = useRuntime();
  const insets = useSafeAreaInsets();
  const [{ mode, suspension }, dispatchFollowEvent] = useAtom(followStateAtom);
  const shownTrace = useAtomValue(shownTraceAtom);
  const hasMapFailed = useAtomValue(mapAssetsAtom) === "failed";
  const [pin, setPin] = useAtom(droppedPinAtom);
  const [modal, setModal] = useState<Modal | null>(null);
  const [hasViewport, setHasViewport] = useState(false);
  const viewportRef = useRef<MapViewport>(null);
  const checkedPinRef = useRef<Coordinates>(null);

  const closeModal = () => setModal(null);
  const openTracePicker = () => setModal({ name: "tracePicker" });
  const openDownloadDialog = () =>
    setModal(viewportRef.current && { name: "download", bounds: viewportRef.current.bounds });

  function handleViewportChange(viewport: MapViewport): void {
    viewportRef.current = viewport;
    setHasViewport(true);
  }

  function selectMode(newMode: FollowMode): void {
    if (newMode === "storedTrace" && (!shownTrace || mode === "storedTrace")) openTracePicker();
    else dispatchFollowEvent({ type: "selectMode", mode: newMode });
  }

  function revealCoveredPin({ nativeEvent }: LayoutChangeEvent): void {
    const viewport = viewportRef.current;
    // A later layout, as on rotation, arrives before the viewport that belongs to it.
    const isNewPin = pin !== checkedPinRef.current;
    checkedPinRef.current = pin;
    if (!pin || !viewport || !isNewPin) return;
    const { x, width, height } = nativeEvent.layout;
    if (!isInBottomLeftArea(viewport, pin, insets.left + x + width + SPACING.wide, height + SPACING.wide)) return;
    dispatchFollowEvent({ type: "showTarget", target: { kind: "point", point: pin, zoom: viewport.zoom } });
  }

  function renderCard() {
    if (pin) {
      // The key causes a layout event for each new pin.
      return <DroppedPinCard key={pin.lat} pin={pin} onLayout={revealCoveredPin} onClose={() => setPin(null)} />;
    }
    return (
      <>
        <FollowStatusNotice mode={mode} />
        {mode === "storedTrace" && shownTrace && (
          <StoredTraceCard trace={shownTrace.trace} onChange={openTracePicker} />
        )}
      </>
    );
  }

  return (
    <View testID="map-screen" style={styles.screen}>
      <BrowsableMap onViewportChange={handleViewportChange}>{renderCard()}</BrowsableMap>
      {!hasMapFailed && (
        <MapControls
          mode={mode}
          isSuspended={suspension !== null}
          onSelectMode={selectMode}
          onResume={() => dispatchFollowEvent({ type: "resume", zoom: viewportRef.current?.zoom ?? POSITION_ZOOM })}
          onOpenLayers={() => setModal({ name: "layers" })}
        />
      )}
      {modal?.name === "layers" && (
        <LayersSheet onDownloadArea={hasViewport ? openDownloadDialog : undefined} onClose={closeModal} />
      )}
      {modal?.name === "download" && <DownloadAreaDialog bounds={modal.bounds} onClose={closeModal} />}
      {modal?.name === "tracePicker" && (
        <TracePickerSheet title={t("map.storedTrace.pickerTitle")} onPick={map.showStoredTrace} onClose={closeModal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
