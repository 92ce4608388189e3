export const HELP_STEPS = [
  {
    icon: 'texture-box',
    title: 'Find a busy surface',
    text: 'Wood grain, a scratched bench or a newspaper, in good light. For vertical up, face a door or cabinet.',
  },
  {
    icon: 'arrow-up-down',
    title: 'Touch off',
    text: 'Dip the phone toward the surface and back until the bar fills. That tells it how far away the surface is.',
  },
  {
    icon: 'flash',
    title: 'Hold to weld',
    text: 'Keep your thumb on the trigger and slide your whole arm. Real travel speed is slower than you think.',
  },
  {
    icon: 'timer-sand',
    title: 'Fill the crater',
    text: 'Stop for half a second at the end of the bead before you lift your thumb.',
  },
];

export const GLOSSARY = {
  Aim: 'How far the wire is from the line it should follow.',
  'Burn-through': 'A hole where the puddle fell through the metal.',
  'Cold lap': 'Weld metal that lies on the plate without melting into it.',
  Convexity: 'How far the face of a fillet bulges beyond flat.',
  Coupon: 'The test piece that you weld, inspect and cut.',
  Crater: 'The hollow left where the arc stopped.',
  'Heat input': 'The energy put into each length of weld. Slower travel means more.',
  Leg: 'The distance from the root of a fillet to one toe.',
  Overlap: 'Weld metal that rolled over the toe.',
  Penetration: 'How deep the weld melted into the base metal.',
  Porosity: 'Gas holes, left when air reaches the puddle.',
  Root: 'The bottom of the joint, where the plates meet.',
  Stickout: 'The distance from the contact tip to the work.',
  Stringer: 'A straight bead, with no side-to-side motion.',
  Throat: "A fillet's working thickness: 0.707 times its smaller leg.",
  'Time in band': 'The share of the bead that you ran with the gauges green.',
  Toe: 'The edge where the face of the weld meets the plate.',
  'Travel angle': 'The lean of the gun along the joint. Push points the wire ahead, and drag points it back.',
  Undercut: 'A groove melted into the plate beside the toe and left unfilled.',
  Weave: 'A side-to-side motion, with a pause at each toe.',
  'Work angle': 'The angle of the gun across the joint, from the plate.',
};
