import { useNavigation } from '@react-navigation/native';
import { useIsPremium } from './useRuntime';

/** Returns a function that opens a premium screen, or Premium without the entitlement. */
export function usePremiumNavigation() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return function openPremiumScreen(screenName) {
    navigation.navigate(isPremium ? screenName : 'Premium');
  };
}
