function registrationsWhen(isDevelopment) {
  const register = jest.fn(async () => {});
  const before = { __DEV__: global.__DEV__, navigator: global.navigator };
  Object.assign(global, {
    __DEV__: isDevelopment,
    navigator: { serviceWorker: { register } },
  });
  jest.isolateModules(() => require("./offline.web").keepAppOffline());
  Object.assign(global, before);
  return register.mock.calls;
}

test("only a built app registers its service worker, beside its own page", () => {
  expect(registrationsWhen(true)).toEqual([]);
  expect(registrationsWhen(false)).toEqual([["sw.js"]]);
});
