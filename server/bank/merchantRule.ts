/** Its lists take 18 MB, which a server that links no bank can spare. */
export function loadMerchantRule(): Promise<typeof import('@/rules/merchants/read')> {
  return import('@/rules/merchants/read');
}
