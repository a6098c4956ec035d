import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const EXPERIENCED = { settings: { defaultMode: 'experienced' } } as const;
const startAfterShock = () => startArrest(EXPERIENCED).deliverShocks('0:00');

describe('the items', () => {
  it.each([
    ['0:30', ['IV/IO access', 'Roles assigned', 'CPR quality', 'Backboard']],
    ['1:45', ['Pre-charge', 'Next compressor']],
    ['2:00', ['Pulse if organized', 'Switch compressor']],
    ['4:30', ['IV/IO access', 'CPR quality', 'Advanced airway', 'Causes: 10 of 10 open']],
  ])('at %s are %j', (time, items) => {
    expect(startAfterShock().waitUntil(time).checklist).toEqual(items);
  });

  it('are those of the shock while one is ordered', () => {
    expect(startArrest(EXPERIENCED).press('shockable').checklist).toEqual([
      'Charge',
      'Everyone clear',
    ]);
  });
});

describe('a tick on something done to the patient', () => {
  it('logs it', () => {
    expect(startAfterShock().toggleItem('Backboard').actionTexts.at(-1)).toBe('Backboard placed');
  });

  it('logs it in anaphylaxis too', () => {
    expect(startAnaphylaxis(EXPERIENCED).toggleItem('Remove trigger').actionTexts).toEqual([
      'Trigger removed',
    ]);
  });

  it('logs nothing on a second tap', () => {
    const driver = startAfterShock().toggleItem('Backboard');

    expect(driver.tryCommand({ type: 'toggle_checklist_item', itemId: 'Backboard' })).toBe(
      'ignored',
    );
  });

  it('is cleared by an undo', () => {
    expect(startAfterShock().toggleItem('Backboard').undoLast().checklist).toContain('Backboard');
  });
});

describe('an item that a button has logged', () => {
  it('shows as done', () => {
    expect(startAfterShock().wait(5).press('access').checklist[0]).toBe('✓ IV/IO access');
  });

  it('leaves with the next cycle', () => {
    const driver = startAfterShock().wait(5).press('access').deliverShocks('2:00');

    expect(driver.checklist.join()).not.toContain('access');
  });
});

describe('another tick', () => {
  it('logs nothing', () => {
    expect(startAfterShock().toggleItem('CPR quality').actionTexts).toHaveLength(2);
  });

  it('is cleared by a second tap', () => {
    expect(
      startAfterShock().toggleItem('CPR quality').toggleItem('CPR quality').checklist,
    ).toContain('CPR quality');
  });

  it('survives a mode switch and a relaunch', () => {
    const driver = startAfterShock().toggleItem('CPR quality').setMode('guided').relaunch(10);

    expect(driver.checklist).toContain('✓ CPR quality');
  });

  it('is cleared with the next cycle', () => {
    expect(startAfterShock().toggleItem('CPR quality').deliverShocks('2:00').checklist).toContain(
      'CPR quality',
    );
  });

  it('takes an item that is done once off the next cycle', () => {
    const driver = startAfterShock().toggleItem('Roles assigned').deliverShocks('2:00');

    expect(driver.checklist.join()).not.toContain('Roles');
  });

  it('returns when a rhythm is undone, even after a tick in the new cycle', () => {
    const driver = startAfterShock().toggleItem('Roles assigned').wait(60).press('nonshockable');

    expect(driver.toggleItem('CPR quality').undoLast().checklist).toContain('✓ Roles assigned');
  });
});

describe('the card', () => {
  it('keeps one headline during compressions', () => {
    const driver = startAfterShock();

    expect(driver.wait(15).prompt.headline).toBe('Continue CPR');
    expect(driver.wait(80).prompt.headline).toBe('Continue CPR');
  });

  it.each([
    ['If no pulse: resume compressions', () => startAfterShock().waitUntil('2:10')],
    ['No shock logged', () => startArrest(EXPERIENCED).press('shockable').wait(30)],
    ['Confirm the airway', () => startAfterShock().wait(20).press('airway')],
  ])('has the headline "%s"', (headline, startSession) => {
    expect(startSession().prompt.headline).toBe(headline);
  });

  it('keeps "Resume CPR" beside a drug that a shock makes due', () => {
    expect(startAfterShock().press('access').deliverShocks('2:00').prompt).toMatchObject({
      headline: 'Give epinephrine 1 mg IV/IO',
      cue: 'Resume CPR, no pulse check.',
    });
  });
});
