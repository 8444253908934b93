import type { ReactNode } from 'react';
import { RADIUS, SPACE, TOUCH, useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { useScheme } from '../../theme/useScheme';
import type { DateInputProps } from './DateInput';

const LOOK = { height: TOUCH, border: 0, borderRadius: RADIUS.chip, padding: `0 ${SPACE.sm}px`, fontSize: 16 };

export function DateInput({ label, value, latest, onChange }: DateInputProps): ReactNode {
  const { tile, onSurface } = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={latest}
      required
      onChange={({ target }) => onChange(target.value)}
      style={{ ...LOOK, fontFamily: FONTS.regular, background: tile, color: onSurface, colorScheme: useScheme() }}
    />
  );
}
