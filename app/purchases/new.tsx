export { PurchaseForm as default } from '@/components/purchases/PurchaseForm';
