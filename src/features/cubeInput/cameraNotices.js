/** The designed camera states, by camera access or capture problem. */
export const CAMERA_NOTICES = {
  undetermined: {
    illustration: 'camera',
    title: 'May we use the camera?',
    message: 'A grown-up can turn it on. No picture is ever kept.',
  },
  denied: {
    illustration: 'lock',
    title: 'The camera is turned off',
    message: 'A grown-up can turn it on, or you can paint your cube.',
  },
  missing: {
    illustration: 'magnifier',
    title: 'No camera was found',
    message: 'You can paint your cube instead.',
  },
  cameraFailed: {
    illustration: 'hourglass',
    title: 'The camera did not answer',
    message: 'Try again. On a tablet, let Twistling fill the whole screen.',
  },
  tooDark: {
    illustration: 'moon',
    title: 'It is too dark to see',
    message: 'Turn on the light, or move closer to a window.',
  },
  duplicateFace: {
    illustration: 'cycle',
    title: 'We have seen that side',
    message: 'Turn your cube to show a new one.',
  },
};
