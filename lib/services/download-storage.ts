export type DownloadStorage = {
  deleteAccountFiles: (userId: string) => Promise<void>;
};
