import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Whether the portal answers. The system may say that the network is gone, but only a reply says that it is back. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionLost: () => ({ isOnline: false }),
    connectionRestored: () => ({ isOnline: true }),
  },
  selectors: { selectIsOnline: (connection) => connection.isOnline },
});

export const { connectionLost, connectionRestored } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;

export const useIsOnline = () => useSelector(selectIsOnline);
