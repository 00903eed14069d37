import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { TabHeader } from "@/components/common/screen-header";
import { SideMapScreen } from "@/components/map/side-map-screen";

export function NavigateLayout(props: Omit<ComponentProps<typeof SideMapScreen>, "header" | "testID">) {
  const { t } = useTranslation();
  return <SideMapScreen header={<TabHeader title={t("common.tabs.Navigate")} />} testID="navigate-screen" {...props} />;
}
