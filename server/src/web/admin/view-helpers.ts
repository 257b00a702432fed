import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { formatPrice } from '../../domain/format-price.js';
import { User } from '../../models/user.js';
import { formatLabel } from '../price-text.js';
import { getVersion } from './form-guards/versions.js';
import { COUNT_LIMIT } from './paging.js';
import {
  ACTION_TEXTS,
  describeCorrection,
  describeExclusion,
  REMOVAL_TEXTS,
  SOURCE_TEXTS,
  STATUS_TEXTS,
} from './texts.js';

const JUST_NOW_MS = 60_000;

/** "home_cooking" becomes "Home cooking". */
export function formatKey(key: string): string {
  return key.replaceAll('_', ' ').replace(/^./, letter => letter.toUpperCase());
}

/** "1,250", or with `noun` "1,250 prices". */
function formatCount(count: number, noun?: string): string {
  const number = count.toLocaleString('en-GB');
  return noun ? `${number} ${noun}${count === 1 ? '' : 's'}` : number;
}

/** For the result of `countUpToLimit`. */
function formatBoundedCount(count: number): string {
  return count >= COUNT_LIMIT ? `${COUNT_LIMIT - 1}+` : String(count);
}

/** The alphabetically first email address of a user whose `identities` are loaded. */
function getEmail(user: User): string | undefined {
  return user.identities?.flatMap(identity => identity.email ?? []).sort()[0];
}

/** What every console template can use. `pageUrl` is the path and query of the page being shown. */
export function createViewHelpers(pageUrl: string) {
  let idCount = 0;
  return {
    ACTION_TEXTS,
    REMOVAL_TEXTS,
    SOURCE_TEXTS,
    STATUS_TEXTS,
    pageUrl,
    isAllSelected:
      new URLSearchParams(pageUrl.split('?')[1]).get('selected') === 'all',
    submissionId: randomUUID(),
    getVersion,
    describeCorrection,
    describeExclusion,
    getEmail,
    formatBoundedCount,
    formatCount,
    formatKey,
    formatLabel,
    formatPrice,
    formatUrl: (url: string) => url.replace(/^https?:\/\/(www\.)?|\/$/g, ''),
    formatAge: (date: Date) =>
      Date.now() - date.getTime() < JUST_NOW_MS
        ? 'just now'
        : DateTime.fromJSDate(date).toRelative({ locale: 'en-GB' }),
    formatTime: (date: Date) =>
      DateTime.fromJSDate(date, { zone: 'UTC' }).toFormat(
        "d MMM y, HH:mm 'UTC'",
        { locale: 'en-GB' },
      ),
    createElementId: () => `element-${++idCount}`,
    getUrlWith(name: string, value: string) {
      const [path, query] = pageUrl.split('?');
      const parameters = new URLSearchParams(query);
      parameters.set(name, value);
      return `${path}?${parameters.toString()}`;
    },
  };
}
