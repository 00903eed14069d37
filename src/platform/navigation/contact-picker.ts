import type { ContactPicker } from "@/ports/contact-picker";

// SKELETON
export function createContactPicker(): ContactPicker {
  return {} as ContactPicker;
}
