/** Shows `title` in the browser tab, until the returned function is called. A phone has no tab. */
export const showPageTitle: (title: string) => () => void = () => () => undefined;
