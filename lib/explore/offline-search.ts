import type { ClassItem } from '@/lib/api/generated';
import { matchesFilters, type ClassFilters } from '@/lib/explore/filters';
import { i18n } from '@/lib/i18n/i18n';
import { normalizeSearchText } from '@/lib/text';

const MIN_TYPO_WORD_LENGTH = 4;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
}

function listSearchableWords({ title, coachName, disciplineId }: ClassItem): string[] {
  const disciplineName = i18n.t(`classes.disciplines.${disciplineId}`);
  return splitWords(`${title} ${coachName} ${disciplineId} ${disciplineName}`);
}

/** Returns `word` and every string that results from deleting one of its characters. */
function listDeletionVariants(word: string): string[] {
  return [word, ...[...word].map((_, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** Words share a deletion variant if one letter is missing, added, replaced or transposed. */
function isTypoOf(queryWord: string, word: string): boolean {
  if (queryWord.length < MIN_TYPO_WORD_LENGTH) return false;
  const variants = listDeletionVariants(word);
  return listDeletionVariants(queryWord).some((variant) => variants.includes(variant));
}

/** As on the server, `queryWord` counts as a typo only if it occurs in none of `classes`. */
function findClassesByWord(classes: ClassItem[], queryWord: string): ClassItem[] {
  const filterByWord = (predicate: (word: string) => boolean): ClassItem[] =>
    classes.filter((classItem) => listSearchableWords(classItem).some(predicate));
  const exactMatches = filterByWord((word) => word.includes(queryWord));
  return exactMatches.length > 0 ? exactMatches : filterByWord((word) => isTypoOf(queryWord, word));
}

/** Returns the `classes` that match `filters` and every word of `searchText`. */
export function searchOfflineClasses(
  classes: ClassItem[],
  searchText: string,
  filters: ClassFilters,
): ClassItem[] {
  const matchesPerWord = splitWords(searchText).map((word) => findClassesByWord(classes, word));
  return classes.filter(
    (classItem) =>
      matchesFilters(classItem, filters) &&
      matchesPerWord.every((matches) => matches.includes(classItem)),
  );
}
