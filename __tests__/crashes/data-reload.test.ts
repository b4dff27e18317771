import { apiMock, mockSnapshot } from '@/__tests__/support/api-mock';
import { buildSnapshot } from '@/__tests__/support/builders';
import { signIn } from '@/__tests__/support/session';
import { reloadMemberData } from '@/lib/crashes/data-reload';

let account;

beforeEach(async () => {
  mockSnapshot(buildSnapshot());
  apiMock.onPatch('/profile').reply(200, buildSnapshot().profile);
  account = await signIn();
});

it('drops a corrupt operation and sends the one after it', async () => {
  const corruptOperation = { type: 'logWorkout', log: null };
  const nameChange = { type: 'updateProfile', changes: { displayName: 'Han' } };
  account.memberStore.setState({ outbox: [corruptOperation, nameChange] });
  await reloadMemberData(account);
  expect(apiMock.history.post).toHaveLength(0);
  expect(apiMock.history.patch).toHaveLength(1);
});

it('removes the stored query cache', async () => {
  await account.storage.setItem('queries', '{}');
  await reloadMemberData(account);
  expect(await account.storage.getItem('queries')).toBeNull();
});
