// In a browser the token is in an HttpOnly cookie, which only the server can read, set or clear.

export const USES_COOKIE = true;

export const loadToken = async () => true;

export const saveToken = async () => {};

export const forgetToken = async () => {};

export const getAuthHeaders = () => ({});
