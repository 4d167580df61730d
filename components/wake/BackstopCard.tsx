import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassCard } from '@/components/ui/GlassCard';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';

import { useArmedBackstopAt } from './useArmedBackstopAt';

interface BackstopCardProps {
  wakeAt: number;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function BackstopCard({ wakeAt, isEnabled, onChange }: BackstopCardProps): ReactElement {
  const { t } = useTranslation();
  const time = useClockTimeFormat().formatClockTime(wakeAt);
  const isArmed = useArmedBackstopAt() === wakeAt && isEnabled;
  const title = t('wake.backstop.title');

  return (
    <GlassCard padding={0}>
      <ListRow
        title={title}
        subtitle={t(isArmed ? 'wake.backstop.armed' : 'wake.backstop.description', { time })}
        trailing={<Toggle label={title} value={isEnabled} onChange={onChange} />}
      />
    </GlassCard>
  );
}
