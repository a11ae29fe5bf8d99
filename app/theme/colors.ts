/* eslint-disable no-restricted-syntax -- This file defines the colours. */

export const LIGHT_COLORS = {
  background: '#F6F6F9',
  card: '#FFFFFF',
  border: '#E6E6F0',
  text: '#2C2C47',
  secondaryText: '#64647D',
  primary: '#2A6BC4',
  onPrimary: '#FFFFFF',
  primaryText: '#2A6BC4',
  primaryTint: '#EEF3FF',
  accent: '#4A90E2',
  destructive: '#B3261E',
  error: '#B3261E',
  errorTint: '#FCEAEA',
  warning: '#8A5200',
  warningTint: '#FFF3DF',
  warningAccent: '#F29100',
  success: '#1E7A45',
  successTint: '#E5F5EB',
  inactiveTrack: '#C4C5D4',
  backdrop: 'rgba(20, 20, 36, 0.42)',
  shadow: 'rgba(44, 44, 71, 0.08)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#1A1A2E',
  card: '#24243E',
  border: '#34344F',
  text: '#F4F5FB',
  secondaryText: '#B0B3C7',
  primaryText: '#8DBBF5',
  primaryTint: '#22325A',
  error: '#FF9B96',
  errorTint: '#452532',
  warning: '#FFC571',
  warningTint: '#42351F',
  success: '#7FD69B',
  successTint: '#1D3D33',
  inactiveTrack: '#565675',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.24)',
};

export const LOGO_GRADIENT = {start: '#5B9DEA', end: '#2A5FBF'};

export type Tone = 'primary' | 'error' | 'warning' | 'success';

export const TONE_COLORS: Record<Tone, {foreground: ColorName; background: ColorName}> = {
  primary: {foreground: 'primaryText', background: 'primaryTint'},
  error: {foreground: 'error', background: 'errorTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  success: {foreground: 'success', background: 'successTint'},
};
