import type { PreviewDriver } from '../../browser/openPreview';
import type { Scene } from '../types';

const openSettings = ({ press }: PreviewDriver) => press('Settings', /^Widgets and watch/);

const showPanelWidgets: Scene['prepare'] = async ({ page }, capture) => {
  const widgets = page.locator('#widgets');
  const pressButton = (name: string) => widgets.getByRole('button', { name, exact: true }).last().click();
  await page.locator('summary', { hasText: 'Widgets' }).click();
  await widgets.getByRole('button', { name: 'Done' }).last().scrollIntoViewIfNeeded();
  await capture('due');
  await pressButton('Mood');
  await widgets.getByText('Okay').first().waitFor();
  await capture('mood');
  await pressButton('Close');
  await pressButton('Pain');
  await widgets.getByRole('button', { name: '3 of 10' }).first().waitFor();
  await capture('pain');
  await pressButton('3 of 10');
  await widgets.getByText('Saved').first().waitFor();
};

export const WIDGETS_SCENES: Scene[] = [
  { name: 'widgets-upsell', fixture: 'today-pill', prepare: openSettings },
  { name: 'widgets-settings', fixture: 'today-pill,widgets-discreet', height: 1420, prepare: openSettings },
  { name: 'widgets-settings-empty', fixture: 'widgets-detailed', prepare: openSettings },
  { name: 'widgets-panel', fixture: 'today-pill,widgets-detailed', width: 900, prepare: showPanelWidgets },
];
