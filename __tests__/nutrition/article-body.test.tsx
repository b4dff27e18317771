import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ArticleBody } from '@/components/nutrition/article-body';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

it('shows raw HTML as text', () => {
  render(<ArticleBody markdown="<script>alert(1)</script>" />);
  expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
});

it('marks headings for screen readers', () => {
  render(<ArticleBody markdown="## At dinner" />);
  expect(screen.getByRole('heading', { name: 'At dinner' })).toBeOnTheScreen();
});

it('opens an https link', async () => {
  render(<ArticleBody markdown="[Guide](https://example.com/guide)" />);
  await userEvent.press(screen.getByText('Guide'));
  expect(openUrl).toHaveBeenCalledWith('https://example.com/guide');
});

it.each([
  'http://example.com',
  'tel:123',
  'ritma://sign-in',
  'javascript:alert(1)',
  '//example.com',
])('does not open %s', async (url) => {
  render(<ArticleBody markdown={`[Guide](${url})`} />);
  await userEvent.press(screen.getByText(/Guide/));
  expect(openUrl).not.toHaveBeenCalled();
});
