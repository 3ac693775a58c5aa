import { looseContent, type Content } from '../files/content';
import { FILE_LIMITS, FileRefusal } from '../files/limits';
import { isZip, zipContents } from '../files/unzip';
import type { PickedFile } from '../ports';

/**
 * Apps export hundreds of tables, many of which repeat the few that matter in finer steps. A zip
 * with a path like `mark` is that app's, and only its `wanted` paths are read.
 */
const ARCHIVES = {
  appleHealth: { mark: /apple_health_export\/|export_cda\.xml$/i, wanted: /\.xml$/i },
  withings: {
    mark: /(^|\/)(aggregates|raw)_\w+\.csv$/i,
    wanted: /(^|\/)(weight|bp|sleep|aggregates_steps)\.csv$/i,
  },
  samsungHealth: {
    mark: /com\.samsung\./,
    wanted:
      /health\.(weight|blood_pressure|sleep|sleep_stage|step_daily_trend|tracker\.pedometer_day_summary)\.\d+\.csv$/,
  },
  zeppLife: {
    mark: /(^|\/)(ACTIVITY|SLEEP|BODY)\//,
    wanted: /(^|\/)(ACTIVITY|SLEEP|BODY)(_\d+)?\.csv$/,
  },
  fitbitAndGoogleFit: {
    mark: /^Takeout\/|\/(steps|sleep|weight)-[\d-]+\.json$/,
    // In every language, Google Fit's summary is named like its folder.
    wanted:
      /(^|\/)((steps|sleep|weight)-[\d-]+\.json|(weight|Daily Summaries|Daily activity metrics|T.+gliche Aktivit[^/]+|Fit\/([^/]+)\/\5)\.csv)$/,
  },
};

const ANY_READABLE = /\.(csv|tsv|txt|jsonl?|xml)$/i;
const WORKBOOK = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

const someAt = (contents: Content[], pattern: RegExp) =>
  contents.some(({ path }) => pattern.test(path));

/** What there is to read in a picked file. */
export async function contentsOf(file: PickedFile): Promise<Content[]> {
  if (file.size === 0) throw new FileRefusal('fileEmpty');
  if (file.size > FILE_LIMITS.bytes) throw new FileRefusal('fileTooLarge');
  if (!(await isZip(file))) return [looseContent(file)];

  const all = await zipContents(file);
  if (someAt(all, WORKBOOK)) throw new FileRefusal('fileIsWorkbook');
  const wanted =
    Object.values(ARCHIVES).find(({ mark }) => someAt(all, mark))?.wanted ?? ANY_READABLE;
  const repeats = someAt(all, /weight-[\d-]+\.json$/) ? /\/weight\.csv$/ : /export_cda\.xml$/;
  const contents = all.filter(({ path }) => wanted.test(path) && !repeats.test(path));
  const unpackedSize = contents.reduce((total, { size }) => total + size, 0);
  if (unpackedSize > FILE_LIMITS.bytes) throw new FileRefusal('fileTooLarge');
  return contents;
}
