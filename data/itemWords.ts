import type { Category } from '@/types/vocabulary';

/** Model-labelled English words for things that people pause over, each with one plain category. */
export const ITEM_WORDS: Partial<Record<Category, string>> = {
  dining:
    'dining takeaway takeout restaurant breakfast brunch lunch dinner pizza burger burrito sushi kebab taco latte cappuccino',
  groceries: 'grocery groceries snack crisps candy sweets',
  shopping: 'shopping',
  clothing:
    'clothing clothes outfit jacket coat dress shirt blouse skirt jeans trousers pants shorts leggings sweater jumper cardigan hoodie scarf shoe boots sneaker trainers sandal heels handbag',
  beauty:
    'beauty makeup lipstick mascara eyeliner concealer perfume cologne skincare serum moisturiser moisturizer manicure',
  electronics:
    'electronics gadget headphone earbud airpod speaker laptop macbook ipad phone iphone smartwatch monitor keyboard camera charger tv television drone',
  entertainment: 'entertainment game concert cinema movie festival',
  transport: 'taxi cab',
  travel: 'flight hotel holiday vacation getaway',
  subscriptions: 'subscription membership',
};
