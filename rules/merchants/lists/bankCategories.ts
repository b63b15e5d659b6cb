import type { Category } from '@/types/vocabulary';

/** Model-labelled: what banks call their categories, beyond the words that tell a trade. */
export const BANK_LABELS: Partial<Record<Category, string>> = {
  dining: `dining eating_out food_&_drink food_&_drinks bars takeaways gastronomie restauration
    restaurantes ristoranti restauracje uit_eten horeca jedzenie_poza_domem рестораны фастфуд`,
  groceries: `alimentation courses spesa boodschappen mercado dagligvarer matvarer livsmedel żywność
    supermärkte supermarchés супермаркеты`,
  shopping: 'shopping merchandise einkäufe compras achats acquisti winkelen zakupy маркетплейсы',
  clothing: 'kleidung habillement vestuário',
  beauty: 'personal_care körperpflege beauté belleza beleza uroda красота',
  entertainment: `entertainment recreation freizeit unterhaltung loisirs ocio lazer intrattenimento
    rozrywka развлечения`,
  transport: `transport transportation transports transporte trasporti vervoer automotive gas mobilität
    verkehr tanken paliwo транспорт топливо`,
  travel:
    'travel lodging airfare vacation urlaub voyage viagem reizen podróże путешествия авиабилеты',
  subscriptions:
    'streaming abonnement abonnements abos suscripciones assinaturas abbonamenti подписки',
  bills: `bills phone cable housing wohnen rechnungen factures logement facturas recibos bollette
    rachunki связь`,
  health: 'health wellness gesundheit santé salud saúde salute gezondheid zdrowie здоровье аптеки',
};

/** Merchant category codes (ISO 18245), single or as ranges. */
export const MERCHANT_CODES: Partial<Record<Category, string>> = {
  dining: '5462 5811-5814',
  groceries: '5300 5411 5422 5441 5451 5499 5921',
  shopping: '5200-5261 5309-5399 5712-5719 5940-5949 5970 5992 5995',
  clothing: '5611-5699',
  beauty: '5977 7230 7297-7298',
  electronics: '5045 5722 5732',
  entertainment: '5816 7832 7841 7911-7933 7991-7996 7998-7999',
  transport: '4111-4112 4121 4131 4784 4789 5532-5533 5541-5542 5552 7523 7531-7549',
  travel: '3000-3999 4411 4511 4582 4722 7011-7012 7033 7512',
  subscriptions: '5968',
  bills: '4814 4900 6300 6513',
  health: '5912 5975-5976 8011-8099',
};
