export const en = { everyDay: 'Every day' };

export const de: typeof en = { everyDay: 'Täglich' };
