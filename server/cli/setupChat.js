import { checkWorkspace, setUpWorkspace } from '#server/features/incidents/chat/setup.js';
import { createChat } from '#server/gateways/chat.js';
import { OperatorError } from '#server/operatorError.js';
import { readChatSettings } from '#server/settings.js';

/** @param {import('#server/settingsReader.js').Environment} env */
export async function setupChat(env) {
  const settings = readChatSettings(env);
  if (!settings.chat) {
    throw new OperatorError('Set CHAT_URL, CHAT_USER_ID, CHAT_TOKEN, CHAT_TOKEN_SECRET and CHAT_WEBHOOK_TOKEN first.');
  }
  const chat = createChat(settings.chat);

  try {
    await chat.check();
    const changes = await setUpWorkspace(chat, settings);
    for (const change of changes) console.log(`- ${change}`);
    await checkWorkspace(chat, settings);
    console.log(`${settings.chat.url} is ${changes.length > 0 ? 'now' : 'already'} set up for ${settings.publicUrl}.`);
  } catch (error) {
    throw new OperatorError(/** @type {Error} */ (error).message, { cause: error });
  }
}
