const Sequencer = require('@jest/test-sequencer').default;

function getRank({ path, context }) {
  // The longest file by far. Without timings from an earlier run, Jest would start it late.
  if (path.endsWith('live-screen.test.ts')) return 0;
  // These need no Babel, so no worker repeats the compiling that the first two are doing.
  return context.config.displayName.name === 'rules' ? 1 : 2;
}

/** Orders the test files by rank, and within a rank as Jest does. */
module.exports = class RankSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((left, right) => getRank(left) - getRank(right));
  }
};
