import { createContext } from 'react';

export interface SheetBounds {
  top: number;
  left: number;
}

/** The window edges that a sheet and its backdrop must leave uncovered, for a running timer. */
export const SheetBoundsContext = createContext<SheetBounds>({ top: 0, left: 0 });
