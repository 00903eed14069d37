import { configureGlobal } from "fast-check";

configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });

/** fast-check with a fixed seed, so that every run tests the same cases. `PROPERTY_SEED` selects others. */
export * as fc from "fast-check";
