import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { createClock } from "@/platform/system/clock";
import { sendHttpRequest } from "@/platform/system/http-request";
import { openSqlDatabase } from "@/platform/system/sql-database";
import { systemModule } from "@/platform/system/system-module";

const mockSubscription = { remove: jest.fn() };

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("@/platform/system/system-module", () => ({
  systemModule: { addListener: jest.fn(() => mockSubscription) },
}));

it("ticks on the native event, which arrives while JS timers are frozen", () => {
  const listener = jest.fn();
  const unsubscribe = createClock().subscribeToTicks(listener);
  const [eventName, emitEvent] = jest.mocked(systemModule.addListener).mock.lastCall ?? [];

  emitEvent?.();
  unsubscribe();

  expect(eventName).toBe("onTick");
  expect(listener).toHaveBeenCalledTimes(1);
});

it("removes the native tick listener on unsubscribe", () => {
  const unsubscribe = createClock().subscribeToTicks(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
});

it("passes SQL values as bound parameters", async () => {
  const runAsync = jest.fn();
  jest.mocked(openDatabaseAsync).mockResolvedValue({ runAsync } as unknown as SQLiteDatabase);

  await openSqlDatabase("test.db").run("DELETE FROM traces WHERE name = ?", ["it's"]);

  expect(runAsync).toHaveBeenCalledWith("DELETE FROM traces WHERE name = ?", ["it's"]);
});

it("rejects a query when the database file cannot be opened", async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValue(new Error("unable to open database file"));

  await expect(openSqlDatabase("test.db").query("SELECT 1")).rejects.toThrow("unable to open");
});

it("posts a JSON body without credentials", async () => {
  const fetchMock = jest.fn().mockResolvedValue({ status: 200, arrayBuffer: async () => new ArrayBuffer(0) });
  globalThis.fetch = fetchMock;

  await sendHttpRequest({
    url: "https://router.test/route",
    jsonBody: { costing: "auto" },
    signal: new AbortController().signal,
  });

  expect(fetchMock).toHaveBeenCalledWith(
    "https://router.test/route",
    expect.objectContaining({ method: "POST", body: '{"costing":"auto"}', credentials: "omit" }),
  );
});
