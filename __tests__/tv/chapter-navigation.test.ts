import { getNextChapterStart, getPreviousChapterStart } from '@/tv/lib/chapter-navigation';

const chapters = [0, 240, 600].map((startSeconds) => ({ title: 'Part', startSeconds }));

it('goes forward to the next chapter', () => {
  expect(getNextChapterStart(chapters, 240)).toBe(600);
});

it('keeps the position when going forward in the last chapter', () => {
  expect(getNextChapterStart(chapters, 700)).toBe(700);
});

it('goes back to the start of the current chapter', () => {
  expect(getPreviousChapterStart(chapters, 700)).toBe(600);
});

it('goes back a whole chapter just after one has started', () => {
  expect(getPreviousChapterStart(chapters, 601)).toBe(240);
});

it('goes back to the beginning of a class without chapters', () => {
  expect(getPreviousChapterStart([], 700)).toBe(0);
});
