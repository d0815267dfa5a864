const { ESLint } = require('eslint');

const eslint = new ESLint({ overrideConfigFile: true, baseConfig: require('../../eslint.config') });

test.each([
  ['logic', "export { useState } from 'react';", true],
  ['logic', 'export const time = Date.now();', true],
  ['logic', "export { now } from '@/services/clock';", true],
  ['logic', "export { now } from '../services/clock';", true],
  ['pages', "export { now } from '@/services/clock';", true],
  ['components', "export { useSelector } from 'react-redux';", true],
  ['storage', "export { useNavigate } from '@/hooks/useNavigate';", true],
  ['hooks', "export { default } from 'axios';", true],
  ['hooks', "export { now } from '@/services/clock';", false],
])('in src/%s, `%s` is refused: %s', async (layer, code, refused) => {
  const [{ messages }] = await eslint.lintText(code, { filePath: `src/${layer}/probe.ts` });
  expect(messages.some(({ ruleId }) => ruleId.startsWith('no-restricted'))).toBe(refused);
});
