/**
 * @typedef {object} OperationTables
 * @property {{ isOnlyRow: import('kysely').Generated<boolean>, isDemo: boolean, lastBackupAt: Date | null }} installation
 */

export {};
