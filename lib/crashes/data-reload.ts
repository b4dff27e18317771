import { getSnapshot, type Snapshot } from '@/lib/api/generated';
import { createPersistOptions } from '@/lib/api/query-client';
import type { Account } from '@/lib/auth/session';
import { applyOperation, type Operation } from '@/lib/sync/operations';

function selectApplicableOperations(snapshot: Snapshot, outbox: Operation[]): Operation[] {
  let data = snapshot;
  return outbox.filter((operation) => {
    try {
      data = applyOperation(data, operation);
      return true;
    } catch {
      return false;
    }
  });
}

/**
 * Replaces the stored snapshot and query cache, either of which may be causing a crash, and sends
 * the outbox. An operation is dropped only if applying it throws. Offline, nothing changes.
 */
export async function reloadMemberData({ memberStore, storage, syncLoop }: Account): Promise<void> {
  const { data: snapshot } = await getSnapshot();
  if (!snapshot.profile) throw new Error('GET /sync returned a body that is not a snapshot.');
  await createPersistOptions(storage).persister.removeClient();
  memberStore.setState(({ outbox }) => ({
    snapshot,
    outbox: selectApplicableOperations(snapshot, outbox),
  }));
  await syncLoop.syncNow();
}
