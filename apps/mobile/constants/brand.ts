/** The rising sun, on a square view box. The app draws it, and the icon files are rendered from it. */
export const brandMark = {
  viewBoxSize: 64,
  strokeWidth: 4,
  sunPath: 'M18 40a14 14 0 0 1 28 0z',
  linesPath:
    'M32 12v7M14.8 17.9l4.3 5.6M49.2 17.9l-4.3 5.6M5.4 31.3l6.6 2.2M58.6 31.3L52 33.5M8 45h48M21 52h22',
} as const;
