import { create } from 'zustand';

export const useStorageHealth = create(() => ({
  /** Keys whose latest write failed, usually because the device is full. */
  unsavedKeys: [] as string[],
  hadUnreadableData: false,
}));

export function recordWriteResult(key: string, isSaved: boolean): void {
  const otherKeys = useStorageHealth.getState().unsavedKeys.filter((other) => other !== key);
  useStorageHealth.setState({ unsavedKeys: isSaved ? otherKeys : [...otherKeys, key] });
}
