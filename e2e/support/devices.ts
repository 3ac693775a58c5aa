import { expect } from '@playwright/test';

export const bluetoothPanel = ({ panel }) =>
  panel.getByRole('group', { name: 'Bluetooth', exact: true });

export const deviceCard = ({ app }, name) => app.getByRole('group', { name, exact: true });

/** Chooses a simulated device in the panel, fills its fields and presses one of its buttons. */
export async function operateDevice(phone, key, action, values = {}) {
  const controls = bluetoothPanel(phone);
  await controls.getByLabel('Simulated device').selectOption(key);
  for (const [name, value] of Object.entries(values)) {
    await controls.getByRole('spinbutton', { name }).fill(String(value));
  }
  await controls.getByRole('button', { name: action, exact: true }).click();
}

/** From any tab, and ends on Devices. `answer` is for a device that brings a question. */
export async function pairDevice(phone, name, answer?) {
  await phone.tab('Devices');
  await phone.tap('Add device');
  await phone.open(name);
  if (answer) await phone.open(answer);
  await expect(deviceCard(phone, name)).toContainText('Last sync');
}

/** The cuff with two users, as user 1. */
export const pairCuff = (phone) => pairDevice(phone, 'Beurer BM85', 'User 1');

export const measurePressure = (phone, { user = 1, systolic, diastolic, pulse = 66 }) =>
  operateDevice(phone, 'sharedCuff', 'Take a reading', {
    User: user,
    Systolic: systolic,
    Diastolic: diastolic,
    Pulse: pulse,
  });
