import { launch, libraryRows, restart, screen, see, stored, tap, type } from '../support/app';
import { device } from '../support/device';
import { activity } from '../support/records';

test.each([
  '🇦🇺 day',
  '👩🏽‍🦽 roll',
  'قراءة كتاب',
  '喝茶',
  'Cafe\u0301 crème',
  `"Mum's" \\ $& %s`,
  '<b>bold</b>',
  '__proto__',
  'two\nlines',
])('%j survives saving, restart, search and sharing', async (text) => {
  await launch({ activities: [activity('Other', { energyLevels: ['low'] })] }, '/settings');
  await type('Display name', text);
  await restart('/activity/new');
  await type('Name', text);
  await tap('Okay', 'checkbox');
  await tap('Save');
  await restart();
  await tap('Okay');
  await type('Note (optional)', text);
  await tap('Save');
  await tap('Add to today');
  await restart('/library');
  await type('Search', text.toUpperCase());
  expect(libraryRows()).toEqual([text]);
  await tap('Schedule', 'tab');
  await tap('Share');
  const line = text.replace('\n', ' ');
  expect(device.shared).toEqual([`${line}: Plan for Thu 14 Jan — feeling: okay\nAnytime 📌 ${line}`]);
  expect(stored()).toMatchObject({ checkIns: [{ note: text }], settings: { displayName: text } });
});

test.each([
  ['/activity/new', 'Name'],
  ['/activity/new', 'Emoji'],
  ['/activity/new', 'Description (optional)'],
  ['/check-in', 'Note (optional)'],
  ['/settings', 'Display name'],
  ['/library', 'Search'],
])('%s refuses a megabyte, or a pile of marks, in %s and keeps what was there', async (link, label) => {
  await launch({ activities: [activity('Read')] }, link);
  await type(label, 'Kept');
  await type(label, 'a'.repeat(1_000_000));
  see('That text is far too long, so it was not added.');
  await type(label, `e${'\u0301'.repeat(5000)}`);
  see('That text has too many marks on one letter, so it was not added.');
  expect(screen.getByLabelText(label)).toHaveDisplayValue('Kept');
});

test('a display name over 40 characters is refused, and leaving asks first', async () => {
  await launch({ settings: { displayName: 'Sam' } }, '/settings');
  for (const length of [1, 40, 41]) await type('Display name', 'x'.repeat(length));
  see('Not saved. Use 40 characters or fewer. This has 41.');
  expect(device.spoken).toContain('Not saved. Use 40 characters or fewer. This has 41.');
  await tap('Back');
  await tap('Discard');
  expect(stored().settings.displayName).toBe('Sam');
});
