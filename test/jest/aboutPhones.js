/** Whether a scenario's text is one of the twelve numbered checks, or asks which device it runs on. */
export const isAboutPhones = (text) => /\bcheck \d+:|\.(platform|device|emit)\b/.test(text);
