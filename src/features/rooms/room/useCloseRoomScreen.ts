import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the room's screen. A deep link may have opened it with nothing beneath. */
export function useCloseRoomScreen(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: 'Home' }] });
}
