import { Type } from 'typebox';
import {
  CODE_NAME_PATTERN,
  CODE_PLACE_PATTERN,
  DEVICE_FACT_CHARACTERS,
  MAX_DEVICE_FACT_LENGTH,
  MAX_DURATION_MS,
  MAX_EVENTS_PER_REPORT,
  PERFORMANCE_DAYS_KEPT,
} from '#domain/performance.js';
import { CalendarDate, Nullable, OneOf } from './common.js';

/** @import { Static } from 'typebox' */

const CodeName = Type.String({ pattern: CODE_NAME_PATTERN });
const DeviceFact = Type.String({ pattern: `^[${DEVICE_FACT_CHARACTERS}]{0,${MAX_DEVICE_FACT_LENGTH}}$` });

export const Device = Type.Object({
  platform: OneOf(['android', 'ios', 'web']),
  appVersion: DeviceFact,
  systemVersion: DeviceFact,
  model: DeviceFact,
});
/** @typedef {Static<typeof Device>} Device */

export const Timing = Type.Object({
  kind: OneOf(['startup', 'page']),
  page: CodeName,
  durationMs: Type.Integer({ minimum: 0, maximum: MAX_DURATION_MS }),
});
/** @typedef {Static<typeof Timing>} Timing */

export const AppError = Type.Object({
  page: CodeName,
  errorType: CodeName,
  errorPlace: Nullable(Type.String({ pattern: `^${CODE_PLACE_PATTERN}$` })),
});
/** @typedef {Static<typeof AppError>} AppError */

export const PerformanceReport = Type.Object({
  device: Device,
  timings: Type.Array(Timing, { maxItems: MAX_EVENTS_PER_REPORT }),
  errors: Type.Array(AppError, { maxItems: MAX_EVENTS_PER_REPORT }),
});
/** @typedef {Static<typeof PerformanceReport>} PerformanceReport */

export const PerformancePeriod = Type.Object({
  days: Type.Optional(Type.Integer({ minimum: 1, maximum: PERFORMANCE_DAYS_KEPT })),
});

const figures = { count: Type.Integer(), medianMs: Type.Integer(), p90Ms: Type.Integer() };

export const PerformanceSummary = Type.Object({
  startup: Nullable(Type.Object(figures)),
  pages: Type.Array(Type.Object({ page: Type.String(), ...figures }), { description: 'Slowest first.' }),
  devices: Type.Array(Type.Object({ ...Device.properties, ...figures }), {
    description: 'Start-up times, commonest device first.',
  }),
  errors: Type.Array(
    Type.Object({
      ...AppError.properties,
      platform: Device.properties.platform,
      appVersion: Type.String(),
      count: Type.Integer(),
      lastSeenOn: CalendarDate,
    }),
    { description: 'Commonest first.' },
  ),
});
/** @typedef {Static<typeof PerformanceSummary>} PerformanceSummary */
