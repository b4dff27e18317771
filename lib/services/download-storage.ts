export type FileDownload = {
  url: string;
  localPath: string;
  expectedBytes: number;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
};

/** Video files on the device. A `localPath` is relative, and has the form `<userId>/<file name>`. */
export type DownloadStorage = {
  getFreeBytes: () => number;
  /** Resolves once the whole file is at `localPath`. A failure or an abort leaves no file. */
  downloadFile: (download: FileDownload) => Promise<void>;
  /** Returns a URI that the player can open, or null if the file does not exist. */
  findFileUri: (localPath: string) => Promise<string | null>;
  /** Deletes the file and any partial copy of it. */
  deleteFile: (localPath: string) => Promise<void>;
  deleteAccountFiles: (userId: string) => Promise<void>;
};
