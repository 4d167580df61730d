import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WAKE_STYLES } from '@/domain/wake';
import { usePreferences } from '@/hooks/useStores';
import { colors } from '@/theme';

import { ChoiceRow } from './ChoiceRow';

const STYLE_ICONS = {
  birdsong: 'bird',
  louder: 'volume-plus',
  none: 'minus-circle-outline',
} as const;

export function WakeGroup(): ReactElement {
  const { t } = useTranslation();
  const defaultWakeStyle = usePreferences((state) => state.defaultWakeStyle);
  const updatePreferences = usePreferences((state) => state.update);

  return (
    <ListGroup title={t('settings.wake.title')}>
      <ChoiceRow
        icon="weather-sunset-up"
        tint={colors.wake}
        title={t('settings.wake.defaultStyle')}
        subtitle={t('settings.wake.defaultStyleCaption')}
      >
        <SegmentedControl
          variant="tiles"
          label={t('settings.wake.defaultStyle')}
          options={WAKE_STYLES.map((value) => ({
            value,
            label: t(`settings.wake.styles.${value}`),
            icon: STYLE_ICONS[value],
          }))}
          value={defaultWakeStyle}
          onChange={(style) => updatePreferences({ defaultWakeStyle: style })}
        />
      </ChoiceRow>
    </ListGroup>
  );
}
