export const onboardingCopy = {
  step: (step: number, of: number): string => `Step ${step} of ${of}`,
  categoriesTitle: 'What would you like to curb?',
  categoriesBody: (most: number): string =>
    `Choose up to ${most}. They come first when you add a purchase.`,
  categoriesFull: (most: number): string => `That is ${most} already. Unselect one to swap it.`,
  goalTitle: 'Set a first goal',
  goalBody: 'Something small is fine. You can change it at any time.',
  spendingTitle: 'Add your spending',
  spendingBody: 'You can also add purchases by hand, or do this later.',
  link: 'Link an account?',
};
