import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  arcStart: 'impactMedium',
  arcStop: 'impactLight',
  defect: 'notificationWarning',
  success: 'notificationSuccess',
};

export const haptics = {
  /** @param {keyof typeof FEEDBACK_TYPES} cueName */
  playCue: (cueName) => trigger(FEEDBACK_TYPES[cueName]),
};
