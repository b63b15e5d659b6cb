import { wordList } from './list';

export const PENDING = wordList(`
  pending, uncleared, unposted, processing, on hold, hold, reserved, authori(s|z)(ed|ation)$, scheduled, upcoming, vorgemerkt*,
  offen, ausstehend, nicht gebucht, en attente, en cours, à venir, pendientes?, pendente, in attesa, non contabilizzato, in behandeling,
  gereserveerd, reserver(at|t|et), reservation, prel*, venter, varaus, blokada, oczekując*, blokace, függő*, в обработке, ожидание, 处理中, 未確定`);

export const CANCELLED = wordList(`
  declined, denied, rejected, failed, reverted, cancell?ed, void*, expired, removed, abgelehnt, storniert, fehlgeschlagen, refusée?, annulée?,
  rechazad(a|o), cancelad(a|o), anulad(a|o), annullat(a|o), rifiutat(a|o), geweigerd, geannuleerd, odrzucon*, anulowan*, slettet,
  отклонен*, отменен*, 关闭, 失败, 취소`);

/** The start of a cell that makes its row a balance or a total. */
export const SUMMARY = wordList(`
  ^(opening|closing|beginning|starting|start|ending|end|previous|final|initial|available|current|ledger|statement|account|daily|end of day) balance,
  ^balance( (as (of|at)|on|at|b f|c f|forward).{0,40})?$, (brought|carried) forward, ^(sub|grand) ?totals?,
  ^totals? (debits?|credits?|amount|for|of|in|out|payments|purchases|withdrawals|deposits|spent),
  ^(anfangs|end|schluss|eröffnungs|tages|begin|eind|start|slut)saldo, ^((alter|neuer|letzter) )?kontostand, ^(gesamt)?summe, ^umsatztotal,
  ^((ancien|nouveau) )?solde( (au|initial|final|précédent|créditeur|débiteur).{0,40})?$,
  ^saldo( (anterior|inicial|iniziale|finale?|del|do|al|per|am|contabile|disponible|początkowe|końcowe).{0,40})?$, ^s a l d o,
  ^(inn?|ut)gående (saldo|balans), ^(počáteční|konečný) zůstatek, ^(входящий |исходящий )?остаток, ^итого, ^(合計|合计|小計|繰越|합계)`);

/** These head a sum, but "Total" sells fuel and "New Balance" shoes. */
export const PERHAPS_SUMMARY = wordList(
  '^(totals?|totale?|totaal|totalt|gesamt|sum|summa|suma|razem|celkem|összesen|toplam|yhteensä|new balance)$',
);
