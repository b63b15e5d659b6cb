export { AddPurchaseScreen as default } from '@/components/purchases/PurchaseForm';
