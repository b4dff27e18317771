import { activityHandlers } from '@/lib/activity/operations';
import type { Snapshot } from '@/lib/api/generated';
import { planHandlers } from '@/lib/plan/operations';
import { profileHandlers } from '@/lib/profile/operations';
import { shoppingHandlers } from '@/lib/shopping/operations';
import type { OperationHandler, SnapshotUpdate } from '@/lib/sync/operation-handler';
import { wellbeingHandlers } from '@/lib/wellbeing/operations';

const domainHandlers = {
  ...activityHandlers,
  ...planHandlers,
  ...profileHandlers,
  ...shoppingHandlers,
  ...wellbeingHandlers,
};

type OperationType = keyof typeof domainHandlers;

type Payloads = {
  [Type in OperationType]: Parameters<(typeof domainHandlers)[Type]['applyLocally']>[1];
};

/** A change to member data: a handler's name as `type`, plus that handler's fields. */
export type Operation<Type extends OperationType = OperationType> = {
  [Key in Type]: { type: Key } & Payloads[Key];
}[Type];

const handlers: { [Type in OperationType]: OperationHandler<Payloads[Type]> } = domainHandlers;

export const OPERATION_TYPES = Object.keys(handlers);

export function applyOperation<Type extends OperationType>(
  snapshot: Snapshot,
  operation: Operation<Type>,
): Snapshot {
  return handlers[operation.type as Type].applyLocally(snapshot, operation);
}

export function applyOperations(snapshot: Snapshot, outbox: Operation[]): Snapshot {
  return outbox.reduce<Snapshot>(applyOperation, snapshot);
}

/** Sends `operation`, and resolves to the update that folds it into the snapshot. */
export async function sendOperation<Type extends OperationType>(
  operation: Operation<Type>,
  snapshot: Snapshot,
): Promise<SnapshotUpdate> {
  const update = await handlers[operation.type as Type].sendToServer(operation, snapshot);
  return update ?? ((current) => applyOperation(current, operation));
}

function getReplacementKey<Type extends OperationType>(operation: Operation<Type>): string | null {
  const key = handlers[operation.type as Type].getReplacementKey?.(operation);
  return key === undefined ? null : `${operation.type}:${key}`;
}

export function appendOperation(outbox: Operation[], operation: Operation): Operation[] {
  const key = getReplacementKey(operation);
  const retained = outbox.filter((queued) => key === null || getReplacementKey(queued) !== key);
  return [...retained, operation];
}
