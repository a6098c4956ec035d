import common from './common.json';
import device from './device.json';
import entry from './entry.json';
import guidance from './guidance.json';
import history from './history.json';
import log from './log.json';
import metronome from './metronome.json';
import practice from './practice.json';
import record from './record.json';
import run from './run.json';
import session from './session.json';
import settings from './settings.json';

export const en = {
  ...common,
  ...device,
  ...entry,
  ...history,
  ...log,
  ...metronome,
  ...guidance,
  ...record,
  ...practice,
  ...run,
  ...session,
  ...settings,
};
