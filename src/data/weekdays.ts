export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const EVERY_DAY = WEEKDAYS.map((_, weekday) => weekday);
