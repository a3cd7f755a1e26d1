export default {
  fr: {
    notifications: {
      emptyMessage: {
        coowner: 'Appels de fonds, assemblées, documents et messages vous seront signalés ici.',
        staff: 'Incidents, demandes, messages et paiements à vérifier vous seront signalés ici.',
      },
      emptyTitle: 'Aucune notification',
      manyUnread: '{{count}} non lues ou plus',
      markAllRead: 'Tout marquer comme lu',
      markRead: 'Marquer comme lu : {{title}}',
      unread: 'Non lue',
      unreadCount_one: '{{count}} non lue',
      unreadCount_other: '{{count}} non lues',
      push: {
        allow: 'Activer les notifications',
        failed: 'Ce téléphone n’a pas pu activer les notifications',
        instead: 'Vous les retrouvez dans la page Notifications de l’application.',
        refused: 'Les notifications sont désactivées sur ce téléphone',
        unsupported: 'Cet appareil ne reçoit pas d’alertes. Tout vous est signalé dans la page Notifications.',
      },
    },
  },
  en: {
    notifications: {
      emptyMessage: {
        coowner: 'News of calls for funds, meetings, documents and messages will appear here.',
        staff: 'New incidents, requests, messages and payments to check will appear here.',
      },
      emptyTitle: 'No notifications',
      manyUnread: '{{count}} or more unread',
      markAllRead: 'Mark all as read',
      markRead: 'Mark as read: {{title}}',
      unread: 'Unread',
      unreadCount_one: '{{count}} unread',
      unreadCount_other: '{{count}} unread',
      push: {
        allow: 'Turn on notifications',
        failed: 'This phone could not turn on notifications',
        instead: 'You will find them on the app’s Notifications page.',
        refused: 'Notifications are turned off on this phone',
        unsupported: 'This device does not receive alerts. Everything is listed on the Notifications page.',
      },
    },
  },
};
