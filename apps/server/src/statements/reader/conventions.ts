import { getCambodiaDate, type Cents } from '@ponleu/rules';
import { parseAmount, type DecimalMark, type ParsedAmount } from './amounts';
import { parseDate, type DateOrder, type DateReadings } from './dates';
import { parseDetailsText } from './details-text';
import { getCell, getCreditCell, getRawCell, type TableRow } from './table-rows';

/** How one file writes its values. A field is undefined if the file shows neither way, or both. */
export interface Conventions {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

function isSameDate(leftMs: number, rightMs: number): boolean {
  return getCambodiaDate(new Date(leftMs)) === getCambodiaDate(new Date(rightMs));
}

/** The order that a row proves: by a day above 12, or by the date in its details. */
function inferDateOrder(row: TableRow): DateOrder | undefined {
  const date = parseDate(getCell(row, 'date'));
  if (!date || date.dayFirst === date.monthFirst) return undefined;
  if (date.monthFirst === null) return 'dayFirst';
  if (date.dayFirst === null) return 'monthFirst';
  const time = parseDate(parseDetailsText(getRawCell(row, 'details')).time);
  const timeMs = time && resolveDate(time, {});
  if (timeMs && isSameDate(timeMs, date.dayFirst)) return 'dayFirst';
  return timeMs && isSameDate(timeMs, date.monthFirst) ? 'monthFirst' : undefined;
}

function inferDecimalMark(text: string): DecimalMark | undefined {
  const readings = parseAmount(text)?.readings;
  if (!readings) return undefined;
  if (readings.comma === undefined) return 'point';
  return readings.point === undefined ? 'comma' : undefined;
}

function getOnlyValue<Value>(values: Set<Value | undefined>): Value | undefined {
  const defined = [...values].filter((value) => value !== undefined);
  return defined.length === 1 ? defined[0] : undefined;
}

export async function inferConventions(rows: AsyncIterable<TableRow>): Promise<Conventions> {
  const dateOrders = new Set<DateOrder | undefined>();
  const decimalMarks = new Set<DecimalMark | undefined>();
  for await (const row of rows) {
    dateOrders.add(row.header.dateOrder).add(inferDateOrder(row));
    decimalMarks
      .add(inferDecimalMark(getCreditCell(row)))
      .add(inferDecimalMark(getCell(row, 'moneyOut')));
  }
  return { dateOrder: getOnlyValue(dateOrders), decimalMark: getOnlyValue(decimalMarks) };
}

/** Epoch milliseconds; null for a date that does not exist; undefined for an ambiguous one. */
export function resolveDate(
  readings: DateReadings,
  { dateOrder }: Conventions,
): number | null | undefined {
  const { dayFirst, monthFirst } = readings;
  if (dayFirst === null || monthFirst === null || dayFirst === monthFirst)
    return dayFirst ?? monthFirst;
  return dateOrder && readings[dateOrder];
}

/** Cents; null for a fraction of a cent; undefined for an ambiguous amount such as 1.234. */
export function resolveAmount(
  { readings }: ParsedAmount,
  { decimalMark }: Conventions,
): Cents | null | undefined {
  const { point, comma } = readings;
  if (point === undefined) return comma;
  if (comma === undefined || point === comma) return point;
  return decimalMark && readings[decimalMark];
}
