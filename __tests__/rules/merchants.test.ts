import fc from 'fast-check';
import { LIMITS } from '@/rules/limits';
import { brandIn } from '@/rules/merchants/brandRows';
import { OWN_BRANDS } from '@/rules/merchants/lists/ownBrands';
import shops from '@/rules/merchants/lists/shops.json';
import { readMerchants, readTypedName } from '@/rules/merchants/read';
import { fitsLength } from '@/rules/text';

const read = (text: string, bankCategory?: string) => readMerchants([text])(text, bankCategory);
const namesOf = (...texts: string[]) => texts.map((text) => readMerchants(texts)(text).merchant);

describe('one bank text', () => {
  it.each([
    // Abbreviated, spaced, stuck together or cut short
    ['AMZN Mktp DE*5T81KQ0Z4', 'Amazon', 'shopping'],
    ['SAINSBURY S LOCAL', "Sainsbury's", 'groceries'],
    ['HOLLAND  BARRETT', 'Holland & Barrett', 'health'],
    ['PIZZA EXPRESS 2210', 'PizzaExpress', 'dining'],
    ['PAYPAL *NIKECOM', 'Nike', 'clothing'],
    ['SPOTIFYUK', 'Spotify', 'subscriptions'],
    ['CARPHONE WAREHOU', 'Carphone Warehouse', 'electronics'],
    ['PYATEROCHKA 2210', 'Пятёрочка', 'groceries'],
    ['ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ', 'セブン-イレブン', 'groceries'],
    // Known only to the index of shops
    ['SCHNUCKS 2210 BALLWIN MO', 'Schnucks', 'groceries'],
    // A brand's other businesses, and its branches
    ['UBER *EATS PENDING', 'Uber Eats', 'dining'],
    ['TESCO PFS 2210', 'Tesco Fuel', 'transport'],
    ['TESCO PAY AT PUMP', 'Tesco Fuel', 'transport'],
    ['TESCO BANK', 'Tesco Bank', 'other'],
    ['GREGGS CHURCH GATE', 'Greggs', 'dining'],
    ['SUPERMERCADO LIDL', 'Lidl', 'groceries'],
    ['M&S SIMPLY FOOD', 'Marks & Spencer', 'groceries'],
    ['NEXT LEICESTER', 'Next', 'clothing'],
    // Names that only start like a brand
    ['APPLE TREE CAFE', 'Apple Tree Cafe', 'dining'],
    ['SHELL BEACH DELI', 'Shell Beach Deli', 'dining'],
    ['SQ *JUMBO PRINTS', 'Jumbo Prints', 'other'],
    ['GOLDEN SHELL', 'Golden Shell', 'other'],
    ['MRS ZARA', 'Mrs Zara', 'other'],
    ['SKY BAR', 'Sky Bar', 'dining'],
    ['B P SMITH', 'B P Smith', 'other'],
    ['HM PASSPORT OFFICE', 'HM Passport Office', 'other'],
    // What banks put around a name
    ['CARD PAYMENT TO CARD FACTORY,2.99 GBP ON 12-03-2026', 'Card Factory', 'shopping'],
    ['2210 12MAR26 C , WHITBY CHIPPY , WHITBY GB', 'Whitby Chippy', 'dining'],
    ['ACHAT CB LE PETIT ZINC 14.03.26 CARTE 221', 'Le Petit Zinc', 'other'],
    ['SEPA Incasso Incassant: NL12ZZZ Naam: Vitens NV', 'Vitens', 'bills'],
    ['SQ *MOONRISE CERAMICS Asheville NC', 'Moonrise Ceramics', 'other'],
    ['MOONRISE CERAMICS LTD P…2210', 'Moonrise Ceramics', 'other'],
    ['MOONRISE CERAMICS P…2210', 'Moonrise Ceramics', 'other'],
    ['CARD 2210 GROVE GRILL AUCKLAND', 'Grove Grill', 'dining'],
    ['PAIEMENT AVEC LA CARTE NUMERO 4871 04XX XXXX 2210 VELO HUBER', 'Velo Huber', 'other'],
    ['Maksājums ar karti 2210 14.03.2026 SAULES VEIKALS RIGA', 'Saules Veikals', 'other'],
    ['PCD/2210/LOTUS BOOKS/PUNE140326/12:31', 'Lotus Books', 'shopping'],
    ['Buchungstext: FERNWEH VERLAG Karte Nr. 4871 78XX XXXX 2210', 'Fernweh Verlag', 'other'],
    ['POS QBX 2210 OAKHAM', 'QBX', 'other'],
    ['QUILL BOOKS SAN MARCOS TX', 'Quill Books', 'shopping'],
    // Telling words
    ['STADTBAECKEREI LORENZ', 'Stadtbaeckerei Lorenz', 'dining'],
    ['AMBER LOTUS RESTAU', 'Amber Lotus Restau', 'dining'],
    ['LUNA NAIL BAR', 'Luna Nail Bar', 'beauty'],
    ['TST* WREN & ROOK', 'Wren & Rook', 'dining'],
    ['QUILL CINEMA TAXIS', 'Quill Cinema Taxis', 'other'],
    ['QUILL OF HOTEL STREET', 'Quill of Hotel Street', 'other'],
    // Nothing to read
    ["<b>=1+1</b>'; --", "<b>=1+1</b>'; --", 'other'],
    ['🍕🍕', '🍕🍕', 'other'],
    ['…2210', '…2210', 'other'],
  ])('reads %s as %s', (text, merchant, category) => {
    expect(read(text)).toMatchObject({ merchant, category });
  });

  it.each([
    ['Eating out', 'dining'],
    ['eating_out', 'dining'],
    ['Merchandise & Supplies-Groceries', 'groceries'],
    ['5912', 'health'],
    ['electronics', 'electronics'],
    ['subscriptions', 'subscriptions'],
    ['General', 'shopping'],
    ['other', 'shopping'],
    ['Travel & Entertainment', 'shopping'],
  ])("takes the bank's category %s first, if it means just one", (label, category) => {
    expect(read('AMAZON.COM', label).category).toBe(category);
  });

  it('always gives a name that can be stored', () => {
    const piece = fc.constantFrom(...'SQ|*| |POS|12.04|THE|CAFE|&|GB|#|2210|店|,|-|\t'.split('|'));
    const text = fc.array(fc.oneof(piece, fc.string({ unit: 'grapheme' })), { maxLength: 20 });
    fc.assert(
      fc.property(text, (pieces) => {
        fc.pre(pieces.join('').trim() !== '');
        const { merchant } = read(pieces.join(''));
        return merchant.trim() !== '' && fitsLength(merchant, LIMITS.name);
      }),
      { seed: 14, numRuns: 1000 },
    );
  });
});

describe("one account's texts", () => {
  it.each([
    ['Harrowgate Pottery', ['IZ *Harrowgate Pot', 'HARROWGATE POTTERY']],
    ['The Tern & Gull', ['THE TERN & GULL', 'TERN AND GULL']],
    ['Corner Shop', ['CORNER SHOP 2210', 'SQ *CORNER SHOP OAKLAND CA']],
    ['Café Müller', ['Café Müller', 'CAFE MUELLER']],
    ['Quill Bakery', ['QUILL BAKERY OAKHAM', 'QUILL BAKERY UPPINGHAM']],
  ])('give %s one name, in any order', (name, texts) => {
    expect([...namesOf(...texts), ...namesOf(...[...texts].reverse())]).toEqual(
      Array(4).fill(name),
    );
  });

  it.each([
    [['SQ *PIER 17', 'SQ *PIER 39', 'SQ *BAR 1920', 'SQ *BAR 1985']],
    [['PIZZA ROMA', 'PIZZA MILANO', 'JOHN YORK', 'JOHN PRESTON']],
    [['UNIVERSITY OF LEEDS', 'UNIVERSITY OF BRISTOL']],
    [['MARIA MARTIN', 'MARIA MARTINEZ', 'Paid to BLUE HERON', 'BLUE HERON BOOKS']],
    [['ZTL*Harrowgate Pot', 'HARROWGATE POTTERY', 'HARROWGATE POTATOES']],
    [['QUILLPOS*WREN HATS', 'QUILLPOS*ROOK HATS']],
    [['GOOGLE *Tinder', 'GOOGLE *Google One', 'LOWES #221', 'LOWES FOODS #221']],
  ])('keep %j apart', (texts) => {
    expect(new Set(namesOf(...texts)).size).toBe(texts.length);
  });
});

it.each([
  ['mcdonalds', "McDonald's", 'dining'],
  ['Spotify P1A2B3', 'Spotify', 'subscriptions'],
  ['corner pharmacy', 'corner pharmacy', 'health'],
  ['Anna - birthday', 'Anna - birthday', 'other'],
  ['Apple pie', 'Apple pie', 'other'],
  ['Shop 1204', 'Shop 1204', 'other'],
])('reads the typed name %s as %s', (typed, name, category) => {
  expect(readTypedName(typed)).toMatchObject({ name, category });
});

describe('the lists', () => {
  it('give no spelling two meanings', () => {
    const meanings = new Map<string, Set<string>>();
    for (const { key, name, category } of OWN_BRANDS.map(brandIn)) {
      meanings.set(key, (meanings.get(key) ?? new Set()).add(`${name}, ${category}`));
    }
    expect([...meanings].filter(([key, { size }]) => !key || size > 1)).toEqual([]);
  });

  it('read each brand by its own name', () => {
    const names = [...new Set(OWN_BRANDS.map((row) => brandIn(row).name))];
    expect(names.filter((name) => read(name.toUpperCase()).merchant !== name)).toEqual([]);
  });

  it('carry the credit of the index of shops', () => {
    expect(shops.licence).toContain('name-suggestion-index contributors');
  });
});
