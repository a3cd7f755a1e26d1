/**
 * What is allowed, but that whoever runs the portal should know.
 * @param {import('#server/settings.js').Settings} settings
 */
export function findAdvice(settings) {
  const { stripe, chat, push, mail, firmContact, trustProxy, publicUrl, databaseUrl, s3, backupS3 } = settings;
  return [
    !stripe && 'Stripe is off: owners see the transfer details only.',
    stripe &&
      !stripe.connectWebhookSecret &&
      'STRIPE_CONNECT_WEBHOOK_SECRET is not set: payments to connected accounts are confirmed late, by the sweep.',
    !chat && 'Rocket.Chat is off: incidents are filed, but have no thread.',
    !push && 'Push is off: phones get no notifications.',
    !mail && 'Mail is off: staff must pass on invitation links themselves, and nobody can sign in by code.',
    !firmContact.phone &&
      !firmContact.email &&
      'Set FIRM_PHONE or FIRM_EMAIL: people with no account cannot reach the firm.',
    !trustProxy &&
      publicUrl.startsWith('https:') &&
      'TRUST_PROXY is not set: everyone behind the proxy shares one sign-in rate limit.',
    settings.wantsNightlyBackups &&
      !backupS3 &&
      'Nightly backups stay on this disk: set BACKUP_S3_BUCKET, or copy them elsewhere.',
    databaseUrl && !s3 && 'Files are kept in COPRO_DATA: every process must share that folder, or use S3.',
  ].filter((advice) => typeof advice === 'string');
}
