@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  color-scheme: dark;
  background-color: theme("colors.page");
  scrollbar-color: theme("colors.edge") transparent;
}
