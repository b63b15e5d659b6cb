import { wordList } from './list';

// Payees are called "Cash & Carry" and "Transfer Pizzeria", so there are two sets of words. PHRASES
// are safe anywhere. LABELS count only in a cell that the bank alone wrote, such as a row's type.

export const PHRASES = {
  refund: wordList(`
    refund*, reversal, chargeback, purchase return, credit voucher, *erstattung, retoure, storno*,
    remboursement, avoir, devolución, reembolso, estorno, rimborso, terugbetaling, återbetalning,
    återköp, zwrot, возврат, повернення, 退款, 返金, 환불`),
  fee: wordList(`
    (service|maintenance|account|annual|late|late payment|overdraft|od|nsf|atm|wire|advance|transaction|trans|transfer|conversion|exchange|fx|bank|card|keeping|purchase|withdrawal) fees?,
    (service|finance|interest|bank|overdraft) charge(s|d)?, (purchase|debit|overdraft) interest,
    interest on, pos chg, ^non (sterling|stg|gbp) * fee, kontoführung*, entgeltabschluss, rechnungsabschluss, sollzins*,
    auslands*(entgelt|gebühr), frais (bancaires?|de tenue|carte|paiement), cotis* (carte|offre), agios,
    ^commissions?, ^comisión*, ^commission(e|i), ^comissão, imposta di bollo, ^tarifa, ^iof, ^juros, anuidade,
    ^bijdrage, ^kosten, ^opłata za (kartę|prowadzenie), ^prowizja, ^poplat(ek|ok), palvelumaksu*, ^комиссия, ^комісія, 手数料, 手续费, 수수료`),
  cash: wordList(`
    atmd?, abm, cash (withdraw*|wdl|advance|machine|deposit), cashpoint, bargeld*, barauszahlung, geldautomat*, ^gaa?$, ^ga nr,
    retrait, cajero, ^reintegro, retir(o|ada) (de )?efectivo, prelievo, prelevamento, ^saque, ^levantamento, geldautomaat,
    geldopname, geldmaat, bankomat*, kontantuttag, automatuttag, minibank, käteisnosto, készpénz*, výběr hotovosti,
    наличных, готівки, 取现, 取款`),
  /** On a card's own statement these are money in. */
  repayment: wordList(`
    (payment|pymt) (received|thank*), thank you for your payment, paiement (reçu|merci), pagamento recebido,
    su pago, zahlung erhalten, ihre zahlung`),
  income: wordList(`
    salary, payroll, wages, direct dep*, (mobile|check|cheque|remote) deposit, ^deposit, dividends?,
    interest (paid|earned|applied|payment|credit), (credit|gross) interest, bank (giro )?credit, cashback reward, gehalt*, lohn, bezüge,
    salaire, nómina, salário, sueldo, stipendio, salaris, lön, lønn?, palkka, wynagrodzenie, mzda, зарплата,
    заработная, 給与, 工资, 급여`),
  /** Paying a shop, by a means whose name sounds like a transfer. */
  payment: wordList(`
    paypal inst xfer, (airport|hotel|taxi) transfers?, ideal, via wero, pix qr*, compra`),
  transfer: wordList(`
    (transfer|xfer|tfr|trf|trsf)s? (to|from|in|out|ref*), (online|internet|mobile|bank|banking|funds?|wire|internal|account|e|balance|ach|scheduled) (transfer|xfer|tfr|trf),
    ^(tfr|trf|xfer), (to|from) (savings?|checking|chequing|pot|vault|a c), standing order, zelle, venmo, cash app, neft, imps, rtgs,
    (credit card|credit crd|crcard|cc|loan) (payment|pmt|pymt|autopay|repayment|bill), crcardpmt, card repayment, payment to * card ending,
    (amex|american express|discover|citi|citi card|capital one|barclaycard|applecard gsbank|cardmember serv) (e?payment|e payment|autopay|(ach|online|mobile|web) (pmt|pymt|payment)),
    *überweisung*, *übertrag, umbuchung*, dauerauftrag*, kreditkartenabrechnung, sparplan, virement, ^vir, transferência, ^transf, traspaso, bizum,
    pix (enviado|recebido|transf*), pagamento (de )?fatura, bonifico, giroconto, overboeking, overschrijving, *spaarrekening, överföring*, overføring*, overførsel,
    *siirto, przelew*, převod, prevod, trvalý příkaz, átutalás*, átvezetés, havale, перевод*, переказ*, μεταφορά, העברה,
    振込, 振替, 转账, 转出, 转入, 轉帳, 还款, 이체`),
  purchase: wordList(`
    purchases?, pos, eftpos, point of sale, card (payment|transaction), (debit|check) ?card, contactless, direct ?debit, (apple|google) pay,
    karten(zahlung|umsatz|verfügung), *lastschrift*, einkauf, achat, (paiement|facture) (par )?(carte|cb), ^carte, ^cb, prlv, prélèvement, recibo, adeudo,
    acquisto, betaalautomaat, betaalpas, ^bea, incasso, kortköp, varekjøp, dankort*, korttiosto, zakup*, płatność kartą,
    platba kartou, vásárlás, покупка, оплата, αγορά, 消费, 消費, デビット`),
};

export const LABELS = {
  refund: wordList('returns?, returned, retour'),
  fee: wordList(`
    fees?, srvchg, chg, charges, *gebühr*, *entgelt*, abschluss, frais, comisi*, *avgift*, *gebyr*, opłata, poplat*, díj`),
  cash: wordList(
    'cash, cpt, barentnahme, efectivo, contanti, espèces, kontant*, gotówk*, наличные',
  ),
  interest: wordList(
    'interest, int, *zinsen, intérêts?, interes(es|si), rente, ränta, odsetki, úrok*, 利息',
  ),
  income: wordList(
    'income, dep, div, directdep, paycheck, einnahmen?, revenus?, ingresos?, wpływy',
  ),
  transfer: wordList(`
    transfers?, transferts?, xfer, tfr, trf, ft, so, sto, fpo, fpi, savings?, investments?, top ?up, exchange, repayment, credit card payments?,
    sparen, épargne, transferências, swish`),
  purchase: wordList(
    'sale, deb, dd, (master ?card|visa) (payment|zahlung), presentment, köp, kjøp, køb, osto',
  ),
};

/** A cheque or a withdrawal that names nobody is nothing to rate. */
export const NAMELESS = {
  cash: wordList('withdrawals?, auszahlung, uttag, uttak, retiro, wypłata, výběr'),
  transfer: wordList('checks?(?! ?card), chèque, chq, scheck'),
};

/** The other words of a cell that says how something was paid, but not to whom. */
export const NO_NAME = wordList(`
  [a-z], payments?, paid, debit, credit, card, visa, master ?card, maestro, interac, idp, sepa, ach, online, internet, mobile, bank, banking,
  transaction, monthly, annual, misc*, other, retail, electronic, recurring, external, pre, authori(s|z)ed, no, nr, ref, to, from, of, at, by, the, and,
  zahlung, karte, gutschrift, belastung, paiement, par, de, en, con, pago, tarjeta, pagamento, carta, cartão, tramite, betaling,
  przy, użyciu, kart(y|ą), transakcja, płatność, platba, kort`);

export const GOING_OUT = wordList(
  '(transfer|xfer|tfr|trf|payment) to, outflow, outgoing, withdrawal',
);
export const COMING_IN = wordList(
  '(transfer|xfer|tfr|trf|payment) from, inflow, incoming, gutschrift',
);

/** Whole cells that mark an unsigned amount. */
export const MARKERS = {
  out: wordList(`
    ^(d|dr|db|dbit|s|w|af|out|ut)$, ^d(e|é)b(i|e)t(o|as|s)?( transaction)?$, ^(withdrawal|outflow|outgoing|expense|money out|sent)$,
    ^(soll|belastung|ausgabe|ausgang|dépense|cargo|gasto|egreso|saída|despesa|addebito|uscita|uttag|obciążenie|výdaj|odchozí|terhelés|kiadás|borç)$,
    ^(расход|списание|дебет|χρέωση)$, ^(支出|出金|출금|借)$`),
  in: wordList(`
    ^(c|cr|crdt|h|k|bij|in|inn)$, ^(c|k)re?(e|é)dit(o|as|s)?( transaction)?$, ^(deposit|inflow|incoming|income|money in|received)$,
    ^(haben|gutschrift|einnahme|eingang|recette|abono|ingreso|entrada|receita|accredito|entrata|insättning|uznanie|příjem|příchozí|jóváírás|bevétel|alacak)$,
    ^(приход|доход|пополнение|зачисление|кредит|πίστωση)$, ^(收入|入金|입금|贷)$`),
};
