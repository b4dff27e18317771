import { create } from 'zustand';

/** Layout shared by the focused screen and the mini player, which is drawn above the navigator. */
export const useDock = create(() => ({
  /** Distance from the window's bottom to the top of the focused screen's footer or tab bar. */
  bottomOffset: 0,
  /** Height that every screen leaves free for the mini player. */
  reservedHeight: 0,
}));
