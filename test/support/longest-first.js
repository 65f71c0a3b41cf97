const Sequencer = require('@jest/test-sequencer').default;

const LONGEST = /(whole-app|kill|model)\.test/;

function turnOf({ path }) {
  if (LONGEST.test(path)) return 0;
  // By then `whole-app` has left React Native and the app compiled in the cache.
  return path.endsWith('.tsx') ? 2 : 1;
}

/** With a cold cache, Jest goes by file size, and its workers compile the same modules at once. */
module.exports = class LongestFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => turnOf(a) - turnOf(b));
  }
};
