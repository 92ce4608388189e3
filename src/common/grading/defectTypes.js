/**
 * Every defect type, by its stored identifier. `estimated` types come from technique and are not measured.
 * `isSizeCheck` types depend on the finished size, so they are not judged between passes.
 * `meaning` tells a student what the word means.
 */
export const DEFECT_TYPES = {
  undercut: {
    label: 'Undercut',
    estimated: true,
    isSizeCheck: false,
    meaning: 'A groove melted into the plate along the toe and left unfilled.',
  },
  cold_lap: {
    label: 'Cold lap',
    estimated: true,
    isSizeCheck: false,
    meaning: 'Weld metal lying on the plate without fusing to it.',
  },
  overlap: {
    label: 'Overlap',
    estimated: true,
    isSizeCheck: false,
    meaning: 'Weld metal rolled over past the toe.',
  },
  porosity: {
    label: 'Porosity',
    estimated: false,
    isSizeCheck: false,
    meaning: 'Gas holes, left when air reaches the puddle.',
  },
  undersize: {
    label: 'Undersize',
    estimated: false,
    isSizeCheck: true,
    meaning: 'Less weld than the joint calls for.',
  },
  oversize: {
    label: 'Oversize',
    estimated: false,
    isSizeCheck: true,
    meaning: 'More weld than the joint calls for, which wastes wire and warps the work.',
  },
  convexity: {
    label: 'Convexity',
    estimated: false,
    isSizeCheck: true,
    meaning: 'A face that humps up too far between its toes.',
  },
  crater: {
    label: 'Unfilled crater',
    estimated: false,
    isSizeCheck: false,
    meaning: 'A hollow where the arc stopped. Cracks start there.',
  },
  incomplete_pen: {
    label: 'Incomplete penetration',
    estimated: false,
    isSizeCheck: false,
    meaning: 'The weld did not melt into the root.',
  },
  burn_through: {
    label: 'Burn-through',
    estimated: false,
    isSizeCheck: false,
    meaning: 'A hole melted right through the metal.',
  },
  underfill: {
    label: 'Underfill',
    estimated: false,
    isSizeCheck: true,
    meaning: 'The groove is not filled up to the plate surface.',
  },
  excess_reinforcement: {
    label: 'Excess reinforcement',
    estimated: false,
    isSizeCheck: true,
    meaning: 'The cap stands too high above the plate.',
  },
  unequal_legs: {
    label: 'Unequal legs',
    estimated: false,
    isSizeCheck: true,
    meaning: 'The fillet sits more on one plate than on the other.',
  },
  missed_joint: {
    label: 'Missed joint',
    estimated: false,
    isSizeCheck: false,
    meaning: 'The bead ran beside its line.',
  },
  incomplete_length: {
    label: 'Incomplete length',
    estimated: false,
    isSizeCheck: false,
    meaning: 'Part of the joint was left unwelded.',
  },
};
