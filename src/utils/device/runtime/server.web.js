export const getServerUrl = () => window.location.origin;
