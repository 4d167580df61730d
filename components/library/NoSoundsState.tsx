import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { SoundFilter } from '@/domain/soundSearch';
import { spacing } from '@/theme';

import { getFilterName } from './soundFilters';

interface NoSoundsStateProps {
  query: string;
  filter: SoundFilter;
  onClearQuery: () => void;
  onClearFilter: () => void;
}

const STYLE = { marginTop: spacing.xl };

/** Says why the list is empty, and offers to remove the cause. */
export function NoSoundsState({
  query,
  filter,
  onClearQuery,
  onClearFilter,
}: NoSoundsStateProps): ReactElement {
  const { t } = useTranslation();

  if (filter === 'all') {
    return (
      <EmptyState
        icon="magnify"
        title={t('library.noMatch.title')}
        message={t('library.noMatch.message')}
        action={<Button variant="secondary" label={t('library.showAll')} onPress={onClearQuery} />}
        style={STYLE}
      />
    );
  }
  if (filter === 'favorites' && query === '') {
    return (
      <EmptyState
        icon="heart-outline"
        title={t('library.noFavorites.title')}
        message={t('library.noFavorites.message')}
        action={<Button variant="secondary" label={t('library.showAll')} onPress={onClearFilter} />}
        style={STYLE}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('library.noMatch.title')}
      message={t('library.noMatch.filteredMessage', { filter: getFilterName(filter, t) })}
      action={
        <Button
          variant="secondary"
          label={t('library.noMatch.searchAll')}
          onPress={onClearFilter}
        />
      }
      style={STYLE}
    />
  );
}
