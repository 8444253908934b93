import { DATE_ORDERS } from '@parlark/contract/history';
import { addDays } from '@parlark/rules/calendar';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { Question, quoted } from '../brought';

export type DateOrder = (typeof DATE_ORDERS)[number];

const PLAIN = ['yyyy M d', 'yyyyMMdd', 'd MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d', 'd MMMM yy', 'MMMM d yy'];
const BY_ORDER: Record<DateOrder, string[]> = {
  dmy: ['d M yyyy', 'd M yy'],
  mdy: ['M d yyyy', 'M d yy'],
  ymd: ['yy M d'],
};

const TIME = /(T|\s+(at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_OR_ORDINAL = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b/gi;
const LONGEST_DATE = 60;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

function readAs(cell: string, patterns: string[]): string | null {
  const words = cell
    .replace(TIME, '')
    .replace(WEEKDAY_OR_ORDINAL, '')
    .replace(/sept\b/i, 'Sep');
  const spaced = words.replace(/[\s,./-]+/g, ' ').trim();
  for (const pattern of patterns) {
    const day = parse(spaced, pattern, new Date());
    if (day.getFullYear() >= 1900 && (pattern !== 'yyyyMMdd' || spaced.length === 8)) return format(day, 'yyyy-MM-dd');
  }
  return null;
}

/** Every day that a cell can mean, by the order of its parts. */
function readingsOf(cell: string): Partial<Record<DateOrder, string | null>> {
  if (cell.length > LONGEST_DATE) return {};
  const plain = /^\d{5}([.,]\d+)?$/.test(cell) ? addDays(SPREADSHEET_DAY_ZERO, parseInt(cell)) : readAs(cell, PLAIN);
  if (plain) return { dmy: plain, mdy: plain, ymd: plain };
  const [dmy, mdy] = [readAs(cell, BY_ORDER.dmy), readAs(cell, BY_ORDER.mdy)];
  return { dmy, mdy, ymd: /^\d\d-/.test(cell) ? readAs(cell, BY_ORDER.ymd) : null };
}

/** The day that each cell of a column means. Asks when the column as a whole can be read more than one way. */
export function readDates(cells: string[], chosen: DateOrder | undefined): Map<string, string | null> {
  const readings = [...new Set(cells)]
    .map((cell) => ({ cell, ...readingsOf(cell) }))
    .filter((reading) => DATE_ORDERS.some((order) => reading[order]));
  const fitAll = DATE_ORDERS.filter((order) => readings.every((reading) => reading[order]));
  const possible = fitAll.length > 0 ? fitAll : [...DATE_ORDERS];

  return new Map(
    readings.map(({ cell, ...days }) => {
      const options = possible.flatMap((order) => (days[order] ? { order, day: days[order] } : []));
      const answer = options.find(({ order }) => order === chosen);
      if (answer || new Set(options.map(({ day }) => day)).size === 1)
        return [cell, (answer ?? options[0])?.day ?? null];
      throw new Question({
        field: 'dateOrder',
        prompt: `Which day is ${quoted(cell)}?`,
        options: options.map(({ order, day }) => ({ value: order, label: format(parseISO(day), 'd MMMM yyyy') })),
      });
    }),
  );
}
