// Each joint's cross section as SVG paths. The app and the share server's link page both draw them.

export const JOINT_ICON_SIZE = { width: 48, height: 32 };

export const JOINT_ICON_PATHS = {
  bead_on_plate: { plates: 'M1 19h46v7H1z', bead: 'M15 19q9-15 18 0q-9 6-18 0z' },
  lap: { plates: 'M1 8h25v9H1zM11 18h36v9H11z', bead: 'M25 8q9 1 11 11H25z' },
  t_joint: { plates: 'M17 1h7v22h-7zM1 24h46v7H1z', bead: 'M23 13q10 1 12 12H23z' },
  v_groove: {
    plates: 'M1 9h15l5 13H1zM47 9H32l-5 13h20zM14 23h20v4H14z',
    bead: 'M15 9q9-6 18 0l-6 15h-6z',
  },
};
