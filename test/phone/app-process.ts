import { setImmediate as nextTurn } from 'node:timers/promises';

const OP_SQLITE_FOR_NODE = '../../node_modules/@op-engineering/op-sqlite/node/dist/index.js';

/** The Node build runs a statement at once. On a phone it runs later, and closing interrupts it. */
function openWithWorker(options) {
  const connection = jest.requireActual(OP_SQLITE_FOR_NODE).open(options);
  const execute = connection.execute.bind(connection);
  connection.execute = (...args) => nextTurn().then(() => execute(...args));
  return connection;
}

/** A new JavaScript process: every module loads afresh, over the given native modules. */
export function startProcess({ os, apiLevel, appState, nativeModules, databaseFolder }) {
  jest.resetModules();
  jest.dontMock('react-native/Libraries/Vibration/Vibration');
  const reactNative = jest.requireActual('react-native');

  // Jest's preset is always iOS. Libraries read the platform as they load, so this comes first.
  Object.defineProperties(reactNative.Platform, {
    OS: { value: os },
    Version: { value: os === 'android' ? apiLevel : '26.0' },
    select: {
      value: (choices) => choices[[os, 'native', 'default'].find((key) => key in choices)],
    },
  });
  Object.assign(reactNative.NativeModules, nativeModules);

  const connections = [];
  jest.doMock('@op-engineering/op-sqlite', () => ({
    open(options) {
      const connection = openWithWorker({ location: databaseFolder, ...options });
      connections.push(connection);
      return connection;
    },
  }));

  const { AppRegistry, AppState } = reactNative;
  const stateListeners = new Set();
  AppState.currentState = appState;
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  };

  const components = {};
  const headlessTasks = {};
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, provide) => {
    components[name] = provide;
  });
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provide) => {
    headlessTasks[name] = provide;
  });

  const timers = jest.spyOn(jest.requireActual('../../src/device/clock').clock, 'after');

  return {
    reactNative,
    getComponent: (name) => components[name](),
    runHeadlessTask: (name, data) => headlessTasks[name]()(data),
    setAppState(state) {
      AppState.currentState = state;
      [...stateListeners].forEach((listener) => listener(state));
    },
    kill() {
      timers.mock.results.forEach(({ value: cancel }) => cancel());
      connections.forEach((connection) => connection.close());
    },
  };
}
