import dayjs from 'dayjs';
import {getText} from 'i18n';

export function formatDateAndTime(time: number): string {
  return dayjs(time).format(getText('date.formatWithTime'));
}

export function formatRelativeTime(
  timestamp: string,
  currentTime: number,
): string {
  const now = dayjs(currentTime);
  const minuteCount = now.diff(timestamp, 'minute');
  if (minuteCount === 0) {
    return getText('date.justNow');
  }
  if (minuteCount > 0 && minuteCount < 60) {
    return getText('date.minutesAgo', {minutes: minuteCount});
  }
  if (minuteCount > 0 && now.isSame(timestamp, 'day')) {
    return getText('date.hoursAgo', {hours: now.diff(timestamp, 'hour')});
  }
  if (now.subtract(1, 'day').isSame(timestamp, 'day')) {
    return getText('date.yesterday');
  }
  return dayjs(timestamp).format(
    getText(
      now.isSame(timestamp, 'year') ? 'date.format' : 'date.formatWithYear',
    ),
  );
}
