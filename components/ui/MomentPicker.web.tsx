import type { CSSProperties, ReactElement, Ref } from 'react';
import { CORNERS, TEXT_STEPS, TOUCH_TARGET } from '@/constants/theme';
import { textStyle, useColors } from '@/utils/theme';
import type { MomentPickerProps } from './MomentPicker';

export function MomentPicker({
  mode,
  label,
  value,
  today,
  ref,
  isWrong,
  onChange,
}: MomentPickerProps): ReactElement {
  const colors = useColors();
  const style: CSSProperties = {
    ...(textStyle(TEXT_STEPS.control) as CSSProperties),
    colorScheme: 'light dark',
    boxSizing: 'border-box',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    padding: '0 10px',
    borderRadius: CORNERS.row,
    border: `1px solid ${isWrong ? colors.danger : colors.bar}`,
    background: colors.surface,
    color: colors.text,
  };
  return (
    <input
      ref={ref as Ref<HTMLInputElement>}
      type={mode}
      aria-invalid={isWrong}
      aria-label={label}
      value={value}
      max={mode === 'date' ? today : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
