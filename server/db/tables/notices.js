/**
 * @typedef {object} Tables
 * @property {{ version: number, address: string, licence: string, logoFileKey: string | null }} letterheads
 */

export {};
