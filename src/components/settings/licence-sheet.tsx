import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { licences } from "@/assets/licences/licences.json";
import { Sheet } from "@/components/common/sheet";
import { Text } from "@/components/common/text";

/** The fields of a package's package.json. */
export interface PackageSummary {
  name: string;
  licenceId?: string;
  /** Only for a package without a licence file. */
  author?: string;
}

/** One element per paragraph, so that a screen reader can step through a long licence. */
function LicenceText({ text }: { text: string }) {
  return text.split("\n\n").map((paragraph, index) => (
    <Text key={index} variant="caption" accessibilityLanguage="en">
      {paragraph}
    </Text>
  ));
}

interface Props {
  summary: PackageSummary;
  onClose: () => void;
}

export function LicenceSheet({ summary: { name, licenceId, author }, onClose }: Props) {
  const { t } = useTranslation();
  const packageLicences = licences.filter(({ packageNames }) => packageNames.includes(name));
  return (
    <Sheet title={name} onClose={onClose} testID="licence-sheet">
      {packageLicences.map(({ text }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          <LicenceText text={text} />
        </Fragment>
      ))}
      {packageLicences.length === 0 && (
        <>
          {Boolean(licenceId) && <Text>{t("settings.licences.licence", { licenceId })}</Text>}
          {Boolean(author) && <Text>{t("settings.licences.author", { author })}</Text>}
          <Text color="secondaryText">{t("settings.licences.noText")}</Text>
        </>
      )}
    </Sheet>
  );
}
