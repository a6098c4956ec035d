import { startAnaphylaxis, startArrest } from '../support/session-driver';

const DEFAULT_BEAT = { sound: 'click', bpm: 110, breathPattern: 'none' };

describe('the beat', () => {
  test.each([
    ['start_cpr', []],
    ['shock', ['shockable']],
    ['cpr_shockable', ['shockable', 'shock_delivered']],
    ['cpr_nonshockable', ['nonshockable']],
  ])('plays in the step %s', (stepId, actionIds) => {
    const driver = startArrest().press(...actionIds);

    expect(driver.state.stepId).toBe(stepId);
    expect(driver.services.audioCues.metronome).toEqual(DEFAULT_BEAT);
  });

  test('restarts its track with each cycle', () => {
    const driver = startArrest().press('nonshockable').wait(120);
    const { metronomeStartCount } = driver.services.audioCues;

    driver.press('nonshockable');

    expect(driver.services.audioCues.metronomeStartCount).toBe(metronomeStartCount + 1);
  });

  test('is not restarted by a dose or an airway', () => {
    const driver = startArrest().press('nonshockable');
    const { metronomeStartCount } = driver.services.audioCues;

    driver.press('epinephrine_iv', 'airway');

    expect(driver.services.audioCues.metronomeStartCount).toBe(metronomeStartCount);
  });

  test('is not restarted when the start of a cycle is undone', () => {
    const driver = startArrest().press('nonshockable').wait(120).press('nonshockable');
    const { metronomeStartCount } = driver.services.audioCues;

    driver.undoLast();

    expect(driver.services.audioCues.metronomeStartCount).toBe(metronomeStartCount);
  });

  test.each([
    ['in "Start CPR"', []],
    ['through an unanswered rhythm check', ['nonshockable']],
  ])('plays on with no restart %s', (_description, actionIds) => {
    const driver = startArrest().press(...actionIds);
    const { metronomeStartCount } = driver.services.audioCues;

    driver.wait(300);

    expect(driver.services.audioCues).toMatchObject({
      metronome: DEFAULT_BEAT,
      metronomeStartCount,
    });
  });

  test('stays paused across steps and a relaunch', () => {
    const driver = startArrest();

    driver.runCommand({ type: 'toggle_metronome' });

    expect(driver.deliverShocks('0:20').services.audioCues.metronome).toBeNull();
    expect(driver.relaunch().services.audioCues.metronome).toBeNull();
  });

  test('resumes at a relaunch', () => {
    expect(startArrest().relaunch(30).services.audioCues.metronome).toEqual(DEFAULT_BEAT);
  });

  test('stops at ROSC and returns with "Pulse lost"', () => {
    const driver = startArrest();

    expect(driver.press('rosc').services.audioCues.metronome).toBeNull();
    expect(driver.wait(5).press('pulse_lost').services.audioCues.metronome).toEqual(DEFAULT_BEAT);
  });

  test('returns when ROSC is undone', () => {
    const driver = startArrest().press('rosc').undoLast();

    expect(driver.services.audioCues.metronome).toEqual(DEFAULT_BEAT);
  });

  test('plays in anaphylaxis from "Cardiac arrest" until its undo', () => {
    const driver = startAnaphylaxis();
    const { audioCues } = driver.services;
    expect(audioCues.metronome).toBeNull();

    driver.press('cardiac_arrest');
    expect(audioCues.metronome).toEqual(DEFAULT_BEAT);

    driver.undoLast();
    expect(audioCues.metronome).toBeNull();
  });

  test('stops at the end, with all other audio', () => {
    expect(startArrest().endSession('terminated').services.audioCues).toMatchObject({
      metronome: null,
      currentUtterance: null,
      isBackgroundPlaying: false,
    });
  });
});

describe('a rate adjustment', () => {
  function startAtAdjustedRate() {
    const driver = startArrest();
    driver.runCommand({ type: 'adjust_metronome_rate', deltaBpm: 4 });
    return driver;
  }

  test('changes the rate without restarting the beat', () => {
    expect(startAtAdjustedRate().services.audioCues).toMatchObject({
      metronome: { bpm: 114 },
      metronomeStartCount: 1,
    });
  });

  test('is not logged', () => {
    expect(startAtAdjustedRate().record.log).toHaveLength(1);
  });

  test('survives a relaunch', () => {
    expect(startAtAdjustedRate().relaunch().services.audioCues.metronome?.bpm).toBe(114);
  });

  test('does not apply to the next session', () => {
    const driver = startAtAdjustedRate().endSession('terminated');

    driver.store.startSession({ protocolId: 'acls', isPractice: false });

    expect(driver.services.audioCues.metronome?.bpm).toBe(110);
  });
});

describe('breath cues', () => {
  const startWithCues = () => startArrest({ settings: { breathCuesOn: true } });

  test('are 30:2 until an advanced airway is placed, then every 6 s', () => {
    const driver = startWithCues();
    const { audioCues } = driver.services;
    expect(audioCues.metronome?.breathPattern).toBe('thirty_to_two');

    driver.press('airway');

    expect(audioCues.metronome?.breathPattern).toBe('every_six_seconds');
  });

  test('return to 30:2 when the airway is undone', () => {
    const driver = startWithCues().press('airway').undoLast();

    expect(driver.services.audioCues.metronome?.breathPattern).toBe('thirty_to_two');
  });

  test('restart at compression 1 with a new cycle, and not with a dose', () => {
    const driver = startWithCues().press('nonshockable', 'epinephrine_iv');

    expect(driver.services.audioCues.metronomeStartCount).toBe(2);
  });
});

describe('background playback', () => {
  test('runs in a session that has no beat, so that status events arrive', () => {
    expect(startAnaphylaxis().services.audioCues.isBackgroundPlaying).toBe(true);
  });

  test('is repaired on each return to the foreground', () => {
    const { appLifecycle, audioCues } = startArrest().services;

    appLifecycle.setActive(false);
    appLifecycle.setActive(true);

    expect(audioCues.repairCount).toBe(1);
  });
});
