import type { ClassItem, Snapshot } from '@/lib/api/generated';

export type SnapshotUpdate = (snapshot: Snapshot) => Snapshot;

export type OperationHandler<Operation> = {
  /** A newer operation with the same type and key replaces this one in the outbox. */
  getReplacementKey?: (operation: Operation) => string | number;
  /** Returns `snapshot` with the operation applied. It is pure and idempotent. */
  applyLocally: (snapshot: Snapshot, operation: Operation) => Snapshot;
  /**
   * Sends the operation. If the server's result can differ from that of `applyLocally`, it resolves
   * to the update that stores the server's result.
   */
  sendToServer: (operation: Operation, snapshot: Snapshot) => Promise<SnapshotUpdate | void>;
};

/** Adds the class summaries that an operation refers to, so that screens can show them offline. */
export function includeClasses(snapshot: Snapshot, classes: ClassItem[]): Snapshot {
  const missing = classes.filter(({ id }) => !snapshot.classes.some((known) => known.id === id));
  return missing.length > 0
    ? { ...snapshot, classes: [...snapshot.classes, ...missing] }
    : snapshot;
}

/**
 * Returns the `updatedAt` for a write that supersedes `previous`. It is later than
 * `previous.updatedAt` even if this device's clock is behind.
 */
export function createUpdatedAt(previous: { updatedAt: string } | undefined): string {
  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}
