// The part of Jest's API that the tests of src/lib use, on top of Mocha. Jest reloads every module
// for each mutant, and Mocha does not.

import { bind } from 'jest-each';

export { expect } from 'expect';

const describeTitles = [];

/** Only prefixes titles. Every test stays in the root suite, so that test-order.mjs can sort them. */
export function describe(title, defineTests) {
  describeTitles.push(title);
  defineTests();
  describeTitles.pop();
}

export function it(title, runTest) {
  globalThis.it([...describeTitles, title].join(' '), runTest);
}

describe.each = bind(describe, false);
it.each = bind(it, false);

export { it as test };
