export default {
  fr: {
    menu: { StaffCostKeys: 'Clés de répartition' },
    costKeys: {
      totals: 'Total de chaque clé',
      howToAdd: 'Une clé s’ajoute depuis la fiche d’un lot, ou en important un tableur.',
      name: 'Nom de la clé',
      rename: 'Renommer la clé {{name}}',
      renameTitle: 'Renommer la clé',
      renameHint: 'Les appels de fonds déjà émis gardent l’ancien nom.',
      remove: 'Supprimer la clé {{name}}',
      removeTitle: 'Supprimer la clé',
      removeQuestion: 'Supprimer la clé « {{name}} » ?',
      removeMessage_zero: 'Aucun lot n’y a de tantièmes. Les appels de fonds déjà émis gardent leur détail.',
      removeMessage_one:
        'Les tantièmes d’un lot dans cette clé ({{total}}) seront effacés. Les appels de fonds déjà émis gardent leur détail.',
      removeMessage_other:
        'Les tantièmes de {{count, number}}\u00a0lots dans cette clé ({{total}} au total) seront effacés. Les appels de fonds déjà émis gardent leur détail.',
      removed: 'Clé supprimée',
    },
    handOver: {
      title: 'Transmettre l’immeuble',
      contents:
        'Un seul fichier zip, qui s’ouvre sans le portail : copropriétaires, lots, clés et soldes du jour, écritures de chaque compte, documents par rubrique, assemblées et demandes.',
      leftOut: 'Les notes internes du cabinet, les locataires et les mandats de prélèvement n’y sont pas.',
      after:
        'Le télécharger ne change rien ici. Une fois l’immeuble parti, archivez-le pour arrêter les appels et les relances.',
      download: 'Télécharger le dossier (zip)',
    },
    removals: {
      confirm: 'Supprimer définitivement',
      final: 'Cette suppression ne s’annule pas.',
      people_one: 'Une personne en perd l’accès.',
      people_other: '{{count, number}}\u00a0personnes en perdent l’accès.',
      history: {
        calls: 'appels de fonds',
        payments: 'encaissements',
        sales: 'ventes',
        tenants: 'locataires',
        documents: 'documents',
        requests: 'demandes de documents',
        incidents: 'incidents',
        meetings: 'assemblées',
        news: 'annonces',
        budgets: 'budgets',
        other: 'autres opérations',
      },
      lot: {
        delete: 'Supprimer le lot',
        title: 'Supprimer le lot {{number}} ?',
        message:
          'Ses tantièmes ({{shares}}) sortent du total de l’immeuble et ses invitations sont annulées. La fiche du copropriétaire disparaît aussi s’il ne lui reste rien.',
        hasHistory:
          'Ce lot a un historique ({{history}}) et ne peut plus être supprimé. Pour qu’il ne reçoive plus d’appel de fonds, mettez ses tantièmes à 0.',
        done: 'Lot supprimé',
      },
      building: {
        open: 'Archiver ou supprimer l’immeuble',
        title: 'Supprimer « {{name}} » ?',
        message_zero: 'Il n’a ni lot ni historique. Ses contacts sont supprimés avec lui.',
        message_one: 'Son lot, ses copropriétaires, leurs invitations et ses contacts sont supprimés avec lui.',
        message_other:
          'Ses {{count, number}}\u00a0lots, ses copropriétaires, leurs invitations et ses contacts sont supprimés avec lui.',
        done: 'Immeuble supprimé',
      },
      archive: {
        title: 'Archiver « {{name}} » ?',
        message:
          'Il a un historique ({{history}}) et ne peut donc pas être supprimé. Archivé, il ne reçoit plus d’appel de fonds ni de rappel, et quitte vos listes et vos totaux. Ses copropriétaires gardent leur relevé et peuvent encore payer. Vous pourrez le remettre en gestion.',
        confirm: 'Archiver',
        since: 'Archivé le {{date}}',
        state: 'Plus d’appel de fonds ni de rappel. Les copropriétaires gardent leur relevé et peuvent encore payer.',
        restore: 'Remettre en gestion',
        restored: 'Immeuble remis en gestion',
        filter: 'Immeubles affichés',
        managed: 'En gestion',
        archived: 'Archivés',
        none: 'Aucun immeuble archivé',
        noneMessage: 'Un immeuble que vous ne gérez plus s’archive depuis sa page.',
      },
      twin: {
        exists: 'Un autre immeuble a le même nom et la même adresse.',
        open: 'Voir l’autre immeuble',
        insist: 'Créer quand même un second immeuble',
      },
    },
    errors: {
      has_history: 'La suppression n’est plus possible : une opération vient d’y être enregistrée.',
      key_in_use: 'Un budget est réparti selon cette clé : elle ne peut pas être supprimée. Vous pouvez la renommer.',
      key_name_taken: 'L’immeuble a déjà une clé de ce nom.',
      building_archived: 'Cet immeuble est archivé. Remettez-le d’abord en gestion, depuis sa page.',
      building_exists: 'Cet immeuble existe déjà : rien n’a été créé.',
    },
    fieldErrors: { too_many_decimals: '{{limit}} décimales au plus.' },
  },
  en: {
    menu: { StaffCostKeys: 'Cost keys' },
    costKeys: {
      totals: 'Total of each key',
      howToAdd: 'A key is added from a lot’s form, or by importing a spreadsheet.',
      name: 'Name of the key',
      rename: 'Rename the key {{name}}',
      renameTitle: 'Rename the key',
      renameHint: 'Calls already issued keep the old name.',
      remove: 'Remove the key {{name}}',
      removeTitle: 'Remove the key',
      removeQuestion: 'Remove the key “{{name}}”?',
      removeMessage_zero: 'No lot has shares in it. Calls already issued keep their breakdown.',
      removeMessage_one:
        'One lot’s shares in this key ({{total}}) will be erased. Calls already issued keep their breakdown.',
      removeMessage_other:
        'The shares of {{count, number}}\u00a0lots in this key ({{total}} in all) will be erased. Calls already issued keep their breakdown.',
      removed: 'Key removed',
    },
    handOver: {
      title: 'Hand the building over',
      contents:
        'One zip file, in French, that opens without the portal: owners, lots, keys and today’s balances, every account’s entries, documents by heading, meetings and requests.',
      leftOut: 'The firm’s private notes, tenants and direct debit mandates are not in it.',
      after: 'Downloading it changes nothing here. Once the building has left, archive it to stop calls and reminders.',
      download: 'Download the file (zip)',
    },
    removals: {
      confirm: 'Delete for good',
      final: 'This cannot be undone.',
      people_one: 'One person loses access to it.',
      people_other: '{{count, number}}\u00a0people lose access to it.',
      history: {
        calls: 'calls for funds',
        payments: 'payments',
        sales: 'sales',
        tenants: 'tenants',
        documents: 'documents',
        requests: 'document requests',
        incidents: 'incidents',
        meetings: 'meetings',
        news: 'announcements',
        budgets: 'budgets',
        other: 'other records',
      },
      lot: {
        delete: 'Delete the lot',
        title: 'Delete lot {{number}}?',
        message:
          'Its shares ({{shares}}) leave the building’s total and its invitations are cancelled. The co-owner’s record goes too if they have nothing left.',
        hasHistory:
          'This lot has history ({{history}}) and can no longer be deleted. To keep it out of future calls, set its shares to 0.',
        done: 'Lot deleted',
      },
      building: {
        open: 'Archive or delete the building',
        title: 'Delete “{{name}}”?',
        message_zero: 'It has no lot and no history. Its contacts are deleted with it.',
        message_one: 'Its lot, its co-owners, their invitations and its contacts are deleted with it.',
        message_other:
          'Its {{count, number}}\u00a0lots, its co-owners, their invitations and its contacts are deleted with it.',
        done: 'Building deleted',
      },
      archive: {
        title: 'Archive “{{name}}”?',
        message:
          'It has history ({{history}}), so it cannot be deleted. Once archived, it gets no more calls or reminders, and leaves your lists and totals. Its co-owners keep their statement and can still pay. You can bring it back.',
        confirm: 'Archive',
        since: 'Archived on {{date}}',
        state: 'No more calls or reminders. Co-owners keep their statement and can still pay.',
        restore: 'Bring it back',
        restored: 'Building brought back',
        filter: 'Buildings shown',
        managed: 'Managed',
        archived: 'Archived',
        none: 'No archived building',
        noneMessage: 'A building that you no longer manage is archived from its page.',
      },
      twin: {
        exists: 'Another building has the same name and address.',
        open: 'See the other building',
        insist: 'Create a second building anyway',
      },
    },
    errors: {
      has_history: 'It can no longer be deleted: something has just been recorded on it.',
      key_in_use: 'A budget is split by this key, so it cannot be removed. You can rename it.',
      key_name_taken: 'The building already has a key of this name.',
      building_archived: 'This building is archived. Bring it back first, from its page.',
      building_exists: 'This building already exists: nothing was created.',
    },
    fieldErrors: { too_many_decimals: 'At most {{limit}} decimals.' },
  },
};
