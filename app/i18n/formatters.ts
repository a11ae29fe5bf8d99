import {format} from 'date-fns/format';
import type {Locale} from 'date-fns/locale';
import {da} from 'date-fns/locale/da';
import {enGB} from 'date-fns/locale/en-GB';
import type {Language} from '../domain/language';

export interface Formatters {
  formatNumber(value: number): string;
  formatPercent(fraction: number): string;
  /** Uses decimal units, as the phones' storage settings do. */
  formatBytes(byteCount: number): string;
  /** pattern is a date-fns pattern, such as `p` for the time of day. */
  formatDate(timestamp: number, pattern: string): string;
}

function createFormatters(locale: Locale): Formatters {
  const numberFormat = new Intl.NumberFormat(locale.code, {maximumFractionDigits: 2});
  const percentFormat = new Intl.NumberFormat(locale.code, {style: 'percent'});

  function formatUnit(value: number, unit: string): string {
    return `${numberFormat.format(Number(value.toFixed(value < 10 ? 1 : 0)))}\u00a0${unit}`;
  }

  return {
    formatNumber: value => numberFormat.format(value),
    formatPercent: fraction => percentFormat.format(fraction),
    formatBytes(byteCount) {
      if (byteCount >= 1e9) {
        return formatUnit(byteCount / 1e9, 'GB');
      }
      return byteCount >= 1e6
        ? formatUnit(byteCount / 1e6, 'MB')
        : formatUnit(byteCount / 1e3, 'kB');
    },
    formatDate: (timestamp, pattern) => format(timestamp, pattern, {locale}),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters(enGB),
  da: createFormatters(da),
};
