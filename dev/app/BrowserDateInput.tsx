import type { DateInputProps } from '@hongpan/mobile/src/components/SystemDateInput';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@hongpan/mobile/src/theme/layout';
import { MONO_FONT } from '@hongpan/mobile/src/theme/typography';
import { useTheme } from '@hongpan/mobile/src/theme/useTheme';

/** Stands in for the phone's date picker in the browser preview. */
export function BrowserDateInput({ label, date, maxDate, onChange }: DateInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={date}
      max={maxDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        height: MIN_TOUCH_SIZE,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        background: colors.inputBackground,
        color: colors.textPrimary,
        colorScheme: scheme,
        font: `16px ${MONO_FONT}`,
      }}
    />
  );
}
