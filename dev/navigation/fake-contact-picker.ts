import type { ContactPicker, ContactPickResult } from "@/ports/contact-picker";

export const CONTACT_PICK_RESULTS = {
  oneAddress: {
    outcome: "picked",
    contact: { name: "Aino Virtanen", addresses: [{ label: "Home", text: "Unioninkatu 29, 00170 Helsinki" }] },
  },
  severalAddresses: {
    outcome: "picked",
    contact: {
      name: "Eero Mäkinen",
      addresses: [
        { label: "Home", text: "Bulevardi 8, 00120 Helsinki" },
        { label: "Work", text: "Kaivokatu 2, 00100 Helsinki" },
      ],
    },
  },
  unlabelledAddress: {
    outcome: "picked",
    contact: {
      name: "Eero Mäkinen",
      addresses: [
        { label: "Other", text: "Bulevardi 8, 00120 Helsinki" },
        { label: "", text: "Kaivokatu 2, 00100 Helsinki" },
      ],
    },
  },
  noAddress: { outcome: "picked", contact: { name: "Sanni Korhonen", addresses: [] } },
  unreadable: { outcome: "unreadable" },
  cancelled: { outcome: "cancelled" },
  denied: { outcome: "denied" },
} satisfies Record<string, ContactPickResult>;

interface FakeContactPicker extends ContactPicker {
  /** What the user does in the system's prompt and picker. */
  result: ContactPickResult;
  pickCount: number;
}

export function createFakeContactPicker(): FakeContactPicker {
  const picker: FakeContactPicker = {
    result: CONTACT_PICK_RESULTS.oneAddress,
    pickCount: 0,
    async pickContact() {
      picker.pickCount += 1;
      return picker.result;
    },
  };
  return picker;
}
