const { activity, checkIn, daysFrom, item, LEVELS, TODAY } = require('./records');

const VERBS = ['Walk', 'Read', 'Cook', 'Paint', 'Swim', 'Tidy', 'Call', 'Garden', 'Stretch', 'Sing', 'Knit', 'Bake'];
const PLACES = ['at home', 'with Mum', 'by the river', 'slowly', 'in the sun', 'after lunch', 'with a friend'];
const EMOJI = ['🚶', '📖', '🍳', '🎨', '🏊', '🧺', '💬', '🌱', '🧘', '🎤', '🧶', '🍞'];

/** Numbers from 0 up to 1, the same for the same seed. */
function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Generated use that ends today: 10 items and 2 check-ins on each day that is not left as a gap. */
function history({ days, activityCount, today = TODAY, seed = 20270114, gaps = 0, itemsPerDay = 10 }) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const uuid = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pick('0123456789abcdef'));

  const activities = Array.from({ length: activityCount }, (_, index) =>
    activity(`${VERBS[index % 12]} ${PLACES[index % 7]}${index < 84 ? '' : ` ${Math.floor(index / 84) + 1}`}`, {
      id: uuid(),
      emoji: EMOJI[index % 12],
      description: `Something to do ${pick(PLACES)}.`,
      energyLevels: LEVELS.filter((level, place) => place === index % 4 || random() < 0.5),
      outdoor: random() < 0.25,
      favorite: random() < 0.15,
      durationMin: pick([null, 10, 15, 20, 30, 45, 60]),
      sortOrder: index,
    }),
  );

  const [items, checkIns] = [[], []];
  for (let back = days - 1; back >= 0; back -= 1) {
    if (back > 0 && random() < gaps) continue;
    const date = daysFrom(today, -back);
    for (let count = 0; count < 2; count += 1) checkIns.push(checkIn(pick(LEVELS), { id: uuid(), date }));
    for (let place = 0; place < itemsPerDay; place += 1) {
      const status = back === 0 ? 'planned' : pick(['done', 'done', 'done', 'planned', 'skipped']);
      items.push(
        item(pick(activities), {
          id: uuid(),
          date,
          startTime: place < 4 ? `${10 + place * 2}:00` : null,
          sortOrder: place,
          status,
          rating: status === 'done' ? pick([null, 1, 2, 3, 4, 5]) : null,
          completedAt: status === 'done' ? `${date}T05:00:00.000Z` : null,
        }),
      );
    }
  }
  return { activities, items, checkIns };
}

module.exports = { history };
