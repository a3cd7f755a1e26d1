import { useNavigation } from '@react-navigation/native';

/** A query's options in a tab. One drawn behind Home shows the copy that the start has just refreshed. */
export const useRefetchIfFocused = () => ({ refetchOnMountOrArgChange: useNavigation().isFocused() });
