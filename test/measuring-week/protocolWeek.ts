const FIRST_DAY = {
  '07:00': [160, 100],
  '07:02': [156, 98],
  '19:00': [150, 96],
  '19:02': [146, 94],
};
const OTHER_DAYS = {
  '07:00': [140, 88],
  '07:02': [136, 86],
  '19:00': [132, 82],
  '19:02': [128, 80],
};

/** From 11 to 17 March 2027. Without day 1 the mean is 134/84, and with it 137/86. */
export const PROTOCOL_WEEK = [11, 12, 13, 14, 15, 16, 17].flatMap((day, index) =>
  Object.entries(index === 0 ? FIRST_DAY : OTHER_DAYS).map(([time, [systolic, diastolic]]) => ({
    at: `2027-03-${day}T${time}`,
    systolic,
    diastolic,
  })),
);

export const PLAN = { startDate: '2027-03-11', morningTime: '07:00', eveningTime: '19:00' };
