// Reporting an incident: the form, its photos, and the draft until the server has it.
export default {
  fr: {
    incidents: {
      form: {
        editTitle: 'Modifier la demande',
        category: 'Catégorie',
        urgency: 'Urgence',
        urgencyDetails: {
          normal: 'Peut attendre les heures de bureau.',
          urgent: 'Fuite en cours, panne grave, accès bloqué.',
        },
        description: 'Description',
        descriptionHint: 'Où, et depuis quand ?',
        onlyPhotos: 'Le syndic a déjà reçu votre description. Remplacez ou retirez les photos refusées.',
        submit: 'Envoyer la demande',
      },
      photos: {
        label_one: 'Photo',
        label_other: 'Photos ({{count}} au plus)',
        name: 'Photo {{number}}',
        take: 'Prendre une photo',
        choose: 'Choisir des photos',
        remove: 'Retirer',
        removeSpoken: 'Retirer la photo {{number}}',
        enlarge: 'Agrandir la photo {{number}}',
        download: 'Télécharger la photo',
        unreadable_one: 'Un fichier n’est pas une photo lisible : il n’a pas été ajouté.',
        unreadable_other: '{{count}} fichiers ne sont pas des photos lisibles : ils n’ont pas été ajoutés.',
        surplus_one: 'Une photo de trop n’a pas été ajoutée.',
        surplus_other: '{{count}} photos de trop n’ont pas été ajoutées.',
        notNeeded: 'Vous pouvez envoyer la demande sans photo.',
      },
      confirmation: {
        title: 'Votre demande',
        sent: 'Demande envoyée',
        next: {
          normal: 'Le syndic l’a reçue. Vous pourrez lire sa réponse dans le suivi.',
          urgent: 'Le syndic est alerté. Si cela ne peut pas attendre, appelez aussi ce numéro.',
        },
        manager: '{{name}}, gestionnaire de l’immeuble',
        follow: 'Suivre la demande',
      },
      draft: {
        sending: {
          badge: 'Envoi en cours',
          title: 'Envoi en cours',
          message: 'Le syndic n’a pas encore reçu votre demande.',
        },
        waiting: {
          badge: 'En attente d’envoi',
          title: 'Demande pas encore envoyée',
          message:
            'Elle est gardée sur cet appareil et partira toute seule au retour de la connexion, si l’application est ouverte.',
        },
        photosLeft: {
          badge: 'Photos en cours d’envoi',
          title: 'Le syndic a reçu votre demande',
          message_one: 'Il reste une photo, qui partira toute seule.',
          message_other: 'Il reste {{count}} photos, qui partiront toutes seules.',
        },
        refused: { badge: 'Envoi refusé', title: 'Cette demande n’a pas pu être envoyée', message: '{{reason}}' },
        photoRefused: {
          badge: 'Photo refusée',
          title: 'Le syndic a reçu votre demande, sans toutes ses photos',
          message: '{{reason}}',
        },
        lotGone: 'Ce lot n’est plus rattaché à votre compte.',
        callInstead: 'Le syndic n’est pas prévenu : appelez le numéro d’urgence.',
        discard: {
          report: {
            action: 'Supprimer le brouillon',
            title: 'Supprimer ce brouillon ?',
            message: 'Sa description et ses photos seront effacées de cet appareil.',
          },
          photos: {
            action: 'Renoncer à ces photos',
            title: 'Supprimer les photos refusées ?',
            message: 'Votre demande reste entre les mains du syndic.',
          },
        },
      },
    },
    errors: {
      camera_refused: 'L’accès à l’appareil photo est refusé ; il s’autorise dans les réglages du téléphone.',
      photos_unavailable: 'Les photos de cet appareil ne sont pas accessibles.',
      photos_not_ready: 'Vos photos sont en cours de préparation. Réessayez dans un instant.',
      photo_not_kept: 'Les photos n’ont pas pu être gardées sur cet appareil. Libérez de la place, ou retirez-les.',
      photo_lost: 'Une photo n’est plus sur cet appareil.',
      not_a_photo: 'Ce fichier n’est pas une photo lisible.',
      too_many_photos: 'Une demande ne peut pas avoir plus de trois photos.',
      not_reporter: 'Seul l’auteur d’une demande peut y ajouter des photos.',
    },
  },
  en: {
    incidents: {
      form: {
        editTitle: 'Edit the request',
        category: 'Category',
        urgency: 'Urgency',
        urgencyDetails: {
          normal: 'Can wait for office hours.',
          urgent: 'Active leak, major breakdown, no access.',
        },
        description: 'Description',
        descriptionHint: 'Where, and since when?',
        onlyPhotos: 'Your manager already has your description. Replace or remove the photos that were refused.',
        submit: 'Send the request',
      },
      photos: {
        label_one: 'Photo',
        label_other: 'Photos (up to {{count}})',
        name: 'Photo {{number}}',
        take: 'Take a photo',
        choose: 'Choose photos',
        remove: 'Remove',
        removeSpoken: 'Remove photo {{number}}',
        enlarge: 'Enlarge photo {{number}}',
        download: 'Download the photo',
        unreadable_one: 'One file is not a readable photo, and was not added.',
        unreadable_other: '{{count}} files are not readable photos, and were not added.',
        surplus_one: 'One photo over the limit was not added.',
        surplus_other: '{{count}} photos over the limit were not added.',
        notNeeded: 'You can send the request without photos.',
      },
      confirmation: {
        title: 'Your request',
        sent: 'Request sent',
        next: {
          normal: 'Your manager has received it. Track the request to read their reply.',
          urgent: 'Your manager has been alerted. If it cannot wait, call this number too.',
        },
        manager: '{{name}}, building manager',
        follow: 'Track the request',
      },
      draft: {
        sending: { badge: 'Sending', title: 'Sending', message: 'Your manager does not have your request yet.' },
        waiting: {
          badge: 'Waiting to be sent',
          title: 'Request not sent yet',
          message:
            'It is kept on this device and will be sent automatically when the connection returns, if the app is open.',
        },
        photosLeft: {
          badge: 'Sending photos',
          title: 'Your manager has your request',
          message_one: 'One photo is left, and will be sent automatically.',
          message_other: '{{count}} photos are left, and will be sent automatically.',
        },
        refused: { badge: 'Refused', title: 'This request could not be sent', message: '{{reason}}' },
        photoRefused: {
          badge: 'Photo refused',
          title: 'Your manager has your request, but not all its photos',
          message: '{{reason}}',
        },
        lotGone: 'This lot is no longer linked to your account.',
        callInstead: 'Your manager has not been told: call the emergency number.',
        discard: {
          report: {
            action: 'Delete the draft',
            title: 'Delete this draft?',
            message: 'Its description and photos will be erased from this device.',
          },
          photos: {
            action: 'Do without these photos',
            title: 'Delete the refused photos?',
            message: 'Your request stays with your manager.',
          },
        },
      },
    },
    errors: {
      camera_refused: 'Camera access is refused; you can allow it in the phone’s settings.',
      photos_unavailable: 'This device’s photos cannot be reached.',
      photos_not_ready: 'Your photos are being prepared. Try again in a moment.',
      photo_not_kept: 'The photos could not be kept on this device. Free some space, or remove them.',
      photo_lost: 'A photo is no longer on this device.',
      not_a_photo: 'This file is not a readable photo.',
      too_many_photos: 'A request cannot have more than three photos.',
      not_reporter: 'Only whoever made a request can add photos to it.',
    },
  },
};
