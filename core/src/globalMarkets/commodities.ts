export interface CommodityTerms {
  group: 'metals' | 'energy' | 'grains';
  /** The quantity that the price is for. */
  unit: 'troy_ounce' | 'pound' | 'barrel' | 'gallon' | 'mmbtu' | 'bushel';
}

export const COMMODITY_TERMS: ReadonlyMap<string, CommodityTerms> = new Map([
  ['GC=F', { group: 'metals', unit: 'troy_ounce' }],
  ['SI=F', { group: 'metals', unit: 'troy_ounce' }],
  ['PL=F', { group: 'metals', unit: 'troy_ounce' }],
  ['PA=F', { group: 'metals', unit: 'troy_ounce' }],
  ['HG=F', { group: 'metals', unit: 'pound' }],
  ['CL=F', { group: 'energy', unit: 'barrel' }],
  ['BZ=F', { group: 'energy', unit: 'barrel' }],
  ['NG=F', { group: 'energy', unit: 'mmbtu' }],
  ['RB=F', { group: 'energy', unit: 'gallon' }],
  ['HO=F', { group: 'energy', unit: 'gallon' }],
  ['ZC=F', { group: 'grains', unit: 'bushel' }],
  ['ZS=F', { group: 'grains', unit: 'bushel' }],
  ['ZW=F', { group: 'grains', unit: 'bushel' }],
]);
