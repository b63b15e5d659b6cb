import { wordList } from './list';

// Payees are called "Cash & Carry" and "Transfer Pizzeria", so there are two sets of words. PHRASES
// are safe anywhere. LABELS count only in a cell that the bank alone wrote, such as a row's type.

export const PHRASES = {
  refund: wordList(`
    refund*, reversal, chargeback, purchase return, credit voucher, *erstattung, retoure, storno*,
    remboursement, ^avoir, devolución, devolução, reembolso, estorno, rimborso, terugbetaling,
    återbetalning, återköp, tilbakebetaling, zwrot, vrácení, visszatérítés, iadesi, возврат,
    повернення, 退款, 返金, 환불`),
  fee: wordList(`
    ^fees?, (service|maintenance|account|annual|monthly|admin|late|late payment|overdraft|od|nsf) fees?,
    (atm|wire|advance|transaction|trans|txn|transfer|conversion|exchange|fx|bank|card) fees?,
    (keeping|purchase|withdrawal|currency|foreign|overseas|international|plan|item) fees?,
    (service|finance|interest|bank|overdraft|transfer|withdrawal|bill|sms|alert|atm) charge(s|d)?,
    (purchase|debit|overdraft) interest, interest on, pos chg, ^non (sterling|stg|gbp) * fee,
    stamp duty, kontoführung*, entgeltabschluss, rechnungsabschluss, ^abschluss per, sollzins*,
    (auslands|karten|jahres|konto)*(entgelt|gebühr), ^entgelt, kapitalertrags*, ^kest,
    frais (bancaires?|de tenue|carte|paiement|mensuels|de service), ^cotis(ation)?s? (?!club|asso)*,
    agios, ^commissions?, ^comisi(ón|on)*, ^commission(e|i), ^comissão, imposta (di )?bollo,
    imposto (de |do )?selo, ^impto,
    canone (mensile|annuo|conto|carta), ^tarifa, ^iof, ^juros, anuidade,
    ^bijdrage, ^kosten, (års|kort|månads|bank)(avgift|gebyr), ^gebyr*, ^omkostninger, palvelumaksu*,
    ^opłata (za (kartę|prowadzenie|przelew|obsługę)|miesięczna), ^prowizja, ^poplat(ek|ok|ky),
    vedení účtu, számlavezetési, *kártyadíj, jutalék, ^naknada, ^provizija, komisyon*, bsmv,
    hesap işletim, teenustasu, kuutasu, komisija, biaya (adm*|transfer), ^комиссия, ^комісія,
    ^такса, προμήθεια, עמלת?, עמלה, 手数料, 手续费, 手續費, 수수료, ค่าธรรมเนียม`),
  /** Paying a shop, by a means whose name sounds like cash or a transfer. */
  payment: wordList(`
    paypal inst xfer, (airport|hotel|taxi) transfers?, atm (card )?purchase, cash card, ideal, via wero,
    pix qr*, compra, 口座振替`),
  cash: wordList(`
    atmd?, abm, ^(nwd|atw|atl|eaw|cwdr?), cash (withdraw*|wdl|wd|advance|machine|deposit|out),
    ^cash(?! (app|back|and|n|carry|converters?|generators?) ), cashpoint,
    bargeld*, bar(auszahlung|einzahlung|behebung|abhebung), geldautomat*, ^gaa?$, ^ge?a nr,
    banco(mat)? bezug, ^bezug, retrait, ^ret dab, cajero, ^reintegro, extracción,
    (retir(o|ada)|disposición|ret) (de )?efectivo, prelievo, prelevamento, ^saque, ^levantamento,
    geldautomaat, geldopn*, geldmaat, *bankoma(t|c)*, kontantuttag, kontantuttak, automatuttag,
    minibank, *hævning, hæveautomat, (käteis|automaatti)nosto, úttekt í hraðbanka, készpénz*,
    výb(ě|e)r hotovosti, wypłata gotówki, retragere, numerar, gotovine, para çekme, nakit,
    sularaha*, skaidras naudas, grynųjų, tarik(an)? tunai, rút tiền, наличных, готівки, банкомат*,
    ανάληψη, משיכת מזומן, כספומט, 取现, 取款, 提款$, 현금인출, ถอนเงินสด`),
  /** On a card's own statement these are money in. */
  repayment: wordList(`
    (payment|pymt) (received|thank*), thank you for your payment, paiement (reçu|merci),
    pagamento recebido, su pago, zahlung erhalten, ihre zahlung, ausgleich kreditkarte,
    directpay, payments and credits`),
  income: wordList(`
    salary, payroll, wages, direct (dep*|credit), (mobile|check|cheque|remote) deposit, ^deposit,
    dividends?, interest (paid|earned|applied|payment|credit), (credit|gross) interest,
    bank (giro )?credit, cashback (reward|bonus), gehalt*, lohn, bezüge, salär, salaire, ^paie, nómina,
    salário, sueldo, stipendio, salariu, salaris, lön, lønn?, laun, palkka, töötasu, wynagrodzenie,
    mzda, munkabér, ^plaća, maaş, gaji, зарплата, заработная, заплата, μισθοδοσία, משכורת,
    給与, 工资, 薪資, 급여, เงินเดือน`),
  transfer: wordList(`
    (transfer|xfer|tfr|trf|trsf)s? (to|from|in|out|ref*|dr|cr), ^(tfr|trf|xfer|trsf),
    (online|internet|mobile|bank|banking|funds?|wire|internal|account|e|balance) (transfer|xfer|tfr|trf),
    (ach|scheduled|customer|sepa|instant|automatic|recurring|savings) (transfer|xfer|tfr|trf),
    (to|from) (savings?|checking|chequing|pot|vault|a c), (sent|received) money, money added,
    standing order, zelle, venmo, osko, paynow transfer, www (trf|tfr), ^mobi savings?,
    ^(sold|bought|exchanged) [a-z]{3} (to|with|from) [a-z]{3},
    (sent|received) p p, cash app, neft, imps, rtgs, fast (payment|transfer),
    wire (in|out|to|from|type),
    (credit card|credit crd|crcard|cc|loan) (payment|pmt|pymt|autopay|epay|repayment|bill),
    crcardpmt, card repayment, payment to (* card ending|credit card),
    (amex|american express|discover|citi|citi card|capital one|barclaycard|applecard gsbank|cardmember serv) (e?payment|e payment|autopay|(ach|online|mobile|web) (pmt|pymt|payment)),
    *überweisung*, *übertrag, umbuchung*, dauerauftrag*, kreditkartenabrechnung, sparplan,
    virement, ^vir, transferência, ^transf, traspaso, bizum, spei, (cred|envio) ted, ^ted (env|rec)*,
    pix (enviado|recebido|transf*), pagamento (de )?fatura, pago (de )?tarjeta de crédito,
    bonifico, giroconto, overboeking, overschrijving, *spaarrekening, överföring*, overføring*,
    overførsel, millifærsla, *siirto, ülekanne, pārskaitījums, pervedimas, przelew*, převod, prevod,
    trvalý příkaz, (příchozí|odchozí) úhrada, *átutalás*, átvezetés, prijenos, nakazilo, havale,
    virman, chuyển (tiền|khoản), перевод*, переказ*, превод, μεταφορά, έμβασμα, העברה, تحويل,
    振込, 振替, 转账, 转出, 转入, 轉帳, 还款, 이체, โอนเงิน`),
  purchase: wordList(`
    purchases?, pos, eftpos, point of sale, card (payment|transaction), (debit|check) ?card,
    contactless, direct ?debit, (apple|google) pay, *karten(zahlung|umsatz|verfügung),
    bezahlung karte, *lastschrift*, einkauf, achat, (paiement|facture) (par )?(carte|cb), ^carte, ^cb,
    prlv, prélèvement, domiciliation, recibo, adeudo, pago con tarjeta, acquisto, betaalautomaat,
    betaalpas, ^bea, incasso, kortköp, autogiro, varekjøp, dankort*, *kortafærsla, *kortti(osto|maksu),
    zakup*, płatność kartą, platba kartou, nákup, vásárlás, cumpărare, kupovina, alışveriş,
    kaardimakse, pirkums, pembelian, покупка, оплата, αγορά, 消费, 消費, デビット, 체크카드, ชำระเงิน`),
  /** A transfer, unless the row also says that it was paid by card or direct debit. */
  moved: wordList('transfers?, mortgage'),
  /** As money in, these pay off a card. */
  settlement: wordList('payment, pymt, autopay, inbetalning, innbetaling, indbetaling, spłata'),
};

export const LABELS = {
  refund: wordList('returns?, returned, retour'),
  fee: wordList(`
    fees?, srvchg, chg, charges, *gebühr*, *entgelt*, abschluss, frais, comisi*, canone, *avgift*,
    *gebyr*, opłat(a|y), poplat*, díj*`),
  cash: wordList(`
    cash, cpt, awl, ^c l$, barentnahme, efectivo, contanti, espèces, kontant*, gotówk*, наличные`),
  interest: wordList(`
    interest, int, *zinsen, intérêts?, interes(es|si), renter?, ränta, korko, odsetki, úrok*, kamat*,
    faiz, 利息, 이자`),
  income: wordList(
    'income, dep, div, directdep, paycheck, einnahmen?, revenus?, ingresos?, wpływy',
  ),
  transfer: wordList(`
    transfers?, transferts?, xfer, tfr, trf, ft, so, sto, ^s o$, fpo, fpi, faster payments?, savings?,
    investments?, top ?up, exchange, repayment, credit card payments?, sparen, épargne,
    transferências, swish`),
  purchase: wordList(`
    sale, deb, dd, ^d d$, (master ?card|visa) (payment|zahlung), presentment, köp, kjøp, køb, osto`),
};

/** Payees that keep the user's money, or are repaid it: savings schemes, brokers, card issuers. */
export const MONEY_KEEPERS = wordList(`
  ^(save|keep) the change, ^round ?ups?$, ^robinhood, ^coinbase, ^binance, ^etoro, questrade,
  wealthsimple, ^wealthfront, ^betterment, ^trade republic, ^degiro, ^freetrade, ^moneybox,
  ^hargreaves lansdown?, ^fid bkg svc, ^acorns (invest*|round), ^vanguard (buy|asset|invest*|group),
  ^trading( uk)?$, ^(american exp(ress)?|amex|barclaycard|mbna( limited| ltd)?|capital one)$,
  ^b card( * visa)?$`);

/** The card networks' merchant codes for what is no shop. */
export const MERCHANT_CODES = { cash: /^601[01]$/, transfer: /^(?:4829|653[6-8]|6540)$/ };

/** A cheque or a withdrawal that names nobody is nothing to rate. */
export const NAMELESS = {
  cash: wordList('withdrawals?, auszahlung, automat, uttag, uttak, nosto, retiro, wypłata, výběr'),
  transfer: wordList('checks?(?! ?card), chèque, chq, scheck, ^credit card$'),
};

/** The other words of a cell that says how something was paid, but not to whom. */
export const NO_NAME = wordList(`
  [a-z], x{2,}, payments?, paid, debit, credit, dr, cr, card, visa, master ?card, maestro, interac,
  idp, sepa, ach, online, internet, mobile, bank, banking, transaction, monthly, annual, misc*, other,
  retail, electronic, recurring, external, pre, authori(s|z)ed, posted, cleared, completed, pending,
  description, true, false, yes, branch, teller, membership, unknown,
  not ?provided, no, nr, ref(erence)?, to, from, of, at, by, the, and, via,
  zahlung, (debit|kredit)?karte, umsatz, gutschrift, belastung, eingang, ausgang, paiement, par, de, en, con, pago,
  tarjeta, pagamento, carta, cartão, tramite, betaling, debet, przy, użyciu, kart(y|ą), transakcja,
  płatność, platba, transakce, platební, kartou, kort, kártyával, 簽帳`);

export const GOING_OUT = wordList(`
  (transfer|xfer|tfr|trf|trsf|payment|money) to, outflow, outgoing, withdrawal, auszahlung, retrait,
  belastung, odchozí, wychodzący, enviad(a|o), émis`);
export const COMING_IN = wordList(`
  (transfer|xfer|tfr|trf|trsf|payment|money) from, inflow, incoming, gutschrift, einzahlung,
  inbetalning, innbetaling, indbetaling, insättning, příchozí, przychodzący, wpłata, recebid(a|o),
  recibid(a|o), reçu`);

/** Whole cells that mark an unsigned amount. */
export const MARKERS = {
  out: wordList(`
    ^(d|dr|db|dbit|s|w|af|out|ut|χ)$, ^d(e|é)b(i|e)t(o|as|s)?( transaction)?$, ^deebet$,
    ^(withdrawal|outflow|outgoing|expense|money out|paid out|sent|soll|belastung|ausgabe|ausgang)$,
    ^(dépense|cargo|gasto|egreso|saída|despesa|addebito|uscita|uttag|obciążenie|wydatek)$,
    ^(výdaj|odchozí|terhelés|kiadás|borç|расход|списание|дебет|дт|χρέωση)$, ^(支出|出金|출금|借)$`),
  in: wordList(`
    ^(c|cr|crdt|h|k|bij|in|inn|π)$, ^(c|k)re?(e|é)dit(o|as|s)?( transaction)?$,
    ^(deposit|inflow|incoming|income|money in|paid in|received|haben|gutschrift|einnahme|eingang)$,
    ^(recette|abono|ingreso|entrada|receita|accredito|entrata|insättning|uznanie|wpływ|příjem)$,
    ^(příchozí|jóváírás|bevétel|alacak|приход|доход|пополнение|зачисление|кредит|кт|πίστωση)$,
    ^(收入|入金|입금|贷)$`),
};
