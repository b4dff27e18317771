export type TokenStorage = {
  readValue: () => Promise<string | null>;
  writeValue: (value: string) => Promise<void>;
  deleteValue: () => Promise<void>;
};
