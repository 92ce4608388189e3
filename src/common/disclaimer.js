// The only source of the practice-aid disclaimer. The app, shared messages and the share server read it.

export const DISCLAIMER_HEADLINES = {
  headline: 'Practice the motion.',
  accentHeadline: 'Prove it in the booth.',
};

export const DISCLAIMER_POINTS = [
  {
    icon: 'school-outline',
    title: 'A practice aid, not a certification',
    text: 'Hoodtime is not affiliated with AWS or ISO. Its grades qualify no one.',
  },
  {
    icon: 'magnify',
    title: 'Some defects are estimates',
    text: 'Undercut, cold lap and overlap are worked out from your technique.',
  },
  {
    icon: 'shield-alert-outline',
    title: 'Never use it near a live arc',
    text: 'Your phone is not eye protection.',
  },
];

export const SHORT_DISCLAIMER = 'Practice aid, not a certification. Not affiliated with AWS or ISO.';

export const JUDGE_DISCLAIMER = 'Each judge is a simplified model and is not official.';
