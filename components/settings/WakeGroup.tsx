import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { WakeStylePicker } from '@/components/wake/WakeStylePicker';
import { usePreferences } from '@/hooks/useStores';
import { colors } from '@/theme';

import { ChoiceRow } from './ChoiceRow';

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
        <WakeStylePicker
          label={t('settings.wake.defaultStyle')}
          value={defaultWakeStyle}
          onChange={(style) => updatePreferences({ defaultWakeStyle: style })}
        />
      </ChoiceRow>
    </ListGroup>
  );
}
