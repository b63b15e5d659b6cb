export { merchantKey, readableMerchant } from './merchants/firstRule';
