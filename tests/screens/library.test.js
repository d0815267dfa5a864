import {
  checkInAs,
  choose,
  control,
  doubleTap,
  goBack,
  launch,
  libraryRows,
  notSee,
  restart,
  rows,
  screen,
  see,
  stored,
  tap,
  type,
} from '../support/app';
import { activity, daysFrom, doneItem, item, TODAY } from '../support/records';

const three = () => [
  activity('Read', { energyLevels: ['low'] }),
  activity('Cook', { favorite: true }),
  activity('Sing'),
];

test('search and filters narrow the list, and switch reordering off', async () => {
  await launch({ activities: three() }, '/library');
  await tap('Okay', 'checkbox');
  expect(libraryRows()).toEqual(['Cook', 'Sing']);
  await tap('Low energy', 'checkbox');
  await tap('Energized', 'checkbox');
  expect(libraryRows()).toEqual(['Read', 'Cook', 'Sing']);
  expect(control('Reorder')).toBeDisabled();
  await tap('Options for Sing');
  notSee('Move up');
  await tap('Close');
  await tap('Favorites', 'checkbox');
  expect(libraryRows()).toEqual(['Cook']);
  await type('Search', 'sing');
  see('No activities match');
  await tap('Show all');
  expect(libraryRows()).toEqual(['Read', 'Cook', 'Sing']);
});

test('order, favorites and archiving show up in the next suggestions', async () => {
  await launch({ activities: ['A', 'B', 'C', 'D', 'E'].map((name) => activity(name)) }, '/library');
  await choose('B', 'Move up');
  await tap('Reorder');
  await tap('A', 'radio');
  await tap('Move down');
  await tap('Back');
  await tap('Favorite: E', 'checkbox');
  await choose('D', 'Archive');
  await tap('Today', 'tab');
  await checkInAs('Okay');
  expect(rows()).toEqual(['E', 'B', 'C', 'A']);
});

test('an archived activity keeps its plans, leaves the picker, and is restored to its place', async () => {
  const activities = three();
  await launch({ activities, items: [item(activities[0])] }, '/library');
  await choose('Read', 'Archive');
  see('Archived');
  expect(libraryRows()).toEqual(['Cook', 'Sing', 'Read']);
  await tap('Schedule', 'tab');
  expect(rows()).toEqual(['Read']);
  await tap('Add');
  notSee('Read');
  await tap('Back');
  await tap('Library', 'tab');
  await tap('Restore Read');
  expect(libraryRows()).toEqual(['Read', 'Cook', 'Sing']);
});

test('with everything archived, the picker says so and leads to the Library', async () => {
  await launch({ activities: [activity('Read', { archived: true })] }, '/schedule');
  await tap('Add');
  see('Your activities are all archived');
  await tap('Go to Library');
  expect(libraryRows()).toEqual(['Read']);
});

test.each([
  [[], 'It is not planned on any upcoming day.'],
  [[1, 1, 2, 40], 'Remove from 3 upcoming days?'],
])('deleting an activity planned %j days ahead asks "%s", and keeps today and history', async (ahead, question) => {
  const swim = activity('Swim');
  const kept = [item(swim, { date: daysFrom(TODAY, -1) }), item(swim)];
  const items = [
    ...kept,
    ...ahead.map((by) => item(swim, { date: daysFrom(TODAY, by), status: by === 2 ? 'skipped' : 'planned' })),
  ];
  await launch({ activities: [swim], items }, '/library');
  await choose('Swim', 'Delete');
  see(question);
  await tap('Keep it');
  expect(stored().items).toEqual(items);
  await choose('Swim', 'Delete');
  await tap('Delete');
  expect(stored()).toMatchObject({ activities: [], items: kept });
});

describe('the Editor', () => {
  test('names each problem, keeps what was typed, and saves once with the defaults', async () => {
    await launch({}, '/activity/new');
    const typed = {
      Name: 'x'.repeat(41),
      Emoji: 'ab',
      'Description (optional)': 'y'.repeat(201),
      'Duration in minutes': '4.5',
    };
    for (const [label, text] of Object.entries(typed)) await type(label, text);
    await tap('Save');
    see('Use 40 characters or fewer. This has 41.');
    see('Use one emoji, or leave it blank for 📌.');
    see('Use 200 characters or fewer. This has 201.');
    see('Choose at least one energy level.');
    see('Use 5 to 480 whole minutes, such as 30 or 1 h 30, or leave it blank.');
    for (const [label, text] of Object.entries(typed)) expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(stored().activities).toEqual([]);

    for (const label of Object.keys(typed)) await type(label, '');
    await type('Name', ` ${'🧑🏽‍🦽'.repeat(40)} `);
    await tap('Okay', 'checkbox');
    await doubleTap('Save');
    expect(stored().activities).toMatchObject([
      { name: '🧑🏽‍🦽'.repeat(40), emoji: '📌', durationMin: null, category: 'Other', outdoor: false, favorite: false },
    ]);
    expect(libraryRows()).toHaveLength(1);
  });

  test('a rename reaches planned and skipped items from today on, and no others', async () => {
    const swim = activity('Swim');
    const items = [
      item(swim, { date: daysFrom(TODAY, -1) }),
      doneItem(swim, TODAY),
      item(swim),
      item(swim, { date: '2027-03-01', status: 'skipped' }),
    ];
    await launch({ activities: [swim], items }, `/activity/${swim.id}`);
    await type('Name', 'Float');
    await type('Emoji', '🏊');
    await type('Duration in minutes', ' 31 ');
    see(/will not be suggested when you are overwhelmed/);
    await tap('Outdoor', 'switch');
    await tap('Movement', 'radio');
    await tap('Save');
    expect(stored().activities).toMatchObject([{ durationMin: 31, outdoor: true, category: 'Movement' }]);
    expect(stored().items.map((each) => each.emojiSnapshot + each.nameSnapshot)).toEqual([
      '📖Swim',
      '📖Swim',
      '🏊Float',
      '🏊Float',
    ]);
  });

  test('a new activity is in view afterwards, whatever the filter and however long the Library', async () => {
    await launch({ activities: Array.from({ length: 80 }, (_, index) => activity(`No. ${index}`)) }, '/library');
    await tap('Favorites', 'checkbox');
    await type('Search', 'swim');
    await tap('Add activity');
    await type('Name', 'Knit');
    await tap('Okay', 'checkbox');
    await tap('Save');
    expect(libraryRows()).toEqual(['Knit']);
    notSee('No activities match');
    await tap('Today', 'tab');
    await tap('Library', 'tab');
    see('No activities match');
  });

  test('a name that is taken is refused with the reason, but twins from before can still be edited', async () => {
    const activities = [activity('Café', { archived: true }), activity('Café')];
    await launch({ activities }, '/activity/new');
    await type('Name', ' CAFE\u0301 ');
    await tap('Okay', 'checkbox');
    await tap('Save');
    see('You already have “Café”, under Archived. Give this one another name.');
    await restart(`/activity/${activities[1].id}`);
    await type('Emoji', '\u200E☕\u200F');
    await type('Duration in minutes', '1 h 30');
    await tap('Save');
    expect(stored().activities).toMatchObject([{}, { emoji: '☕', durationMin: 90 }]);
  });

  test('an archived activity says so and can be restored, and with all archived there is nothing to reorder', async () => {
    await launch({ activities: ['A', 'B'].map((name) => activity(name, { archived: true })) }, '/library');
    expect(control('Reorder')).toBeDisabled();
    await tap(/^A,/);
    see('This activity is archived.');
    await tap('Restore');
    await tap('Save');
    expect(stored().activities).toMatchObject([{ archived: false }, { archived: true }]);
  });

  test('asks before changes are lost', async () => {
    await launch({}, '/library');
    await tap('Add activity');
    await type('Name', 'Half a tho');
    await goBack();
    await tap('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a tho');
    await goBack();
    await tap('Discard');
    see('No activities yet');
  });

  test('refuses a 501st activity and keeps the form', async () => {
    await launch({ activities: Array.from({ length: 500 }, (_, index) => activity(`No. ${index}`)) }, '/activity/new');
    await tap('Okay', 'checkbox');
    await type('Name', 'One more');
    await tap('Save');
    see('Your Library can hold 500 activities. Delete some to make room.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('One more');
    expect(stored().activities).toHaveLength(500);
  });
});
