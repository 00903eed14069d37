import { Contact, type ContactsPermissionResponse, type ExistingAddress, requestPermissionsAsync } from "expo-contacts";
import { createContactPicker } from "../contact-picker";

jest.mock("expo-contacts", () => ({ requestPermissionsAsync: jest.fn(), Contact: { presentPicker: jest.fn() } }));

function mockPermission(granted: boolean): void {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as ContactsPermissionResponse);
}

function mockContact(getAddresses: () => Promise<ExistingAddress[]>): void {
  jest.mocked(Contact.presentPicker).mockResolvedValue({ getFullName: async () => "Aino", getAddresses } as Contact);
}

const { pickContact } = createContactPicker();

beforeEach(() => mockPermission(true));

it("puts a postal address on one line", async () => {
  mockContact(async () => [
    { id: "1", label: "Home", street: "Bulevardi 8\nB 12", postcode: "00120", city: "Helsinki" },
  ]);

  expect(await pickContact()).toEqual({
    outcome: "picked",
    contact: { name: "Aino", addresses: [{ label: "Home", text: "Bulevardi 8, B 12, 00120 Helsinki" }] },
  });
});

it("leaves out an address whose fields are all empty", async () => {
  mockContact(async () => [{ id: "1", label: "Home", street: "" }]);

  expect(await pickContact()).toMatchObject({ contact: { addresses: [] } });
});

it("shows no picker when permission is denied", async () => {
  mockPermission(false);

  expect(await pickContact()).toEqual({ outcome: "denied" });
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

it("reports a cancelled picker", async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue(null);

  expect(await pickContact()).toEqual({ outcome: "cancelled" });
});

it("reports a contact that limited access hides", async () => {
  mockContact(() => Promise.reject(new Error("contact not found")));

  expect(await pickContact()).toEqual({ outcome: "unreadable" });
});
