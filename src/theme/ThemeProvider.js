import { createContext, useContext, useMemo } from 'react';

import { createTheme } from './createTheme';

const ThemeContext = createContext(null);

export function ThemeProvider({ isDark, accentHex, children }) {
  const theme = useMemo(() => createTheme(isDark, accentHex), [isDark, accentHex]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
