/** The page declares them (scripts/web/fonts.js), and the browser redraws text as they arrive. */
export const useTypefaces = () => true;
