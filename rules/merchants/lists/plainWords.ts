// Model-labelled words that are no part of what makes a merchant's name its own.

/** Each opens a bank's account of how something was paid. An underscore joins a phrase. */
export const PAYMENT_OPENERS = `
  purchase purchases payment payments pymt pmt debit card_payment card_purchase card_transaction
  check_card checkcard chkcard credit_card direct_debit standing_order faster_payment bill_payment
  online_payment online_purchase mobile_purchase recurring preauthorized pre_authorized pre_auth
  contactless pos point_of_sale eftpos visa mastercard maestro interac ach dbt dda vdp vdc vis
  dd ddr bcc clp cpm sepa withdrawal automatic_withdrawal electronic_withdrawal external_withdrawal pending apple_pay
  google_pay samsung_pay aplpay gglpay www http https upi nets imps neft ecom pin_purchase refund
  paypal_inst_xfer danke_ihr belastungen merchant_payment
  paid_to sent_to transfer_to to_transfer debitcard outgoing kauf abbuchung onlinekauf internetkauf
  reserverat_belopp reservasjon kortbetaling nettkjøp pirkums maksājums pirkinys pirkimas mokėjimas
  kaardimakse plaćanje plačilo kupovina kupnja kártyás tranzactie transakce transakcia przelew obciążenie
  harcama ödeme satış pembelian pembayaran thanh_toán плащане купівля πληρωμη شراء
  kartenzahlung kartenumsatz kartenverfügung karteneinsatz lastschrift basislastschrift
  folgelastschrift dauerauftrag überweisung girocard debitkarte einkauf zahlung bezahlung belastung
  twint carte cb paiement achat prlv prélèvement facture_carte vir virement compra compras pago
  pagamento pagamenti recibo adeudo cargo_por débito tarj tarjeta transacción addebito acquisto
  operazione sdd pix bea betaalpas betaling betaalautomaat incasso bancontact aankoop
  kortköp köp køb autogiro varekjøp kortkjøp dankort dk_nota betalingsservice mobilepay vipps swish
  korttiosto osto zakup płatność transakcja blik platba nákup vásárlás plata_la_pos cumpărare alışveriş
  покупка оплата списание платеж pokupka oplata αγορα 消费 消費 财付通 支付宝 微信支付 快捷支付 银联
  デビット visaデビット 체크카드 주 株 有 株式会社 주식회사 ооо ooo ип тов`;

/** These carry such an account on, but open none. */
export const PAYMENT_FOLLOWERS = `
  card crd credit cr authorized authorised pin pur non_pin sig signature retail_purchase transaction
  trans tran ref nr date xx karte k1 k2 elv psc sans_contact movil deb cartão crédito carta enviado uur
  issued_by w_d wdl elo numar_card ending ending_in mastermoney qr dienstleistung numero numéro nummer number n° nº debetową kredytową ideal nota kort przy_użyciu_karty kartą kartou в_обработке по_карте товаров_и_услуг`;

/** These carry it on only before more of it, since names start with them too. */
export const PAYMENT_LINKS = `
  of on with avec la service via by made no online mobile web internet international intl foreign domestic mit vom par
  du de le con com c del alle ore tramite om met pas at
  jan feb mar apr may jun jul aug sep oct nov dec eur gbp usd chf nok sek dkk pln czk huf ron rub`;

/** The name comes straight after these. */
export const PAYMENT_CLOSERS = 'to at from en em chez bei an presso bij aan hos в';

/** They take payments for other merchants, whose names follow a star. */
export const PROCESSORS = `
  paypal sq sqc tst toast sp shopify stripe square zettle izettle iz ztl sumup ccv clover clv google
  paddle paddlenet fsprg fastspring 2co 2cocom klarna clearpay afterpay affirm zip adyen mollie payu
  dojo teya nya nyx mypos viva worldpay wpy gocardless mercadopago mercpago merpago pagseguro ebanx
  dlocal payfast yoco vipps mobilepay venmo cash_app lsp lightspeed nexi satispay razorpay paytm`;

/** Those that serve small traders, seldom chains. Banks also write them without the star. */
export const SMALL_TRADERS_PROCESSORS = 'sq tst sp sumup zettle izettle iz ztl';

/** Others that can come without the star. */
export const BARE_PROCESSORS = 'paypal ccv';

/** What follows one of these says nothing more of who was paid. */
export const NAME_ENDERS = `
  ltd limited llc llp inc incorporated plc corp corporation pty pte gmbh mbh ag kg ohg ug bv nv vof
  sarl sas sasu eurl srl snc slu ltda lda eireli oy oyj aps sro kft zrt a_s b_v n_v s_a s_l s_r_l s_p_a
  s_r_o sp_z e_k e_v sagt_danke dankt bedankt fil filiale ppd ccd ref reference mandate mandat
  mandatsref eref ech cb kfn apple_pay google_pay card_ending dato karte_nr kartennummer value_date web_id www http https בע`;

/** These are dropped from the end of a name. */
export const TRAILERS = `
  co com company sa sl ab as pymts pymt payment payments pmt autopay purchase pos dd bgc cd card carte
  on & lt lim limi limit limite`;

/** After a full stop, these end a web address. */
export const WEB_ENDINGS =
  'com co net org io app eu uk ie de at ch fr es it nl be se no dk fi pl cz ru ca us';

/** A trade's word before one of these is an address: "Church Street", "Bus Station". */
export const STREET_WORDS =
  'st street rd road ave avenue lane ln way sq square pl place station stn strasse';

/** They follow a chain's name without making it another merchant. */
export const BRANCH_WORDS = `
  store stores shop shops superstore supercenter express extra local metro city online web app
  internet retail outlet group holdings international intl europe eu emea uk gb us usa ireland
  deutschland france com co net de fr es it nl ca au services service svcs digital direct
  bill billing payment payments pay member membership subscription premium plus trip ride order
  station stn airport terminal centre center mall central north south east west markt marché`;

/** A name of only these and telling words is not yet anybody's: "Little Cafe", "Studio". */
export const COMMON_WORDS = `
  the a an el la le les los las il lo der die das het my our mr mrs ms miss dr st saint san santa new
  old little big great grand royal golden gold silver red blue green black white happy lucky best good
  fresh first king kings queen star sun bella bello casa chez villa house home palace garden corner
  village town country family central city park street high main market food kitchen shop store studio
  club centre center station service services hall room place point world express one gift lunch dinner
  breakfast drinks trip ticket merchant university college univ uni library airport county state
  national american british china india asia hospital praxis kiosk tabac sklep магазин`;

/** A name cannot end on one of these: "University of York". */
export const CONNECTIVES =
  'of de del della di du des da do von van der am im zum zur in at to for &';

/** Names in name-suggestion-index that more often mean something or somebody else. */
export const NOT_BRANDS = `
  admiral albert allied atlas avanti bazaar bonjour cactus casino centre challenge charter cheers
  classic compass crown daybreak duchess eagle empire everest express farmacia felicia flyers fusion
  gemini global greenwich guardian hudson ingles jacksons jasmin julias keystore lafayette liberty
  local magnum marshal mercado metro mohawk normal oasis orient pacific palace parallel paul petrol
  phoenix pioneer plaza premier raiffeisen regal reliance rocket royal schneider shamrock smiths
  spartan spencers star stewarts sunrise tanker treats union valentine victory welcome westfalen
  yellow zdrowie anna charles david george james john maria martin michael peter robert thomas`;
