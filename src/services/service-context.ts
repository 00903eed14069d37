import type { createStore } from "jotai";
import type { Clock } from "@/ports/clock";
import type { Device } from "@/ports/device";
import type { KeyValueStore } from "@/ports/key-value-store";
import type { Network } from "@/ports/network";
import type { Database } from "@/storage/database";
import type { Scheduler } from "./scheduler/scheduler";

/** What every service may use. A service receives its own ports, and other services, as a second argument. */
export interface ServiceContext {
  store: ReturnType<typeof createStore>;
  database: Database;
  keyValueStore: KeyValueStore;
  clock: Clock;
  scheduler: Scheduler;
  device: Device;
  network: Network;
}
