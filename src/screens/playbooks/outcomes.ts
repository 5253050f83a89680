/** How each kind of conclusion is worded and drawn. */
export const OUTCOMES = {
  cause: {
    outcomeLabel: 'Likely cause',
    fixLabel: 'Fix',
    verificationLabel: 'Verify',
    icon: 'crosshair',
    color: 'success',
    surface: 'successSurface',
    border: 'successBorder',
  },
  unresolved: {
    outcomeLabel: 'Not resolved',
    fixLabel: 'What to do',
    verificationLabel: 'Collect and check',
    icon: 'alert',
    color: 'warning',
    surface: 'warningSurface',
    border: 'accentBorder',
  },
  noFault: {
    outcomeLabel: 'No fault here',
    fixLabel: 'What to do',
    verificationLabel: 'Verify',
    icon: 'circleCheck',
    color: 'blue',
    surface: 'surfaceRaised',
    border: 'border',
  },
} as const;
