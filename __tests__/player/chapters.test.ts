import { findChapterIndex, listChapterRanges, listSegments } from '@/lib/player/chapters';

describe('chapters', () => {
  const chapters = [
    { title: 'Warm-up', startSeconds: 20 },
    { title: 'Cool-down', startSeconds: 600 },
  ];

  it('end where the next one starts, or with the media', () => {
    expect(listChapterRanges(chapters, 900)).toMatchObject([
      { endSeconds: 600 },
      { endSeconds: 900 },
    ]);
  });

  it('are dropped if the media ends before they start', () => {
    expect(listChapterRanges(chapters, 500)).toMatchObject([{ title: 'Warm-up', endSeconds: 500 }]);
  });

  it.each([
    [19, -1],
    [20, 0],
    [599, 0],
    [600, 1],
  ])('put second %d at index %d', (positionSeconds, expected) => {
    expect(findChapterIndex(chapters, positionSeconds)).toBe(expected);
  });

  it('leave a segment for an introduction before the first one', () => {
    expect(listSegments(chapters, 900)[0]).toEqual({ startSeconds: 0, endSeconds: 20 });
  });

  it('give one segment when there are none', () => {
    expect(listSegments([], 900)).toEqual([{ startSeconds: 0, endSeconds: 900 }]);
  });
});
