/** Mild steel after grinding and a nital etch. The Cut View and the 3D coupon's cut face share these. */
export const ETCH_COLORS = {
  baseMetal: '#AEB6BF',
  heatAffectedZone: '#656C75',
  weldMetal: '#E6E3DC',
  void: '#171B20',
};
