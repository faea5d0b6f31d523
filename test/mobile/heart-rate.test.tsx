import { act, screen } from '@testing-library/react-native';

import { PAIRED_DEVICE_SETTING } from '@/components/heart-rate/paired-device';
import { writeSetting } from '@/data/store/settings';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import { changePhoneClock } from './time';

type Phone = Awaited<ReturnType<typeof createSignedInPhone>>;

async function searchForMonitors(phone: Phone) {
  await phone.launchApp('/profile/heart-rate');
  await pressControl('Find my monitor');
}

async function createPairedPhone() {
  const phone = await createSignedInPhone();
  writeSetting(phone.store, PAIRED_DEVICE_SETTING, { id: 'chest-strap', name: 'Chest Strap 4F2A' });
  return phone;
}

async function emitBpm({ fakes }: Phone, bpm: number, durationSec = 1) {
  await act(async () => {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
      fakes.heartRateMonitor.emitBpm(bpm);
      await jest.advanceTimersByTimeAsync(1000);
    }
  });
}

describe('pairing', () => {
  it('persists the chosen monitor after a restart', async () => {
    const phone = await createSignedInPhone();
    await searchForMonitors(phone);
    await pressControl('Armband 91C7');
    await phone.launchApp('/profile/heart-rate');
    await emitBpm(phone, 88);
    expect(screen.getByLabelText('Heart rate: 88 bpm')).toBeOnTheScreen();
  });

  it('disconnects an unpaired monitor', async () => {
    const phone = await createPairedPhone();
    await phone.launchApp('/profile/heart-rate');
    await pressControl('Forget monitor');
    await respondToConfirmation('Forget');
    expect(phone.fakes.heartRateMonitor.isConnected()).toBe(false);
  });

  it('finds a monitor in a second search after an empty one', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.heartRateMonitor.setDevicesInRange([]);
    await searchForMonitors(phone);
    await advanceTime(30_000);
    phone.fakes.heartRateMonitor.setDevicesInRange();
    await pressControl('Search again');
    expect(screen.getByRole('button', { name: 'Chest Strap 4F2A' })).toBeOnTheScreen();
  });

  it('continues the search when Bluetooth is turned on', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.heartRateMonitor.setBluetoothState('off');
    await searchForMonitors(phone);
    await screen.findByText('Bluetooth is off');
    act(() => phone.fakes.heartRateMonitor.setBluetoothState('on'));
    expect(screen.getByRole('button', { name: 'Chest Strap 4F2A' })).toBeOnTheScreen();
  });

  it('offers Settings when the permission is denied', async () => {
    const phone = await createSignedInPhone();
    phone.fakes.heartRateMonitor.setBluetoothState('denied');
    await searchForMonitors(phone);
    await pressControl('Open Settings');
    expect(phone.fakes.device.getOpenSettingsCount()).toBe(1);
  });
});

describe('during a session', () => {
  async function startRun() {
    const phone = await createPairedPhone();
    await phone.launchApp('/outdoor?sport=running');
    await pressControl('Start run');
    return phone;
  }

  async function endRun() {
    await pressControl('End');
    await respondToConfirmation('End and save');
  }

  it('shows the heart rate with its zone', async () => {
    await emitBpm(await startRun(), 142);
    expect(screen.getByLabelText('Heart rate: 142 bpm, zone 3')).toBeOnTheScreen();
  });

  it('shows "HR lost" when the monitor disconnects', async () => {
    const phone = await startRun();
    await emitBpm(phone, 142);
    act(() => phone.fakes.heartRateMonitor.dropConnection());
    expect(screen.getByText('HR lost')).toBeOnTheScreen();
  });

  it('summarises the readings outside pauses', async () => {
    const phone = await startRun();
    await emitBpm(phone, 120, 10);
    await pressControl('Pause');
    await emitBpm(phone, 200, 10);
    await pressControl('Resume');
    await emitBpm(phone, 160, 10);
    await endRun();
    expect(phone.store.list('sessions')).toMatchObject([
      { hrAvg: 140, hrMax: 160, hrZoneSec: [0, 10, 0, 10, 0] },
    ]);
  });

  it('keeps showing the heart rate while the database rejects writes', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const phone = await startRun();
    phone.database.run('PRAGMA query_only = ON');
    await emitBpm(phone, 142, 6);
    warn.mockRestore();
    expect(screen.getByLabelText('Heart rate: 142 bpm, zone 3')).toBeOnTheScreen();
  });

  it('keeps the offsets of the samples when the clock is set back', async () => {
    const phone = await startRun();
    await emitBpm(phone, 120, 6);
    changePhoneClock(-3_600_000);
    await emitBpm(phone, 160, 6);
    await endRun();
    const samples = phone.store.list('recordings')[0].heartRateSamples;
    expect(samples.at(-1).offsetMs - samples[0].offsetMs).toBe(11_000);
  });

  it('keeps the samples from before a restart', async () => {
    const phone = await startRun();
    await emitBpm(phone, 120, 12);
    await phone.launchApp('/outdoor');
    await endRun();
    expect(phone.store.list('recordings')[0]?.heartRateSamples).toHaveLength(12);
  });
});
