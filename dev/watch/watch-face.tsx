import "./watch-face.css";
import { useEffect, useState } from "react";
import { DARK_PALETTE } from "@/constants/palette";
import { PRIMARY_ACTIONS, type WatchDisplay, type WatchSession } from "./watch-session";
import WATCH_TEXTS from "./watch-texts.json";

const COLOR_VARIABLES = Object.fromEntries(Object.entries(DARK_PALETTE).map(([name, color]) => [`--${name}`, color]));

const ICONS = {
  play: <path d="M8.5 6 L18 12 L8.5 18 Z" fill="currentColor" />,
  pause: <path d="M7.5 6 H9.5 V18 H7.5 Z M14.5 6 H16.5 V18 H14.5 Z" fill="currentColor" />,
  stop: <path d="M7 7 H17 V17 H7 Z" fill="currentColor" />,
  reset: <path d="M5.4 14.4 A7 7 0 1 0 6.6 7.5 L5 9.5 M4.5 5 V9.5 H9" />,
  phone: <path d="M6.5 3 H17.5 V21 H6.5 Z M11 17.5 H13" />,
  cancel: <path d="M7 7 L17 17 M17 7 L7 17" />,
  confirm: <path d="M5.5 12.5 L10 17 L18.5 7.5" />,
};

function Icon({ name }: { name: keyof typeof ICONS }) {
  return (
    <svg viewBox="0 0 24 24" fill="none" aria-hidden>
      {ICONS[name]}
    </svg>
  );
}

interface ButtonProps {
  icon: keyof typeof ICONS;
  label: string;
  isEnabled?: boolean;
  onPress: () => void;
}

function RoundButton({ icon, label, isEnabled = true, onPress }: ButtonProps) {
  return (
    <button
      data-icon={icon}
      data-testid={`watch-button-${icon}`}
      title={label}
      aria-label={label}
      disabled={!isEnabled}
      onClick={onPress}
    >
      <Icon name={icon} />
    </button>
  );
}

interface Props {
  session: WatchSession;
  language: keyof typeof WATCH_TEXTS;
}

function Page({ session, language, display }: Props & { display: WatchDisplay }) {
  const texts = WATCH_TEXTS[language];
  const { snapshot, status, enabledActions, isConfirmingReset } = display;

  if (!snapshot) {
    return (
      <>
        <Icon name="phone" />
        <p className="watch-title">{texts[`status_${status}`]}</p>
      </>
    );
  }

  if (isConfirmingReset) {
    return (
      <>
        <p className="watch-title">{texts.reset_title}</p>
        <p className="watch-message">{texts.reset_message}</p>
        <div className="watch-choices">
          <RoundButton icon="cancel" label={texts.action_cancel} onPress={session.cancelReset} />
          <RoundButton icon="confirm" label={texts.action_reset} onPress={() => void session.confirmReset()} />
        </div>
      </>
    );
  }

  return (
    <>
      <p className="watch-speed" title={texts.metric_speed}>
        <strong>{snapshot.speed.value}</strong> {snapshot.speed.unit}
      </p>
      <p className="watch-status" data-status={status}>
        {texts[`status_${status}`]}
      </p>
      <div className="watch-metrics">
        {(["distance", "course", "altitude"] as const).map((name) => (
          <p key={name}>
            <span>{texts[`metric_${name}`]}</span>
            <strong data-testid={`watch-${name}`}>{snapshot[name].value}</strong>
            {snapshot[name].unit}
          </p>
        ))}
      </div>
      <div className="watch-controls">
        {(["reset", PRIMARY_ACTIONS[snapshot.tripState], "stop"] as const).map((action, index) => (
          <RoundButton
            key={index}
            icon={action === "start" || action === "resume" ? "play" : action}
            label={texts[`action_${action}`]}
            isEnabled={enabledActions.includes(action)}
            onPress={() => void session.pressButton(action)}
          />
        ))}
      </div>
    </>
  );
}

/** Polls only while mounted, so that scenarios pay nothing for the minutes that they fast-forward. */
export function WatchFace({ session, language }: Props) {
  const [display, setDisplay] = useState(session.getDisplay);
  useEffect(() => session.subscribeToDisplay(setDisplay), [session]);
  useEffect(() => session.startPolling(), [session]);

  return (
    <div className="watch-face" style={COLOR_VARIABLES} data-testid="watch-face">
      <Page session={session} language={language} display={display} />
    </div>
  );
}
