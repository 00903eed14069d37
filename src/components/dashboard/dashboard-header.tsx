import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppLogo } from "@/components/common/app-logo";
import { TabHeader } from "@/components/common/screen-header";
import { SPACING } from "@/constants/layout";
import { StatusChips } from "./status-chips";

export function DashboardHeader({ isSingleRow = false }: { isSingleRow?: boolean }) {
  const { t } = useTranslation();
  const logo = (
    <View style={styles.logo}>
      <AppLogo size={30} />
    </View>
  );
  const chips = (
    <View style={isSingleRow ? styles.chipsBesideTitle : styles.chipsBelowTitle}>
      <StatusChips />
    </View>
  );
  return (
    <>
      <TabHeader title={t("common.appName")} logo={logo} actions={isSingleRow && chips} />
      {!isSingleRow && chips}
    </>
  );
}

const styles = StyleSheet.create({
  logo: { marginRight: 10 },
  chipsBelowTitle: { paddingHorizontal: SPACING.screen },
  chipsBesideTitle: { width: 372, paddingTop: SPACING.tight },
});
