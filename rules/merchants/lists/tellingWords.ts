import type { Category } from '@/types/vocabulary';

// Model-labelled. An underscore joins the words of a phrase, which beats the words in it.

/** Each names a trade wherever it stands. Those under `other` name a trade with no category. */
export const TRADE_WORDS: Record<Category, string> = {
  dining: `cafe caffe caffé cafes coffee coffeehouse coffe resturant restaurent
    espresso roasters roastery restaurant restaurants
    restaurante ristorante restauracja restaurace restaurang ravintola restoran étterem bistro bistrot
    brasserie trattoria osteria taverna tavern taberna pizzeria pizzaria pizza pizzas burger burgers
    grill grille bbq barbecue steakhouse smokehouse diner eatery canteen cantina cantine kantine mensa
    cafeteria cafetería refectory catering caterers buffet carvery takeaway take_away takeout kebab
    kebap kebabs döner shawarma falafel sushi ramen noodle noodles pho wok dim_sum dumpling dumplings
    curry tandoori balti biryani dosa masala tapas taco tacos taqueria burrito burritos poke bagel bagels
    donut donuts doughnuts pancake pancakes waffle waffles crepe crepes crêperie sandwich sandwiches
    chippy chip_shop fish_bar fish_&_chips fryer fried_chicken chicken peri_peri piri_piri wings
    dessert desserts gelato gelateria ice_cream creamery heladería eiscafé eisdiele boba bubble_tea
    tearoom tearooms tea_room tea_rooms teahouse smoothie juice_bar bakery bakehouse bakeshop bakers
    patisserie boulangerie bäckerei bäcker backstube backhaus konditorei bakkerij bakker bageri bakeri
    leipomo piekarnia cukiernia pekárna pékség panadería pastelería padaria pastelaria pasticceria
    panificio pub bar alehouse taproom tap_room taphouse brewery brewing brewpub brewhouse beerhouse
    saloon cocktails gasthaus gasthof gaststätte wirtshaus brauhaus biergarten imbiss kneipe eetcafé
    snackbar frituur friterie cervecería churrascaria lanchonete asador mesón rosticceria kawiarnia
    kavárna hospoda kahvila kahve lokanta izakaya cuisine cucina cocina food_court food_truck
    street_food fast_food vending red_lion white_hart royal_oak kings_head queens_head white_horse white_lion
    nags_head bulls_head plough wheatsheaf tuns horseshoes coach_&_horses rose_&_crown fox_&_hounds
    hare_&_hounds konditori thai china_garden china_house china_town taste_of nasi warung dhaba
    кафе ресторан кофейня кофе столовая пекарня пицца бар шаурма kafe stolovaya kofeynya pekarnya καφε
    εστιατόριο ταβέρνα מסעדה מסעדת קפה مطعم مقهى カフェ 珈琲 コーヒー レストラン 食堂 居酒屋 ラーメン 寿司
    焼肉 うどん 餐厅 餐廳 餐饮 饭店 咖啡 奶茶 火锅 面馆 小吃 烧烤 카페 커피 식당 치킨 분식 김밥 베이커리 ร้านอาหาร`,
  groceries: `supermarket supermarkets supermkt hypermarket grocery groceries grocer grocers greengrocer
    greengrocers minimarket mini_market minimart mini_mart foodmart food_mart food_market food_store
    foodstore food_centre food_center food_hall food_&_wine convenience newsagent newsagents
    off_licence off_license liquor
    liquors bottle_shop wine_shop butcher butchers butchery fishmonger fishmongers farm_shop
    farmers_market cash_&_carry wholefoods fruit_&_veg supermarkt lebensmittel metzgerei fleischerei
    getränkemarkt getränke biomarkt hofladen supermarché hypermarché épicerie boucherie fromagerie
    poissonnerie primeur supérette supermercado supermercados hipermercado minimercado mercearia
    frutería carnicería hortifruti açougue alimentación supermercato supermercati alimentari macelleria
    slagerij spożywczy delikatesy potraviny dagligvare livs bakkal kirana продукты супермаркет
    гастроном универсам produkty σουπερ סופרמרקט מכולת スーパー コンビニ 超市 便利店 生鲜 마트 슈퍼 편의점`,
  shopping: `bookshop bookstore books booksellers book_shop stationery stationers hardware furniture
    homeware homewares garden_centre garden_center florist florists flowers gifts gift_shop toys
    toyshop jewellers jewelers jewellery jewelry antiques crafts department_store pet_shop pet_store
    pet_supplies diy thrift charity_shop buchhandlung baumarkt möbel blumen spielwaren kaufhaus
    librairie papeterie fleuriste bricolage jardinerie librería papelería ferretería floristería
    livraria papelaria cartoleria ferramenta boekhandel bouwmarkt tuincentrum bokhandel księgarnia
    kwiaciarnia kırtasiye книги цветы 書店 百貨店 书店 百货 서점 백화점`,
  clothing: `clothing clothes apparel fashion fashions menswear womenswear sportswear footwear shoes
    sneakers lingerie outfitters jeans bridal schuhe schuhhaus modehaus bekleidung vêtements chaussures
    ropa calzados zapatería roupas calçados abbigliamento calzature kleding schoenen odzież obuwie
    giyim одежда обувь 服饰 服装`,
  beauty: `salon barber barbers barbershop hairdresser hairdressers hairdressing hair haircut nails nail
    nail_bar brow_bar beauty beauty_bar lashes brows waxing tanning cosmetics skincare perfume perfumes
    day_spa thai_massage friseur frisör kosmetik parfümerie drogerie coiffure coiffeur peluquería barbería perfumería
    cabeleireiro barbearia parrucchiere profumeria kapper kapsalon fryzjer kadeřnictví kampaamo kuaför
    berber парикмахерская косметика 美容室 美容院 美发 미용실 헤어`,
  electronics: `electronics computer computers laptop laptops phone_repair elektronik électronique
    electrónica elettronica informatique informática электроника 家電 电器`,
  entertainment: `cinema cinemas cine cinéma kino kinos bioscoop theatre theatres theater theaters teatro
    théâtre teatr opera_house concert concerts festival box_office museum museums musée museo museu muzeum
    zoo aquarium theme_park water_park bowling arcade karaoke escape_room laser_tag paintball karting
    minigolf mini_golf golf snooker billiards comedy nightclub casino bingo lottery lotto loterie lotería
    gaming stadium tierpark freizeitpark кинотеатр кино театр музей シネマ 映画 カラオケ 影城 电影 시네마 노래방`,
  transport: `taxi taxis cab cabs minicab minicabs taxicab private_hire parking car_park car_parks carpark
    park_&_ride petrol fuel fuels gasoline gas_station service_station filling_station service_stn
    s_stn sstn pfs pay_at_pump forecourt railway railways rail trains train_ticket bus buses coaches tram trams
    tramlink transit toll tolls tollway turnpike car_wash carwash tyres tires autocentre auto_repair
    auto_parts ticket_machine self_serve_ticket railcard
    tankstelle parkhaus parkplatz tiefgarage parken verkehrsbetriebe
    verkehrsverbund autowerkstatt péage autoroute autoroutes stationnement carburant gasolinera
    estación_de_servicio aparcamiento estacionamiento estacionamento peaje pedágio autopista
    combustíveis auto_posto posto parcheggio carburanti pedaggio tankstation parkeren parkering
    pysäköinti taksi stacja_paliw akaryakıt otopark такси азс azs парковка метрополитен タクシー 駐車場
    パーキング 鉄道 電鉄 地铁 公交 加油站 停车 出租车 택시 주유소 주차`,
  travel: `hotel hotels hôtel hoteles hostel hostels hostal motel resort resorts guesthouse guest_house
    b&b bed_&_breakfast inn_&_suites suites campsite campground camping holiday_park holidays airline
    airlines air_lines airways cruises ferries car_hire car_rental rent_a_car travel_agency duty_free
    tours reisen reisebüro jugendherberge ferienwohnung voyages viajes viagens viaggi albergo pousada
    hotell hotelli otel отель гостиница ホテル 旅館 航空 酒店 宾馆 호텔 항공`,
  subscriptions: 'subscription subscriptions vpn web_hosting',
  bills: `insurance insurances assurance assurances insurers council council_tax borough_council
    city_council county_council city_cou city_coun county_cou county_coun borough_cou borough_coun district_cou district_coun
    utilities utility broadband telecom
    telecoms telecommunications wireless mortgage rent lettings letting landlord housing_association
    property_management property_mgmt ground_rent service_charge hoa water_bill water_dept waterworks
    sewer natural_gas gas_&_electric power_&_light electricity versicherung versicherungen krankenkasse stadtwerke
    miete hausverwaltung nebenkosten hausgeld energieversorgung mutuelle loyer électricité seguro seguros
    alquiler aluguel condomínio ayuntamiento assicurazioni affitto bolletta verzekering verzekeringen
    zorgverzekeraar huur hypotheek waterschap gemeente försäkring forsikring hyra husleie husleje
    vakuutus vuokra ubezpieczenia czynsz pojišťovna nájem sigorta жкх страхование 電力 水道 保険 家賃
    电费 水费 燃气 保险 话费 보험 관리비`,
  health: `pharmacy pharmacies pharm chemist chemists drugstore drug_store dental dentist dentists dentistry
    orthodontics optician opticians optical optometry optometrist eyecare clinic medical physio
    physiotherapy physical_therapy chiropractic osteopath podiatry dermatology pediatrics urgent_care
    healthcare health_centre health_center counselling gym gyms fitness crossfit yoga pilates
    leisure_centre leisure_cent sports_centre health_club apotheke zahnarzt arztpraxis klinik klinikum
    optiker physiotherapie pharmacie phie dentiste docteur opticien clinique farmacia drogaria clínica
    dentista óptica ottica gimnasio palestra apotheek tandarts huisarts apotek tandläkare tannlege
    apteekki apteka lékárna gyógyszertár eczane eczanesi аптека стоматология клиника φαρμακείο
    בית_מרקחת صيدلية 薬局 ドラッグ 歯科 クリニック 病院 医院 药房 药店 약국 치과 병원 의원`,
  other: `bank banking banco banque banca finance financial loan loans investments credit_union
    building_society plumbing plumbers roofing builders construction joinery fitters electrical
    landscaping cleaning cleaners laundry removals storage solicitors law legal accountants consulting
    realty estates properties church foundation charity school academy nursery daycare veterinary vet
    vets animal funeral funeralcare printing photography tattoo logistics recruitment bar_association
    student_council arts_council british_council research_council 銀行 银行 은행`,
};

/** These tell only as the last word of a name: "Harbour Market", but not "Market Street". */
export const LAST_WORDS: Partial<Record<Category, string>> = {
  dining: `kitchen arms inn deli delicatessen lounge chinese indian italian mexican spice tea chips
    fisheries fish subs cakes cookies bakes juice brew tap eats pasta steak bites pies vaults`,
  groceries: 'market mart foods wines meats produce fruits organics dairy mercado bodega',
  shopping: 'records cycles bikes pets interiors cards',
  clothing: 'boutique tailors moda modas',
  beauty: 'spa massage',
  entertainment: 'games tickets ticketing bowl arena playhouse',
  transport: 'cars transport garage motors ferry',
  travel: 'travel lodge',
  bills: 'water energy energie energia electric power mobile ins',
  health: 'hospital surgery health therapy swimming climbing',
};

/** Short, but seldom inside another word by chance. */
export const SHORT_IN_COMPOUNDS =
  'coffee cafe pizza sushi kebab grill bistro imbiss bakery hotel apotek';

/** Trades that a chain's branch is often named after: "Church Gate", "Bus Stand". */
export const VENUES = `
  church bank school academy bus rail railway tram hotel stadium museum zoo golf cinema theatre market
  hospital arena`;

export const FUEL_WORDS =
  'petrol fuel fuels gasoline gas_station pfs pay_at_pump filling_station tankstelle carburant';
