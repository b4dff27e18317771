import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassTile } from '@/components/classes/class-tile';
import { PagedGrid } from '@/components/ui/paged-grid';
import { SectionHeader } from '@/components/ui/section-header';
import { Spinner } from '@/components/ui/spinner';
import { Column, Row } from '@/components/ui/stack';
import { LoadError, StateMessage } from '@/components/ui/state-message';
import { useClassCount, useClassList } from '@/hooks/use-catalogue';
import type { ClassItem } from '@/lib/api/generated';
import type { ClassQuery } from '@/lib/explore/filters';

type HeadingProps = { title: string; query: ClassQuery; isLoading: boolean };

function ResultsHeading({ title, query, isLoading }: HeadingProps): ReactNode {
  const { t } = useTranslation();
  const { data: count } = useClassCount(query);
  const detail = count && !isLoading ? t('common.classCount', { count }) : undefined;
  return (
    <Row aria-live="polite">
      <Column flex>
        <SectionHeader title={title} detail={detail} />
      </Column>
      {isLoading && <Spinner />}
    </Row>
  );
}

type Props = {
  query: ClassQuery;
  /** A heading above the tiles, shown with the number of matching classes. */
  title?: string;
  /** Precedes `title`. Both are hidden in the empty and error states. */
  header?: ReactNode;
  /** The classes that `header` shows, which the grid does not repeat. */
  headerClasses?: ClassItem[];
  /** Replaces the default empty state. */
  emptyState?: ReactNode;
  errorAction?: { label: string; onPress: () => void };
  onSelect: (classItem: ClassItem) => void;
};

/** The server's classes that match `query`, page by page. */
export function CatalogueGrid(props: Props): ReactNode {
  const { query, title, header, headerClasses, emptyState, errorAction, onSelect } = props;
  const { t } = useTranslation();
  const classList = useClassList(query);
  const { data, isLoadingError, isPlaceholderData } = classList;
  // The previous query's empty result must not be displayed as this query's result.
  const classes = isPlaceholderData && data?.length === 0 ? undefined : data;
  const isEmpty = isLoadingError || classes?.length === 0;
  const headerIds = new Set(headerClasses?.map(({ id }) => id));

  const loadError = (
    <LoadError
      title={t('explore.loadError')}
      error={classList.error}
      onRetry={classList.refetch}
      secondaryAction={errorAction}
    />
  );
  const noClasses = emptyState ?? (
    <StateMessage
      icon="sparkles-outline"
      title={t('explore.noClasses.title')}
      message={t('explore.noClasses.message')}
    />
  );
  return (
    <PagedGrid
      items={isEmpty ? [] : classes?.filter(({ id }) => !headerIds.has(id))}
      query={classList}
      resetKey={JSON.stringify(query)}
      header={
        !isEmpty && (
          <>
            {header}
            {title && <ResultsHeading title={title} query={query} isLoading={isPlaceholderData} />}
          </>
        )
      }
      renderTile={(classItem) => (
        <ClassTile classItem={classItem} onPress={() => onSelect(classItem)} />
      )}
      emptyState={isLoadingError ? loadError : isEmpty && noClasses}
    />
  );
}
