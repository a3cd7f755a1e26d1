/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'Building',
      path: 'buildings/:buildingId',
      role: 'coowner',
      load: () => import('#src/pages/Building/BuildingPage'),
    },
    {
      name: 'Council',
      path: 'buildings/:buildingId/council',
      role: 'coowner',
      load: () => import('#src/pages/Building/CouncilPage'),
    },
    {
      name: 'Announcement',
      path: 'news/:announcementId',
      role: 'coowner',
      load: () => import('#src/pages/Announcement/AnnouncementPage'),
    },
    {
      name: 'StaffCouncil',
      path: 'staff/buildings/:buildingId/council',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffCouncil/StaffCouncilPage'),
    },
    {
      name: 'StaffAnnouncements',
      path: 'staff/news',
      role: 'staff',
      load: () => import('#src/pages/staff/news/StaffAnnouncements/StaffAnnouncementsPage'),
    },
    {
      name: 'StaffAnnouncementForm',
      path: 'staff/news/form',
      role: 'staff',
      load: () => import('#src/pages/staff/news/StaffAnnouncementForm/StaffAnnouncementFormPage'),
    },
    {
      name: 'StaffAnnouncement',
      path: 'staff/news/:announcementId',
      role: 'staff',
      load: () => import('#src/pages/staff/news/StaffAnnouncement/StaffAnnouncementPage'),
    },
  ],
};
