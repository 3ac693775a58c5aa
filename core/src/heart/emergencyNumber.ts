/** Every mobile phone treats it, and 911, as an emergency call anywhere (3GPP TS 22.101, 10.1.1). */
const WORLDWIDE_NUMBER = '112';

/**
 * From Android's emergency number database (`ecc/input/eccdata.txt` in AOSP's Telephony service).
 * `zones` matches IANA names, and the first match counts.
 */
const AMBULANCES = [
  { number: '999', regions: ['GB'], zones: /London/ },
  { number: '113', regions: ['NO'], zones: /Oslo/ },
  { number: '101', regions: ['IL'], zones: /Jerusalem/ },
  { number: '123', regions: ['EG', 'CO'], zones: /Cairo|Bogota/ },
  { number: '998', regions: ['AE'], zones: /Dubai/ },
  { number: '1669', regions: ['TH'], zones: /Bangkok/ },
  { number: '995', regions: ['SG'], zones: /Singapore/ },
  { number: '999', regions: ['HK', 'MO', 'MY'], zones: /Hong_Kong|Macau|Kuala_Lumpur|Kuching/ },
  { number: '120', regions: ['CN'], zones: /Shanghai|Urumqi/ },
  { number: '119', regions: ['JP', 'KR', 'TW'], zones: /Tokyo|Seoul|Taipei/ },
  { number: '000', regions: ['AU'], zones: /^Australia/ },
  { number: '111', regions: ['NZ'], zones: /Auckland|Chatham/ },
  { number: '131', regions: ['CL'], zones: /Santiago|Punta_Arenas|Coyhaique/ },
  {
    number: '192',
    regions: ['BR'],
    zones: /Sao_Paulo|Bahia$|Fortaleza|Recife|Maceio|Belem|Manaus|Cuiaba|Campo_Grande/,
  },
  { number: '911', regions: ['US', 'CA', 'MX', 'PR', 'PH'], zones: /^America|Honolulu|Manila/ },
];

const namesAPlace = (timeZone: string) => timeZone.includes('/') && !timeZone.startsWith('Etc/');

/**
 * The number that calls an ambulance. A phone's region is a setting that stays behind on a journey,
 * where its number may reach nobody, so it counts only if the time zone names no place.
 */
export function emergencyNumber(regionCode: string | null, timeZone: string): string {
  const local = AMBULANCES.find(({ regions, zones }) =>
    namesAPlace(timeZone) ? zones.test(timeZone) : regions.some((each) => each === regionCode),
  );
  return local?.number ?? WORLDWIDE_NUMBER;
}
