/** On the sitting screen, after its rest timer. */
export async function typeSittingReading(phone, systolic, diastolic) {
  await phone.tap('Type the reading');
  await phone.fill({ Systolic: systolic, Diastolic: diastolic });
  await phone.tap('Save');
}
