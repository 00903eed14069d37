import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { pendingContactAtom } from "@/atoms/destination-atoms";
import { ListRow } from "@/components/common/list-row";
import { Sheet } from "@/components/common/sheet";
import { useRuntime } from "@/hooks/use-runtime";

/** Opens when a picked contact has several addresses. */
export function ContactAddressSheet() {
  const { t } = useTranslation();
  const { destinations } = useRuntime();
  const contact = useAtomValue(pendingContactAtom);
  if (!contact) return null;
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
          subtitle={address.label ?? undefined}
          onPress={() => void destinations.selectContactAddress(contact, address)}
          testID={`contact-address-${index}`}
        />
      ))}
    </Sheet>
  );
}
