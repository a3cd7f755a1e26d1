/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} OperationTables
 * @property {{ isOnlyRow: Generated<boolean>, isDemo: boolean, createdAt: Generated<Date> }} installation
 * @property {{ id: Generated<string>, holdsFilesUntil: Date | null, finishedAt: Date | null }} backupRuns
 * @property {{ tableName: string, id: string, userId: string, digest: string }} creations
 */

export {};
