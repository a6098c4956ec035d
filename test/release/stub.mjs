import vm from 'node:vm';

/** Native modules that the libraries probe for, and that Systole's release build does not have. */
export const UNLINKED_MODULE_NAMES = [
  'EXDevLauncher',
  'ExpoAppMetrics',
  'ExpoGo',
  'ExpoObserve',
  'ExpoUpdates',
  'RedBox',
];

/** Keys that the runtime and the libraries probe for, and that must stay undefined. */
const PROBED_KEY_PATTERN = /^(then$|__|\$\$)/;

/** Returns `members`, with every other member a function that returns `getResult()`. */
export function createStub(members = {}, getResult = () => undefined) {
  return new Proxy(members, {
    get(target, key) {
      if (key in target) return target[key];
      if (typeof key === 'symbol' || PROBED_KEY_PATTERN.test(key)) return undefined;
      return function stubFunction() {
        return getResult();
      };
    },
  });
}

/** Worklets rejects a plain object whose prototype is from another realm than `runtime`. */
export function copyToRuntime(value, runtime) {
  return vm.runInContext(`(${JSON.stringify(value)})`, runtime);
}
