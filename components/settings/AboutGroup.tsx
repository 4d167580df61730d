import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

const DOCUMENTS = [
  { name: 'privacy', icon: 'shield-lock-outline' },
  { name: 'terms', icon: 'file-document-outline' },
  { name: 'credits', icon: 'waveform' },
] as const;

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ListGroup title={t('settings.about.title')}>
      {DOCUMENTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`legal.${name}.title`)}
          onPress={() => router.navigate(`/${name}`)}
        />
      ))}
    </ListGroup>
  );
}
