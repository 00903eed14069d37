import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { Banner } from "@/components/common/banner";
import { BackgroundPermissionDialog } from "@/components/dashboard/background-permission-dialog";
import { useRuntime } from "@/hooks/use-runtime";

interface Props {
  /** Says what stops while the screen is off. */
  message: string;
  onDismiss?: () => void;
}

/** Offers background permission to a user who has foreground-only permission, and renders nothing otherwise. */
export function BackgroundLocationBanner({ message, onDismiss }: Props) {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { permission, canRequestBackground } = useAtomValue(locationAccessAtom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (permission !== "foreground") return null;

  const action = canRequestBackground
    ? { label: t("navigation.location.allowBackground"), onPress: () => setIsDialogOpen(true) }
    : { label: t("common.openSettings"), onPress: () => void device.openAppSettings() };
  return (
    <>
      <Banner
        tone="warning"
        icon="cellphone-lock"
        message={message}
        action={action}
        onDismiss={onDismiss}
        testID="background-location"
      />
      {isDialogOpen && (
        <BackgroundPermissionDialog
          title={t("navigation.location.backgroundTitle")}
          message={t("navigation.location.backgroundMessage")}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
