export { EditPurchaseScreen as default } from '@/components/purchases/PurchaseForm';
