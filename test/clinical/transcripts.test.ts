import { startArrest } from '../support/session-driver';
import { runTranscript } from './transcript';

// The snapshots are model-reviewed. Read a changed one aloud before accepting it.

/** "0:20 shockable, 0:26 shock_delivered" */
const parsePresses = (text: string) => text.split(/,\s+/).map((press) => press.split(' '));

const CODES = {
  VF: {
    endTime: '11:30',
    presses: `0:20 shockable, 0:28 shock_delivered, 1:05 access, 2:35 shockable,
      2:39 shock_delivered, 3:00 epinephrine_iv, 3:50 airway, 4:10 airway_confirmed,
      4:45 shockable, 4:49 shock_delivered, 5:15 amiodarone, 6:20 epinephrine_iv, 6:55 shockable,
      6:59 shock_delivered, 9:05 shockable, 9:09 shock_delivered, 9:35 epinephrine_iv,
      10:00 amiodarone, 11:15 rosc`,
  },
  'PEA with no access': {
    endTime: '12:40',
    presses: `0:25 nonshockable, 2:33 nonshockable, 4:41 nonshockable, 5:30 access,
      5:50 epinephrine_iv, 6:50 nonshockable, 8:58 nonshockable, 9:20 epinephrine_iv,
      11:05 nonshockable`,
  },
  'a mixed one with missed presses and a re-arrest': {
    endTime: '15:00',
    presses: `1:10 shockable, 1:55 shock_delivered, 4:02 shockable, 4:06 shock_delivered,
      8:12 nonshockable, 8:30 epinephrine_iv, 10:18 rosc, 12:30 pulse_lost, 12:50 nonshockable,
      12:53 shockable, 13:00 shock_delivered, 13:20 epinephrine_iv`,
  },
};

describe.each(Object.entries(CODES))('%s', (_name, { presses, endTime }) => {
  const runCode = () => runTranscript(startArrest(), parsePresses(presses), endTime);

  it('has this transcript', () => {
    expect(runCode().text).toMatchSnapshot();
  });

  it('is interrupted only by a press', () => {
    const interruptions = runCode().utterances.filter(({ stoppedBy }) => stoppedBy === 'prompt');

    expect(interruptions).toEqual([]);
  });

  it('says nothing twice in a row', () => {
    const texts = runCode().utterances.map(({ text }) => text);

    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  });
});
