import type { Category } from '@/types/vocabulary';

/** The category of each OpenStreetMap trade. Any other kind of shop is shopping. */
const TRADES: Record<Category, string> = {
  dining: 'restaurant fast_food cafe pub bar ice_cream bakery pastry',
  groceries: `supermarket convenience greengrocer butcher deli dairy cheese frozen_food seafood
    alcohol wine beverages wholesale health_food nuts spices confectionery chocolate coffee tea`,
  shopping: '',
  clothing: 'clothes shoes fashion_accessories bag leather tailor',
  beauty: 'beauty cosmetics perfumery hairdresser hairdresser_supply massage chemist',
  electronics: `electronics computer hifi camera appliance mobile_phone mobile_phone_accessories
    electronics_repair`,
  entertainment: `cinema theme_park bowling_alley amusement_arcade trampoline_park escape_game
    miniature_golf indoor_play karaoke_box casino gambling bookmaker lottery video_games ticket`,
  transport: `fuel charging_station parking car_wash car_sharing bicycle_rental car_repair
    car_parts tyres vehicle_inspection motorcycle_repair`,
  travel: 'hotel motel hostel caravan_site travel_agency car_rental',
  subscriptions: '',
  bills: 'insurance telecommunication water_utility energy_supplier',
  health: `pharmacy optician dentist doctors clinic hearing_aids medical_supply fitness_centre
    nutrition_supplements laboratory sample_collection physiotherapist`,
  other: `money_lender pawnbroker gold_buyer funeral_directors storage_rental car truck motorcycle
    tractor truck_repair tractor_repair boat caravan laundry dry_cleaning locksmith copyshop
    outpost rental tool_hire plant_hire pest_control repair shoe_repair gas tobacco cannabis
    e-cigarette kiosk tattoo agrarian`,
};

const CATEGORY_OF = new Map(
  Object.entries(TRADES).flatMap(([category, trades]) =>
    trades.split(/\s+/).map((trade) => [trade, category as Category]),
  ),
);

/** Chains with so many branches that a bank's text usually names the branch too. */
export const EVERYDAY_TRADES = /\/(supermarket|convenience|fuel|fast_food|pharmacy|chemist)$/;

/** Takes a path such as `brands/shop/books`. Undefined for what the app has no use for. */
export function categoryOfTrade(path: string): Category | undefined {
  const [tree, kind, trade = ''] = path.split('/');
  if (tree !== 'brands' && !(tree === 'operators' && kind === 'office')) return undefined;
  const category = CATEGORY_OF.get(trade) ?? (kind === 'shop' ? 'shopping' : undefined);
  return category === 'other' ? undefined : category;
}
