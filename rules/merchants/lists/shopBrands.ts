// Model-labelled. See `ownBrands.ts` for the notation.

export const SHOPPING = `
Amazon/AMZN/AMZNMktplace/AMZN Mktp/AMZ/Amazon Marketplace, eBay, Etsy, AliExpress, Alibaba, Temu, Wish?,
TikTok Shop, Wayfair, Overstock, Shopify, QVC, Groupon, Wowcher, OnBuy, Not On The High Street,
Mercari, Whatnot, Redbubble, Banggood, DHgate, Kickstarter?, Rakuten, Fruugo, ManoMano, Very?/Very.co.uk,
Littlewoods, Argos, John Lewis, Marks & Spencer/M&S/Marks & Spencers/Marks & Sp, Debenhams, House of Fraser,
Selfridges, Harrods, Fenwick?, WHSmith, Waterstones, Blackwell's, Foyles, The Works?, Book Depository,
AbeBooks, World of Books, Wordery, ThriftBooks, Bookshop.org, Ryman, Paperchase, Card Factory, Clintons,
Moonpig, Funky Pigeon, Thortful, Photobox, Snapfish, Vistaprint, Shutterfly, Interflora, Bloom & Wild,
1-800-Flowers, Wilko/Wilkinson?, Poundland, Poundstretcher, Poundworld, B&M, Home Bargains/TJ Morris,
The Range?/The Range Stores, Dunelm, Homebase, B&Q, Wickes, Screwfix, Toolstation, Robert Dyas, Lakeland?,
Hobbycraft, Dobbies, IKEA, JYSK, Habitat?, DFS, HomeSense, Flying Tiger, Søstrene Grene, Miniso, Muji, Zara Home,
Pets at Home, Zooplus, Chewy, Petco, PetSmart, Fressnapf, Smyths Toys/Smyths, The Entertainer, LEGO, Disney Store,
Toys R Us, Mothercare, Games Workshop, HMV, Decathlon, Go Outdoors, Wiggle, Chain Reaction Cycles,
Evans Cycles, Halfords, Pandora?, Swarovski, Target?/Target.com/Target T, Kmart, Big W, Dollar Tree,
Dollar General, Family Dollar, Five Below, Dollarama, The Home Depot/Home Depot, Lowe's, Menards,
Ace Hardware, Harbor Freight, Tractor Supply, Bed Bath & Beyond, HomeGoods, Michaels?/Michaels Stores,
Hobby Lobby, Joann?/Joann Stores, Staples, Office Depot, OfficeMax, Officeworks, Barnes & Noble, REI,
Dick's Sporting Goods, Macy's, Kohl's, JCPenney, Canadian Tire, Bunnings, Myer?, The Warehouse?, Kogan,
Otto?/Otto GmbH, Tchibo, Thalia, Hugendubel, OBI, Bauhaus, Hornbach, Toom, TEDi, Galeria?, XXXLutz,
Galaxus, Manor?, Action?, HEMA, Blokker, bol/bol.com, Marktplaats, Praxis?/Praxis Bouwmarkt, Gamma?,
Intratuin, Fnac, Cdiscount, Leboncoin, Leroy Merlin, Castorama, Brico Dépôt, Cultura?, Gifi, La Redoute,
Galeries Lafayette, El Corte Inglés, Wallapop, Miravia, Clas Ohlson, Biltema, Jula, Rusta, Åhléns,
Tokmanni, Allegro, Empik, Pepco, eMAG, Trendyol, Hepsiburada, Skroutz, Ozon/Озон, Wildberries, Avito,
Yandex Market/Яндекс Маркет, Rozetka, Mercado Libre/Mercado Livre, Magazine Luiza/Magalu, Americanas,
Falabella, Takealot, Jumia, Noon?/Noon.com, Flipkart, Meesho, Shopee, Lazada, Tokopedia, Daiso,
アマゾン, 楽天市場, メルカリ, ダイソー, ニトリ, 無印良品, ドン・キホーテ, イオンモール, 쿠팡/Coupang, 다이소, 11번가, G마켓, 스타필드,
淘宝/Taobao, 天猫, 京东, 拼多多, 闲鱼`;

export const CLOTHING = `
H&M/H M?/Hennes & Mauritz/HM.com, Zara, Uniqlo, Primark/Penneys, Next?/Next Retail/Next Directory/Next Online,
ASOS, Shein, Boohoo, PrettyLittleThing, Missguided, Zalando, About You, Vinted, Depop, Poshmark, ThredUp,
StockX, Farfetch, Net-a-Porter, Yoox, Zappos, Stitch Fix, Fashion Nova, Gymshark, Myntra, Ajio, Zalora,
Lamoda, Bonprix, Veepee, New Look?/New Look Retail, River Island, Topshop, Topman, Dorothy Perkins, Matalan, Peacocks,
TK Maxx, TJ Maxx, Marshalls?, Ross?/Ross Stores/Ross Dress, Burlington?/Burlington Stores, Winners?, Nordstrom, Nordstrom Rack,
Old Navy, Gap?/Gap Outlet/Gap US/Gap Online, Banana Republic, J.Crew, Madewell, Everlane, Aritzia, Lululemon,
Abercrombie & Fitch/Abercrombie, Hollister?/Hollister Co, American Eagle, Urban Outfitters, Anthropologie,
Forever 21, Victoria's Secret, Levi's, Nike, Adidas, Puma?, Under Armour, New Balance, Converse, Vans?,
Skechers, Crocs, Allbirds, Dr. Martens, Clarks, Schuh, Shoe Zone, Deichmann, Foot Locker, Footasylum, DSW,
JD Sports, Sports Direct, Mountain Warehouse, Trespass, Cotswold Outdoor, The North Face, Patagonia?,
Superdry, FatFace, White Stuff, Joules, Seasalt, Boden?, Ted Baker, Moss Bros, Charles Tyrwhitt,
Accessorize, Mango?, Bershka, Pull&Bear, Stradivarius, Massimo Dutti, COS?, Arket, Monki, C&A, KiK, Takko,
New Yorker?, Peek & Cloppenburg, Kiabi, Celio, Zeeman, Calzedonia, Intimissimi, OVS, Reserved?, Sinsay,
CCC?, Lindex, KappAhl, LC Waikiki, Cotton On, The Iconic, Renner?/Lojas Renner, ユニクロ, ジーユー, しまむら,
ZOZOTOWN, 무신사, 优衣库`;

export const BEAUTY = `
Sephora, Ulta, Lush?/Lush Retail, The Body Shop, Bath & Body Works, Sally Beauty, Glossier, Lookfantastic,
Cult Beauty, Beauty Bay, Feelunique, Space NK, Charlotte Tilbury, The Perfume Shop, The Fragrance Shop,
Rituals, L'Occitane, Kiehl's, Kiko Milano, Yves Rocher, Nocibé, Marionnaud, Douglas?/Parfumerie Douglas,
Notino, Flaconi, Nykaa, Mecca?, Avon?, Ipsy, Birchbox, Harry's?, Dollar Shave Club, Treatwell, Fresha,
Booksy, Supercuts, Great Clips, Sport Clips, Toni & Guy, Superdrug, Savers Health, Bodycare, Rossmann,
dm?/dm Drogerie/dm Drogeriemarkt/dm Fil, Budni, BIPA, Kruidvat, Etos, Trekpleister, Hebe?, Matas,
O Boticário, Primor, Druni, Gratis?, 올리브영/Olive Young`;

export const ELECTRONICS = `
Apple Store/Apple Online Store/Apple Retail/Apple.com UK/Apple.com US, Best Buy, Currys/Currys PC World/PC World,
Dixons, Carphone Warehouse, Maplin, AO.com/AO Retail, Richer Sounds, CeX, Ebuyer, Scan Computers,
Overclockers, Newegg, Micro Center, B&H Photo, Adorama, Back Market, Samsung, Dell, Lenovo, HP?/HP Store,
Asus, Huawei, Xiaomi, OnePlus, Google Store, Microsoft Store, Logitech, Anker?, Bose, Sonos, Dyson, Garmin,
GoPro, Fitbit, MediaMarkt/MediaWorld, Saturn?/Saturn Electro, Conrad Electronic, Cyberport, Notebooksbilliger,
Alternate?, Digitec, Coolblue, Darty, Boulanger?, LDLC, Worten, PcComponentes, Unieuro, Euronics, Elgiganten,
Elkjøp, Gigantti, Komplett, Verkkokauppa, Kjell & Company, Alza, Datart, Media Expert, RTV Euro AGD, x-kom,
М.Видео/MVideo, JB Hi-Fi, Harvey Norman, The Good Guys, Croma, ヨドバシカメラ/ヨドバシ, ビックカメラ, ヤマダデンキ`;

export const HEALTH = `
Boots, Boots Opticians, LloydsPharmacy, Well Pharmacy, Rowlands Pharmacy, Pharmacy2U, Holland & Barrett, Specsavers,
Vision Express, Glasses Direct, Vision Direct, Warby Parker, LensCrafters, 1-800 Contacts, Zenni,
Fielmann, Apollo Optik, CVS, Walgreens, Rite Aid, Duane Reade, GNC, iHerb, Myprotein, GoodRx, Zocdoc,
Express Scripts, Kaiser Permanente, Quest Diagnostics, Labcorp, One Medical, BetterHelp, Talkspace,
Shoppers Drug Mart, Rexall, Jean Coutu, London Drugs, Chemist Warehouse, Priceline Pharmacy, Dis-Chem,
Clicks?, Watsons?, DocMorris, Shop Apotheke, Doctolib, Apoteket, Apotea, Apotek 1, Dr.Max, Benu, Drogasil,
Droga Raia, NHS/NHSBSA, Bupa, Denplan, Simplyhealth, mydentist, Nuffield Health, PureGym, The Gym Group/The Gym Ltd,
JD Gyms, David Lloyd, Virgin Active, Bannatyne, Everyone Active, Places Leisure, Fitness First, Anytime Fitness,
Planet Fitness/Planet Fit, LA Fitness, 24 Hour Fitness, Equinox?, Orangetheory, Gold's Gym, GoodLife Fitness,
Basic-Fit, McFit, FitX, SATS?, Smart Fit, ClassPass, Urban Sports Club, Wellhub/Gympass, YMCA,
マツモトキヨシ, ウエルシア, スギ薬局`;
