import { STARTERS } from '@/data/starters';
import { readDuration } from '@/logic/forms';
import { searchActivities } from '@/logic/search';
import { entryRefusal, isOneEmoji, lengthOf, tidy } from '@/logic/text';
import { isAmbiguousTime, readTime } from '@/logic/times';
import { activity } from '../support/records';

test.each([
  ['', null],
  ['\u00A0 ', null],
  [' 5 ', 5],
  ['480', 480],
  ...['30 min', '30m', '30 Minutes', '30\u00A0mins.', '0,5 h'].map((typed) => [typed, 30]),
  ...['1 h 30', '1h30m', '1 hour 30 minutes', '1.5 hrs'].map((typed) => [typed, 90]),
  ['1h', 60],
  ['015', 15],
  ['３０', 30],
  ['٤٥', 45],
  ['۴۵', 45],
  ['४५', 45],
  ...['4', '481', '-5', '1.5', '1,5', '1e2', '0x10', '1 0', 'ten', '9 h', '1.01h', 'h', 'min', '1:30', '5²', '½'].map(
    (typed) => [typed, undefined],
  ),
])('the duration %j reads as %j', (typed, minutes) => expect(readDuration(typed)).toBe(minutes));

test.each([
  ...['9:30', '09:30', '930', '0930', '9.30', ' 9 30 ', '9:30AM', '9:30\u202Fa.m.', '９：３０', '٩:٣٠'].map((typed) => [
    typed,
    '09:30',
  ]),
  ['9', '09:00'],
  ['9h', '09:00'],
  ['9h30', '09:30'],
  ['9,30', '09:30'],
  ['9:30:00', '09:30'],
  ['14:00 pm', '14:00'],
  [' Noon', '12:00'],
  ['12 midday', '12:00'],
  ['MIDNIGHT', '00:00'],
  ['2 pm', '14:00'],
  ['12am', '00:00'],
  ['12:15 PM', '12:15'],
  ['23:59', '23:59'],
  ...['24:00', '9:60', '14:00 am', '0pm', '9:5', 'soon', '9:30:99', '-1'].map((typed) => [typed, null]),
])('the time %j reads as %j', (typed, time) => expect(readTime(typed)).toBe(time));

test('a time is ambiguous from 1:00 to 6:59, unless it has am, pm or a leading zero', () => {
  const ambiguous = ['1', '1:00', '230', '6:59', '２:３０'];
  expect([...ambiguous, '7:00', '0:30', '02:30', '2:30am', '12:30', '2:99', ''].filter(isAmbiguousTime)).toEqual(
    ambiguous,
  );
});

test.each(['🧘', '🇦🇺', '👩🏽‍🦽', '🛋️', '❤', '1️⃣', '👩🏽‍❤️‍💋‍👨🏿', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'])('%s is one emoji and one character', (emoji) => {
  expect([isOneEmoji(tidy(` ${emoji} `)), lengthOf(emoji), entryRefusal(emoji)]).toEqual([true, 1, undefined]);
});

test.each(['a', '1', '🧘🧘', '🧘a', ':)', '茶'])('%s is not one emoji', (text) => expect(isOneEmoji(text)).toBe(false));

test('text with nothing visible in it is empty', () => expect(tidy(' \u200B\u00A0\u200D\n\uFEFF')).toBe(''));

describe('search', () => {
  const own = ['Café visit', "Mum's place", 'قراءة', '喝茶', '__proto__', '<b>Bold</b>', 'Straße'];
  const library = [
    ...STARTERS.map((starter) => activity(starter.name, starter)),
    ...own.map((name) => activity(name)),
    activity('Flag day', { emoji: '🇦🇺' }),
  ];

  test.each([
    ['  CAFE  ', 'Café visit'],
    ['cafe\u0301', 'Café visit'],
    ['mum’s', "Mum's place"],
    ['walk   short', 'Short walk'],
    ['ＳＴＲＥＴＣＨ', 'Stretch'],
    ['strech', 'Stretch'],
    ['muzic', 'Listen to music'],
    ['muisc', 'Listen to music'],
    ['walking', 'Short walk'],
    ['cooking', 'Cook a meal'],
    ['cook meel', 'Cook a meal'],
    ['lisen music', 'Listen to music'],
    ['vist park', 'Visit a park'],
    ['prak vist', 'Visit a park'],
    ['hobbies', 'Hobby time'],
    ['breathe', 'Slow breathing'],
    ['stretches', 'Stretch'],
    ['tidying', 'Tidy one spot'],
    ['messages', 'Call or message'],
    ['calls', 'Call or message'],
    ['wlak', 'Short walk'],
    ['shelf', 'Tidy one spot'],
    ['قِراءة', 'قراءة'],
    ['茶', '喝茶'],
    ['__proto__', '__proto__'],
    ['<b>', '<b>Bold</b>'],
    ['STRASSE', 'Straße'],
    ['🇦🇺', 'Flag day'],
  ])('%j finds %s first', (typed, name) => expect(searchActivities(library, typed)[0]?.name).toBe(name));

  test.each([
    'zzzz',
    'dentist',
    'shopping',
    'reading',
    'swimming',
    'cook music',
    'dog',
    'bank',
    'shower',
    '🇳🇿',
    '.*',
    'x'.repeat(5000),
  ])('what is not there finds nothing (%#)', (typed) => expect(searchActivities(library, typed)).toEqual([]));
});
