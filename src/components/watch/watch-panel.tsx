import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { isTabletAtom } from "@/atoms/device-atoms";
import { watchStateAtom } from "@/atoms/watch-atoms";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { DeviceHeader } from "@/components/devices/device-header";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { useRuntime } from "@/hooks/use-runtime";

const APPEARANCES = {
  notPaired: { icon: "watch", statusColor: "secondaryText" },
  appNotInstalled: { icon: "watch-import", statusColor: "accent" },
  notReachable: { icon: "watch", statusColor: "accent" },
  reachable: { icon: "watch", statusColor: "success" },
  unsupported: { icon: "watch", statusColor: "secondaryText" },
} as const;

/** The watch section of the Devices screen. */
export function WatchPanel() {
  const { t } = useTranslation();
  const { watch } = useRuntime();
  const isVisible = useIsScreenVisible();
  const watchState = useAtomValue(watchStateAtom);
  const state = useAtomValue(isTabletAtom) ? "unsupported" : watchState;
  const isSetupState = state === "notPaired" || state === "appNotInstalled";

  useEffect(() => {
    if (isVisible) watch.refreshState();
  }, [watch, isVisible]);

  return (
    <Panel testID="watch-panel">
      <DeviceHeader name={t("watch.name")} status={t(`watch.states.${state}`)} {...APPEARANCES[state]} />
      <Text color="secondaryText">
        {t(isSetupState ? `watch.hints.${state}.${watch.system}` : `watch.hints.${state}`)}
      </Text>
    </Panel>
  );
}
