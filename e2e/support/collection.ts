import { expect } from '@playwright/test';
import { fillFields, getButton } from './actions';

export function getTotal(page) {
  return page.getByRole('group', { name: 'Total value' }).locator('> *').first();
}

export async function submitItemSheet(page, valuesByLabel) {
  await fillFields(page, valuesByLabel);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}
