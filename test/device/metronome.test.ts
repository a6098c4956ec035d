import { startAnaphylaxis, startArrest } from '../support/session-driver';

const DEFAULT_BEAT = { sound: 'click', bpm: 110, breathPattern: 'none' };

describe('the beat', () => {
  test.each([
    ['start_cpr', []],
    ['shock', ['shockable']],
    ['cpr_shockable', ['shockable', 'shock_delivered']],
    ['cpr_nonshockable', ['nonshockable']],
  ])('plays in the step %s', (stepId, actionIds) => {
    const code = startArrest().press(...actionIds);

    expect(code.state.stepId).toBe(stepId);
    expect(code.services.audioCues.metronome).toEqual(DEFAULT_BEAT);
  });

  test('is started once for a whole code', () => {
    const code = startArrest().deliverShocks('0:20', '2:20').press('epinephrine_iv', 'airway');

    expect(code.services.audioCues.metronomeStartCount).toBe(1);
  });

  test('stays paused across steps and a relaunch', () => {
    const code = startArrest();

    code.store.toggleMetronome();

    expect(code.deliverShocks('0:20').services.audioCues.metronome).toBeNull();
    expect(code.relaunch().services.audioCues.metronome).toBeNull();
  });

  test('resumes at a relaunch', () => {
    expect(startArrest().relaunch(30).services.audioCues.metronome).toEqual(DEFAULT_BEAT);
  });

  test('stops at ROSC and returns with "Pulse lost"', () => {
    const code = startArrest();

    expect(code.press('rosc').services.audioCues.metronome).toBeNull();
    expect(code.wait(5).press('pulse_lost').services.audioCues.metronome).toEqual(DEFAULT_BEAT);
  });

  test('returns when ROSC is undone', () => {
    const code = startArrest().press('rosc').undoLast();

    expect(code.services.audioCues.metronome).toEqual(DEFAULT_BEAT);
  });

  test('plays in anaphylaxis only while "Cardiac arrest" stands', () => {
    const code = startAnaphylaxis();
    const { audioCues } = code.services;
    expect(audioCues.metronome).toBeNull();

    code.press('cardiac_arrest');
    expect(audioCues.metronome).toEqual(DEFAULT_BEAT);

    code.undoLast();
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

describe('a nudge', () => {
  function startNudged() {
    const code = startArrest();
    code.store.nudgeMetronome(4);
    return code;
  }

  test('changes the rate without restarting the beat', () => {
    expect(startNudged().services.audioCues).toMatchObject({
      metronome: { bpm: 114 },
      metronomeStartCount: 1,
    });
  });

  test('is not logged', () => {
    expect(startNudged().record.log).toHaveLength(1);
  });

  test('survives a relaunch', () => {
    expect(startNudged().relaunch().services.audioCues.metronome?.bpm).toBe(114);
  });

  test('does not reach the next session', () => {
    const code = startNudged().endSession('terminated');

    code.store.startSession({ protocolId: 'acls', isPractice: false });

    expect(code.services.audioCues.metronome?.bpm).toBe(110);
  });
});

describe('breath cues', () => {
  const startWithCues = () => startArrest({ settings: { breathCuesOn: true } });

  test('are 30:2 until an advanced airway is placed, then every 6 s', () => {
    const code = startWithCues();
    const { audioCues } = code.services;
    expect(audioCues.metronome?.breathPattern).toBe('thirty_to_two');

    code.press('airway');

    expect(audioCues.metronome?.breathPattern).toBe('every_six_seconds');
  });

  test('return to 30:2 when the airway is undone', () => {
    const code = startWithCues().press('airway').undoLast();

    expect(code.services.audioCues.metronome?.breathPattern).toBe('thirty_to_two');
  });

  test('restart at compression 1 with a new cycle, and not with a dose', () => {
    const code = startWithCues().press('nonshockable', 'epinephrine_iv');

    expect(code.services.audioCues.metronomeStartCount).toBe(2);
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
