import type {Page} from '@playwright/test';

/** The simulator's panel beside the app. */
export function panelOf(page: Page) {
  const root = page.locator('#panel');
  const press = (name: string) => root.getByRole('button', {name}).click();
  const switchOf = (name: string) => (isOn: boolean) =>
    root.getByRole('switch', {name}).setChecked(isOn);

  return {
    root,
    setMode: (name: 'Automatic' | 'Manual') =>
      root.getByRole('radio', {name}).check(),
    /** In Manual: `send('A1', '1@0 1@12340')`, as transmitter@tMs. */
    async send(chipId: string, script: string) {
      await root.getByLabel('Chip').fill(chipId);
      for (const pass of script.split(' ')) {
        const [transmitter = '', tMs = ''] = pass.split('@');
        await root.getByLabel('Transmitter').fill(transmitter);
        await root.getByLabel('tMs').fill(tMs);
        await press('Send pass');
      }
    },
    /** C-2291, unless somebody has that one. */
    sendUnknownChip: () => press('Send an unknown chip'),
    dropLink: () => press('Drop the link'),
    restoreLink: () => press('Restore the link'),
    restartReceiver: () => press('Restart it'),
    setSecondReceiver: switchOf('A second receiver nearby'),
    setBluetooth: switchOf('Bluetooth radio'),
    setPermission: switchOf('Bluetooth permission'),
    setOnline: switchOf('Network'),
    async loadSampleSeason() {
      await press('Load a sample season');
      await root.getByText('Loaded a season').waitFor();
    },
    fold: () => press('Fold away'),
    unfold: () => press('Show the simulator'),
  };
}
