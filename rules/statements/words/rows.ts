import { wordList } from './list';

/** In a row's status, in place of its date, or in a title above it. */
export const PENDING = wordList(`
  pend(ing)?, uncleared, unposted, processing, on hold, hold, reserved, authori(s|z)(ed|ation)$,
  scheduled, upcoming, vorgemerkt*, offen, ausstehend, nicht gebucht, en attente, en cours, à venir,
  pendientes?, pendente, in attesa, autorizzato, non contabilizzato, in behandeling, gereserveerd,
  reserver(at|t|et), reservation, prel*, venter, varaus, blokada, oczekując*, blokace, függő*,
  в обработке, ожидание, 处理中, 未確定`);

/** The few that no payee's name begins with, and so count in any cell. */
export const PENDING_ANYWHERE = wordList(`
  ^pending, ^hold$, ^(general|pos|card|temporary) authori(s|z)ation$, ^(umsatz )?vorgemerkt$,
  ^(prel|reservation) kortköp, ^reserver(at|t|et)`);

export const CANCELLED = wordList(`
  declined, denied, rejected, failed, reverted, cancell?ed, void*, expired, removed, abgelehnt,
  storniert, fehlgeschlagen, refusée?, annulée?, rechazad(a|o), cancelad(a|o), anulad(a|o),
  annullat(a|o), rifiutat(a|o), geweigerd, geannuleerd, odrzucon*, anulowan*, slettet, отклонен*,
  отменен*, 关闭, 失败, 취소`);

/** The start of a cell that makes its row a balance or a total. */
export const SUMMARY = wordList(`
  ^(open(ing)?|clos(e|ing)|beginning|start(ing)?|end(ing)?|previous|final|initial) balance,
  ^(available|current|ledger|statement|account|daily|end of day) balance, ^statement summary,
  ^balance( (as (of|at)|on|at|b f|c f|forward).{0,40})?$, (brought|carried) forward,
  ^(sub|grand) ?totals?, ^turnover$,
  ^totals? (debits?|credits?|amount|for|of|in|out|pending|payments|purchases|withdrawals|deposits|spent),
  ^(anfangs|end|schluss|eröffnungs|tages|begin|eind|start|slut|alg|lõpp|alku|loppu)saldo,
  ^((alter|neuer|letzter) )?kontostand, ^(gesamt)?summe, ^umsatztotal,
  ^((ancien|nouveau) )?solde( (au|initial|final|précédent|créditeur|débiteur).{0,40})?$,
  ^saldo( (anterior|inicial|iniziale|finale?|del|do|al|per|am|awal|akhir|contab*|disponible).{0,40})?$,
  ^saldo (początkowe|końcowe), ^s a l d o, ^sold (inițial|final), ^(inn?|ut)gående (saldo|balans),
  ^(počáteční|konečný) zůstatek, ^(nyitó|záró) ?egyenleg, ^(sākuma|beigu) atlikums, ^likutis,
  ^(käive|apgrozījums|apyvarta|обороты?)$, ^(входящий |исходящий )?остаток, ^итого,
  ^(合計|合计|小計|繰越|합계)`);

/** These head a sum, but "Total" sells fuel and "New Balance" shoes. */
export const PERHAPS_SUMMARY = wordList(`
  ^(totals?|totale?|totaal|totalt|gesamt|sum|summa|suma|razem|celkem|összesen|toplam|yhteensä)$,
  ^new balance$`);
