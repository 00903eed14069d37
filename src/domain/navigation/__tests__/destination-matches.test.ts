import { getSearchQuery } from "../destination-matches";

it.each(["Cache geo: 5", "file:///Inbox/Geo:%20Nuuksio.gpx"])("does not take %s for a geo: URL", (text) => {
  expect(getSearchQuery(text)).toBe(text);
});
