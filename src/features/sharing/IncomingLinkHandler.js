import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { isCouponUrl } from '../../common/sharing/shareLink.js';
import { useServices } from '../../hooks/useServices.js';

function blocksNewLinks(route) {
  return route.name === 'FirstLaunch' || route.name === 'Weld';
}

/** A link that has waited for a weld does not cover that weld's grade either. */
function blocksPendingLinks(route) {
  return blocksNewLinks(route) || route.params?.isNewWeld;
}

/**
 * Opens Import for each coupon link that starts or reaches the app. `navigation` is the container's ref.
 * `shouldOpenInitialUrl` is false after a render error, which the launch link may have caused.
 */
export function IncomingLinkHandler({ navigation, shouldOpenInitialUrl }) {
  const { linking } = useServices();

  useEffect(() => {
    const pendingUrls = [];

    function openUrlsUnless(isBlocking) {
      if (!navigation.isReady() || navigation.getRootState().routes.some(isBlocking)) return;
      for (const url of new Set(pendingUrls.splice(0))) {
        navigation.dispatch(StackActions.push('Import', { url }));
      }
    }

    function handleUrl(url) {
      if (!url || !isCouponUrl(url)) return;
      pendingUrls.push(url);
      openUrlsUnless(blocksNewLinks);
    }

    const openPendingUrls = () => openUrlsUnless(blocksPendingLinks);

    if (shouldOpenInitialUrl) linking.getInitialUrl().then(handleUrl);
    const subscriptions = [
      linking.subscribe(handleUrl),
      navigation.addListener('ready', openPendingUrls),
      navigation.addListener('state', openPendingUrls),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [linking, navigation, shouldOpenInitialUrl]);

  return null;
}
