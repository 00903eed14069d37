export interface PostalAddress {
  /** The contact's own name for the address, such as "Home". */
  label: string | null;
  /** The address on one line. */
  text: string;
}

export interface Contact {
  name: string;
  addresses: PostalAddress[];
}

/** `unreadable`: the app has access to some contacts only, and the picked one is not among them. */
export type ContactPickResult =
  { outcome: "picked"; contact: Contact } | { outcome: "cancelled" | "denied" | "unreadable" };

export interface ContactPicker {
  /** Asks for permission on first use, then shows the system's picker. */
  pickContact: () => Promise<ContactPickResult>;
}
