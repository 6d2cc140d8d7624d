import type { Locator, Page } from '@playwright/test';

/** The button whose whole accessible name is `name`. */
export function getButton(parent: Page | Locator, name: string) {
  return parent.getByRole('button', { name, exact: true });
}
