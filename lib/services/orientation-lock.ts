export type OrientationMode = 'portrait' | 'landscape' | 'any';

export type OrientationLock = {
  setMode: (mode: OrientationMode) => Promise<void>;
};
