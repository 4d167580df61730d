import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WAKE_STYLES, type WakeStyle } from '@/domain/wake';

const STYLE_ICONS = {
  birdsong: 'bird',
  louder: 'volume-plus',
  none: 'minus-circle-outline',
} as const;

interface WakeStylePickerProps {
  /** The accessible name of the group. */
  label: string;
  value: WakeStyle;
  onChange: (style: WakeStyle) => void;
}

export function WakeStylePicker(props: WakeStylePickerProps): ReactElement {
  const { t } = useTranslation();
  const options = WAKE_STYLES.map((value) => ({
    value,
    label: t(`wake.styles.${value}`),
    icon: STYLE_ICONS[value],
  }));
  return <SegmentedControl {...props} variant="tiles" options={options} />;
}
