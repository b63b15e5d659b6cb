export { PurchasesScreen as default } from '@/components/purchases/PurchasesScreen';
