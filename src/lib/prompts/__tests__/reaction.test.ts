import { startAnaphylaxis } from '../../../../test/support/session-driver';

function giveDoses(count: number) {
  const driver = startAnaphylaxis().press('epinephrine_im');
  for (let index = 1; index < count; index += 1) driver.wait(300).press('epinephrine_im');
  return driver;
}
const startInfusion = () => giveDoses(2).press('not_improving').press('infusion');

it('each of the first three doses is followed by its own line', () => {
  expect([1, 2, 3].map((count) => giveDoses(count).prompt.headline)).toEqual([
    'Oxygen, fluids, airway',
    'Watch the response',
    'Call expert help',
  ]);
});

it('the line after dose 2 says what a poor response now means', () => {
  expect(giveDoses(2).speech).toContain('A poor response now means refractory anaphylaxis');
});

describe('"Not improving" after one dose', () => {
  const startNotImproving = () => giveDoses(1).wait(120).press('not_improving');

  it('asks for fluid, and says when the next dose is due', () => {
    expect(startNotImproving().prompt.dialogue).toBe(
      'Run crystalloid fast. Next epinephrine 0.5 mg IM in 3:00.',
    );
  });

  it('is not spoken again as its countdown runs', () => {
    const utterances = startNotImproving().collectSpeech(120);

    expect(utterances.filter((text) => text.includes('crystalloid'))).toHaveLength(1);
  });

  it('is answered by a bolus', () => {
    expect(startNotImproving().wait(20).press('fluid').prompt.headline).not.toBe(
      'Give a fluid bolus',
    );
  });
});

describe('on the infusion', () => {
  it.each([
    [299, 'Titrate the infusion'],
    [300, 'Reassess the patient'],
    [360, 'Titrate the infusion'],
    [600, 'Reassess the patient'],
  ])('the headline after %d s is "%s"', (durationSec, headline) => {
    expect(startInfusion().wait(durationSec).prompt.headline).toBe(headline);
  });

  it('each reassessment is spoken, and nothing between', () => {
    const utterances = startInfusion().collectSpeech(610);

    expect(utterances.map((text) => text.split('.')[0])).toEqual([
      'Titrate the infusion',
      'Reassess the patient',
      'Reassess the patient',
    ]);
  });

  it('glucagon is the RCUK dose', () => {
    expect(startInfusion().prompt.detail).toContain('glucagon 1 mg IV');
  });

  it('"Improving" ends the reassessments', () => {
    expect(startInfusion().wait(5).press('improving').services.notifications.scheduled).toEqual([]);
  });
});

describe('the observation', () => {
  const observe = (driver) => driver.wait(60).press('improving').prompt;

  it.each([
    ['one dose', () => giveDoses(1), 'Observe at least 6 hours'],
    ['two doses', () => giveDoses(2), 'Observe at least 6 hours'],
    ['three doses', () => giveDoses(3), 'Observe at least 12 hours'],
    ['an infusion', startInfusion, 'Observe at least 12 hours'],
    [
      'a stopped infusion',
      () => startInfusion().wait(5).press('infusion_stopped'),
      'Observe at least 12 hours',
    ],
  ])('after %s', (_name, start, headline) => {
    expect(observe(start()).headline).toBe(headline);
  });

  it('says so if no dose is logged, and when one is needed', () => {
    expect(observe(startAnaphylaxis())).toMatchObject({
      headline: 'No dose logged',
      cue: 'Any airway, breathing or circulation problem needs epinephrine 0.5 mg IM.',
    });
  });

  it('gives the observation time if no dose is logged', () => {
    expect(observe(startAnaphylaxis()).detail).toMatch(/^Observe at least 6 hours\..* 12 hours/);
  });

  it('offers the fast track after a single dose only', () => {
    expect([1, 2].map((count) => observe(giveDoses(count)).detail.includes('fast-track'))).toEqual([
      true,
      false,
    ]);
  });

  it('offers no fast track after a relapse', () => {
    const driver = giveDoses(1).wait(60).press('improving').wait(60).press('symptoms_returned');

    expect(JSON.stringify(observe(driver))).not.toMatch(/\b2(,| hours)/);
  });
});
