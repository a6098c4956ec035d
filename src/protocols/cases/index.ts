import anaphylaxis from './anaphylaxis.json';
import asystole from './asystole.json';
import highPotassium from './high-potassium.json';
import pregnancy from './pregnancy.json';
import refractoryVf from './refractory-vf.json';
import vf from './vf.json';

/** Each file by the `id` that it holds, in the order of the practice list. */
export const BUNDLED_CASE_FILES: Record<string, unknown> = {
  vf,
  asystole,
  refractory_vf: refractoryVf,
  high_potassium: highPotassium,
  pregnancy,
  anaphylaxis,
};
