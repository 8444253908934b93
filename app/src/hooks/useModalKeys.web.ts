import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

const FOCUSABLE = ':is(button, input, textarea, a[href], [tabindex="0"]):not(:disabled)';

function keepTabInside(dialog: HTMLElement, event: KeyboardEvent): void {
  const stops = [...dialog.querySelectorAll<HTMLElement>(FOCUSABLE)];
  if (event.shiftKey) stops.reverse();
  const position = stops.indexOf(document.activeElement as HTMLElement);
  if (position !== -1 && position < stops.length - 1) return;
  event.preventDefault();
  stops[0]?.focus();
}

/** Moves the keyboard's focus into an overlay, keeps it there, closes on Escape or Back, and gives the focus back. */
export function useModalKeys(
  dialogRef: RefObject<View | null>,
  onClose: () => void,
  onKey?: (key: string) => void,
): void {
  const close = useEffectEvent(onClose);
  const hearKey = useEffectEvent((key: string) => onKey?.(key));
  useEffect(() => {
    const dialog = dialogRef.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    if (!dialog.contains(opener)) dialog.focus();
    const isOnTop = (): boolean => [...document.querySelectorAll('[aria-modal]')].at(-1) === dialog;

    function onKeyDown(event: KeyboardEvent): void {
      if (!isOnTop()) return;
      if (event.key === 'Escape') close();
      if (event.key === 'Tab') keepTabInside(dialog, event);
      if (!(event.repeat || event.ctrlKey || event.metaKey || event.altKey)) hearKey(event.key);
    }

    function onNavigate(event: NavigateEvent): void {
      if (!isOnTop() || !event.userInitiated || event.navigationType !== 'traverse') return;
      event.preventDefault();
      close();
    }

    document.addEventListener('keydown', onKeyDown, true);
    window.navigation?.addEventListener('navigate', onNavigate);
    return () => {
      window.navigation?.removeEventListener('navigate', onNavigate);
      document.removeEventListener('keydown', onKeyDown, true);
      // The next overlay may already have focused one of its fields.
      if (!document.activeElement?.closest('[aria-modal]')) opener?.focus();
    };
  }, [dialogRef]);
}
