import { createRuntime, type Runtime } from "@/services/runtime";
import { createSimulator, type Simulator, type Snapshot } from "@dev/simulation/simulator";
import { injectFaults, type StorageFaults } from "./faulty-connection";

/** One run of the app, from its launch to its death. */
export interface AppProcess extends Simulator {
  /** Never settles when the process dies during the launch. */
  launchRuntime: () => Promise<Runtime>;
  killProcess: () => Promise<void>;
  isAlive: () => boolean;
  /** Resolves, at the moment of death, with what has been stored. */
  finalSnapshot: Promise<Snapshot>;
}

export async function createAppProcess(faults: StorageFaults, snapshot?: Snapshot): Promise<AppProcess> {
  const simulator = await createSimulator(snapshot);
  let isAlive = true;
  let resolveSnapshot: (snapshot: Snapshot) => void;
  const finalSnapshot = new Promise<Snapshot>((resolve) => (resolveSnapshot = resolve));

  const sqlDatabase = injectFaults(simulator.adapters.sqlDatabase, faults, () => {
    isAlive = false;
    resolveSnapshot(simulator.takeSnapshot());
    void sqlDatabase.close();
  });

  return {
    ...simulator,
    finalSnapshot,
    launchRuntime: () => createRuntime({ ...simulator.adapters, sqlDatabase }),
    killProcess: sqlDatabase.killProcess,
    isAlive: () => isAlive,
  };
}

/** Permissions and registered background updates belong to the system, so they carry over to the new process. */
export async function createNextProcess(
  deadProcess: AppProcess,
  faults: StorageFaults,
  downtimeMs: number,
): Promise<AppProcess> {
  const snapshot = await deadProcess.finalSnapshot;
  const nextProcess = await createAppProcess(faults, { ...snapshot, timeMs: snapshot.timeMs + downtimeMs });
  const { locationProvider, device } = deadProcess.adapters;
  nextProcess.adapters.locationProvider.setAccess(await locationProvider.getAccess());
  nextProcess.adapters.locationProvider.notification = locationProvider.notification;
  nextProcess.adapters.device.setAppActive(device.isAppActive());
  return nextProcess;
}
