export const MAKE_ROOM_JOB = 'chat.makeRoom';
export const SYNC_READ_ONLY_JOB = 'chat.syncReadOnly';
export const SYNC_MEMBERS_JOB = 'chat.syncMembers';
export const REVOKE_TOKENS_JOB = 'chat.revokeTokens';
export const ERASE_JOB = 'chat.erase';
export const SWEEP_JOB = 'chat.sweep';
