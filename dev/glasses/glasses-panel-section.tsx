import { useEffect, useRef } from "react";
import { GLASSES_COLORS } from "@/constants/glasses-colors";
import { DISPLAY_HEIGHT, DISPLAY_WIDTH, GREY_LEVELS } from "@/domain/glasses/display/glasses-screen";
import { type BluetoothState, MAX_BRIGHTNESS } from "@/domain/glasses/glasses";
import { PanelCheckbox, PanelGroup, PanelSelect } from "@dev/browser/panel-controls";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import type { GlassesEmulator } from "./glasses-emulator";

const BLUETOOTH_STATES: BluetoothState[] = ["on", "off", "denied", "unsupported"];
const BATTERY_PERCENTS = [100, 82, 40, 12];

function paintCanvas(canvas: HTMLCanvasElement | null, { picture, state }: GlassesEmulator): void {
  const context = canvas?.getContext("2d");
  if (!canvas || !context) return;

  const luminance = state.isDisplayOn ? 0.4 + (0.6 * state.luma) / MAX_BRIGHTNESS : 0;
  const mask = context.createImageData(DISPLAY_WIDTH, DISPLAY_HEIGHT);
  picture.pixels.forEach((greyLevel, index) => {
    mask.data[index * 4 + 3] = (255 * luminance * greyLevel) / GREY_LEVELS.full;
  });
  context.putImageData(mask, 0, 0);
  context.globalCompositeOperation = "source-in";
  context.fillStyle = GLASSES_COLORS.foreground;
  context.fillRect(0, 0, DISPLAY_WIDTH, DISPLAY_HEIGHT);
  canvas.setAttribute("aria-label", `Emulated glasses: ${picture.getTexts().join(" ")}`);
}

function EmulatorCanvas({ emulator }: { emulator: GlassesEmulator }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    let frameId = 0;
    // A fast replay changes the picture many times per animation frame.
    function schedulePaint() {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(() => paintCanvas(canvasRef.current, emulator));
    }
    schedulePaint();
    return emulator.subscribeToPictureChanges(schedulePaint);
  }, [emulator]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      data-testid="glasses-emulator"
      width={DISPLAY_WIDTH}
      height={DISPLAY_HEIGHT}
      style={{ maxWidth: "100%", borderRadius: 4, background: GLASSES_COLORS.background }}
    />
  );
}

export function GlassesPanelSection({ app }: { app: SimulatedApp }) {
  const { emulator, bluetoothState, isInRange, setBluetoothState, setInRange, dropLink } =
    app.adapters.glassesTransport;
  return (
    <PanelGroup title="Glasses">
      <EmulatorCanvas emulator={emulator} />
      <PanelSelect
        label="Bluetooth"
        values={BLUETOOTH_STATES}
        defaultValue={bluetoothState}
        onChange={setBluetoothState}
      />
      <PanelSelect
        label="Glasses battery"
        values={BATTERY_PERCENTS}
        defaultValue={emulator.batteryPercent}
        onChange={emulator.setBatteryPercent}
      />
      <PanelCheckbox label="Glasses in range" defaultChecked={isInRange} onChange={setInRange} />
      <PanelCheckbox label="Assert flow control" onChange={emulator.setFlowControl} />
      <button onClick={dropLink}>Drop the link</button>
    </PanelGroup>
  );
}
