import {
  addNote,
  copyLog,
  endCode,
  expectNoText,
  expectText,
  getButton,
  getText,
  openTab,
  press,
  pressEach,
} from '../support/interactions';
import {
  advanceTime,
  cloneServices,
  createServices,
  getApp,
  getServices,
  launchApp,
  launchInto,
  relaunchApp,
} from '../support/launch-app';
import { startArrest } from '../support/session-driver';
import { getSessionKeys, getStoredTexts } from '../support/stored-records';

const SAVE_FAILED_TEXT = 'Couldn’t save. Retrying; keep going.';

async function restoreStorage() {
  Object.assign(getServices().storage, { isUnavailable: false, failingWriteCount: 0 });
  await advanceTime(1);
}

/** Returns the messages of the toasts from now on. */
function trackToasts() {
  const messages: string[] = [];
  getApp().toastStore.subscribe(({ toast }) => toast && messages.push(toast.message));
  return messages;
}

describe('one failed write', () => {
  test('shows a toast', async () => {
    const { storage } = await launchInto(startArrest());
    storage.failingWriteCount = 1;

    await press('Shockable');

    expectText(SAVE_FAILED_TEXT);
  });

  test('does not block the press', async () => {
    const { storage } = await launchInto(startArrest());
    storage.failingWriteCount = 1;

    await press('Shockable');

    expect(getText('rhythm-label')).toBe('Shockable');
  });

  test('is retried with every JS timer stopped', () => {
    const driver = startArrest();
    driver.services.storage.failingWriteCount = 1;

    driver.press('shockable').wait(1);

    expect(getStoredTexts(driver.services.storage)).toContain('Shockable (VF/pVT)');
  });

  test('of a setting is retried', async () => {
    const { storage } = await launchApp({ initialUrl: '/settings' });
    storage.failingWriteCount = 1;

    await press('Breath cues', 'switch');
    await advanceTime(1);
    await relaunchApp(0, '/settings');

    expect(getButton('Breath cues', 'switch')).toBeChecked();
  });
});

describe('writes that fail for minutes', () => {
  async function runCodeDuringOutage() {
    const { storage } = await launchApp();
    const toasts = trackToasts();
    storage.failingWriteCount = Infinity;
    await press('Cardiac arrest');
    for (let cycle = 0; cycle < 2; cycle += 1) {
      await pressEach('Shockable', 'Shock delivered');
      await advanceTime(120);
    }
    await addNote('Family present');
    await endCode('ROSC');
    return toasts;
  }

  test('show one toast', async () => {
    expect(await runCodeDuringOutage()).toEqual(['saveFailed']);
  });

  test('show a warning on the log', async () => {
    await runCodeDuringOutage();

    expectText(/^Not saved to this phone yet/);
  });

  test('do not block copying the log', async () => {
    await runCodeDuringOutage();

    expect(await copyLog()).toContain('Shock 2 delivered');
  });

  test('leave the session listed as not saved', async () => {
    await runCodeDuringOutage();

    await press('Back');
    await openTab('History');

    expect(getButton('Cardiac arrest')).toHaveTextContent(/Not saved yet.*ROSC/);
  });

  test('leave no mark on the row when storage recovers', async () => {
    await runCodeDuringOutage();
    await press('Back');
    await openTab('History');

    await restoreStorage();

    expect(getButton('Cardiac arrest')).not.toHaveTextContent(/Not saved/);
  });

  test('are all saved when storage recovers', async () => {
    await runCodeDuringOutage();
    const textInMemory = await copyLog();

    await restoreStorage();

    expectNoText(/^Not saved to this phone yet/);
    await relaunchApp(0, '/history');
    await press('Cardiac arrest');
    expect(await copyLog()).toBe(textInMemory);
  });

  test('never restore a session that was deleted meanwhile', async () => {
    await runCodeDuringOutage();

    await pressEach('Delete session', 'Delete');
    await restoreStorage();

    expect(getSessionKeys(getServices().storage)).toEqual([]);
  });
});

describe('a delete that fails', () => {
  async function failDelete() {
    const services = await launchInto(startArrest().endSession('terminated'));
    services.storage.failingWriteCount = Infinity;
    await pressEach('Delete session', 'Delete');
    return services;
  }

  test('shows a toast that says so', async () => {
    await failDelete();

    expectText('Couldn’t delete. Retrying; leave the app open.');
  });

  test('leaves the session listed as not deleted', async () => {
    await failDelete();

    await openTab('History');

    expectText('Not deleted yet. Leave the app open.');
  });

  test('removes the row when storage recovers', async () => {
    await failDelete();
    await openTab('History');

    await restoreStorage();

    expectText('No resuscitations recorded yet.');
  });

  test('removes every key when storage recovers', async () => {
    const { storage } = await failDelete();

    await restoreStorage();

    expect(getSessionKeys(storage)).toEqual([]);
  });
});

describe('storage that cannot be opened at launch', () => {
  function launchUnavailable(services = createServices(), initialUrl?: string) {
    services.storage.isUnavailable = true;
    return launchApp({ services, initialUrl });
  }

  function cloneWithOpenSession() {
    const driver = startArrest().deliverShocks('0:20');
    driver.close();
    return cloneServices(driver.services, 10);
  }

  test('shows a toast', async () => {
    await launchUnavailable();

    expectText(SAVE_FAILED_TEXT);
  });

  test('lets a code run that is saved later', async () => {
    const { storage } = await launchUnavailable();

    await pressEach('Cardiac arrest', 'I understand', 'Shockable');
    await restoreStorage();

    expect(getStoredTexts(storage)).toEqual(['Cardiac arrest started', 'Shockable (VF/pVT)']);
  });

  test('never replaces the stored settings with defaults', async () => {
    await launchUnavailable(createServices({ metronomeBpm: 104 }), '/settings');

    await press('Breath cues', 'switch');
    await restoreStorage();

    expect(getText('default-metronome-rate')).toBe('104');
    expect(getButton('Breath cues', 'switch')).toBeChecked();
  });

  test('offers the open session once it recovers', async () => {
    await launchUnavailable(cloneWithOpenSession());

    await restoreStorage();
    await press('Resume session');

    expect(getText('shock-count')).toBe('1');
  });

  test('moves the open session to History if another was started meanwhile', async () => {
    const { storage } = await launchUnavailable(cloneWithOpenSession());
    await pressEach('Anaphylaxis', 'I understand');

    await restoreStorage();

    expect(getButton('Epinephrine IM given')).toBeVisible();
    expect(getStoredTexts(storage)).toEqual([
      'Anaphylaxis started',
      'Cardiac arrest started',
      'Shockable (VF/pVT)',
      'Shock 1 delivered',
      'Code ended: Not recorded',
    ]);
  });

  test('is not shown as an empty History, and can be tried again', async () => {
    const services = cloneServices(startArrest().endSession('rosc').services);
    await launchUnavailable(services, '/history');
    expectText('Saved sessions couldn’t be read just now.');
    expectNoText('No resuscitations recorded yet.');

    await restoreStorage();
    await press('Try again');

    expect(getButton('Cardiac arrest')).toBeVisible();
  });

  test('is not shown as a missing session, and can be tried again', async () => {
    const driver = startArrest().endSession('rosc');
    await launchUnavailable(cloneServices(driver.services), `/log/${driver.sessionId}`);
    expectText('Storage isn’t responding');

    await restoreStorage();
    await press('Try again');

    expect(getButton('Outcome: ROSC')).toBeVisible();
  });
});
