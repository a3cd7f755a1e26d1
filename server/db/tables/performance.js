/**
 * @typedef {object} PerformanceEventsTable
 * @property {string} day
 * @property {'startup' | 'page' | 'error'} kind
 * @property {string} page
 * @property {number | null} durationMs
 * @property {string | null} errorType
 * @property {string | null} errorPlace
 * @property {'android' | 'ios' | 'web'} platform
 * @property {string} appVersion
 * @property {string} systemVersion
 * @property {string} model
 */

/** @typedef {{ performanceEvents: PerformanceEventsTable }} PerformanceTables */

export {};
