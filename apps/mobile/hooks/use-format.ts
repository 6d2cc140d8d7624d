import { describeFieldProblem, formatDate, formatDateTime, formatMonth } from '@ponleu/contract';
import { DAY_MS, formatUsd, HOUR_MS, MINUTE_MS, parseCents, type IsoDate } from '@ponleu/rules';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { ApiRefusal, NetworkError } from '@/lib/api/errors';

interface Formatters {
  /** "35.50" gives "$35.50". */
  formatAmount: (decimal: string) => string;
  formatDate: (date: IsoDate) => string;
  formatMonth: (date: IsoDate) => string;
  formatDateTime: (timestamp: string) => string;
  /** In its largest whole unit, rounded down. Days are used from 48 hours. */
  formatDuration: (durationMs: number) => string;
  formatError: (error: Error) => string;
  formatFieldError: (error: { message?: string } | undefined) => string | undefined;
}

export function useFormat(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    formatAmount: (decimal) => formatUsd(parseCents(decimal)),
    formatDate: (date) => formatDate(date, language),
    formatMonth: (date) => formatMonth(date, language),
    formatDateTime: (timestamp) => formatDateTime(new Date(timestamp), language),
    formatDuration(durationMs) {
      if (durationMs >= 2 * DAY_MS)
        return t('common.days', { count: Math.floor(durationMs / DAY_MS) });
      if (durationMs >= HOUR_MS)
        return t('common.hours', { count: Math.floor(durationMs / HOUR_MS) });
      return t('common.minutes', { count: Math.max(1, Math.floor(durationMs / MINUTE_MS)) });
    },
    formatError(error) {
      if (error instanceof ApiRefusal) return error.body.message;
      return t(error instanceof NetworkError ? 'common.networkError' : 'common.unexpectedError');
    },
    formatFieldError: (error) => error && describeFieldProblem(error.message ?? '', language),
  };
}
