// PLACEHOLDER
export function createFakeDownloadStorage() {
  return { deleteAccountFiles: jest.fn(async () => {}) };
}
