// Raw colour scales. Only colors.ts reads them; everything else asks for a role.
export const white = '#ffffff';
export const black = '#000000';

export const slate = {
  50: '#f8fafc',
  100: '#f1f5f9',
  200: '#e2e8f0',
  300: '#cbd5e1',
  400: '#94a3b8',
  500: '#64748b',
  600: '#475569',
  700: '#334155',
  800: '#1e293b',
  900: '#0f172a',
};

export const orange = {
  50: '#fff7ed',
  100: '#ffedd5',
  300: '#fdba74',
  400: '#fb923c',
  500: '#f97316',
  600: '#cf4500',
  700: '#c2410c',
  800: '#9a3412',
  900: '#7c2d12',
  950: '#431407',
};

export const red = {
  50: '#fef2f2',
  400: '#f87171',
  600: '#dc2626',
  700: '#b91c1c',
  950: '#3b1d29',
};
export const rose = { 100: '#ffe4e6', 500: '#d63a4a', 600: '#e11d48', 700: '#be123c' };
export const green = { 100: '#d1fae5', 300: '#6ee7b7', 500: '#10b981', 700: '#047857' };
export const blue = { 100: '#dbeafe', 400: '#60a5fa', 600: '#2563eb', 700: '#1d4ed8' };
export const violet = { 100: '#ede9fe', 700: '#6d28d9' };
export const cyan = { 100: '#cffafe', 800: '#155e75' };
export const amber = { 100: '#fef3c7', 800: '#92400e' };

export function translucent(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
