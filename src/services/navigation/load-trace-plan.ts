import type { GuidancePlan } from "@/domain/navigation/guidance-plan";
import { createTracePlanBuilder, type TraceDirection } from "@/domain/navigation/trace-plan";
import { createYielder } from "@/services/scheduler/yielder";
import type { ServiceContext } from "@/services/service-context";
import { readTracePoints } from "@/storage/trace-point-repository";
import { findTrace } from "@/storage/trace-repository";

export class TraceTooShortError extends Error {}

interface TraceRequest {
  traceId: string;
  direction: TraceDirection;
  /** The destination's name. The default is the trace's name. */
  label?: string;
}

/** The plan is a copy, so guidance is unaffected when the trace later grows, is trimmed or is deleted. */
export async function loadTracePlan(
  { database, clock }: ServiceContext,
  { traceId, direction, label }: TraceRequest,
  signal: AbortSignal,
): Promise<GuidancePlan> {
  const trace = await findTrace(database, traceId);
  if (!trace) throw new Error(`no trace has traceId ${traceId}`);

  const builder = createTracePlanBuilder(direction);
  const yieldIfDue = createYielder(clock, signal);
  await readTracePoints(database, traceId, async (points) => {
    builder.addPoints(points);
    await yieldIfDue();
  });

  const plan = builder.buildPlan(label ?? trace.name);
  if (!plan) throw new TraceTooShortError(`traceId ${traceId} has fewer than 2 distinct points`);
  return plan;
}
