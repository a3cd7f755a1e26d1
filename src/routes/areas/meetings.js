/** @type {import('.').Area} */
export default {
  screens: [
    { name: 'Meetings', path: 'meetings', role: 'coowner', load: () => import('../../pages/Meetings/MeetingsPage') },
    {
      name: 'Meeting',
      path: 'meetings/:meetingId',
      role: 'coowner',
      load: () => import('../../pages/Meetings/MeetingPage'),
    },
    {
      name: 'StaffMeetings',
      path: 'staff/meetings',
      role: 'staff',
      load: () => import('../../pages/staff/StaffMeetings/StaffMeetingsPage'),
    },
    {
      name: 'StaffMeetingForm',
      path: 'staff/meetings/form',
      role: 'staff',
      load: () => import('../../pages/staff/StaffMeetingForm/StaffMeetingFormPage'),
    },
    {
      name: 'StaffMeeting',
      path: 'staff/meetings/:meetingId',
      role: 'staff',
      load: () => import('../../pages/staff/StaffMeeting/StaffMeetingPage'),
    },
  ],
};
