import { router, useNavigation } from 'expo-router';

/** The returned function closes the editor, analysis and reading view at the top of the stack. */
export function useCloseEntryScreens(): () => void {
  const navigation = useNavigation();
  return () => {
    const routesFromTop = [...(navigation.getState()?.routes ?? [])].reverse();
    const screenCount = routesFromTop.findIndex((route) => !route.name.startsWith('entry/'));
    if (screenCount === -1) router.replace('/journal');
    else if (screenCount > 0) router.dismiss(screenCount);
  };
}
