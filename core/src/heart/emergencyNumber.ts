/** Mobile phones also treat it as an emergency call in most places that have another number. */
const EUROPEAN_NUMBER = '112';

const REGIONS_BY_NUMBER = {
  '911': ['US', 'CA', 'MX', 'PR', 'PH'],
  '999': ['GB', 'HK', 'MY'],
  '000': ['AU'],
  '111': ['NZ'],
  '119': ['JP', 'KR', 'TW'],
  '120': ['CN'],
  '192': ['BR'],
  '995': ['SG'],
  '101': ['IL'],
};

/**
 * The number that calls an ambulance. A phone's region is a setting that stays behind on a journey,
 * so a European time zone goes before it.
 */
export function emergencyNumber(regionCode: string | null, timeZone: string): string {
  if (timeZone === 'Europe/London') return '999';
  if (timeZone.startsWith('Europe/') || regionCode === null) return EUROPEAN_NUMBER;
  const own = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) => regions.includes(regionCode));
  return own?.[0] ?? EUROPEAN_NUMBER;
}
