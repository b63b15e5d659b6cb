import { router } from 'expo-router';

/** Back to where the user came from; Home for a screen that was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openLesson(id: string): void {
  router.navigate({ pathname: '/lessons/[id]', params: { id } });
}

export function openPurchaseEditor(id: string): void {
  router.navigate({ pathname: '/purchases/[id]', params: { id } });
}

/** By one of its purchases, since a rename changes a merchant's own id. */
export function openMerchant(purchaseId: string): void {
  router.navigate({ pathname: '/merchant/[id]', params: { id: purchaseId } });
}
