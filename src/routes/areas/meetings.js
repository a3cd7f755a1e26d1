/** @type {import('.').Area} */
export default {
  screens: [
    { name: 'Meetings', path: 'meetings', role: 'coowner', load: () => import('#src/pages/Meetings/MeetingsPage') },
    {
      name: 'Meeting',
      path: 'meetings/:meetingId',
      role: 'coowner',
      load: () => import('#src/pages/Meetings/MeetingPage'),
    },
    {
      name: 'StaffMeetings',
      path: 'staff/meetings',
      role: 'staff',
      load: () => import('#src/pages/staff/meetings/StaffMeetings/StaffMeetingsPage'),
    },
    {
      name: 'StaffMeetingForm',
      path: 'staff/meetings/form',
      role: 'staff',
      load: () => import('#src/pages/staff/meetings/StaffMeetingForm/StaffMeetingFormPage'),
    },
    {
      name: 'StaffMeeting',
      path: 'staff/meetings/:meetingId',
      role: 'staff',
      load: () => import('#src/pages/staff/meetings/StaffMeeting/StaffMeetingPage'),
    },
  ],
};
