const { execFileSync } = require('node:child_process');

/** Runs in a Node of its own, as the bundler does. */
const withConfig = (script, env) =>
  execFileSync(process.execPath, ['-e', `const config = require('./metro.config'); ${script}`], {
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });

test("the bundler's progress bar works in a terminal on this Node", () => {
  const script = `
    const terminal = Object.setPrototypeOf(process.stdout, require('node:tty').WriteStream.prototype);
    Object.assign(terminal, { isTTY: true, columns: 80 });
    const progress = new (require('metro-core').Terminal)(terminal);
    progress.status('Bundling');
    setTimeout(() => progress.status('Bundled'), 20);`;
  expect(withConfig(script)).toContain('Bundling');
});

test.each([
  ['', 'services/forecast'],
  ['rain', 'weatherStandIn.ts'],
])('with the stand-in set to %j, the weather comes from %s', (kind, file) => {
  const script = `
    const context = { resolveRequest: (_, filePath) => ({ filePath }) };
    console.log(config.resolver.resolveRequest(context, '@/services/forecast', 'ios').filePath);`;
  expect(withConfig(script, { EXPO_PUBLIC_WEATHER_STAND_IN: kind })).toContain(file);
});
