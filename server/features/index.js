import { existsSync, readdirSync } from 'node:fs';

/**
 * @typedef {(app: import('../http/fastify.js').App, portal: import('../portal.js').Portal) => void} Routes
 * @typedef {{ routes?: Routes, jobs?: import('../db/jobs.js').JobDefinition[] }} Feature
 */

const entries = readdirSync(new URL('.', import.meta.url))
  .map((name) => new URL(`${name}/index.js`, import.meta.url))
  .filter(existsSync);

/** @type {Feature[]} */
export const features = [];
for (const entry of entries) {
  await import(entry.href).then(
    (feature) => features.push(feature.default),
    (error) => console.error(`Skipped ${entry.pathname}: ${error.message}`),
  );
}
