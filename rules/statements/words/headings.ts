import { wordList } from './list';

// The words that headings are made of. `table/roles.ts` says what they mean together.

export const DATE = wordList(`
  dates?, (tra?n|tx|post|val|book|eff)*(date|dt),
  dt, day, *datum*, *dato,
  data, fecha, f (valor|operación|contable), dia, (buchungs|umsatz|valuta|beleg)tag, *dag, ^buchung$,
  wertstellung, *päivä*, pvm, *kuupäev, dátum*, *nap, tarih*, dags*, tanggal, tgl, tarikh, ngày,
  thời gian,
  ^created( at| on)?$, ^(posted|booked|completed|finished|settled|cleared)( at| on)?$, timestamp,
  datetime, ^bokfört$, ^bokført$, ^bogført$, дата, датум, ημερομηνία, ημ νία, תאריך, *تاريخ,
  日期, 年月日, 日付, 日時, 日$, 交易时间, 交易時間, 创建时间, 付款时间, 일자, 일시, 날짜, 거래일, 이용일, 승인일, วันที่`);

export const DATE_PARTS = [
  '^(year|jahr|année|año|år)$, 年$',
  '^(month|monat|mois|mes|månad)$, 月$',
  '^(day|tag|jour|día|dag)$, ^日$, 日 日$',
].map(wordList);

export const TIME = wordList(`
  time, uhrzeit, zeit, heure, hora, ora, orario, tijd*, tid, klokkeslæt, godzina, čas, idő*, saat*,
  aika, время, час, ώρα, 时间, 時間, 時刻, 시간, เวลา`);

export const OF_PURCHASE = wordList(`
  trans*, tran, txn, tranz*, purchase*, authori*, started, created, effective, beleg*, kauf*,
  einkauf*, umsatz*, abschluss*, opér*, achat, compra, movim*, verrichting, provedení, uskutečnění,
  köp*, kjøp*, køb*, osto*, tapahtuma*, maksupäivä, işlem, операц*, транзакц*, συναλλαγής, עסקה, רכישה,
  交易, 消費, 利用, 거래, 이용, 승인`);

export const OF_POSTING = wordList(`
  post*, book*, entry, entered, process*, clear*, settle*, complet*, finished, buchung*, gebucht,
  compta*, conta(ble|bile|bil), registrazione, boek*, verrekening, verwerk*, bokf*, bogf*,
  reskontra*, kirjaus*, *księgowania, zaúčtov*, könyvel*, knjiž*, обработки, проводки, платежа, списания,
  חיוב, 记账, 入账, 入帳`);

export const OF_VALUE = wordList(`
  value*, valuta*, valeur, valor, wert*, rente*, interest, arvo*, waluty, érték*, valör, αξίας, ערך, 起息`);

export const OF_ANOTHER_DAY = wordList(`
  due, statement, billing, expir*, export*, updated, modified, period, fällig*, abrechnung*,
  échéance, vencim*, mandat*, 修改, (date|datum) (from|to|von|bis)$, ^(from|to) date, bewertung*`);

export const AMOUNT = wordList(`
  *amount*, *amt, sum, *betrag, umsatz, montant, importe?, importo, monto, valor, montante, cantidad,
  quantia, *bedrag, *belopp, *beløb, *beløp, määrä, summa, suma, kwota, částka, čiastka, objem,
  *összeg*, tutar*, iznos, znesek, upphæð, jumlah, nominal, mutasi, số tiền, сумм?а, износ, ποσό,
  סכום, *مبلغ, 金额, 金額, 금액, จำนวนเงิน`);

/** Alone or with a currency these head an amount, but they also occur in other headings. */
export const PERHAPS_AMOUNT = wordList(
  'value, (sub)?total, gross, net, brutto, netto, cost, price, wert, valoare',
);

export const OUT = wordList(`
  d(e|é)bit(s|os?|ed)?, debet*, dr, withdraw*, out, outflow, outgoing, spent, spend, expenses?,
  ^charges?$, soll, belastung*, lastschrift, ausg(ang|änge|aben?), auszahlung*, af, afschrijving*,
  uit, dépenses?, retraits?, sorties?, cargos?, debe, gastos?, retiros?, egresos?, saídas?, addebit*,
  uscit(a|e), dare, uttag, ut, hævet, udbetal*, obciąż*, wydatki, výdaj*, terhelés, kiadás, borç,
  isplat(a|e), breme, keluar, ghi nợ, расход*, списани(е|я), дебет, дебит, витрати, χρέωση, חובה, مدين,
  支出, 出金, 引出, 支払金額, 支払い金額, 借方, 提款, 출금, 찾으신, ถอน`);

export const IN = wordList(`
  cr(e|é)dit(s|os?|ed)?, kredit(as|s)?, kreedit, cr, deposits?, (paid|money|amount|cash) in, ^in$,
  in out, out in, inflow, incoming, income, received, receipts, lodgements?, haben, gutschrift*,
  eing(ang|änge), einnahmen?, einzahlung*, bij, bijschrijving*, recettes?, dépôts?, entrées?, abonos?,
  haber, ingresos?, depósitos?, entradas?, accredit*, entrat(a|e), avere, insättning*, inn, innskudd,
  indsat, indbetal*, uznani*, wpływy, příj(em|my), jóváírás, bevétel, alacak, uplat(a|e), dobro, masuk,
  ghi có, приход*, поступлени*, зачислени*, кредит, надходження, πίστωση, זכות, دائن,
  收入, 入金, 預入, 預り, 預かり, 預け, 存入, 贷方, 存款, 입금, 맡기신, ฝาก`);

export const BALANCE = wordList(`
  *balance*, (run|ledger|avail)?bal, *saldo*, solde?, kontostand, guthaben, zůstatek, zostatok, *egyenleg*, bakiye*,
  stanje, staða, likutis, atlikums, jääk, disponib*, behållning, baki, số dư, остаток, залишок, баланс,
  салдо, сальдо, υπόλοιπο, *יתרה, *رصيد, 余额, 餘額, 結餘, 残高, 잔액, คงเหลือ`);

export const ORIGINAL = wordList(`
  orig*, foreign, local, fx, target, fremd*, ursprüng*, étrang*, extranjera, estera, oorspr*, vreemde,
  utl*, udl*, původní, pôvodná, oryginal*, eredeti, instructed, 原币, 現地, 外貨, 外幣, 해외`);

export const BILLED = wordList(`
  bill*, account, settle*, charged, card, source, konto*, abrechnung*, abgerechnet*, zaúčt*, účtu,
  rachunku, счета, карты, картки, рахунку, платежа, חיוב, 入账, 人民币, 臺幣, 台幣`);

export const CURRENCY = wordList(`
  *currency, ccy, curr?, *währung, whg, devise, monnaie, moneda, divisa, moeda, munt*, valuta, valuutta,
  valiuta, waluta, měna, *deviza*, pénznem, döviz, para birimi, валюта, νόμισμα, מטבע, *عملة, 币种, 幣別, 通貨, 통화`);

/** Figures that stand beside an amount and are not it. */
export const SIDE_FIGURE = wordList(`
  rate, fees?, tax, vat, gst, commissions?, cashback, points, rewards?, round up, rounding, quantity,
  shares, limit, discount, *kurs, *gebühr*, taux, frais, tva, cambio, comisión, tasa, koers, kosten,
  kurz, poplat*, prowizja, gebyr, avgift, курс, комис*, коміс*, кэшбэк, кешбек*, бонус*, округлени*, 手续费,
  手数料, 수수료, 汇率, レート`);

export const IDENTIFIER = wordList(`
  id, no, nr, num, n, *number, *nummer, *nr, *numero, numer, číslo, *szám, *száma, iban, bic, swift, blz, code,
  *symbol, vs, ks, ss, *azonosító, identif*, serial, documento?, номер, 号, 號, 번호`);

export const CHEQUE = wordList('check, chèque, chq');

export const ACCOUNT = wordList(`
  accounts?, acct, card, *holder, member, owner, customer, client, klient*, kunde*,
  purchased by, user, bank, branch, produ(c|k)t, security,
  *konto*, *inhaber*,
  karte, compte, cuenta, tarjeta, titular*, conta, conto, *rekening*, *kaart*, rachun*, účtu?, *banky,
  számla*, счет*, карт*, 账户, 帳號`);

export const PLACE = wordList(`
  address*, adres*, area, region, province, postal, phone, e ?mail,
  city, town, country, zip, postcode, location, locatie, land, ort, sted, ville, pays,
  ciudad, país, url, emoji, tags?, receipt`);

export const MERCHANT = wordList(`
  merchant, vendor, retailer, store, shop, händler*, commerçant, comercio, estab(le|ele)cim*,
  esercente, handelaar, inköpsställe, brukersted, obchodn*, işyeri, בית ה?עסק, 商户, 店名, 利用先, 가맹점`);

export const PAYEE = wordList(`
  payee, target name, tegenrekeninghouder, gegen(partei|konto), zahlungsbeteiligte*, motpart,
  creditor, counter ?party, other party, beneficia*, bénéficiaire,
  recipient, receiver, partner*, paid to, ^to$, *empfänger*, begünstigte*, tiers,
  contrepartie, controparte, tegenpartij,
  begunstigde, mott?a(g|k)(are|er)*, modtager, saaja*, gavėjas, saņēmējs, odbiorc*,
  kontrahent*, protiúčtu, protistran*, příjemce, kedvezményezett*, ellenoldal*, primatelj,
  получатель, контрагент, 对方, 받는분`);

export const PAYER = wordList(`
  payer, sender, source name, debtor, ^from$, auftraggeber*, zahlungspflichtige*, avsändare, a(v|f)sender, maksaja, nadawc*, ordenante`);

export const NAME = wordList(
  '*name, naam, tegenrekeninghouder, nom, nombre, nome, namn, *navn, nimi, nazwa, název, názov, neve?',
);

export const DESCRIPTION = wordList(`
  *desc*, details?, narrati*, particulars, ^transactions?$, *text, *tekst, title, *beschreibung*,
  bezeichnung, libellé*, label, intitulé, concepto?e?, detalle*, histórico, lançamento, movimiento,
  operazione, dettagli, *omschrijving*, beskriv*, rubrik, specifikation, spesifikasjon, forklaring,
  tittel, selit(e|ys), skýring, kuvaus, selgitus, opis*, popis*, leírás, açıklama*, detalii, keterangan, uraian,
  nội dung, diễn giải, описание, опис, деталі, περιγραφή, תיאור, *وصف, البيان,
  摘要, 内容, 描述, 说明, 說明, 적요, 내용, รายละเอียด, รายการ`);

export const MEMO = wordList(`
  memo, notes?, ref, r(e|é)f(e|é)ren*, remarks?, comments?, message, purpose, info*, *zweck, *referenz,
  notiz*, mitteilung*, communication, motif, observa*, causale, *mededeling*, toelichting, meddelande,
  melding, viesti, tytuł*, zpráva, správa, poznámka, közlemény, paskirtis, назначение, призначення,
  комментарий, αιτιολογία, פרטים, 备注, 備註, 備考, ^商品$, 商品(名称|说明), メモ, 메모`);

export const TYPE = wordList(`
  *type, *typ, tipo, típus*, *art, method, buchungstext, vorgang, nature, mutatiesoort, *laji, *tyyppi,
  rodzaj, tipi, türü, action, тип, вид, 类型, 類型, 種別, 区分, 구분`);

export const CATEGORY = wordList(`
  *cat(e|é)gor*, *kateg(o|ó)r*, mcc, sic, branche, rubrique, категори*, категорі*, κατηγορία, קטגוריה, ענף,
  分类, 類別, カテゴリ, 大項目, 업종`);

export const STATUS = wordList(
  '*status, ^state$, ^(is )?pending$, statut, état, estado, stato, stav, tila, durum, статус, 状态, 狀態, 상태',
);
