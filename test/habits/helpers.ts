import { datesIn } from '@abt/core';

/** Opens the app on each evening from `from` to `to`, and runs `act` with the date and its index. */
export async function eachEvening(phone, from, to, act) {
  for (const [index, date] of datesIn({ from, to }).entries()) {
    phone.setTime(`${date}T20:00`);
    await act(date, index);
    await phone.engine.habits.today();
  }
}

export const habitOf = async (engine, habitId) =>
  (await engine.habits.list()).find((habit) => habit.habitId === habitId);

/** The current and the best streak. */
export async function streaksOf(engine, habitId) {
  const { streak, bestStreak } = await habitOf(engine, habitId);
  return [streak, bestStreak];
}
