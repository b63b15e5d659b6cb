import hash from '@emotion/hash';
import { router } from 'expo-router';
import { isDay } from '@/rules/days';
import { ALL_TIME, FACET_KINDS, GROUP_OF, type Facet } from '@/rules/insights/facets';
import type { Scope } from '@/rules/insights/scope';
import type { ShownPurchase } from '@/rules/merchants/shown';

type Params = Partial<Record<'kind' | 'value' | 'from' | 'to' | 'before' | 'since', string>>;

/** A merchant goes by a hash, so that its name never appears in an address. */
function addressOf({ kind, value }: Facet): string {
  return kind === 'merchant' ? hash(value) : value;
}

/** Opens the purchases that a figure was counted from. */
export function openEvidence({ facet, span, side }: Scope): void {
  const params: Params = {
    ...(facet && { kind: facet.kind, value: addressOf(facet) }),
    ...(span !== ALL_TIME && span),
    ...(side && { [side.isSince ? 'since' : 'before']: String(side.of) }),
  };
  router.navigate({ pathname: '/evidence', params });
}

function facetAt(params: Params, purchases: readonly ShownPurchase[]): Facet | undefined {
  const kind = FACET_KINDS.find((known) => known === params.kind);
  if (!kind) return undefined;
  return [...new Set(purchases.map(GROUP_OF[kind]))]
    .flatMap((value) => (value ? { kind, value } : []))
    .find((facet) => addressOf(facet) === params.value);
}

/** Undefined for an address that names a group which no purchase is in. */
export function scopeAt(params: Params, purchases: readonly ShownPurchase[]): Scope | undefined {
  const { from = '', to = '', before, since } = params;
  const facet = facetAt(params, purchases);
  if (params.kind && !facet) return undefined;
  const moment = since ?? before ?? '';
  return {
    facet,
    span: isDay(from) && isDay(to) ? { from, to } : undefined,
    side: /^\d{1,14}$/.test(moment) ? { of: Number(moment), isSince: Boolean(since) } : undefined,
  };
}
