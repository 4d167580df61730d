import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MiniPlayer } from '@/components/player/MiniPlayer';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { AppVersion } from '@/components/settings/AppVersion';
import { DataGroup } from '@/components/settings/DataGroup';
import { SleepGroup } from '@/components/settings/SleepGroup';
import { SubscriptionGroup } from '@/components/settings/SubscriptionGroup';
import { WakeGroup } from '@/components/settings/WakeGroup';
import { Screen } from '@/components/ui/Screen';
import { TwoPane } from '@/components/ui/TwoPane';
import { useLayout } from '@/hooks/useLayout';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();

  return (
    <Screen wide title={t('settings.title')} footer={<MiniPlayer />}>
      <TwoPane
        primary={
          <>
            <SleepGroup />
            <WakeGroup />
            {isTablet && <AppVersion />}
          </>
        }
        secondary={
          <>
            <SubscriptionGroup />
            <AboutGroup />
            <DataGroup />
          </>
        }
      />
      {!isTablet && <AppVersion />}
    </Screen>
  );
}
