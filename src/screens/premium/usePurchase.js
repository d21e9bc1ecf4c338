import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsPremium, useServices, useStore } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';

// The store holds the other statuses, which can change after the request.
const FAILURE_STATUSES = ['cancelled', 'unavailable', 'notOwned'];

/** Closes the screen when Premium unlocks, which a pending purchase can do at any time. */
function useReturnOnUnlock() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const isPremium = useIsPremium();
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (isPremium && !wasPremium.current) {
      showMessage(t('premium.status.unlocked.title'));
      navigation.goBack();
    }
    wasPremium.current = isPremium;
  }, [isPremium, navigation, showMessage, t]);
}

function selectEntitlementStatus({ entitlement, isPurchasePending }) {
  if (entitlement.premium) {
    return 'unlocked';
  }
  return isPurchasePending ? 'pending' : null;
}

/** `status` is null, `unlocked`, `pending`, `cancelled`, `unavailable` or `notOwned`. */
export function usePurchase() {
  const { purchases } = useServices();
  const entitlementStatus = useStore(selectEntitlementStatus);
  const [failureStatus, setFailureStatus] = useState(null);
  const [price, setPrice] = useState(null);

  async function sendRequest(request) {
    setFailureStatus(null);
    const status = await request();
    if (FAILURE_STATUSES.includes(status)) {
      setFailureStatus(status);
    }
  }

  const [buyPremium, isBuying] = useTask(() =>
    sendRequest(purchases.purchasePremium),
  );
  const [restorePurchase, isRestoring] = useTask(() =>
    sendRequest(purchases.restorePurchase),
  );
  useReturnOnUnlock();

  useEffect(() => {
    purchases.getPrice().then(setPrice);
  }, [purchases]);

  return {
    price,
    status: entitlementStatus ?? failureStatus,
    buyPremium,
    isBuying,
    restorePurchase,
    isRestoring,
  };
}
