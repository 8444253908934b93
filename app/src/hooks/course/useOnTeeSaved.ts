import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand/vanilla';

interface SavedTee {
  courseId: string;
  teeId: string;
}

const lastSavedTee = createStore<SavedTee | null>(() => null);

export function announceSavedTee(tee: SavedTee): void {
  lastSavedTee.setState(tee, true);
}

/** Lets a screen behind the tee editor select the tee that was just typed. */
export function useOnTeeSaved(onSaved: (tee: SavedTee) => void): void {
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => lastSavedTee.subscribe((tee) => tee && handleSaved(tee)), []);
}
