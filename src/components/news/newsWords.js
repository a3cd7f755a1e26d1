import i18next from 'i18next';
import { parisDateOf } from '#domain/dates';

/** @import { Announcement } from '#domain/schemas/building/news' */

const BUILDINGS_NAMED = 2;

/** @param {Announcement} announcement */
export const isOver = ({ shownUntil }) => shownUntil < parisDateOf(new Date());

/** @param {Announcement} announcement */
export const placeOf = ({ buildings }) =>
  buildings.length > BUILDINGS_NAMED
    ? i18next.t('news.buildingCount', { count: buildings.length })
    : buildings.map(({ name }) => name).join(', ');
