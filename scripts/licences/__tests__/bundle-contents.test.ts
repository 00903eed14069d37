import { listPackages } from "../bundle-contents";

it("lists a package once for all its modules", () => {
  expect(listPackages(["/node_modules/zod/v3/types.js", "/node_modules/zod/v3/errors.js"])).toEqual([
    { name: "zod", directory: "node_modules/zod" },
  ]);
});

it("includes the scope in a package's name", () => {
  expect(listPackages(["/node_modules/@turf/meta/dist/index.js"])).toEqual([
    { name: "@turf/meta", directory: "node_modules/@turf/meta" },
  ]);
});

it("attributes a module of a nested dependency to that dependency", () => {
  expect(listPackages(["/node_modules/react-native-paper/node_modules/color/index.js"])).toEqual([
    { name: "color", directory: "node_modules/react-native-paper/node_modules/color" },
  ]);
});

it("ignores the app's own modules", () => {
  expect(listPackages(["/index.ts", "/src/app/app.tsx"])).toEqual([]);
});
