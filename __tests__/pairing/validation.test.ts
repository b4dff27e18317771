import { hasAmbiguousCharacter, normalizeCode } from '@/lib/pairing/validation';

it.each(['K7M4QX', 'k7m4qx', ' K7M 4QX\n', 'k7m-4qx', 'K7M–4QX.', 'Ｋ７Ｍ４ＱＸ'])(
  'reads %j as K7M4QX',
  (text) => {
    expect(normalizeCode(text)).toBe('K7M4QX');
  },
);

it('drops characters after the sixth', () => {
  expect(normalizeCode('K7M4QXZZ')).toBe('K7M4QX');
});

it.each(['0', 'O', '1', 'I', 'L'])('recognizes %s as ambiguous', (character) => {
  expect(hasAmbiguousCharacter(`K7M4Q${character}`)).toBe(true);
});

it('finds no ambiguous character in a valid code', () => {
  expect(hasAmbiguousCharacter('K7M4QX')).toBe(false);
});
