/* global describe, it */
const { expect } = require('expect');
const { bind } = require('jest-each');

globalThis.expect = expect;
globalThis.test = it;
it.each = bind(it, false);
describe.each = bind(describe, false);
