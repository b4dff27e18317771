import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ClassTile } from '@/components/classes/class-tile';
import { CatalogueGrid } from '@/components/explore/catalogue-grid';
import { FilterSheet } from '@/components/explore/filter-sheet';
import { FilterSummary } from '@/components/explore/filter-summary';
import { SearchToolbar } from '@/components/explore/search-toolbar';
import { Banner } from '@/components/ui/banner';
import { PagedGrid } from '@/components/ui/paged-grid';
import { Column } from '@/components/ui/stack';
import { StateMessage } from '@/components/ui/state-message';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ClassItem } from '@/lib/api/generated';
import { countSelectedValues, EMPTY_FILTERS } from '@/lib/explore/filters';
import { searchOfflineClasses } from '@/lib/explore/offline-search';

type Props = {
  /** Shown above the grid while there is no search text and no filter. */
  highlights?: ReactNode;
  /** The classes that `highlights` shows, which the grid does not repeat. */
  highlightedClasses?: ClassItem[];
  /** Searched instead of the catalogue while the device is offline. */
  offlineClasses: ClassItem[];
  offlineText: { banner: string; emptyTitle: string; emptyMessage: string };
  errorAction?: { label: string; onPress: () => void };
  onSelect: (classItem: ClassItem) => void;
};

/** Search, filters and their results, for Explore and for the class picker. */
export function ClassBrowser(props: Props): ReactNode {
  const { highlights, highlightedClasses, offlineClasses, offlineText, errorAction, onSelect } =
    props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [inputText, setInputText] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const searchText = useDebouncedValue(inputText.trim());
  const query = { ...filters, q: searchText };
  const hasFilters = countSelectedValues(filters) > 0;
  const isSearching = hasFilters || searchText !== '';

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectClass(classItem: ClassItem): void {
    Keyboard.dismiss();
    onSelect(classItem);
  }

  function resetSearch(): void {
    setInputText('');
    setFilters(EMPTY_FILTERS);
  }

  const summary = <FilterSummary filters={filters} onClear={() => setFilters(EMPTY_FILTERS)} />;
  const noResults = (
    <StateMessage
      icon="search-outline"
      title={t('explore.noResults.title')}
      message={t('explore.noResults.message')}
      action={{
        label: t(hasFilters ? 'explore.filters.clear' : 'common.clearSearch'),
        onPress: resetSearch,
      }}
    />
  );
  const noOfflineClasses = (
    <StateMessage
      icon="download-outline"
      title={offlineText.emptyTitle}
      message={offlineText.emptyMessage}
    />
  );

  return (
    <>
      <SearchToolbar
        searchText={inputText}
        filters={filters}
        onChangeSearchText={setInputText}
        onChangeFilters={setFilters}
        onOpenFilters={openFilterSheet}
      />
      {isOnline ? (
        <CatalogueGrid
          query={query}
          title={t(isSearching ? 'explore.results' : 'explore.allClasses')}
          header={isSearching ? summary : highlights}
          headerClasses={isSearching ? undefined : highlightedClasses}
          emptyState={isSearching ? noResults : undefined}
          errorAction={errorAction}
          onSelect={selectClass}
        />
      ) : (
        <PagedGrid
          key={JSON.stringify(query)}
          items={searchOfflineClasses(offlineClasses, searchText, filters)}
          header={
            <Column gap="gapTight" style={styles.offlineHeader}>
              <Banner tone="warning" icon="cloud-offline-outline" title={offlineText.banner} />
              {summary}
            </Column>
          }
          renderTile={(classItem) => (
            <ClassTile classItem={classItem} onPress={() => selectClass(classItem)} />
          )}
          emptyState={offlineClasses.length > 0 ? noResults : noOfflineClasses}
        />
      )}
      {isSheetOpen && (
        <FilterSheet
          searchText={searchText}
          filters={filters}
          offlineClasses={isOnline ? undefined : offlineClasses}
          onApply={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offlineHeader: { paddingTop: spacing.gapTight, paddingBottom: spacing.insetCard },
});
