import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { recordPageShown } from '#src/utils/performanceLog';

/** Tells the performance log each time this page comes into view. Only Sign-in is outside the navigator. */
export function usePageTiming() {
  const navigation = useContext(NavigationContext);
  const page = useContext(NavigationRouteContext)?.name ?? 'SignIn';
  useEffect(() => {
    const shown = () => recordPageShown(page);
    if (navigation?.isFocused() ?? true) shown();
    return navigation?.addListener('focus', shown);
  }, [navigation, page]);
}
