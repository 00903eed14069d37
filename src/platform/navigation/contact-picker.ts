import { Contact, type ExistingAddress, requestPermissionsAsync } from "expo-contacts";
import type { ContactPicker, PostalAddress } from "@/ports/contact-picker";

function toPostalAddress({ label, street, postcode, city, region, country }: ExistingAddress): PostalAddress {
  const lines = [...(street ?? "").split("\n"), `${postcode ?? ""} ${city ?? ""}`, region ?? "", country ?? ""];
  const text = lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(", ");
  return { label: label || null, text };
}

export function createContactPicker(): ContactPicker {
  return {
    async pickContact() {
      const { granted } = await requestPermissionsAsync();
      if (!granted) return { outcome: "denied" };
      const contact = await Contact.presentPicker();
      if (!contact) return { outcome: "cancelled" };

      try {
        const [name, storedAddresses] = await Promise.all([contact.getFullName(), contact.getAddresses()]);
        const addresses = storedAddresses.map(toPostalAddress).filter(({ text }) => text !== "");
        return { outcome: "picked", contact: { name, addresses } };
      } catch {
        // With limited access on iOS, the picker lists contacts that the app cannot read.
        return { outcome: "unreadable" };
      }
    },
  };
}
