import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildMealPlan, buildRecipe } from '@/__tests__/nutrition/builders';
import { buildSnapshot } from '@/__tests__/support/builders';
import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ShoppingListScreen } from '@/app/shopping/shopping-list-screen';
import { buildManualItem, buildMenuItems, upsertItems } from '@/lib/shopping/items';
import { MAX_SHOPPING_ITEMS } from '@/lib/shopping/validation';

async function renderList(contents = buildMenuItems(buildMealPlan([buildRecipe()]), 4)) {
  const snapshot = buildSnapshot({ shoppingItems: upsertItems([], contents) });
  const { getMemberData } = await renderScreen(ShoppingListScreen, { snapshot });
  return { listNames: () => getMemberData().shoppingItems.map(({ name }) => name) };
}

async function addItem(text: string) {
  await userEvent.paste(screen.getByLabelText('Add an item'), text);
  await pressButton('Add');
}

async function chooseOption(name: string) {
  await pressButton('List options');
  await pressButton(name);
}

it('counts a checked row in the progress', async () => {
  await renderList();
  await pressControl('checkbox', 'Rice, 400 g');
  expect(screen.getByText('1 of 2 in your basket')).toBeOnTheScreen();
});

it('stores an item as typed, without the surrounding spaces', async () => {
  const { listNames } = await renderList([]);
  await addItem('  2 x <b>jalapeños</b> {{count}} ');
  expect(listNames()).toEqual(['2 x <b>jalapeños</b> {{count}}']);
});

it('clears the field after adding an item', async () => {
  await renderList([]);
  await addItem('Soap');
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
});

it.each([
  ['a blank', '   ', 'Type what you need, then tap Add.'],
  ['an overlong', 'x'.repeat(81), 'Keep it to 80 characters or fewer.'],
])('refuses %s item and leaves the list intact', async (_description, text, message) => {
  const { listNames } = await renderList();
  await addItem(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listNames()).toEqual(['Rice', 'Onion']);
});

it('refuses an item when the list is full, and keeps the text', async () => {
  const { listNames } = await renderList(
    Array.from({ length: MAX_SHOPPING_ITEMS }, (_, index) =>
      buildManualItem(String(index), `Item ${index}`),
    ),
  );
  await addItem('Soap');
  expect(screen.getByText(/Your shopping list is full/)).toBeOnTheScreen();
  expect(listNames()).toHaveLength(MAX_SHOPPING_ITEMS);
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Soap');
});

it('deletes a row by its screen reader action', async () => {
  const { listNames } = await renderList();
  fireEvent(screen.getByRole('checkbox', { name: /Rice/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await screen.findByText('0 of 1 in your basket');
  expect(listNames()).toEqual(['Onion']);
});

it('deletes a row by its button while editing', async () => {
  const { listNames } = await renderList();
  await chooseOption('Delete items');
  await pressButton('Delete Onion');
  expect(listNames()).toEqual(['Rice']);
});

it('clears only the checked rows', async () => {
  const { listNames } = await renderList();
  await pressControl('checkbox', /Rice/);
  await chooseOption('Clear ticked items');
  expect(listNames()).toEqual(['Onion']);
});

it('clears the whole list after the user confirms', async () => {
  await renderList();
  await chooseOption('Clear the whole list');
  await pressButton('Clear list');
  expect(screen.getByText('Nothing to buy yet')).toBeOnTheScreen();
});

it('shares the list as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderList();
  await chooseOption('Share what’s left to buy');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('• Rice: 400 g') });
});

it('says when sharing fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No share target exists.'));
  await renderList();
  await chooseOption('Share what’s left to buy');
  expect(await screen.findByText(/couldn’t share your list/)).toBeOnTheScreen();
});
