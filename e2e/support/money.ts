import type { AppDriver } from './app-driver';

export async function selectCurrency(app: AppDriver, name: string) {
  await app.pressButton(/^Currency:/);
  await app.page.getByPlaceholder('Search currencies').fill(name);
  await app.getText(name).click();
}
