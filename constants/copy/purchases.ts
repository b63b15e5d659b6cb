import { counted } from './common';

export const purchasesCopy = {
  title: 'Purchases',
  search: 'Search purchases',
  all: 'All',
  filter: 'Filter by rating',
  emptyTitle: 'No purchases yet',
  emptyBody: 'Everything you add or import shows up here.',
  noMatchTitle: 'Nothing matches',
  noMatchBody: 'Try fewer words, or another rating.',
  results: (count: number): string => counted(count, 'purchase'),
  refunded: 'Refunded',
  refundedOn: (date: string): string => `Refunded on ${date}, so it is left out of your totals.`,
  rating: 'Rating',
  tags: 'Mood and trigger',
  noTags: 'Not set',
  deletePurchase: 'Delete purchase',
  deleted: (merchant: string): string => `Deleted ${merchant}`,
  added: (amount: string, merchant: string): string => `Added ${amount} at ${merchant}`,
  bankText: (text: string): string => `On your statement: ${text}`,
  countedRepeats: (count: number): string => `${counted(count, 'equal charge')} together`,
  goneTitle: 'This purchase is gone',
  goneBody: 'It may have been deleted on another device.',
};

export const purchaseFormCopy = {
  addTitle: 'Add purchase',
  editTitle: 'Edit purchase',
  amount: (currency: string): string => `Amount (${currency})`,
  merchant: 'Merchant',
  merchantExample: 'Where did you buy it?',
  recent: 'Recent merchants',
  category: 'Category',
  when: 'When',
  date: 'Date',
  time: 'Time',
  timeHint: 'Optional. It places the purchase in your time-of-day chart.',
  clearTime: 'Clear time',
  note: 'Note',
  saveAndAdd: 'Save and add another',
  gone: 'This purchase was deleted elsewhere, so your changes were not saved.',
  saveAsNew: 'Save as a new purchase',
};

export const regretCopy = {
  title: 'What was going on?',
  mood: 'Mood',
  trigger: 'Trigger',
};
