@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  color-scheme: dark;
  background-color: theme("colors.page");
  scrollbar-color: theme("colors.edge") transparent;
}

/*
 * The router hides a covered screen with `display: none`. A list there then measures every row as 0 high, draws them
 * all, and loses its place. This hides the screen and leaves its layout alone.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
