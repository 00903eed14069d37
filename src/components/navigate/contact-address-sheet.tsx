import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { pendingContactAtom } from "@/atoms/destination-atoms";
import { ListRow } from "@/components/common/list-row";
import { Sheet } from "@/components/common/sheet";
import { useRuntime } from "@/hooks/use-runtime";

/** Android reports its built-in labels as these English identifiers in every language. */
const STANDARD_LABELS = ["home", "work", "other"] as const;

/** Opens when a picked contact has several addresses. */
export function ContactAddressSheet() {
  const { t } = useTranslation();
  const { destinations } = useRuntime();
  const contact = useAtomValue(pendingContactAtom);
  if (!contact) return null;

  function translateLabel(label: string): string {
    const standardLabel = STANDARD_LABELS.find((candidate) => candidate === label.toLowerCase());
    return standardLabel ? t(`navigation.addressLabels.${standardLabel}`) : label;
  }

  return (
    <Sheet
      title={contact.name || t("navigation.sources.contact")}
      isPadded={false}
      onClose={destinations.dismissContact}
    >
      {contact.addresses.map((address, index) => (
        <ListRow
          key={index}
          icon="home-city-outline"
          title={address.text}
          subtitle={address.label ? translateLabel(address.label) : undefined}
          onPress={() => void destinations.selectContactAddress(contact, address)}
          testID={`contact-address-${index}`}
        />
      ))}
    </Sheet>
  );
}
