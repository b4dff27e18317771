import { updateProfile, type ProfileUpdate } from '@/lib/api/generated';
import type { OperationHandler } from '@/lib/sync/operation-handler';

type ProfileChanges = { [Field in keyof ProfileUpdate]?: NonNullable<ProfileUpdate[Field]> };

const updateProfileHandler: OperationHandler<{ changes: ProfileChanges }> = {
  getReplacementKey: ({ changes }) => Object.keys(changes).sort().join(),
  applyLocally: (snapshot, { changes }) => ({
    ...snapshot,
    profile: { ...snapshot.profile, ...changes },
  }),
  sendToServer: async ({ changes }) => {
    const { data: profile } = await updateProfile({ body: changes });
    return (snapshot) => ({ ...snapshot, profile });
  },
};

export const profileHandlers = { updateProfile: updateProfileHandler };
