import { Type } from 'typebox';
import { Instant, Nullable, OneOf, Text } from './common.js';

/** @import { Static } from 'typebox' */

const ServerProblem = OneOf(/** @type {const} */ (['scheduler_silent', 'disk_full']));
/** @typedef {Static<typeof ServerProblem>} ServerProblem */

export const Health = Type.Object({
  status: OneOf(/** @type {const} */ (['ok', 'degraded'])),
  problems: Type.Optional(Type.Array(ServerProblem)),
});

export const FailingJob = Type.Object({
  name: Type.String(),
  retrying: Type.Integer({ description: 'How many will be tried again by themselves.' }),
  abandoned: Type.Integer({ description: 'How many have used up their attempts.' }),
  since: Instant,
  lastError: Type.String(),
});
/** @typedef {Static<typeof FailingJob>} FailingJob */

export const PortalStatus = Type.Object({
  version: Type.String(),
  services: Type.Object(
    { stripe: Type.Boolean(), chat: Type.Boolean(), push: Type.Boolean(), mail: Type.Boolean() },
    { description: 'Whether each is configured.' },
  ),
  problems: Type.Array(ServerProblem),
  failingJobs: Type.Array(FailingJob),
  hasNightlyBackups: Type.Boolean(),
  hasBackupBucket: Type.Boolean({ description: 'Without one, the nightly backups stay on the server’s disk.' }),
  lastBackupAt: Nullable(Instant),
});
/** @typedef {Static<typeof PortalStatus>} PortalStatus */

export const JobParams = Type.Object({ name: Text(100) });
