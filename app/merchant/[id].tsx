export { MerchantScreen as default } from '@/components/merchant/MerchantScreen';
